import {
  buildMediaPath,
  DELETED_USER_NAME,
  UNNAMED_GROUP_TITLE,
  type Conversation,
  type Message,
  type Participant,
  type UserSummary,
} from '@tiebeam/contracts';

const ACTIVE_WINDOW_MS = 2 * 60 * 1000;

export function findParticipant({ participants }: Conversation, userId: string | null): Participant | undefined {
  return participants?.find((participant) => participant.userId === userId);
}

/** Returns the other user of a direct conversation, unless that account is deleted. */
export function findPeer({ kind, participants }: Conversation, ownUserId: string): Participant | undefined {
  return kind === 'direct' ? participants?.find((participant) => participant.userId !== ownUserId) : undefined;
}

/** Returns the name and picture that stand for the conversation. */
export function getConversationIdentity(
  conversation: Conversation,
  ownUserId: string,
): Pick<UserSummary, 'displayName' | 'avatarUrl'> {
  const { kind, name, photoKey } = conversation;
  if (kind === 'group')
    return { displayName: name ?? UNNAMED_GROUP_TITLE, avatarUrl: photoKey && buildMediaPath(photoKey) };
  return findPeer(conversation, ownUserId) ?? { displayName: DELETED_USER_NAME, avatarUrl: null };
}

function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** True when the name contains every word of `query`, ignoring case and accents. */
export function hasMatchingName(conversation: Conversation, query: string, ownUserId: string): boolean {
  const name = normalizeSearchText(getConversationIdentity(conversation, ownUserId).displayName);
  const searchTerms = normalizeSearchText(query).split(/\s+/);
  return searchTerms.every((term) => name.includes(term));
}

/** Returns the epoch time until which the participant counts as "Active now". */
export function getPresenceEndTime({ isConnected, lastActiveAt }: Participant): number {
  if (isConnected) return Infinity;
  return lastActiveAt ? Date.parse(lastActiveAt) + ACTIVE_WINDOW_MS : 0;
}

/** True when every other member who was present at the time of sending has read the message. */
export function isReadByAll({ participants = [] }: Conversation, { senderId, sequence }: Message): boolean {
  const recipients = participants.filter(
    ({ userId, joinedSequence }) => userId !== senderId && joinedSequence < sequence,
  );
  return recipients.length > 0 && recipients.every(({ lastReadSequence }) => lastReadSequence >= sequence);
}
