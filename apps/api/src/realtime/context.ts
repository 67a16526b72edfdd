import { createRealtimePool } from '../db/realtimePool';
import type { BatchQueue } from '../lib/BatchQueue';
import type { ServerContext } from '../types/context';
import { ConnectionRegistry } from './ConnectionRegistry';
import { MessageWriter } from './MessageWriter';
import { PresenceTracker } from './PresenceTracker';
import { createReadQueue, type ReadReport } from './readReceipts';

export type RealtimeContext = ServerContext & {
  connections: ConnectionRegistry;
  messageWriter: MessageWriter;
  presence: PresenceTracker;
  readQueue: BatchQueue<ReadReport>;
};

/** The returned context has its own `pool`, which the caller ends. */
export function createRealtimeContext(serverContext: ServerContext): RealtimeContext {
  const context = { ...serverContext, pool: createRealtimePool(serverContext.pool) };
  const connections = new ConnectionRegistry();
  return {
    ...context,
    connections,
    messageWriter: new MessageWriter(context),
    presence: new PresenceTracker(context, connections),
    readQueue: createReadQueue(context),
  };
}
