import type { Conversation, Message } from '@tiebeam/contracts';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { advanceReadMarker, clearUnreadCount } from '../lib/chat/conversationCache';
import { findParticipant } from '../lib/chat/conversations';
import { useAdapters } from '../state/AdaptersContext';
import { useChatClient } from '../state/ChatContext';
import { useSession } from '../state/SessionContext';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks `messages`, given newest first, as read while the chat is visible and the app is in the foreground. */
export function useReadReceipts(conversation: Conversation, messages: Message[], isVisible: boolean): void {
  const { userId, queryClient } = useSession();
  const { readTracker } = useChatClient();
  const { pushNotifications } = useAdapters();
  const isViewing = useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active') && isVisible;
  const newestMessage = messages.find((message) => message.senderId !== userId) ?? messages.at(0);
  // After a lost `read` event, the catch-up restores the server's marker here, and the receipt is sent again.
  const lastReadSequence = findParticipant(conversation, userId)?.lastReadSequence ?? 0;

  useEffect(() => {
    if (!isViewing) return;
    void pushNotifications.dismissMessagePushes(conversation.id);
    return readTracker.startViewing(conversation.id);
  }, [isViewing, pushNotifications, readTracker, conversation.id]);

  useEffect(() => {
    if (!isViewing || !newestMessage || newestMessage.sequence <= lastReadSequence) return;
    const { conversationId, sequence } = newestMessage;
    readTracker.reportRead(newestMessage);
    advanceReadMarker(queryClient, { conversationId, userId, sequence });
    clearUnreadCount(queryClient, conversationId);
  }, [isViewing, newestMessage, lastReadSequence, readTracker, queryClient, userId]);
}
