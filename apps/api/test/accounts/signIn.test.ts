import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../src/lib/time';
import { startTestServer } from '../support/server';
import { createTestAccount, createTestUser, generateEmail } from '../support/users';

const server = await startTestServer({
  environment: { TRUSTED_PROXY_COUNT: '1', RATE_LIMIT_PER_MINUTE: '600' },
  logLevel: 'silent',
});

function requestCode(email: string, ipAddress = '192.0.2.1') {
  return server.visitor.post('/auth/request').set('X-Forwarded-For', ipAddress).send({ email });
}

function verifyCode(email: string, code: string, ipAddress = '192.0.2.1') {
  return server.visitor.post('/auth/verify').set('X-Forwarded-For', ipAddress).send({ email, code });
}

async function receiveCode(email: string, ipAddress?: string) {
  await requestCode(email, ipAddress).expect(204);
  return server.findLatestSignInCode(email) ?? assert.fail(`No code was mailed to ${email}`);
}

async function countResponses(
  status: number,
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  return responses.filter((response) => response.status === status).length;
}

describe('sign-in codes', () => {
  it('signs a new address in to an account without a profile', async () => {
    const email = generateEmail();
    const { body } = await verifyCode(email, await receiveCode(email));

    const response = await server.visitor.get('/me').auth(body.token, { type: 'bearer' });

    assert.deepEqual(response.body, { id: body.userId, email, profile: null });
  });

  it('treats a padded, upper-case address as the same account', async () => {
    const user = await createTestUser(server);

    const response = await verifyCode(` ${user.email.toUpperCase()} `, await receiveCode(user.email));

    assert.equal(response.body.userId, user.id);
  });

  it('accepts a code pasted with spaces', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);

    const response = await verifyCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    assert.equal(response.status, 200);
  });

  it("returns 401 for another address's code", async () => {
    const response = await verifyCode(generateEmail(), await receiveCode(generateEmail()));

    assert.equal(response.status, 401);
  });

  it('returns 401 after 10 minutes', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    server.clock.advanceTime(10 * MINUTE_MS);

    assert.equal((await verifyCode(email, code)).status, 401);
  });

  it('accepts the second newest code', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    await receiveCode(email);

    assert.equal((await verifyCode(email, code)).status, 200);
  });

  it('returns 401 for the third newest code', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    await receiveCode(email);
    await receiveCode(email);

    assert.equal((await verifyCode(email, code)).status, 401);
  });

  it('invalidates the other code on sign-in', async () => {
    const email = generateEmail();
    const unusedCode = await receiveCode(email);
    await verifyCode(email, await receiveCode(email)).expect(200);

    assert.equal((await verifyCode(email, unusedCode)).status, 401);
  });

  it('accepts a code once under concurrent requests', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);

    assert.equal(await countResponses(200, 4, () => verifyCode(email, code)), 1);
  });

  it('returns 422 for an address that holds a second mail header', async () => {
    const response = await requestCode('first@example.com\r\nBcc: second@example.com');

    assert.equal(response.status, 422);
  });

  it('returns 503 when SMTP fails', async (test) => {
    test.mock.method(server.context.mailer, 'sendMail', () => Promise.reject(new Error('SMTP is down')));

    assert.equal((await requestCode(generateEmail())).status, 503);
  });

  it('does not count unsent codes towards the limit', async (test) => {
    const email = generateEmail();
    test.mock.method(server.context.mailer, 'sendMail', () => Promise.reject(new Error('SMTP is down')), { times: 5 });
    await countResponses(503, 5, () => requestCode(email));

    assert.equal((await requestCode(email)).status, 204);
  });
});

describe('sign-in limits', () => {
  it('sends 5 codes for 12 concurrent requests', async () => {
    const email = generateEmail();

    assert.equal(await countResponses(204, 12, () => requestCode(email)), 5);
  });

  it('sets Retry-After to the rest of the 15-minute window', async () => {
    const email = generateEmail();
    await countResponses(204, 5, () => requestCode(email));
    server.clock.advanceTime(5 * MINUTE_MS);

    const response = await requestCode(email).expect(429);

    assert.equal(Math.ceil(Number(response.headers['retry-after']) / 60), 10);
  });

  it('checks 5 of 12 concurrent wrong codes', async () => {
    const email = generateEmail();

    assert.equal(await countResponses(401, 12, () => verifyCode(email, '000000')), 5);
  });

  it('returns 429 for the right code after 10 wrong codes in a day', async () => {
    const email = generateEmail();
    for (let windowIndex = 0; windowIndex < 2; windowIndex += 1) {
      await countResponses(401, 5, () => verifyCode(email, '000000'));
      server.clock.advanceTime(15 * MINUTE_MS);
    }

    assert.equal((await verifyCode(email, await receiveCode(email))).status, 429);
  });

  it('signs the user in while another IP address is limited', async () => {
    const email = generateEmail();
    await countResponses(401, 6, () => verifyCode(email, '000000', '192.0.2.99'));

    assert.equal((await verifyCode(email, await receiveCode(email))).status, 200);
  });

  it('sends the user a code after another IP address has requested codes for hours', async () => {
    const email = generateEmail();
    for (let windowIndex = 0; windowIndex < 11; windowIndex += 1) {
      await countResponses(204, 5, () => requestCode(email, '192.0.2.99'));
      server.clock.advanceTime(15 * MINUTE_MS);
    }

    assert.equal((await requestCode(email)).status, 204);
  });

  it('checks 50 wrong codes a day across IP addresses', async () => {
    const email = generateEmail();

    assert.equal(await countResponses(401, 55, (index) => verifyCode(email, '000000', `198.51.100.${index}`)), 50);
  });

  it('signs in 40 users behind one IP address at once', async () => {
    const signInCount = await countResponses(200, 40, async () => {
      const email = generateEmail();
      return verifyCode(email, await receiveCode(email, '192.0.2.40'), '192.0.2.40');
    });

    assert.equal(signInCount, 40);
  });
});

describe('sessions', () => {
  it('returns 401 after sign-out', async () => {
    const user = await createTestUser(server);
    await user.client.delete('/auth/session').expect(204);

    assert.equal((await user.client.get('/me')).status, 401);
  });

  it('returns 401 after 90 idle days', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime(90 * DAY_MS);

    assert.equal((await user.client.get('/me')).status, 401);
  });

  it('extends a session on use', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime(60 * DAY_MS);
    await user.client.get('/me');
    server.clock.advanceTime(60 * DAY_MS);

    assert.equal((await user.client.get('/me')).status, 200);
  });

  it('returns 403 from member routes before onboarding', async () => {
    const account = await createTestAccount(server);

    assert.equal((await account.client.get('/me/card')).status, 403);
  });
});
