import { randomUUID } from 'node:crypto';
import type { Duplex } from 'node:stream';
import { MEGABYTE, type ServerEvent } from '@tiebeam/contracts';
import type { WebSocket } from 'ws';
import type { HttpError } from '../lib/errors';
import type { Session } from '../types/context';

export const GOING_AWAY_CLOSE_CODE = 1001;
export const TRY_AGAIN_CLOSE_CODE = 1013;

const MAX_BUFFERED_BYTES = 4 * MEGABYTE;

export function encodeFrame(event: ServerEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

/** An authenticated socket. */
export class Connection {
  readonly id = randomUUID();
  readonly userId: string;
  readonly sessionId: string;
  viewingConversationId: string | null = null;
  /** When the socket last received a frame, by the monotonic `performance.now()`. */
  lastFrameTime = performance.now();
  /** When presence was last recorded for the socket, by the server's `clock`. */
  lastPresenceTime = 0;
  private isReady = false;

  constructor(
    readonly webSocket: WebSocket,
    private readonly tcpSocket: Duplex,
    session: Session,
  ) {
    this.userId = session.userId;
    this.sessionId = session.id;
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  /** Frames before `ready` are dropped, since the client catches up when it receives `ready`. */
  sendReady(): void {
    this.isReady = true;
    this.sendEvent({ type: 'ready' });
  }

  sendFrame(frame: Buffer): void {
    if (!this.isReady || !this.isOpen) return;
    // The frames of one event-loop turn share a system call, made after the next batch has gone to the database.
    if (!this.tcpSocket.writableCorked) {
      this.tcpSocket.cork();
      setImmediate(() => this.tcpSocket.uncork());
    }
    this.webSocket.send(frame, { binary: false });
    this.enforceBufferLimit();
  }

  sendEvent(event: ServerEvent): void {
    this.sendFrame(encodeFrame(event));
  }

  sendError({ status, code, message }: HttpError, clientId?: string): void {
    this.sendEvent({ type: 'error', code, message, clientId, isRetryable: status === 429 || status >= 500 });
  }

  /** Disconnects a client that has stopped reading. It catches up over HTTP when it reconnects. */
  enforceBufferLimit(): void {
    if (this.webSocket.bufferedAmount > MAX_BUFFERED_BYTES) this.webSocket.terminate();
  }
}
