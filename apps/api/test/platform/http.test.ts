import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS } from '@tiebeam/contracts';
import { startTestServer } from '../support/server';
import { createTestAccount } from '../support/users';

const REQUEST_LIMIT = 10;
const server = await startTestServer({ environment: { RATE_LIMIT_PER_MINUTE: String(REQUEST_LIMIT) } });

async function createRateLimitedAccount() {
  const account = await createTestAccount(server);
  await Promise.all(Array.from({ length: REQUEST_LIMIT }, () => account.client.get('/me').expect(200)));
  return account;
}

describe('HTTP errors', () => {
  it('returns 400 for malformed JSON', async () => {
    assert.equal((await server.visitor.post('/auth/request').type('json').send('{')).status, 400);
  });

  it('returns 413 for a JSON body above the limit', async () => {
    const response = await server.visitor.post('/auth/request').send({ email: 'a'.repeat(LIMITS.jsonBodyBytes) });

    assert.equal(response.status, 413);
  });

  it('returns 422 for a missing body', async () => {
    assert.equal((await server.visitor.post('/auth/request')).status, 422);
  });

  it('returns 429 with Retry-After above the rate limit', async () => {
    const account = await createRateLimitedAccount();

    const response = await account.client.get('/me').expect(429);

    assert.ok(Number(response.headers['retry-after']) > 0);
  });

  it('limits each user separately', async () => {
    await createRateLimitedAccount();
    const otherAccount = await createTestAccount(server);

    assert.equal((await otherAccount.client.get('/me')).status, 200);
  });
});
