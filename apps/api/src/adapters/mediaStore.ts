import type { MediaStoreConfig } from '../config';
import type { MediaStore } from '../types/adapters';
import { createDiskMediaStore } from './diskMediaStore';
import { createS3MediaStore } from './s3MediaStore';

export async function createMediaStore(config: MediaStoreConfig): Promise<MediaStore> {
  return config.kind === 'disk'
    ? createDiskMediaStore(config.directory)
    : createS3MediaStore(config.bucket, config.endpoint);
}
