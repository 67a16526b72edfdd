import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStyles } from '../hooks/useStyles';
import { OFFLINE_MESSAGE } from '../lib/errors';
import { defineStyles, spacing } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles(buildStyles);
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <AppIcon name="cloud-offline-outline" size={16} />
      <AppText size="caption" weight="medium" style={styles.message}>
        {OFFLINE_MESSAGE} · Showing saved content
      </AppText>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.warningSurface,
  },
  message: { flexShrink: 1 },
}));
