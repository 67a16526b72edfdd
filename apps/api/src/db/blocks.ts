import type { UserSummary } from '@tiebeam/contracts';
import type { PageQuery } from '../lib/pagination';
import type { Queryable } from './pool';
import { buildUserSummaryColumns } from './userSummaries';

type BlockedUserRow = UserSummary & { blockId: string };

export async function insertBlock(
  client: Queryable,
  blockerId: string,
  blockedId: string,
  createdAt: Date,
): Promise<void> {
  await client.query(
    `INSERT INTO blocks (blocker_id, blocked_id, created_at)
     VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [blockerId, blockedId, createdAt],
  );
}

/** Returns false when there was no such block. */
export async function deleteBlock(client: Queryable, blockerId: string, blockedId: string): Promise<boolean> {
  const { rowCount } = await client.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
  return rowCount === 1;
}

/** Returns the most recently blocked user first. */
export async function listBlockedUsers(
  client: Queryable,
  blockerId: string,
  page: PageQuery<string>,
): Promise<BlockedUserRow[]> {
  const { rows } = await client.query<BlockedUserRow>(
    `SELECT blocks.id AS "blockId", ${buildUserSummaryColumns('profiles')}
     FROM blocks
     JOIN profiles ON profiles.user_id = blocked_id
     WHERE blocker_id = $1 AND ($2::bigint IS NULL OR blocks.id < $2)
     ORDER BY blocks.id DESC
     LIMIT $3`,
    [blockerId, page.cursor, page.limit + 1],
  );
  return rows;
}

export async function deleteFollowsBetween(
  client: Queryable,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  await client.query('DELETE FROM follows WHERE (follower_id, followee_id) IN (($1, $2), ($2, $1))', [
    firstUserId,
    secondUserId,
  ]);
}

export async function deleteContributorRequestsBetween(
  client: Queryable,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  await client.query(
    `DELETE FROM contributors
     USING projects
     WHERE projects.id = contributors.project_id AND contributors.state = 'pending'
       AND (projects.owner_id, contributors.user_id) IN (($1, $2), ($2, $1))`,
    [firstUserId, secondUserId],
  );
}
