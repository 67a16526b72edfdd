import { ANDROID_CHANNEL_ID, type PushToken } from '@tiebeam/contracts';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushResult, PushSender } from '../types/adapters';

const REQUEST_TIMEOUT_MS = 10_000;
// Must equal ios.bundleIdentifier in apps/mobile/app.json.
const IOS_BUNDLE_ID = 'app.tiebeam.mobile';

// An Android entry must have no `topic`: gorush would also broadcast it to the FCM topic of that name.
const PLATFORM_FIELDS: Record<PushToken['platform'], object> = {
  ios: { platform: 1, topic: IOS_BUNDLE_ID, push_type: 'alert', sound: 'default' },
  android: { platform: 2, android: { notification: { channel_id: ANDROID_CHANNEL_ID, sound: 'default' } } },
};

// gorush relays the reason code of APNs, but only the message text of FCM.
const INVALID_TOKEN_ERRORS: Record<PushToken['platform'], RegExp> = {
  ios: /^(Unregistered|ExpiredToken|BadDeviceToken)$/,
  android: /Requested entity was not found|NotRegistered|unregistered|not a valid FCM registration token/i,
};

// The status is 200 after a failed delivery too. `logs` lists the failures, provided that `core.sync` is on.
const responseSchema = z.object({ counts: z.number(), logs: z.array(z.object({ error: z.string() })) });

/** Rejects for every failure other than an invalid token. */
async function postNotification(
  gatewayUrl: string,
  { token, platform }: PushToken,
  content: object,
  timeoutMs: number,
): Promise<PushResult> {
  // One token per request, because the response masks the tokens.
  const notification = { ...content, ...PLATFORM_FIELDS[platform], tokens: [token], priority: 'high' };
  const response = await fetch(`${gatewayUrl}/api/push`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ notifications: [notification] }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseText = await response.text();
  if (!response.ok) throw new Error(`Expected status 200 from gorush, received ${response.status}`);

  const { counts, logs } = responseSchema.parse(JSON.parse(responseText));
  const [failure] = logs;
  if (failure && INVALID_TOKEN_ERRORS[platform].test(failure.error)) return 'invalidToken';
  if (failure) throw new Error(`gorush reported "${failure.error}"`);
  if (counts === 0) throw new Error(`gorush accepted no notification; check that ${platform}.enabled is true`);
  return 'ok';
}

export function createGorushPushSender(gatewayUrl: string, logger: Logger, timeoutMs = REQUEST_TIMEOUT_MS): PushSender {
  return {
    async send(token, title, body, data) {
      try {
        // expo-notifications reads a notification's data from the key "body".
        return await postNotification(gatewayUrl, token, { title, message: body, data: { body: data } }, timeoutMs);
      } catch (error) {
        logger.warn({ err: error, platform: token.platform }, 'Push delivery failed');
        return 'error';
      }
    },
  };
}
