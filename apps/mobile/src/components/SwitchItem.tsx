import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { palette, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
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
      <View style={styles.text}>
        <AppText weight="medium">{label}</AppText>
        {detail ? (
          <AppText size="caption" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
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
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, marginRight: spacing.md },
  indicator: { pointerEvents: 'none' },
});
