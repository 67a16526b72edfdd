import { useSyncExternalStore } from 'react';
import { subscribeToClock } from '../lib/clock';
import { formatRelativeTime } from '../lib/formatting';

/** Returns `formatRelativeTime(time)`, and renders again when that text changes. */
export function useRelativeTime(time: string): string {
  return useSyncExternalStore(subscribeToClock, () => formatRelativeTime(time));
}
