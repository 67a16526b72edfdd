import type { ChapterMember, ChapterMembership, ChapterRole } from '@tiebeam/contracts';
import type { PageQuery } from '../lib/pagination';
import { getFirstRow, type Queryable } from './pool';
import { buildUserSummaryColumns } from './userSummaries';
import { buildBlockCondition, buildProfileAccessCondition } from './visibility';

export type MemberCursor = Pick<ChapterMember, 'state' | 'role' | 'userId'>;

/** Selects the members and invitees of Chapter $1 as viewer $2 may see them. */
const SELECT_MEMBERS = `
  SELECT ${buildUserSummaryColumns('profiles')}, chapter_id AS "chapterId", role, state,
    CASE WHEN ${buildProfileAccessCondition('profiles', '$2')} THEN headline END AS headline
  FROM chapter_members
  JOIN profiles USING (user_id)
  WHERE chapter_id = $1`;

export async function findMembership(
  client: Queryable,
  chapterId: string,
  userId: string,
): Promise<ChapterMembership | undefined> {
  const { rows } = await client.query<ChapterMembership>({
    name: 'findChapterMembershipRoleAndState',
    text: 'SELECT role, state FROM chapter_members WHERE chapter_id = $1 AND user_id = $2',
    values: [chapterId, userId],
  });
  return rows[0];
}

export async function findMember(
  client: Queryable,
  chapterId: string,
  userId: string,
  viewerId: string,
): Promise<ChapterMember | undefined> {
  const { rows } = await client.query<ChapterMember>(`${SELECT_MEMBERS} AND user_id = $3`, [
    chapterId,
    viewerId,
    userId,
  ]);
  return rows[0];
}

/** Lists admins, then other active members, then invitees, whom only an admin receives. */
export async function listMembers(
  client: Queryable,
  chapterId: string,
  viewer: { userId: string; role: ChapterRole },
  { cursor, limit }: PageQuery<MemberCursor>,
): Promise<ChapterMember[]> {
  const { rows } = await client.query<ChapterMember>(
    `${SELECT_MEMBERS}
       AND (state = 'active' OR $3 = 'admin')
       AND ($4::text IS NULL OR (state, role, user_id) > ($4, $5, $6))
     ORDER BY state, role, user_id
     LIMIT $7`,
    [chapterId, viewer.userId, viewer.role, cursor?.state, cursor?.role, cursor?.userId, limit + 1],
  );
  return rows;
}

export async function countAdmins(client: Queryable, chapterId: string): Promise<number> {
  const { rows } = await client.query<{ adminCount: number }>(
    `SELECT count(*)::int AS "adminCount"
     FROM chapter_members
     WHERE chapter_id = $1 AND state = 'active' AND role = 'admin'`,
    [chapterId],
  );
  return getFirstRow(rows).adminCount;
}

/** Locks the invitee's profile against deletion. Returns false when it is gone or either user blocked the other. */
export async function lockInvitableProfile(client: Queryable, inviteeId: string, inviterId: string): Promise<boolean> {
  const { rowCount } = await client.query(
    `SELECT FROM profiles WHERE user_id = $1 AND NOT ${buildBlockCondition('$1', '$2')} FOR KEY SHARE`,
    [inviteeId, inviterId],
  );
  return rowCount === 1;
}

export async function insertMembership(
  client: Queryable,
  chapterId: string,
  userId: string,
  { role, state }: ChapterMembership,
  joinedAt: Date,
): Promise<void> {
  await client.query(
    'INSERT INTO chapter_members (chapter_id, user_id, role, state, joined_at) VALUES ($1, $2, $3, $4, $5)',
    [chapterId, userId, role, state, joinedAt],
  );
}

/** Has no effect unless the user is an invitee. */
export async function activateMembership(
  client: Queryable,
  chapterId: string,
  userId: string,
  joinedAt: Date,
): Promise<void> {
  await client.query(
    `UPDATE chapter_members
     SET state = 'active', joined_at = $3
     WHERE chapter_id = $1 AND user_id = $2 AND state = 'invited'`,
    [chapterId, userId, joinedAt],
  );
}

export async function updateMemberRole(
  client: Queryable,
  chapterId: string,
  userId: string,
  role: ChapterRole,
): Promise<void> {
  await client.query('UPDATE chapter_members SET role = $3 WHERE chapter_id = $1 AND user_id = $2', [
    chapterId,
    userId,
    role,
  ]);
}

/** Prefers a member who is not suspended. Returns false when the Chapter has no active member. */
export async function promoteLongestStandingMember(client: Queryable, chapterId: string): Promise<boolean> {
  const { rowCount } = await client.query(
    `UPDATE chapter_members
     SET role = 'admin'
     WHERE chapter_id = $1 AND user_id = (
       SELECT user_id
       FROM chapter_members JOIN profiles USING (user_id)
       WHERE chapter_id = $1 AND state = 'active'
       ORDER BY is_suspended, joined_at, user_id
       LIMIT 1
     )`,
    [chapterId],
  );
  return rowCount === 1;
}

export async function deleteMembership(client: Queryable, chapterId: string, userId: string): Promise<void> {
  await client.query('DELETE FROM chapter_members WHERE chapter_id = $1 AND user_id = $2', [chapterId, userId]);
}
