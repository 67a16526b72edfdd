import type { Queryable } from '../db/pool';

/** Prepares an account's deletion: leaves every conversation and detaches the user's media from messages and groups. */
export async function removeUserFromChats(_client: Queryable, _userId: string): Promise<void> {
  // STUB(chat-server)
}

/** Clears a message and emits `messageUpdated`, without a permission check. Returns false for an unknown id. */
export async function removeMessage(_client: Queryable, _messageId: string, _now: Date): Promise<boolean> {
  return false; // STUB(chat-server)
}
