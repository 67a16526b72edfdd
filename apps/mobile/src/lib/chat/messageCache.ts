import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import type { Conversation, Message, Page, UserSummary } from '@tiebeam/contracts';
import type { SentEntry } from '../../types/outbox';
import { MESSAGE_PAGE_SIZE } from '../api/chat';
import { mapPagedItems, type PagedData } from '../queryData';
import { chatKeys } from '../queryKeys/chat';
import { refreshQueries, updateQueries } from './queryUpdates';

/** Pages and their items are newest first. */
export type MessageHistory = PagedData<Message>;

const RETAINED_PAGE_COUNT = 2;
const EMPTY_PAGE: Page<Message> = { items: [], nextCursor: null };
const EMPTY_HISTORY: MessageHistory = { pages: [EMPTY_PAGE], pageParams: [null] };

export function listMessages(history: MessageHistory | undefined): Message[] {
  return history?.pages.flatMap((page) => page.items) ?? [];
}

function getNewestSequence(history: MessageHistory): number {
  return history.pages[0]?.items[0]?.sequence ?? 0;
}

function addToNewestPage(history: MessageHistory, messages: Message[]): MessageHistory {
  const [newestPage = EMPTY_PAGE, ...olderPages] = history.pages;
  const items = [...messages, ...newestPage.items].sort((first, second) => second.sequence - first.sequence);
  return { ...history, pages: [{ ...newestPage, items }, ...olderPages] };
}

/**
 * Merges a fetch result with what the socket delivered while the request was in flight: newer messages
 * and deletions. An unchanged message keeps its identity, so its row does not render again.
 */
export function mergeHistories(cachedHistory: MessageHistory | undefined, nextHistory: MessageHistory): MessageHistory {
  const cachedMessages = listMessages(cachedHistory);
  const cachedMessagesById = new Map(cachedMessages.map((message) => [message.id, message]));
  const mergedHistory = mapPagedItems(nextHistory, (message) => {
    const cachedMessage = cachedMessagesById.get(message.id);
    return cachedMessage?.deletedAt ? cachedMessage : replaceEqualDeep(cachedMessage, message);
  });
  const newerMessages = cachedMessages.filter((message) => message.sequence > getNewestSequence(nextHistory));
  return addToNewestPage(mergedHistory ?? nextHistory, newerMessages);
}

/** Adds a message unless it is cached. A gap in `sequence` means that an event was missed, and reloads the history. */
export function insertMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = chatKeys.getMessagesKey(message.conversationId);
  const history = queryClient.getQueryData<MessageHistory>(queryKey) ?? EMPTY_HISTORY;
  if (listMessages(history).some(({ id }) => id === message.id)) return;

  queryClient.setQueryData(queryKey, addToNewestPage(history, [message]));
  const hasGap = message.sequence > getNewestSequence(history) + 1;
  const hasUnresolvedReference = message.refId !== null && message.reference === null;
  if (hasGap || hasUnresolvedReference) void refreshQueries(queryClient, queryKey);
}

/** Considers only the unread messages that fit in the newest page. */
export function hasUncachedUnreadMessages(
  queryClient: QueryClient,
  { id, lastMessage, unreadCount }: Conversation,
): boolean {
  if (!lastMessage || unreadCount === 0) return false;
  const expectedCount = Math.min(unreadCount, MESSAGE_PAGE_SIZE);
  const cachedMessages = listMessages(queryClient.getQueryData<MessageHistory>(chatKeys.getMessagesKey(id)));
  const cachedCount = cachedMessages.filter(({ sequence }) => sequence > lastMessage.sequence - expectedCount).length;
  return cachedCount < expectedCount;
}

export function replaceMessage(queryClient: QueryClient, updatedMessage: Message): void {
  updateQueries<MessageHistory>(queryClient, chatKeys.getMessagesKey(updatedMessage.conversationId), (history) =>
    mapPagedItems(history, (message) => (message.id === updatedMessage.id ? updatedMessage : message)),
  );
}

export function dropOlderPages(queryClient: QueryClient, conversationId: string): void {
  updateQueries<MessageHistory>(queryClient, chatKeys.getMessagesKey(conversationId), ({ pages, pageParams }) => ({
    pages: pages.slice(0, RETAINED_PAGE_COUNT),
    pageParams: pageParams.slice(0, RETAINED_PAGE_COUNT),
  }));
}

/** The sending socket gets only an `ack`, so the app builds its own copy of the message. */
export function buildSentMessage(entry: SentEntry, sender: UserSummary): Message {
  return {
    ...entry.ack,
    conversationId: entry.conversationId,
    senderId: sender.userId,
    senderName: sender.displayName,
    clientId: entry.clientId,
    kind: entry.kind,
    body: entry.body ?? null,
    mediaKey: entry.media?.key ?? null,
    media: entry.media ?? null,
    refId: entry.refId ?? null,
    reference: null,
    replyToId: entry.replyTo?.id ?? null,
    replyTo: entry.replyTo ?? null,
    status: 'sent',
    deletedAt: null,
  };
}
