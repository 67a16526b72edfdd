import { randomBytes } from 'node:crypto';
import { listAllItems } from './lists';
import type { TestUser } from './users';

/** Returns a word that no other test's profile contains. */
export function generateSearchWord() {
  return `w${randomBytes(6).toString('hex')}`;
}

export async function listUserIds(viewer: TestUser, path: string, query = {}) {
  return (await listAllItems(viewer, path, query)).map((person) => person.userId);
}
