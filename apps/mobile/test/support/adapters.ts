import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { AppAdapters } from '../../src/types/adapters';
import { device } from './device';
import { fakeFileStorage, fakeFileTransfer } from './files';
import { nodeAxios } from './nodeAxios';
import { fakePushNotifications } from './pushDevice';
import { openNodeSocket } from './sockets';

async function sendHttpRequest(config: InternalAxiosRequestConfig) {
  if (!device.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  return nodeAxios.getAdapter('http')({ ...config, proxy: false });
}

export const fakeAdapters = {
  httpAdapter: jest.fn(sendHttpRequest),
  openSocket: jest.fn(openNodeSocket),
  tokenStorage: {
    readToken: jest.fn(async () => device.storedToken),
    writeToken: async (token) => void (device.storedToken = token),
    deleteToken: async () => void (device.storedToken = null),
  },
  fileStorage: fakeFileStorage,
  fileTransfer: fakeFileTransfer,
  photoLibrary: { saveImage: jest.fn(async (): Promise<'saved' | 'permissionDenied'> => 'saved') },
  pushNotifications: fakePushNotifications,
  crashReporter: { reportError: jest.fn() },
} satisfies Omit<AppAdapters, 'serverUrl'>;
