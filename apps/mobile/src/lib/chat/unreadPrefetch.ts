import { InfiniteQueryObserver, notifyManager } from '@tanstack/react-query';
import type { Unsubscribe } from '../../types/adapters';
import type { Session } from '../session';
import { buildConversationListOptions, buildMessageHistoryOptions } from './chatQueries';
import { listCachedConversations } from './conversationCache';
import { hasUncachedUnreadMessages } from './messageCache';

const MAX_CONVERSATION_COUNT = 10;

/** Keeps the conversation list and its unread messages loaded, so they can be read after the signal drops. */
export function startUnreadPrefetch({ api, queryClient }: Session): Unsubscribe {
  function prefetchUnreadMessages(): void {
    const conversations = listCachedConversations(queryClient)
      .filter((conversation) => hasUncachedUnreadMessages(queryClient, conversation))
      .slice(0, MAX_CONVERSATION_COUNT);
    for (const { id } of conversations) void queryClient.prefetchInfiniteQuery(buildMessageHistoryOptions(api, id));
  }

  const listObserver = new InfiniteQueryObserver(queryClient, {
    ...buildConversationListOptions(api, ''),
    notifyOnChangeProps: ['dataUpdatedAt'],
  });
  // batchCalls defers the check until a socket event has updated the history as well as the list.
  return listObserver.subscribe(notifyManager.batchCalls(prefetchUnreadMessages));
}
