import type { AppAdapters, CrashReporter } from '../types/adapters';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { photoLibrary } from './photoLibrary';
import { pushNotifications } from './pushNotifications';
import { openSocket } from './socket';
import { tokenStorage } from './tokenStorage';

/** `crashReporter` is a parameter so that a build without Firebase can use the other adapters. */
export function createNativeAdapters(serverUrl: string, crashReporter: CrashReporter): AppAdapters {
  return {
    serverUrl,
    httpAdapter: 'xhr',
    openSocket,
    tokenStorage,
    fileStorage,
    fileTransfer,
    photoLibrary,
    pushNotifications,
    crashReporter,
  };
}
