import type { ReactNode } from 'react';

type Props = { children: ReactNode };

/** Holds a link that opened the app until a signed-in member's navigator can follow it. */
export function IncomingLinkProvider({ children }: Props): ReactNode {
  return children; // STUB(people)
}
