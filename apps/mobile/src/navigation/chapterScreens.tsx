import { Stack } from './stack';

export const chapterScreens = <Stack.Group>{null}</Stack.Group>; // STUB(chapters)
