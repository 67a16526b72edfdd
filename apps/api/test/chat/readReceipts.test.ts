import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  createChatUser,
  createDirectChat,
  createGroupChat,
  fetchConversation,
  fetchParticipant,
  markRead,
  postDirectChat,
  sendAcceptedMessage,
} from '../support/chats';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { waitUntil } from '../support/waiting';

const server = await startTestServer();

async function sendTwoMessages() {
  const chat = await createDirectChat(server);
  const { id: firstId } = await sendAcceptedMessage(chat.sender, chat.id);
  const { id: secondId } = await sendAcceptedMessage(chat.sender, chat.id);
  return { ...chat, firstId, secondId };
}

describe('read', () => {
  it('reaches the sender', async () => {
    const { id, sender, recipient, secondId } = await sendTwoMessages();

    await markRead(recipient, id, secondId);

    const expectedEvent = { type: 'read', conversationId: id, userId: recipient.id, messageId: secondId, sequence: 2 };
    assert.deepEqual(await sender.socket.waitForEvent('read'), expectedEvent);
  });

  it('reaches the reader’s other socket only', async () => {
    const { id, recipient, firstId } = await sendTwoMessages();
    const otherSocket = await openTestSocket(server, recipient);

    await markRead(recipient, id, firstId);

    await otherSocket.waitForEvent('read');
    assert.deepEqual(recipient.socket.listEvents('read'), []);
  });

  it('skips a member who sent none of the newly read messages', async () => {
    const { id, admin, member, otherMember } = await createGroupChat(server);

    await markRead(member, id, (await sendAcceptedMessage(admin, id)).id);

    await admin.socket.waitForEvent('read');
    await otherMember.socket.waitForPong();
    assert.deepEqual(otherMember.socket.listEvents('read'), []);
  });

  it('skips a sender who left the group', async () => {
    const { id, path, admin, member, otherMember } = await createGroupChat(server);
    await sendAcceptedMessage(otherMember, id);
    await otherMember.client.delete(`${path}/participants/${otherMember.id}`);

    await markRead(member, id, (await sendAcceptedMessage(admin, id)).id);

    await admin.socket.waitForEvent('read');
    await otherMember.socket.waitForPong();
    assert.deepEqual(otherMember.socket.listEvents('read'), []);
  });

  it('reports each of the members who read at once', async () => {
    const { id, admin, member, otherMember } = await createGroupChat(server);
    const ack = await sendAcceptedMessage(admin, id);

    await Promise.all([markRead(member, id, ack.id), markRead(otherMember, id, ack.id)]);

    await waitUntil(() => admin.socket.listEvents('read').length === 2);
    const readerIds = admin.socket.listEvents('read').map((event) => event.userId);
    assert.deepEqual(new Set(readerIds), new Set([member.id, otherMember.id]));
  });

  it('never moves the marker back', async () => {
    const { id, sender, recipient, firstId, secondId } = await sendTwoMessages();
    await markRead(recipient, id, secondId);

    await markRead(recipient, id, firstId);

    assert.equal((await fetchParticipant(sender, id, recipient))?.lastReadMessageId, secondId);
  });

  it('gets readAck even when the marker does not advance', async () => {
    const { id, recipient, firstId } = await sendTwoMessages();
    await markRead(recipient, id, firstId);

    await markRead(recipient, id, firstId);

    assert.equal(recipient.socket.listEvents('readAck').length, 2);
  });

  it('is refused for a message of another conversation', async () => {
    const { firstId } = await sendTwoMessages();
    const { id, recipient } = await createDirectChat(server);

    await markRead(recipient, id, firstId);

    assert.equal((await recipient.socket.waitForEvent('error')).code, 'not_found');
  });

  it('is refused for a user outside the conversation', async () => {
    const { id, firstId } = await sendTwoMessages();
    const nonMember = await createChatUser(server);

    await markRead(nonMember, id, firstId);

    assert.equal((await nonMember.socket.waitForEvent('error')).code, 'not_found');
  });
});

describe('unreadCount', () => {
  it('counts the messages after the marker', async () => {
    const { id, recipient, firstId } = await sendTwoMessages();

    await markRead(recipient, id, firstId);

    assert.equal((await fetchConversation(recipient, id)).unreadCount, 1);
  });

  it('excludes the user’s own messages', async () => {
    const { id, recipient } = await sendTwoMessages();

    await sendAcceptedMessage(recipient, id);

    assert.equal((await fetchConversation(recipient, id)).unreadCount, 2);
  });

  it('is summed over all conversations by GET /conversations/unread-count', async () => {
    const { recipient } = await sendTwoMessages();
    const otherSender = await createChatUser(server);
    await sendAcceptedMessage(otherSender, (await postDirectChat(otherSender, recipient)).body.id);

    await recipient.client.get('/conversations/unread-count').expect(200, { unreadCount: 3 });
  });
});
