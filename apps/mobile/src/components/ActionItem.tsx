import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../theme';
import type { IconName } from '../types/icons';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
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
      <View style={styles.text}>
        <AppText weight="medium" color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {detail ? (
          <AppText size="caption" color="secondaryText">
            {detail}
          </AppText>
        ) : null}
      </View>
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
  text: { flex: 1 },
});
