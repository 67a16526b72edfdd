import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';

type Props = { children: ReactNode };

export function FieldLabel({ children }: Props): ReactElement {
  return (
    <AppText size="small" weight="medium">
      {children}
    </AppText>
  );
}
