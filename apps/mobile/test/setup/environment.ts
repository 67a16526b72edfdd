import { globalAgent } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { resetDevice } from '../support/device';

configure({ asyncUtilTimeout: 20_000 });
// React captures a stack for each element in development, which is slow at Jest's depth of 100.
Error.stackTraceLimit = 12;

// react-query's garbage collection and Reanimated's frame loop outlive the unmounted app, and must not hold the worker.
const startTimeout = setTimeout;
globalThis.setTimeout = ((...parameters: Parameters<typeof startTimeout>) =>
  startTimeout(...parameters).unref()) as typeof setTimeout;

beforeEach(async () => {
  // The app talks to a real server, so responses update it at any time, not only inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation();
  resetDevice();
  await AsyncStorage.clear();
});

// The agent outlives a test file, and each file's copy of axios would add listeners to its idle sockets.
afterAll(() => globalAgent.destroy());
