import { openSocket } from '../../src/adapters/socket';

function openMockSocket() {
  const webSocket = { close: jest.fn() } as unknown as WebSocket;
  const MockWebSocket = jest.fn(() => webSocket);
  Object.assign(globalThis, { WebSocket: MockWebSocket });
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  return { socket: openSocket('wss://example.com/realtime', 'secret', handlers), webSocket, MockWebSocket, handlers };
}

it('sends the token in a handshake header', () => {
  const { MockWebSocket } = openMockSocket();

  expect(MockWebSocket).toHaveBeenCalledWith('wss://example.com/realtime', null, {
    headers: { Authorization: 'Bearer secret' },
  });
});

it('closes an abandoned socket again when it opens late', () => {
  const { socket, webSocket } = openMockSocket();
  socket.close();

  webSocket.onopen?.({} as Event);

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});

it('ignores a frame that arrives after close', () => {
  const { socket, webSocket, handlers } = openMockSocket();
  socket.close();

  webSocket.onmessage?.({ data: '{"type":"ready"}' } as MessageEvent);

  expect(handlers.onMessage).not.toHaveBeenCalled();
});
