import type { Person, Profession } from '@tiebeam/contracts';
import { buildPersonJson } from './people';
import type { Queryable } from './pool';
import { buildSearchMatchCondition, buildSubstringPattern } from './searchTerms';
import { buildProfileAccessCondition } from './visibility';

type PeopleSearch = { terms: string[]; profession: Profession | null; offset: number; rowCount: number };

const VIEWER_ID = '$1::bigint';
const TERMS = '($2::text[])';
const PATTERNS = '($3::text[])';
const WORD_START_PATTERNS = '($4::text[])';
const PROFESSION = '$5::text';
const OFFSET = '$6::bigint';
const ROW_COUNT = '$7::bigint';

const SELECT_PROFILES =
  'SELECT user_id, profession, is_public, is_suspended, name_search_text, search_text FROM profiles';

const SELECT_HANDLE_OWNER = `${SELECT_PROFILES} WHERE handle = array_to_string(${TERMS}, ' ')`;

const SELECT_FOLLOWEES = `
  ${SELECT_PROFILES}
  WHERE user_id = ANY (ARRAY(SELECT followee_id FROM follows WHERE follower_id = ${VIEWER_ID}))
  ORDER BY user_id DESC`;

const RECENT_PROFILE_COUNT = 2000;

// pg_trgm extracts a trigram from these characters under every locale.
const TRIGRAM = /[a-z0-9]{3}/;

// No index serves LIKE ALL, so each term gets an index condition of its own.
function buildSubstringCondition(term: string, termIndex: number): string {
  return TRIGRAM.test(term)
    ? `search_text LIKE ${PATTERNS}[${termIndex + 1}]`
    : `list_short_ngrams(search_text) @> list_short_ngrams(${TERMS}[${termIndex + 1}])`;
}

function buildNamePrefixCondition(_term: string, termIndex: number): string {
  return `name_search_text LIKE ${WORD_START_PATTERNS}[${termIndex + 1}]`;
}

/**
 * Selects, newest first, all recent profiles and then the older ones that satisfy `indexConditions`.
 *
 * A GIN scan reads every match before it returns one, which is slow for a common term. Such a term fills the
 * page from the recent profiles, and the second branch of the UNION ALL then never runs. OFFSET 0 keeps the planner
 * from merging the subqueries, because its row estimates for these conditions are far too low.
 */
function buildIndexedSource(indexConditions: string[]): string {
  const lastOlderId = `(SELECT max(user_id) - ${RECENT_PROFILE_COUNT} FROM profiles)`;
  const conditions = [...indexConditions, `(${PROFESSION} IS NULL OR profession = ${PROFESSION})`];
  return `
    (${SELECT_PROFILES} WHERE user_id > ${lastOlderId} ORDER BY user_id DESC LIMIT ${RECENT_PROFILE_COUNT})
    UNION ALL
    (
      SELECT *
      FROM (${SELECT_PROFILES} WHERE ${conditions.join(' AND ')} OFFSET 0) AS indexed_matches
      WHERE user_id <= ${lastOlderId}
      ORDER BY user_id DESC
    )`;
}

/** Selects the first visible matches of `source`, as many as can precede the end of the page. */
function buildCandidateQuery(rank: number, source: string, rankCondition = 'true'): string {
  return `(
    SELECT user_id, ${rank} AS rank
    FROM (${source} OFFSET 0) AS profiles
    WHERE ${rankCondition}
      AND ${buildSearchMatchCondition(PATTERNS, VIEWER_ID)}
      AND (${PROFESSION} IS NULL OR (profession = ${PROFESSION} AND ${buildProfileAccessCondition('profiles', VIEWER_ID)}))
    LIMIT ${OFFSET} + ${ROW_COUNT}
  )`;
}

/** Ranks the exact handle first, then followees, then names in which every term starts a word, then the rest. */
export async function listMatchingPeople(
  client: Queryable,
  viewerId: string,
  { terms, profession, offset, rowCount }: PeopleSearch,
): Promise<Person[]> {
  const patterns = terms.map(buildSubstringPattern);
  const wordStartPatterns = terms.map((term) => buildSubstringPattern(` ${term}`));
  const candidateQueries = [
    buildCandidateQuery(1, SELECT_HANDLE_OWNER),
    buildCandidateQuery(2, SELECT_FOLLOWEES),
    buildCandidateQuery(
      3,
      buildIndexedSource(terms.map(buildNamePrefixCondition)),
      `name_search_text LIKE ALL ${WORD_START_PATTERNS}`,
    ),
    buildCandidateQuery(4, buildIndexedSource(terms.map(buildSubstringCondition))),
  ];
  const { rows } = await client.query<{ person: Person }>(
    `SELECT (SELECT ${buildPersonJson(VIEWER_ID)} FROM profiles WHERE profiles.user_id = matches.user_id) AS person
     FROM (
       SELECT user_id, min(rank) AS rank
       FROM (${candidateQueries.join(' UNION ALL ')}) AS candidates
       GROUP BY user_id
       ORDER BY rank, user_id DESC
       OFFSET ${OFFSET} LIMIT ${ROW_COUNT}
     ) AS matches
     ORDER BY rank, user_id DESC`,
    [viewerId, terms, patterns, wordStartPatterns, profession, offset, rowCount],
  );
  return rows.map((row) => row.person);
}
