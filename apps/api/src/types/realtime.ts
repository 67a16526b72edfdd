import type { Message, SendEvent, ServerEvent } from '@tiebeam/contracts';

/** What instances tell each other through NOTIFY. An event holds ids, never users' text. */
export type RealtimeEvent =
  | { type: 'messagesStored'; batchId: string; messageIds: string[] }
  | { type: 'messageUpdated'; messageId: string }
  | { type: 'broadcast'; userIds: string[]; event: ServerEvent; excludedConnectionId?: string }
  | { type: 'presenceChanged'; userIds: string[] }
  /** Without `sessionId`, every session of the user is revoked. */
  | { type: 'sessionRevoked'; userId: string; sessionId?: string };

export type MessageInput = Omit<SendEvent, 'type'> & { senderId: string };

/** `connectionId` identifies the socket that reported the read, which gets no receipt. */
export type ReadMarker = { conversationId: string; userId: string; messageId: string; connectionId?: string };

/** A message as each of `viewerIds` sees it. */
export type MessageView = { message: Message; viewerIds: string[] };
