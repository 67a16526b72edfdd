import type { QueryKey, UseInfiniteQueryOptions } from '@tanstack/react-query';
import type { Conversation, Message, Page } from '@tiebeam/contracts';
import { fetchConversationPage, fetchMessagePage } from '../api/chat';
import type { HttpClient } from '../api/client';
import type { Cursor, PagedData } from '../queryData';
import { chatKeys } from '../queryKeys/chat';
import { mergeHistories, type MessageHistory } from './messageCache';
import { LIVE_QUERY_OPTIONS } from './queryUpdates';

type PagedQueryOptions<Item> = UseInfiniteQueryOptions<Page<Item>, Error, PagedData<Item>, QueryKey, Cursor>;

const PAGING_OPTIONS = { initialPageParam: null, getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor };

export function buildConversationListOptions(api: HttpClient, query: string): PagedQueryOptions<Conversation> {
  return {
    ...LIVE_QUERY_OPTIONS,
    ...PAGING_OPTIONS,
    queryKey: chatKeys.getListKey(query),
    queryFn: ({ pageParam }) => fetchConversationPage(api, query, pageParam),
  };
}

export function buildMessageHistoryOptions(api: HttpClient, conversationId: string): PagedQueryOptions<Message> {
  return {
    ...LIVE_QUERY_OPTIONS,
    ...PAGING_OPTIONS,
    queryKey: chatKeys.getMessagesKey(conversationId),
    queryFn: ({ pageParam }) => fetchMessagePage(api, conversationId, pageParam),
    structuralSharing: (cachedHistory, nextHistory) =>
      mergeHistories(cachedHistory as MessageHistory | undefined, nextHistory as MessageHistory),
  };
}
