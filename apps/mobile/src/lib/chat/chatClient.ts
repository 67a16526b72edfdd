import { onlineManager } from '@tanstack/react-query';
import { REALTIME_PATH, type Account } from '@tiebeam/contracts';
import { AppState } from 'react-native';
import type { AppAdapters } from '../../types/adapters';
import type { SentEntry } from '../../types/outbox';
import { portfolioKeys } from '../queryKeys/portfolio';
import type { Session } from '../session';
import { generateUuid } from '../uuid';
import { startCacheSync } from './cacheSync';
import { createChatConnection, type ChatConnection } from './connection';
import { buildSentMessage } from './messageCache';
import { createMessageDrafts, type MessageDrafts } from './messageDrafts';
import { createOutbox, type Outbox } from './outbox';
import { createOutboxStorage } from './outboxStorage';
import { createReadTracker, type ReadTracker } from './readTracker';
import { createTypingTracker, type TypingTracker } from './typingTracker';

export type ChatClient = {
  connection: ChatConnection;
  outbox: Outbox;
  messageDrafts: MessageDrafts;
  readTracker: ReadTracker;
  typingTracker: TypingTracker;
};

/** Builds the chat modules of one session. They stop when it closes. */
export function createChatClient({ serverUrl, openSocket, fileStorage }: AppAdapters, session: Session): ChatClient {
  const { userId, token, queryClient, transfers, closeSignal } = session;
  const connection = createChatConnection({
    openSocket: (handlers) => openSocket(serverUrl.replace(/^http/, 'ws') + REALTIME_PATH, token, handlers),
    // The 401 that answers this request ends the session.
    onUnauthorized: () => void queryClient.invalidateQueries({ queryKey: portfolioKeys.account }),
  });
  const cacheSync = startCacheSync({ connection, queryClient, userId, closeSignal });

  function cacheSentMessage(entry: SentEntry): void {
    const profile = queryClient.getQueryData<Account>(portfolioKeys.account)?.profile;
    if (profile) cacheSync.addMessage(buildSentMessage(entry, profile));
  }

  const outbox = createOutbox({
    connection,
    closeSignal,
    storage: createOutboxStorage(userId),
    generateId: generateUuid,
    uploadAttachment: ({ storedName, kind, name }, options) =>
      transfers.uploadMedia({ uri: fileStorage.getFileUri(storedName), kind, name: name ?? undefined }, options),
    deleteFile: fileStorage.deleteFile,
    onSent: cacheSentMessage,
  });

  return {
    connection,
    outbox,
    messageDrafts: createMessageDrafts(session.drafts, outbox),
    readTracker: createReadTracker(connection, closeSignal),
    typingTracker: createTypingTracker(connection),
  };
}

/** Keeps the connection open while the phone is online and the app is in the foreground. Returns a function that closes it. */
export function connectWhileInForeground(connection: ChatConnection): () => void {
  function updateConnection(): void {
    // iOS reports "inactive" for brief interruptions, which leave the socket working.
    if (onlineManager.isOnline() && AppState.currentState !== 'background') connection.start();
    else connection.stop();
  }

  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const appStateSubscription = AppState.addEventListener('change', updateConnection);
  updateConnection();

  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    connection.stop();
  };
}
