import type { RealtimeEvent } from '../types/realtime';
import type { Queryable } from './pool';

export const REALTIME_CHANNEL = 'realtime';

/** Every instance receives `events`, in commit order, when the transaction of `client` commits. */
export async function publishRealtimeEvents(client: Queryable, events: RealtimeEvent[]): Promise<void> {
  await client.query(`SELECT pg_notify('${REALTIME_CHANNEL}', payload) FROM unnest($1::text[]) AS payload`, [
    events.map((event) => JSON.stringify(event)),
  ]);
}

export async function listenForRealtimeEvents(client: Queryable): Promise<void> {
  await client.query(`LISTEN ${REALTIME_CHANNEL}`);
}
