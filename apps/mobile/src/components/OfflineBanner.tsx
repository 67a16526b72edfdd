import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '../lib/errors';
import { palette, spacing } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <AppIcon name="cloud-offline-outline" size={16} color="onAccent" />
      <AppText size="caption" weight="medium" color="onAccent" style={styles.message}>
        {OFFLINE_MESSAGE}. Showing what is saved on this phone.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: palette.amber,
  },
  message: { flexShrink: 1 },
});
