import { getFirstRow, type Queryable } from './pool';
import { buildProfileHiddenCondition } from './visibility';

export type HandleOwner = { userId: string; currentHandle: string };

/** Returns false when `handle` is another user's current or former handle. */
export async function claimHandle(client: Queryable, userId: string, handle: string): Promise<boolean> {
  const { rowCount } = await client.query(
    `INSERT INTO handles (handle, user_id)
     VALUES ($1, $2)
     ON CONFLICT (handle) DO UPDATE SET user_id = $2 WHERE handles.user_id = $2`,
    [handle, userId],
  );
  return rowCount === 1;
}

export async function insertHandleChange(client: Queryable, formerHandle: string, changedAt: Date): Promise<void> {
  await client.query('INSERT INTO handle_changes (former_handle, changed_at) VALUES ($1, $2)', [
    formerHandle,
    changedAt,
  ]);
}

export async function countHandleChanges(client: Queryable, userId: string, changedAfter: Date): Promise<number> {
  const { rows } = await client.query<{ changeCount: number }>(
    `SELECT count(*)::int AS "changeCount"
     FROM handles
     JOIN handle_changes ON former_handle = handle
     WHERE user_id = $1 AND changed_at > $2`,
    [userId, changedAfter],
  );
  return getFirstRow(rows).changeCount;
}

/** Matches a current handle, or a former one that was given up after `retiredAfter`. */
export async function findHandleOwner(
  client: Queryable,
  handle: string,
  retiredAfter: Date,
  viewerId: string | null,
): Promise<HandleOwner | undefined> {
  const { rows } = await client.query<HandleOwner>({
    name: 'findHandleOwner',
    text: `SELECT profiles.user_id AS "userId", profiles.handle AS "currentHandle"
           FROM handles
           JOIN profiles USING (user_id)
           WHERE handles.handle = $1
             AND (
               profiles.handle = $1
               OR EXISTS (SELECT FROM handle_changes WHERE former_handle = $1 AND changed_at > $2)
             )
             AND NOT ${buildProfileHiddenCondition('profiles', '$3')}`,
    values: [handle, retiredAfter, viewerId],
  });
  return rows[0];
}
