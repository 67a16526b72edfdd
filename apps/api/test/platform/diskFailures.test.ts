import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createDiskMediaStore } from '../../src/adapters/diskMediaStore';
import { createTestDirectory } from '../support/mediaStoreSuite';

const mediaDirectory = await createTestDirectory();

describe('a copy into the disk MediaStore that fails part-way', () => {
  it('leaves no object', async () => {
    const store = await createDiskMediaStore(mediaDirectory);

    // A directory can be opened but not read.
    await assert.rejects(store.putObject('object', mediaDirectory));

    await assert.rejects(store.readObject('object'), { code: 'ENOENT' });
  });
});
