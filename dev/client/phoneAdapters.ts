import Constants from 'expo-constants';
import { createNativeAdapters } from '../../apps/mobile/src/adapters/nativeAdapters';
import type { AppAdapters } from '../../apps/mobile/src/types/adapters';
import { getDevServerUrl } from './serverUrl';

export function createPhoneAdapters(): AppAdapters {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return createNativeAdapters(getDevServerUrl(hostname));
}
