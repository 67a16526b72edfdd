import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

type Props = { count: number; style?: StyleProp<ViewStyle> };

/** Decorative: the label of the control around it includes the count. */
export function CountBadge({ count, style }: Props): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText size="caption" weight="bold" color="onAccent" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.amber,
  },
});
