import { FollowsScreen } from '../screens/people/FollowsScreen';
import { LinkedProfileScreen } from '../screens/people/LinkedProfileScreen';
import { ProfileScreen } from '../screens/people/ProfileScreen';
import { ScanCodeScreen } from '../screens/people/ScanCodeScreen';
import { Stack } from './stack';

export const peopleScreens = (
  <Stack.Group>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="LinkedProfile" component={LinkedProfileScreen} />
    <Stack.Screen name="Follows" component={FollowsScreen} />
    <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
  </Stack.Group>
);
