import type { SendEvent, ServerEvent } from '@tiebeam/contracts';
import type { OutboxEntry } from '../../types/outbox';
import type { BackoffPolicy } from './backoff';
import type { ChatConnection, ConnectionEvent } from './connection';
import type { OutboxQueue } from './outboxQueue';
import { hasFailed, isRejected, needsUpload } from './outboxStatus';
import { createTimerGroup } from './timers';

export const ACK_TIMEOUT_MS = 15_000;

type SendReply = Extract<ServerEvent, { type: 'ack' | 'error' }>;

type Options = {
  queue: OutboxQueue;
  connection: ChatConnection;
  closeSignal: AbortSignal;
  ackTimeoutMs: number;
  getRetryDelay: BackoffPolicy;
};

type OutboxSender = { cancelBackoff(clientId: string): void };

function buildSendEvent({ clientId, conversationId, kind, body, media, refId, replyTo }: OutboxEntry): SendEvent {
  return { type: 'send', clientId, conversationId, kind, body, mediaKey: media?.key, refId, replyToId: replyTo?.id };
}

/** Sends the queue's entries. One unacknowledged send per conversation keeps their order across every retry. */
export function startOutboxSender({
  queue,
  connection,
  closeSignal,
  ackTimeoutMs,
  getRetryDelay,
}: Options): OutboxSender {
  const inFlightEntries = new Map<string, OutboxEntry>();
  const ackTimers = createTimerGroup();
  const backoffTimers = createTimerGroup();

  function sendEntry(entry: OutboxEntry): void {
    inFlightEntries.set(entry.clientId, entry);
    ackTimers.startTimer(entry.clientId, ackTimeoutMs, () => {
      connection.reconnect();
      queue.recordFailure(entry.clientId);
    });
    connection.sendEvent(buildSendEvent(entry));
  }

  function sendNextEntries(): void {
    if (closeSignal.aborted || !connection.isReady()) return;
    const busyConversationIds = new Set([...inFlightEntries.values()].map((entry) => entry.conversationId));
    for (const entry of queue.entries.getState()) {
      if (busyConversationIds.has(entry.conversationId) || isRejected(entry) || needsUpload(entry)) continue;
      busyConversationIds.add(entry.conversationId);
      if (!backoffTimers.isRunning(entry.clientId)) sendEntry(entry);
    }
  }

  function handleReply(reply: SendReply): void {
    const entry = inFlightEntries.get(reply.clientId ?? '');
    if (!entry) return;
    inFlightEntries.delete(entry.clientId);
    ackTimers.cancelTimer(entry.clientId);

    if (reply.type === 'ack') {
      queue.completeEntry({ ...entry, ack: { id: reply.id, sequence: reply.sequence, createdAt: reply.createdAt } });
    } else if (reply.isRetryable) {
      backoffTimers.startTimer(entry.clientId, getRetryDelay(entry.failureCount + 1), sendNextEntries);
      queue.recordFailure(entry.clientId);
    } else if (reply.code === 'invalid_media' && entry.attachment && !hasFailed(entry)) {
      // The server deletes an upload that stays unattached for 7 days, so the file is uploaded again.
      queue.updateEntry(entry.clientId, { media: undefined, failureCount: entry.failureCount + 1 });
    } else {
      queue.updateEntry(entry.clientId, { rejectionMessage: reply.message });
    }
    sendNextEntries();
  }

  function abandonSends(): void {
    inFlightEntries.clear();
    ackTimers.cancelAllTimers();
    backoffTimers.cancelAllTimers();
  }

  function handleEvent(event: ConnectionEvent): void {
    if (event.type === 'ready') sendNextEntries();
    if (event.type === 'disconnected') abandonSends();
    if (event.type === 'ack' || event.type === 'error') handleReply(event);
  }

  connection.subscribe(handleEvent);
  queue.entries.subscribe(sendNextEntries);
  closeSignal.addEventListener('abort', abandonSends);
  return { cancelBackoff: backoffTimers.cancelTimer };
}
