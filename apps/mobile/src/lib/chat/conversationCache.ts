import type { QueryClient } from '@tanstack/react-query';
import type { Conversation, ConversationDetail, Message, Participant } from '@tiebeam/contracts';
import { mapPagedItems, type PagedData } from '../queryData';
import { chatKeys } from '../queryKeys/chat';
import { findParticipant, hasMatchingName } from './conversations';
import { refreshQueries, updateQueries } from './queryUpdates';

type ConversationUpdate = (conversation: Conversation) => Partial<Conversation>;

/** Applies `getChanges` to every cached copy, in the lists and the details, of the matching conversations. */
function updateConversations(
  queryClient: QueryClient,
  isMatch: (conversation: Conversation) => boolean,
  getChanges: ConversationUpdate,
): void {
  function applyChanges(conversation: Conversation): Conversation {
    return isMatch(conversation) ? { ...conversation, ...getChanges(conversation) } : conversation;
  }
  updateQueries<Conversation>(queryClient, chatKeys.details, applyChanges);
  updateQueries<PagedData<Conversation>>(queryClient, chatKeys.lists, (list) => mapPagedItems(list, applyChanges));
}

export function updateConversation(
  queryClient: QueryClient,
  conversationId: string,
  getChanges: ConversationUpdate,
): void {
  updateConversations(queryClient, ({ id }) => id === conversationId, getChanges);
}

function updateParticipant(
  { participants }: Conversation,
  userId: string,
  changes: Partial<Participant>,
): Partial<Conversation> {
  return {
    participants: participants?.map((participant) =>
      participant.userId === userId ? { ...participant, ...changes } : participant,
    ),
  };
}

export function updatePresence(
  queryClient: QueryClient,
  { userId, isConnected, lastActiveAt }: Pick<Participant, 'userId' | 'isConnected' | 'lastActiveAt'>,
): void {
  updateConversations(
    queryClient,
    (conversation) => findParticipant(conversation, userId) !== undefined,
    (conversation) => updateParticipant(conversation, userId, { isConnected, lastActiveAt }),
  );
}

export function advanceReadMarker(
  queryClient: QueryClient,
  { conversationId, userId, sequence }: { conversationId: string; userId: string; sequence: number },
): void {
  updateConversation(queryClient, conversationId, (conversation) => {
    const lastReadSequence = Math.max(sequence, findParticipant(conversation, userId)?.lastReadSequence ?? 0);
    return updateParticipant(conversation, userId, { lastReadSequence });
  });
}

export function updateLastMessage(queryClient: QueryClient, message: Message, isUnread: boolean): void {
  updateConversation(queryClient, message.conversationId, ({ lastMessage, unreadCount }) => {
    if (lastMessage && lastMessage.sequence >= message.sequence) return {};
    return { lastMessage: message, lastMessageAt: message.createdAt, unreadCount: unreadCount + (isUnread ? 1 : 0) };
  });
}

export function clearUnreadCount(queryClient: QueryClient, conversationId: string): void {
  // The list is refetched together with the total, whereas the details of a closed chat are not.
  const conversation =
    findListedConversation(queryClient, conversationId) ??
    queryClient.getQueryData<Conversation>(chatKeys.getDetailKey(conversationId));
  const clearedCount = conversation?.unreadCount ?? 0;
  updateConversation(queryClient, conversationId, () => ({ unreadCount: 0 }));
  updateQueries<number>(queryClient, chatKeys.unreadCount, (totalCount) => Math.max(totalCount - clearedCount, 0));
}

/** Stores the response to a request that created or changed the conversation. */
export function storeConversation(queryClient: QueryClient, conversation: ConversationDetail): void {
  queryClient.setQueryData(chatKeys.getDetailKey(conversation.id), conversation);
  void refreshQueries(queryClient, chatKeys.lists);
}

export function listCachedConversations(queryClient: QueryClient): Conversation[] {
  const list = queryClient.getQueryData<PagedData<Conversation>>(chatKeys.getListKey(''));
  return list?.pages.flatMap((page) => page.items) ?? [];
}

export function findListedConversation(queryClient: QueryClient, conversationId: string): Conversation | undefined {
  return listCachedConversations(queryClient).find(({ id }) => id === conversationId);
}

export function searchCachedConversations(
  queryClient: QueryClient,
  query: string,
  ownUserId: string,
): PagedData<Conversation> {
  const items = listCachedConversations(queryClient).filter((conversation) =>
    hasMatchingName(conversation, query, ownUserId),
  );
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

export async function refreshInbox(queryClient: QueryClient): Promise<void> {
  await Promise.all([refreshQueries(queryClient, chatKeys.lists), refreshQueries(queryClient, chatKeys.unreadCount)]);
}
