import assert from 'node:assert/strict';
import { after, afterEach, it } from 'node:test';
import { createConfirmedTeam } from '../apps/api/test/support/contributors';
import { createTestProject } from '../apps/api/test/support/projects';
import { createTestUser } from '../apps/api/test/support/users';
import { listAccessibilityViolations } from './support/accessibility';
import { startBrowserEnvironment } from './support/environment';

const { server, openPage, closePages, stopEnvironment } = await startBrowserEnvironment();
afterEach(closePages);
after(stopEnvironment);

const privateUser = await createTestUser(server, { isPublic: false });
const longNameUser = await createTestUser(server, { displayName: 'W'.repeat(100), headline: '建築'.repeat(80) });
const longTitleProject = await createTestProject(longNameUser, { title: 'W'.repeat(160), role: 'Architect' });
const team = await createConfirmedTeam(server, {
  memberFields: { displayName: 'W'.repeat(100) },
  role: 'W'.repeat(100),
});

const PATHS_BY_PAGE = {
  'Title block profile': '/u/rosa_delgado',
  'Blueprint profile': '/u/tomas_lindqvist',
  'Steel profile': '/u/maya_okafor',
  'Studio profile': '/u/priya_raman',
  'long-name profile': `/u/${longNameUser.handle}`,
  project: `/u/${longNameUser.handle}/projects/${longTitleProject.id}`,
  'project team': `/u/${team.owner.handle}/projects/${team.project.id}`,
  private: `/u/${privateUser.handle}`,
  'sign-in': '/u/maya_okafor/sign-in',
  'not-found': '/no-such-page',
};

for (const [pageName, path] of Object.entries(PATHS_BY_PAGE)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    it(`finds no accessibility violation on the ${pageName} page in ${colorScheme}`, async () => {
      const page = await openPage(path, { colorScheme });

      assert.deepEqual(await listAccessibilityViolations(page), []);
    });
  }

  it(`fits the ${pageName} page in 320 px`, async () => {
    const page = await openPage(path, { viewport: { width: 320, height: 568 } });

    assert.equal(await page.evaluate('document.documentElement.scrollWidth'), 320);
  });
}

it('prompts a visitor without JavaScript to sign in before following', async () => {
  const page = await openPage('/u/maya_okafor', { javaScriptEnabled: false });

  await page.getByRole('link', { name: 'Follow' }).click();

  assert.equal(await page.getByRole('heading', { level: 1 }).innerText(), 'Sign in to follow or message Maya Okafor');
});

it('loads 320 px covers on a phone with a 3x screen', async () => {
  const page = await openPage('/u/priya_raman', { deviceScaleFactor: 3 });
  const cover = page.locator('.project-grid img').first();

  await cover.scrollIntoViewIfNeeded();
  await cover.evaluate((image: HTMLImageElement) => image.decode());

  assert.match(await cover.evaluate((image: HTMLImageElement) => image.currentSrc), /width=320$/);
});

it('leaves the buttons off a printed profile', async () => {
  const page = await openPage('/u/maya_okafor');

  await page.emulateMedia({ media: 'print' });

  assert.equal(await page.getByText('Save contact').evaluate((link) => link.checkVisibility()), false);
});
