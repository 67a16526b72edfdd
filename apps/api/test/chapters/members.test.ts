import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runTransaction } from '../../src/db/pool';
import { removeUserFromChapters } from '../../src/services/chapterDeparture';
import {
  createTestChapter,
  createTestInvitee,
  createTestMember,
  deleteMember,
  patchMemberRole,
  postInvitation,
} from '../support/chapters';
import { assertFields } from '../support/fieldAssertions';
import { listAllItems } from '../support/lists';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

async function fetchRole(user: TestUser, chapterId: string) {
  return (await user.client.get(`/chapters/${chapterId}`)).body.role;
}

describe('POST /chapters/:id/members', () => {
  it('accepts a username typed with @, capitals and spaces', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const invitee = await createTestUser(server);

    const { body } = await postInvitation(admin, chapterId, ` @${invitee.handle.toUpperCase()} `).expect(201);

    assertFields(body, { userId: invitee.id, role: 'member', state: 'invited' });
  });

  it('returns 404 for an unknown username', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    assert.equal((await postInvitation(admin, chapterId, 'unknown_handle')).status, 404);
  });

  it('returns 409 for an active member', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);

    assert.equal((await postInvitation(admin, chapterId, member.handle)).status, 409);
  });

  it('returns 409 for the second of two concurrent invitations', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const invitee = await createTestUser(server);

    const responses = await Promise.all([1, 2].map(() => postInvitation(admin, chapterId, invitee.handle)));

    assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409]);
  });

  it('returns 403 when the invitee has blocked the admin', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const blocker = await createTestUser(server);
    await insertTestBlock(server, blocker, admin);

    assert.equal((await postInvitation(admin, chapterId, blocker.handle)).status, 403);
  });
});

describe('POST /chapters/:id/accept', () => {
  it('returns 404 once the invitation is revoked', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const invitee = await createTestInvitee(server, admin, chapterId);
    await deleteMember(admin, chapterId, invitee).expect(204);

    assert.equal((await invitee.client.post(`/chapters/${chapterId}/accept`)).status, 404);
  });

  it('changes nothing for an active member', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    const { body } = await admin.client.post(`/chapters/${chapterId}/accept`);

    assertFields(body, { role: 'admin', memberCount: 2 });
  });
});

describe('GET /chapters/:id/members', () => {
  it('lists admins, then members, then invitees', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    const invitee = await createTestInvitee(server, admin, chapterId);
    const secondAdmin = await createTestMember(server, admin, chapterId);
    await patchMemberRole(admin, chapterId, secondAdmin, 'admin').expect(200);

    const members = await listAllItems(admin, `/chapters/${chapterId}/members`, { limit: 1 });

    assert.deepEqual(
      members.map(({ userId }) => userId),
      [admin.id, secondAdmin.id, member.id, invitee.id],
    );
  });

  it('hides invitees from a member who is not an admin', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    await createTestInvitee(server, admin, chapterId);

    assert.equal((await listAllItems(member, `/chapters/${chapterId}/members`)).length, 2);
  });

  it('omits the headline of a private invitee', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    await createTestInvitee(server, admin, chapterId, { isPublic: false, headline: 'Confidential' });

    const members = await listAllItems(admin, `/chapters/${chapterId}/members`, { limit: 1 });

    assert.equal(members.at(-1).headline, null);
  });
});

describe('PATCH /chapters/:id/members/:userId', () => {
  it('returns 409 for an invitee', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const invitee = await createTestInvitee(server, admin, chapterId);

    assert.equal((await patchMemberRole(admin, chapterId, invitee, 'admin')).status, 409);
  });

  it('refuses to demote the last admin', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    await patchMemberRole(admin, chapterId, admin, 'member').expect(409);

    assert.equal(await fetchRole(admin, chapterId), 'admin');
  });

  it('keeps one admin when two demote each other concurrently', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    await patchMemberRole(admin, chapterId, member, 'admin');

    await Promise.all([
      patchMemberRole(admin, chapterId, member, 'member'),
      patchMemberRole(member, chapterId, admin, 'member'),
    ]);

    const roles = [await fetchRole(admin, chapterId), await fetchRole(member, chapterId)];
    assert.deepEqual(roles.sort(), ['admin', 'member']);
  });
});

describe('DELETE /chapters/:id/members/:userId', () => {
  it('lets an invitee decline', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const invitee = await createTestInvitee(server, admin, chapterId);

    await deleteMember(invitee, chapterId).expect(204);

    assert.deepEqual(await listAllItems(invitee, '/chapters'), []);
  });

  it('promotes the member who accepted first when the last admin leaves', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    await deleteMember(member, chapterId);
    const lastToAccept = await createTestInvitee(server, admin, chapterId);
    const firstToAccept = await createTestMember(server, admin, chapterId);
    server.clock.advanceTime(1000);
    await lastToAccept.client.post(`/chapters/${chapterId}/accept`);

    await deleteMember(admin, chapterId).expect(204);

    assert.equal(await fetchRole(firstToAccept, chapterId), 'admin');
    assert.equal(await fetchRole(lastToAccept, chapterId), 'member');
  });

  it('promotes nobody while another admin remains', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    await patchMemberRole(admin, chapterId, await createTestMember(server, admin, chapterId), 'admin');

    await deleteMember(admin, chapterId).expect(204);

    assert.equal(await fetchRole(member, chapterId), 'member');
  });

  it('promotes the remaining member after concurrent departures', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    await patchMemberRole(admin, chapterId, member, 'admin');
    const otherMembers = await Promise.all([1, 2, 3, 4].map(() => createTestMember(server, admin, chapterId)));
    const remainingMember = await createTestMember(server, admin, chapterId);

    await Promise.all([admin, member, ...otherMembers].map((user) => deleteMember(user, chapterId).expect(204)));

    assert.equal(await fetchRole(remainingMember, chapterId), 'admin');
  });

  it('deletes a Chapter that has only invitees left', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    const invitee = await createTestInvitee(server, admin, chapterId);

    await Promise.all([admin, member].map((user) => deleteMember(user, chapterId).expect(204)));

    assert.deepEqual(await listAllItems(invitee, '/chapters'), []);
  });
});

describe('removeUserFromChapters', () => {
  it('promotes a member of a Chapter that the user administered alone', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);

    await runTransaction(server.context.pool, (client) => removeUserFromChapters(client, admin.id));

    assert.equal(await fetchRole(member, chapterId), 'admin');
  });
});
