import type { Media, Message, MessageKind, QuotedMessage } from '@tiebeam/contracts';

// These types are a stored format that every later release must read. Add only optional fields.

/** A file in the document directory. */
export type OutboxAttachment = Omit<Media, 'key' | 'contentType'> & { storedName: string };

export type OutgoingMessage = {
  conversationId: string;
  kind: MessageKind;
  body?: string;
  refId?: string;
  replyTo?: QuotedMessage;
  attachment?: OutboxAttachment;
};

export type OutboxEntry = OutgoingMessage & {
  clientId: string;
  /** Orders the entries. The phone's clock cannot, because it can be set back. */
  position: number;
  queuedAt: string;
  /** The number of timeouts and retryable errors. */
  failureCount: number;
  /** The reason for a non-retryable error, in the user's words. */
  rejectionMessage?: string;
  /** The uploaded copy of `attachment`. */
  media?: Media;
};

export type SentEntry = OutboxEntry & { ack: Pick<Message, 'id' | 'sequence' | 'createdAt'> };

/** Holds one JSON value for each entry. */
export type OutboxStorage = {
  readValues(): Promise<string[]>;
  writeValue(clientId: string, json: string): Promise<void>;
  deleteValue(clientId: string): Promise<void>;
};
