import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import type { IconName } from '../types/icons';
import { AppIcon } from './AppIcon';
import { ItemText } from './ItemText';
import { PressableArea } from './PressableArea';
import { Spinner } from './Spinner';

type Props = {
  icon: IconName;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  hasChevron?: boolean;
  onPress(): void;
};

/** A row of a menu or of a settings panel. */
export function ActionItem({ icon, label, detail, isDestructive, isBusy, hasChevron, onPress }: Props): ReactElement {
  return (
    <PressableArea
      aria-label={label}
      accessibilityHint={detail}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      <AppIcon name={icon} color={isDestructive ? 'error' : 'link'} />
      <ItemText label={label} detail={detail} color={isDestructive ? 'error' : 'text'} />
      {isBusy && <Spinner />}
      {hasChevron && <AppIcon name="chevron-forward" size={18} color="secondaryText" />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
