import type { ReactElement } from 'react';
import { ActivityButton } from '../../components/activity/ActivityButton';
import { EmptyListView } from '../../components/EmptyListView';
import { IconButton } from '../../components/IconButton';
import { PostList } from '../../components/posts/PostList';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { useFeed } from '../../hooks/usePosts';
import { useRefetchOnTabPress } from '../../hooks/useRefetchOnTabPress';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function FeedScreen(): ReactElement {
  const navigation = useStackNavigation();
  const feedQuery = useFeed();
  useRefetchOnTabPress(feedQuery.refetch);

  return (
    <TabScreenLayout
      title="Feed"
      actions={
        <>
          <IconButton icon="qr-code-outline" label="My QR code" onPress={() => navigation.navigate('QrCode')} />
          <ActivityButton />
        </>
      }
    >
      <PostList
        query={feedQuery}
        emptyView={
          <EmptyListView
            icon="people-outline"
            title="Follow people to fill your feed"
            message="Posts from the people you follow and from your Chapters appear here."
            action={{ label: 'Discover people', onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }) }}
          />
        }
      />
    </TabScreenLayout>
  );
}
