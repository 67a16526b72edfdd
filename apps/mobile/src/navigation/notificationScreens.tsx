import { ActivityScreen } from '../screens/notifications/ActivityScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { Stack } from './stack';

export const notificationScreens = (
  <Stack.Group>
    <Stack.Screen name="Activity" component={ActivityScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
  </Stack.Group>
);
