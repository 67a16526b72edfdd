import type { Page, PeopleFilter, Person, Profession, SuggestedPerson } from '@tiebeam/contracts';
import { listMatchingPeople } from '../db/peopleSearch';
import type { Queryable } from '../db/pool';
import { findProfileAccess, type ProfileAccess } from '../db/profiles';
import { parseSearchTerms } from '../db/searchTerms';
import { listSuggestions, type SuggestionCursor } from '../db/suggestions';
import { lockUsers } from '../db/users';
import { createNotFoundError, HttpError } from '../lib/errors';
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

/**
 * Guards a write of `actorId` that concerns `targetId`: throws 404 for a missing profile and 403 for a block.
 * Both checks stay valid until the transaction of `client` ends.
 */
export async function requireUnblockedProfile(
  client: Queryable,
  actorId: string,
  targetId: string,
): Promise<ProfileAccess> {
  await lockUsers(client, [actorId, targetId]);
  const access = await findProfileAccess(client, targetId, actorId);
  if (!access) throw createNotFoundError('This profile is not available.');
  if (access.isBlocked) throw new HttpError(403, 'blocked', 'This person is not available.');
  return access;
}
