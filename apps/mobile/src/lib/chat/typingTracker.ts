import type { ChatConnection } from './connection';
import { createStore, type ReadableStore } from './store';
import { createTimerGroup } from './timers';

const REPORT_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

type TypingUser = { conversationId: string; userId: string | null };

export type TypingTracker = {
  typingUsers: ReadableStore<TypingUser[]>;
  /** Call it on each keystroke. */
  reportTyping(conversationId: string): void;
};

export function createTypingTracker(connection: ChatConnection): TypingTracker {
  const typingUsers = createStore<TypingUser[]>([]);
  const expiryTimers = createTimerGroup<TypingUser>();
  const reportTimers = createTimerGroup();

  function findTypingUser(conversationId: string, userId: string | null): TypingUser | undefined {
    return typingUsers.getState().find((user) => user.conversationId === conversationId && user.userId === userId);
  }

  function removeTypingUser(conversationId: string, userId: string | null): void {
    const removedUser = findTypingUser(conversationId, userId);
    if (!removedUser) return;
    expiryTimers.cancelTimer(removedUser);
    typingUsers.setState(typingUsers.getState().filter((user) => user !== removedUser));
  }

  function addTypingUser(conversationId: string, userId: string): void {
    const listedUser = findTypingUser(conversationId, userId);
    const user = listedUser ?? { conversationId, userId };
    expiryTimers.startTimer(user, TYPING_TIMEOUT_MS, () => removeTypingUser(conversationId, userId));
    if (!listedUser) typingUsers.setState([...typingUsers.getState(), user]);
  }

  connection.subscribe((event) => {
    if (event.type === 'typing') addTypingUser(event.conversationId, event.userId);
    if (event.type === 'message') removeTypingUser(event.message.conversationId, event.message.senderId);
    if (event.type === 'disconnected') {
      expiryTimers.cancelAllTimers();
      reportTimers.cancelAllTimers();
      typingUsers.setState([]);
    }
  });

  return {
    typingUsers,
    reportTyping(conversationId) {
      if (!connection.isReady() || reportTimers.isRunning(conversationId)) return;
      reportTimers.startTimer(conversationId, REPORT_INTERVAL_MS);
      connection.sendEvent({ type: 'typing', conversationId });
    },
  };
}
