import { Stack } from './stack';

export const chatScreens = <Stack.Group>{null}</Stack.Group>; // STUB(chat-app)
