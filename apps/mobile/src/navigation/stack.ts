import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackParams } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackParams>();

// Screens draw their own header. None is a native modal, which would cover the sheets and the chat head.
export const STACK_SCREEN_OPTIONS = { headerShown: false };
