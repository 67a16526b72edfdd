import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listAllItems } from '../support/lists';
import { generateSearchWord, listUserIds } from '../support/people';
import { insertTestBlock, insertTestChapter, insertTestFollow } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, generateHandle, putProfile } from '../support/users';

const server = await startTestServer();

/** Search scans the most recent user ids, so after this gap it finds existing profiles only through its indexes. */
async function skipUserIds() {
  await server.context.pool.query(`SELECT setval('users_id_seq', nextval('users_id_seq') + 10000)`);
}

async function isFound(profileFields: object, filter: object) {
  const member = await createTestUser(server, { handle: generateHandle(), ...profileFields });
  await skipUserIds();
  return (await listUserIds(await createTestUser(server), '/profiles', filter)).includes(member.id);
}

describe('GET /profiles matching', () => {
  for (const [query, displayName] of [
    ['DIAZ', 'Ana Díaz'],
    ['díaz', 'Ana Diaz'],
    ['di\u0301az', 'Ana Díaz'],
    ['soren', 'Søren Holm'],
    ['strauss', 'Jo Strauß'],
    ['nguyen duc', 'Nguyễn Đức'],
    ['isik', 'IŞIK Ay'],
    ['yilmaz', 'Can Yılmaz'],
    ["o'brien", 'Pat O’Brien'],
    ['obrien', "Pat O'Brien"],
    ['jean-luc', 'Jean Luc Roy'],
    ['иванов', 'Пётр Иванов'],
    ['ΝΙΚΟΣ', 'Νίκος Παππάς'],
    ['田', '山田太郎'],
    ['김민', '김민준'],
    ['محمد', 'مُحَمَّد علي'],
    ['शर्मा', 'प्रिया शर्मा'],
    ['li', 'Li Wei'],
    ['100%', '100% Timber'],
    ['a\\b', 'A\\B Studio'],
  ]) {
    it(`finds "${displayName}" by "${query}"`, async () => {
      assert.equal(await isFound({ displayName }, { query }), true);
    });
  }

  for (const query of ['diaz eng', 'eng diaz', 'malaga, ana', 'engineers malaga']) {
    it(`matches "${query}" across name, profession and location`, async () => {
      const fields = { displayName: 'Ana Díaz', profession: 'engineer', location: 'Málaga' };

      assert.equal(await isFound(fields, { query }), true);
    });
  }

  for (const query of ['d%z', 'd_az', 'd％z', '\\', 'diaz contractor']) {
    it(`does not find the architect Diaz by "${query}"`, async () => {
      assert.equal(await isFound({ displayName: 'Diaz' }, { query }), false);
    });
  }

  it('ignores the @ before a handle', async () => {
    const handle = generateHandle();

    assert.equal(await isFound({ handle }, { query: `@${handle}` }), true);
  });

  it('omits other professions when a profession is given', async () => {
    const displayName = generateSearchWord();
    const architect = await createTestUser(server, { displayName });
    const engineer = await createTestUser(server, { displayName, profession: 'engineer' });

    const userIds = await listUserIds(architect, '/profiles', { query: displayName, profession: 'engineer' });

    assert.deepEqual(userIds, [engineer.id]);
  });

  it('finds a profile by its edited name', async () => {
    const member = await createTestUser(server);
    const displayName = generateSearchWord();

    await putProfile(member, { displayName });

    assert.deepEqual(await listUserIds(member, '/profiles', { query: displayName }), [member.id]);
  });

  for (const queryString of [
    'query=%00',
    'query=a&query=b',
    `query=${'a'.repeat(101)}`,
    'profession=chef',
    'cursor=LTE',
  ]) {
    it(`returns 422 for ?${queryString.slice(0, 20)}`, async () => {
      const viewer = await createTestUser(server);

      assert.equal((await viewer.client.get(`/profiles?${queryString}`)).status, 422);
    });
  }
});

describe('GET /profiles order', () => {
  it('pages from recent profiles into older ones', async () => {
    const location = generateSearchWord();
    const olderMember = await createTestUser(server, { location });
    await skipUserIds();
    const recentMember = await createTestUser(server, { location });

    const userIds = await listUserIds(recentMember, '/profiles', { query: location, limit: 1 });

    assert.deepEqual(userIds, [recentMember.id, olderMember.id]);
  });

  for (const limit of [1, 20]) {
    it(`ranks handle, followee, name prefix, then other matches, in pages of ${limit}`, async () => {
      const query = generateSearchWord();
      const viewer = await createTestUser(server);
      const handleMatch = await createTestUser(server, { handle: query });
      const followee = await createTestUser(server, { location: query });
      const nameMatch = await createTestUser(server, { displayName: `Ana ${query}son` });
      const locationMatch = await createTestUser(server, { location: query });
      await insertTestFollow(server, viewer, followee);

      const userIds = await listUserIds(viewer, '/profiles', { query, limit });

      assert.deepEqual(userIds, [handleMatch.id, followee.id, nameMatch.id, locationMatch.id]);
    });
  }
});

describe('GET /profiles privacy', () => {
  const privateFields = { displayName: 'Ana Díaz', profession: 'engineer', location: 'Málaga', isPublic: false };

  for (const filter of [
    { query: 'malaga' },
    { query: 'diaz engineer' },
    { profession: 'engineer' },
    { query: 'diaz', profession: 'engineer' },
  ]) {
    it(`does not match a private profile by ${JSON.stringify(filter)}`, async () => {
      assert.equal(await isFound(privateFields, filter), false);
    });
  }

  it('returns only the name, handle and avatar of a private profile', async () => {
    const displayName = generateSearchWord();
    const member = await createTestUser(server, { ...privateFields, displayName });

    const people = await listAllItems(await createTestUser(server), '/profiles', { query: displayName });

    assert.deepEqual(people, [{ userId: member.id, handle: member.handle, displayName, avatarUrl: null }]);
  });

  it('matches the location of a private profile for a fellow Chapter member', async () => {
    const location = generateSearchWord();
    const member = await createTestUser(server, { ...privateFields, location });
    const viewer = await createTestUser(server);
    await insertTestChapter(server, member, [viewer]);

    assert.deepEqual(await listUserIds(viewer, '/profiles', { query: location }), [member.id]);
  });

  it('omits a member who has blocked the viewer', async () => {
    const blocker = await createTestUser(server, { handle: generateHandle() });
    const viewer = await createTestUser(server);
    await insertTestBlock(server, blocker, viewer);

    assert.deepEqual(await listUserIds(viewer, '/profiles', { query: blocker.handle }), []);
  });
});
