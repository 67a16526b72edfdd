import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, describe, it } from 'node:test';
import { MEGABYTE } from '@tiebeam/contracts';
import type { MediaStore } from '../../src/types/adapters';

/** Creates a directory that is removed after the calling test file. */
export async function createTestDirectory() {
  const directory = await mkdtemp(path.join(tmpdir(), 'tiebeam-test-'));
  after(() => rm(directory, { recursive: true }));
  return directory;
}

/** Registers the tests that every MediaStore must pass. */
export async function describeMediaStore(storeName: string, store: MediaStore) {
  const inputDirectory = await createTestDirectory();

  async function putContent(content: Buffer) {
    const objectName = randomUUID();
    const filePath = path.join(inputDirectory, objectName);
    await writeFile(filePath, content);
    await store.putObject(objectName, filePath);
    return objectName;
  }

  describe(storeName, () => {
    for (const sizeBytes of [0, 1, 20 * MEGABYTE]) {
      it(`returns an object of ${sizeBytes} bytes unchanged`, async () => {
        const content = randomBytes(sizeBytes);

        const storedContent = await buffer(await store.readObject(await putContent(content)));

        assert.ok(storedContent.equals(content));
      });
    }

    for (const [start, end, expectedText] of [
      [0, 1, '01'],
      [3, 6, '3456'],
      [9, 9, '9'],
    ] as const) {
      it(`returns the inclusive range ${start} to ${end}`, async () => {
        const objectName = await putContent(Buffer.from('0123456789'));

        assert.equal(String(await buffer(await store.readObject(objectName, { start, end }))), expectedText);
      });
    }

    it('serves a read while 60 others are stalled', async (test) => {
      const objectName = await putContent(randomBytes(MEGABYTE));
      const stalledStreams = await Promise.all(Array.from({ length: 60 }, () => store.readObject(objectName)));
      test.after(() => stalledStreams.forEach((stream) => stream.destroy()));

      assert.equal((await buffer(await store.readObject(objectName))).length, MEGABYTE);
    });

    it('rejects a read of a deleted object', async () => {
      const objectName = await putContent(Buffer.from('content'));

      await store.deleteObject(objectName);

      await assert.rejects(store.readObject(objectName));
    });

    it('resolves the deletion of a missing object', async () => {
      await assert.doesNotReject(store.deleteObject(randomUUID()));
    });
  });
}
