import { useSyncExternalStore } from 'react';
import { subscribeToClock } from '../lib/clock';

/** True until `endTime`, in epoch milliseconds. The component renders again only when the result changes. */
export function useIsBeforeTime(endTime: number): boolean {
  return useSyncExternalStore(subscribeToClock, () => Date.now() < endTime);
}
