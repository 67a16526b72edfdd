import type { ReactNode } from 'react';

type Props = { children: ReactNode };

export function ChatProvider({ children }: Props): ReactNode {
  return children; // STUB(chat-app)
}
