import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listAllItems } from '../support/lists';
import { postRecommendation, RECOMMENDATION_INPUT } from '../support/recommendations';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, putProfile, type TestUser } from '../support/users';

const server = await startTestServer();

async function createRecommendation() {
  const [author, subject, viewer] = await Promise.all([1, 2, 3].map(() => createTestUser(server)));
  const { body } = await postRecommendation(author, subject).expect(201);
  return { author, subject, viewer, path: `/recommendations/${body.id}` };
}

async function createHiddenRecommendation() {
  const fixture = await createRecommendation();
  await fixture.subject.client.put(`${fixture.path}/hidden`).send({ hidden: true }).expect(200);
  return fixture;
}

function listRecommendations(viewer: TestUser, subject: TestUser) {
  return listAllItems(viewer, `/profiles/${subject.id}/recommendations`, { limit: 1 });
}

describe('POST /recommendations', () => {
  for (const [characterCount, expectedStatus] of [
    [19, 422],
    [20, 201],
    [1000, 201],
    [1001, 422],
  ]) {
    it(`returns ${expectedStatus} for ${characterCount} code points after trimming`, async () => {
      const text = ` ${'🏗'.repeat(characterCount)} `;

      const response = await postRecommendation(await createTestUser(server), await createTestUser(server), { text });

      assert.equal(response.status, expectedStatus);
    });
  }

  it('adds the recommendation to the subject’s activity', async () => {
    const { subject } = await createRecommendation();

    assert.equal((await subject.client.get('/me/activity')).body.items[0].kind, 'recommendation');
  });

  it('returns 422 for the author’s own profile', async () => {
    const author = await createTestUser(server);

    assert.equal((await postRecommendation(author, author)).status, 422);
  });

  it('accepts one of two concurrent recommendations of a subject', async () => {
    const author = await createTestUser(server);
    const subject = await createTestUser(server);

    const responses = await Promise.all([1, 2].map(() => postRecommendation(author, subject)));

    assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409]);
  });

  it('returns 403 for a private profile that the author may not see', async () => {
    const subject = await createTestUser(server, { isPublic: false });

    assert.equal((await postRecommendation(await createTestUser(server), subject)).status, 403);
  });

  it('returns 403 to a blocked author', async () => {
    const author = await createTestUser(server);
    const subject = await createTestUser(server);
    await insertTestBlock(server, subject, author);

    assert.equal((await postRecommendation(author, subject)).status, 403);
  });
});

describe('GET /profiles/:userId/recommendations', () => {
  it('pages from the newest to the oldest', async () => {
    const { author, subject, viewer } = await createRecommendation();
    await postRecommendation(viewer, subject).expect(201);

    const recommendations = await listRecommendations(viewer, subject);

    assert.deepEqual(
      recommendations.map(({ authorId }) => authorId),
      [viewer.id, author.id],
    );
  });

  it('is empty for a private profile', async () => {
    const { subject, viewer } = await createRecommendation();
    await putProfile(subject, { isPublic: false });

    assert.deepEqual(await listRecommendations(viewer, subject), []);
  });

  it('omits an author whom the viewer has blocked', async () => {
    const { author, subject, viewer } = await createRecommendation();
    await insertTestBlock(server, viewer, author);

    assert.deepEqual(await listRecommendations(viewer, subject), []);
  });

  it('omits an author whom the subject has blocked', async () => {
    const { author, subject, viewer } = await createRecommendation();
    await insertTestBlock(server, subject, author);

    assert.deepEqual(await listRecommendations(viewer, subject), []);
  });

  it('returns 404 to a viewer whom the subject has blocked', async () => {
    const { subject, viewer } = await createRecommendation();
    await insertTestBlock(server, subject, viewer);

    assert.equal((await viewer.client.get(`/profiles/${subject.id}/recommendations`)).status, 404);
  });
});

describe('PUT and DELETE /recommendations/:id', () => {
  it('saves the author’s edit', async () => {
    const { author, subject, viewer, path } = await createRecommendation();
    const text = 'On time and under the budget.';

    await author.client
      .put(path)
      .send({ ...RECOMMENDATION_INPUT, text })
      .expect(200);

    assert.equal((await listRecommendations(viewer, subject))[0].text, text);
  });

  it('deletes for the author', async () => {
    const { author, subject, path } = await createRecommendation();

    await author.client.delete(path).expect(204);

    assert.deepEqual(await listRecommendations(subject, subject), []);
  });

  for (const method of ['put', 'delete'] as const) {
    it(`returns 403 for a ${method} by the subject`, async () => {
      const { subject, path } = await createRecommendation();

      assert.equal((await subject.client[method](path).send(RECOMMENDATION_INPUT)).status, 403);
    });
  }

  it('returns 403 for an edit by a blocked author', async () => {
    const { author, subject, path } = await createRecommendation();
    await insertTestBlock(server, subject, author);

    assert.equal((await author.client.put(path).send(RECOMMENDATION_INPUT)).status, 403);
  });
});

describe('A hidden recommendation', () => {
  it('is absent for other viewers', async () => {
    const { subject, viewer } = await createHiddenRecommendation();

    assert.deepEqual(await listRecommendations(viewer, subject), []);
  });

  it('is listed as hidden for its subject', async () => {
    const { subject } = await createHiddenRecommendation();

    assert.equal((await listRecommendations(subject, subject))[0].hidden, true);
  });

  it('stays available to its author', async () => {
    const { author, subject } = await createHiddenRecommendation();

    const { body } = await author.client.get(`/profiles/${subject.id}/recommendations/authored`);

    assert.equal(body.recommendation.text, RECOMMENDATION_INPUT.text);
  });

  it('stays hidden after an edit', async () => {
    const { author, subject, viewer, path } = await createHiddenRecommendation();

    await author.client.put(path).send(RECOMMENDATION_INPUT).expect(200);

    assert.deepEqual(await listRecommendations(viewer, subject), []);
  });

  it('stays hidden when it is rewritten after deletion', async () => {
    const { author, subject, viewer, path } = await createHiddenRecommendation();
    await author.client.delete(path).expect(204);

    await postRecommendation(author, subject).expect(201);

    assert.deepEqual(await listRecommendations(viewer, subject), []);
  });

  it('reappears when its subject unhides it', async () => {
    const { subject, viewer, path } = await createHiddenRecommendation();

    await subject.client.put(`${path}/hidden`).send({ hidden: false }).expect(200);

    assert.equal((await listRecommendations(viewer, subject)).length, 1);
  });

  it('cannot be unhidden by its author', async () => {
    const { author, path } = await createHiddenRecommendation();

    assert.equal((await author.client.put(`${path}/hidden`).send({ hidden: false })).status, 403);
  });
});
