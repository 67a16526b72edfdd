import { View } from 'react-native';

export const useCameraPermissions = jest.fn();

export function CameraView(props: object) {
  return <View testID="camera" {...props} />;
}
