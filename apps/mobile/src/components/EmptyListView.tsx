import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing } from '../theme';
import type { IconName } from '../types/icons';
import { ActionButton } from './ActionButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

type Props = { icon: IconName; title: string; message?: string; action?: { label: string; onPress(): void } };

export function EmptyListView({ icon, title, message, action }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <AppIcon name={icon} size={30} color="link" />
      </View>
      <AppText size="heading" weight="semibold" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText size="small" color="secondaryText" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <ActionButton label={action.label} onPress={action.onPress} style={styles.action} />}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  iconTile: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.mutedSurface,
  },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
