import type { ReactElement } from 'react';

type Props = { userId: string };

/** The confirmed contributions of a member, without outer margins. Empty when there are none. */
export function WorkedOnSection(_props: Props): ReactElement | null {
  return null; // STUB(trade)
}
