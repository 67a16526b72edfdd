import { clientEventSchema, type ClientEvent } from '@tiebeam/contracts';
import type { RawData } from 'ws';
import { convertToHttpError, createRateLimitError, HttpError } from '../lib/errors';
import { MINUTE_MS } from '../lib/time';
import { announceTyping, requireParticipant } from '../services/conversations';
import { validateMessage } from '../services/messages';
import type { Connection } from './Connection';
import type { RealtimeContext } from './context';

const MAX_PENDING_TASK_COUNT = 64;

function parseFrame(data: RawData): unknown {
  try {
    return JSON.parse(String(data));
  } catch {
    throw new HttpError(400, 'malformed_request', 'The request could not be read.');
  }
}

/** Returns the `clientId` of a frame that may be invalid, so that the client can tell which send failed. */
function findClientId(frame: unknown): string | undefined {
  const clientId = (frame as { clientId?: unknown } | null | undefined)?.clientId;
  return typeof clientId === 'string' ? clientId : undefined;
}

/** Limits, validates and handles the frames of one connection, in order of arrival. */
export class FrameReceiver {
  private lastTask = Promise.resolve();
  private pendingTaskCount = 0;
  private rateWindowEndTime = 0;
  private rateWindowFrameCount = 0;

  constructor(
    private readonly context: RealtimeContext,
    private readonly connection: Connection,
  ) {}

  receiveFrame(data: RawData): void {
    // A client can ignore the close frame of a revoked session and keep sending.
    if (!this.connection.isOpen) return;
    const time = this.context.clock.getDate().getTime();
    this.connection.lastFrameTime = performance.now();
    this.context.presence.recordActivity(this.connection, time);
    const isRateLimited = this.countFrame(time) > this.context.config.rateLimitPerMinute;

    let frame: unknown;
    try {
      frame = parseFrame(data);
      if (isRateLimited) throw createRateLimitError();
      const event = clientEventSchema.parse(frame);
      this.lastTask = this.lastTask
        .then(() => this.handleEvent(event))
        .catch((error: unknown) => this.reportError(error, event));
      this.applyBackpressure(this.lastTask);
    } catch (error) {
      this.reportError(error, frame);
    }
  }

  private async handleEvent(event: ClientEvent): Promise<void> {
    const { connection } = this;
    const { pool, messageWriter, presence, readQueue } = this.context;
    switch (event.type) {
      case 'send': {
        const input = { ...event, senderId: connection.userId };
        await validateMessage(pool, input);
        // Not awaited, so that the connection's next sends can join the same batch.
        return this.applyBackpressure(messageWriter.queue.addItem({ connection, input }));
      }
      case 'read':
        return readQueue.addItem({ connection, conversationId: event.conversationId, messageId: event.messageId });
      case 'typing':
        return announceTyping(pool, connection.userId, event.conversationId);
      case 'viewing':
        if (event.conversationId) await requireParticipant(pool, event.conversationId, connection.userId);
        connection.viewingConversationId = event.conversationId;
        return presence.recordChange(connection, 'viewing');
      case 'ping':
        return connection.sendEvent({ type: 'pong' });
    }
  }

  /** Returns the number of frames in the current one-minute window, including this one. */
  private countFrame(time: number): number {
    if (time >= this.rateWindowEndTime) {
      this.rateWindowEndTime = time + MINUTE_MS;
      this.rateWindowFrameCount = 0;
    }
    this.rateWindowFrameCount += 1;
    return this.rateWindowFrameCount;
  }

  /** Counts `task`, which must not reject, and stops reading the socket while too many tasks are pending. */
  private applyBackpressure(task: Promise<void>): void {
    const { webSocket } = this.connection;
    this.pendingTaskCount += 1;
    if (this.pendingTaskCount >= MAX_PENDING_TASK_COUNT) webSocket.pause();
    void task.then(() => {
      this.pendingTaskCount -= 1;
      if (webSocket.isPaused && this.pendingTaskCount < MAX_PENDING_TASK_COUNT) webSocket.resume();
    });
  }

  private reportError(error: unknown, frame: unknown): void {
    const httpError = convertToHttpError(error);
    // Tasks that outlive their socket fail during shutdown, which is not a server fault.
    if (httpError.status >= 500 && this.connection.isOpen) this.context.logger.error({ err: error }, 'Frame failed');
    this.connection.sendError(httpError, findClientId(frame));
  }
}
