import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

type Props = { message: string | null; style?: StyleProp<ViewStyle> };

export function ErrorNotice({ message, style }: Props): ReactElement | null {
  const styles = useStyles(buildStyles);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" style={[styles.notice, style]}>
      <AppIcon name="alert-circle-outline" size={20} color="error" />
      <AppText size="small" weight="medium" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.error,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
}));
