import { isAccessError } from './errors';

/** Cached data stays visible when a refetch fails, unless the server says that it is deleted or forbidden. */
export function getVisibleData<Data>(query: { data: Data | undefined; error: Error | null }): Data | undefined {
  return isAccessError(query.error) ? undefined : query.data;
}
