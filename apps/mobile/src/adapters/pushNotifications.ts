import AsyncStorage from '@react-native-async-storage/async-storage';
import { ANDROID_CHANNEL_ID, pushDataSchema, pushTokenSchema } from '@tiebeam/contracts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushNotifications } from '../types/adapters';

// Android 13 reports the same state before the first request and after one refusal.
const REFUSAL_STORAGE_KEY = 'tiebeam:v1:pushPermissionRefused';

// The server sends no push for the chat on screen, so every push that arrives is shown.
// Android shows no banner without a sound.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android needs the channel before it prompts or shows a push. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export const pushNotifications: PushNotifications = {
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    const wasRefused = (await AsyncStorage.getItem(REFUSAL_STORAGE_KEY)) !== null;
    return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await createAndroidChannel();
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) await AsyncStorage.setItem(REFUSAL_STORAGE_KEY, 'true');
  },

  watchToken(onToken) {
    function handleToken({ type, data }: Notifications.DevicePushToken): void {
      onToken(pushTokenSchema.parse({ token: data, platform: type }));
    }
    const subscription = Notifications.addPushTokenListener(handleToken);
    // The request fails without a signal. The system retries it and passes the token to the listener.
    createAndroidChannel()
      .then(Notifications.getDevicePushTokenAsync)
      .then(handleToken, () => undefined);
    return () => subscription.remove();
  },

  showForegroundPushes(onPush) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscription = Notifications.addNotificationReceivedListener(onPush);
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  watchTaps(onTap) {
    let lastIdentifier: string | undefined;
    function handleResponse({ notification: { request } }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      // The tap that launched the app can arrive both as the last response and as an event.
      if (request.identifier === lastIdentifier) return;
      lastIdentifier = request.identifier;
      onTap(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  dismissPushes: () => Notifications.dismissAllNotificationsAsync(),

  async dismissMessagePushes(conversationId) {
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const { data } = pushDataSchema.safeParse(request.content.data);
      if (data?.kind === 'message' && data.targetId === conversationId) {
        await Notifications.dismissNotificationAsync(request.identifier);
      }
    }
  },
};
