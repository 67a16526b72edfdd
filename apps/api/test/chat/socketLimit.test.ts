import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MAX_CONNECTIONS_PER_USER } from '../../src/realtime/ConnectionRegistry';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { createTestUser } from '../support/users';

const server = await startTestServer();

describe("a socket beyond the user's limit", () => {
  it('disconnects only the oldest one', async () => {
    const user = await createTestUser(server);
    const oldestSocket = await openTestSocket(server, user);

    const sockets = await Promise.all(
      Array.from({ length: MAX_CONNECTIONS_PER_USER }, () => openTestSocket(server, user)),
    );

    await oldestSocket.closeCode;
    await Promise.all(sockets.map((socket) => socket.waitForPong()));
    assert.ok(sockets.every(({ webSocket }) => webSocket.readyState === webSocket.OPEN));
  });
});
