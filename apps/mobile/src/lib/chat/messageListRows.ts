import type { Conversation, Message } from '@tiebeam/contracts';
import type { OutboxEntry } from '../../types/outbox';
import { formatDayHeading } from './chatFormatting';
import { findParticipant, isReadByAll } from './conversations';

type StoredMessageContent = { message: Message; isRead: boolean; showsSenderName: boolean };

/** `dayLabel` is null unless the row is the first of its day. */
export type RowContent = (StoredMessageContent | { entry: OutboxEntry }) & {
  dayLabel: string | null;
  isFirstUnread?: boolean;
};

/** `key` stays the same when an outbox entry becomes a message. */
export type MessageListRow = RowContent & { key: string };

function buildDayLabel(previousTime: string | undefined, time: string): string | null {
  const isSameDay = previousTime && new Date(previousTime).toDateString() === new Date(time).toDateString();
  return isSameDay ? null : formatDayHeading(time);
}

/** Returns the rows of a chat, oldest first: the server's `messages`, given newest first, then the unsent `entries`. */
export function buildMessageListRows(
  conversation: Conversation,
  messages: Message[],
  entries: OutboxEntry[],
  ownUserId: string,
  firstUnreadId?: string,
): MessageListRow[] {
  // The cache can still hold messages from an earlier membership of the group.
  const joinedSequence = findParticipant(conversation, ownUserId)?.joinedSequence ?? 0;
  const visibleMessages = messages.filter((message) => message.sequence > joinedSequence).reverse();

  const rows = visibleMessages.map((message, index): MessageListRow => {
    const previousMessage = visibleMessages[index - 1];
    const isOwn = message.senderId === ownUserId;
    const dayLabel = buildDayLabel(previousMessage?.createdAt, message.createdAt);
    const hasNewSender = dayLabel !== null || previousMessage?.senderId !== message.senderId;
    return {
      key: isOwn ? `own:${message.clientId}` : message.id,
      dayLabel,
      isFirstUnread: message.id === firstUnreadId,
      message,
      isRead: isOwn && isReadByAll(conversation, message),
      showsSenderName: conversation.kind === 'group' && !isOwn && hasNewSender,
    };
  });

  // After a lost `ack`, the history can hold a message that the outbox holds too.
  const messageKeys = new Set(rows.map((row) => row.key));
  let previousTime = visibleMessages.at(-1)?.createdAt;
  for (const entry of entries) {
    const key = `own:${entry.clientId}`;
    if (entry.conversationId !== conversation.id || messageKeys.has(key)) continue;
    rows.push({ key, dayLabel: buildDayLabel(previousTime, entry.queuedAt), entry });
    previousTime = entry.queuedAt;
  }
  return rows;
}
