import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { OwnProfileScreen } from '../screens/portfolio/OwnProfileScreen';
import type { TabParams } from '../types/navigation';
import { PillTabBar } from './PillTabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <PillTabBar {...props} />}>
      <Tab.Screen name="OwnProfile" component={OwnProfileScreen} />
    </Tab.Navigator>
  );
}
