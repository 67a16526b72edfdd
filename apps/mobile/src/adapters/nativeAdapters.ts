import type { AppAdapters } from '../types/adapters';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { photoLibrary } from './photoLibrary';
import { openSocket } from './socket';
import { tokenStorage } from './tokenStorage';

export function createNativeAdapters(serverUrl: string): AppAdapters {
  return { serverUrl, httpAdapter: 'xhr', openSocket, tokenStorage, fileStorage, fileTransfer, photoLibrary };
}
