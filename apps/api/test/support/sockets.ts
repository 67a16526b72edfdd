import { once } from 'node:events';
import { REALTIME_PATH, type ServerEvent } from '@tiebeam/contracts';
import { WebSocket } from 'ws';
import { waitUntil } from './waiting';

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

/** Opens a socket as `user` without waiting for `ready`. The server closes it when it stops. */
export async function connectTestSocket(server: { url: string }, user: { token: string }) {
  const webSocket = new WebSocket(server.url + REALTIME_PATH, { headers: { Authorization: `Bearer ${user.token}` } });
  const events: ServerEvent[] = [];
  webSocket.on('message', (data) => events.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');

  function sendEvent(event: object) {
    webSocket.send(JSON.stringify(event));
  }

  function listEvents<Type extends ServerEvent['type']>(type: Type) {
    return events.filter((event): event is EventOfType<Type> => event.type === type);
  }

  async function waitForEvent<Type extends ServerEvent['type']>(
    type: Type,
    isMatch: (event: EventOfType<Type>) => boolean = () => true,
  ) {
    await waitUntil(() => listEvents(type).some(isMatch));
    return listEvents(type).find(isMatch) as EventOfType<Type>;
  }

  /** Sends a text message, or whatever `fields` describe, and returns the server's `ack` or `error`. */
  async function sendMessage(conversationId: string, fields: object = {}) {
    const event = {
      type: 'send',
      clientId: crypto.randomUUID(),
      conversationId,
      kind: 'text',
      body: 'Hello',
      ...fields,
    };
    const startIndex = events.length;
    function findReply() {
      return events.slice(startIndex).find((reply) => 'clientId' in reply && reply.clientId === event.clientId);
    }
    sendEvent(event);
    await waitUntil(findReply);
    return findReply() as EventOfType<'ack' | 'error'>;
  }

  /** Resolves once the server has handled the socket's earlier `read`, `typing` and `viewing` frames. */
  async function waitForPong() {
    const pongCount = listEvents('pong').length;
    sendEvent({ type: 'ping' });
    await waitUntil(() => listEvents('pong').length > pongCount);
  }

  return { webSocket, events, closeCode, sendEvent, listEvents, waitForEvent, waitForPong, sendMessage };
}

/** Opens a socket as `user` and waits for `ready`. */
export async function openTestSocket(server: { url: string }, user: { token: string }) {
  const socket = await connectTestSocket(server, user);
  await socket.waitForEvent('ready');
  return socket;
}
