import { ChapterEventScreen } from '../screens/chapters/ChapterEventScreen';
import { ChapterScreen } from '../screens/chapters/ChapterScreen';
import { EditChapterScreen } from '../screens/chapters/EditChapterScreen';
import { EditEventScreen } from '../screens/chapters/EditEventScreen';
import { InviteToChapterScreen } from '../screens/chapters/InviteToChapterScreen';
import { NewChapterScreen } from '../screens/chapters/NewChapterScreen';
import { NewEventScreen } from '../screens/chapters/NewEventScreen';
import { Stack } from './stack';

export const chapterScreens = (
  <Stack.Group>
    <Stack.Screen name="Chapter" component={ChapterScreen} />
    <Stack.Screen name="NewChapter" component={NewChapterScreen} />
    <Stack.Screen name="EditChapter" component={EditChapterScreen} />
    <Stack.Screen name="InviteToChapter" component={InviteToChapterScreen} />
    <Stack.Screen name="ChapterEvent" component={ChapterEventScreen} />
    <Stack.Screen name="NewEvent" component={NewEventScreen} />
    <Stack.Screen name="EditEvent" component={EditEventScreen} />
  </Stack.Group>
);
