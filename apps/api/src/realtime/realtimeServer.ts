import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { LIMITS, REALTIME_PATH, UNAUTHORIZED_CLOSE_CODE } from '@tiebeam/contracts';
import { WebSocketServer, type WebSocket } from 'ws';
import { createSessionFinder } from '../services/sessions';
import type { ServerContext } from '../types/context';
import { Connection, GOING_AWAY_CLOSE_CODE, TRY_AGAIN_CLOSE_CODE } from './Connection';
import { createRealtimeContext, type RealtimeContext } from './context';
import { createDeliveryQueue } from './delivery';
import { EventSubscription } from './EventSubscription';
import { FrameReceiver } from './FrameReceiver';

const SILENCE_CHECK_INTERVAL_MS = 1000;
const EXPIRY_CHECK_INTERVAL_MS = 30_000;

type RealtimeServer = {
  handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  stop(): Promise<void>;
};

async function registerConnection(context: RealtimeContext, connection: Connection): Promise<void> {
  const { webSocket } = connection;
  const receiver = new FrameReceiver(context, connection);
  webSocket.on('message', (data) => receiver.receiveFrame(data));
  // ws answers a protocol-level ping by itself.
  webSocket.on('ping', () => connection.enforceBufferLimit());
  webSocket.on('close', () => {
    context.connections.removeConnection(connection);
    context.presence.recordDisconnection(connection);
  });

  // A revocation after this line finds the connection, and `recordChange` detects an earlier one.
  context.connections.addConnection(connection);
  await context.presence.recordChange(connection, 'connected');
  connection.sendReady();
}

export async function startRealtimeServer(serverContext: ServerContext): Promise<RealtimeServer> {
  const context = createRealtimeContext(serverContext);
  const { connections, logger, messageWriter, presence, readQueue } = context;
  // Uses the HTTP pool, so that a burst of handshakes does not delay messages.
  const findActiveSession = createSessionFinder(serverContext);
  const deliveryQueue = createDeliveryQueue(context);
  const subscription = new EventSubscription(context, {
    onEvent: (event) => void deliveryQueue.addItem(event),
    onDisconnect() {
      connections.closeAllConnections();
      messageWriter.discardUndeliveredBatches();
    },
  });
  await subscription.connect();

  const server = new WebSocketServer({ noServer: true, path: REALTIME_PATH, maxPayload: LIMITS.socketFrameBytes });
  const timers = [
    setInterval(() => connections.terminateSilentConnections(), SILENCE_CHECK_INTERVAL_MS),
    setInterval(() => void presence.removeExpiredConnections(), EXPIRY_CHECK_INTERVAL_MS),
  ];

  function logProtocolError(error: Error): void {
    logger.debug({ reason: error.message }, 'WebSocket closed after a protocol error');
  }

  async function acceptSocket(webSocket: WebSocket, request: IncomingMessage): Promise<void> {
    webSocket.on('error', logProtocolError);
    // Frames that the client sends before `ready` wait in the socket's buffer.
    webSocket.pause();
    try {
      const session = await findActiveSession(request.headers.authorization);
      if (webSocket.readyState !== webSocket.OPEN) return;
      if (!session) webSocket.close(UNAUTHORIZED_CLOSE_CODE);
      else if (!subscription.isListening) webSocket.close(TRY_AGAIN_CLOSE_CODE);
      else await registerConnection(context, new Connection(webSocket, request.socket, session));
    } catch (error) {
      logger.warn({ err: error }, 'WebSocket setup failed');
      webSocket.close(TRY_AGAIN_CLOSE_CODE);
    } finally {
      webSocket.resume();
    }
  }

  return {
    handleUpgrade: (request, socket, head) => server.handleUpgrade(request, socket, head, acceptSocket),
    async stop() {
      timers.forEach(clearInterval);
      server.close();
      for (const webSocket of server.clients) {
        webSocket.close(GOING_AWAY_CLOSE_CODE);
        // A phone without signal would never answer the close frame.
        webSocket.terminate();
      }
      await once(server, 'close');
      await subscription.stop();
      for (const queue of [messageWriter.queue, readQueue, deliveryQueue, presence]) await queue.waitUntilIdle();
      await context.pool.end();
    },
  };
}
