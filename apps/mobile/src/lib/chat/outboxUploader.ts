import type { Media } from '@tiebeam/contracts';
import type { OutboxAttachment, OutboxEntry } from '../../types/outbox';
import { getErrorMessage, isTransientError } from '../errors';
import type { BackoffPolicy } from './backoff';
import type { ChatConnection } from './connection';
import type { OutboxQueue } from './outboxQueue';
import { isRejected, MAX_FAILURE_COUNT, needsUpload } from './outboxStatus';
import { createStore, type ReadableStore } from './store';
import { createTimerGroup } from './timers';

/** Rejects with a RequestError, whose status decides whether the upload is retried. */
export type AttachmentUpload = (
  attachment: OutboxAttachment,
  options: { signal: AbortSignal; onProgress(fraction: number): void },
) => Promise<Media>;

export type UploadProgress = { clientId: string; fraction: number };

type Options = {
  queue: OutboxQueue;
  connection: ChatConnection;
  uploadAttachment: AttachmentUpload;
  closeSignal: AbortSignal;
  getRetryDelay: BackoffPolicy;
};

type OutboxUploader = {
  progress: ReadableStore<UploadProgress | null>;
  cancelBackoff(clientId: string): void;
  cancelUpload(clientId: string): void;
};

/** Uploads the queue's attachments one at a time, oldest first. */
export function startOutboxUploader({
  queue,
  connection,
  uploadAttachment,
  closeSignal,
  getRetryDelay,
}: Options): OutboxUploader {
  const progress = createStore<UploadProgress | null>(null);
  const backoffTimers = createTimerGroup();
  // Each attempt costs mobile data, so after MAX_FAILURE_COUNT an upload waits for Retry or the next `ready`.
  const suspendedClientIds = new Set<string>();
  let activeUpload: { clientId: string; controller: AbortController } | null = null;

  function handleFailure({ clientId, failureCount }: OutboxEntry, error: unknown): void {
    if (!isTransientError(error)) {
      queue.updateEntry(clientId, { rejectionMessage: getErrorMessage(error) });
      return;
    }
    // Offline, the entry stays pending.
    if (!connection.isReady()) return;
    if (failureCount + 1 >= MAX_FAILURE_COUNT) suspendedClientIds.add(clientId);
    else backoffTimers.startTimer(clientId, getRetryDelay(failureCount + 1), startNextUpload);
    queue.recordFailure(clientId);
  }

  async function uploadEntry(entry: OutboxEntry, attachment: OutboxAttachment): Promise<void> {
    const { clientId } = entry;
    const controller = new AbortController();
    activeUpload = { clientId, controller };
    progress.setState({ clientId, fraction: 0 });
    try {
      const media = await uploadAttachment(attachment, {
        signal: controller.signal,
        onProgress: (fraction) => progress.setState({ clientId, fraction }),
      });
      queue.updateEntry(clientId, { media });
    } catch (error) {
      if (!controller.signal.aborted) handleFailure(entry, error);
    }
    activeUpload = null;
    progress.setState(null);
    startNextUpload();
  }

  function startNextUpload(): void {
    if (activeUpload || closeSignal.aborted || !connection.isReady()) return;
    const nextEntry = queue.entries
      .getState()
      .find((entry) => needsUpload(entry) && !isRejected(entry) && !suspendedClientIds.has(entry.clientId));
    if (nextEntry?.attachment && !backoffTimers.isRunning(nextEntry.clientId)) {
      void uploadEntry(nextEntry, nextEntry.attachment);
    }
  }

  connection.subscribe((event) => {
    if (event.type !== 'ready') return;
    suspendedClientIds.clear();
    backoffTimers.cancelAllTimers();
    startNextUpload();
  });
  queue.entries.subscribe(startNextUpload);
  closeSignal.addEventListener('abort', () => {
    backoffTimers.cancelAllTimers();
    activeUpload?.controller.abort();
  });

  return {
    progress,

    cancelBackoff(clientId) {
      suspendedClientIds.delete(clientId);
      backoffTimers.cancelTimer(clientId);
    },

    cancelUpload(clientId) {
      if (activeUpload?.clientId === clientId) activeUpload.controller.abort();
    },
  };
}
