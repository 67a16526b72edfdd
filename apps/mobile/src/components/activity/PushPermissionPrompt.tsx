import type { ReactElement } from 'react';

/** A dismissible card, with its own margins, that explains push and asks for permission. Empty once answered. */
export function PushPermissionPrompt(): ReactElement | null {
  return null; // STUB(notifications)
}
