import type { QueryClient } from '@tanstack/react-query';
import type { SignInResult } from '@tiebeam/contracts';
import { Image } from 'expo-image';
import type { AppAdapters } from '../types/adapters';
import { createHttpClient, type HttpClient } from './api/client';
import { createTransferClient, type TransferClient } from './api/transfers';
import { loadDraftStore, type DraftStore } from './drafts';
import { createPhotoUploader, type PhotoUploader } from './photoUploader';
import { openQueryCache } from './queryCache';
import { clearUserStorage } from './userStorage';

/** Everything that belongs to one signed-in user. */
export type Session = SignInResult & {
  authHeaders: Record<string, string>;
  api: HttpClient;
  transfers: TransferClient;
  queryClient: QueryClient;
  drafts: DraftStore;
  photoUploader: PhotoUploader;
  /** Aborted by `close`. Nothing may write the user's data to the phone afterwards. */
  closeSignal: AbortSignal;
  close(): void;
};

/** `onExpired` is called when the server refuses the token of the open session. */
export async function openSession(
  adapters: AppAdapters,
  { userId, token }: SignInResult,
  onExpired: () => void,
): Promise<Session> {
  const [cache, drafts] = await Promise.all([openQueryCache(userId), loadDraftStore(userId)]);
  const closeController = new AbortController();
  const authorization = { headers: { Authorization: `Bearer ${token}` }, onUnauthorized: handleUnauthorized };
  const transfers = createTransferClient(adapters, authorization);
  const photoUploader = createPhotoUploader(transfers, adapters.fileStorage, drafts);

  function closeSession(): void {
    closeController.abort();
    photoUploader.cancelUploads();
    cache.close();
  }

  function handleUnauthorized(): void {
    // A late response to a closed session must not end the next one.
    if (closeController.signal.aborted) return;
    closeSession();
    onExpired();
  }

  return {
    userId,
    token,
    authHeaders: authorization.headers,
    api: createHttpClient(adapters, authorization),
    transfers,
    queryClient: cache.queryClient,
    drafts,
    photoUploader,
    closeSignal: closeController.signal,
    close: closeSession,
  };
}

export async function deleteLocalUserData(
  { fileStorage, pushNotifications }: AppAdapters,
  userId: string,
): Promise<void> {
  fileStorage.deleteUserFiles(userId);
  await Promise.all([
    clearUserStorage(userId),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
    pushNotifications.dismissPushes(),
  ]);
}
