import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

type Props = { children: string };

/** The heading above the rows of a sheet. */
export function SheetTitle({ children }: Props): ReactElement {
  return (
    <AppText role="heading" size="heading" weight="semibold" numberOfLines={2} style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm } });
