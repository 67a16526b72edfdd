import type { SharedKind } from '@tiebeam/contracts';
import { buildBlockCondition } from './visibility';

// The arguments other than `kind` are SQL expressions.

/** True when the viewer may read the `messages` row named `messageAlias`. */
export function buildMessageAccessCondition(messageAlias: string, viewerId: string): string {
  return `EXISTS (
    SELECT
    FROM participants AS reader
    WHERE reader.conversation_id = ${messageAlias}.conversation_id AND reader.user_id = ${viewerId}
      AND reader.joined_sequence < ${messageAlias}.sequence
  )`;
}

/** True when the owner of a post or project shared it in a message that the viewer may read. */
export function buildSharedByOwnerCondition(
  kind: SharedKind,
  refId: string,
  ownerId: string,
  viewerId: string,
): string {
  return `EXISTS (
    SELECT
    FROM messages AS sharing_message
    WHERE sharing_message.ref_id = ${refId} AND sharing_message.kind = '${kind}'
      AND sharing_message.sender_id = ${ownerId}
      AND ${buildMessageAccessCondition('sharing_message', viewerId)}
      AND NOT ${buildBlockCondition(ownerId, viewerId)}
  )`;
}

/** True for a direct conversation across a block or with a deleted user. `participantIds` is a bigint array. */
export function buildReadOnlyCondition(conversationKind: string, participantIds: string): string {
  // As a scalar subquery, the condition probes an index. Otherwise the planner may hash all blocks for each batch.
  const isBlocked = `(SELECT ${buildBlockCondition(`${participantIds}[1]`, `${participantIds}[2]`)})`;
  return `(${conversationKind} = 'direct' AND (cardinality(${participantIds}) < 2 OR ${isBlocked}))`;
}
