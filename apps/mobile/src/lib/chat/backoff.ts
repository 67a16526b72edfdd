const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Returns the delay in milliseconds before the attempt that follows `failureCount` consecutive failures. */
export type BackoffPolicy = (failureCount: number) => number;

/** Doubles with each failure. `jitter`, from 0 to 1, spreads the clients that one server restart disconnected. */
export function computeBackoffDelay(failureCount: number, jitter = Math.random()): number {
  const maxDelayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (maxDelayMs * (1 + jitter)) / 2;
}
