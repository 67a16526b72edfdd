import { randomUUID } from 'node:crypto';
import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';
import { LIMITS, REALTIME_PATH, type Message, type Page } from '@tiebeam/contracts';
import { WebSocket } from 'ws';
import { startCacheSync } from '../../../apps/mobile/src/lib/chat/cacheSync';
import { createChatConnection } from '../../../apps/mobile/src/lib/chat/connection';
import {
  buildSentMessage,
  listMessages,
  mergeHistories,
  type MessageHistory,
} from '../../../apps/mobile/src/lib/chat/messageCache';
import { createOutbox } from '../../../apps/mobile/src/lib/chat/outbox';
import { chatKeys } from '../../../apps/mobile/src/lib/queryKeys/chat';
import type { SocketHandlers } from '../../../apps/mobile/src/types/adapters';

const RETRY_DELAY_MS = 100;

type Options = { serverUrl: string; user: { id: string; token: string }; closeSignal: AbortSignal; onAck(): void };

function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    readValues: async () => [...values.values()],
    writeValue: async (clientId: string, json: string) => void values.set(clientId, json),
    deleteValue: async (clientId: string) => void values.delete(clientId),
  };
}

/** Runs the app's connection, outbox and message cache in Node until `closeSignal` aborts. Its backoff is shorter. */
export function startChatClient({ serverUrl, user, closeSignal, onAck }: Options) {
  const headers = { Authorization: `Bearer ${user.token}` };

  function openSocket({ onMessage, onClose }: SocketHandlers) {
    const webSocket = new WebSocket(serverUrl + REALTIME_PATH, { headers });
    webSocket.on('message', (data) => onMessage(String(data)));
    webSocket.on('close', onClose);
    webSocket.on('error', () => webSocket.terminate());
    return {
      send: (frame: string) => webSocket.send(frame),
      close: () => webSocket.removeAllListeners('message').removeAllListeners('close').terminate(),
    };
  }

  async function fetchMessagePage(conversationId: string, cursor: string | null) {
    const queryString = cursor ? `?cursor=${cursor}&limit=${LIMITS.maxPageSize}` : '';
    const url = `${serverUrl}/conversations/${conversationId}/messages${queryString}`;
    const response = await fetch(url, { headers });
    const body = await response.json();
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
    return body as Page<Message>;
  }

  const getRetryDelay = () => RETRY_DELAY_MS;
  const queryClient = new QueryClient();
  const connection = createChatConnection({
    openSocket,
    getRetryDelay,
    onUnauthorized() {
      throw new Error(`The server refused the valid token of user ${user.id}`);
    },
  });
  const cacheSync = startCacheSync({ connection, queryClient, userId: user.id, closeSignal });
  const outbox = createOutbox({
    connection,
    closeSignal,
    getRetryDelay,
    storage: createMemoryStorage(),
    generateId: randomUUID,
    uploadAttachment: () => Promise.reject(new Error('This client sends only text')),
    deleteFile() {},
    onSent(entry) {
      const sender = { userId: user.id, handle: '', displayName: '', avatarUrl: null };
      cacheSync.addMessage(buildSentMessage(entry, sender));
      onAck();
    },
  });
  connection.start();
  closeSignal.addEventListener('abort', connection.stop);

  /** Observes the conversation's messages, as its screen does. */
  function openConversation(conversationId: string) {
    const observer = new InfiniteQueryObserver(queryClient, {
      queryKey: chatKeys.getMessagesKey(conversationId),
      queryFn: ({ pageParam }) => fetchMessagePage(conversationId, pageParam),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      structuralSharing: (cached, next) => mergeHistories(cached as MessageHistory, next as MessageHistory),
      retry: () => !closeSignal.aborted,
      retryDelay: RETRY_DELAY_MS,
    });
    closeSignal.addEventListener(
      'abort',
      observer.subscribe(() => {}),
    );

    return {
      conversationId,
      userId: user.id,
      sendText: (body: string) => outbox.enqueueMessage({ conversationId, kind: 'text', body }),
      /** Newest first. */
      listMessages: () => listMessages(observer.getCurrentResult().data as MessageHistory),
      isFetching: () => observer.getCurrentResult().isFetching,
      /** Scrolls back to the first message. This repairs no gap in the pages that are already loaded. */
      async loadOlderPages() {
        while (observer.getCurrentResult().hasNextPage) await observer.fetchNextPage({ cancelRefetch: false });
      },
    };
  }

  return { openConversation };
}
