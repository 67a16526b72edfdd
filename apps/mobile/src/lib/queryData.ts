import type { InfiniteData } from '@tanstack/react-query';
import type { Page } from '@tiebeam/contracts';
import { isAccessError } from './errors';

export type Cursor = string | null;

export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/** Cached data stays visible when a refetch fails, unless the server says that it is deleted or forbidden. */
export function getVisibleData<Data>(query: { data: Data | undefined; error: Error | null }): Data | undefined {
  return isAccessError(query.error) ? undefined : query.data;
}

/** Returns a cached list with `updateItem` applied to each of its items, for `setQueryData`. */
export function mapPagedItems<Item>(
  data: PagedData<Item> | undefined,
  updateItem: (item: Item) => Item,
): PagedData<Item> | undefined {
  return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateItem) })) };
}
