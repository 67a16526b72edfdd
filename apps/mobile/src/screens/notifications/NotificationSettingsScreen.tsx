import type { NotificationCategory } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { ActionItem } from '../../components/ActionItem';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { QueryStatusView } from '../../components/QueryStatusView';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { SwitchItem } from '../../components/SwitchItem';
import { useNotificationPrefs } from '../../hooks/useNotificationPrefs';
import { usePushPermission } from '../../hooks/usePushPermission';
import { explainDeniedPermission } from '../../lib/dialogs';
import { spacing } from '../../theme';
import type { PushPermission } from '../../types/adapters';

const CATEGORY_ROWS: { category: NotificationCategory; label: string; detail: string }[] = [
  { category: 'messages', label: 'Messages', detail: 'Direct and group chats that you have not muted' },
  { category: 'follows', label: 'Follows', detail: 'When someone starts following you' },
  { category: 'recommendations', label: 'Recommendations', detail: 'New recommendations and project team requests' },
  { category: 'chapterActivity', label: 'Chapter activity', detail: 'Invitations, posts, files and events' },
  { category: 'likes', label: 'Likes', detail: 'When someone likes your post' },
];

const PERMISSION_DETAILS: Record<PushPermission, string> = {
  granted: 'On every phone where you are signed in',
  undetermined: 'Not yet allowed on this phone',
  denied: 'Off in system settings',
};

export function NotificationSettingsScreen(): ReactElement {
  const { query, prefs, updatePrefs } = useNotificationPrefs();
  const { permission, requestPermission } = usePushPermission();

  function setPushEnabled(pushEnabled: boolean): void {
    if (pushEnabled !== prefs?.pushEnabled) updatePrefs({ pushEnabled });
    if (permission === 'undetermined') requestPermission();
    if (permission === 'denied') {
      explainDeniedPermission('Notifications are off', 'Allow notifications for Tiebeam in your phone’s settings.');
    }
  }

  return (
    <StackScreenLayout title="Notifications">
      {prefs ? (
        <ScrollView contentContainerStyle={styles.content}>
          <Panel>
            <SwitchItem
              label="Push notifications"
              detail={permission && PERMISSION_DETAILS[permission]}
              value={prefs.pushEnabled && permission === 'granted'}
              onChange={setPushEnabled}
            />
            {permission === 'denied' && (
              <ActionItem
                icon="settings-outline"
                label="Open system settings"
                hasChevron
                onPress={() => void Linking.openSettings()}
              />
            )}
          </Panel>
          <Panel title="Notify me about">
            {CATEGORY_ROWS.map(({ category, label, detail }) => (
              <SwitchItem
                key={category}
                label={label}
                detail={detail}
                value={prefs.categories[category]}
                isDisabled={!prefs.pushEnabled}
                onChange={(isEnabled) => updatePrefs({ categories: { [category]: isEnabled } })}
              />
            ))}
          </Panel>
          <AppText size="caption" color="secondaryText" isCentered>
            Whatever you turn off still appears in Activity and Chats.
          </AppText>
        </ScrollView>
      ) : (
        <QueryStatusView query={query} />
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, padding: spacing.lg } });
