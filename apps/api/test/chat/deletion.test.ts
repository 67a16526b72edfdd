import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DELETED_USER_NAME } from '@tiebeam/contracts';
import {
  createDirectChat,
  createGroupChat,
  fetchConversation,
  fetchMessages,
  fetchParticipant,
  markRead,
  sendAcceptedMessage,
  sendRefusedMessage,
} from '../support/chats';
import { uploadTestPhoto } from '../support/media';
import { startTestServer } from '../support/server';
import { createTestUser } from '../support/users';

const server = await startTestServer();

async function sendCaptionedPhoto() {
  const chat = await createDirectChat(server);
  const mediaKey = await uploadTestPhoto(chat.sender);
  const ack = await sendAcceptedMessage(chat.sender, chat.id, { kind: 'photo', mediaKey, body: 'Grid C' });
  return { ...chat, mediaKey, messageId: ack.id };
}

describe('DELETE /messages/:id', () => {
  it('emits the message without its content', async () => {
    const { sender, recipient, messageId } = await sendCaptionedPhoto();

    await sender.client.delete(`/messages/${messageId}`).expect(204);

    const { message } = await recipient.socket.waitForEvent('messageUpdated');
    assert.deepEqual([message.id, message.body, message.mediaKey, message.media], [messageId, null, null, null]);
  });

  it('keeps the message in the history with deletedAt', async () => {
    const { id, sender, recipient, messageId } = await sendCaptionedPhoto();

    await sender.client.delete(`/messages/${messageId}`);

    assert.equal(typeof (await fetchMessages(recipient, id))[0]?.deletedAt, 'string');
  });

  it('ends the recipient’s access to the attachment', async () => {
    const { sender, recipient, messageId, mediaKey } = await sendCaptionedPhoto();

    await sender.client.delete(`/messages/${messageId}`);

    await recipient.client.get(`/media/${mediaKey}`).expect(404);
  });

  it('returns 403 for another participant’s message', async () => {
    const { recipient, messageId } = await sendCaptionedPhoto();

    await recipient.client.delete(`/messages/${messageId}`).expect(403);
  });

  it('returns 404 to a user outside the conversation', async () => {
    const { messageId } = await sendCaptionedPhoto();
    const nonMember = await createTestUser(server);

    await nonMember.client.delete(`/messages/${messageId}`).expect(404);
  });
});

describe('the chats of a deleted account', () => {
  async function deleteSenderAccount() {
    const chat = await sendCaptionedPhoto();
    await chat.sender.client.delete('/me').expect(204);
    await chat.recipient.socket.waitForEvent('conversationChanged');
    return chat;
  }

  it('keep only the text, under "Deleted user"', async () => {
    const { id, recipient } = await deleteSenderAccount();

    const [message] = await fetchMessages(recipient, id);

    assert.deepEqual(
      [message?.senderId, message?.senderName, message?.body, message?.media],
      [null, DELETED_USER_NAME, 'Grid C', null],
    );
  });

  it('refuse a direct message', async () => {
    const { id, recipient } = await deleteSenderAccount();

    assert.equal((await sendRefusedMessage(recipient, id)).code, 'forbidden');
  });

  it('can still be marked read', async () => {
    const { id, recipient, messageId } = await deleteSenderAccount();

    await markRead(recipient, id, messageId);

    assert.equal((await fetchConversation(recipient, id)).unreadCount, 0);
  });

  it('get a new admin', async () => {
    const { id, admin, member } = await createGroupChat(server);

    await admin.client.delete('/me').expect(204);

    assert.equal((await fetchParticipant(member, id, member))?.role, 'admin');
  });

  it('lose the photo that the user gave a group before leaving it', async () => {
    const { id, path, admin, member } = await createGroupChat(server);
    const photoKey = await uploadTestPhoto(admin);
    await admin.client.patch(path).send({ photoKey }).expect(200);
    await admin.client.delete(`${path}/participants/${admin.id}`).expect(204);

    await admin.client.delete('/me').expect(204);

    assert.equal((await fetchConversation(member, id)).photoKey, null);
  });
});
