import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus } from '../../hooks/useChatState';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Spinner } from '../Spinner';

/** Shown in a header while the phone has a network but the server has not answered. */
export function ConnectingIndicator(): ReactElement | null {
  if (useConnectionStatus() !== 'connecting') return null;
  return (
    <View style={styles.row}>
      <Spinner aria-hidden color="onHeaderSecondary" />
      <AppText size="small" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
        Connecting…
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
});
