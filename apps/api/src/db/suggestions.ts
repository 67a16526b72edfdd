import type { Person, Profession, SuggestedPerson } from '@tiebeam/contracts';
import type { PageQuery } from '../lib/pagination';
import { buildFollowCondition, buildPersonJson } from './people';
import type { Queryable } from './pool';
import { buildProfileHiddenCondition } from './visibility';

export type SuggestionCursor = [sharedChapterCount: number, userId: string];

type SuggestionRow = { person: Person; sharedChapterCount: number; joinedAt: string };

const CANDIDATE_CONDITION = `
  profiles.user_id <> $1
  AND ($2::text IS NULL OR profession = $2)
  AND NOT ${buildFollowCondition('$1', 'profiles.user_id')}
  AND NOT ${buildProfileHiddenCondition('profiles', '$1')}`;

// Apart from followees, a viewer may see two groups: fellow Chapter members and public profiles.
const LIST_SUGGESTIONS = `
  WITH fellow_members AS (
    SELECT membership.user_id, count(*)::int AS shared_chapter_count
    FROM chapter_members AS viewer_membership
    JOIN chapter_members AS membership USING (chapter_id)
    WHERE viewer_membership.user_id = $1 AND viewer_membership.state = 'active' AND membership.state = 'active'
    GROUP BY membership.user_id
  ),
  suggestions AS (
    (
      SELECT user_id, shared_chapter_count
      FROM fellow_members
      JOIN profiles USING (user_id)
      WHERE ${CANDIDATE_CONDITION}
        AND ($3::int IS NULL OR (shared_chapter_count, user_id) < ($3, $4::bigint))
    )
    UNION ALL
    (
      SELECT user_id, 0
      FROM profiles
      WHERE ${CANDIDATE_CONDITION}
        AND is_public
        AND user_id NOT IN (SELECT user_id FROM fellow_members)
        AND ($3 IS DISTINCT FROM 0 OR user_id < $4)
      ORDER BY user_id DESC
      LIMIT $5
    )
    ORDER BY shared_chapter_count DESC, user_id DESC
    LIMIT $5
  )
  SELECT ${buildPersonJson('$1')} AS person, shared_chapter_count AS "sharedChapterCount",
    users.created_at AS "joinedAt"
  FROM suggestions
  JOIN profiles USING (user_id)
  JOIN users ON users.id = user_id
  ORDER BY shared_chapter_count DESC, user_id DESC`;

/** Orders by shared Chapters, then by recent joiners. User ids ascend in the order of joining. */
export async function listSuggestions(
  client: Queryable,
  viewerId: string,
  profession: Profession | null,
  page: PageQuery<SuggestionCursor>,
): Promise<SuggestedPerson[]> {
  const [sharedChapterCount, userId] = page.cursor ?? [null, null];
  const { rows } = await client.query<SuggestionRow>(LIST_SUGGESTIONS, [
    viewerId,
    profession,
    sharedChapterCount,
    userId,
    page.limit + 1,
  ]);
  return rows.map(({ person, ...ranking }) => ({ ...person, ...ranking }));
}
