import type { Queryable } from '../db/pool';

/** Prepares an account's deletion: leaves every Chapter, with last-admin promotion and deletion of empty ones. */
export async function removeUserFromChapters(_client: Queryable, _userId: string): Promise<void> {
  // STUB(chapters)
}
