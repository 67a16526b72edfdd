import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { MEGABYTE } from '@tiebeam/contracts';
import { MIGRATION_DIRECTORY } from '../../apps/api/src/directories';
import { GOING_AWAY_CLOSE_CODE } from '../../apps/api/src/realtime/Connection';
import { createTestProject } from '../../apps/api/test/support/projects';
import { openTestSocket } from '../../apps/api/test/support/sockets';
import { waitUntil } from '../../apps/api/test/support/waiting';
import { createDeployment, startSingleInstance } from './support/deployment';
import { listFiles, startRawUpload } from './support/rawUpload';

function listAssetPaths(source: string) {
  return source.match(/\/(assets|media)\/[^\s"')]+/g) ?? [];
}

it('the production build with only the documented variables', async (test) => {
  const { startInstance, createUser } = await createDeployment(test);
  const instance = await startInstance();
  const user = await createUser(instance);
  const project = await createTestProject(user, { title: 'Slough Footbridge' });
  const page = await instance.visitor.get(`/u/${user.handle}`).expect(200);

  await test.test('shows the project on the public page', () => {
    assert.match(page.text, /Slough Footbridge/);
  });

  await test.test('serves the styles, font, icon and photo of the public page', async () => {
    const assetPaths = new Set(listAssetPaths(page.text));
    const contentTypes = new Set<string>();
    for (const assetPath of assetPaths) {
      const { type, text } = await instance.visitor.get(assetPath).expect(200);
      contentTypes.add(type);
      if (type === 'text/css') listAssetPaths(text).forEach((nestedPath) => assetPaths.add(nestedPath));
    }

    assert.deepEqual(contentTypes, new Set(['text/css', 'font/woff2', 'image/svg+xml', 'image/jpeg']));
  });

  await test.test('embeds the photo in the portfolio document', async () => {
    const { text } = await user.client.get('/me/portfolio.html').query({ projectIds: project.id }).expect(200);

    assert.match(text, /data:image\/jpeg;base64,/);
  });
});

describe('instances that start together on an empty database', () => {
  it('apply each migration once', async (test) => {
    const { startInstance, databaseClient } = await createDeployment(test);

    await Promise.all(Array.from({ length: 4 }, () => startInstance()));

    const { rows } = await databaseClient.query('SELECT name FROM migrations ORDER BY id');
    assert.deepEqual(
      rows.map(({ name }) => `${name}.sql`),
      (await readdir(MIGRATION_DIRECTORY)).sort(),
    );
  });
});

it('SIGTERM with clients connected', async (test) => {
  const { instance, user, temporaryDirectory } = await startSingleInstance(test);
  const socket = await openTestSocket(instance, user);
  const upload = await startRawUpload(instance, { token: user.token, sizeBytes: MEGABYTE });
  await waitUntil(async () => (await listFiles(temporaryDirectory)).length > 0);

  const exitCode = instance.stop('SIGTERM');

  await test.test('closes sockets with 1001', async () => {
    assert.equal(await socket.closeCode, GOING_AWAY_CLOSE_CODE);
  });
  await test.test('refuses new connections', async () => {
    await assert.rejects(instance.visitor.get('/health'), /ECONNREFUSED/);
  });
  await test.test('completes the request in flight', async () => {
    assert.equal(await upload.finish(), 201);
  });
  await test.test('exits with code 0', async () => {
    assert.equal(await exitCode, 0);
  });
});
