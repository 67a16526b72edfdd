import { Alert, Linking } from 'react-native';

type Confirmation = { title: string; message: string; confirmLabel: string; onConfirm(): void };

export function confirmDestructiveAction({ title, message, confirmLabel, onConfirm }: Confirmation): void {
  Alert.alert(
    title,
    message,
    [
      { text: 'Cancel', style: 'cancel' },
      { text: confirmLabel, style: 'destructive', onPress: onConfirm },
    ],
    { cancelable: true },
  );
}

export function explainDeniedPermission(title: string, message: string): void {
  Alert.alert(
    title,
    message,
    [
      { text: 'Not now', style: 'cancel' },
      { text: 'Open Settings', onPress: (): void => void Linking.openSettings() },
    ],
    { cancelable: true },
  );
}
