import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { postMedia, uploadTestPhoto } from '../support/media';
import { createPopulatedAccount } from '../support/populatedAccount';
import { createTestProject } from '../support/projects';
import { startTestServer } from '../support/server';
import { createTestAccount, createTestUser, type TestUser } from '../support/users';

const server = await startTestServer({ logLevel: 'silent' });

async function downloadExport(user: Pick<TestUser, 'token'>) {
  const response = await fetch(`${server.url}/me/export`, { headers: { Authorization: `Bearer ${user.token}` } });
  return unzipSync(new Uint8Array(await response.arrayBuffer()));
}

function parseJsonEntry(archive: Unzipped, entryPath: string) {
  return JSON.parse(strFromU8(archive[entryPath]));
}

function listJsonPaths(archive: Unzipped) {
  return Object.keys(archive).filter((entryPath) => entryPath.endsWith('.json'));
}

function listMediaPaths(archive: Unzipped) {
  return Object.keys(archive).filter((entryPath) => entryPath.includes('/'));
}

describe('GET /me/export', () => {
  it('is an attachment that no cache stores', async () => {
    const user = await createTestUser(server);

    const { headers } = await user.client.get('/me/export').expect('Content-Type', 'application/zip');

    assert.deepEqual(
      [headers['content-disposition'], headers['cache-control']],
      ['attachment; filename=tiebeam-export.zip', 'no-store'],
    );
  });

  it('holds the address, the profile and hidden card fields', async () => {
    const { user, marker } = await createPopulatedAccount(server);

    const { email, profile, card } = parseJsonEntry(await downloadExport(user), 'account.json');

    assert.deepEqual([email, profile.displayName, card.email], [user.email, marker, `${marker}@example.com`]);
  });

  it('has no empty list for a user of every feature', async () => {
    const { user } = await createPopulatedAccount(server);

    const archive = await downloadExport(user);

    const emptyPaths = listJsonPaths(archive).filter((entryPath) => parseJsonEntry(archive, entryPath).length === 0);
    assert.deepEqual(emptyPaths, []);
  });

  it('lists only the messages that the user sent', async () => {
    const { user } = await createPopulatedAccount(server);

    const messages = parseJsonEntry(await downloadExport(user), 'messages.json');

    assert.deepEqual(
      messages.map((message) => message.body),
      [null, 'Message by the user'],
    );
  });

  it("omits other users' addresses, reports and blocks", async () => {
    const { user, peer, blocker } = await createPopulatedAccount(server);

    const archive = await downloadExport(user);

    const json = listJsonPaths(archive).map((entryPath) => strFromU8(archive[entryPath]));
    assert.doesNotMatch(json.join(''), new RegExp(`${peer.email}|Report by the peer|"${blocker.handle}"`));
  });

  it("holds a project's photo as it is stored", async () => {
    const user = await createTestUser(server);
    const [key] = (await createTestProject(user)).photoKeys;

    const archive = await downloadExport(user);

    const { body: storedPhoto } = await user.client.get(`/media/${key}`);
    assert.deepEqual(
      listMediaPaths(archive).map((entryPath) => Buffer.from(archive[entryPath])),
      [storedPhoto],
    );
  });

  for (const [name, expectedName] of [
    ['Façade Ø20.pdf', 'Façade Ø20.pdf'],
    ['../..\\plan.pdf', '_._.._plan.pdf'],
    ['..', '_.'],
  ]) {
    it(`stores the file "${name}" as "${expectedName}"`, async () => {
      const user = await createTestUser(server);
      const { key } = (await postMedia(user, Buffer.from('Plan'), 'file').query({ name }).expect(201)).body;

      assert.deepEqual(listMediaPaths(await downloadExport(user)), [`files/${key}/${expectedName}`]);
    });
  }

  it('holds each row of a list that spans several batches', async () => {
    const user = await createTestUser(server);
    await server.context.pool.query(
      'INSERT INTO posts (author_id, text, created_at) SELECT $1, generate_series(1, 4001), now()',
      [user.id],
    );

    assert.equal(parseJsonEntry(await downloadExport(user), 'posts.json').length, 4001);
  });

  it('skips an upload whose object was never stored', async () => {
    const user = await createTestUser(server);
    await server.context.mediaStore.deleteObject(await uploadTestPhoto(user));

    assert.deepEqual(listMediaPaths(await downloadExport(user)), []);
  });

  it("aborts the download when a project's photo cannot be read", async () => {
    const user = await createTestUser(server);
    await server.context.mediaStore.deleteObject((await createTestProject(user)).photoKeys[0]);

    await assert.rejects(downloadExport(user), /terminated/);
  });

  it('serves an account that has no profile', async () => {
    const account = await createTestAccount(server);

    const { email, profile } = parseJsonEntry(await downloadExport(account), 'account.json');

    assert.deepEqual([email, profile], [account.email, null]);
  });

  it('returns 401 without a token', async () => {
    await server.visitor.get('/me/export').expect(401);
  });
});
