import type { AppAdapters } from '../types/adapters';
import { fileStorage } from './fileStorage';
import { fileTransfer } from './fileTransfer';
import { photoLibrary } from './photoLibrary';
import { tokenStorage } from './tokenStorage';

export function createNativeAdapters(serverUrl: string): AppAdapters {
  return { serverUrl, httpAdapter: 'xhr', tokenStorage, fileStorage, fileTransfer, photoLibrary };
}
