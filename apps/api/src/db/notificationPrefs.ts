import type { NotificationPrefs, NotificationPrefsUpdate } from '@tiebeam/contracts';
import { getFirstRow, type Queryable } from './pool';

const DEFAULT_PREFS: NotificationPrefs = {
  pushEnabled: true,
  categories: { messages: true, follows: true, recommendations: true, chapterActivity: true, likes: true },
};

/** Returns a SQL expression for a user's NotificationPrefs as one JSON value. `userId` is a SQL expression. */
export function buildNotificationPrefsJson(userId: string): string {
  return `coalesce(
    (
      SELECT json_build_object('pushEnabled', push_enabled, 'categories', categories)
      FROM notification_prefs
      WHERE notification_prefs.user_id = ${userId}
    ),
    '${JSON.stringify(DEFAULT_PREFS)}'
  )`;
}

export async function getNotificationPrefs(client: Queryable, userId: string): Promise<NotificationPrefs> {
  const { rows } = await client.query<{ prefs: NotificationPrefs }>(
    `SELECT ${buildNotificationPrefsJson('$1')} AS prefs`,
    [userId],
  );
  return getFirstRow(rows).prefs;
}

/** Merges in one statement, so concurrent updates of different switches all apply. */
export async function updateNotificationPrefs(
  client: Queryable,
  userId: string,
  { pushEnabled, categories = {} }: NotificationPrefsUpdate,
): Promise<void> {
  await client.query(
    `INSERT INTO notification_prefs AS stored (user_id, push_enabled, categories)
     SELECT id, coalesce($2::boolean, $4), $5::jsonb || $3::jsonb FROM users WHERE id = $1 FOR KEY SHARE
     ON CONFLICT (user_id) DO UPDATE
     SET push_enabled = coalesce($2, stored.push_enabled), categories = stored.categories || $3`,
    [userId, pushEnabled, categories, DEFAULT_PREFS.pushEnabled, DEFAULT_PREFS.categories],
  );
}
