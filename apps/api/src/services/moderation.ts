import type { ReportTargetKind } from '@tiebeam/contracts';
import type { Pool } from 'pg';
import { findProjectOwnerId, updateSuspension } from '../db/moderation';
import { runTransaction, type Queryable } from '../db/pool';
import { deleteRecommendationRow } from '../db/recommendations';
import { closeTargetReports } from '../db/reports';
import { deleteUserSessions } from '../db/sessions';
import { lockUser } from '../db/users';
import { closeUserSockets } from './chatAnnouncements';
import { removeMessage } from './chatRemoval';
import { removePost } from './posts';
import { removeProject } from './projects';

export type ContentKind = Exclude<ReportTargetKind, 'profile'>;

async function removeTarget(client: Queryable, kind: ContentKind, id: string, now: Date): Promise<boolean> {
  if (kind === 'post') return removePost(client, id);
  if (kind === 'recommendation') return deleteRecommendationRow(client, id);
  if (kind === 'message') return removeMessage(client, id, now);

  const ownerId = await findProjectOwnerId(client, id);
  if (!ownerId) return false;
  await removeProject(client, ownerId, id);
  return true;
}

/** Removes the content as its author would, and closes its reports. Returns false for an unknown `id`. */
export async function removeContent(pool: Pool, kind: ContentKind, id: string, now: Date): Promise<boolean> {
  return runTransaction(pool, async (client) => {
    const isRemoved = await removeTarget(client, kind, id, now);
    if (isRemoved) await closeTargetReports(client, kind, id, now);
    return isRemoved;
  });
}

/** Revokes the user's sessions with their sockets and push tokens. Returns false when the user has no profile. */
export async function suspendUser(pool: Pool, userId: string): Promise<boolean> {
  return runTransaction(pool, async (client) => {
    // A sign-in updates this row, so a concurrent one either loses its session here or sees the suspension.
    await lockUser(client, userId);
    if (!(await updateSuspension(client, userId, true))) return false;

    await deleteUserSessions(client, userId);
    await closeUserSockets(client, userId);
    return true;
  });
}
