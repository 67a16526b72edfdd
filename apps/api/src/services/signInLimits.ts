import type { SignInAttempt, SignInAttemptKind } from '../db/signInAttempts';
import { createRateLimitError } from '../lib/errors';
import { DAY_MS, MINUTE_MS } from '../lib/time';

type AttemptLimit = { scope: 'emailAndIpAddress' | 'email'; maxCount: number; windowMs: number };

// The daily limit of one IP address is below that of the e-mail address, so one client cannot lock a user out.
const ATTEMPT_LIMITS: Record<SignInAttemptKind, AttemptLimit[]> = {
  codeRequest: [
    { scope: 'email', maxCount: 50, windowMs: DAY_MS },
    { scope: 'emailAndIpAddress', maxCount: 25, windowMs: DAY_MS },
    { scope: 'emailAndIpAddress', maxCount: 5, windowMs: 15 * MINUTE_MS },
  ],
  wrongCode: [
    { scope: 'email', maxCount: 50, windowMs: DAY_MS },
    { scope: 'emailAndIpAddress', maxCount: 10, windowMs: DAY_MS },
    { scope: 'emailAndIpAddress', maxCount: 5, windowMs: 15 * MINUTE_MS },
  ],
};

/** Throws 429 when a limit on `kind` is reached. `attempts` are one e-mail address's, newest first. */
export function enforceAttemptLimits(
  attempts: SignInAttempt[],
  kind: SignInAttemptKind,
  ipAddress: string,
  now: Date,
): void {
  for (const { scope, maxCount, windowMs } of ATTEMPT_LIMITS[kind]) {
    const oldestCountedAttempt = attempts
      .filter((attempt) => attempt.kind === kind && (scope === 'email' || attempt.ipAddress === ipAddress))
      .at(maxCount - 1);
    if (!oldestCountedAttempt) continue;

    const remainingMs = Date.parse(oldestCountedAttempt.createdAt) + windowMs - now.getTime();
    if (remainingMs > 0) throw createRateLimitError(Math.ceil(remainingMs / 1000));
  }
}
