import type { ReactElement } from 'react';
import { NavigationHost } from './NavigationHost';
import { portfolioScreens } from './portfolioScreens';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

/** The screens of a signed-in user who has a profile. */
export function MemberNavigator(): ReactElement {
  return (
    <NavigationHost>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {portfolioScreens}
      </Stack.Navigator>
    </NavigationHost>
  );
}
