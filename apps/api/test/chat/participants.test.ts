import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  addNewMember,
  createGroupChat,
  fetchConversation,
  fetchMessages,
  fetchParticipant,
  postParticipants,
  sendAcceptedMessage,
  sendPipelinedTexts,
  sendRefusedMessage,
} from '../support/chats';
import { holdTransaction, waitForBlockedStatements } from '../support/databaseFaults';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser } from '../support/users';

const server = await startTestServer();

describe('adding members', () => {
  it('returns 403 to a member when only admins may add', async () => {
    const { id, member } = await createGroupChat(server);

    await postParticipants(member, id, [await createTestUser(server)]).expect(403);
  });

  it('lets a member add when everyone may add', async () => {
    const { id, path, admin, member } = await createGroupChat(server);
    await admin.client.patch(path).send({ addPolicy: 'all' });

    await postParticipants(member, id, [await createTestUser(server)]).expect(201);
  });

  it('returns 200 for an existing member', async () => {
    const { id, admin, member } = await createGroupChat(server);

    await postParticipants(admin, id, [member]).expect(200);
  });

  it('returns 403 across a block', async () => {
    const { id, admin } = await createGroupChat(server);
    const blocker = await createTestUser(server);
    await insertTestBlock(server, blocker, admin);

    await postParticipants(admin, id, [blocker]).expect(403);
  });
});

describe('a new member', () => {
  async function joinAfterMessage() {
    const group = await createGroupChat(server);
    await sendAcceptedMessage(group.admin, group.id, { body: 'Before' });
    return { ...group, newMember: await addNewMember(server, group) };
  }

  it('receives conversationChanged', async () => {
    const { id, newMember } = await joinAfterMessage();

    assert.equal((await newMember.socket.waitForEvent('conversationChanged')).conversationId, id);
  });

  it('reads history from the time of joining', async () => {
    const { id, admin, newMember } = await joinAfterMessage();
    await sendAcceptedMessage(admin, id, { body: 'After' });

    const bodies = (await fetchMessages(newMember, id)).map((message) => message.body);

    assert.deepEqual(bodies, ['After']);
  });

  it('gets no earlier message as lastMessage', async () => {
    const { id, newMember } = await joinAfterMessage();

    assert.equal((await fetchConversation(newMember, id)).lastMessage, null);
  });

  it('has no unread messages', async () => {
    const { id, newMember } = await joinAfterMessage();

    assert.equal((await fetchConversation(newMember, id)).unreadCount, 0);
  });
});

describe('roles', () => {
  it('lets an admin promote a member', async () => {
    const { id, path, admin, member } = await createGroupChat(server);

    await admin.client.patch(`${path}/participants/${member.id}`).send({ role: 'admin' });

    assert.equal((await fetchParticipant(admin, id, member))?.role, 'admin');
  });

  it('returns 403 when a member changes a role', async () => {
    const { path, member } = await createGroupChat(server);

    await member.client.patch(`${path}/participants/${member.id}`).send({ role: 'admin' }).expect(403);
  });

  it('returns 409 for the demotion of the last admin', async () => {
    const { path, admin } = await createGroupChat(server);

    await admin.client.patch(`${path}/participants/${admin.id}`).send({ role: 'member' }).expect(409);
  });

  it('promotes the longest-standing member when the last admin leaves', async () => {
    const newestMember = await createTestUser(server);
    const { id, path, admin, member } = await createGroupChat(server);
    await postParticipants(admin, id, [newestMember]);

    await admin.client.delete(`${path}/participants/${admin.id}`);

    assert.equal((await fetchParticipant(member, id, member))?.role, 'admin');
  });

  it('keeps an admin when both admins leave at once', async () => {
    const { id, path, admin, member, otherMember } = await createGroupChat(server);
    await admin.client.patch(`${path}/participants/${member.id}`).send({ role: 'admin' });

    await Promise.all([admin, member].map((user) => user.client.delete(`${path}/participants/${user.id}`)));

    assert.equal((await fetchParticipant(otherMember, id, otherMember))?.role, 'admin');
  });
});

describe('DELETE /conversations/:id/participants/:userId', () => {
  it('lets a member leave a group of three', async () => {
    const { path, member } = await createGroupChat(server);

    await member.client.delete(`${path}/participants/${member.id}`).expect(204);
  });

  it('returns 422 for a removal from a group of three', async () => {
    const { path, admin, member } = await createGroupChat(server);

    await admin.client.delete(`${path}/participants/${member.id}`).expect(422);
  });

  it('returns 403 when a member removes another', async () => {
    const { path, member, otherMember } = await createGroupChat(server);

    await member.client.delete(`${path}/participants/${otherMember.id}`).expect(403);
  });

  it('deletes the group when its last member leaves', async () => {
    const { id, path, admin, member, otherMember } = await createGroupChat(server);

    for (const user of [admin, member, otherMember]) await user.client.delete(`${path}/participants/${user.id}`);

    const { rowCount } = await server.context.pool.query('SELECT FROM conversations WHERE id = $1', [id]);
    assert.equal(rowCount, 0);
  });
});

describe('a removed member', () => {
  async function removeMember() {
    const group = await createGroupChat(server);
    const removedMember = await addNewMember(server, group);
    await removedMember.socket.waitForEvent('conversationChanged');
    removedMember.socket.events.length = 0;
    await group.admin.client.delete(`${group.path}/participants/${removedMember.id}`).expect(204);
    return { ...group, removedMember };
  }

  it('receives nothing after conversationChanged on an open socket', async () => {
    const { id, admin, removedMember } = await removeMember();

    admin.socket.sendEvent({ type: 'typing', conversationId: id });
    await sendAcceptedMessage(admin, id);

    await removedMember.socket.waitForPong();
    const eventTypes = removedMember.socket.events.map((event) => event.type).filter((type) => type !== 'presence');
    assert.deepEqual(eventTypes, ['conversationChanged', 'pong']);
  });

  it('receives no message that was waiting for the removal to commit', async () => {
    const { id, admin, member } = await createGroupChat(server);

    await holdTransaction(server, `SELECT lock_conversation(${id})`, async (client) => {
      sendPipelinedTexts(admin, id, ['Confidential']);
      await waitForBlockedStatements(server);
      await client.query('DELETE FROM participants WHERE user_id = $1', [member.id]);
    });

    await admin.socket.waitForEvent('ack');
    await member.socket.waitForPong();
    assert.deepEqual(member.socket.listEvents('message'), []);
  });

  it('cannot send', async () => {
    const { id, removedMember } = await removeMember();

    assert.equal((await sendRefusedMessage(removedMember, id)).code, 'not_found');
  });

  it('cannot read the history', async () => {
    const { path, removedMember } = await removeMember();

    await removedMember.client.get(`${path}/messages`).expect(404);
  });
});
