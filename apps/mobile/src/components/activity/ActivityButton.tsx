import type { ReactElement } from 'react';

/** The bell in the Feed's header, with its unread badge. */
export function ActivityButton(): ReactElement | null {
  return null; // STUB(notifications)
}
