import {
  clearPairKeys,
  deleteEmptyConversations,
  detachGroupPhotos,
  listConversationIdsReferencingUser,
  lockConversations,
} from '../db/conversations';
import { clearMessageContent, detachMessageMedia, listReplyIds } from '../db/messages';
import { deleteParticipant, promoteLongestStandingParticipants } from '../db/participants';
import type { Queryable } from '../db/pool';
import { publishRealtimeEvents } from '../db/realtimeEvents';
import { announceConversationChanges } from './chatAnnouncements';

/** Ends the user's memberships, with last-admin promotion. The caller has locked the conversations. */
export async function leaveConversations(client: Queryable, conversationIds: string[], userId: string): Promise<void> {
  await deleteParticipant(client, conversationIds, userId);
  await promoteLongestStandingParticipants(client, conversationIds);
  await deleteEmptyConversations(client, conversationIds);
  await announceConversationChanges(client, conversationIds);
}

/** Prepares an account's deletion: leaves every conversation and detaches the user's media from messages and groups. */
export async function removeUserFromChats(client: Queryable, userId: string): Promise<void> {
  const conversationIds = await listConversationIdsReferencingUser(client, userId);
  await lockConversations(client, conversationIds);
  await detachMessageMedia(client, userId);
  await detachGroupPhotos(client, userId);
  await clearPairKeys(client, conversationIds);
  await leaveConversations(client, conversationIds, userId);
}

/** Clears a message and emits `messageUpdated`, without a permission check. Returns false for an unknown id. */
export async function removeMessage(client: Queryable, messageId: string, now: Date): Promise<boolean> {
  if (!(await clearMessageContent(client, messageId, now))) return false;

  // Replies change too, because they quote the cleared text.
  const updatedIds = [messageId, ...(await listReplyIds(client, messageId))];
  await publishRealtimeEvents(
    client,
    updatedIds.map((id) => ({ type: 'messageUpdated', messageId: id })),
  );
  return true;
}
