import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Message } from '@tiebeam/contracts';
import { useEffect } from 'react';
import { deleteMessage, fetchMessagePage } from '../lib/api/chat';
import { dropOlderPages, mergeHistories, type MessageHistory } from '../lib/chat/messageCache';
import { LIVE_QUERY_OPTIONS, refreshQueries } from '../lib/chat/queryUpdates';
import { chatKeys } from '../lib/queryKeys/chat';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export function useMessages(conversationId: string): PagedQuery<Message> {
  const { api, queryClient } = useSession();

  // A catch-up reloads every cached page, which keeps the scroll position in an open chat. A closed one needs fewer.
  useEffect(() => (): void => dropOlderPages(queryClient, conversationId), [queryClient, conversationId]);

  return usePagedQuery(
    chatKeys.getMessagesKey(conversationId),
    (cursor) => fetchMessagePage(api, conversationId, cursor),
    {
      ...LIVE_QUERY_OPTIONS,
      structuralSharing: (cachedHistory, nextHistory) =>
        mergeHistories(cachedHistory as MessageHistory | undefined, nextHistory as MessageHistory),
    },
  );
}

export function useDeleteMessage(): UseMutationResult<void, Error, Message> {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: (message) => deleteMessage(api, message.id),
    onSuccess: (_result, message) => void refreshQueries(queryClient, chatKeys.getMessagesKey(message.conversationId)),
    onError: showError,
  });
}
