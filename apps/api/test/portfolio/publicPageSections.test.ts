import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS } from '@tiebeam/contracts';
import { createConfirmedTeam, postContributor } from '../support/contributors';
import { createTestProject } from '../support/projects';
import { createTestRecommendation } from '../support/recommendations';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();
const MARKUP = '"><script>alert(1)</script>';

async function getPageText(path: string) {
  return (await server.visitor.get(path).expect(200)).text;
}

async function followLink(path: string, linkText: string) {
  const linkPath = (await getPageText(path)).match(`href="([^"#]+)[^"]*">${linkText}<`)?.[1];
  return getPageText(linkPath ?? assert.fail(`${path} has no link "${linkText}"`));
}

async function createRecommendation(subject: TestUser, text: string) {
  return createTestRecommendation(await createTestUser(server), subject, { text });
}

describe('project teams on the public pages', () => {
  it("links from the project to the contributor's profile", async () => {
    const { owner, member, project } = await createConfirmedTeam(server);

    assert.ok((await getPageText(`/u/${owner.handle}/projects/${project.id}`)).includes(`href="/u/${member.handle}"`));
  });

  it("links from the contributor's profile to the project", async () => {
    const { owner, member, project } = await createConfirmedTeam(server);

    assert.ok((await getPageText(`/u/${member.handle}`)).includes(`href="/u/${owner.handle}/projects/${project.id}"`));
  });

  it('escapes markup in a role', async () => {
    const { owner, member, project } = await createConfirmedTeam(server, { role: MARKUP });

    const pages = await Promise.all(
      [`/u/${owner.handle}/projects/${project.id}`, `/u/${member.handle}`].map(getPageText),
    );

    assert.doesNotMatch(pages.join(''), /<script/);
  });

  it('links to the second page of "Worked on"', async () => {
    const { owner, member } = await createConfirmedTeam(server);
    for (let index = 0; index < LIMITS.defaultPageSize; index++) {
      const { body: contributor } = await postContributor(owner, (await createTestProject(owner)).id, member.id);
      await member.client.post(`/contributors/${contributor.id}/confirm`);
    }

    assert.match(await followLink(`/u/${member.handle}`, 'More team projects'), /Harbour Bridge/);
  });
});

describe('recommendations outside the app', () => {
  const readersByView = {
    'the public profile': (user: TestUser) => getPageText(`/u/${user.handle}`),
    'the portfolio document': async (user: TestUser) =>
      (await user.client.get(`/me/portfolio.html?projectIds=${(await createTestProject(user)).id}`).expect(200)).text,
  };

  for (const [viewName, readView] of Object.entries(readersByView)) {
    it(`shows the escaped text in ${viewName}`, async () => {
      const subject = await createTestUser(server);
      await createRecommendation(subject, MARKUP);

      assert.match(await readView(subject), /&lt;script&gt;alert/);
    });

    it(`omits a hidden one from ${viewName}`, async () => {
      const subject = await createTestUser(server);
      const { id } = await createRecommendation(subject, 'Finished the roof a week early.');
      await subject.client.put(`/recommendations/${id}/hidden`).send({ hidden: true }).expect(200);

      assert.doesNotMatch(await readView(subject), /Finished the roof/);
    });
  }

  it('links to the second page on the public profile', async () => {
    const subject = await createTestUser(server);
    await createRecommendation(subject, 'The oldest recommendation of all.');
    for (let index = 0; index < LIMITS.defaultPageSize; index++) {
      await createRecommendation(subject, 'A newer recommendation.');
    }

    assert.match(await followLink(`/u/${subject.handle}`, 'More recommendations'), /The oldest recommendation/);
  });
});

describe('the footer', () => {
  for (const path of ['/terms', '/privacy']) {
    it(`links to ${path}`, async () => {
      const { handle } = await createTestUser(server);

      assert.ok((await getPageText(`/u/${handle}`)).includes(`href="${path}"`));
    });
  }
});
