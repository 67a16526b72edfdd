import { keepPreviousData } from '@tanstack/react-query';
import type { FollowListKind, PeopleFilter, Person, SuggestedPerson } from '@tiebeam/contracts';
import { fetchFollowPage, fetchSuggestionPage, searchPeople } from '../lib/api/people';
import { UNPERSISTED_QUERY_OPTIONS } from '../lib/queryCache';
import { peopleKeys } from '../lib/queryKeys/people';
import { useSession } from '../state/SessionContext';
import { useDebouncedValue } from './useDebouncedValue';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type SearchOptions = Partial<typeof UNPERSISTED_QUERY_OPTIONS> & { placeholderData?: typeof keepPreviousData };

/** Persists a list only without a query. Previous results stay while the next load, which never happens offline. */
function useSearchOptions(query: string): SearchOptions {
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;
  return query ? { ...UNPERSISTED_QUERY_OPTIONS, placeholderData } : { placeholderData };
}

/** The matches of `filter.query`, or suggestions while it is empty. */
export function useDiscoverPeople(filter: PeopleFilter): PagedQuery<Person | SuggestedPerson> {
  const { api } = useSession();
  return usePagedQuery<Person>(
    peopleKeys.getDiscoverKey(filter),
    (cursor) =>
      filter.query ? searchPeople(api, filter, cursor) : fetchSuggestionPage(api, filter.profession, cursor),
    useSearchOptions(filter.query),
  );
}

export function useFollowList(userId: string, kind: FollowListKind, query: string): PagedQuery<Person> {
  const { api } = useSession();
  return usePagedQuery<Person>(
    peopleKeys.getFollowListKey(userId, kind, query),
    (cursor) => fetchFollowPage(api, userId, kind, query, cursor),
    useSearchOptions(query),
  );
}

/** The members to offer in a picker: the user's followees until something is typed, then the matches. Never the user. */
export function usePeoplePicker(typedQuery: string): PagedQuery<Person> {
  const { api, userId } = useSession();
  const query = useDebouncedValue(typedQuery.trim());
  return usePagedQuery<Person>(
    peopleKeys.getPickerKey(query),
    async (cursor) => {
      if (!query) return fetchFollowPage(api, userId, 'following', '', cursor);
      const page = await searchPeople(api, { query }, cursor);
      return { ...page, items: page.items.filter((person) => person.userId !== userId) };
    },
    useSearchOptions(query),
  );
}
