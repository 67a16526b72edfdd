import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius, spacing } from '../../theme';
import type { IconName } from '../../types/icons';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

const TILE_HEIGHT = 52;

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
          <AppText size="caption" weight="medium" isCentered maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </PressableArea>
      ))}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -spacing.xs },
  action: { flexGrow: 1, minWidth: TILE_HEIGHT, gap: spacing.xs },
  tile: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.mutedSurface,
  },
}));
