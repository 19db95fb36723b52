import { AxeBuilder } from '@axe-core/playwright';

import { cutOffText, enlargeText } from './support/largeText';
import { expect, SIZES, test } from './support/test';
import { TOUR } from './support/tour';

test.use({ viewport: SIZES.small });

for (const [part, walk] of Object.entries(TOUR)) {
  test(`${part}: axe finds no violation, and no text is cut off`, async ({ child, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await child.restart();
    await walk(child, async (name) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect([name, ...found, ...(await page.evaluate(cutOffText))]).toEqual([name]);
    });
  });

  test(`${part}: no text is cut off at 200%`, async ({ child, page }) => {
    await page.addInitScript(enlargeText);
    await child.restart();
    await walk(child, async (name) => {
      expect([name, ...(await page.evaluate(cutOffText))]).toEqual([name]);
    });
  });
}
