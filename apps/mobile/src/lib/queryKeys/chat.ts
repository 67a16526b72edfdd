export const chatKeys = {
  /** The prefix of every chat query. */
  all: ['chat'],
  /** The prefix of the conversation list and its searches. */
  lists: ['chat', 'list'],
  getListKey: (query: string): string[] => ['chat', 'list', query],
  unreadCount: ['chat', 'unreadCount'],
  /** The prefix of every conversation's details. */
  details: ['chat', 'detail'],
  getDetailKey: (conversationId: string): string[] => ['chat', 'detail', conversationId],
  getMessagesKey: (conversationId: string): string[] => ['chat', 'messages', conversationId],
};
