import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/crash/CrashBoundary';
import { watchConnectivity } from './src/lib/connectivity';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AdaptersContext } from './src/state/AdaptersContext';
import { AppearanceProvider } from './src/state/AppearanceContext';
import { AuthProvider } from './src/state/AuthContext';
import { IncomingLinkProvider } from './src/state/IncomingLinkContext';
import { OverlayProvider } from './src/state/OverlayContext';
import { FONT_FILES } from './src/theme/typography';
import type { AppAdapters } from './src/types/adapters';

// RootNavigator hides the splash screen once the fonts and the stored state have loaded.
void SplashScreen.preventAutoHideAsync();

type Props = { adapters: AppAdapters };

export function App({ adapters }: Props): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => watchConnectivity(), []);

  return (
    <CrashBoundary crashReporter={adapters.crashReporter}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AdaptersContext value={adapters}>
              <AppearanceProvider>
                <StatusBar style="light" />
                <OverlayProvider>
                  <IncomingLinkProvider>
                    <AuthProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</AuthProvider>
                  </IncomingLinkProvider>
                </OverlayProvider>
              </AppearanceProvider>
            </AdaptersContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </CrashBoundary>
  );
}
