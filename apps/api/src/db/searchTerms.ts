import { getFirstRow, type Queryable } from './pool';
import { buildProfileHiddenCondition, buildProfileAccessCondition } from './visibility';

const PLURAL_PROFESSION = /^(architect|engineer|contractor)s$/;

/** Splits `query` into distinct words, normalized by the same function as the search columns of `profiles`. */
export async function parseSearchTerms(client: Queryable, query: string): Promise<string[]> {
  if (query === '') return [];
  const { rows } = await client.query<{ text: string }>({
    name: 'normalizeSearchText',
    text: 'SELECT normalize_search_text($1) AS text',
    values: [query],
  });
  const tokens = getFirstRow(rows).text.split(/\s+/);
  const terms = tokens.map((token) => token.replace(/^@/, '').replace(PLURAL_PROFESSION, '$1'));
  return [...new Set(terms)].filter(Boolean);
}

/** Returns the LIKE pattern that finds `text` anywhere. Wildcards in `text` match literally. */
export function buildSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}

/**
 * True when no block hides the current `profiles` row, and the fields that the viewer may see match every
 * element of the text array `patterns`. Both arguments are SQL expressions.
 */
export function buildSearchMatchCondition(patterns: string, viewerId: string): string {
  return `(
    profiles.search_text LIKE ALL (${patterns})
    AND NOT ${buildProfileHiddenCondition('profiles', viewerId)}
    AND (profiles.name_search_text LIKE ALL (${patterns}) OR ${buildProfileAccessCondition('profiles', viewerId)})
  )`;
}
