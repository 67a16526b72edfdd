import { z } from 'zod';
import { clientIdSchema, idSchema, type roleInputSchema } from './common';
import type { UserSummary } from './display';
import { LIMITS } from './limits';
import { fileNameSchema, mediaKeySchema } from './media';
import { extractLinkedHandle, handleSchema } from './profiles';
import { createLineSchema, createOptionalTextSchema, createTextSchema } from './text';

export const chapterInputSchema = z.object({
  name: createLineSchema(LIMITS.nameLength).min(1, 'Enter a name.'),
  description: createOptionalTextSchema(createTextSchema(LIMITS.descriptionLength)),
  clientId: clientIdSchema,
});
export type ChapterInput = z.infer<typeof chapterInputSchema>;

export const chapterInvitationInputSchema = z.object({
  handle: z.string('Enter a username.').overwrite(extractLinkedHandle).pipe(handleSchema),
});

export const chapterFileInputSchema = z.object({
  storageKey: mediaKeySchema,
  name: fileNameSchema,
  previousRevisionId: idSchema.nullish(),
  clientId: clientIdSchema,
});
export type ChapterFileInput = z.infer<typeof chapterFileInputSchema>;

export const membershipStateSchema = z.enum(['invited', 'active']);

export type ChapterRole = z.infer<typeof roleInputSchema>['role'];

export type ChapterMembership = { role: ChapterRole; state: z.infer<typeof membershipStateSchema> };

/** A Chapter as its active members receive it. `role` and `state` are the caller's. */
export type Chapter = {
  id: string;
  name: string;
  description: string;
  state: 'active';
  role: ChapterRole;
  /** Excludes invitees. */
  memberCount: number;
  createdBy: string | null;
  createdAt: string;
};

/** A Chapter as an invitee receives it. */
export type ChapterInvitation = Pick<Chapter, 'id' | 'name' | 'description'> & { state: 'invited' };

export type ChapterSummary = Chapter | ChapterInvitation;

export type ChapterMember = UserSummary &
  ChapterMembership & {
    chapterId: string;
    /** Null when the caller may not view the member's profile. */
    headline: string | null;
  };

export type FileRevision = {
  id: string;
  chapterId: string;
  /** `uploaderId` and `uploaderName` are null once the uploader's account is deleted. */
  uploaderId: string | null;
  uploaderName: string | null;
  name: string;
  sizeBytes: number;
  storageKey: string;
  /** Counts from 1. */
  revision: number;
  previousRevisionId: string | null;
  isSuperseded: boolean;
  createdAt: string;
};

/** `previousRevisions` is ordered newest first. */
export type ChapterFile = FileRevision & { previousRevisions: FileRevision[] };
