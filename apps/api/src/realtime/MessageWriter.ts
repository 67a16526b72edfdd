import { randomUUID } from 'node:crypto';
import { insertMessageBatch, type AcceptedSend, type SendResult } from '../db/messageBatches';
import { BatchQueue } from '../lib/BatchQueue';
import { convertToHttpError, HttpError } from '../lib/errors';
import { createConversationNotFoundError } from '../services/conversations';
import type { ServerContext } from '../types/context';
import type { MessageInput } from '../types/realtime';
import type { Connection } from './Connection';

type Send = { connection: Connection; input: MessageInput };

export type StoredSend = Send & { result: AcceptedSend };

function buildIdempotencyKey({ senderId, clientId }: MessageInput): string {
  return `${senderId}:${clientId}`;
}

export function sendReply({ connection, input: { clientId } }: Send, result: SendResult): void {
  if (result.outcome === 'notParticipant') {
    connection.sendError(createConversationNotFoundError(), clientId);
  } else if (result.outcome === 'readOnly') {
    connection.sendError(new HttpError(403, 'forbidden', 'You cannot send messages in this chat.'), clientId);
  } else {
    const { id, sequence, createdAt } = result;
    connection.sendEvent({ type: 'ack', clientId, id, status: 'sent', sequence, createdAt });
  }
}

/** Separates the first send of each idempotency key from its repeats. */
function partitionSends(sends: Send[]): { firstSends: Send[]; repeatedSends: Send[] } {
  const firstSendsByKey = new Map<string, Send>();
  const repeatedSends: Send[] = [];
  for (const send of sends) {
    const key = buildIdempotencyKey(send.input);
    if (firstSendsByKey.has(key)) repeatedSends.push(send);
    else firstSendsByKey.set(key, send);
  }
  return { firstSends: [...firstSendsByKey.values()], repeatedSends };
}

/**
 * Stores sends in batches, in order of arrival, and answers the refused and the repeated ones.
 * A new message is acknowledged when it is delivered, so that its `ack` never overtakes an earlier message.
 */
export class MessageWriter {
  readonly queue = new BatchQueue<Send>((sends) => this.processSends(sends));
  /** The batches of this instance whose `messagesStored` event has not been delivered yet. */
  private readonly undeliveredBatches = new Map<string, Promise<StoredSend[]>>();

  constructor(private readonly context: ServerContext) {}

  /** Returns the sends that a batch stored, or none if another instance wrote it or its result was lost. */
  async takeStoredSends(batchId: string): Promise<StoredSend[]> {
    const batch = this.undeliveredBatches.get(batchId);
    this.undeliveredBatches.delete(batchId);
    return batch?.catch(() => []) ?? [];
  }

  discardUndeliveredBatches(): void {
    this.undeliveredBatches.clear();
  }

  private async processSends(sends: Send[]): Promise<void> {
    try {
      await this.writeBatch(sends);
    } catch (batchError) {
      if (convertToHttpError(batchError).status === 503) {
        this.rejectSends(sends, batchError);
        return;
      }
      // One send can abort the statement, as when another instance stores the same clientId first.
      for (const send of sends) {
        await this.writeBatch([send]).catch((error: unknown) => this.rejectSends([send], error));
      }
    }
  }

  private async writeBatch(sends: Send[]): Promise<void> {
    const batchId = randomUUID();
    const batch = this.storeSends(batchId, sends);
    // Registered before the statement returns, because its notification can arrive first.
    this.undeliveredBatches.set(batchId, batch);
    let storedCount = 0;
    try {
      storedCount = (await batch).length;
    } finally {
      if (storedCount === 0) this.undeliveredBatches.delete(batchId);
    }
  }

  private async storeSends(batchId: string, sends: Send[]): Promise<StoredSend[]> {
    const { firstSends, repeatedSends } = partitionSends(sends);
    const inputs = firstSends.map((send) => send.input);
    const results = await insertMessageBatch(this.context.pool, batchId, inputs, this.context.clock.getDate());

    const storedSends: StoredSend[] = [];
    for (const [index, send] of firstSends.entries()) {
      const result = results[index] as SendResult;
      if (result.outcome === 'stored') storedSends.push({ ...send, result });
      else sendReply(send, result);
      for (const repeat of repeatedSends) {
        if (buildIdempotencyKey(repeat.input) === buildIdempotencyKey(send.input)) sendReply(repeat, result);
      }
    }
    return storedSends;
  }

  private rejectSends(sends: Send[], error: unknown): void {
    this.context.logger.error({ err: error, sendCount: sends.length }, 'Message batch failed');
    const httpError = convertToHttpError(error);
    for (const { connection, input } of sends) connection.sendError(httpError, input.clientId);
  }
}
