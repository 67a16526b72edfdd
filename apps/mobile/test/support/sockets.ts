import path from 'node:path';
import { attachSocketHandlers } from '../../src/adapters/socket';
import type { Socket, SocketHandlers } from '../../src/types/adapters';
import { device } from './device';

/** Under the React Native presets, "ws" resolves to a browser build that throws. */
export const NodeWebSocket = jest.requireActual(
  path.join(path.dirname(require.resolve('ws/package.json')), 'index.js'),
);

/** Opens a real socket, which is cut while the fake device is offline. */
export function openNodeSocket(url: string, token: string, handlers: SocketHandlers): Socket {
  const webSocket = new NodeWebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
  function cutIfOffline() {
    if (!device.isOnline) webSocket.terminate();
  }
  // A "close" event follows every error.
  webSocket.on('error', () => undefined);
  device.events.on('network', cutIfOffline);
  cutIfOffline();
  return attachSocketHandlers(webSocket, handlers);
}
