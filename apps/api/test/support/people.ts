import { randomBytes } from 'node:crypto';
import type { Person } from '@tiebeam/contracts';
import type { TestUser } from './users';

/** Returns a word that no other test's profile contains. */
export function generateSearchWord() {
  return `w${randomBytes(6).toString('hex')}`;
}

/** Follows `nextCursor` to the end of the list at `path`. */
export async function listAllItems<Item = Person>(viewer: TestUser, path: string, query: object = {}) {
  const items: Item[] = [];
  let cursor: string | undefined;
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

export async function listUserIds(viewer: TestUser, path: string, query: object = {}) {
  return (await listAllItems(viewer, path, query)).map((person) => person.userId);
}
