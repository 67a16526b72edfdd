import { Stack } from './stack';

export const feedScreens = <Stack.Group>{null}</Stack.Group>; // STUB(feed)
