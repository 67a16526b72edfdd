import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { getVisibleData, type PagedData } from './queryData';

/** Finds an item in the cached lists under `listKey`, so that its own screen opens at once and offline. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listKey: QueryKey,
  itemId: string,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listKey })
    .flatMap(({ state }) => (getVisibleData(state) as PagedData<Item> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === itemId);
}
