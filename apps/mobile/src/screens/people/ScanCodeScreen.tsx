import { useIsFocused } from '@react-navigation/native';
import { useCameraPermissions } from 'expo-camera';
import { useEffect, type ReactElement } from 'react';
import { AppState, Linking } from 'react-native';
import { EmptyListView } from '../../components/EmptyListView';
import { CodeScanner } from '../../components/people/CodeScanner';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import type { ScreenProps } from '../../types/navigation';

export function ScanCodeScreen({ navigation }: ScreenProps<'ScanCode'>): ReactElement {
  const isFocused = useIsFocused();
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    // The user may return from Settings with the permission granted.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return (): void => subscription.remove();
  }, [refreshPermission]);

  return (
    <StackScreenLayout title="Scan a code">
      {permission?.granted && isFocused && (
        <CodeScanner onScan={(handle) => navigation.replace('LinkedProfile', { handle })} />
      )}
      {permission?.granted === false && (
        <EmptyListView
          icon="camera-outline"
          title="Camera access is off"
          message="Tiebeam needs the camera to scan a QR code. You can allow it in Settings."
          action={{ label: 'Open Settings', onPress: () => void Linking.openSettings() }}
        />
      )}
    </StackScreenLayout>
  );
}
