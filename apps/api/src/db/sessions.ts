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

// The subquery around $1 hides the array's length from the planner, which then reuses one plan.
// "hasProfile" avoids EXISTS, which the planner may answer by hashing every profile.
const FIND_SESSIONS = `
  SELECT id, user_id AS "userId", last_used_at AS "lastUsedAt", encode(token_hash, 'hex') AS "tokenHash",
    coalesce((SELECT true FROM profiles WHERE profiles.user_id = sessions.user_id), false) AS "hasProfile"
  FROM sessions
  WHERE token_hash = ANY ((SELECT $1::bytea[])::bytea[])`;

/** Returns one result per hash, in order. */
export async function findSessions(client: Queryable, tokenHashes: Buffer[]): Promise<(SessionRow | undefined)[]> {
  const { rows } = await client.query<SessionRow & { tokenHash: string }>({
    name: 'findSessions',
    text: FIND_SESSIONS,
    values: [tokenHashes],
  });
  const sessionsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
  return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash.toString('hex')));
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
