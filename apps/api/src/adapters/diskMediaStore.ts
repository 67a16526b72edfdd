import { createReadStream, createWriteStream } from 'node:fs';
import { access, constants, mkdir, open, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ConfigError } from '../config';
import type { MediaStore } from '../types/adapters';

export async function createDiskMediaStore(rootDirectory: string): Promise<MediaStore> {
  try {
    await mkdir(rootDirectory, { recursive: true });
    await access(rootDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigError(`MEDIA_DIRECTORY must be a writable directory: ${String(error)}`);
  }

  // Subdirectories by name prefix keep each directory listing small.
  function getObjectPath(objectName: string): string {
    return path.join(rootDirectory, objectName.slice(0, 2), objectName);
  }

  return {
    async putObject(objectName, filePath) {
      const objectPath = getObjectPath(objectName);
      await mkdir(path.dirname(objectPath), { recursive: true });
      await pipeline(createReadStream(filePath), createWriteStream(objectPath, { flush: true }));
    },

    async readObject(objectName, range) {
      const fileHandle = await open(getObjectPath(objectName));
      return fileHandle.createReadStream(range);
    },

    async deleteObject(objectName) {
      await rm(getObjectPath(objectName), { force: true });
    },
  };
}
