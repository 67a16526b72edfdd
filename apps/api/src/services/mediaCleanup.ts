import { enqueueJob } from '../db/jobs';
import { deleteUnattachedMedia, deleteUnattachedUploads, lockOwnMediaKeys } from '../db/media';
import { runTransaction, type Queryable } from '../db/pool';
import { createNotFoundError } from '../lib/errors';
import { DAY_MS, subtractMilliseconds } from '../lib/time';
import type { ServerContext } from '../types/context';
import type { StoredMedia } from '../types/media';
import { buildVariantObjectName } from './media';

const UNATTACHED_RETENTION_MS = 7 * DAY_MS;
const DELETION_BATCH_SIZE = 200;

/** Enqueues the removal of the stored objects of `media` rows that this transaction deleted. */
async function enqueueObjectDeletion(client: Queryable, deletedMedia: StoredMedia[]): Promise<void> {
  const objectNames = deletedMedia.flatMap(({ key, variantSizes }) => [
    key,
    ...Object.keys(variantSizes).map((width) => buildVariantObjectName(key, width)),
  ]);
  if (objectNames.length > 0) await enqueueJob(client, 'deleteMediaObjects', { objectNames });
}

export async function deleteExpiredMedia({ pool, clock }: ServerContext): Promise<void> {
  const createdBefore = subtractMilliseconds(clock.getDate(), UNATTACHED_RETENTION_MS);
  let deletedCount: number;
  do {
    deletedCount = await runTransaction(pool, async (client) => {
      const deletedMedia = await deleteUnattachedMedia(client, createdBefore, DELETION_BATCH_SIZE);
      await enqueueObjectDeletion(client, deletedMedia);
      return deletedMedia.length;
    });
  } while (deletedCount === DELETION_BATCH_SIZE);
}

/** Deletes the user's unattached uploads without waiting for UNATTACHED_RETENTION_MS. */
export async function deleteUserMedia(client: Queryable, userId: string): Promise<void> {
  await enqueueObjectDeletion(client, await deleteUnattachedUploads(client, userId));
}

/** Throws 404 and removes the objects of `media` when its uploader's account was deleted while they were stored. */
export async function confirmUpload(client: Queryable, uploaderId: string, media: StoredMedia): Promise<void> {
  const ownKeys = await lockOwnMediaKeys(client, uploaderId, [media.key], media.kind);
  if (ownKeys.length > 0) return;

  await enqueueObjectDeletion(client, [media]);
  throw createNotFoundError();
}
