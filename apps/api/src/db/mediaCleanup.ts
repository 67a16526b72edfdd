import type { StoredMedia } from '../types/media';
import { MEDIA_COLUMNS } from './media';
import { UNATTACHED_MEDIA_CONDITION } from './mediaVisibility';
import type { Queryable } from './pool';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Excludes `afterKey` and includes `lastKey`. */
export type MediaRange = { afterKey: string; lastKey: string };

/** Returns the range of the next `rowCount` keys, or undefined when no key follows `afterKey`. */
export async function findMediaRange(
  client: Queryable,
  afterKey: string | null,
  rowCount: number,
): Promise<MediaRange | undefined> {
  const { rows } = await client.query<MediaRange>(
    `SELECT $1::uuid AS "afterKey", key AS "lastKey"
     FROM (SELECT key FROM media WHERE key > $1 ORDER BY key LIMIT $2) AS range_keys
     ORDER BY key DESC
     LIMIT 1`,
    [afterKey ?? NIL_UUID, rowCount],
  );
  return rows[0];
}

export async function deleteUnattachedMediaInRange(
  client: Queryable,
  { afterKey, lastKey }: MediaRange,
  createdBefore: Date,
): Promise<StoredMedia[]> {
  // As a scalar subquery, the condition probes indexes row by row; as joins, it could read every referencing table.
  const { rows } = await client.query<StoredMedia>(
    `DELETE FROM media
     WHERE key = ANY (ARRAY(
       SELECT key
       FROM media
       WHERE key > $1 AND key <= $2 AND created_at <= $3 AND (SELECT ${UNATTACHED_MEDIA_CONDITION})
       FOR UPDATE SKIP LOCKED
     ))
     RETURNING ${MEDIA_COLUMNS}`,
    [afterKey, lastKey, createdBefore],
  );
  return rows;
}
