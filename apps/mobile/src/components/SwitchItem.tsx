import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { palette, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { ItemText } from './ItemText';
import { PressableArea } from './PressableArea';

type Props = { label: string; detail?: string; value: boolean; isDisabled?: boolean; onChange(value: boolean): void };

/** The whole row is the control, so it is easy to hit. */
export function SwitchItem({ label, detail, value, isDisabled, onChange }: Props): ReactElement {
  const colors = useColors();
  return (
    <PressableArea
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ItemText label={label} detail={detail} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ true: colors.primary, false: colors.secondaryText }}
          thumbColor={palette.white}
        />
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  indicator: { pointerEvents: 'none' },
});
