import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { resetDevice } from '../support/device';

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // The app talks to a real server, so responses update it at any time, not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation();
  resetDevice();
  await AsyncStorage.clear();
});
