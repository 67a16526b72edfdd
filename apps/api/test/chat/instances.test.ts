import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import { GOING_AWAY_CLOSE_CODE } from '../../src/realtime/Connection';
import {
  createChatUser,
  createDirectChat,
  fetchMessages,
  generateBodies,
  markRead,
  postGroup,
  sendAcceptedMessage,
  sendPipelinedTexts,
  waitForDisconnection,
} from '../support/chats';
import { holdTransaction, waitForBlockedStatements } from '../support/databaseFaults';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { createTestUser } from '../support/users';
import { waitUntil } from '../support/waiting';

const server = await startTestServer();

describe('two instances', () => {
  let secondInstance: ServerInstance;
  before(async () => {
    secondInstance = await server.startInstance();
  });
  after(() => secondInstance.stop());

  it('deliver a message that is larger than a NOTIFY payload', async () => {
    const { id, sender, recipient } = await createDirectChat(server, secondInstance);
    const body = '🧱'.repeat(5000);

    await sendAcceptedMessage(sender, id, { body });

    assert.equal((await recipient.socket.waitForEvent('message')).message.body, body);
  });

  it('deliver a read receipt', async () => {
    const { id, sender, recipient } = await createDirectChat(server, secondInstance);

    await markRead(recipient, id, (await sendAcceptedMessage(sender, id)).id);

    assert.equal((await sender.socket.waitForEvent('read')).userId, recipient.id);
  });

  it('deliver presence after a sign-out on the other instance', async () => {
    const { sender, recipient } = await createDirectChat(server, secondInstance);

    await server.visitor.delete('/auth/session').auth(recipient.token, { type: 'bearer' }).expect(204);

    assert.equal((await waitForDisconnection(sender, recipient)).userId, recipient.id);
  });

  it('give a socket its acks and messages in one gap-free order', async () => {
    const { id, sender, recipient } = await createDirectChat(server, secondInstance);
    function listSequences() {
      return sender.socket.events.flatMap((event) => {
        if (event.type === 'message') return event.message.sequence;
        return event.type === 'ack' ? event.sequence : [];
      });
    }

    sendPipelinedTexts(sender, id, generateBodies(300));
    sendPipelinedTexts(recipient, id, generateBodies(300));

    await waitUntil(() => listSequences().length === 600);
    assert.deepEqual(
      listSequences(),
      Array.from({ length: 600 }, (_, index) => index + 1),
    );
  });

  it('store a clientId once when both receive it at the same time', async () => {
    const { id, sender } = await createDirectChat(server);
    const sockets = [sender.socket, await openTestSocket(secondInstance, sender)];

    await holdTransaction(server, `SELECT lock_conversation(${id})`, async () => {
      sockets.forEach((socket, index) => sendPipelinedTexts({ socket }, id, ['Repeated', `Unique ${index}`]));
      await waitForBlockedStatements(server, 2);
    });

    await waitUntil(() => sockets.every((socket) => socket.listEvents('ack').length === 2));
    assert.deepEqual(
      (await fetchMessages(sender, id)).map((message) => message.sequence),
      [3, 2, 1],
    );
  });

  it('do not deadlock on batches that name conversations in opposite orders', async () => {
    const { sender, recipient } = await createDirectChat(server, secondInstance);
    const members = [recipient, await createTestUser(server)];
    const groupIds: string[] = [];
    for (const name of ['A', 'B', 'C']) groupIds.push((await postGroup(sender, members, { name })).body.id);
    const replies: Promise<{ type: string }>[] = [];

    await holdTransaction(server, `SELECT lock_conversation(${groupIds[1]})`, async () => {
      replies.push(...groupIds.map((groupId) => sender.socket.sendMessage(groupId)));
      replies.push(...groupIds.toReversed().map((groupId) => recipient.socket.sendMessage(groupId)));
      await waitForBlockedStatements(server, 2);
    });

    assert.deepEqual(
      (await Promise.all(replies)).map((reply) => reply.type),
      Array(6).fill('ack'),
    );
  });
});

describe('stopping an instance', () => {
  it('closes its sockets with 1001', async () => {
    const instance = await server.startInstance();
    const { socket } = await createChatUser(instance);

    await instance.stop();

    assert.equal(await socket.closeCode, GOING_AWAY_CLOSE_CODE);
  });

  it('disconnects an unresponsive client without waiting for it', { timeout: 20_000 }, async () => {
    const instance = await server.startInstance();
    const { sender, recipient } = await createDirectChat(server, instance);
    recipient.socket.webSocket.pause();

    await instance.stop();

    recipient.socket.webSocket.terminate();
    assert.equal((await waitForDisconnection(sender, recipient)).userId, recipient.id);
  });
});
