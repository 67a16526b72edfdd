import { createDiskMediaStore } from '../../src/adapters/diskMediaStore';
import { createTestDirectory, describeMediaStore } from '../support/mediaStoreSuite';

await describeMediaStore('disk MediaStore', await createDiskMediaStore(await createTestDirectory()));
