import type { ChapterMember, ChapterRole, ChapterSummary, Page } from '@tiebeam/contracts';
import type { Pool } from 'pg';
import {
  activateMembership,
  countAdmins,
  findMember,
  findMembership,
  insertMembership,
  listMembers,
  lockInvitableProfile,
  updateMemberRole,
  type MemberCursor,
} from '../db/chapterMembers';
import { lockChapter } from '../db/chapters';
import { runTransaction, type Queryable } from '../db/pool';
import { createNotFoundError, HttpError } from '../lib/errors';
import { buildPage, type PageQuery } from '../lib/pagination';
import type { ServerContext } from '../types/context';
import { recordActivity } from './activity';
import { lockChapterAsAdmin, requireChapterMember } from './chapterAccess';
import { getChapter } from './chapters';
import { createBlockedError, createLastAdminError } from './errors';
import { resolveHandle } from './handles';

export async function getMember(
  client: Queryable,
  chapterId: string,
  userId: string,
  viewerId: string,
): Promise<ChapterMember> {
  const member = await findMember(client, chapterId, userId, viewerId);
  if (!member) throw createNotFoundError('That person is no longer in this Chapter.');
  return member;
}

export async function getMemberPage(
  pool: Pool,
  chapterId: string,
  viewerId: string,
  page: PageQuery<MemberCursor>,
): Promise<Page<ChapterMember>> {
  const viewerRole = await requireChapterMember(pool, chapterId, viewerId);
  const members = await listMembers(pool, chapterId, { userId: viewerId, role: viewerRole }, page);
  return buildPage(members, page.limit, ({ state, role, userId }) => ({ state, role, userId }));
}

export async function inviteMember(
  context: ServerContext,
  adminId: string,
  chapterId: string,
  handle: string,
): Promise<ChapterMember> {
  // Resolved without a viewer, because a block gives 403 on a write.
  const { userId: inviteeId } = await resolveHandle(context, handle, null);

  return runTransaction(context.pool, async (client) => {
    await lockChapterAsAdmin(client, chapterId, adminId);

    const membership = await findMembership(client, chapterId, inviteeId);
    if (membership?.state === 'active') throw new HttpError(409, 'already_member', 'That person is already a member.');
    if (membership) throw new HttpError(409, 'already_invited', 'That person is already invited.');
    if (!(await lockInvitableProfile(client, inviteeId, adminId))) {
      throw createBlockedError('You cannot invite that person.');
    }

    const now = context.clock.getDate();
    await insertMembership(client, chapterId, inviteeId, { role: 'member', state: 'invited' }, now);
    await recordActivity(
      client,
      { kind: 'chapterInvitation', actorId: adminId, recipientId: inviteeId, chapterId },
      now,
    );
    return getMember(client, chapterId, inviteeId, adminId);
  });
}

/** Accepting again changes nothing. */
export async function acceptInvitation(
  { pool, clock }: ServerContext,
  inviteeId: string,
  chapterId: string,
): Promise<ChapterSummary> {
  return runTransaction(pool, async (client) => {
    // The last member may be leaving, which deletes the Chapter unless this acceptance commits first.
    await lockChapter(client, chapterId);
    await activateMembership(client, chapterId, inviteeId, clock.getDate());
    return getChapter(client, chapterId, inviteeId);
  });
}

export async function changeMemberRole(
  pool: Pool,
  adminId: string,
  chapterId: string,
  memberId: string,
  role: ChapterRole,
): Promise<ChapterMember> {
  return runTransaction(pool, async (client) => {
    await lockChapterAsAdmin(client, chapterId, adminId);

    const member = await getMember(client, chapterId, memberId, adminId);
    if (member.state === 'invited') {
      throw new HttpError(409, 'invitation_pending', 'That person has not accepted the invitation yet.');
    }

    await updateMemberRole(client, chapterId, memberId, role);
    if ((await countAdmins(client, chapterId)) === 0) {
      throw createLastAdminError();
    }
    return { ...member, role };
  });
}
