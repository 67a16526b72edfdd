import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  buildEventInput,
  createTestChapter,
  createTestEvent,
  createTestFile,
  createTestInvitee,
  createTestMember,
  deleteMember,
  patchMemberRole,
  postChapterFile,
  postEvent,
  postInvitation,
} from '../support/chapters';
import { assertFields } from '../support/fieldAssertions';
import { listAllItems } from '../support/lists';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

async function createFilledChapter() {
  const chapter = await createTestChapter(server);
  const file = await createTestFile(chapter.admin, chapter.chapterId);
  const event = await createTestEvent(chapter.admin, chapter.chapterId);
  return { ...chapter, file, event };
}

type FilledChapter = Awaited<ReturnType<typeof createFilledChapter>>;

describe('POST /chapters', () => {
  it('makes the creator an admin', async () => {
    const creator = await createTestUser(server);

    const { body } = await creator.client.post('/chapters').send({ name: 'Timber' }).expect(201);

    assertFields(body, { role: 'admin', state: 'active', memberCount: 1, createdBy: creator.id });
  });

  it('creates one Chapter for concurrent requests with one clientId', async () => {
    const creator = await createTestUser(server);
    const input = { name: 'Timber', clientId: randomUUID() };

    const responses = await Promise.all([1, 2].map(() => creator.client.post('/chapters').send(input)));

    assert.deepEqual(responses.map((response) => response.status).sort(), [200, 201]);
    assert.equal((await listAllItems(creator, '/chapters')).length, 1);
  });

  for (const [description, name] of [
    ['blank', ' '],
    ['101-character', 'a'.repeat(101)],
    ['NUL-containing', 'a\0b'],
  ]) {
    it(`returns 422 for a ${description} name`, async () => {
      const creator = await createTestUser(server);

      const { body } = await creator.client.post('/chapters').send({ name }).expect(422);

      assert.deepEqual(Object.keys(body.error.fields), ['name']);
    });
  }
});

describe('GET /chapters', () => {
  it('lists invitations before memberships', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const invitee = await createTestInvitee(server, admin, chapterId);
    await invitee.client.post('/chapters').send({ name: 'Steel' });

    const chapters = await listAllItems(invitee, '/chapters', { limit: 1 });

    assert.deepEqual(
      chapters.map((chapter) => chapter.name),
      ['Timber', 'Steel'],
    );
  });

  it('gives an invitee only the name and description', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const invitee = await createTestInvitee(server, admin, chapterId);
    const expected = { id: chapterId, name: 'Timber', description: 'CLT', state: 'invited' };

    assert.deepEqual(await listAllItems(invitee, '/chapters'), [expected]);
    assert.deepEqual((await invitee.client.get(`/chapters/${chapterId}`)).body, expected);
  });

  it('hides a Chapter from a non-member', async () => {
    const { chapterId } = await createTestChapter(server);
    const nonMember = await createTestUser(server);

    assert.equal((await nonMember.client.get(`/chapters/${chapterId}`)).status, 404);
  });
});

describe('PUT /chapters/:id', () => {
  it('keeps an omitted description', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    const { body } = await admin.client.put(`/chapters/${chapterId}`).send({ name: 'Glulam' });

    assertFields(body, { name: 'Glulam', description: 'CLT' });
  });

  it('clears a null description', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    const { body } = await admin.client.put(`/chapters/${chapterId}`).send({ name: 'Timber', description: null });

    assert.equal(body.description, '');
  });
});

describe('DELETE /chapters/:id', () => {
  it('removes the Chapter from the list of a member', async () => {
    const { admin, member, chapterId } = await createFilledChapter();

    await admin.client.delete(`/chapters/${chapterId}`).expect(204);

    assert.deepEqual(await listAllItems(member, '/chapters'), []);
  });

  it('ends access to its files', async () => {
    const { admin, member, chapterId, file } = await createFilledChapter();

    await admin.client.delete(`/chapters/${chapterId}`).expect(204);

    assert.equal((await member.client.get(`/media/${file.storageKey}`)).status, 404);
  });

  it('deletes its events', async () => {
    const { admin, member, chapterId, event } = await createFilledChapter();

    await admin.client.delete(`/chapters/${chapterId}`).expect(204);

    assert.equal((await member.client.get(`/events/${event.id}`)).status, 404);
  });
});

describe('Chapter access', () => {
  async function createRemovedMember({ admin, chapterId }: FilledChapter) {
    const member = await createTestMember(server, admin, chapterId);
    await deleteMember(admin, chapterId, member).expect(204);
    return member;
  }

  async function collectStatuses(requests: PromiseLike<{ status: number }>[]) {
    return [...new Set((await Promise.all(requests)).map((response) => response.status))];
  }

  function sendMemberRequests({ client }: TestUser, { chapterId, event }: FilledChapter) {
    return collectStatuses([
      client.get(`/chapters/${chapterId}/members`),
      client.get(`/chapters/${chapterId}/files`),
      client.get(`/chapters/${chapterId}/events`),
      client.get(`/events/${event.id}`),
      client.get(`/events/${event.id}/rsvps`),
      client.get(`/events/${event.id}/calendar.ics`),
      client.put(`/events/${event.id}/rsvp`).send({ answer: 'going' }),
    ]);
  }

  function sendAdminRequests(user: TestUser, { admin, chapterId, file, event }: FilledChapter) {
    return collectStatuses([
      user.client.put(`/chapters/${chapterId}`).send({ name: 'Renamed' }),
      user.client.delete(`/chapters/${chapterId}`),
      postInvitation(user, chapterId, user.handle),
      patchMemberRole(user, chapterId, user, 'admin'),
      deleteMember(user, chapterId, admin),
      postChapterFile(user, chapterId),
      user.client.delete(`/files/${file.id}`),
      postEvent(user, chapterId),
      user.client.put(`/events/${event.id}`).send(buildEventInput()),
      user.client.delete(`/events/${event.id}`),
    ]);
  }

  const cases = [
    {
      caller: 'a member',
      createCaller: async ({ member }: FilledChapter) => member,
      expected: { memberRoutes: 200, adminRoutes: 403, fileContent: 200 },
    },
    {
      caller: 'an invitee',
      createCaller: ({ admin, chapterId }: FilledChapter) => createTestInvitee(server, admin, chapterId),
      expected: { memberRoutes: 403, adminRoutes: 403, fileContent: 404 },
    },
    {
      caller: 'a non-member',
      createCaller: () => createTestUser(server),
      expected: { memberRoutes: 404, adminRoutes: 404, fileContent: 404 },
    },
    {
      caller: 'a removed member',
      createCaller: createRemovedMember,
      expected: { memberRoutes: 404, adminRoutes: 404, fileContent: 404 },
    },
  ];

  for (const { caller, createCaller, expected } of cases) {
    it(`returns ${expected.memberRoutes} to ${caller} on the member, file and event routes`, async () => {
      const chapter = await createFilledChapter();

      assert.deepEqual(await sendMemberRequests(await createCaller(chapter), chapter), [expected.memberRoutes]);
    });

    it(`returns ${expected.adminRoutes} to ${caller} on every admin route`, async () => {
      const chapter = await createFilledChapter();

      assert.deepEqual(await sendAdminRequests(await createCaller(chapter), chapter), [expected.adminRoutes]);
    });

    it(`returns ${expected.fileContent} to ${caller} for the content of a file`, async () => {
      const chapter = await createFilledChapter();
      const { client } = await createCaller(chapter);

      assert.equal((await client.get(`/media/${chapter.file.storageKey}`)).status, expected.fileContent);
    });
  }
});
