import type { FileStorage } from '../types/adapters';
import type { DraftPhoto } from '../types/photos';
import type { TransferClient } from './api/transfers';
import type { DraftStore } from './drafts';
import { RequestError } from './errors';

export type UploadState = { status: 'uploading'; progress: number } | { status: 'failed' };

/** Uploads a form's photos one at a time. Each media key is stored, so a retry or a restart skips that photo. */
export type PhotoUploader = {
  /** Starts in the background. A failure shows in the photo's upload state. */
  startUpload(photo: DraftPhoto): void;
  /** Finishes the uploads, then calls `submit` with the media keys in the order of `photos`. */
  submitWithPhotos<Result>(photos: DraftPhoto[], submit: (keys: string[]) => Promise<Result>): Promise<Result>;
  /** Cancels the uploads and deletes the local files. */
  discardPhotos(photos: DraftPhoto[]): void;
  cancelUploads(): void;
  getUploadState(photo: DraftPhoto): UploadState | undefined;
  subscribe(listener: () => void): () => void;
};

export function getPhotoId(photo: DraftPhoto): string {
  return 'key' in photo ? photo.key : photo.storedName;
}

function buildKeyDraftName(photo: DraftPhoto): string {
  return `mediaKey:${getPhotoId(photo)}`;
}

export function createPhotoUploader(
  transfers: TransferClient,
  fileStorage: FileStorage,
  drafts: DraftStore,
): PhotoUploader {
  const activeUploads = new Map<string, { keyPromise: Promise<string>; controller: AbortController }>();
  const uploadStates = new Map<string, UploadState | undefined>();
  const listeners = new Set<() => void>();
  let queueTail: Promise<unknown> = Promise.resolve();

  function setUploadState(storedName: string, state: UploadState | undefined): void {
    uploadStates.set(storedName, state);
    listeners.forEach((listener) => listener());
  }

  async function uploadPhoto(storedName: string, signal: AbortSignal): Promise<string> {
    try {
      const { key } = await transfers.uploadMedia(
        { uri: fileStorage.getFileUri(storedName), kind: 'photo' },
        { signal, onProgress: (progress) => setUploadState(storedName, { status: 'uploading', progress }) },
      );
      await drafts.writeDraft(buildKeyDraftName({ storedName }), key);
      setUploadState(storedName, undefined);
      return key;
    } catch (error) {
      setUploadState(storedName, { status: 'failed' });
      throw error;
    } finally {
      activeUploads.delete(storedName);
    }
  }

  function resolveMediaKey(photo: DraftPhoto): Promise<string> {
    if ('key' in photo) return Promise.resolve(photo.key);
    const storedKey = drafts.readDraft<string>(buildKeyDraftName(photo));
    if (storedKey) return Promise.resolve(storedKey);
    const activeUpload = activeUploads.get(photo.storedName);
    if (activeUpload) return activeUpload.keyPromise;

    const controller = new AbortController();
    const keyPromise = queueTail.then(() => uploadPhoto(photo.storedName, controller.signal));
    // Also marks a rejection as handled, for an upload that no caller awaits.
    queueTail = Promise.allSettled([keyPromise]);
    activeUploads.set(photo.storedName, { keyPromise, controller });
    setUploadState(photo.storedName, { status: 'uploading', progress: 0 });
    return keyPromise;
  }

  return {
    startUpload: (photo) => void resolveMediaKey(photo),

    async submitWithPhotos(photos, submit) {
      try {
        return await submit(await Promise.all(photos.map(resolveMediaKey)));
      } catch (error) {
        if (!(error instanceof RequestError && error.code === 'invalid_media')) throw error;
        // The server deletes unattached uploads after 7 days, so an older draft uploads its photos again.
        await Promise.all(photos.map((photo) => drafts.deleteDraft(buildKeyDraftName(photo))));
        return submit(await Promise.all(photos.map(resolveMediaKey)));
      }
    },

    discardPhotos(photos) {
      for (const photo of photos) {
        if ('key' in photo) continue;
        activeUploads.get(photo.storedName)?.controller.abort();
        fileStorage.deleteFile(photo.storedName);
        void drafts.deleteDraft(buildKeyDraftName(photo));
      }
    },

    cancelUploads: () => activeUploads.forEach(({ controller }) => controller.abort()),

    getUploadState: (photo) => uploadStates.get(getPhotoId(photo)),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
