import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { SharedKind } from '@tiebeam/contracts';
import { useChatClient } from '../state/ChatContext';
import { useOverlay } from '../state/OverlayContext';
import { useStartDirectChat } from './useConversations';

type Recipients = { conversationIds: string[]; userIds: string[] };

/** Queues one message for each recipient, and resolves to the ids of their conversations. */
export function useShareToChat(kind: SharedKind, refId: string): UseMutationResult<string[], Error, Recipients> {
  const { outbox } = useChatClient();
  const { showError } = useOverlay();
  const startDirectChat = useStartDirectChat();

  return useMutation({
    async mutationFn({ conversationIds, userIds }) {
      const directConversationIds = await Promise.all(userIds.map((userId) => startDirectChat.mutateAsync(userId)));
      const targetIds = [...new Set([...conversationIds, ...directConversationIds])];
      for (const conversationId of targetIds) await outbox.enqueueMessage({ conversationId, kind, refId });
      return targetIds;
    },
    onError: showError,
  });
}
