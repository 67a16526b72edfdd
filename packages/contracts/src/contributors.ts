import { z } from 'zod';
import { idSchema } from './common';
import type { UserSummary } from './display';
import { LIMITS } from './limits';
import { createLineSchema } from './text';

export const contributorInputSchema = z.object({
  userId: idSchema,
  role: createLineSchema(LIMITS.nameLength).min(1, 'Enter their role.'),
});
export type ContributorInput = z.infer<typeof contributorInputSchema>;

/** A member of a project's team. Only the project's owner and that member receive a pending one. */
export type Contributor = UserSummary & {
  id: string;
  projectId: string;
  role: string;
  state: 'pending' | 'confirmed';
  createdAt: string;
};

/** An item of a member's "Worked on" list. `id` is the id of the Contributor. */
export type Contribution = {
  id: string;
  role: string;
  owner: UserSummary;
  /** Null in the member's own list for a project that they may not see, so that they can still leave its team. */
  project: { id: string; title: string; year: number | null; coverKey: string } | null;
};
