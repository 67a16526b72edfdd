import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  if (!message) return null;
  return (
    // On a phone, Text ignores aria-live.
    <View accessible role="alert" aria-live="polite">
      <AppText size="caption" color="error">
        {message}
      </AppText>
    </View>
  );
}
