import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createDirectChat, createGroupChat, fetchConversation, postGroup, postParticipants } from '../support/chats';
import { uploadTestPhoto } from '../support/media';
import { startTestServer } from '../support/server';
import { createTestUser, createUserPair } from '../support/users';

const server = await startTestServer();
const candidates = await Promise.all(
  Array.from({ length: 100 }, (_, index) => createTestUser(server, { displayName: `Candidate ${index}` })),
);

describe('group size', () => {
  for (const [size, expectedStatus] of [
    [2, 422],
    [3, 201],
    [100, 201],
    [101, 422],
  ] as const) {
    it(`returns ${expectedStatus} for a new group of ${size} with its creator`, async () => {
      await postGroup(await createTestUser(server), candidates.slice(0, size - 1)).expect(expectedStatus);
    });
  }

  it('counts a repeated id or the creator’s id once', async () => {
    const [creator, member] = await Promise.all([createTestUser(server), createTestUser(server)]);

    await postGroup(creator, [member, member, creator]).expect(422);
  });

  it('adds nobody when the group would exceed 100', async () => {
    const { id, admin } = await createGroupChat(server);

    await postParticipants(admin, id, candidates.slice(0, 98)).expect(422);

    assert.equal((await fetchConversation(admin, id)).participants.length, 3);
  });

  it('holds the limit under concurrent adds', async () => {
    const { id, admin } = await createGroupChat(server);

    await Promise.all([
      postParticipants(admin, id, candidates.slice(0, 50)),
      postParticipants(admin, id, candidates.slice(50)),
    ]);

    assert.equal((await fetchConversation(admin, id)).participants.length, 53);
  });
});

describe('POST /conversations for a group', () => {
  it('makes the creator the only admin', async () => {
    const { id, admin } = await createGroupChat(server);

    const { participants } = await fetchConversation(admin, id);

    assert.deepEqual(
      participants.filter(({ role }) => role === 'admin').map(({ userId }) => userId),
      [admin.id],
    );
  });

  it('sets both policies to admins', async () => {
    const { body } = await postGroup(await createTestUser(server), candidates.slice(0, 2));

    assert.deepEqual([body.addPolicy, body.editPolicy], ['admins', 'admins']);
  });

  it('returns the first group for a repeated clientId', async () => {
    const creator = await createTestUser(server);
    const fields = { clientId: randomUUID() };
    const { body: firstGroup } = await postGroup(creator, candidates.slice(0, 2), fields);

    const response = await postGroup(creator, candidates.slice(0, 2), fields);

    assert.deepEqual([response.status, response.body.id], [200, firstGroup.id]);
  });
});

describe('PATCH /conversations/:id', () => {
  async function createEditableGroup() {
    const group = await createGroupChat(server);
    await group.admin.client.patch(group.path).send({ editPolicy: 'all' }).expect(200);
    return group;
  }

  it('returns 403 to a member when only admins may edit', async () => {
    const { path, member } = await createGroupChat(server);

    await member.client.patch(path).send({ name: 'Renamed' }).expect(403);
  });

  it('lets a member rename when everyone may edit', async () => {
    const { id, path, admin, member } = await createEditableGroup();

    await member.client.patch(path).send({ name: 'Renamed' });

    assert.equal((await fetchConversation(admin, id)).name, 'Renamed');
  });

  it('never lets a member change a policy', async () => {
    const { path, member } = await createEditableGroup();

    await member.client.patch(path).send({ addPolicy: 'all' }).expect(403);
  });

  it('keeps an omitted field', async () => {
    const { id, admin } = await createEditableGroup();

    assert.equal((await fetchConversation(admin, id)).name, 'Test group');
  });

  it('emits conversationChanged to the members', async () => {
    const { id, member } = await createEditableGroup();

    assert.equal((await member.socket.waitForEvent('conversationChanged')).conversationId, id);
  });

  it('makes the group photo readable by members', async () => {
    const { path, admin, member } = await createGroupChat(server);
    const photoKey = await uploadTestPhoto(admin);

    await admin.client.patch(path).send({ photoKey });

    await member.client.get(`/media/${photoKey}`).expect(200);
  });

  it('accepts the current photo from a member who did not upload it', async () => {
    const { path, admin, member } = await createEditableGroup();
    const photoKey = await uploadTestPhoto(admin);
    await admin.client.patch(path).send({ photoKey });

    await member.client.patch(path).send({ name: 'Renamed', photoKey }).expect(200);
  });

  it('returns 422 for another user’s photo', async () => {
    const { path, admin, member } = await createGroupChat(server);
    const photoKey = await uploadTestPhoto(member);

    await admin.client.patch(path).send({ photoKey }).expect(422);
  });

  it('returns 403 for a direct chat', async () => {
    const { path, sender } = await createDirectChat(server);

    await sender.client.patch(path).send({ name: 'Renamed' }).expect(403);
  });
});

describe('a repeated POST /conversations', () => {
  it('returns the first group after a member has blocked its creator', async () => {
    const creator = await createTestUser(server);
    const members = await createUserPair(server);
    const fields = { clientId: crypto.randomUUID() };
    const { body: group } = await postGroup(creator, members, fields).expect(201);
    await members[0].client.put(`/blocks/${creator.id}`).expect(204);

    const { body } = await postGroup(creator, members, fields).expect(200);

    assert.equal(body.id, group.id);
  });
});
