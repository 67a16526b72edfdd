import Constants from 'expo-constants';
import { createNativeAdapters } from '../../apps/mobile/src/adapters/nativeAdapters';
import type { AppAdapters } from '../../apps/mobile/src/types/adapters';
import { consoleCrashReporter } from './consoleCrashReporter';
import { watchFakeToken } from './fakePush';
import { getDevServerUrl } from './serverUrl';

export function createPhoneAdapters(): AppAdapters {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const adapters = createNativeAdapters(getDevServerUrl(hostname), consoleCrashReporter);
  return { ...adapters, pushNotifications: { ...adapters.pushNotifications, watchToken: watchFakeToken } };
}
