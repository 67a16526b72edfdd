import { Stack } from './stack';

export const safetyScreens = <Stack.Group>{null}</Stack.Group>; // STUB(safety)
