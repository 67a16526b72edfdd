import { randomUUID } from 'node:crypto';
import type { Activity } from '@tiebeam/contracts';
import type { TemporaryServer } from '../../../../dev/api/temporaryServer';
import { createTestUser, type TestUser } from './users';
import { waitForJobs, waitUntil } from './waiting';

/** Registers `token` for the session of `user`, and returns it. */
export async function registerPushToken(user: Pick<TestUser, 'client'>, token: string = randomUUID()) {
  await user.client.put('/me/push-token').send({ token, platform: 'ios' }).expect(204);
  return token;
}

/** Creates an actor named Rosa Delgado, and a recipient who has a push token. */
export async function createActorAndRecipient(server: TemporaryServer) {
  const actor = await createTestUser(server, { displayName: 'Rosa Delgado' });
  const recipient = await createTestUser(server);
  return { actor, recipient, pushToken: await registerPushToken(recipient) };
}

export function putNotificationPrefs(user: TestUser, update: object) {
  return user.client.put('/me/notification-prefs').send(update);
}

/** Waits for the due jobs first, so an empty list means that no push was sent. */
export async function listPushes(server: TemporaryServer, pushToken: string) {
  await waitForJobs(server);
  return server.pushSender.listPushes(pushToken);
}

export async function countPushes(server: TemporaryServer, pushToken: string) {
  return (await listPushes(server, pushToken)).length;
}

export function waitForViewingState({ context }: TemporaryServer, userId: string, isViewing: boolean) {
  return waitUntil(async () => {
    const { rows } = await context.pool.query(
      `SELECT EXISTS (
         SELECT FROM socket_connections WHERE user_id = $1 AND viewing_conversation_id IS NOT NULL
       ) AS "isViewing"`,
      [userId],
    );
    return rows[0].isViewing === isViewing;
  });
}

export async function listActivities(user: TestUser): Promise<Activity[]> {
  return (await user.client.get('/me/activity').expect(200)).body.items;
}

export async function listActivityKinds(user: TestUser) {
  return (await listActivities(user)).map((activity) => activity.kind);
}
