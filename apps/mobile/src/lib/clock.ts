const TICK_INTERVAL_MS = 10_000;

/** The `subscribe` argument of `useSyncExternalStore`, for a value that depends on the current time. */
export function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
