import { z } from 'zod';
import { messageKindSchema, type Message } from './chat';
import { idSchema } from './common';
import { LIMITS } from './limits';
import { mediaKeySchema } from './media';
import { createLineSchema, createTextSchema } from './text';

export const REALTIME_PATH = '/realtime';
export const UNAUTHORIZED_CLOSE_CODE = 4401;
export const PING_INTERVAL_MS = 25_000;
export const SOCKET_SILENCE_TIMEOUT_MS = 60_000;

export const messageBodySchema = createTextSchema(LIMITS.messageLength);

const sendEventSchema = z.object({
  type: z.literal('send'),
  clientId: createLineSchema(LIMITS.nameLength).min(1, 'clientId is required.'),
  conversationId: idSchema,
  kind: messageKindSchema,
  body: messageBodySchema.nullish(),
  mediaKey: mediaKeySchema.nullish(),
  refId: idSchema.nullish(),
  replyToId: idSchema.nullish(),
});
export type SendEvent = z.infer<typeof sendEventSchema>;

export const clientEventSchema = z.discriminatedUnion('type', [
  sendEventSchema,
  z.object({ type: z.literal('read'), conversationId: idSchema, messageId: idSchema }),
  z.object({ type: z.literal('typing'), conversationId: idSchema }),
  z.object({ type: z.literal('viewing'), conversationId: idSchema.nullable() }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export type ServerEvent =
  | { type: 'ready' }
  | { type: 'ack'; clientId: string; id: string; status: 'sent'; sequence: number; createdAt: string }
  | { type: 'error'; code: string; message: string; clientId?: string; isRetryable: boolean }
  | { type: 'message'; message: Message }
  | { type: 'messageUpdated'; message: Message }
  | { type: 'read'; conversationId: string; userId: string; messageId: string; sequence: number }
  /** Follows the commit of the socket's own `read`, whether or not the marker advanced. */
  | { type: 'readAck'; conversationId: string }
  | { type: 'presence'; userId: string; isConnected: boolean; lastActiveAt: string }
  | { type: 'typing'; conversationId: string; userId: string }
  | { type: 'conversationChanged'; conversationId: string }
  | { type: 'pong' };
