import type { Socket, SocketHandlers } from '../types/adapters';

// React Native's WebSocket takes handshake headers as a third argument, which the DOM typings lack.
type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function attachSocketHandlers(webSocket: WebSocket, { onMessage, onClose }: SocketHandlers): Socket {
  webSocket.onmessage = (event): void => onMessage(String(event.data));
  webSocket.onclose = (event): void => onClose(event.code);

  return {
    send: (frame) => webSocket.send(frame),
    close() {
      webSocket.onmessage = null;
      webSocket.onclose = null;
      // Android ignores close() while connecting, so an abandoned socket can still open.
      webSocket.onopen = (): void => webSocket.close();
      webSocket.close();
    },
  };
}

export function openSocket(url: string, token: string, handlers: SocketHandlers): Socket {
  const NativeWebSocket = WebSocket as unknown as NativeWebSocketConstructor;
  return attachSocketHandlers(
    new NativeWebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
    handlers,
  );
}
