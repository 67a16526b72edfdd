import type { FileStorage } from '../types/adapters';
import { createChapterFile } from './api/chapters';
import type { PickedDocument } from './documentPicker';
import { getErrorMessage, isTransientError, RequestError } from './errors';
import { chapterKeys } from './queryKeys/chapters';
import type { Session } from './session';
import { generateUuid } from './uuid';

const DRAFT_NAME = 'chapterUploads';
const INTERRUPTION_FAILURE = { message: 'The upload did not finish.', isRetryable: true };

export type UploadTarget = { chapterId: string; previousRevisionId?: string };

export type ChapterUpload = UploadTarget & {
  clientId: string;
  name: string;
  storedName: string;
  /** Set once the content is on the server, so that a retry does not send it again. */
  storageKey?: string;
  progress: number;
  failure: { message: string; isRetryable: boolean } | null;
};

/** Uploads continue on other screens. An unfinished one is kept, across restarts too, until it is cancelled. */
export type ChapterUploader = {
  startUpload(document: PickedDocument, target: UploadTarget): Promise<void>;
  retryUpload(upload: ChapterUpload): void;
  cancelUpload(upload: ChapterUpload): void;
  getUploads(): ChapterUpload[];
  subscribe(listener: () => void): () => void;
};

export function createChapterUploader(session: Session, fileStorage: FileStorage): ChapterUploader {
  const { api, closeSignal, drafts, queryClient, transfers, userId } = session;
  const controllersByClientId = new Map<string, AbortController>();
  const listeners = new Set<() => void>();
  const storedUploads = drafts.readDraft<ChapterUpload[]>(DRAFT_NAME) ?? [];
  let uploads = storedUploads.map((upload): ChapterUpload => ({
    ...upload,
    failure: upload.failure ?? INTERRUPTION_FAILURE,
  }));

  closeSignal.addEventListener('abort', () => controllersByClientId.forEach((controller) => controller.abort()));

  function setUploads(nextUploads: ChapterUpload[]): void {
    uploads = nextUploads;
    listeners.forEach((listener) => listener());
  }

  function updateUpload(clientId: string, changes: Partial<ChapterUpload>): void {
    setUploads(uploads.map((upload) => (upload.clientId === clientId ? { ...upload, ...changes } : upload)));
  }

  function persistUploads(): void {
    if (!closeSignal.aborted) void drafts.writeDraft(DRAFT_NAME, uploads);
  }

  function removeUpload({ clientId, storedName }: ChapterUpload): void {
    setUploads(uploads.filter((upload) => upload.clientId !== clientId));
    persistUploads();
    fileStorage.deleteFile(storedName);
  }

  function recordFailure(clientId: string, error: unknown): void {
    // The server deletes unattached content after 7 days, so the next attempt must send it again.
    const isContentExpired = error instanceof RequestError && error.code === 'invalid_media';
    if (isContentExpired) updateUpload(clientId, { storageKey: undefined, failure: INTERRUPTION_FAILURE });
    else updateUpload(clientId, { failure: { message: getErrorMessage(error), isRetryable: isTransientError(error) } });
    persistUploads();
  }

  async function uploadContent({ clientId, name, storedName }: ChapterUpload, signal: AbortSignal): Promise<string> {
    const { key: storageKey } = await transfers.uploadMedia(
      { uri: fileStorage.getFileUri(storedName), kind: 'file', name },
      { signal, onProgress: (progress) => updateUpload(clientId, { progress }) },
    );
    updateUpload(clientId, { storageKey });
    persistUploads();
    return storageKey;
  }

  async function runUpload(upload: ChapterUpload): Promise<void> {
    const { chapterId, clientId, name, previousRevisionId } = upload;
    if (controllersByClientId.has(clientId)) return;
    const controller = new AbortController();
    controllersByClientId.set(clientId, controller);
    updateUpload(clientId, { progress: 0, failure: null });

    try {
      const storageKey = upload.storageKey ?? (await uploadContent(upload, controller.signal));
      if (controller.signal.aborted) return;
      // The list is refetched after a refusal too, since a 409 means that it lacks a newer revision.
      await createChapterFile(api, chapterId, { clientId, name, previousRevisionId, storageKey }).finally(() =>
        queryClient.invalidateQueries({ queryKey: chapterKeys.getFilesKey(chapterId) }),
      );
      removeUpload(upload);
    } catch (error) {
      recordFailure(clientId, error);
    } finally {
      controllersByClientId.delete(clientId);
    }
  }

  return {
    async startUpload({ uri, name }, target) {
      const storedName = await fileStorage.importFile(userId, uri);
      const upload = { ...target, clientId: generateUuid(), name, storedName, progress: 0, failure: null };
      setUploads([upload, ...uploads]);
      persistUploads();
      void runUpload(upload);
    },
    retryUpload: (upload) => void runUpload(upload),
    cancelUpload(upload) {
      controllersByClientId.get(upload.clientId)?.abort();
      removeUpload(upload);
    },
    getUploads: () => uploads,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
