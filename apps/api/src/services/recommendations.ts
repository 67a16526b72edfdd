import type { Page, Recommendation } from '@tiebeam/contracts';
import type { Queryable } from '../db/pool';
import type { PageQuery } from '../lib/pagination';

/** Returns the recommendations that the viewer may see, newest first. `viewerId` is null for a signed-out visitor. */
export async function getRecommendationPage(
  _client: Queryable,
  _subjectId: string,
  _viewerId: string | null,
  _page: PageQuery<string>,
): Promise<Page<Recommendation>> {
  return { items: [], nextCursor: null }; // STUB(people)
}

/** Deletes a recommendation without a permission check. Returns false for an unknown id. */
export async function removeRecommendation(_client: Queryable, _recommendationId: string): Promise<boolean> {
  return false; // STUB(people)
}
