import type { Message } from '@tiebeam/contracts';
import type { ChatConnection } from './connection';
import { createThrottle } from './throttle';

const READ_INTERVAL_MS = 1000;

/** Tells the server what the user is viewing and has read, and repeats it after a reconnection. */
export type ReadTracker = {
  /** Suppresses the conversation's pushes until the returned function is called. */
  startViewing(conversationId: string): () => void;
  reportRead(message: Pick<Message, 'id' | 'conversationId'>): void;
};

export function createReadTracker(connection: ChatConnection, closeSignal: AbortSignal): ReadTracker {
  const runThrottled = createThrottle(READ_INTERVAL_MS, closeSignal);
  const unsentMessageIds = new Map<string, string>();
  // The last one is on top: the chat sheet can open over a Chat screen.
  const viewedConversationIds: string[] = [];

  function sendViewing(): void {
    connection.sendEvent({ type: 'viewing', conversationId: viewedConversationIds.at(-1) ?? null });
  }

  function scheduleRead(conversationId: string, messageId: string): void {
    unsentMessageIds.set(conversationId, messageId);
    runThrottled(conversationId, () => {
      if (!connection.isReady()) return;
      unsentMessageIds.delete(conversationId);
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
