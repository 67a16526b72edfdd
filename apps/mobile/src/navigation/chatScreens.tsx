import { AddGroupMembersScreen } from '../screens/chat/AddGroupMembersScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { EditGroupScreen } from '../screens/chat/EditGroupScreen';
import { GroupInfoScreen } from '../screens/chat/GroupInfoScreen';
import { NewChatScreen } from '../screens/chat/NewChatScreen';
import { NewGroupScreen } from '../screens/chat/NewGroupScreen';
import { ShareToChatScreen } from '../screens/chat/ShareToChatScreen';
import { VideoPlayerScreen } from '../screens/chat/VideoPlayerScreen';
import { Stack } from './stack';

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="NewChat" component={NewChatScreen} />
    <Stack.Screen name="NewGroup" component={NewGroupScreen} />
    <Stack.Screen name="GroupInfo" component={GroupInfoScreen} />
    <Stack.Screen name="EditGroup" component={EditGroupScreen} />
    <Stack.Screen name="AddGroupMembers" component={AddGroupMembersScreen} />
    <Stack.Screen name="ShareToChat" component={ShareToChatScreen} />
    <Stack.Screen name="VideoPlayer" component={VideoPlayerScreen} />
  </Stack.Group>
);
