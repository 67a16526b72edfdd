import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnreadActivityCount } from '../../hooks/useActivity';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing } from '../../theme';
import { CountBadge } from '../CountBadge';
import { IconButton } from '../IconButton';

/** The bell in the Feed's header, with its unread badge. */
export function ActivityButton(): ReactElement {
  const navigation = useStackNavigation();
  const unreadCount = useUnreadActivityCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Activity, ${unreadCount} unread` : 'Activity'}
        onPress={() => navigation.navigate('Activity')}
      />
      <CountBadge count={unreadCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs, pointerEvents: 'none' },
});
