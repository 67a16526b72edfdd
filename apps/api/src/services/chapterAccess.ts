import type { ChapterRole } from '@tiebeam/contracts';
import { findMembership } from '../db/chapterMembers';
import { lockChapter } from '../db/chapters';
import type { Queryable } from '../db/pool';
import { createNotFoundError, type HttpError } from '../lib/errors';
import { createForbiddenError } from './errors';

export function createChapterNotFoundError(): HttpError {
  return createNotFoundError('This Chapter is no longer available.');
}

/** Returns the role of an active member. Throws 404 for a non-member and 403 for an invitee. */
export async function requireChapterMember(client: Queryable, chapterId: string, userId: string): Promise<ChapterRole> {
  const membership = await findMembership(client, chapterId, userId);
  if (!membership) throw createChapterNotFoundError();
  if (membership.state === 'invited') throw createForbiddenError('Accept the invitation first.');
  return membership.role;
}

/** Locks the Chapter and throws unless the user is its admin, who then stays one until the transaction ends. */
export async function lockChapterAsAdmin(client: Queryable, chapterId: string, userId: string): Promise<void> {
  await lockChapter(client, chapterId);
  const role = await requireChapterMember(client, chapterId, userId);
  if (role !== 'admin') throw createForbiddenError('Only an admin of this Chapter can do that.');
}
