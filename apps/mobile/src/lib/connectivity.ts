import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Feeds the network and foreground state to react-query. Returns a function that stops doing so. */
export function watchConnectivity(): () => void {
  // Only `isConnected` is used, so the reachability probe, which calls a third party, is off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS reports no network change that happened in the background.
    if (appState === 'active') void NetInfo.refresh();
  });

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
