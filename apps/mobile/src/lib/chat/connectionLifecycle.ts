import NetInfo, { type NetInfoState, type NetInfoStateType } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { ChatConnection } from './connection';

/** Keeps the connection open while the phone is online and the app is in the foreground. Returns a function that closes it. */
export function connectWhileInForeground(connection: ChatConnection): () => void {
  let networkType: NetInfoStateType | undefined;

  function updateConnection(): void {
    // iOS reports "inactive" for brief interruptions, which leave the socket working.
    if (onlineManager.isOnline() && AppState.currentState !== 'background') connection.start();
    else connection.stop();
  }

  /** After a switch between Wi-Fi and cellular, the old socket would fail only at its next timeout. */
  function handleNetworkChange({ isConnected, type }: NetInfoState): void {
    const previousType = networkType;
    networkType = isConnected ? type : undefined;
    if (!previousType || !networkType || previousType === networkType) return;
    connection.stop();
    updateConnection();
  }

  const unsubscribeFromOnlineState = onlineManager.subscribe(updateConnection);
  const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
  const appStateSubscription = AppState.addEventListener('change', updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromOnlineState();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    connection.stop();
  };
}
