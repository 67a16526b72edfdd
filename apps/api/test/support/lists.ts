import type { TestUser } from './users';

/** Follows `nextCursor` to the end of the list at `path`. */
export async function listAllItems(viewer: TestUser, path: string, query: Record<string, unknown> = {}) {
  const items = [];
  let { cursor } = query;
  do {
    const { body } = await viewer.client
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
