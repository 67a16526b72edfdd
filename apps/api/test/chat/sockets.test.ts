import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { LIMITS, SOCKET_SILENCE_TIMEOUT_MS, UNAUTHORIZED_CLOSE_CODE } from '@tiebeam/contracts';
import { MINUTE_MS } from '../../src/lib/time';
import {
  createChatUser,
  createDirectChat,
  generateBodies,
  sendAcceptedMessage,
  sendPipelinedTexts,
  sendRefusedMessage,
  waitForDisconnection,
  type ChatUser,
} from '../support/chats';
import { holdTransaction, waitForBlockedStatements } from '../support/databaseFaults';
import { startTestServer } from '../support/server';
import { connectTestSocket, openTestSocket } from '../support/sockets';
import { createTestAccount } from '../support/users';
import { waitUntil } from '../support/waiting';

const ABNORMAL_CLOSE_CODE = 1006;
const TOO_LARGE_CLOSE_CODE = 1009;
const RATE_LIMIT = 10;

const server = await startTestServer();
const rateLimitedServer = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: String(RATE_LIMIT) } });

/** Sends messages of 20 KB each, without waiting for their acks. */
function sendLargeMessages({ socket }: Pick<ChatUser, 'socket'>, conversationId: string, count: number) {
  const body = '🧱'.repeat(LIMITS.messageLength);
  for (const clientId of generateBodies(count))
    socket.sendEvent({ type: 'send', clientId, conversationId, kind: 'text', body });
}

describe('socket authentication', () => {
  it('closes with 4401 for an unknown token', async () => {
    const socket = await connectTestSocket(server, { token: 'unknown' });

    assert.equal(await socket.closeCode, UNAUTHORIZED_CLOSE_CODE);
  });

  for (const path of ['/auth/session', '/me']) {
    it(`closes with 4401 after DELETE ${path}`, async () => {
      const user = await createChatUser(server);

      await user.client.delete(path).expect(204);

      assert.equal(await user.socket.closeCode, UNAUTHORIZED_CLOSE_CODE);
    });
  }

  it('keeps the socket of another session after a sign-out', async () => {
    const { id, sender } = await createDirectChat(server);
    const otherSession = await createTestAccount(server, sender.email);
    const otherSocket = await openTestSocket(server, otherSession);

    await otherSession.client.delete('/auth/session').expect(204);
    await otherSocket.closeCode;

    assert.equal((await sendAcceptedMessage(sender, id)).sequence, 1);
  });

  it('answers a frame sent before ready, after ready', async () => {
    const { id, sender } = await createDirectChat(server);
    const socket = await connectTestSocket(server, sender);

    await socket.sendMessage(id);

    assert.deepEqual(
      socket.events.map((event) => event.type),
      ['ready', 'ack'],
    );
  });
});

describe('a malformed frame', () => {
  const expectedCodes = {
    '{"type":': 'malformed_request',
    null: 'invalid_input',
    '[]': 'invalid_input',
    '{"type":"constructor"}': 'invalid_input',
    '{"type":"read","conversationId":1}': 'invalid_input',
  };
  for (const [frame, expectedCode] of Object.entries(expectedCodes)) {
    it(`gets ${expectedCode} on a socket that stays open: ${frame}`, async () => {
      const { socket } = await createChatUser(server);

      socket.webSocket.send(frame);

      await socket.waitForPong();
      assert.equal(socket.listEvents('error')[0]?.code, expectedCode);
    });
  }

  it('closes the socket when it exceeds the size limit', async () => {
    const { socket } = await createChatUser(server);

    socket.webSocket.send('a'.repeat(LIMITS.socketFrameBytes + 1));

    assert.equal(await socket.closeCode, TOO_LARGE_CLOSE_CODE);
  });
});

describe('the rate limit of a socket', () => {
  async function exhaustRateLimit() {
    const chat = await createDirectChat(rateLimitedServer);
    sendPipelinedTexts(chat.sender, chat.id, generateBodies(RATE_LIMIT));
    await chat.sender.socket.waitForEvent('ack', (ack) => ack.sequence === RATE_LIMIT);
    return chat;
  }

  it('refuses the next send as retryable', async () => {
    const { id, sender } = await exhaustRateLimit();

    const { code, isRetryable } = await sendRefusedMessage(sender, id);

    assert.deepEqual({ code, isRetryable }, { code: 'rate_limited', isRetryable: true });
  });

  it('resets after a minute', async () => {
    const { id, sender } = await exhaustRateLimit();

    rateLimitedServer.clock.advanceTime(MINUTE_MS);

    assert.equal((await sendAcceptedMessage(sender, id)).sequence, RATE_LIMIT + 1);
  });
});

describe('socket resource limits', () => {
  it('disconnects a client that stops reading', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    recipient.socket.webSocket.pause();

    sendLargeMessages(sender, id, 1000);

    await waitForDisconnection(sender, recipient);
    await sender.socket.waitForEvent('ack', (ack) => ack.sequence === 1000);
    recipient.socket.webSocket.resume();
    assert.equal(await recipient.socket.closeCode, ABNORMAL_CLOSE_CODE);
  });

  it('stops reading from a client whose sends are waiting, without losing one', async () => {
    const { id, sender } = await createDirectChat(server);
    const [[, serverSocket], socket] = await Promise.all([
      once(server.httpServer, 'upgrade'),
      openTestSocket(server, sender),
    ]);

    await holdTransaction(server, `SELECT lock_conversation(${id})`, async () => {
      sendLargeMessages({ socket }, id, 100);
      await waitForBlockedStatements(server);
      await waitUntil(() => serverSocket.isPaused());
    });

    assert.equal((await sendAcceptedMessage({ ...sender, socket }, id)).sequence, 101);
  });

  it('disconnects a client that is silent for 60 seconds', async (test) => {
    const { socket } = await createChatUser(server);
    const timeoutTime = performance.now() + SOCKET_SILENCE_TIMEOUT_MS;

    test.mock.method(performance, 'now', () => timeoutTime);

    assert.equal(await socket.closeCode, ABNORMAL_CLOSE_CODE);
  });
});
