import { formatMediaSizeError, MAX_MEDIA_BYTES, type Media, type MediaKind } from '@tiebeam/contracts';
import type { AppAdapters } from '../../types/adapters';
import { createOfflineError, createResponseError, RequestError } from '../errors';
import type { Authorization } from './client';

// An iOS background transfer waits for the network instead of failing.
const STALL_TIMEOUT_MS = 60_000;

/** `onProgress` receives the transferred fraction, from 0 to 1. */
type TransferOptions = { onProgress?(fraction: number): void; signal?: AbortSignal };

export type TransferClient = {
  /** Rejects with 413, before sending anything, when the file exceeds the limit of its kind. */
  uploadMedia(file: { uri: string; kind: MediaKind; name?: string }, options?: TransferOptions): Promise<Media>;
  downloadFile(path: string, storedName: string, options?: TransferOptions): Promise<void>;
};

/** Aborts the transfer when `signal` does or when it makes no progress for STALL_TIMEOUT_MS. */
async function runTransfer<Result>(
  { onProgress, signal }: TransferOptions,
  startTransfer: (options: Required<TransferOptions>) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  function abortTransfer(): void {
    controller.abort();
  }
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);
  if (signal?.aborted) abortTransfer();

  try {
    return await startTransfer({
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch {
    throw signal?.aborted ? new RequestError(null, 'cancelled', 'Cancelled') : createOfflineError();
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}

function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

export function createTransferClient(
  { serverUrl, fileStorage, fileTransfer }: AppAdapters,
  { headers, onUnauthorized }: Authorization,
): TransferClient {
  return {
    async uploadMedia({ uri, kind, name }, options = {}) {
      if ((await fileStorage.getFileSize(uri)) > MAX_MEDIA_BYTES[kind]) {
        throw new RequestError(413, 'too_large', formatMediaSizeError(kind));
      }

      const url = `${serverUrl}/media?${new URLSearchParams(name ? { kind, name } : { kind }).toString()}`;
      const { status, body } = await runTransfer(options, (controls) =>
        fileTransfer.uploadFile(uri, { url, headers, ...controls }),
      );
      if (status === 401) onUnauthorized();
      if (status !== 201) throw createResponseError(status, parseErrorBody(body));
      return JSON.parse(body) as Media;
    },

    async downloadFile(path, storedName, options = {}) {
      const { status } = await runTransfer(options, (controls) =>
        fileTransfer.downloadFile(storedName, { url: serverUrl + path, headers, ...controls }),
      );
      if (status === 401) onUnauthorized();
      if (status === 403 || status === 404) throw new RequestError(status, 'not_found', 'This is no longer available.');
      if (status !== 200) throw createResponseError(status, null);
    },
  };
}
