import { useSyncExternalStore } from 'react';
import { formatRelativeTime } from '../lib/formatting';

const UPDATE_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns `formatRelativeTime(time)`, and renders again when that text changes. */
export function useRelativeTime(time: string): string {
  return useSyncExternalStore(subscribeToClock, () => formatRelativeTime(time));
}
