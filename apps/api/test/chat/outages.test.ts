import assert from 'node:assert/strict';
import { afterEach, describe, it } from 'node:test';
import { TRY_AGAIN_CLOSE_CODE } from '../../src/realtime/Connection';
import { createChatUser, createDirectChat, sendAcceptedMessage, sendPipelinedTexts } from '../support/chats';
import { holdTransaction, terminateConnections, waitForBlockedStatements } from '../support/databaseFaults';
import { startTestServer } from '../support/server';
import { connectTestSocket } from '../support/sockets';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waiting';

const server = await startTestServer({ logLevel: 'silent' });

async function waitUntilSocketsAreAccepted() {
  const user = await createTestUser(server);
  await waitUntil(async () => {
    const { events, webSocket } = await connectTestSocket(server, user);
    await waitUntil(() => events.length > 0 || webSocket.readyState === webSocket.CLOSED);
    return events.length > 0;
  });
}

describe('a lost LISTEN connection', () => {
  afterEach(waitUntilSocketsAreAccepted);

  async function terminateListener() {
    const { socket } = await createChatUser(server);
    await terminateConnections(server, `application_name = 'tiebeam-realtime'`);
    return { closeCode: await socket.closeCode };
  }

  it('closes the sockets with 1013', async () => {
    assert.equal((await terminateListener()).closeCode, TRY_AGAIN_CLOSE_CODE);
  });

  it('is replaced, so that messages are delivered again', async () => {
    await terminateListener();
    await waitUntilSocketsAreAccepted();
    const { id, sender, recipient } = await createDirectChat(server);

    const ack = await sendAcceptedMessage(sender, id);

    assert.equal((await recipient.socket.waitForEvent('message')).message.id, ack.id);
  });
});

describe('a database connection lost during a send', () => {
  async function interruptSend() {
    const chat = await createDirectChat(server);
    await holdTransaction(server, `SELECT lock_conversation(${chat.id})`, async () => {
      sendPipelinedTexts(chat.sender, chat.id, ['Stop the pour']);
      await waitForBlockedStatements(server);
      await terminateConnections(server, `wait_event_type = 'Lock'`);
      await chat.sender.socket.waitForEvent('error');
    });
    return { ...chat, error: await chat.sender.socket.waitForEvent('error') };
  }

  it('gives a retryable error', async () => {
    const { error } = await interruptSend();

    assert.deepEqual([error.code, error.isRetryable, error.clientId], ['unavailable', true, 'Stop the pour']);
  });

  it('leaves no gap before the retry', async () => {
    const { id, sender, error } = await interruptSend();

    assert.equal((await sendAcceptedMessage(sender, id, { clientId: error.clientId })).sequence, 1);
  });
});

describe('a send that aborts its batch’s statement', () => {
  it('fails no other send', async () => {
    const { id, sender } = await createDirectChat(server);
    await server.context.pool.query(`ALTER TABLE messages ADD CHECK (body <> 'Violation')`);

    sendPipelinedTexts(sender, id, ['First', 'Violation', 'Second']);

    await sender.socket.waitForEvent('ack', (ack) => ack.sequence === 2);
    assert.deepEqual(
      sender.socket.listEvents('ack').map((ack) => ack.clientId),
      ['First', 'Second'],
    );
  });
});
