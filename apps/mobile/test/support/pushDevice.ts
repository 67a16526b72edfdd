import { randomUUID } from 'node:crypto';
import type { PushToken } from '@tiebeam/contracts';
import { Platform } from 'react-native';
import type { PushNotifications, PushPermission } from '../../src/types/adapters';
import { device } from './device';

function createInitialState() {
  return {
    permission: 'granted' as PushPermission,
    /** The user's answer to the system's permission dialog. */
    permissionAnswer: 'granted' as PushPermission,
    token: randomUUID() as string,
    /** The data of the notification whose tap launches the app. */
    launchData: null as object | null,
  };
}

/** The push state of the simulated phone. It outlives an app restart and is reset before each test. */
export const pushDevice = createInitialState();

beforeEach(() => void Object.assign(pushDevice, createInitialState()));

function subscribeToEvent(eventName: string, listener: Parameters<typeof device.events.on>[1]) {
  device.events.on(eventName, listener);
  return () => void device.events.off(eventName, listener);
}

export const fakePushNotifications = {
  getPermission: async () => pushDevice.permission,
  requestPermission: jest.fn(async () => void (pushDevice.permission = pushDevice.permissionAnswer)),
  watchToken(onToken) {
    function emitToken() {
      onToken({ token: pushDevice.token, platform: Platform.OS as PushToken['platform'] });
    }
    emitToken();
    return subscribeToEvent('push:token', emitToken);
  },
  showForegroundPushes: (onPush) => subscribeToEvent('push:received', onPush),
  watchTaps(onTap) {
    if (pushDevice.launchData) onTap(pushDevice.launchData);
    pushDevice.launchData = null;
    return subscribeToEvent('push:tap', onTap);
  },
  dismissPushes: jest.fn(async () => undefined),
  dismissMessagePushes: jest.fn(async () => undefined),
} satisfies PushNotifications;
