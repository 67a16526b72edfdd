import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Conversation, MuteDuration } from '@tiebeam/contracts';
import {
  createConversation,
  fetchConversation,
  fetchUnreadMessageCount,
  muteConversation,
  unmuteConversation,
} from '../lib/api/chat';
import { buildConversationListOptions } from '../lib/chat/chatQueries';
import {
  findListedConversation,
  listCachedConversations,
  searchCachedConversations,
  storeConversation,
  updateConversation,
} from '../lib/chat/conversationCache';
import { findPeer } from '../lib/chat/conversations';
import { LIVE_QUERY_OPTIONS } from '../lib/chat/queryUpdates';
import { UNPERSISTED_QUERY_OPTIONS } from '../lib/queryCache';
import { chatKeys } from '../lib/queryKeys/chat';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { useDebouncedValue } from './useDebouncedValue';
import type { PagedQuery } from './usePagedQuery';

/** The user's conversations whose name matches `typedQuery`, most recent first. */
export function useConversations(typedQuery: string): PagedQuery<Conversation> {
  const { api, queryClient, userId } = useSession();
  const query = useDebouncedValue(typedQuery.trim());
  return useInfiniteQuery({
    ...buildConversationListOptions(api, query),
    ...(query && UNPERSISTED_QUERY_OPTIONS),
    // The cached matches show at once. Unlike placeholder data, they stay when the request fails.
    initialData: () => (query ? searchCachedConversations(queryClient, query, userId) : undefined),
  });
}

export function useUnreadMessageCount(): number {
  const { api } = useSession();
  return useQuery({ queryKey: chatKeys.unreadCount, queryFn: () => fetchUnreadMessageCount(api) }).data ?? 0;
}

/** Starts from the list's copy, so a chat opens offline. That copy of a group has no `participants`. */
export function useConversation(conversationId: string): UseQueryResult<Conversation> {
  const { api, queryClient } = useSession();
  return useQuery<Conversation>({
    ...LIVE_QUERY_OPTIONS,
    queryKey: chatKeys.getDetailKey(conversationId),
    queryFn: () => fetchConversation(api, conversationId),
    initialData: () => findListedConversation(queryClient, conversationId),
  });
}

/** Resolves to the id of the direct conversation with a user. A cached conversation is found offline too. */
export function useStartDirectChat(): UseMutationResult<string, Error, string> {
  const { api, queryClient, userId } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    async mutationFn(peerId) {
      const listedConversation = listCachedConversations(queryClient).find(
        (conversation) => findPeer(conversation, userId)?.userId === peerId,
      );
      if (listedConversation) return listedConversation.id;
      const conversation = await createConversation(api, { kind: 'direct', userIds: [peerId] });
      storeConversation(queryClient, conversation);
      return conversation.id;
    },
    onError: showError,
  });
}

/** A duration of null unmutes. */
export function useSetMute(conversationId: string): UseMutationResult<string | null, Error, MuteDuration | null> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    async mutationFn(duration) {
      if (duration) return (await muteConversation(api, conversationId, duration)).mutedUntil;
      await unmuteConversation(api, conversationId);
      return null;
    },
    onSuccess: (mutedUntil) => updateConversation(queryClient, conversationId, () => ({ mutedUntil })),
    onError: showError,
  });
}
