import { ComposePostScreen } from '../screens/feed/ComposePostScreen';
import { PostScreen } from '../screens/feed/PostScreen';
import { Stack } from './stack';

export const feedScreens = (
  <Stack.Group>
    <Stack.Screen name="Post" component={PostScreen} />
    <Stack.Screen name="ComposePost" component={ComposePostScreen} />
  </Stack.Group>
);
