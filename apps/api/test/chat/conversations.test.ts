import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { INDEFINITE_MUTE_END, type Conversation } from '@tiebeam/contracts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/lib/time';
import {
  createDirectChat,
  createGroupChat,
  fetchConversation,
  postDirectChat,
  postGroup,
  sendAcceptedMessage,
} from '../support/chats';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

async function listConversationIds(user: TestUser, query: object = {}) {
  const { body } = await user.client.get('/conversations').query(query).expect(200);
  return body.items.map((conversation: Conversation) => conversation.id);
}

async function startChatWithNewUser(creator: TestUser, displayName = 'Peer'): Promise<string> {
  return (await postDirectChat(creator, await createTestUser(server, { displayName }))).body.id;
}

describe('POST /conversations for a direct chat', () => {
  it('returns the existing conversation of a pair with 200', async () => {
    const { id, sender, recipient } = await createDirectChat(server);

    const response = await postDirectChat(recipient, sender);

    assert.deepEqual([response.status, response.body.id], [200, id]);
  });

  it('creates one conversation when both users start it at once', async () => {
    const [firstUser, secondUser] = await Promise.all([createTestUser(server), createTestUser(server)]);

    const responses = await Promise.all([postDirectChat(firstUser, secondUser), postDirectChat(secondUser, firstUser)]);

    assert.deepEqual(responses.map((response) => response.status).sort(), [200, 201]);
  });

  it('returns 422 for the caller’s own id', async () => {
    const user = await createTestUser(server);

    await postDirectChat(user, user).expect(422);
  });

  it('returns 404 for an unknown user', async () => {
    await postDirectChat(await createTestUser(server), { id: '999999999' }).expect(404);
  });

  it('returns 404 for a suspended user', async () => {
    const suspendedUser = await createTestUser(server);
    await server.context.pool.query('UPDATE profiles SET is_suspended = true WHERE user_id = $1', [suspendedUser.id]);

    await postDirectChat(await createTestUser(server), suspendedUser).expect(404);
  });

  it('returns 403 across a block', async () => {
    const [blocker, blockedUser] = await Promise.all([createTestUser(server), createTestUser(server)]);
    await insertTestBlock(server, blocker, blockedUser);

    await postDirectChat(blockedUser, blocker).expect(403);
  });
});

describe('GET /conversations', () => {
  it('lists an empty direct chat only for the user who started it', async () => {
    const { id, sender, recipient } = await createDirectChat(server);

    assert.deepEqual([await listConversationIds(sender), await listConversationIds(recipient)], [[id], []]);
  });

  it('lists a direct chat for the recipient from its first message', async () => {
    const { id, sender, recipient } = await createDirectChat(server);
    await sendAcceptedMessage(sender, id, { body: 'Stop the pour' });

    const { body } = await recipient.client.get('/conversations');

    assert.equal(body.items[0].lastMessage.body, 'Stop the pour');
  });

  it('puts the conversation with the newest message first', async () => {
    const { id, sender } = await createDirectChat(server);
    const newerId = await startChatWithNewUser(sender);
    server.clock.advanceTime(1);
    await sendAcceptedMessage(sender, id);

    assert.deepEqual(await listConversationIds(sender), [id, newerId]);
  });

  it('continues from a cursor', async () => {
    const { id, sender } = await createDirectChat(server);
    await startChatWithNewUser(sender);
    const { body: firstPage } = await sender.client.get('/conversations?limit=1');

    assert.deepEqual(await listConversationIds(sender, { cursor: firstPage.nextCursor }), [id]);
  });

  it('filters by a peer’s name, ignoring case and accents', async () => {
    const { sender } = await createDirectChat(server);
    const expectedId = await startChatWithNewUser(sender, 'Inés Díaz');

    assert.deepEqual(await listConversationIds(sender, { query: 'DIAZ ine' }), [expectedId]);
  });

  it('filters by a group’s name', async () => {
    const { admin, member, otherMember } = await createGroupChat(server);
    const { body: group } = await postGroup(admin, [member, otherMember], { name: 'Alder Creek site' });

    assert.deepEqual(await listConversationIds(member, { query: 'creek' }), [group.id]);
  });

  it('treats % in the query as an ordinary character', async () => {
    const { sender } = await createDirectChat(server);

    assert.deepEqual(await listConversationIds(sender, { query: '%' }), []);
  });

  it('omits the participants of a group', async () => {
    const { member } = await createGroupChat(server);

    const { body } = await member.client.get('/conversations');

    assert.equal('participants' in body.items[0], false);
  });

  const yearZeroCursor = Buffer.from('["0000-01-01T00:00:00.000Z","1"]').toString('base64url');
  for (const queryString of ['query=%00', 'query=a&query=b', 'cursor=x', `cursor=${yearZeroCursor}`]) {
    it(`returns 422 for ${queryString}`, async () => {
      const user = await createTestUser(server);

      await user.client.get(`/conversations?${queryString}`).expect(422);
    });
  }
});

describe('a user outside the conversation', () => {
  const routes = [
    ['get', ''],
    ['patch', ''],
    ['get', '/messages'],
    ['post', '/participants'],
    ['patch', '/participants/1'],
    ['delete', '/participants/1'],
    ['put', '/mute'],
    ['delete', '/mute'],
  ] as const;
  for (const [method, suffix] of routes) {
    it(`gets 404 from ${method} /conversations/:id${suffix}`, async () => {
      const { path } = await createDirectChat(server);
      const nonMember = await createTestUser(server);
      const body = { userIds: [nonMember.id], role: 'admin', duration: 'hour' };

      await nonMember.client[method](path + suffix)
        .send(body)
        .expect(404);
    });
  }
});

describe('muting', () => {
  for (const [duration, expectedMs] of Object.entries({ hour: HOUR_MS, day: DAY_MS, week: 7 * DAY_MS })) {
    it(`ends one ${duration} after the server’s current time`, async () => {
      const { path, sender } = await createDirectChat(server);

      const { body } = await sender.client.put(`${path}/mute`).send({ duration });

      const remainingMs = Date.parse(body.mutedUntil) - server.clock.getDate().getTime();
      assert(Math.abs(remainingMs - expectedMs) < MINUTE_MS);
    });
  }

  it('has no end when indefinite', async () => {
    const { path, sender } = await createDirectChat(server);

    const { body } = await sender.client.put(`${path}/mute`).send({ duration: 'indefinite' });

    assert.equal(body.mutedUntil, INDEFINITE_MUTE_END);
  });

  it('ends when the newest mute expires', async () => {
    const { id, path, sender } = await createDirectChat(server);
    await sender.client.put(`${path}/mute`).send({ duration: 'week' }).expect(200);
    await sender.client.put(`${path}/mute`).send({ duration: 'hour' }).expect(200);

    server.clock.advanceTime(HOUR_MS);

    assert.equal((await fetchConversation(sender, id)).mutedUntil, null);
  });

  it('ends on DELETE', async () => {
    const { id, path, sender } = await createDirectChat(server);
    await sender.client.put(`${path}/mute`).send({ duration: 'indefinite' }).expect(200);

    await sender.client.delete(`${path}/mute`).expect(204);

    assert.equal((await fetchConversation(sender, id)).mutedUntil, null);
  });

  it('does not affect the other participant', async () => {
    const { id, path, sender, recipient } = await createDirectChat(server);

    await sender.client.put(`${path}/mute`).send({ duration: 'hour' }).expect(200);

    assert.equal((await fetchConversation(recipient, id)).mutedUntil, null);
  });

  it('still counts unread messages', async () => {
    const { id, path, sender, recipient } = await createDirectChat(server);
    await recipient.client.put(`${path}/mute`).send({ duration: 'hour' }).expect(200);

    await sendAcceptedMessage(sender, id);

    assert.equal((await fetchConversation(recipient, id)).unreadCount, 1);
  });
});
