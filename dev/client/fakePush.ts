import type { PushToken } from '@tiebeam/contracts';
import { generateUuid } from '../../apps/mobile/src/lib/uuid';
import type { PushNotifications, Unsubscribe } from '../../apps/mobile/src/types/adapters';

const PERMISSION_KEY = 'tiebeam.dev.pushPermission';

/** A real token needs a Firebase project and a signed build. The dev API prints the pushes for this one. */
export function watchFakeToken(onToken: (pushToken: PushToken) => void): Unsubscribe {
  onToken({ token: `fake-${generateUuid()}`, platform: 'android' });
  return () => undefined;
}

export const browserPushNotifications: PushNotifications = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) as 'granted' | 'denied' | null) ?? 'undetermined',
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, window.confirm('Allow notifications?') ? 'granted' : 'denied');
  },
  watchToken: watchFakeToken,
  showForegroundPushes: () => () => undefined,
  watchTaps: () => () => undefined,
  dismissPushes: async () => undefined,
  dismissMessagePushes: async () => undefined,
};
