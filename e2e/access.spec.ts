import { AxeBuilder } from '@axe-core/playwright';

import { cutOffText } from './support/largeText';
import { expect, SIZES, STILL, test } from './support/test';
import { TOUR } from './support/tour';

test.use({ ...STILL, viewport: SIZES.small });

for (const [part, walk] of Object.entries(TOUR)) {
  test(`${part}: axe finds no violation, and no text is cut off`, async ({ child, page }) => {
    await walk(child, async (name) => {
      // The app has no frames, so axe need not open a second page to gather their results.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect([name, ...found, ...(await page.evaluate(cutOffText))]).toEqual([name]);
    });
  });

  test.describe(() => {
    test.use({ textScale: 2 });
    test(`${part}: no text is cut off at 200%`, async ({ child, page }) => {
      await walk(child, async (name) => {
        expect([name, ...(await page.evaluate(cutOffText))]).toEqual([name]);
      });
    });
  });
}
