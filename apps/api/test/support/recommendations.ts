import type { Recommendation } from '@tiebeam/contracts';
import type { TestUser } from './users';

export const RECOMMENDATION_INPUT = { text: 'Delivers on time, every time.', relationship: 'client' };

/** Sends POST /recommendations with `fields` over RECOMMENDATION_INPUT. */
export function postRecommendation(author: TestUser, subject: { id: string }, fields: object = {}) {
  return author.client.post('/recommendations').send({ ...RECOMMENDATION_INPUT, subjectId: subject.id, ...fields });
}

export async function createTestRecommendation(
  author: TestUser,
  subject: TestUser,
  fields: object = {},
): Promise<Recommendation> {
  return (await postRecommendation(author, subject, fields).expect(201)).body;
}
