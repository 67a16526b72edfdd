import type { ReactElement } from 'react';

type Props = { contributorId: string };

/** The Confirm and Decline buttons of a pending request. Either one invalidates every query. */
export function ContributorRequestActions(_props: Props): ReactElement | null {
  return null; // STUB(trade)
}
