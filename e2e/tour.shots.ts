import { SIZES, test } from './support/test';
import { TOUR } from './support/tour';

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(size, () => {
    test.use({ viewport });
    for (const [part, walk] of Object.entries(TOUR)) {
      test(part, async ({ child, page }) => {
        test.slow();
        const shoot = async (name) => {
          await page.waitForTimeout(650);
          await page.screenshot({ path: `.cache/screenshots/${size}/${name}.png` });
        };
        await walk(child, shoot, true);
      });
    }
  });
}
