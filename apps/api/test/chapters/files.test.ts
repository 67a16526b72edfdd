import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createTestChapter, createTestFile, deleteMember, patchMemberRole, postChapterFile } from '../support/chapters';
import { assertFields } from '../support/fieldAssertions';
import { listAllItems } from '../support/lists';
import { uploadTestFile, uploadTestPhoto } from '../support/media';
import { startTestServer } from '../support/server';

const server = await startTestServer();

async function createRevisedFile() {
  const { admin, member, chapterId } = await createTestChapter(server);
  const firstRevision = await createTestFile(admin, chapterId);
  const secondRevision = await createTestFile(admin, chapterId, { previousRevisionId: firstRevision.id });
  const thirdRevision = await createTestFile(admin, chapterId, { previousRevisionId: secondRevision.id });
  return { admin, member, chapterId, firstRevision, secondRevision, thirdRevision };
}

describe('POST /chapters/:id/files', () => {
  it('keeps a non-ASCII name', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    const file = await createTestFile(admin, chapterId, { name: 'Façade Ø20.pdf' });

    assertFields(file, { name: 'Façade Ø20.pdf', sizeBytes: 7, uploaderId: admin.id, revision: 1 });
  });

  it("returns 422 for another user's upload", async () => {
    const { admin, member, chapterId } = await createTestChapter(server);

    const response = await postChapterFile(admin, chapterId, { storageKey: await uploadTestFile(member) });

    assert.equal(response.status, 422);
  });

  it('returns 422 for an upload of another kind', async () => {
    const { admin, chapterId } = await createTestChapter(server);

    const response = await postChapterFile(admin, chapterId, { storageKey: await uploadTestPhoto(admin) });

    assert.equal(response.status, 422);
  });
});

describe('GET /chapters/:id/files', () => {
  it('lists the most recently uploaded or revised file first', async () => {
    const { admin, member, chapterId } = await createTestChapter(server);
    const revisedFile = await createTestFile(admin, chapterId, { name: 'A1' });
    await createTestFile(admin, chapterId, { name: 'B' });
    await createTestFile(admin, chapterId, { name: 'A2', previousRevisionId: revisedFile.id });

    const files = await listAllItems(member, `/chapters/${chapterId}/files`, { limit: 1 });

    assert.deepEqual(
      files.map((file) => file.name),
      ['A2', 'B'],
    );
  });
});

describe('file revisions', () => {
  it('lists superseded revisions under the newest', async () => {
    const { member, chapterId, firstRevision, secondRevision, thirdRevision } = await createRevisedFile();

    const [file] = await listAllItems(member, `/chapters/${chapterId}/files`);

    assert.deepEqual(
      [file, ...file.previousRevisions].map(({ id, revision, isSuperseded }) => ({ id, revision, isSuperseded })),
      [
        { id: thirdRevision.id, revision: 3, isSuperseded: false },
        { id: secondRevision.id, revision: 2, isSuperseded: true },
        { id: firstRevision.id, revision: 1, isSuperseded: true },
      ],
    );
  });

  it('keeps a superseded revision readable', async () => {
    const { member, firstRevision } = await createRevisedFile();

    const { body } = await member.client.get(`/media/${firstRevision.storageKey}`);

    assert.equal(body.toString(), 'drawing');
  });

  it('returns 409 for a revision of a superseded one', async () => {
    const { admin, chapterId, secondRevision } = await createRevisedFile();

    const response = await postChapterFile(admin, chapterId, { previousRevisionId: secondRevision.id });

    assert.equal(response.status, 409);
  });

  it('accepts one of two concurrent revisions', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const { id: previousRevisionId, name } = await createTestFile(admin, chapterId);
    const storageKeys = [await uploadTestFile(admin), await uploadTestFile(admin)];

    const responses = await Promise.all(
      storageKeys.map((storageKey) =>
        admin.client.post(`/chapters/${chapterId}/files`).send({ storageKey, name, previousRevisionId }),
      ),
    );

    assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409]);
  });

  it('returns the first revision created with a repeated clientId', async () => {
    const { admin, chapterId } = await createTestChapter(server);
    const fields = { previousRevisionId: (await createTestFile(admin, chapterId)).id, clientId: randomUUID() };
    const revision = await createTestFile(admin, chapterId, fields);

    const response = await postChapterFile(admin, chapterId, fields);

    assert.deepEqual([response.status, response.body], [200, revision]);
  });

  it("returns 404 for a revision of another Chapter's file", async () => {
    const { thirdRevision } = await createRevisedFile();
    const { admin, chapterId } = await createTestChapter(server);

    const response = await postChapterFile(admin, chapterId, { previousRevisionId: thirdRevision.id });

    assert.equal(response.status, 404);
  });

  for (const revisionName of ['firstRevision', 'secondRevision', 'thirdRevision'] as const) {
    it(`deletes every revision given the id of ${revisionName}`, async () => {
      const { admin, chapterId, ...revisions } = await createRevisedFile();

      await admin.client.delete(`/files/${revisions[revisionName].id}`).expect(204);

      const { rowCount } = await server.context.pool.query('SELECT FROM chapter_files WHERE chapter_id = $1', [
        chapterId,
      ]);
      assert.equal(rowCount, 0);
    });
  }
});

describe('a removed admin', () => {
  async function createRemovedUploader() {
    const { chapterId, admin, member: uploader } = await createTestChapter(server);
    await patchMemberRole(admin, chapterId, uploader, 'admin').expect(200);
    const ownFile = await createTestFile(uploader, chapterId);
    const otherFile = await createTestFile(admin, chapterId);
    await deleteMember(admin, chapterId, uploader).expect(204);
    return { uploader, ownFile, otherFile };
  }

  it('can still download a file that they uploaded', async () => {
    const { uploader, ownFile } = await createRemovedUploader();

    assert.equal((await uploader.client.get(`/media/${ownFile.storageKey}`)).status, 200);
  });

  it("cannot download another admin's file", async () => {
    const { uploader, otherFile } = await createRemovedUploader();

    assert.equal((await uploader.client.get(`/media/${otherFile.storageKey}`)).status, 404);
  });
});
