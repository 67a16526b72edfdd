import { EventEmitter } from 'node:events';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

/** The state of the simulated phone. It outlives an app restart and is reset before each test. */
export const device = { isOnline: true, storedToken: null as string | null, events: new EventEmitter() };

export function setOnline(isOnline: boolean) {
  device.isOnline = isOnline;
  device.events.emit('network', { isConnected: isOnline });
}

export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  device.events.emit('appState:change', appState);
}

export function resetDevice() {
  device.events.removeAllListeners().setMaxListeners(0);
  device.storedToken = null;
  setOnline(true);
  setAppState('active');

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    device.events.on('network', listener);
    listener({ isConnected: device.isOnline } as NetInfoState);
    return () => device.events.off('network', listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    device.events.on(`appState:${type}`, listener);
    return { remove: () => device.events.off(`appState:${type}`, listener) };
  });
}
