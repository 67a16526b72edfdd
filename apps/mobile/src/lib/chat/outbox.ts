import type { OutboxEntry, OutgoingMessage } from '../../types/outbox';
import { computeBackoffDelay, type BackoffPolicy } from './backoff';
import type { ChatConnection } from './connection';
import { createOutboxQueue, type OutboxQueueOptions } from './outboxQueue';
import { ACK_TIMEOUT_MS, startOutboxSender } from './outboxSender';
import { startOutboxUploader, type AttachmentUpload, type UploadProgress } from './outboxUploader';
import type { ReadableStore } from './store';

/** Delivers each message once and in order, across lost connections and app restarts. */
export type Outbox = {
  /** The unacknowledged messages, oldest first. */
  entries: ReadableStore<OutboxEntry[]>;
  uploadProgress: ReadableStore<UploadProgress | null>;
  /** Resolves once the message is stored. It is neither shown nor sent before that. */
  enqueueMessage(message: OutgoingMessage): Promise<OutboxEntry>;
  retryMessage(clientId: string): void;
  /** Cancels the upload and deletes the entry. A send that has reached the server is not recalled. */
  discardMessage(clientId: string): void;
};

type Options = OutboxQueueOptions & {
  connection: ChatConnection;
  uploadAttachment: AttachmentUpload;
  ackTimeoutMs?: number;
  getRetryDelay?: BackoffPolicy;
};

/** Runs until `closeSignal` aborts. Like the connection, it imports no native module, so it also runs in Node. */
export function createOutbox({
  connection,
  uploadAttachment,
  ackTimeoutMs = ACK_TIMEOUT_MS,
  getRetryDelay = computeBackoffDelay,
  ...queueOptions
}: Options): Outbox {
  const { closeSignal } = queueOptions;
  const queue = createOutboxQueue(queueOptions);
  const sender = startOutboxSender({ queue, connection, closeSignal, ackTimeoutMs, getRetryDelay });
  const uploader = startOutboxUploader({ queue, connection, closeSignal, uploadAttachment, getRetryDelay });

  return {
    entries: queue.entries,
    uploadProgress: uploader.progress,
    enqueueMessage: queue.addEntry,

    retryMessage(clientId) {
      sender.cancelBackoff(clientId);
      uploader.cancelBackoff(clientId);
      queue.updateEntry(clientId, { failureCount: 0, rejectionMessage: undefined });
    },

    discardMessage(clientId) {
      uploader.cancelUpload(clientId);
      queue.deleteEntry(clientId);
    },
  };
}
