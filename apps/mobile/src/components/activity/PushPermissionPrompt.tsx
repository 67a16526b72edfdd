import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNotificationPrefs } from '../../hooks/useNotificationPrefs';
import { usePushPermission, usePushPromptDismissal } from '../../hooks/usePushPermission';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius, spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';

/** A dismissible card, with its own margins, that explains push and asks for permission. Empty once answered. */
export function PushPermissionPrompt(): ReactElement | null {
  const styles = useStyles(buildStyles);
  const { prefs } = useNotificationPrefs();
  const { permission, requestPermission } = usePushPermission();
  const { isDismissed, dismissPrompt } = usePushPromptDismissal();

  if (permission !== 'undetermined' || isDismissed || !prefs?.pushEnabled) return null;
  return (
    <Panel style={styles.card}>
      <View style={styles.content}>
        <View style={styles.explanation}>
          <View style={styles.iconTile}>
            <AppIcon name="notifications-outline" color="link" />
          </View>
          <View style={styles.text}>
            <AppText role="heading" weight="semibold">
              Know when your team needs you
            </AppText>
            <AppText size="small" color="secondaryText">
              Get notified of messages, new drawings and invitations. You choose which in Settings.
            </AppText>
          </View>
        </View>
        <View style={styles.actions}>
          <ActionButton label="Not now" variant="outlined" onPress={dismissPrompt} style={styles.action} />
          <ActionButton
            label="Turn on"
            accessibilityLabel="Turn on notifications"
            onPress={requestPermission}
            style={styles.action}
          />
        </View>
      </View>
    </Panel>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  card: { margin: spacing.lg },
  content: { gap: spacing.md, padding: spacing.lg },
  explanation: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  iconTile: { padding: spacing.sm, borderRadius: radius.md, backgroundColor: colors.mutedSurface },
  text: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
}));
