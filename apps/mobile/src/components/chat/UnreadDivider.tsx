import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, spacing } from '../../theme';
import { AppText } from '../AppText';

export function UnreadDivider(): ReactElement {
  const styles = useStyles(buildStyles);

  return (
    <View style={styles.row}>
      <View style={styles.line} />
      <AppText role="heading" size="caption" weight="semibold" color="link">
        New messages
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.accent },
}));
