import type { ClientEvent, SendEvent, ServerEvent } from '@tiebeam/contracts';
import type { Socket, SocketHandlers } from '../../apps/mobile/src/types/adapters';

const LATENCY_MS = 20;
const ABNORMAL_CLOSE_CODE = 1006;

const SEND_ERRORS = {
  retryableError: { code: 'unavailable', message: 'Try again shortly.', isRetryable: true },
  permanentError: { code: 'forbidden', message: 'You cannot message this person.', isRetryable: false },
  expiredMedia: { code: 'invalid_media', message: 'That upload is no longer available.', isRetryable: false },
};

export type SendFault = 'lostSend' | 'lostAck' | keyof typeof SEND_ERRORS;

/** An in-memory chat server with injectable faults. Every frame takes LATENCY_MS in each direction. */
export class FakeSocketServer {
  /** The stored messages, deduplicated by clientId, in the order of arrival. */
  readonly messages: SendEvent[] = [];
  readonly receivedEvents: ClientEvent[] = [];
  /** Each `send` consumes the first fault. */
  readonly sendFaults: SendFault[] = [];
  /** While false, a new socket closes without `ready`. */
  isReachable = true;
  /** While true, sockets stay open and receive nothing. */
  isSilent = false;
  connectionCount = 0;
  private readonly clients = new Set<SocketHandlers>();

  openSocket(client: SocketHandlers): Socket {
    this.connectionCount += 1;
    this.clients.add(client);
    if (this.isReachable) this.sendEvent(client, { type: 'ready' });
    else setTimeout(() => this.closeSocket(client, ABNORMAL_CLOSE_CODE), LATENCY_MS);

    return {
      // As on a real network, a frame in transit can arrive after its socket has closed.
      send: (frame) => setTimeout(() => this.handleEvent(client, JSON.parse(frame) as ClientEvent), LATENCY_MS),
      close: () => this.clients.delete(client),
    };
  }

  closeSockets(code = ABNORMAL_CLOSE_CODE): void {
    [...this.clients].forEach((client) => this.closeSocket(client, code));
  }

  private closeSocket(client: SocketHandlers, code: number): void {
    if (this.clients.delete(client)) client.onClose(code);
  }

  private sendEvent(client: SocketHandlers, event: ServerEvent): void {
    setTimeout(() => {
      if (this.clients.has(client) && !this.isSilent) client.onMessage(JSON.stringify(event));
    }, LATENCY_MS);
  }

  private handleEvent(client: SocketHandlers, event: ClientEvent): void {
    this.receivedEvents.push(event);
    if (event.type === 'ping') this.sendEvent(client, { type: 'pong' });
    if (event.type === 'send') this.handleSend(client, event);
  }

  private handleSend(client: SocketHandlers, event: SendEvent): void {
    const { clientId } = event;
    const fault = this.sendFaults.shift();
    if (fault === 'lostSend') return;
    if (fault && fault !== 'lostAck') {
      this.sendEvent(client, { type: 'error', clientId, ...SEND_ERRORS[fault] });
      return;
    }

    const sequence = this.storeMessage(event);
    if (fault === 'lostAck') return;
    const createdAt = new Date().toISOString();
    this.sendEvent(client, { type: 'ack', clientId, id: String(sequence), status: 'sent', sequence, createdAt });
  }

  /** Returns the message's sequence, which is the same for a repeated send. */
  private storeMessage(event: SendEvent): number {
    const storedIndex = this.messages.findIndex((message) => message.clientId === event.clientId);
    return storedIndex === -1 ? this.messages.push(event) : storedIndex + 1;
  }
}
