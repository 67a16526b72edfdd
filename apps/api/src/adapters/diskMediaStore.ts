import { createReadStream } from 'node:fs';
import { access, constants, mkdir, open, rm, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { ConfigError } from '../config';
import { runWithTimeout } from '../lib/timeout';
import type { MediaStore } from '../types/adapters';

// An unreachable network mount blocks the first system call of an operation instead of failing it.
const RESPONSE_TIMEOUT_MS = 8000;

/** A system call cannot be cancelled, so a file that opens after `signal` aborts is closed again. */
async function openFile(filePath: string, signal: AbortSignal): Promise<FileHandle> {
  const fileHandle = await open(filePath);
  if (signal.aborted) await fileHandle.close();
  return fileHandle;
}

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
      await runWithTimeout(RESPONSE_TIMEOUT_MS, () => mkdir(path.dirname(objectPath), { recursive: true }));
      const outputFile = await open(objectPath, 'w');
      try {
        await pipeline(createReadStream(filePath), outputFile.createWriteStream({ flush: true }));
      } catch (error) {
        // A partial object would keep a full disk full.
        await rm(objectPath, { force: true });
        throw error;
      }
    },

    async readObject(objectName, range) {
      const fileHandle = await runWithTimeout(RESPONSE_TIMEOUT_MS, (signal) =>
        openFile(getObjectPath(objectName), signal),
      );
      return fileHandle.createReadStream(range);
    },

    async deleteObject(objectName) {
      await rm(getObjectPath(objectName), { force: true });
    },
  };
}
