import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { MediaKind } from '@tiebeam/contracts';
import { storeUpload } from '../../apps/api/src/services/mediaUploads';
import type { ServerContext } from '../../apps/api/src/types/context';
import { renderIllustration, type SceneName } from './illustrations';

/** Stores `content` as an upload of the user and returns its media key. */
export async function seedMedia(
  context: ServerContext,
  userId: string,
  content: Buffer,
  kind: MediaKind = 'photo',
  fileName = 'upload',
): Promise<string> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tiebeam-seed-'));
  try {
    const filePath = path.join(temporaryDirectory, 'upload');
    await writeFile(filePath, content);
    const { key } = await storeUpload(context, userId, { kind, filePath, fileName });
    return key;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

export type DemoPhoto = { scene: SceneName; isCloseUp?: boolean };

/** Stores an illustration of each of `photos` as an upload of the user, and returns their media keys. */
export function seedPhotos(context: ServerContext, userId: string, photos: DemoPhoto[]): Promise<string[]> {
  return Promise.all(
    photos.map(async ({ scene, isCloseUp }) => seedMedia(context, userId, await renderIllustration(scene, isCloseUp))),
  );
}
