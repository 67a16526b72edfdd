import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import { createSession } from '../../src/services/sessions';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function generateHandle() {
  return `user_${randomUUID().slice(0, 8)}`;
}

/** Creates a signed-in user who has no profile yet. */
export async function createTestAccount({ context, url }: ServerInstance, email = generateEmail()) {
  const { token, userId } = await createSession(context.pool, email, context.clock.getDate());
  return { id: userId, email, token, client: supertest.agent(url).auth(token, { type: 'bearer' }) };
}

/** Sends PUT /me/profile with `fields` over the required ones. */
export function putProfile(user: { client: supertest.Agent }, fields: object = {}) {
  return user.client.put('/me/profile').send({ displayName: 'Test User', profession: 'architect', ...fields });
}

export async function createTestUser(server: ServerInstance, profileFields: object = {}) {
  const account = await createTestAccount(server);
  const { body: profile } = await putProfile(account, profileFields).expect(200);
  return { ...account, handle: profile.handle as string };
}

export function createUserPair(server: ServerInstance) {
  return Promise.all([createTestUser(server), createTestUser(server)]);
}
