import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../src/lib/time';
import { createTestProject } from '../support/projects';
import { startTestServer } from '../support/server';
import { createTestUser, putProfile, type TestUser } from '../support/users';

const server = await startTestServer();

/** Advances the clock to the next 23:59 UTC, and creates a user whose licence expires on that day. */
async function createUserWithExpiringLicense() {
  server.clock.advanceTime(DAY_MS - ((server.clock.getDate().getTime() + MINUTE_MS) % DAY_MS));
  const expiresOn = server.clock.getDate().toISOString().slice(0, 10);
  return createTestUser(server, { credentials: [{ name: 'Crane Operator', licenseNumber: 'CO-0417', expiresOn }] });
}

async function createUserWithExpiredLicense() {
  const user = await createUserWithExpiringLicense();
  server.clock.advanceTime(MINUTE_MS);
  return user;
}

async function getProfile(user: TestUser) {
  return (await user.client.get(`/profiles/${user.id}`).expect(200)).body;
}

describe('credential input', () => {
  it("keeps a licence number's leading zeros", async () => {
    const user = await createTestUser(server, { credentials: [{ name: 'PE', licenseNumber: ' 004821 ' }] });

    assert.equal((await getProfile(user)).credentials[0].licenseNumber, '004821');
  });

  it('stores blank licence fields as null', async () => {
    const user = await createTestUser(server, { credentials: [{ name: 'PE', licenseNumber: '', expiresOn: ' ' }] });

    assert.deepEqual((await getProfile(user)).credentials, [
      { name: 'PE', issuer: '', year: null, licenseNumber: null, expiresOn: null, isExpired: false },
    ]);
  });

  for (const expiresOn of ['2030-02-30', '06/07/2030', '2030-06-30T00:00:00Z', 20300630]) {
    it(`returns a field error for expiresOn ${expiresOn}`, async () => {
      const response = await putProfile(await createTestUser(server), { credentials: [{ name: 'PE', expiresOn }] });

      assert.deepEqual(Object.keys(response.body.error.fields), ['credentials[0].expiresOn']);
    });
  }
});

describe('a licence on its expiry date', () => {
  it('stays on the card', async () => {
    assert.deepEqual((await getProfile(await createUserWithExpiringLicense())).card.credentials, ['Crane Operator']);
  });

  it('shows its number on the public page', async () => {
    const { handle } = await createUserWithExpiringLicense();

    assert.match((await server.visitor.get(`/u/${handle}`)).text, /Licence no\. CO-0417/);
  });
});

describe('a licence after its expiry date', () => {
  it('is marked expired on the profile', async () => {
    assert.equal((await getProfile(await createUserWithExpiredLicense())).credentials[0].isExpired, true);
  });

  it('is marked expired on the public page', async () => {
    const { handle } = await createUserWithExpiredLicense();

    assert.match((await server.visitor.get(`/u/${handle}`)).text, /Expired \d+ \w+ \d{4}/);
  });

  it('is replaced on the card by the next credential', async () => {
    const credentials = [{ name: 'A', expiresOn: '2020-01-01' }, { name: 'B' }, { name: 'C' }, { name: 'D' }];
    const user = await createTestUser(server, { credentials });

    assert.deepEqual((await getProfile(user)).card.credentials, ['B', 'C', 'D']);
  });

  it("is absent from the public page's card", async () => {
    const { handle } = await createUserWithExpiredLicense();

    const { text } = await server.visitor.get(`/u/${handle}`);

    assert.doesNotMatch(text.match(/aria-label="Business card".*?<\/section>/s)[0], /Crane Operator/);
  });

  it('is absent from the vCard', async () => {
    const { handle } = await createUserWithExpiredLicense();

    assert.doesNotMatch((await server.visitor.get(`/u/${handle}/contact.vcf`).expect(200)).text, /Crane Operator/);
  });

  it('is absent from the portfolio document', async () => {
    const user = await createUserWithExpiredLicense();
    const project = await createTestProject(user);

    const { text } = await user.client.get(`/me/portfolio.html?projectIds=${project.id}`).expect(200);

    assert.doesNotMatch(text, /Crane Operator/);
  });
});
