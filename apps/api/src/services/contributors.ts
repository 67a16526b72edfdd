import { LIMITS, type Contribution, type Contributor, type ContributorInput, type Page } from '@tiebeam/contracts';
import type { Pool } from 'pg';
import {
  countContributors,
  deleteContributorRow,
  findOwnContributor,
  insertContributor,
  listContributions,
  markContributorConfirmed,
  type ContributorRow,
} from '../db/contributors';
import { runTransaction, type Queryable } from '../db/pool';
import { findProfileAccess } from '../db/profiles';
import { lockUser } from '../db/users';
import { createNotFoundError, HttpError } from '../lib/errors';
import { buildPage, type PageQuery } from '../lib/pagination';
import type { ServerContext } from '../types/context';
import { recordActivity } from './activity';
import { createBlockedError, createFieldError, createForbiddenError, createProfileNotFoundError } from './errors';
import { canViewProfile } from './profiles';
import { getOwnProject } from './projects';

async function getContributorRow(client: Queryable, contributorId: string, userId: string): Promise<ContributorRow> {
  const row = await findOwnContributor(client, contributorId, userId);
  if (!row) throw createNotFoundError('This team entry is no longer available.');
  return row;
}

async function getContributor(client: Queryable, contributorId: string, userId: string): Promise<Contributor> {
  const { ownerId, isBlocked, ...contributor } = await getContributorRow(client, contributorId, userId);
  return contributor;
}

async function requireEligibleMember(client: Queryable, ownerId: string, memberId: string): Promise<void> {
  if (memberId === ownerId) {
    const message = 'This is your own project. Choose someone who worked on it with you.';
    throw createFieldError('invalid_input', 'userId', message);
  }
  const access = await findProfileAccess(client, memberId, ownerId);
  if (!access) throw createProfileNotFoundError();
  if (access.isBlocked) throw createBlockedError('You cannot add this person.');
}

/** Adds a pending contributor and asks that member to confirm. */
export async function addContributor(
  { pool, clock }: ServerContext,
  ownerId: string,
  projectId: string,
  input: ContributorInput,
): Promise<Contributor> {
  return runTransaction(pool, async (client) => {
    // Serializes this write with the project's deletion and with concurrent additions.
    await lockUser(client, ownerId);
    await getOwnProject(client, projectId, ownerId);
    await requireEligibleMember(client, ownerId, input.userId);

    const now = clock.getDate();
    const contributorId = await insertContributor(client, projectId, input, now);
    if (!contributorId) throw new HttpError(409, 'duplicate_contributor', 'You have already added this person.');
    if ((await countContributors(client, projectId)) > LIMITS.contributorCount) {
      throw new HttpError(422, 'contributor_limit', `A project team holds up to ${LIMITS.contributorCount} people.`);
    }

    await recordActivity(
      client,
      { kind: 'contributorRequest', actorId: ownerId, recipientId: input.userId, contributorId },
      now,
    );
    return getContributor(client, contributorId, ownerId);
  });
}

/** Idempotent: only the first confirmation notifies the project's owner. */
export async function confirmContributor(
  { pool, clock }: ServerContext,
  userId: string,
  contributorId: string,
): Promise<Contributor> {
  return runTransaction(pool, async (client) => {
    const { ownerId, isBlocked } = await getContributorRow(client, contributorId, userId);
    if (userId === ownerId) throw createForbiddenError('Only the person you added can confirm this.');
    if (isBlocked) throw createBlockedError('You cannot join this team.');

    // Serializes this write with the deletion of the project or of its owner's account.
    await lockUser(client, ownerId);
    if (await markContributorConfirmed(client, contributorId)) {
      await recordActivity(
        client,
        { kind: 'contributorConfirmation', actorId: userId, recipientId: ownerId, contributorId },
        clock.getDate(),
      );
    }
    return getContributor(client, contributorId, userId);
  });
}

/** Declines, withdraws or removes an entry. Both the contributor and the owner may, whatever blocks exist. */
export async function removeContributor(pool: Pool, userId: string, contributorId: string): Promise<void> {
  await getContributorRow(pool, contributorId, userId);
  await deleteContributorRow(pool, contributorId);
}

/** Returns the confirmed contributions that the viewer may see, newest first. */
export async function getContributionPage(
  pool: Pool,
  userId: string,
  viewerId: string | null,
  page: PageQuery<string>,
): Promise<Page<Contribution>> {
  const hasAccess = await canViewProfile(pool, userId, viewerId);
  const contributions = hasAccess ? await listContributions(pool, userId, viewerId, page) : [];
  return buildPage(contributions, page.limit, (contribution) => contribution.id);
}
