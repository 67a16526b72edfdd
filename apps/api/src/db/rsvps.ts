import type { Rsvp, RsvpAnswer } from '@tiebeam/contracts';
import type { PageQuery } from '../lib/pagination';
import type { Queryable } from './pool';
import { buildUserSummaryColumns } from './userSummaries';

export type RsvpCursor = Pick<Rsvp, 'answer' | 'userId'>;

/** Lists "going" answers, then "maybe", then "no". */
export async function listRsvps(
  client: Queryable,
  eventId: string,
  { cursor, limit }: PageQuery<RsvpCursor>,
): Promise<Rsvp[]> {
  const { rows } = await client.query<Rsvp>(
    `SELECT ${buildUserSummaryColumns('profiles')}, event_id AS "eventId", answer
     FROM rsvps
     JOIN profiles USING (user_id)
     WHERE event_id = $1 AND ($2::text IS NULL OR (answer, user_id) > ($2, $3))
     ORDER BY answer, user_id
     LIMIT $4`,
    [eventId, cursor?.answer, cursor?.userId, limit + 1],
  );
  return rows;
}

export async function upsertRsvp(
  client: Queryable,
  eventId: string,
  userId: string,
  answer: RsvpAnswer,
): Promise<void> {
  await client.query(
    `INSERT INTO rsvps (event_id, user_id, answer)
     VALUES ($1, $2, $3)
     ON CONFLICT (event_id, user_id) DO UPDATE SET answer = $3`,
    [eventId, userId, answer],
  );
}

export async function deleteMemberRsvps(client: Queryable, chapterId: string, userId: string): Promise<void> {
  await client.query('DELETE FROM rsvps USING events WHERE events.id = event_id AND chapter_id = $1 AND user_id = $2', [
    chapterId,
    userId,
  ]);
}
