import { randomInt } from 'node:crypto';
import { LIMITS } from '@tiebeam/contracts';
import transliterateText from 'any-ascii';
import { claimHandle, countHandleChanges, findHandleOwner, insertHandleChange, type HandleOwner } from '../db/handles';
import type { Queryable } from '../db/pool';
import { createNotFoundError, HttpError } from '../lib/errors';
import { DAY_MS, subtractMilliseconds } from '../lib/time';
import type { ServerContext } from '../types/context';
import { createFieldError } from './errors';

const SUFFIX_DIGIT_COUNT = 5;
const MAX_BASE_LENGTH = LIMITS.maxHandleLength - SUFFIX_DIGIT_COUNT - 1;

function buildBaseHandle(displayName: string): string {
  const nameParts =
    transliterateText(displayName)
      .toLowerCase()
      .replace(/['`]/g, '')
      .match(/[a-z0-9]+/g) ?? [];
  const baseHandle = nameParts.join('_').slice(0, MAX_BASE_LENGTH).replace(/_$/, '');
  return baseHandle.length >= LIMITS.minHandleLength ? baseHandle : [...nameParts, 'member'].join('_');
}

export async function claimGeneratedHandle(client: Queryable, userId: string, displayName: string): Promise<string> {
  const baseHandle = buildBaseHandle(displayName);
  let handle = baseHandle;
  while (!(await claimHandle(client, userId, handle))) {
    handle = `${baseHandle}_${randomInt(10 ** SUFFIX_DIGIT_COUNT)}`;
  }
  return handle;
}

export async function claimChosenHandle(client: Queryable, userId: string, handle: string): Promise<string> {
  if (await claimHandle(client, userId, handle)) return handle;
  const message = 'That username is taken.';
  throw new HttpError(409, 'handle_taken', message, { fields: { handle: message } });
}

/** Starts the redirect period of `formerHandle`, or throws when the user has no change left. */
export async function retireHandle(client: Queryable, userId: string, formerHandle: string, now: Date): Promise<void> {
  const windowStart = subtractMilliseconds(now, LIMITS.handleChangeWindowDays * DAY_MS);
  if ((await countHandleChanges(client, userId, windowStart)) >= LIMITS.handleChangeCount) {
    const message = `You can change your username ${LIMITS.handleChangeCount} times in ${LIMITS.handleChangeWindowDays} days.`;
    throw createFieldError('handle_change_limit', 'handle', message);
  }
  await insertHandleChange(client, formerHandle, now);
}

/** Resolves a current handle, or a former one within its redirect period. */
export async function resolveHandle(
  { pool, clock }: ServerContext,
  handle: string,
  viewerId: string | null,
): Promise<HandleOwner> {
  const retiredAfter = subtractMilliseconds(clock.getDate(), LIMITS.handleRedirectDays * DAY_MS);
  const owner = await findHandleOwner(pool, handle, retiredAfter, viewerId);
  if (!owner) throw createNotFoundError('Nobody has that username.');
  return owner;
}
