import type { ReadMarker } from '../types/realtime';
import { buildMessageAccessCondition } from './chatVisibility';
import type { Queryable } from './pool';
import { REALTIME_CHANNEL } from './realtimeEvents';

const ADVANCE_READ_MARKERS = `
  WITH input AS (
    SELECT *
    FROM ROWS FROM (
      json_to_recordset($1) AS ("conversationId" bigint, "userId" bigint, "messageId" bigint, "connectionId" text)
    ) WITH ORDINALITY AS input (conversation_id, user_id, message_id, connection_id)
    -- Locking in key order prevents deadlocks between instances.
    ORDER BY conversation_id, user_id
  ),
  readable AS (
    SELECT input.*, target.*
    FROM input, LATERAL (
      SELECT messages.sequence, participants.last_read_sequence AS previous_sequence
      FROM participants
      JOIN messages ON messages.id = input.message_id
      WHERE participants.conversation_id = input.conversation_id AND participants.user_id = input.user_id
        AND messages.conversation_id = input.conversation_id AND messages.sequence > participants.joined_sequence
      FOR NO KEY UPDATE OF participants
    ) AS target
  ),
  newest AS (
    SELECT DISTINCT ON (conversation_id, user_id) * FROM readable ORDER BY conversation_id, user_id, sequence DESC
  ),
  advanced AS (
    UPDATE participants
    SET last_read_sequence = newest.sequence
    FROM newest
    WHERE participants.conversation_id = newest.conversation_id AND participants.user_id = newest.user_id
      AND newest.sequence > newest.previous_sequence
    RETURNING pg_notify('${REALTIME_CHANNEL}', json_build_object(
      'type', 'broadcast',
      'event', json_build_object(
        'type', 'read', 'conversationId', newest.conversation_id::text, 'userId', newest.user_id::text,
        'messageId', newest.message_id::text, 'sequence', newest.sequence
      ),
      'excludedConnectionId', newest.connection_id,
      'userIds', ARRAY(
        SELECT newest.user_id::text
        UNION
        SELECT sender_id::text
        FROM (
          SELECT conversation_id, sender_id, max(sequence) AS sequence
          FROM messages
          WHERE conversation_id = newest.conversation_id
            AND sequence > newest.previous_sequence AND sequence <= newest.sequence
          GROUP BY conversation_id, sender_id
        ) AS newly_read
        WHERE ${buildMessageAccessCondition('newly_read', 'newly_read.sender_id')}
      )
    )::text)
  )
  SELECT ordinality::integer - 1 AS index FROM input WHERE ordinality NOT IN (SELECT ordinality FROM readable)`;

/**
 * Advances the markers and publishes `read` to each reader and to the senders of the newly read messages.
 * Returns the indexes of the markers that name a message which their user cannot read.
 */
export async function advanceReadMarkers(client: Queryable, markers: ReadMarker[]): Promise<number[]> {
  const { rows } = await client.query<{ index: number }>({
    name: 'advanceReadMarkers',
    text: ADVANCE_READ_MARKERS,
    values: [JSON.stringify(markers)],
  });
  return rows.map((row) => row.index);
}
