import type { ReactElement } from 'react';

export function ChatHead(): ReactElement | null {
  return null; // STUB(chat-app)
}
