import type { MediaKind } from '@tiebeam/contracts';
import type { StoredMedia } from '../types/media';
import { buildMediaAccessCondition, PUBLIC_MEDIA_CONDITION, UNATTACHED_MEDIA_CONDITION } from './mediaVisibility';
import type { Queryable } from './pool';

export type ReadableMedia = StoredMedia & { isPublic: boolean };

export const MEDIA_COLUMNS = `
  key, kind, content_type AS "contentType", size_bytes AS "sizeBytes", name, width, height,
  duration_seconds AS "durationSeconds", variant_sizes AS "variantSizes"`;

export async function insertMedia(
  client: Queryable,
  uploaderId: string,
  media: StoredMedia,
  createdAt: Date,
): Promise<void> {
  await client.query(
    `INSERT INTO media (key, uploader_id, kind, content_type, size_bytes, name, width, height, duration_seconds,
                        variant_sizes, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)`,
    [
      media.key,
      uploaderId,
      media.kind,
      media.contentType,
      media.sizeBytes,
      media.name,
      media.width,
      media.height,
      media.durationSeconds,
      media.variantSizes,
      createdAt,
    ],
  );
}

const FIND_READABLE_MEDIA = `
  SELECT ${MEDIA_COLUMNS}, ${PUBLIC_MEDIA_CONDITION} AS "isPublic"
  FROM media
  WHERE key = $1 AND ${buildMediaAccessCondition('$2')}`;

export async function findReadableMedia(
  client: Queryable,
  key: string,
  viewerId: string | null,
): Promise<ReadableMedia | undefined> {
  const { rows } = await client.query<ReadableMedia>({
    name: 'findReadableMedia',
    text: FIND_READABLE_MEDIA,
    values: [key, viewerId],
  });
  return rows[0];
}

/** Returns those of `keys` that the user uploaded as `kind`, locked against deletion until the transaction ends. */
export async function lockOwnMediaKeys(
  client: Queryable,
  uploaderId: string,
  keys: string[],
  kind: MediaKind,
): Promise<string[]> {
  const { rows } = await client.query<{ key: string }>(
    `SELECT key
     FROM media
     WHERE key = ANY ($1) AND uploader_id = $2 AND kind = $3
     FOR KEY SHARE`,
    [keys, uploaderId, kind],
  );
  return rows.map((row) => row.key);
}

export async function deleteUnattachedUploads(client: Queryable, uploaderId: string): Promise<StoredMedia[]> {
  const { rows } = await client.query<StoredMedia>(
    `DELETE FROM media
     WHERE uploader_id = $1 AND ${UNATTACHED_MEDIA_CONDITION}
     RETURNING ${MEDIA_COLUMNS}`,
    [uploaderId],
  );
  return rows;
}
