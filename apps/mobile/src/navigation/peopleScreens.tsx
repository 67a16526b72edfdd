import { Stack } from './stack';

export const peopleScreens = <Stack.Group>{null}</Stack.Group>; // STUB(people)
