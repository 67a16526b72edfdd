import type { OutboxEntry } from '../../types/outbox';

export const MAX_FAILURE_COUNT = 5;

export function isRejected(entry: OutboxEntry): boolean {
  return entry.rejectionMessage !== undefined;
}

/** True when the message is shown as failed, with Retry. */
export function hasFailed(entry: OutboxEntry): boolean {
  return isRejected(entry) || entry.failureCount >= MAX_FAILURE_COUNT;
}

export function needsUpload(entry: OutboxEntry): boolean {
  return entry.attachment !== undefined && entry.media === undefined;
}
