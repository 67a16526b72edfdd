import type { Queryable } from '../db/pool';

/** Deletes a post without a permission check. Returns false for an unknown id. */
export async function removePost(_client: Queryable, _postId: string): Promise<boolean> {
  return false; // STUB(feed)
}
