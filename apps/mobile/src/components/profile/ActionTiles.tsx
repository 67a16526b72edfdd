import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius, spacing } from '../../theme';
import type { IconName } from '../../types/icons';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

const TILE_SIZE = 52;

export type TileAction = { label: string; icon: IconName; onPress(): void };

type Props = { actions: TileAction[] };

/** A row of up to five labelled icon tiles that fills the width. */
export function ActionTiles({ actions }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <PressableArea key={label} aria-label={label} onPress={onPress} style={styles.action}>
          <View style={styles.tile}>
            <AppIcon name={icon} color="link" />
          </View>
          <AppText size="caption" weight="medium" isCentered maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        </PressableArea>
      ))}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', marginHorizontal: -spacing.sm },
  action: { flex: 1, alignItems: 'center', gap: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.mutedSurface,
  },
}));
