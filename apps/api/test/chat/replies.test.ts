import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addNewMember,
  createGroupChat,
  postDirectChat,
  sendAcceptedMessage,
  sendRefusedMessage,
} from '../support/chats';
import { startTestServer } from '../support/server';

const server = await startTestServer();

async function sendOriginalMessage() {
  const group = await createGroupChat(server);
  const { id: replyToId } = await sendAcceptedMessage(group.admin, group.id, { body: 'Original' });
  return { ...group, replyToId };
}

describe('a reply', () => {
  it('quotes the original only for viewers who can read it', async () => {
    const group = await sendOriginalMessage();
    const newMember = await addNewMember(server, group);

    await sendAcceptedMessage(group.member, group.id, { replyToId: group.replyToId });

    const events = await Promise.all([group.admin, newMember].map(({ socket }) => socket.waitForEvent('message')));
    assert.deepEqual(
      events.map(({ message }) => message.replyTo && message.replyTo.body),
      ['Original', null],
    );
  });

  it('is refused for a message of another conversation', async () => {
    const { admin, member, replyToId } = await sendOriginalMessage();
    const { body: directChat } = await postDirectChat(admin, member);

    assert.equal((await sendRefusedMessage(admin, directChat.id, { replyToId })).code, 'invalid_input');
  });

  it('is refused for a message from before the sender joined', async () => {
    const group = await sendOriginalMessage();
    const newMember = await addNewMember(server, group);

    assert.equal((await sendRefusedMessage(newMember, group.id, { replyToId: group.replyToId })).code, 'invalid_input');
  });

  it('loses the quoted text when the original is deleted', async () => {
    const { id, admin, member, replyToId } = await sendOriginalMessage();
    const reply = await sendAcceptedMessage(member, id, { replyToId });

    await admin.client.delete(`/messages/${replyToId}`);

    const event = await member.socket.waitForEvent('messageUpdated', ({ message }) => message.id === reply.id);
    assert.equal(event.message.replyTo?.body, null);
  });
});
