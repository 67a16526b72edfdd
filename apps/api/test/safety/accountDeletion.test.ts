import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { UNAUTHORIZED_CLOSE_CODE } from '@tiebeam/contracts';
import { fetchMessages } from '../support/chats';
import { listMatchingTables } from '../support/databaseScan';
import { postMedia, uploadTestPhoto } from '../support/media';
import { createPopulatedAccount } from '../support/populatedAccount';
import { createTestContent } from '../support/safety';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { createTestAccount, createTestUser, type TestUser } from '../support/users';
import { waitForJobs, waitUntil } from '../support/waiting';

const server = await startTestServer();
const { pool } = server.context;
// User ids then differ from every other stored number, so a text search finds them in any column or job payload.
await pool.query('ALTER TABLE users ALTER COLUMN id RESTART WITH 700000000000000');

function deleteAccount(user: Pick<TestUser, 'client'>) {
  return user.client.delete('/me').expect(204);
}

async function listUploadKeys(user: TestUser): Promise<string[]> {
  const { rows } = await pool.query('SELECT key FROM media WHERE uploader_id = $1', [user.id]);
  return rows.map((row) => row.key);
}

/** Returns the stored originals and resized copies of `keys`. */
async function listStoredObjects(keys: string[]) {
  const objectPaths = await readdir(server.mediaDirectory, { recursive: true });
  return objectPaths
    .map((objectPath) => path.basename(objectPath))
    .filter((objectName) => keys.some((key) => objectName.startsWith(key)));
}

function waitForDisconnect(user: TestUser) {
  return waitUntil(async () => {
    const { rowCount } = await pool.query('SELECT FROM socket_connections WHERE user_id = $1', [user.id]);
    return rowCount === 0;
  });
}

describe('createPopulatedAccount', () => {
  it('writes to every table, so that the deletion scan covers a new one', async () => {
    await createPopulatedAccount(server);

    const { rows: emptyTables } = await pool.query(
      `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND 'public.' || tablename <> ALL ($1)`,
      [await listMatchingTables(server, '.')],
    );

    assert.deepEqual(emptyTables, []);
  });
});

describe('DELETE /me', () => {
  it("leaves the user's id, address and text in no table or job payload", async () => {
    const { user, marker } = await createPopulatedAccount(server);

    await deleteAccount(user);
    await waitForDisconnect(user);

    assert.deepEqual(await listMatchingTables(server, [user.id, user.email, marker].join('|')), []);
  });

  it('leaves only the Chapter file in the media store', async () => {
    const { user, chapterFileKey } = await createPopulatedAccount(server);
    const uploadKeys = await listUploadKeys(user);

    await deleteAccount(user);
    await waitForJobs(server);

    assert.deepEqual(await listStoredObjects(uploadKeys), [chapterFileKey]);
  });

  it('removes an upload that reaches the media store after the deletion', async (test) => {
    const user = await createTestUser(server);
    const { putObject } = server.context.mediaStore;
    const { mock } = test.mock.method(server.context.mediaStore, 'putObject', async (objectName, filePath) => {
      await deleteAccount(user);
      await waitForJobs(server);
      await putObject(objectName, filePath);
    });

    await postMedia(user, Buffer.from('Plan'), 'file').expect(404);
    await waitForJobs(server);

    assert.deepEqual(await listStoredObjects([mock.calls[0].arguments[0]]), []);
  });

  it("keeps another user's unattached upload", async () => {
    const [user, peer] = await Promise.all([createTestUser(server), createTestUser(server)]);
    const peerKey = await uploadTestPhoto(peer);

    await deleteAccount(user);
    await waitForJobs(server);

    await peer.client.get(`/media/${peerKey}`).expect(200);
  });

  it('keeps the Chapter file readable for the remaining member', async () => {
    const { user, peer, chapterFileKey } = await createPopulatedAccount(server);

    await deleteAccount(user);

    await peer.client.get(`/media/${chapterFileKey}`).expect(200);
  });

  it('promotes the remaining member of a Chapter', async () => {
    const { user, peer, chapterId } = await createPopulatedAccount(server);

    await deleteAccount(user);

    const { items } = (await peer.client.get(`/chapters/${chapterId}/members`)).body;
    assert.deepEqual(
      items.map((member) => member.role),
      ['admin'],
    );
  });

  it('keeps message text under "Deleted user"', async () => {
    const { user, peer, directId } = await createPopulatedAccount(server);

    await deleteAccount(user);

    const [{ senderId, senderName, body }] = await fetchMessages(peer, directId);
    assert.deepEqual([senderId, senderName, body], [null, 'Deleted user', 'Message by the user']);
  });

  it("removes a message's attachment", async () => {
    const { user, peer, directId } = await createPopulatedAccount(server);

    await deleteAccount(user);

    const messages = await fetchMessages(peer, directId);
    assert.equal(messages.find((message) => message.kind === 'file').mediaKey, null);
  });

  it("subtracts the user's likes", async () => {
    const { user, peer, peerPostId } = await createPopulatedAccount(server);

    await deleteAccount(user);

    assert.equal((await peer.client.get(`/posts/${peerPostId}`)).body.likeCount, 0);
  });

  it("subtracts the user's follows", async () => {
    const { user, peer } = await createPopulatedAccount(server);

    await deleteAccount(user);

    const { profile } = (await peer.client.get('/me')).body;
    assert.deepEqual([profile.followerCount, profile.followingCount], [0, 0]);
  });

  for (const [targetKind, kind] of [
    ['post', 'sharedPost'],
    ['project', 'sharedProject'],
  ] as const) {
    it(`announces the deleted ${targetKind} in a chat between other users`, async () => {
      const [author, sender, recipient] = await Promise.all([1, 2, 3].map(() => createTestUser(server)));
      const refId = await createTestContent(server, targetKind, author, sender);
      const { body } = await sender.client.post('/conversations').send({ kind: 'direct', userIds: [recipient.id] });
      await (await openTestSocket(server, sender)).sendMessage(body.id, { kind, refId, body: null });
      const socket = await openTestSocket(server, recipient);

      await deleteAccount(author);

      assert.equal((await socket.waitForEvent('conversationChanged')).conversationId, body.id);
    });
  }

  it("closes the user's socket", async () => {
    const user = await createTestUser(server);
    const socket = await openTestSocket(server, user);

    await deleteAccount(user);

    assert.equal(await socket.closeCode, UNAUTHORIZED_CLOSE_CODE);
  });

  it("revokes the token of the user's other phone", async () => {
    const user = await createTestUser(server);
    const secondSession = await createTestAccount(server, user.email);

    await deleteAccount(user);

    await secondSession.client.get('/me').expect(401);
  });

  it('deletes an account that has no profile', async () => {
    const account = await createTestAccount(server);

    await deleteAccount(account);

    assert.deepEqual(await listMatchingTables(server, account.email), []);
  });

  it('gives the address an empty account at its next sign-in', async () => {
    const user = await createTestUser(server);
    await deleteAccount(user);

    const newAccount = await createTestAccount(server, user.email);

    assert.equal((await newAccount.client.get('/me')).body.profile, null);
  });

  it('deletes two connected accounts concurrently', async () => {
    const { user, peer } = await createPopulatedAccount(server);

    await Promise.all([deleteAccount(user), deleteAccount(peer)]);

    assert.deepEqual(await listMatchingTables(server, `${user.email}|${peer.email}`), []);
  });

  it('causes no server error in concurrent writes', async () => {
    const { user, peer } = await createPopulatedAccount(server);

    const responses = await Promise.all([
      user.client.delete('/me'),
      user.client.delete('/me'),
      user.client.post('/posts').send({ text: 'Late post' }),
      user.client.put(`/blocks/${peer.id}`),
    ]);

    assert.deepEqual(
      responses.map((response) => response.status).filter((status) => status >= 500),
      [],
    );
  });

  it('returns 401 without a token', async () => {
    await server.visitor.delete('/me').expect(401);
  });
});
