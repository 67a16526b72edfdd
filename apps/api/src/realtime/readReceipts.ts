import { advanceReadMarkers } from '../db/readMarkers';
import { BatchQueue } from '../lib/BatchQueue';
import { createMessageNotFoundError } from '../services/messages';
import type { ServerContext } from '../types/context';
import type { Connection } from './Connection';

export type ReadReport = { connection: Connection; conversationId: string; messageId: string };

/** Reads are batched because every member of a group reports the same message at about the same time. */
export function createReadQueue({ pool }: ServerContext): BatchQueue<ReadReport> {
  return new BatchQueue(async (reports) => {
    const markers = reports.map(({ connection, conversationId, messageId }) => ({
      conversationId,
      messageId,
      userId: connection.userId,
      connectionId: connection.id,
    }));
    const refusedIndexes = await advanceReadMarkers(pool, markers);
    for (const [index, { connection, conversationId }] of reports.entries()) {
      if (refusedIndexes.includes(index)) connection.sendError(createMessageNotFoundError());
      else connection.sendEvent({ type: 'readAck', conversationId });
    }
  });
}
