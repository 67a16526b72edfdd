import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';

type Props = { title: string; style?: StyleProp<TextStyle> };

export function SectionTitle({ title, style }: Props): ReactElement {
  return (
    <AppText role="heading" size="caption" weight="medium" color="secondaryText" style={[styles.title, style]}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: spacing.sm, letterSpacing: 0.7, textTransform: 'uppercase' },
});
