import type { FollowListKind, Person } from '@tiebeam/contracts';
import type { PageQuery } from '../lib/pagination';
import { buildPersonJson } from './people';
import { buildRowCount, MAX_BIGINT } from './paging';
import type { Queryable } from './pool';
import { buildSearchMatchCondition, buildSubstringPattern } from './searchTerms';

export type FollowList = { ownerId: string; kind: FollowListKind };

type FollowRow = { followId: string; person: Person };

const LIST_COLUMNS = {
  followers: { ownerColumn: 'followee_id', personColumn: 'follower_id' },
  following: { ownerColumn: 'follower_id', personColumn: 'followee_id' },
};

/** Returns false when the follow already exists. */
export async function insertFollow(
  client: Queryable,
  followerId: string,
  followeeId: string,
  createdAt: Date,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'INSERT INTO follows (follower_id, followee_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [followerId, followeeId, createdAt],
  );
  return rowCount === 1;
}

export async function deleteFollow(client: Queryable, followerId: string, followeeId: string): Promise<void> {
  await client.query('DELETE FROM follows WHERE follower_id = $1 AND followee_id = $2', [followerId, followeeId]);
}

export async function hasFollow(client: Queryable, followerId: string, followeeId: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT FROM follows WHERE follower_id = $1 AND followee_id = $2', [
    followerId,
    followeeId,
  ]);
  return rowCount === 1;
}

/** Returns the people of the list who match every term, newest follow first. */
export async function listFollows(
  client: Queryable,
  { ownerId, kind }: FollowList,
  viewerId: string,
  terms: string[],
  page: PageQuery<string>,
): Promise<FollowRow[]> {
  const { ownerColumn, personColumn } = LIST_COLUMNS[kind];
  // OFFSET 0 makes the planner read the follows in order and stop at a full page, instead of sorting all matches.
  const { rows } = await client.query<FollowRow>({
    name: `listFollows:${kind}`,
    text: `SELECT follow_id AS "followId", ${buildPersonJson('$2')} AS person
           FROM follows, LATERAL (
             SELECT *
             FROM profiles
             WHERE user_id = follows.${personColumn} AND ${buildSearchMatchCondition('$3::text[]', '$2')}
             OFFSET 0
           ) AS profiles
           WHERE ${ownerColumn} = $1 AND follow_id < $4
           ORDER BY follow_id DESC
           LIMIT ${buildRowCount('$5')}`,
    values: [ownerId, viewerId, terms.map(buildSubstringPattern), page.cursor ?? MAX_BIGINT, page.limit + 1],
  });
  return rows;
}
