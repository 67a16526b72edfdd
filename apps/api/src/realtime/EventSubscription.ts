import { Client } from 'pg';
import { pingDatabase } from '../db/pool';
import { listenForRealtimeEvents } from '../db/realtimeEvents';
import type { ServerContext } from '../types/context';
import type { RealtimeEvent } from '../types/realtime';

const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 10_000;
const RESPONSE_TIMEOUT_MS = 10_000;

type Handlers = { onEvent(event: RealtimeEvent): void; onDisconnect(): void };

/** Keeps a LISTEN connection open. Events published while `isListening` is false never arrive. */
export class EventSubscription {
  isListening = false;
  private isStopped = false;
  private client: Client | undefined;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly context: ServerContext,
    private readonly handlers: Handlers,
  ) {}

  /** Resolves after one attempt. A failed attempt schedules the next. */
  async connect(): Promise<void> {
    const client = new Client({
      connectionString: this.context.config.databaseUrl,
      application_name: 'tiebeam-realtime',
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload }) => {
      if (payload) this.handlers.onEvent(JSON.parse(payload) as RealtimeEvent);
    });

    try {
      await client.connect();
      await listenForRealtimeEvents(client);
    } catch (error) {
      this.handleFailure(client, error);
      return;
    }
    this.isListening = true;
    // A connection that only listens would never notice that the network has dropped it.
    this.timer = setInterval(() => {
      pingDatabase(client).catch((error: unknown) => this.handleFailure(client, error));
    }, HEARTBEAT_INTERVAL_MS).unref();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.isListening = false;
    clearTimeout(this.timer);
    await this.client?.end();
  }

  private handleFailure(client: Client, error: unknown): void {
    // One failure can surface both as an "error" event and as a rejected query.
    if (this.isStopped || client !== this.client) return;
    this.context.logger.warn({ reason: String(error) }, 'LISTEN connection failed; closing sockets and reconnecting');
    this.client = undefined;
    this.isListening = false;
    void client.end();
    this.handlers.onDisconnect();

    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS);
  }
}
