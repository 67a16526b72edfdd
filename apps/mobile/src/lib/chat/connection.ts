import { PING_INTERVAL_MS, UNAUTHORIZED_CLOSE_CODE, type ClientEvent, type ServerEvent } from '@tiebeam/contracts';
import type { Socket, SocketHandlers } from '../../types/adapters';
import { computeBackoffDelay, type BackoffPolicy } from './backoff';
import { createTimerGroup } from './timers';

/** The longest wait for `ready` after connecting, and for any frame after a ping. */
const RESPONSE_TIMEOUT_MS = 20_000;

export type ConnectionEvent = ServerEvent | { type: 'disconnected' };

/** One socket that reconnects with backoff between `start` and `stop`. */
export type ChatConnection = {
  /** Connects at once, unless a socket is already open or connecting. */
  start(): void;
  stop(): void;
  /** Abandons a socket that has stopped answering. */
  reconnect(): void;
  isReady(): boolean;
  /** Drops the event unless the connection is ready. */
  sendEvent(event: ClientEvent): void;
  subscribe(listener: (event: ConnectionEvent) => void): () => void;
};

type Options = {
  openSocket(handlers: SocketHandlers): Socket;
  /** Called when the server refuses the token. */
  onUnauthorized(): void;
  getRetryDelay?: BackoffPolicy;
};

function parseFrame(frame: string): ServerEvent | null {
  try {
    return JSON.parse(frame) as ServerEvent | null;
  } catch {
    return null;
  }
}

export function createChatConnection({
  openSocket,
  onUnauthorized,
  getRetryDelay = computeBackoffDelay,
}: Options): ChatConnection {
  const listeners = new Set<(event: ConnectionEvent) => void>();
  const timers = createTimerGroup<'response' | 'ping' | 'reconnect'>();
  let socket: Socket | null = null;
  let isReady = false;
  let failureCount = 0;

  function emitEvent(event: ConnectionEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function sendEvent(event: ClientEvent): void {
    if (isReady) socket?.send(JSON.stringify(event));
  }

  function connectSocket(): void {
    timers.cancelTimer('reconnect');
    timers.startTimer('response', RESPONSE_TIMEOUT_MS, reconnectSocket);
    socket = openSocket({ onMessage: handleFrame, onClose: handleClose });
  }

  function closeSocket(): void {
    timers.cancelAllTimers();
    socket?.close();
    socket = null;
    if (!isReady) return;
    isReady = false;
    emitEvent({ type: 'disconnected' });
  }

  function reconnectSocket(): void {
    if (!socket) return;
    closeSocket();
    failureCount += 1;
    timers.startTimer('reconnect', getRetryDelay(failureCount), connectSocket);
  }

  function sendPing(): void {
    timers.startTimer('ping', PING_INTERVAL_MS, sendPing);
    timers.startTimer('response', RESPONSE_TIMEOUT_MS, reconnectSocket);
    sendEvent({ type: 'ping' });
  }

  function handleFrame(frame: string): void {
    const event = parseFrame(frame);
    if (!event) {
      // The catch-up that follows a reconnection recovers whatever the frame held.
      reconnectSocket();
      return;
    }
    timers.cancelTimer('response');
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
      timers.startTimer('ping', PING_INTERVAL_MS, sendPing);
    }
    emitEvent(event);
  }

  function handleClose(code: number): void {
    reconnectSocket();
    if (code === UNAUTHORIZED_CLOSE_CODE) onUnauthorized();
  }

  return {
    start() {
      if (socket) return;
      failureCount = 0;
      connectSocket();
    },
    stop: closeSocket,
    reconnect: reconnectSocket,
    isReady: () => isReady,
    sendEvent,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
