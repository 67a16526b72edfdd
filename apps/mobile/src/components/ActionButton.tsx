import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import type { IconName } from '../types/icons';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { Spinner } from './Spinner';

const LABEL_COLORS = {
  primary: 'onPrimary',
  outlined: 'link',
  text: 'link',
  destructive: 'error',
  header: 'onHeader',
} as const;

type Props = {
  label: string;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function ActionButton({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const labelColor = LABEL_COLORS[variant];

  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? <Spinner color={labelColor} /> : icon && <AppIcon name={icon} size={20} color={labelColor} />}
      <AppText weight="semibold" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.primary },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  destructive: { borderWidth: 1, borderColor: colors.error },
  text: {},
  header: {},
  label: { flexShrink: 1 },
}));
