import { REALTIME_PATH, type Account } from '@tiebeam/contracts';
import type { AppAdapters } from '../../types/adapters';
import type { SentEntry } from '../../types/outbox';
import { portfolioKeys } from '../queryKeys/portfolio';
import type { Session } from '../session';
import { generateUuid } from '../uuid';
import { cacheUploadedPhoto } from './attachments';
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
    async uploadAttachment({ storedName, kind, name }, options) {
      const uri = fileStorage.getFileUri(storedName);
      const media = await transfers.uploadMedia({ uri, kind, name: name ?? undefined }, options);
      if (kind === 'photo') await cacheUploadedPhoto(uri, media.key);
      return media;
    },
    deleteFile: fileStorage.deleteFile,
    onSent: cacheSentMessage,
  });

  return {
    connection,
    outbox,
    messageDrafts: createMessageDrafts(session.drafts, outbox),
    readTracker: createReadTracker(connection, session.drafts, closeSignal),
    typingTracker: createTypingTracker(connection),
  };
}
