import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius, spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

const ACTIONS = [
  { label: 'Edit profile', icon: 'create-outline', routeName: 'EditProfile' },
  { label: 'Add project', icon: 'add', routeName: 'NewProject' },
  { label: 'Reorder', icon: 'swap-vertical', routeName: 'ReorderProjects' },
  { label: 'Business Card', icon: 'id-card-outline', routeName: 'CardStudio' },
  { label: 'QR', icon: 'qr-code-outline', routeName: 'QrCode' },
] as const;

const TILE_SIZE = 52;

export function OwnProfileActions(): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useStackNavigation();

  return (
    <View style={styles.row}>
      {ACTIONS.map(({ label, icon, routeName }) => (
        <PressableArea
          key={routeName}
          aria-label={label}
          onPress={() => navigation.navigate(routeName)}
          style={styles.action}
        >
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
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  action: { flexShrink: 1, minWidth: TILE_SIZE, alignItems: 'center', gap: spacing.xs },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.mutedSurface,
  },
}));
