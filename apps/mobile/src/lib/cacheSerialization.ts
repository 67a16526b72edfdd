import { hashKey, type InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { MEGABYTE } from '@tiebeam/contracts';
import { portfolioKeys } from './queryKeys/portfolio';

export const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// AsyncStorage on Android cannot read back a value above about 2 MB.
const MAX_CACHE_BYTES = 1.5 * MEGABYTE;
const MAX_PAGE_COUNT = 2;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  let { data } = query.state;
  if (isPagedData(data)) {
    data = { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
  }
  return { ...query, state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null } };
}

/** The app cannot open offline without the account, so that query always counts as the newest. */
function getPriorityTime({ queryHash, state }: PersistedQuery): number {
  return queryHash === hashKey(portfolioKeys.account) ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Serializes the most recently updated queries that fit in MAX_CACHE_BYTES. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .filter((query) => client.timestamp - getPriorityTime(query) < CACHE_MAX_AGE_MS)
    .sort((first, second) => getPriorityTime(second) - getPriorityTime(first))
    .map(trimQuery);

  const queries: PersistedQuery[] = [];
  let totalBytes = 0;
  for (const query of candidates) {
    const queryBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (totalBytes + queryBytes > MAX_CACHE_BYTES) continue;
    totalBytes += queryBytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}
