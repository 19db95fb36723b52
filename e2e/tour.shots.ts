import { enlargeText } from './support/largeText';
import { SIZES, test } from './support/test';
import { TOUR } from './support/tour';

const LARGE_TEXT = { 'small-large-text': SIZES.small, 'phone-large-text': SIZES.phone };

for (const [size, viewport] of Object.entries({ ...SIZES, ...LARGE_TEXT })) {
  test.describe(size, () => {
    test.use({ viewport });
    for (const [part, walk] of Object.entries(TOUR)) {
      test(part, async ({ child, page }) => {
        test.slow();
        const largeText = size.endsWith('large-text');
        if (largeText) await page.addInitScript(enlargeText);
        await child.restart();
        const shoot = async (name) => {
          await page.waitForTimeout(/ending|sieve/.test(name) ? 2400 : 800);
          await page.screenshot({ path: `.cache/screenshots/${size}/${name}.png` });
        };
        await walk(child, shoot, ['small', 'phone', 'tabletWide'].includes(size));
      });
    }
  });
}

test('moments under a finger, and a strip of frames through one split', async ({ child, page }) => {
  const shoot = (name, clip) =>
    page.screenshot({ path: `.cache/screenshots/moments/${name}.png`, clip });
  await page.clock.install();
  await child.restart();
  await child.tap('home-pickComposites');
  const { composites } = await child.tiles();
  await child.place(composites[0]);
  await child.carry([[`tile-${composites[1]}`, 'drop-circle']]);
  await shoot('drag');
  await child.lift();
  await child.press(`placed-${composites[0]}`);
  await page.waitForTimeout(400);
  await shoot('hold');
  await child.touch('touchCancel');

  await child.restart();
  await child.tap('home-chart');
  await page.clock.pauseAt(Date.now() + 60_000);
  await child.hold('view-composites', 0);
  await page.clock.runFor(280);
  await shoot('sweep');
  await page.clock.runFor(600);
  await child.press('cell-72');
  await shoot('swell');
  await child.lift();
  await child.el('result').waitFor();
  await page.clock.runFor(600);
  for (let frame = 10; frame < 22; frame++) {
    await shoot(`split-${frame}`, { x: 16, y: 105, width: 210, height: 190 });
    await page.clock.runFor(50);
  }
  await page.clock.runFor(850);
  await shoot('midway');
});
