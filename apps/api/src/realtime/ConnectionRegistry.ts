import { SOCKET_SILENCE_TIMEOUT_MS, UNAUTHORIZED_CLOSE_CODE, type ServerEvent } from '@tiebeam/contracts';
import { encodeFrame, TRY_AGAIN_CLOSE_CODE, type Connection } from './Connection';

export const MAX_CONNECTIONS_PER_USER = 20;

/** The connections of this instance. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Connection[]>();

  /** Disconnects the user's oldest connections beyond MAX_CONNECTIONS_PER_USER. */
  addConnection(connection: Connection): void {
    const userConnections = [...this.listUserConnections(connection.userId), connection];
    this.connectionsByUserId.set(connection.userId, userConnections);
    for (const { webSocket } of userConnections.slice(0, -MAX_CONNECTIONS_PER_USER)) webSocket.terminate();
  }

  removeConnection(connection: Connection): void {
    const remainingConnections = this.listUserConnections(connection.userId).filter((other) => other !== connection);
    if (remainingConnections.length > 0) this.connectionsByUserId.set(connection.userId, remainingConnections);
    else this.connectionsByUserId.delete(connection.userId);
  }

  /** Sends `event` to the sockets of `userIds`, serializing it at most once. */
  broadcastEvent(userIds: string[], event: ServerEvent, excludedConnectionId?: string): void {
    let frame: Buffer | undefined;
    for (const userId of userIds) {
      for (const connection of this.listUserConnections(userId)) {
        if (connection.id === excludedConnectionId) continue;
        frame ??= encodeFrame(event);
        connection.sendFrame(frame);
      }
    }
  }

  /** Without `sessionId`, closes every socket of the user. */
  closeRevokedConnections(userId: string, sessionId?: string): void {
    for (const connection of this.listUserConnections(userId)) {
      if (!sessionId || connection.sessionId === sessionId) connection.webSocket.close(UNAUTHORIZED_CLOSE_CODE);
    }
  }

  /** Makes every client reconnect and catch up, after this instance may have missed an event. */
  closeAllConnections(): void {
    for (const connection of this.listConnections()) connection.webSocket.close(TRY_AGAIN_CLOSE_CODE);
  }

  terminateSilentConnections(): void {
    const cutoffTime = performance.now() - SOCKET_SILENCE_TIMEOUT_MS;
    for (const connection of this.listConnections()) {
      if (connection.lastFrameTime <= cutoffTime) connection.webSocket.terminate();
    }
  }

  private listUserConnections(userId: string): Connection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  private listConnections(): Connection[] {
    return [...this.connectionsByUserId.values()].flat();
  }
}
