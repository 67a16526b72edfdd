import type { Person, Profession } from '@tiebeam/contracts';
import { buildFollowCondition, buildPersonJson } from './people';
import type { Queryable } from './pool';
import { buildSearchMatchCondition, buildSubstringPattern } from './searchTerms';
import { buildProfileAccessCondition } from './visibility';

type PeopleSearch = { terms: string[]; profession: Profession | null; offset: number; rowCount: number };

// pg_trgm extracts a trigram from these characters under every locale.
const TRIGRAM = /[a-z0-9]{3}/;

// No index serves LIKE ALL, so each term gets a condition of its own.
function buildIndexCondition(term: string, termIndex: number): string {
  return TRIGRAM.test(term)
    ? `search_text LIKE ($3::text[])[${termIndex + 1}]`
    : `list_short_ngrams(search_text) @> list_short_ngrams(($2::text[])[${termIndex + 1}])`;
}

/** Selects the newest matches that satisfy `rankCondition`, as many as can precede the end of the page. */
function buildCandidateQuery(terms: string[], rank: number, rankCondition: string): string {
  const conditions = [
    rankCondition,
    ...terms.map(buildIndexCondition),
    buildSearchMatchCondition('$3::text[]', '$1'),
    `($5::text IS NULL OR (profession = $5 AND ${buildProfileAccessCondition('profiles', '$1')}))`,
  ];
  return `(
    SELECT user_id, ${rank} AS rank
    FROM profiles
    WHERE ${conditions.join(' AND ')}
    ORDER BY user_id DESC
    LIMIT $6::bigint + $7::bigint
  )`;
}

/**
 * Ranks the exact handle first, then followees, then names with a word that starts with a term, then the rest.
 * Each rank has its own limit, so a term that most members match never sorts them all.
 */
export async function listMatchingPeople(
  client: Queryable,
  viewerId: string,
  { terms, profession, offset, rowCount }: PeopleSearch,
): Promise<Person[]> {
  const patterns = terms.map(buildSubstringPattern);
  const wordStartPatterns = terms.map((term) => buildSubstringPattern(` ${term}`));
  // Not a named statement: the best index depends on how common the terms are.
  const { rows } = await client.query<{ person: Person }>(
    `SELECT ${buildPersonJson('$1')} AS person
     FROM (
       SELECT user_id, min(rank) AS rank
       FROM (
         ${buildCandidateQuery(terms, 1, `handle = array_to_string($2::text[], ' ')`)}
         UNION ALL ${buildCandidateQuery(terms, 2, buildFollowCondition('$1', 'profiles.user_id'))}
         UNION ALL ${buildCandidateQuery(terms, 3, 'name_search_text LIKE ANY ($4::text[])')}
         UNION ALL ${buildCandidateQuery(terms, 4, 'true')}
       ) AS candidates
       GROUP BY user_id
       ORDER BY rank, user_id DESC
       OFFSET $6 LIMIT $7
     ) AS matches
     JOIN profiles USING (user_id)
     ORDER BY rank, user_id DESC`,
    [viewerId, terms, patterns, wordStartPatterns, profession, offset, rowCount],
  );
  return rows.map((row) => row.person);
}
