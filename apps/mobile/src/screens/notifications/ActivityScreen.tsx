import type { Activity } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { ActivityItem } from '../../components/activity/ActivityItem';
import { PushPermissionPrompt } from '../../components/activity/PushPermissionPrompt';
import { EmptyListView } from '../../components/EmptyListView';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useActivityPages, useMarkActivityRead } from '../../hooks/useActivity';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import type { ScreenProps } from '../../types/navigation';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  const query = useActivityPages();
  const openNotification = useOpenNotification();
  useMarkActivityRead(query.data?.pages[0]?.items[0]?.id);

  /** A contributor request opens its project, or the owner's profile when the project is private. */
  function openActivity(activity: Activity): void {
    if (activity.kind !== 'contributorRequest') openNotification(activity);
    else if (activity.subjectName) navigation.navigate('Project', { projectId: activity.targetId });
    else navigation.navigate('Profile', { userId: activity.actor.userId });
  }

  return (
    <StackScreenLayout
      title="Activity"
      actions={
        <IconButton
          icon="settings-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(activity) => activity.id}
        renderItem={({ item }) => <ActivityItem activity={item} onPress={() => openActivity(item)} />}
        ListHeaderComponent={<PushPermissionPrompt />}
        emptyView={
          <EmptyListView
            icon="notifications-outline"
            title="No activity yet"
            message="New followers, likes, recommendations and news from your Chapters appear here."
            action={{ label: 'Share your QR code', onPress: () => navigation.navigate('QrCode') }}
          />
        }
      />
    </StackScreenLayout>
  );
}
