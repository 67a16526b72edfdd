import type { SharedKind } from '@tiebeam/contracts';
import type { Queryable } from '../db/pool';

// Each function takes effect on every instance when the transaction of `client` commits.

export async function closeSessionSockets(_client: Queryable, _userId: string, _sessionId: string): Promise<void> {
  // STUB(chat-server)
}

export async function closeUserSockets(_client: Queryable, _userId: string): Promise<void> {
  // STUB(chat-server)
}

/** Emits `conversationChanged` wherever one of the posts or projects is shared. */
export async function announceSharedItemDeletion(
  _client: Queryable,
  _kind: SharedKind,
  _refIds: string[],
): Promise<void> {
  // STUB(chat-server)
}

/** Emits `conversationChanged` to both users for the conversations that they share. */
export async function announceBlockChange(
  _client: Queryable,
  _firstUserId: string,
  _secondUserId: string,
): Promise<void> {
  // STUB(chat-server)
}
