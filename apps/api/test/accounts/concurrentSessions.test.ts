import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createSessionFinder } from '../../src/services/sessions';
import { startTestServer } from '../support/server';
import { createTestAccount } from '../support/users';

const server = await startTestServer();
const findActiveSession = createSessionFinder(server.context);

async function findUserIds(tokens: string[]) {
  const sessions = await Promise.all(tokens.map((token) => findActiveSession(`Bearer ${token}`)));
  return sessions.map((session) => session?.userId);
}

describe('concurrent session lookups', () => {
  it('each return the session of their own token', async () => {
    const first = await createTestAccount(server);
    const second = await createTestAccount(server);

    const userIds = await findUserIds([second.token, 'unknown', first.token, second.token]);

    assert.deepEqual(userIds, [second.id, undefined, first.id, second.id]);
  });

  it('do not reuse the result from before a sign-out', async () => {
    const account = await createTestAccount(server);
    await findUserIds([account.token]);

    await account.client.delete('/auth/session').expect(204);

    assert.deepEqual(await findUserIds([account.token]), [undefined]);
  });

  it('succeed after a failed statement', async (test) => {
    const account = await createTestAccount(server);
    test.mock.method(server.context.pool, 'query', () => Promise.reject(new Error('Connection lost')), { times: 1 });
    await assert.rejects(findUserIds([account.token]), /Connection lost/);

    assert.deepEqual(await findUserIds([account.token]), [account.id]);
  });
});
