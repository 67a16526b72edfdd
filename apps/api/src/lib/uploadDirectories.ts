import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOUR_MS } from './time';

export const UPLOAD_DIRECTORY_PREFIX = 'tiebeam-upload-';
// Twice the longest request, so that the uploads of another instance on this host are kept.
const MAX_DIRECTORY_AGE_MS = 2 * HOUR_MS;

export function createUploadDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), UPLOAD_DIRECTORY_PREFIX));
}

export function deleteUploadDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/** Deletes the uploads that were in progress when a process was killed. */
export async function deleteAbandonedUploads(): Promise<void> {
  const names = (await readdir(tmpdir())).filter((name) => name.startsWith(UPLOAD_DIRECTORY_PREFIX));
  for (const name of names) {
    const directory = path.join(tmpdir(), name);
    // An upload can finish after the listing.
    const stats = await stat(directory).catch(() => null);
    if (stats && Date.now() - stats.mtimeMs > MAX_DIRECTORY_AGE_MS) await deleteUploadDirectory(directory);
  }
}
