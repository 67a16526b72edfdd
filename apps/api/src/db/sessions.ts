import type { Session } from '../types/context';
import type { Queryable } from './pool';

type SessionRow = Session & { lastUsedAt: string };

export async function insertSession(
  client: Queryable,
  userId: string,
  tokenHash: Buffer,
  createdAt: Date,
): Promise<void> {
  await client.query('INSERT INTO sessions (user_id, token_hash, last_used_at) VALUES ($1, $2, $3)', [
    userId,
    tokenHash,
    createdAt,
  ]);
}

export async function findSessionByTokenHash(client: Queryable, tokenHash: Buffer): Promise<SessionRow | undefined> {
  const { rows } = await client.query<SessionRow>({
    name: 'findSessionByTokenHash',
    text: `SELECT id, user_id AS "userId", last_used_at AS "lastUsedAt",
                  EXISTS (SELECT FROM profiles WHERE profiles.user_id = sessions.user_id) AS "hasProfile"
           FROM sessions
           WHERE token_hash = $1`,
    values: [tokenHash],
  });
  return rows[0];
}

export async function updateSessionLastUsedAt(client: Queryable, sessionId: string, lastUsedAt: Date): Promise<void> {
  await client.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [sessionId, lastUsedAt]);
}

export async function deleteSession(client: Queryable, sessionId: string): Promise<void> {
  await client.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteIdleSessions(client: Queryable, lastUsedBefore: Date): Promise<void> {
  await client.query('DELETE FROM sessions WHERE last_used_at <= $1', [lastUsedBefore]);
}

export async function deleteUserSessions(client: Queryable, userId: string): Promise<void> {
  await client.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
