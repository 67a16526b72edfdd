import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { isAccessError, isTransientError } from '../errors';

/** For a query that socket events write to. A write marks the data as fresh, even after events were missed. */
export const LIVE_QUERY_OPTIONS = { staleTime: 0 };

/**
 * Refetches after a change on the server. A fetch in flight may predate the change, so it is awaited and
 * repeated. Cancelling it instead would starve a slow connection for as long as events keep arriving.
 */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** For when the server becomes reachable without a change of network, which react-query cannot detect. */
export function refetchFailedQueries(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', predicate: ({ state }) => isTransientError(state.error) },
    { cancelRefetch: false },
  );
}

/** Updates the loaded queries under `queryKey`. A write clears a query's error, so forbidden data is skipped. */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data | undefined,
): void {
  const queries = queryClient.getQueriesData<Data>({ queryKey, predicate: ({ state }) => !isAccessError(state.error) });
  for (const [key, data] of queries) {
    const updatedData = data === undefined ? undefined : updateData(data);
    if (updatedData !== data) queryClient.setQueryData(key, updatedData);
  }
}
