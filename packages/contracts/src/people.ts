import { z } from 'zod';
import { searchQuerySchema } from './common';
import type { UserSummary } from './display';
import { extractLinkedHandle, professionSchema, type Profession } from './profiles';
import { createClearableSchema } from './text';

export const peopleFilterSchema = z.object({
  query: searchQuerySchema.overwrite(extractLinkedHandle).default(''),
  profession: createClearableSchema(professionSchema),
});
export type PeopleFilter = z.infer<typeof peopleFilterSchema>;

export const FOLLOW_LIST_KINDS = ['followers', 'following'] as const;
export type FollowListKind = (typeof FOLLOW_LIST_KINDS)[number];

export type FollowStatus = { userId: string; isFollowing: boolean };

/**
 * An item of a list of members. A private profile that the viewer may not see has only the UserSummary fields,
 * and `isFollowing` when it is true.
 */
export type Person = UserSummary & {
  profession?: Profession;
  headline?: string;
  location?: string;
  isFollowing?: boolean;
};

export type SuggestedPerson = Person & { sharedChapterCount: number; joinedAt: string };
