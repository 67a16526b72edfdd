import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { LIMITS, type CodeVerification, type SignInResult } from '@tiebeam/contracts';
import { isUserSuspended } from '../db/moderation';
import { runTransaction, type Queryable } from '../db/pool';
import {
  clearSignInCodes,
  deleteOldSignInAttempts,
  deleteSignInAttempt,
  insertSignInAttempt,
  listSignInAttempts,
  lockSignInAttempts,
  type SignInAttempt,
} from '../db/signInAttempts';
import { HttpError } from '../lib/errors';
import { DAY_MS, MINUTE_MS, subtractMilliseconds } from '../lib/time';
import type { Mail } from '../types/adapters';
import type { ServerContext } from '../types/context';
import { createSession } from './sessions';
import { enforceAttemptLimits } from './signInLimits';

// Mail can arrive late, so a resend leaves the previous code valid.
const VALID_CODE_COUNT = 2;
const ATTEMPT_RETENTION_MS = DAY_MS;

function generateCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
}

function hashCode(authSecret: string, email: string, code: string): Buffer {
  return createHmac('sha256', authSecret).update(`${email}:${code}`).digest();
}

function buildCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Tiebeam code`,
    text:
      `Your Tiebeam sign-in code is ${code}\n\n` +
      `It works for ${LIMITS.signInCodeMinutes} minutes. If you did not ask for it, ignore this e-mail.\n`,
  };
}

function isValidCode(attempts: SignInAttempt[], codeHash: Buffer, now: Date): boolean {
  return attempts
    .filter((attempt) => attempt.kind === 'codeRequest')
    .slice(0, VALID_CODE_COUNT)
    .filter((attempt) => now.getTime() - Date.parse(attempt.createdAt) < LIMITS.signInCodeMinutes * MINUTE_MS)
    .some((attempt) => attempt.codeHash !== null && timingSafeEqual(attempt.codeHash, codeHash));
}

async function lockRecentAttempts(client: Queryable, email: string, now: Date): Promise<SignInAttempt[]> {
  await lockSignInAttempts(client, email);
  return listSignInAttempts(client, email, subtractMilliseconds(now, ATTEMPT_RETENTION_MS));
}

export async function sendSignInCode(
  { pool, config, clock, mailer }: ServerContext,
  email: string,
  ipAddress: string,
): Promise<void> {
  const now = clock.getDate();
  const code = generateCode();
  const codeHash = hashCode(config.authSecret, email, code);

  const attemptId = await runTransaction(pool, async (client) => {
    enforceAttemptLimits(await lockRecentAttempts(client, email, now), 'codeRequest', ipAddress, now);
    return insertSignInAttempt(client, email, {
      kind: 'codeRequest',
      ipAddress,
      codeHash,
      createdAt: now.toISOString(),
    });
  });

  try {
    await mailer.sendMail(buildCodeMail(email, code));
  } catch (error) {
    // An unsent code must neither count towards the limit nor displace a delivered one.
    await deleteSignInAttempt(pool, attemptId);
    throw new HttpError(503, 'mail_unavailable', 'We could not send the e-mail. Try again.', { cause: error });
  }
}

export async function verifySignInCode(
  { pool, config, clock }: ServerContext,
  { email, code }: CodeVerification,
  ipAddress: string,
): Promise<SignInResult> {
  const now = clock.getDate();

  // A wrong code returns instead of throwing, so that its attempt row is committed.
  const result = await runTransaction(pool, async (client) => {
    const attempts = await lockRecentAttempts(client, email, now);
    enforceAttemptLimits(attempts, 'wrongCode', ipAddress, now);

    if (!isValidCode(attempts, hashCode(config.authSecret, email, code), now)) {
      await insertSignInAttempt(client, email, {
        kind: 'wrongCode',
        ipAddress,
        codeHash: null,
        createdAt: now.toISOString(),
      });
      return null;
    }
    await clearSignInCodes(client, email);
    const signIn = await createSession(client, email, now);
    // Checked after the code, so only the owner of the address learns of it. Throwing rolls the session back.
    if (await isUserSuspended(client, signIn.userId)) {
      const message = `This account is suspended. To appeal, write to ${config.supportEmail}.`;
      throw new HttpError(403, 'account_suspended', message);
    }
    return signIn;
  });

  if (!result) throw new HttpError(401, 'invalid_code', 'That code is wrong or has expired.');
  return result;
}

export async function deleteExpiredSignInAttempts({ pool, clock }: ServerContext): Promise<void> {
  await deleteOldSignInAttempts(pool, subtractMilliseconds(clock.getDate(), ATTEMPT_RETENTION_MS));
}
