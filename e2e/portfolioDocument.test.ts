import assert from 'node:assert/strict';
import { after, afterEach, it } from 'node:test';
import { LIMITS } from '@tiebeam/contracts';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { uploadTestPhoto } from '../apps/api/test/support/media';
import { createTestProject } from '../apps/api/test/support/projects';
import { createTestUser } from '../apps/api/test/support/users';
import { startBrowserEnvironment } from './support/environment';

const { server, openPage, closePages, stopEnvironment } = await startBrowserEnvironment();
afterEach(closePages);
after(stopEnvironment);

const SENTENCE = 'A cross-laminated timber house over a glazed ground floor, built in eleven months beside the creek. ';
const DESCRIPTIONS = [
  ...[0, 8, 20, 50].map((sentenceCount) => SENTENCE.repeat(sentenceCount)),
  ...[12, 20, 29].map((lineCount) => '- Piling\n'.repeat(lineCount)),
  ...[14, 34].map((sentenceCount) =>
    '木造の図書館で、耐震補強を行い町の中心として再生しました。'.repeat(sentenceCount),
  ),
  'مكتبة عامة مبنية من الخشب، تم تدعيمها ضد الزلازل. '.repeat(16),
];

const owner = await createTestUser(server, { credentials: [{ name: 'RA', licenseNumber: '11482' }] });
const photoKeys = Array(3).fill(await uploadTestPhoto(owner));
const projects = await Promise.all(
  [...DESCRIPTIONS, ...DESCRIPTIONS].map((description) =>
    createTestProject(owner, {
      description,
      photoKeys,
      role: 'Architect',
      type: 'Civic',
      location: 'Salem',
      year: 2020,
    }),
  ),
);
const { text: html } = await owner.client
  .get(`/me/portfolio.html?projectIds=${projects.map(({ id }) => id)}`)
  .expect(200);

async function openDocument() {
  const page = await openPage('about:blank', { offline: true, viewport: { width: 700, height: 1000 } });
  await page.setContent(html);
  return page;
}

for (const format of ['A4', 'Letter']) {
  it(`prints a cover and one page per project on ${format}`, async () => {
    const pdf = await (await openDocument()).pdf({ format });

    assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length, 1 + LIMITS.portfolioProjectCount);
  });
}

it("encodes the public profile's address in the cover's QR code", async () => {
  const screenshot = await (await openDocument()).getByRole('link', { name: 'Scan to view my profile' }).screenshot();

  const { data: pixels, info } = await sharp(screenshot).ensureAlpha().raw().toBuffer({ resolveWithObject: true });

  assert.equal(
    decodeQrCode(new Uint8ClampedArray(pixels), info.width, info.height)?.data,
    `${server.url}/u/${owner.handle}`,
  );
});
