import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../hooks/useChatState';
import { useColors } from '../../hooks/useStyles';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

/** Shown in a header while the phone has a network but the server has not answered. */
export function ConnectingIndicator(): ReactElement | null {
  const colors = useColors();

  if (useConnectionStatus() !== 'connecting') return null;
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.onHeaderSecondary} />
      <AppText size="small" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
        Connecting…
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
});
