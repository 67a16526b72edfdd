import type { ReactElement } from 'react';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, shadows, spacing } from '../theme';
import type { IconName } from '../types/icons';
import { AppIcon } from './AppIcon';
import { PressableArea } from './PressableArea';

const BUTTON_SIZE = 56;

/** The `contentContainerStyle` that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_INSET = { paddingBottom: BUTTON_SIZE + 2 * spacing.lg };

type Props = { icon: IconName; label: string; onPress(): void };

export function FloatingButton({ icon, label, onPress }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <PressableArea aria-label={label} onPress={() => onPress()} style={styles.button}>
      <AppIcon name={icon} size={28} color="onPrimary" />
    </PressableArea>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
