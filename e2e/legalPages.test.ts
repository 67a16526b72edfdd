import assert from 'node:assert/strict';
import { after, afterEach, it } from 'node:test';
import { LEGAL_PAGES } from '../apps/api/src/views/legalPages';
import { listAccessibilityViolations } from './support/accessibility';
import { startBrowserEnvironment } from './support/environment';

const { openPage, closePages, stopEnvironment } = await startBrowserEnvironment();
afterEach(closePages);
after(stopEnvironment);

for (const { path } of LEGAL_PAGES) {
  for (const colorScheme of ['light', 'dark'] as const) {
    it(`finds no accessibility violation on ${path} in ${colorScheme}`, async () => {
      const page = await openPage(path, { colorScheme });

      assert.deepEqual(await listAccessibilityViolations(page), []);
    });
  }
}
