import type { Conversation, Message } from '@tiebeam/contracts';
import { useState } from 'react';
import { findParticipant } from '../lib/chat/conversations';
import { useSession } from '../state/SessionContext';

function getLastReadSequence(conversation: Conversation, userId: string): number {
  const participant = findParticipant(conversation, userId);
  if (participant) return participant.lastReadSequence;
  // The list's copy of a group has no participants.
  return (conversation.lastMessage?.sequence ?? 0) - conversation.unreadCount;
}

/** Returns the oldest of `messages`, given newest first, that was unread when the chat opened. */
export function useFirstUnreadMessageId(conversation: Conversation, messages: Message[]): string | undefined {
  const { userId } = useSession();
  const [openingTime] = useState(Date.now);
  const [initialReadSequence] = useState(() => getLastReadSequence(conversation, userId));

  return messages.findLast(
    ({ sequence, senderId, createdAt }) =>
      sequence > initialReadSequence && senderId !== userId && Date.parse(createdAt) < openingTime,
  )?.id;
}
