import type { SharedKind } from '@tiebeam/contracts';
import { listCommonConversationIds } from '../db/conversations';
import { listSharingConversationIds } from '../db/messages';
import { listMemberships } from '../db/participants';
import type { Queryable } from '../db/pool';
import { publishRealtimeEvents } from '../db/realtimeEvents';
import type { RealtimeEvent } from '../types/realtime';

// Each function takes effect on every instance when the transaction of `client` commits.

function buildChangeEvent(conversationId: string, userIds: string[]): RealtimeEvent {
  return { type: 'broadcast', userIds, event: { type: 'conversationChanged', conversationId } };
}

export async function closeSessionSockets(client: Queryable, userId: string, sessionId: string): Promise<void> {
  await publishRealtimeEvents(client, [{ type: 'sessionRevoked', userId, sessionId }]);
}

export async function closeUserSockets(client: Queryable, userId: string): Promise<void> {
  await publishRealtimeEvents(client, [{ type: 'sessionRevoked', userId }]);
}

/** Emits `conversationChanged` to the current participants of each conversation. */
export async function announceConversationChanges(client: Queryable, conversationIds: string[]): Promise<void> {
  const memberships = await listMemberships(client, conversationIds);
  const events = memberships.map(({ conversationId, userIds }) => buildChangeEvent(conversationId, userIds));
  await publishRealtimeEvents(client, events);
}

/** Emits `conversationChanged` to one user, who need not be a participant. */
export async function announceChangeToUser(client: Queryable, conversationId: string, userId: string): Promise<void> {
  await publishRealtimeEvents(client, [buildChangeEvent(conversationId, [userId])]);
}

/** Emits `conversationChanged` wherever one of the posts or projects is shared. */
export async function announceSharedItemDeletion(client: Queryable, kind: SharedKind, refIds: string[]): Promise<void> {
  await announceConversationChanges(client, await listSharingConversationIds(client, kind, refIds));
}

/** Emits `conversationChanged` to both users for the conversations that they share. */
export async function announceBlockChange(client: Queryable, firstUserId: string, secondUserId: string): Promise<void> {
  const conversationIds = await listCommonConversationIds(client, firstUserId, secondUserId);
  const events = conversationIds.map((conversationId) => buildChangeEvent(conversationId, [firstUserId, secondUserId]));
  await publishRealtimeEvents(client, events);
}
