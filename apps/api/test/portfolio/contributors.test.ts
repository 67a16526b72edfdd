import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS } from '@tiebeam/contracts';
import { createConfirmedTeam, createPendingTeam, postContributor } from '../support/contributors';
import { createTestProject } from '../support/projects';
import { insertTestBlock } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser } from '../support/users';

const server = await startTestServer();

async function createProjectAndMember() {
  const [owner, member] = [await createTestUser(server), await createTestUser(server)];
  return { owner, member, project: await createTestProject(owner) };
}

describe('POST /projects/:id/contributors', () => {
  it('creates a pending contributor', async () => {
    const { owner, member, project } = await createProjectAndMember();

    const { body } = await postContributor(owner, project.id, member.id, ' Surveyor ').expect(201);

    assert.deepEqual([body.userId, body.role, body.state], [member.id, 'Surveyor', 'pending']);
  });

  it("returns 403 for another user's project", async () => {
    const { member, project } = await createProjectAndMember();

    assert.equal((await postContributor(member, project.id, member.id)).status, 403);
  });

  it("returns 422 for the project's owner", async () => {
    const { owner, project } = await createProjectAndMember();

    assert.equal((await postContributor(owner, project.id, owner.id)).status, 422);
  });

  it('returns 404 for an unknown userId', async () => {
    const { owner, project } = await createProjectAndMember();

    assert.equal((await postContributor(owner, project.id, '999999999')).status, 404);
  });

  for (const [description, role] of [
    ['a blank role', ' '],
    ['a role of 101 characters', 'x'.repeat(101)],
    ['a role with NUL', 'a\0b'],
  ]) {
    it(`returns 422 for ${description}`, async () => {
      const { owner, member, project } = await createProjectAndMember();

      assert.equal((await postContributor(owner, project.id, member.id, role)).status, 422);
    });
  }

  it('returns 403 when the member has blocked the owner', async () => {
    const { owner, member, project } = await createProjectAndMember();
    await insertTestBlock(server, member, owner);

    assert.equal((await postContributor(owner, project.id, member.id)).status, 403);
  });

  it('returns 409 to one of two concurrent requests for the same member', async () => {
    const { owner, member, project } = await createProjectAndMember();

    const responses = await Promise.all([1, 2].map(() => postContributor(owner, project.id, member.id)));

    assert.deepEqual(responses.map((response) => response.status).sort(), [201, 409]);
  });

  it('returns 422 to one of 51 concurrent requests', async () => {
    const { owner, project } = await createProjectAndMember();
    const members = await Promise.all(
      Array.from({ length: LIMITS.contributorCount + 1 }, (_, index) =>
        createTestUser(server, { displayName: `Member ${index}` }),
      ),
    );

    const responses = await Promise.all(members.map((member) => postContributor(owner, project.id, member.id)));

    assert.deepEqual(
      responses.map((response) => response.status).filter((status) => status !== 201),
      [422],
    );
  });
});

describe('POST /contributors/:id/confirm', () => {
  it('confirms the contributor', async () => {
    const { member, contributor } = await createPendingTeam(server);

    assert.equal((await member.client.post(`/contributors/${contributor.id}/confirm`)).body.state, 'confirmed');
  });

  it('accepts a repeated confirmation', async () => {
    const { member, contributor } = await createConfirmedTeam(server);

    assert.equal((await member.client.post(`/contributors/${contributor.id}/confirm`)).status, 200);
  });

  it("returns 403 to the project's owner", async () => {
    const { owner, contributor } = await createPendingTeam(server);

    assert.equal((await owner.client.post(`/contributors/${contributor.id}/confirm`)).status, 403);
  });

  it('returns 404 to a third user', async () => {
    const { contributor } = await createPendingTeam(server);
    const thirdUser = await createTestUser(server);

    assert.equal((await thirdUser.client.post(`/contributors/${contributor.id}/confirm`)).status, 404);
  });

  it('returns 403 after a block', async () => {
    const { owner, member, contributor } = await createPendingTeam(server);
    await insertTestBlock(server, owner, member);

    assert.equal((await member.client.post(`/contributors/${contributor.id}/confirm`)).status, 403);
  });

  it('returns 404 after the project is deleted', async () => {
    const { owner, member, project, contributor } = await createPendingTeam(server);
    await owner.client.delete(`/projects/${project.id}`).expect(204);

    assert.equal((await member.client.post(`/contributors/${contributor.id}/confirm`)).status, 404);
  });
});

describe('DELETE /contributors/:id', () => {
  for (const caller of ['owner', 'member'] as const) {
    it(`lets the ${caller} remove the entry`, async () => {
      const team = await createConfirmedTeam(server);

      await team[caller].client.delete(`/contributors/${team.contributor.id}`).expect(204);

      assert.deepEqual((await team.owner.client.get(`/projects/${team.project.id}`)).body.contributors, []);
    });
  }

  it('lets a blocked member remove the entry', async () => {
    const { owner, member, contributor } = await createConfirmedTeam(server);
    await insertTestBlock(server, owner, member);

    assert.equal((await member.client.delete(`/contributors/${contributor.id}`)).status, 204);
  });

  it('returns 404 to a third user', async () => {
    const { contributor } = await createConfirmedTeam(server);
    const thirdUser = await createTestUser(server);

    assert.equal((await thirdUser.client.delete(`/contributors/${contributor.id}`)).status, 404);
  });
});

describe('GET /profiles/:userId/contributions', () => {
  it('describes the project', async () => {
    const { member, project } = await createConfirmedTeam(server);

    const { body } = await member.client.get(`/profiles/${member.id}/contributions`);

    assert.deepEqual(body.items[0].project, {
      id: project.id,
      title: 'Harbour Bridge',
      year: null,
      coverKey: project.photoKeys[0],
    });
  });

  it('pages from the newest to the oldest', async () => {
    const { owner, member, contributor: olderEntry } = await createConfirmedTeam(server);
    const { body: newerEntry } = await postContributor(owner, (await createTestProject(owner)).id, member.id);
    await member.client.post(`/contributors/${newerEntry.id}/confirm`);
    const path = `/profiles/${member.id}/contributions?limit=1`;

    const { body: firstPage } = await owner.client.get(path);
    const { body: secondPage } = await owner.client.get(`${path}&cursor=${firstPage.nextCursor}`);

    assert.deepEqual(
      [firstPage.items[0].id, secondPage.items[0].id, secondPage.nextCursor],
      [newerEntry.id, olderEntry.id, null],
    );
  });
});
