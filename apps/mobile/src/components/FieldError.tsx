import type { ReactElement } from 'react';
import { AppText } from './AppText';

type Props = { message: string | undefined };

export function FieldError({ message }: Props): ReactElement | null {
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" size="caption" color="error">
      {message}
    </AppText>
  );
}
