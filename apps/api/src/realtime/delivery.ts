import { listMessageViews } from '../db/messages';
import { BatchQueue } from '../lib/BatchQueue';
import { isPlainText } from '../services/messages';
import type { MessageView, RealtimeEvent } from '../types/realtime';
import type { RealtimeContext } from './context';
import { sendReply, type StoredSend } from './MessageWriter';

function buildPlainTextView({ input, result }: StoredSend): MessageView {
  return {
    viewerIds: result.participantIds,
    message: {
      id: result.id,
      conversationId: input.conversationId,
      sequence: result.sequence,
      senderId: input.senderId,
      senderName: result.senderName,
      clientId: input.clientId,
      kind: 'text',
      body: input.body ?? null,
      mediaKey: null,
      media: null,
      refId: null,
      reference: null,
      replyToId: null,
      replyTo: null,
      status: 'sent',
      createdAt: result.createdAt,
      deletedAt: null,
    },
  };
}

/** Plain text that this instance stored is delivered from memory; every other message is read from the database. */
async function deliverMessages(context: RealtimeContext, batchId: string, messageIds: string[]): Promise<void> {
  const localSends = await context.messageWriter.takeStoredSends(batchId);
  const views = localSends.filter((send) => isPlainText(send.input)).map(buildPlainTextView);
  if (views.length < messageIds.length) {
    const builtIds = new Set(views.map((view) => view.message.id));
    const remainingIds = messageIds.filter((id) => !builtIds.has(id));
    views.push(...(await listMessageViews(context.pool, remainingIds)));
    views.sort((first, second) => first.message.sequence - second.message.sequence);
  }

  const sendsByMessageId = new Map(localSends.map((send) => [send.result.id, send]));
  for (const { message, viewerIds } of views) {
    const send = sendsByMessageId.get(message.id);
    context.connections.broadcastEvent(viewerIds, { type: 'message', message }, send?.connection.id);
    if (send) sendReply(send, send.result);
  }
}

async function deliverEvent(context: RealtimeContext, event: RealtimeEvent): Promise<void> {
  const { connections, pool, presence } = context;
  switch (event.type) {
    case 'messagesStored':
      return deliverMessages(context, event.batchId, event.messageIds);
    case 'messageUpdated':
      for (const { message, viewerIds } of await listMessageViews(pool, [event.messageId])) {
        connections.broadcastEvent(viewerIds, { type: 'messageUpdated', message });
      }
      return;
    case 'broadcast':
      return connections.broadcastEvent(event.userIds, event.event, event.excludedConnectionId);
    case 'presenceChanged':
      for (const userId of event.userIds) presence.deliverPresence(userId);
      return;
    case 'sessionRevoked':
      return connections.closeRevokedConnections(event.userId, event.sessionId);
  }
}

/**
 * PostgreSQL sends notifications in commit order. Delivering them one at a time, this instance's own included,
 * gives every socket the messages of a conversation in sequence order.
 */
export function createDeliveryQueue(context: RealtimeContext): BatchQueue<RealtimeEvent> {
  return new BatchQueue(async (events) => {
    try {
      for (const event of events) await deliverEvent(context, event);
    } catch (error) {
      context.logger.error({ err: error }, 'Event delivery failed; closing sockets');
      context.messageWriter.discardUndeliveredBatches();
      context.connections.closeAllConnections();
    }
  });
}
