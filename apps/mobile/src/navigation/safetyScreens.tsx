import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { BlockedUsersScreen } from '../screens/safety/BlockedUsersScreen';
import { ReportScreen } from '../screens/safety/ReportScreen';
import { Stack } from './stack';

export const safetyScreens = (
  <Stack.Group>
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);
