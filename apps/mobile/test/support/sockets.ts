import path from 'node:path';
import type { ServerEvent } from '@tiebeam/contracts';
import { attachSocketHandlers } from '../../src/adapters/socket';
import type { Socket, SocketHandlers } from '../../src/types/adapters';
import { device } from './device';

const ABNORMAL_CLOSE_CODE = 1006;

/** Under the React Native presets, "ws" resolves to a browser build that throws. */
export const NodeWebSocket = jest.requireActual(
  path.join(path.dirname(require.resolve('ws/package.json')), 'index.js'),
);

/** Called with each event that reaches one of the app's sockets. */
export const receivedEventLog = jest.fn<undefined, [ServerEvent]>();

/** Opens a real socket, which is cut while the fake device is offline. */
export function openNodeSocket(url: string, token: string, handlers: SocketHandlers): Socket {
  const webSocket = new NodeWebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
  function cutIfOffline() {
    if (!device.isOnline) webSocket.terminate();
  }
  // A "close" event follows every error.
  webSocket.on('error', () => undefined);
  webSocket.on('message', (frame: Buffer) => receivedEventLog(JSON.parse(String(frame))));
  device.events.on('network', cutIfOffline);
  cutIfOffline();
  return attachSocketHandlers(webSocket, handlers);
}

/** Opens a real socket that reports a lost connection in place of the first `ack`. */
export function openSocketThatLosesAck(url: string, token: string, { onMessage, onClose }: SocketHandlers): Socket {
  return openNodeSocket(url, token, {
    onMessage: (frame) => (JSON.parse(frame).type === 'ack' ? onClose(ABNORMAL_CLOSE_CODE) : onMessage(frame)),
    onClose,
  });
}
