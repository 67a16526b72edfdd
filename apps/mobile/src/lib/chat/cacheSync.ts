import type { QueryClient } from '@tanstack/react-query';
import type { Conversation, Message } from '@tiebeam/contracts';
import { chatKeys } from '../queryKeys/chat';
import type { ChatConnection, ConnectionEvent } from './connection';
import { advanceReadMarker, refreshInbox, updateLastMessage, updatePresence } from './conversationCache';
import { insertMessage, replaceMessage } from './messageCache';
import { refetchFailedQueries, refreshQueries } from './queryUpdates';
import { createThrottle } from './throttle';

// Keeps a busy group within the API's rate limit.
const INBOX_REFRESH_INTERVAL_MS = 1000;

type Options = { connection: ChatConnection; queryClient: QueryClient; userId: string; closeSignal: AbortSignal };

type CacheSync = { addMessage(message: Message): void };

/** Applies the server's events to the query cache, and catches up on every `ready`. */
export function startCacheSync({ connection, queryClient, userId, closeSignal }: Options): CacheSync {
  const runThrottled = createThrottle(INBOX_REFRESH_INTERVAL_MS, closeSignal);

  function scheduleInboxRefresh(): void {
    runThrottled('inbox', () => void refreshInbox(queryClient));
  }

  function refreshDetails(conversationId: string): void {
    void refreshQueries(queryClient, chatKeys.getDetailKey(conversationId));
    scheduleInboxRefresh();
  }

  function addMessage(message: Message): void {
    updateLastMessage(queryClient, message, message.senderId !== userId);
    insertMessage(queryClient, message);
    scheduleInboxRefresh();
  }

  function handleReadAck(conversationId: string): void {
    const details = queryClient.getQueryState<Conversation>(chatKeys.getDetailKey(conversationId));
    // A catch-up that overtakes the receipt brings back the old unread count.
    if (details?.fetchStatus === 'fetching' || details?.data?.unreadCount) refreshDetails(conversationId);
    else scheduleInboxRefresh();
  }

  function handleEvent(event: ConnectionEvent): void {
    switch (event.type) {
      case 'ready':
        void refreshQueries(queryClient, chatKeys.all);
        void refetchFailedQueries(queryClient);
        break;
      case 'message':
        addMessage(event.message);
        break;
      case 'messageUpdated':
        replaceMessage(queryClient, event.message);
        refreshDetails(event.message.conversationId);
        break;
      case 'read':
        advanceReadMarker(queryClient, event);
        if (event.userId === userId) refreshDetails(event.conversationId);
        break;
      case 'readAck':
        handleReadAck(event.conversationId);
        break;
      case 'presence':
        updatePresence(queryClient, event);
        break;
      case 'conversationChanged':
        refreshDetails(event.conversationId);
        void refreshQueries(queryClient, chatKeys.getMessagesKey(event.conversationId));
        break;
    }
  }

  connection.subscribe(handleEvent);
  return { addMessage };
}
