import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useUnreadMessageCount } from '../hooks/useConversations';
import { useIncomingLinks } from '../hooks/useIncomingLinks';
import { usePushHandling } from '../hooks/usePushHandling';
import { ChapterListScreen } from '../screens/chapters/ChapterListScreen';
import { ChatListScreen } from '../screens/chat/ChatListScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { DiscoverScreen } from '../screens/people/DiscoverScreen';
import { OwnProfileScreen } from '../screens/portfolio/OwnProfileScreen';
import type { TabParams } from '../types/navigation';
import { PillTabBar } from './PillTabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  // These navigate, so they run in the one screen that is mounted for as long as the member is signed in.
  useIncomingLinks();
  usePushHandling();
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <PillTabBar {...props} />}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Chapters" component={ChapterListScreen} />
      <Tab.Screen name="Chats" component={ChatListScreen} options={{ tabBarBadge: unreadMessageCount }} />
      <Tab.Screen name="OwnProfile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}
