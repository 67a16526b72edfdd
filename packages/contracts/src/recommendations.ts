import { z } from 'zod';
import { idSchema } from './common';
import type { UserSummary } from './display';
import { LIMITS } from './limits';
import { countCharacters, createTextSchema } from './text';

export const relationshipSchema = z.enum(['workedTogether', 'client', 'employer'], 'Choose how you know them.');
export type Relationship = z.infer<typeof relationshipSchema>;

export const RELATIONSHIP_LABELS: Record<Relationship, string> = {
  workedTogether: 'Worked together',
  client: 'Client',
  employer: 'Employer',
};

export const recommendationInputSchema = z.object({
  text: createTextSchema(LIMITS.maxRecommendationLength).refine(
    (text) => countCharacters(text) >= LIMITS.minRecommendationLength,
    `Write at least ${LIMITS.minRecommendationLength} characters.`,
  ),
  relationship: relationshipSchema,
});
export type RecommendationInput = z.infer<typeof recommendationInputSchema>;

export const newRecommendationSchema = recommendationInputSchema.extend({ subjectId: idSchema });
export type NewRecommendation = z.infer<typeof newRecommendationSchema>;

export const recommendationHiddenSchema = z.object({ hidden: z.boolean('hidden must be true or false.') });

export type Recommendation = {
  id: string;
  authorId: string;
  subjectId: string;
  author: UserSummary;
  text: string;
  relationship: Relationship;
  hidden: boolean;
  createdAt: string;
};

/** The caller's recommendation of one subject, hidden or not. */
export type AuthoredRecommendation = { recommendation: Recommendation | null };
