import type {
  AuthoredRecommendation,
  NewRecommendation,
  Page,
  Recommendation,
  RecommendationInput,
} from '@tiebeam/contracts';
import type { Pool } from 'pg';
import { runTransaction, type Queryable } from '../db/pool';
import {
  deleteHiddenPair,
  deleteRecommendationRow,
  findAuthoredRecommendation,
  findVisibleRecommendation,
  insertHiddenPair,
  insertRecommendation,
  listRecommendations,
  updateRecommendationFields,
} from '../db/recommendations';
import { createNotFoundError, HttpError } from '../lib/errors';
import { buildPage, type PageQuery } from '../lib/pagination';
import type { ServerContext } from '../types/context';
import { recordActivity } from './activity';
import { requireUnblockedProfile } from './blocks';
import { createForbiddenError } from './errors';
import { canViewProfile } from './profiles';

async function getRecommendation(
  client: Queryable,
  recommendationId: string,
  viewerId: string,
): Promise<Recommendation> {
  const recommendation = await findVisibleRecommendation(client, recommendationId, viewerId);
  if (!recommendation) throw createNotFoundError('This recommendation is no longer available.');
  return recommendation;
}

async function requireAuthorship(client: Queryable, recommendationId: string, userId: string): Promise<Recommendation> {
  const recommendation = await getRecommendation(client, recommendationId, userId);
  if (recommendation.authorId !== userId) {
    throw createForbiddenError('Only its author can change this recommendation.');
  }
  return recommendation;
}

/** Returns the recommendations that the viewer may see, newest first. `viewerId` is null for a signed-out visitor. */
export async function getRecommendationPage(
  client: Queryable,
  subjectId: string,
  viewerId: string | null,
  page: PageQuery<string>,
): Promise<Page<Recommendation>> {
  const hasAccess = await canViewProfile(client, subjectId, viewerId);
  const recommendations = hasAccess ? await listRecommendations(client, subjectId, viewerId, page) : [];
  return buildPage(recommendations, page.limit, (recommendation) => recommendation.id);
}

export async function getAuthoredRecommendation(
  client: Queryable,
  authorId: string,
  subjectId: string,
): Promise<AuthoredRecommendation> {
  // Called for its 404. An author keeps access to their own text when the subject's profile becomes private.
  await canViewProfile(client, subjectId, authorId);
  return { recommendation: (await findAuthoredRecommendation(client, authorId, subjectId)) ?? null };
}

export async function createRecommendation(
  { pool, clock }: ServerContext,
  authorId: string,
  input: NewRecommendation,
): Promise<Recommendation> {
  if (input.subjectId === authorId) throw new HttpError(422, 'self_recommendation', 'You cannot recommend yourself.');

  return runTransaction(pool, async (client) => {
    const { hasAccess } = await requireUnblockedProfile(client, authorId, input.subjectId);
    if (!hasAccess) throw new HttpError(403, 'private_profile', 'This profile is private.');

    const now = clock.getDate();
    const recommendationId = await insertRecommendation(client, authorId, input, now);
    if (!recommendationId) throw new HttpError(409, 'already_recommended', 'You have already recommended this person.');

    await recordActivity(
      client,
      { kind: 'recommendation', actorId: authorId, recipientId: input.subjectId, recommendationId },
      now,
    );
    return getRecommendation(client, recommendationId, authorId);
  });
}

export async function updateRecommendation(
  pool: Pool,
  authorId: string,
  recommendationId: string,
  input: RecommendationInput,
): Promise<Recommendation> {
  return runTransaction(pool, async (client) => {
    const { subjectId } = await requireAuthorship(client, recommendationId, authorId);
    await requireUnblockedProfile(client, authorId, subjectId);
    await updateRecommendationFields(client, recommendationId, input);
    return getRecommendation(client, recommendationId, authorId);
  });
}

export async function setRecommendationHidden(
  pool: Pool,
  subjectId: string,
  recommendationId: string,
  hidden: boolean,
): Promise<Recommendation> {
  return runTransaction(pool, async (client) => {
    const recommendation = await getRecommendation(client, recommendationId, subjectId);
    if (recommendation.subjectId !== subjectId) {
      throw createForbiddenError('Only the person recommended can hide or show this.');
    }
    await requireUnblockedProfile(client, subjectId, recommendation.authorId);

    if (hidden) await insertHiddenPair(client, recommendation.authorId, subjectId);
    else await deleteHiddenPair(client, recommendation.authorId, subjectId);
    return { ...recommendation, hidden };
  });
}

export async function deleteRecommendation(
  client: Queryable,
  authorId: string,
  recommendationId: string,
): Promise<void> {
  await requireAuthorship(client, recommendationId, authorId);
  await deleteRecommendationRow(client, recommendationId);
}
