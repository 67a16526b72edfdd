import type { Participant } from '@tiebeam/contracts';
import type { Queryable } from './pool';
import { buildBlockCondition } from './visibility';

/** `isBlocked` is true when there is a block, in either direction, between this user and the viewer. */
type Peer = { userId: string; isBlocked: boolean };

type Membership = { conversationId: string; userIds: string[] };

/** Returns those of `userIds` that have an unsuspended profile, locked against deletion until the transaction ends. */
export async function lockPeerProfiles(client: Queryable, userIds: string[], viewerId: string): Promise<Peer[]> {
  const { rows } = await client.query<Peer>(
    `SELECT user_id AS "userId", ${buildBlockCondition('profiles.user_id', '$2')} AS "isBlocked"
     FROM profiles
     WHERE user_id = ANY ($1) AND NOT is_suspended
     FOR KEY SHARE`,
    [userIds, viewerId],
  );
  return rows;
}

export async function listParticipants(client: Queryable, conversationId: string, viewerId: string): Promise<Peer[]> {
  const { rows } = await client.query<Peer>({
    name: 'listParticipants',
    text: `SELECT user_id AS "userId", ${buildBlockCondition('participants.user_id', '$2')} AS "isBlocked"
           FROM participants
           WHERE conversation_id = $1`,
    values: [conversationId, viewerId],
  });
  return rows;
}

export async function isParticipant(client: Queryable, conversationId: string, userId: string): Promise<boolean> {
  const { rowCount } = await client.query({
    name: 'isParticipant',
    text: 'SELECT FROM participants WHERE conversation_id = $1 AND user_id = $2',
    values: [conversationId, userId],
  });
  return rowCount === 1;
}

export async function listMemberships(client: Queryable, conversationIds: string[]): Promise<Membership[]> {
  const { rows } = await client.query<Membership>(
    `SELECT conversation_id AS "conversationId", array_agg(user_id) AS "userIds"
     FROM participants
     WHERE conversation_id = ANY ($1)
     GROUP BY conversation_id`,
    [conversationIds],
  );
  return rows;
}

/** Adds members whose history starts after the conversation's newest message. */
export async function insertParticipants(
  client: Queryable,
  conversationId: string,
  userIds: string[],
  joinedAt: Date,
): Promise<void> {
  await client.query(
    `INSERT INTO participants (conversation_id, user_id, role, joined_sequence, last_read_sequence,
                               is_listed_when_empty, joined_at)
     SELECT id, unnest($2::bigint[]), 'member', last_sequence, last_sequence, kind = 'group', $3
     FROM conversations
     WHERE id = $1`,
    [conversationId, userIds, joinedAt],
  );
}

export async function markConversationListed(client: Queryable, conversationId: string, userId: string): Promise<void> {
  await client.query(
    'UPDATE participants SET is_listed_when_empty = true WHERE conversation_id = $1 AND user_id = $2',
    [conversationId, userId],
  );
}

export async function updateParticipantRole(
  client: Queryable,
  conversationId: string,
  userId: string,
  role: Participant['role'],
): Promise<void> {
  await client.query('UPDATE participants SET role = $3 WHERE conversation_id = $1 AND user_id = $2', [
    conversationId,
    userId,
    role,
  ]);
}

export async function updateMutedUntil(
  client: Queryable,
  conversationId: string,
  userId: string,
  mutedUntil: Date | null,
): Promise<void> {
  await client.query('UPDATE participants SET muted_until = $3 WHERE conversation_id = $1 AND user_id = $2', [
    conversationId,
    userId,
    mutedUntil,
  ]);
}

export async function deleteParticipant(client: Queryable, conversationIds: string[], userId: string): Promise<void> {
  await client.query('DELETE FROM participants WHERE conversation_id = ANY ($1) AND user_id = $2', [
    conversationIds,
    userId,
  ]);
}

/** Promotes the longest-standing member of each group in `conversationIds` that has no admin, suspended ones last. */
export async function promoteLongestStandingParticipants(client: Queryable, conversationIds: string[]): Promise<void> {
  await client.query(
    `UPDATE participants
     SET role = 'admin'
     WHERE (conversation_id, user_id) IN (
       SELECT DISTINCT ON (conversation_id) conversation_id, user_id
       FROM participants
       JOIN conversations ON conversations.id = conversation_id
       JOIN profiles USING (user_id)
       WHERE conversation_id = ANY ($1) AND kind = 'group'
         AND NOT EXISTS (SELECT FROM participants WHERE conversation_id = conversations.id AND role = 'admin')
       ORDER BY conversation_id, is_suspended, joined_at, user_id
     )`,
    [conversationIds],
  );
}
