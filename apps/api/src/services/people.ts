import type { Page, PeopleFilter, Person, Profession, SuggestedPerson } from '@tiebeam/contracts';
import { listMatchingPeople } from '../db/peopleSearch';
import type { Queryable } from '../db/pool';
import { parseSearchTerms } from '../db/searchTerms';
import { listSuggestions, type SuggestionCursor } from '../db/suggestions';
import { buildPage, type PageQuery } from '../lib/pagination';

/** The cursor is the number of results on the previous pages. */
export async function searchPeople(
  client: Queryable,
  viewerId: string,
  { query, profession = null }: PeopleFilter,
  page: PageQuery<number>,
): Promise<Page<Person>> {
  const terms = await parseSearchTerms(client, query);
  const offset = page.cursor ?? 0;
  const people = await listMatchingPeople(client, viewerId, { terms, profession, offset, rowCount: page.limit + 1 });
  return buildPage(people, page.limit, () => offset + page.limit);
}

export async function getSuggestionPage(
  client: Queryable,
  viewerId: string,
  profession: Profession | null,
  page: PageQuery<SuggestionCursor>,
): Promise<Page<SuggestedPerson>> {
  const people = await listSuggestions(client, viewerId, profession, page);
  return buildPage(people, page.limit, (person) => [person.sharedChapterCount, person.userId]);
}
