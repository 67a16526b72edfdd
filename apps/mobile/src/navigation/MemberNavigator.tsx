import type { ReactElement } from 'react';
import { ChatHead } from '../components/chat/ChatHead';
import { ChatProvider } from '../state/ChatContext';
import { chapterScreens } from './chapterScreens';
import { chatScreens } from './chatScreens';
import { feedScreens } from './feedScreens';
import { NavigationHost } from './NavigationHost';
import { notificationScreens } from './notificationScreens';
import { peopleScreens } from './peopleScreens';
import { portfolioScreens } from './portfolioScreens';
import { safetyScreens } from './safetyScreens';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';
import { extendStackRouter } from './stackRouter';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in user who has a profile. */
export function MemberNavigator(): ReactElement {
  return (
    <ChatProvider>
      <NavigationHost>
        <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS} UNSTABLE_router={extendStackRouter}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {portfolioScreens}
          {chapterScreens}
          {chatScreens}
          {feedScreens}
          {notificationScreens}
          {peopleScreens}
          {safetyScreens}
        </Stack.Navigator>
        <ChatHead />
      </NavigationHost>
    </ChatProvider>
  );
}
