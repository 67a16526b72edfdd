import { attachSocketHandlers } from '../../apps/mobile/src/adapters/socket';
import type { AppAdapters, PhotoLibrary, TokenStorage } from '../../apps/mobile/src/types/adapters';
import { browserFileTransfer, loadBrowserFileStorage } from './browserFiles';
import { installBrowserPolyfills } from './browserPolyfills';
import { consoleCrashReporter } from './consoleCrashReporter';
import { browserPushNotifications } from './fakePush';
import { getDevServerUrl } from './serverUrl';

const TOKEN_KEY = 'tiebeam.dev.token';
// Chromium tests set this, so that one exported preview serves every temporary server.
const SERVER_URL_KEY = 'tiebeam.dev.serverUrl';

const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    Object.assign(document.createElement('a'), { href: uri, download: 'tiebeam.png' }).click();
    return 'saved';
  },
};

export async function createBrowserAdapters(): Promise<AppAdapters> {
  installBrowserPolyfills();
  return {
    serverUrl: localStorage.getItem(SERVER_URL_KEY) ?? getDevServerUrl(location.hostname),
    httpAdapter: 'xhr',
    openSocket: (url, token, handlers) => attachSocketHandlers(new WebSocket(`${url}?token=${token}`), handlers),
    tokenStorage,
    fileStorage: await loadBrowserFileStorage(),
    fileTransfer: browserFileTransfer,
    photoLibrary,
    pushNotifications: browserPushNotifications,
    crashReporter: consoleCrashReporter,
  };
}
