import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Message } from '@tiebeam/contracts';
import { useEffect } from 'react';
import { deleteMessage } from '../lib/api/chat';
import { buildMessageHistoryOptions } from '../lib/chat/chatQueries';
import { dropOlderPages } from '../lib/chat/messageCache';
import { refreshQueries } from '../lib/chat/queryUpdates';
import { chatKeys } from '../lib/queryKeys/chat';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { PagedQuery } from './usePagedQuery';

export function useMessages(conversationId: string): PagedQuery<Message> {
  const { api, queryClient } = useSession();

  // A catch-up reloads every cached page, which keeps the scroll position in an open chat. A closed one needs fewer.
  useEffect(() => (): void => dropOlderPages(queryClient, conversationId), [queryClient, conversationId]);

  return useInfiniteQuery(buildMessageHistoryOptions(api, conversationId));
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
