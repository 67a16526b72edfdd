import { UNAUTHORIZED_CLOSE_CODE } from '@tiebeam/contracts';
import { runTransaction } from '../db/pool';
import { publishRealtimeEvents } from '../db/realtimeEvents';
import {
  deleteExpiredSocketConnections,
  deleteSocketConnections,
  listPresences,
  updateLastActiveAt,
  upsertSocketConnections,
} from '../db/socketConnections';
import { BatchQueue } from '../lib/BatchQueue';
import { MINUTE_MS } from '../lib/time';
import type { ServerContext } from '../types/context';
import type { Connection } from './Connection';
import type { ConnectionRegistry } from './ConnectionRegistry';

const RENEWAL_INTERVAL_MS = MINUTE_MS;
// A live socket sends a frame at least once a minute, so it is renewed within two.
const CONNECTION_TTL_MS = 2 * MINUTE_MS;

type Change = { connection: Connection; reason: 'connected' | 'disconnected' | 'renewed' | 'viewing' };

function listUserIds(changes: Change[], reasons: Change['reason'][]): string[] {
  return changes.filter((change) => reasons.includes(change.reason)).map((change) => change.connection.userId);
}

/** Mirrors this instance's connections to `socket_connections`, and delivers presence changes to its sockets. */
export class PresenceTracker {
  private readonly writeQueue = new BatchQueue<Change>((changes) => this.writeChanges(changes));
  private readonly deliveryQueue = new BatchQueue<string>((userIds) => this.broadcastPresences(userIds));

  constructor(
    private readonly context: ServerContext,
    private readonly connections: ConnectionRegistry,
  ) {}

  /** Stores the connection's current state. Closes it with 4401 if its session no longer exists. */
  recordChange(connection: Connection, reason: Change['reason']): Promise<void> {
    if (reason !== 'viewing') connection.lastPresenceTime = this.context.clock.getDate().getTime();
    return this.writeQueue.addItem({ connection, reason });
  }

  recordDisconnection(connection: Connection): void {
    this.recordChange(connection, 'disconnected').catch((error: unknown) => this.logFailure(error));
  }

  /** Extends the connection's expiry and writes `lastActiveAt`, at most once per RENEWAL_INTERVAL_MS. */
  recordActivity(connection: Connection, time: number): void {
    if (time - connection.lastPresenceTime < RENEWAL_INTERVAL_MS) return;
    this.recordChange(connection, 'renewed').catch((error: unknown) => this.logFailure(error));
  }

  deliverPresence(userId: string): void {
    this.deliveryQueue.addItem(userId).catch((error: unknown) => this.logFailure(error));
  }

  /** Announces the disconnection of the sockets that a crashed instance left behind. */
  async removeExpiredConnections(): Promise<void> {
    await runTransaction(this.context.pool, async (client) => {
      const userIds = await deleteExpiredSocketConnections(client, this.context.clock.getDate());
      await publishRealtimeEvents(
        client,
        userIds.map((userId) => ({ type: 'presenceChanged', userIds: [userId] })),
      );
    }).catch((error: unknown) => this.logFailure(error));
  }

  async waitUntilIdle(): Promise<void> {
    await this.writeQueue.waitUntilIdle();
    await this.deliveryQueue.waitUntilIdle();
  }

  private async writeChanges(changes: Change[]): Promise<void> {
    const now = this.context.clock.getDate();
    const connections = [...new Set(changes.map((change) => change.connection))];
    const openConnections = connections.filter((connection) => connection.isOpen);
    const closedIds = connections.filter((connection) => !connection.isOpen).map((connection) => connection.id);
    const userIds = listUserIds(changes, ['connected', 'disconnected']);

    const storedIds = await runTransaction(this.context.pool, async (client) => {
      await updateLastActiveAt(client, listUserIds(changes, ['connected', 'disconnected', 'renewed']), now);
      if (closedIds.length > 0) await deleteSocketConnections(client, closedIds);
      if (userIds.length > 0) await publishRealtimeEvents(client, [{ type: 'presenceChanged', userIds }]);
      return upsertSocketConnections(client, openConnections, new Date(now.getTime() + CONNECTION_TTL_MS));
    });
    for (const connection of openConnections) {
      if (!storedIds.includes(connection.id)) connection.webSocket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  /** Reads the current state, so the last frame is correct however the changes of two instances interleave. */
  private async broadcastPresences(userIds: string[]): Promise<void> {
    const presences = await listPresences(this.context.pool, userIds, this.context.clock.getDate());
    for (const { viewerIds, ...presence } of presences) {
      this.connections.broadcastEvent(viewerIds, { type: 'presence', ...presence });
    }
  }

  private logFailure(error: unknown): void {
    this.context.logger.warn({ err: error }, 'Presence update failed');
  }
}
