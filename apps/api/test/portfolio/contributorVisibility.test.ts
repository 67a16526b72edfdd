import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createConfirmedTeam, createPendingTeam, type TestTeam } from '../support/contributors';
import { listActivityKinds } from '../support/notifications';
import { insertTestBlock, insertTestChapter } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

const APP_VIEWS = ['project', 'workedOn'];
const PUBLIC_VIEWS = ['projectPage', 'profilePage', 'portfolioDocument'];

/** Returns the names of the views that show the contributor's role. `viewer` reads those of the app. */
async function listViewsWithRole({ owner, member, project, contributor }: TestTeam, viewer: TestUser) {
  const responses = {
    project: await viewer.client.get(`/projects/${project.id}`),
    workedOn: await viewer.client.get(`/profiles/${member.id}/contributions`),
    projectPage: await server.visitor.get(`/u/${owner.handle}/projects/${project.id}`),
    profilePage: await server.visitor.get(`/u/${member.handle}`),
    portfolioDocument: await owner.client.get(`/me/portfolio.html?projectIds=${project.id}`).expect(200),
  };
  return Object.entries(responses)
    .filter(([, response]) => response.text.includes(contributor.role))
    .map(([viewName]) => viewName);
}

describe('a pending contributor', () => {
  it('appears nowhere to others', async () => {
    assert.deepEqual(await listViewsWithRole(await createPendingTeam(server), await createTestUser(server)), []);
  });

  for (const viewerName of ['owner', 'member'] as const) {
    it(`appears to the ${viewerName} on the project only`, async () => {
      const team = await createPendingTeam(server);

      assert.deepEqual(await listViewsWithRole(team, team[viewerName]), ['project']);
    });
  }

  it('finds the request in Activity', async () => {
    const { member } = await createPendingTeam(server);

    assert.deepEqual(await listActivityKinds(member), ['contributorRequest']);
  });
});

describe('a confirmed contributor', () => {
  it('appears everywhere', async () => {
    const team = await createConfirmedTeam(server);

    assert.deepEqual(await listViewsWithRole(team, await createTestUser(server)), [...APP_VIEWS, ...PUBLIC_VIEWS]);
  });

  it("appears once in the owner's Activity after concurrent confirmations", async () => {
    const { owner, member, contributor } = await createPendingTeam(server);

    await Promise.all([1, 2].map(() => member.client.post(`/contributors/${contributor.id}/confirm`).expect(200)));

    assert.deepEqual(await listActivityKinds(owner), ['contributorConfirmation']);
  });

  it('with a private profile appears nowhere to a viewer without access', async () => {
    const team = await createConfirmedTeam(server, { memberFields: { isPublic: false } });

    assert.deepEqual(await listViewsWithRole(team, await createTestUser(server)), []);
  });

  it('with a private profile appears to a fellow Chapter member', async () => {
    const team = await createConfirmedTeam(server, { memberFields: { isPublic: false } });
    const viewer = await createTestUser(server);
    await insertTestChapter(server, team.member, [viewer]);

    assert.deepEqual(await listViewsWithRole(team, viewer), APP_VIEWS);
  });

  it("of a private owner appears only in that owner's document", async () => {
    const team = await createConfirmedTeam(server, { ownerFields: { isPublic: false } });

    assert.deepEqual(await listViewsWithRole(team, await createTestUser(server)), ['portfolioDocument']);
  });

  it('of a private owner receives their own entry without the project', async () => {
    const { member } = await createConfirmedTeam(server, { ownerFields: { isPublic: false } });

    assert.equal((await member.client.get(`/profiles/${member.id}/contributions`)).body.items[0].project, null);
  });

  for (const blockerName of ['owner', 'member'] as const) {
    it(`is hidden in the app from a viewer whom the ${blockerName} blocked`, async () => {
      const team = await createConfirmedTeam(server);
      const viewer = await createTestUser(server);
      await insertTestBlock(server, team[blockerName], viewer);

      assert.deepEqual(await listViewsWithRole(team, viewer), PUBLIC_VIEWS);
    });
  }

  it('appears nowhere after blocking the owner', async () => {
    const team = await createConfirmedTeam(server);
    await insertTestBlock(server, team.member, team.owner);

    assert.deepEqual(await listViewsWithRole(team, await createTestUser(server)), []);
  });

  it('appears nowhere while suspended', async () => {
    const team = await createConfirmedTeam(server);
    await server.context.pool.query('UPDATE profiles SET is_suspended = true WHERE user_id = $1', [team.member.id]);

    assert.deepEqual(await listViewsWithRole(team, team.owner), []);
  });
});
