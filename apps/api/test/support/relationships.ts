import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import type { TestUser } from './users';

// These write rows directly, so they cause no activity, push or realtime event.

export async function insertTestFollow({ context }: ServerInstance, follower: TestUser, followee: TestUser) {
  await context.pool.query('INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, now())', [
    follower.id,
    followee.id,
  ]);
}

export async function insertTestBlock({ context }: ServerInstance, blocker: TestUser, blockedUser: TestUser) {
  await context.pool.query('INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, now())', [
    blocker.id,
    blockedUser.id,
  ]);
}

/** Creates a Chapter with `admin`, and with `members` in `memberState`. Returns its id. */
export async function insertTestChapter(
  { context }: ServerInstance,
  admin: TestUser,
  members: TestUser[] = [],
  memberState: 'active' | 'invited' = 'active',
): Promise<string> {
  const { rows } = await context.pool.query(
    `INSERT INTO chapters (name, created_by, created_at) VALUES ('Test Chapter', $1, now()) RETURNING id`,
    [admin.id],
  );
  await context.pool.query(
    `INSERT INTO chapter_members (chapter_id, user_id, role, state, joined_at)
     SELECT $1::bigint, $2::bigint, 'admin', 'active', now()
     UNION ALL
     SELECT $1, unnest($3::bigint[]), 'member', $4, now()`,
    [rows[0].id, admin.id, members.map((member) => member.id), memberState],
  );
  return rows[0].id;
}
