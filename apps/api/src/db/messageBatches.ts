import type { MessageInput } from '../types/realtime';
import { buildReadOnlyCondition } from './chatVisibility';
import type { Queryable } from './pool';
import { REALTIME_CHANNEL } from './realtimeEvents';

export type AcceptedSend = {
  outcome: 'stored' | 'duplicate';
  id: string;
  sequence: number;
  createdAt: string;
  senderName: string;
  participantIds: string[];
};

export type SendResult = AcceptedSend | { outcome: 'notParticipant' } | { outcome: 'readOnly' };

const INSERT_MESSAGE_BATCH = `
  WITH input AS (
    SELECT *
    FROM ROWS FROM (
      json_to_recordset($1) AS ("conversationId" bigint, "senderId" bigint, "clientId" text, kind text, body text,
                                "mediaKey" uuid, "refId" bigint, "replyToId" bigint)
    ) WITH ORDINALITY AS input (conversation_id, sender_id, client_id, kind, body, media_key, ref_id, reply_to_id)
    -- Account deletion also locks a profile before its conversations.
    LEFT JOIN LATERAL (
      SELECT display_name AS sender_name FROM profiles WHERE user_id = input.sender_id FOR KEY SHARE
    ) AS sender ON true
  ),
  -- Locking in id order prevents deadlocks between instances.
  locked AS MATERIALIZED (
    SELECT *
    FROM (SELECT DISTINCT conversation_id FROM input ORDER BY conversation_id) AS target,
      lock_conversation(conversation_id)
  ),
  checked AS (
    SELECT input.*, locked.last_sequence, locked.participant_ids,
      original.id AS original_id, original.sequence AS original_sequence, original.created_at AS original_created_at,
      CASE
        WHEN original.id IS NOT NULL THEN 'duplicate'
        WHEN input.sender_id <> ALL (locked.participant_ids) THEN 'notParticipant'
        WHEN ${buildReadOnlyCondition('locked.kind', 'locked.participant_ids')} THEN 'readOnly'
        ELSE 'stored'
      END AS outcome
    FROM input
    JOIN locked USING (conversation_id)
    -- LIMIT keeps this lookup one index probe per input row, whatever the table statistics say.
    LEFT JOIN LATERAL (
      SELECT * FROM messages WHERE sender_id = input.sender_id AND client_id = input.client_id LIMIT 1
    ) AS original ON true
  ),
  inserted AS (
    INSERT INTO messages (conversation_id, sender_id, client_id, kind, body, media_key, ref_id, reply_to_id,
                          created_at, sequence)
    SELECT conversation_id, sender_id, client_id, kind, nullif(body, ''), media_key, ref_id, reply_to_id,
      $2, last_sequence + row_number() OVER (PARTITION BY conversation_id ORDER BY ordinality)
    FROM checked
    WHERE outcome = 'stored'
    RETURNING id, conversation_id, sender_id, client_id, sequence
  ),
  advanced AS (
    UPDATE conversations
    SET last_sequence = newest.sequence, last_message_at = $2
    FROM (SELECT conversation_id, max(sequence) AS sequence FROM inserted GROUP BY conversation_id) AS newest
    WHERE conversations.id = newest.conversation_id
  ),
  results AS (
    SELECT ordinality, outcome, sender_id, sender_name, participant_ids, coalesce(id, original_id)::text AS id,
      coalesce(sequence, original_sequence) AS sequence, coalesce(original_created_at, $2) AS created_at
    -- Every inserted row has a checked row. FULL rules out a nested loop, which is quadratic in the batch size.
    FROM checked
    FULL JOIN inserted USING (sender_id, client_id)
  ),
  notification AS (
    SELECT pg_notify(
      '${REALTIME_CHANNEL}',
      json_build_object('type', 'messagesStored', 'batchId', $3::text, 'messageIds', array_agg(id::text))::text
    )
    FROM inserted
    HAVING count(*) > 0
  ),
  push_job AS (
    SELECT graphile_worker.add_job('pushMessages', json_build_object('messageIds', array_agg(id ORDER BY ordinality)))
    FROM results
    WHERE outcome = 'stored'
      AND (SELECT count(*) FROM push_tokens WHERE user_id = ANY (array_remove(participant_ids, sender_id))) > 0
    HAVING count(*) > 0
  )
  SELECT outcome, id, sequence, format_timestamp(created_at) AS "createdAt",
    sender_name AS "senderName", to_json(participant_ids::text[]) AS "participantIds",
    -- PostgreSQL runs a SELECT in WITH only if its rows are read.
    (SELECT count(*) FROM notification) + (SELECT count(*) FROM push_job) AS "sideEffectCount"
  FROM results
  ORDER BY ordinality`;

/**
 * Stores the messages, publishes `messagesStored` and enqueues their push job, in one statement.
 * Returns one result per input, in order. No two inputs may have the same `senderId` and `clientId`.
 */
export async function insertMessageBatch(
  client: Queryable,
  batchId: string,
  inputs: MessageInput[],
  createdAt: Date,
): Promise<SendResult[]> {
  const { rows } = await client.query<SendResult>({
    name: 'insertMessageBatch',
    text: INSERT_MESSAGE_BATCH,
    values: [JSON.stringify(inputs), createdAt, batchId],
  });
  return rows;
}
