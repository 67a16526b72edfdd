import { keepPreviousData } from '@tanstack/react-query';
import type { Person } from '@tiebeam/contracts';
import { searchPeople } from '../lib/api/people';
import { UNPERSISTED_QUERY_OPTIONS } from '../lib/queryCache';
import { useSession } from '../state/SessionContext';
import { useDebouncedValue } from './useDebouncedValue';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** The members to offer in a picker: the user's followees until something is typed, then the matches. Never the user. */
export function usePeoplePicker(typedQuery: string): PagedQuery<Person> {
  // STUB(people): lists every member for an empty query, and includes the user.
  const { api } = useSession();
  const query = useDebouncedValue(typedQuery.trim());
  return usePagedQuery(['people', 'picker', query], (cursor) => searchPeople(api, { query }, cursor), {
    ...UNPERSISTED_QUERY_OPTIONS,
    placeholderData: keepPreviousData,
  });
}
