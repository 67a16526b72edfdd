import { z } from 'zod';
import { idSchema } from './common';
import { LIMITS } from './limits';
import { createOptionalTextSchema, createTextSchema } from './text';

export const reportTargetKindSchema = z.enum(
  ['profile', 'post', 'project', 'recommendation', 'message'],
  'targetKind must be profile, post, project, recommendation or message.',
);
export type ReportTargetKind = z.infer<typeof reportTargetKindSchema>;

/** For a profile, `targetId` is the user's id. `reason` is text, so the app's choices can change without the server. */
export const reportInputSchema = z.object({
  targetKind: reportTargetKindSchema,
  targetId: idSchema,
  reason: createTextSchema(LIMITS.descriptionLength).min(1, 'Choose a reason.'),
  details: createOptionalTextSchema(createTextSchema(LIMITS.descriptionLength)).default(''),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export type Report = ReportInput & { id: string; createdAt: string };

/** The effects of an account deletion, as the confirmation screen and the /delete-account page list them. */
export const ACCOUNT_DELETION_EFFECTS = {
  deleted: [
    'Your profile, username, business card and e-mail address',
    'Your projects and posts, and your place on project teams',
    'Your photos, videos and documents, including those sent in chats',
    'Your follows, likes, RSVPs, and Chapter and group memberships',
    'Recommendations that you wrote or received',
    'Chapters in which you are the only member',
  ],
  kept: [
    'The text of your messages stays in other people’s chats, from “Deleted user”.',
    'Files and events that you added to a Chapter stay with that Chapter.',
  ],
} as const;
