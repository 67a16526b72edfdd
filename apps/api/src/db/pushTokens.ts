import type { PushToken } from '@tiebeam/contracts';
import type { Queryable } from './pool';

/** Replaces the session's previous token, and takes this one from any other session that holds it. */
export async function savePushToken(
  client: Queryable,
  sessionId: string,
  { token, platform }: PushToken,
): Promise<void> {
  // FOR KEY SHARE makes this a no-op, instead of a foreign key violation, during a concurrent sign-out.
  await client.query(
    `WITH replaced_token AS (
       DELETE FROM push_tokens WHERE session_id = $1 AND (token, platform) <> ($2, $3)
     )
     INSERT INTO push_tokens (session_id, user_id, token, platform)
     SELECT id, user_id, $2, $3 FROM sessions WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (token, platform) DO UPDATE SET session_id = excluded.session_id, user_id = excluded.user_id`,
    [sessionId, token, platform],
  );
}

export async function deletePushToken(client: Queryable, pushTokenId: string): Promise<void> {
  await client.query('DELETE FROM push_tokens WHERE id = $1', [pushTokenId]);
}
