import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildViewingCondition } from '../../src/db/socketConnections';
import { MINUTE_MS } from '../../src/lib/time';
import { ConnectionRegistry } from '../../src/realtime/ConnectionRegistry';
import { PresenceTracker } from '../../src/realtime/PresenceTracker';
import {
  createChatUser,
  createDirectChat,
  createGroupChat,
  fetchParticipant,
  waitForDisconnection,
} from '../support/chats';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';

const server = await startTestServer();

describe('presence', () => {
  it('announces a connection to a peer', async () => {
    const { sender, recipient } = await createDirectChat(server);
    sender.socket.webSocket.close();
    await waitForDisconnection(recipient, sender);
    recipient.socket.events.length = 0;

    await openTestSocket(server, sender);

    assert.equal((await recipient.socket.waitForEvent('presence')).isConnected, true);
  });

  it('records lastActiveAt on disconnection', async () => {
    const { sender, recipient } = await createDirectChat(server);
    server.clock.advanceTime(30_000);
    const closeTime = server.clock.getDate().toISOString();

    sender.socket.webSocket.close();

    assert((await waitForDisconnection(recipient, sender)).lastActiveAt >= closeTime);
  });

  it('stays connected while another socket of the user is open', async () => {
    const { sender, recipient } = await createDirectChat(server);
    await openTestSocket(server, sender);
    await recipient.socket.waitForEvent('presence');
    recipient.socket.events.length = 0;

    sender.socket.webSocket.close();

    assert.equal((await recipient.socket.waitForEvent('presence')).isConnected, true);
  });

  it('is not sent to a user who shares no conversation', async () => {
    const { sender, recipient } = await createDirectChat(server);
    const nonMember = await createChatUser(server);

    sender.socket.webSocket.close();

    await waitForDisconnection(recipient, sender);
    await nonMember.socket.waitForPong();
    assert.deepEqual(nonMember.socket.listEvents('presence'), []);
  });

  it('is not sent across a block', async () => {
    const { admin, member, otherMember } = await createGroupChat(server);
    await insertTestBlock(server, admin, member);

    admin.socket.webSocket.close();

    await waitForDisconnection(otherMember, admin);
    await member.socket.waitForPong();
    assert.deepEqual(
      member.socket.listEvents('presence').filter((event) => !event.isConnected),
      [],
    );
  });

  it('is hidden in a conversation’s details across a block', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    await insertTestBlock(server, sender, recipient);

    const participant = await fetchParticipant(recipient, id, sender);

    assert.deepEqual([participant?.isConnected, participant?.lastActiveAt], [false, null]);
  });

  it('expires after two minutes without renewal', async () => {
    const { id, sender, recipient } = await createDirectChat(server);

    server.clock.advanceTime(2 * MINUTE_MS);

    assert.equal((await fetchParticipant(recipient, id, sender))?.isConnected, false);
  });

  it('announces an expired connection as disconnected', async () => {
    const { sender, recipient } = await createDirectChat(server);
    server.clock.advanceTime(2 * MINUTE_MS);
    const peer = { ...recipient, socket: await openTestSocket(server, recipient) };

    await new PresenceTracker(server.context, new ConnectionRegistry()).removeExpiredConnections();

    assert.equal((await waitForDisconnection(peer, sender)).userId, sender.id);
  });

  for (const [elapsedMs, isWritten] of [
    [30_000, false],
    [MINUTE_MS, true],
  ] as const) {
    it(`${isWritten ? 'writes' : 'keeps'} lastActiveAt on a frame after ${elapsedMs} ms`, async () => {
      const { id, sender, recipient } = await createDirectChat(server);
      const initialState = await fetchParticipant(recipient, id, sender);
      server.clock.advanceTime(elapsedMs);

      sender.socket.sendEvent({ type: 'viewing', conversationId: id });
      await sender.socket.waitForPong();

      const finalState = await fetchParticipant(recipient, id, sender);
      assert.equal(finalState?.lastActiveAt !== initialState?.lastActiveAt, isWritten);
    });
  }
});

describe('typing', () => {
  it('reaches the other participant', async () => {
    const { id, sender, recipient } = await createDirectChat(server);

    sender.socket.sendEvent({ type: 'typing', conversationId: id });

    assert.deepEqual(await recipient.socket.waitForEvent('typing'), {
      type: 'typing',
      conversationId: id,
      userId: sender.id,
    });
  });

  it('is not sent across a block', async () => {
    const { id, admin, member, otherMember } = await createGroupChat(server);
    await insertTestBlock(server, member, admin);

    admin.socket.sendEvent({ type: 'typing', conversationId: id });

    await otherMember.socket.waitForEvent('typing');
    await member.socket.waitForPong();
    assert.deepEqual(member.socket.listEvents('typing'), []);
  });
});

describe('viewing', () => {
  async function startViewing() {
    const chat = await createDirectChat(server);
    chat.recipient.socket.sendEvent({ type: 'viewing', conversationId: chat.id });
    await chat.recipient.socket.waitForPong();
    return chat;
  }

  async function isViewing({ id, recipient }: Awaited<ReturnType<typeof startViewing>>) {
    const statement = `SELECT WHERE ${buildViewingCondition('$1', '$2', '$3')}`;
    const { rowCount } = await server.context.pool.query(statement, [recipient.id, id, server.clock.getDate()]);
    return rowCount === 1;
  }

  it('is stored', async () => {
    assert.equal(await isViewing(await startViewing()), true);
  });

  it('ends with a null conversationId', async () => {
    const chat = await startViewing();

    chat.recipient.socket.sendEvent({ type: 'viewing', conversationId: null });
    await chat.recipient.socket.waitForPong();

    assert.equal(await isViewing(chat), false);
  });

  it('ends when the socket is lost', async () => {
    const chat = await startViewing();

    chat.recipient.socket.webSocket.terminate();
    await waitForDisconnection(chat.sender, chat.recipient);

    assert.equal(await isViewing(chat), false);
  });

  it('expires after two minutes without renewal', async () => {
    const chat = await startViewing();

    server.clock.advanceTime(2 * MINUTE_MS);

    assert.equal(await isViewing(chat), false);
  });
});

describe('a user outside the conversation', () => {
  for (const type of ['typing', 'viewing']) {
    it(`gets not_found for ${type}`, async () => {
      const { id } = await createDirectChat(server);
      const { socket } = await createChatUser(server);

      socket.sendEvent({ type, conversationId: id });

      assert.equal((await socket.waitForEvent('error')).code, 'not_found');
    });
  }
});
