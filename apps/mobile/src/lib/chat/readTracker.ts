import type { Message } from '@tiebeam/contracts';
import type { DraftStore } from '../drafts';
import type { ChatConnection } from './connection';
import { createThrottle } from './throttle';

const READ_INTERVAL_MS = 1000;
const DRAFT_NAME = 'unsentReadReceipts';

type UnsentReceipt = [conversationId: string, messageId: string];

/** Tells the server what the user is viewing and has read, also when the reading preceded a reconnection or a restart. */
export type ReadTracker = {
  /** Suppresses the conversation's pushes until the returned function is called. */
  startViewing(conversationId: string): () => void;
  reportRead(message: Pick<Message, 'id' | 'conversationId'>): void;
};

export function createReadTracker(
  connection: ChatConnection,
  drafts: DraftStore,
  closeSignal: AbortSignal,
): ReadTracker {
  const runThrottled = createThrottle(READ_INTERVAL_MS, closeSignal);
  const unsentMessageIds = new Map(drafts.readDraft<UnsentReceipt[]>(DRAFT_NAME));
  // The last one is on top: the chat sheet can open over a Chat screen.
  const viewedConversationIds: string[] = [];

  function sendViewing(): void {
    connection.sendEvent({ type: 'viewing', conversationId: viewedConversationIds.at(-1) ?? null });
  }

  function persistUnsentReceipts(): void {
    // A failed write only leaves the chat unread after a restart.
    if (!closeSignal.aborted) drafts.writeDraft(DRAFT_NAME, [...unsentMessageIds]).catch(() => undefined);
  }

  function scheduleRead(conversationId: string, messageId: string): void {
    unsentMessageIds.set(conversationId, messageId);
    persistUnsentReceipts();
    runThrottled(conversationId, () => {
      if (!connection.isReady()) return;
      unsentMessageIds.delete(conversationId);
      persistUnsentReceipts();
      connection.sendEvent({ type: 'read', conversationId, messageId });
    });
  }

  connection.subscribe((event) => {
    if (event.type !== 'ready') return;
    if (viewedConversationIds.length > 0) sendViewing();
    for (const [conversationId, messageId] of [...unsentMessageIds]) scheduleRead(conversationId, messageId);
  });

  return {
    startViewing(conversationId) {
      viewedConversationIds.push(conversationId);
      sendViewing();
      return () => {
        viewedConversationIds.splice(viewedConversationIds.indexOf(conversationId), 1);
        sendViewing();
      };
    },
    reportRead: (message) => scheduleRead(message.conversationId, message.id),
  };
}
