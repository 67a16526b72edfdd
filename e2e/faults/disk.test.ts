import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rename, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, it } from 'node:test';
import { LIMITS, MEGABYTE } from '@tiebeam/contracts';
import sharp from 'sharp';
import { UPLOAD_DIRECTORY_PREFIX } from '../../apps/api/src/lib/uploadDirectories';
import { postMedia, uploadTestFile } from '../../apps/api/test/support/media';
import { waitUntil } from '../../apps/api/test/support/waiting';
import { createDeployment, startSingleInstance } from './support/deployment';
import { listFiles, startRawUpload } from './support/rawUpload';

const SMALL_FILE = Buffer.from('drawing');

async function listUploadDirectories(temporaryDirectory: string) {
  return (await readdir(temporaryDirectory)).filter((name) => name.startsWith(UPLOAD_DIRECTORY_PREFIX));
}

function waitForUploadCount(temporaryDirectory: string, expectedCount: number) {
  return waitUntil(async () => (await listUploadDirectories(temporaryDirectory)).length === expectedCount);
}

/** Returns a JPEG that exceeds 0.5 MB only at the server's higher quality. */
function createNoisyPhoto() {
  const raw = { width: 2000, height: 2000, channels: 3 } as const;
  return sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .jpeg({ quality: 10 })
    .toBuffer();
}

describe('the disk', { concurrency: 4 }, () => {
  // Mounting a small file system needs root. A file size limit also fails a write part-way, with EFBIG.
  it('when it is full', async (test) => {
    const { user, rootDirectory, temporaryDirectory } = await startSingleInstance(test, { fileBlockLimit: 1024 });

    await test.test('gives 503 while receiving a file', async () => {
      assert.equal((await postMedia(user, Buffer.alloc(20 * MEGABYTE), 'file')).status, 503);
    });
    await test.test('gives 503 while converting a photo', async () => {
      assert.equal((await postMedia(user, await createNoisyPhoto())).status, 503);
    });
    await test.test('keeps no partial file', async () => {
      await waitForUploadCount(temporaryDirectory, 0);
      assert.deepEqual(await listFiles(rootDirectory), []);
    });
    await test.test('stores a file that fits', async () => {
      assert.equal((await postMedia(user, SMALL_FILE, 'file')).status, 201);
    });
  });

  it('when MEDIA_DIRECTORY is unusable', async (test) => {
    const { user, mediaDirectory } = await startSingleInstance(test);
    const key = await uploadTestFile(user);

    await rename(mediaDirectory, `${mediaDirectory}.moved`);
    await writeFile(mediaDirectory, '');
    await test.test('gives 503 for a download', async () => {
      assert.equal((await user.client.get(`/media/${key}`)).status, 503);
    });
    await test.test('gives 503 for an upload', async () => {
      assert.equal((await postMedia(user, SMALL_FILE, 'file')).status, 503);
    });

    await rm(mediaDirectory);
    await rename(`${mediaDirectory}.moved`, mediaDirectory);
    await test.test('serves the download afterwards', async () => {
      assert.equal((await user.client.get(`/media/${key}`)).status, 200);
    });
  });

  it('gives 503 promptly when a read hangs', async (test) => {
    const { user, mediaDirectory } = await startSingleInstance(test);
    const key = await uploadTestFile(user);
    // Opening a FIFO that has no writer blocks, like a file on an unreachable network mount.
    const objectPath = path.join(mediaDirectory, key.slice(0, 2), key);
    await rm(objectPath);
    execFileSync('mkfifo', [objectPath]);

    assert.equal((await user.client.get(`/media/${key}`)).status, 503);
  });

  it('keeps only recent uploads of a killed process', async (test) => {
    const { temporaryDirectory, startInstance } = await createDeployment(test);
    const oldDirectory = await mkdtemp(path.join(temporaryDirectory, UPLOAD_DIRECTORY_PREFIX));
    const recentDirectory = await mkdtemp(path.join(temporaryDirectory, UPLOAD_DIRECTORY_PREFIX));
    await utimes(oldDirectory, 0, 0);

    await startInstance({ environment: { TMPDIR: temporaryDirectory } });

    await waitForUploadCount(temporaryDirectory, 1);
    assert.deepEqual(await listUploadDirectories(temporaryDirectory), [path.basename(recentDirectory)]);
  });

  it('keeps no file of an aborted upload', async (test) => {
    const { instance, user, rootDirectory, temporaryDirectory } = await startSingleInstance(test);
    const upload = await startRawUpload(instance, { token: user.token, sizeBytes: MEGABYTE });
    await waitUntil(async () => (await listFiles(temporaryDirectory)).length > 0);

    upload.abort();

    await waitForUploadCount(temporaryDirectory, 0);
    assert.deepEqual(await listFiles(rootDirectory), []);
  });
});

it('an oversized upload from a client that reads only after sending', async (test) => {
  const { instance, user } = await startSingleInstance(test);
  const sizeBytes = LIMITS.fileBytes + MEGABYTE;

  for (const connectionHeader of ['keep-alive', 'close']) {
    await test.test(`gets its 413 with "Connection: ${connectionHeader}"`, async () => {
      const upload = await startRawUpload(instance, { token: user.token, sizeBytes, connectionHeader });

      assert.equal(await upload.finish(), 413);
    });
  }
});
