import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { EmptyListView } from '../components/EmptyListView';
import { QueryStatusView } from '../components/QueryStatusView';
import { TabScreenLayout } from '../components/TabScreenLayout';
import { useAccount } from '../hooks/useAccount';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { OnboardingScreen } from '../screens/account/OnboardingScreen';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { useAuth } from '../state/AuthContext';
import { SessionProvider } from '../state/SessionContext';
import { MemberNavigator } from './MemberNavigator';
import { NavigationHost } from './NavigationHost';
import { Stack, STACK_SCREEN_OPTIONS } from './stack';

function SignedOutNavigator(): ReactElement {
  return (
    <NavigationHost>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      </Stack.Navigator>
    </NavigationHost>
  );
}

function OnboardingNavigator(): ReactElement {
  return (
    <NavigationHost>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationHost>
  );
}

function SignedInNavigator(): ReactElement {
  const accountQuery = useAccount();

  if (accountQuery.data?.profile) return <MemberNavigator />;
  if (accountQuery.data) return <OnboardingNavigator />;
  return (
    <TabScreenLayout title="Tiebeam">
      <QueryStatusView query={accountQuery} />
    </TabScreenLayout>
  );
}

export function RootNavigator(): ReactElement {
  const { state, restoreSession } = useAuth();

  useEffect(() => SplashScreen.hide(), []);

  if (state.status === 'signedOut') return <SignedOutNavigator />;
  if (state.status === 'signedIn')
    return (
      <SessionProvider session={state.session}>
        <SignedInNavigator />
      </SessionProvider>
    );
  return (
    <TabScreenLayout title="Tiebeam">
      <EmptyListView
        icon="lock-closed-outline"
        title="Your sign-in could not be read"
        message="Unlock your phone, then try again."
        action={{ label: 'Try again', onPress: restoreSession }}
      />
    </TabScreenLayout>
  );
}
