import { z } from 'zod';
import { groupPolicySchema, muteDurationSchema } from './chat';
import { clientIdSchema, idSchema, searchQuerySchema } from './common';
import { LIMITS } from './limits';
import { mediaKeySchema } from './media';
import { createLineSchema } from './text';

export const GROUP_SIZE_ERROR = `A group has ${LIMITS.minGroupSize} to ${LIMITS.maxGroupSize} members, including you.`;

const groupNameSchema = createLineSchema(LIMITS.nameLength).min(1, 'Enter a group name.');
const userIdsSchema = z
  .array(idSchema, 'Choose who to add.')
  .min(1, 'Choose who to add.')
  .max(LIMITS.maxGroupSize, GROUP_SIZE_ERROR)
  .transform((userIds) => [...new Set(userIds)]);

/** `userIds` lists the other participants. */
export const conversationInputSchema = z.object({
  kind: z.enum(['direct', 'group'], 'kind must be direct or group.'),
  userIds: userIdsSchema,
  name: groupNameSchema.nullish(),
  clientId: clientIdSchema,
});
export type ConversationInput = z.infer<typeof conversationInputSchema>;

export const groupUpdateSchema = z.object({
  name: groupNameSchema.nullish(),
  photoKey: mediaKeySchema.nullish(),
  addPolicy: groupPolicySchema.optional(),
  editPolicy: groupPolicySchema.optional(),
});
export type GroupUpdate = z.infer<typeof groupUpdateSchema>;

export const participantsInputSchema = z.object({ userIds: userIdsSchema });

export const muteInputSchema = z.object({ duration: muteDurationSchema });

export const conversationQuerySchema = z.object({ query: searchQuerySchema.default('') });
