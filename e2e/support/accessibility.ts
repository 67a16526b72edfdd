import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** Returns one line for each axe-core violation on the page. */
export async function listAccessibilityViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' ')}`);
}
