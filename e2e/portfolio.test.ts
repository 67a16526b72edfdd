import assert from 'node:assert/strict';
import { after, afterEach, it } from 'node:test';
import decodeQrCode from 'jsqr';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { createImage } from '../apps/api/test/support/media';
import { createTestProject } from '../apps/api/test/support/projects';
import { createTestUser } from '../apps/api/test/support/users';
import { waitUntil } from '../apps/api/test/support/waiting';
import { startBrowserEnvironment } from './support/environment';

const { server, openApp, openPage, closePages, stopEnvironment } = await startBrowserEnvironment();
afterEach(closePages);
after(stopEnvironment);

async function openProfileAction(email: string, actionName: string) {
  const page = await openApp(email);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: actionName, exact: true }).click();
  return page;
}

async function scanQrCode(page: Page, imageName: string) {
  const screenshot = await page.getByRole('img', { name: imageName }).screenshot();
  const { data, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return (
    decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data ?? assert.fail('No QR code was decoded')
  );
}

async function saveForm(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Portfolio', exact: true }).waitFor();
}

it('opens the public profile from the rendered QR code', async () => {
  const appPage = await openProfileAction('maya@example.com', 'QR');

  const visitorPage = await openPage(await scanQrCode(appPage, 'QR code of your profile link'));

  assert.equal(await visitorPage.getByRole('heading', { level: 1 }).innerText(), 'Maya Okafor');
});

it('encodes a non-Latin name in the contact QR code', async () => {
  const user = await createTestUser(server, { displayName: '高橋 Müller' });
  const page = await openProfileAction(user.email, 'QR');

  await page.getByRole('radio', { name: 'Contact (no signal)' }).click();

  assert.match(await scanQrCode(page, 'QR code of your contact details'), /^FN:高橋 Müller\r$/m);
});

it('publishes a large photo at 2,048 px', async () => {
  const user = await createTestUser(server);
  const page = await openProfileAction(user.email, 'Add project');
  await page.getByLabel('Title').fill('Site photo');
  await page.getByRole('button', { name: 'Add photos' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer: await createImage(4032, 3024).jpeg().toBuffer() });
  await page.getByText('Cover', { exact: true }).waitFor();

  await saveForm(page);

  const { rows } = await server.context.pool.query('SELECT width, height FROM media WHERE uploader_id = $1', [user.id]);
  assert.deepEqual(rows, [{ width: 2048, height: 1536 }]);
});

it('stores the order made by dragging a project to the top', async () => {
  const user = await createTestUser(server);
  for (const title of ['A', 'B', 'C']) await createTestProject(user, { title });
  const page = await openProfileAction(user.email, 'Reorder');
  // The list ignores presses until it has measured its rows and positioned each one absolutely.
  await page
    .locator('[style*="position: absolute"]', {
      has: page.getByLabel('Reorder C'),
      hasNot: page.getByLabel('Reorder A'),
    })
    .waitFor();
  const handlePosition = { x: 325, y: 34 };
  await page.getByLabel('Reorder C').hover({ position: handlePosition });
  const firstRow = (await page.getByLabel('Reorder A').boundingBox()) ?? assert.fail('The first row is not visible');

  await page.mouse.down();
  await waitUntil(async () => ((await page.getByLabel('Reorder C').boundingBox())?.width ?? 0) > firstRow.width);
  await page.mouse.move(firstRow.x + handlePosition.x, firstRow.y + 10, { steps: 20 });
  await waitUntil(async () => ((await page.getByLabel('Reorder A').boundingBox())?.y ?? 0) > firstRow.y + 20);
  await page.mouse.up();
  await saveForm(page);

  const { body } = await user.client.get(`/profiles/${user.id}/projects`);
  assert.deepEqual(
    body.items.map((project: { title: string }) => project.title),
    ['C', 'A', 'B'],
  );
});
