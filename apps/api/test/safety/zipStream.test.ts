import assert from 'node:assert/strict';
import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { describe, it } from 'node:test';
import { createZipStream } from '../../src/lib/zipStream';

/** Returns an archive that has started to read `content`, which never ends. */
async function startUnfinishedArchive() {
  const content = new PassThrough();
  const archive = createZipStream(Readable.from([{ path: 'video.mp4', content, isCompressible: false }]));
  await once(archive, 'readable');
  return { content, archive };
}

describe('createZipStream', () => {
  it('closes the current entry when the archive is destroyed', async () => {
    const { content, archive } = await startUnfinishedArchive();

    archive.destroy();

    await assert.rejects(finished(content), { name: 'AbortError' });
  });

  it('fails with the error of an entry', async () => {
    const { content, archive } = await startUnfinishedArchive();

    content.destroy(new Error('Read failed'));

    await assert.rejects(buffer(archive), /Read failed/);
  });
});
