import { useSyncExternalStore } from 'react';

const CHECK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** True until `endTime`, in epoch milliseconds. The component renders again only when the result changes. */
export function useIsBeforeTime(endTime: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => Date.now() < endTime);
}
