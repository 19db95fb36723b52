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

for (const size of ['medium', 'phone', 'tabletWide']) {
  test.describe(`${size} in motion`, () => {
    test.use({ viewport: SIZES[size] });

    test('frames of the dots, the sieve, a split and the ending', async ({ child, page }) => {
      test.slow();
      const click = async (...ids) => {
        for (const id of ids) {
          await child.el(id).dispatchEvent('click');
          await page.clock.runFor(id === ids.at(-1) ? 0 : 1500);
        }
      };
      async function film(name, frames, everyMs) {
        for (let frame = 0; frame < frames; frame++) {
          await page.clock.runFor(everyMs);
          await page.screenshot({ path: `.cache/screenshots/${size}/film-${name}-${frame}.png` });
        }
      }
      await page.clock.install();
      await child.restart();
      await child.tap('home-chart');
      await page.clock.pauseAt(Date.now() + 60_000);
      await click('cell-91');
      await film('dots', 6, 130);
      await click('cell-36', 'next-pair');
      await film('pair', 6, 130);
      await click('sieve', 'sieve-next', 'sieve-next');
      await film('sieve', 6, 250);
      await click('view-composites');
      await film('sweep', 4, 130);
      await click('cell-72', 'your-turn', 'key-6', 'key-3', 'key-4');
      await film('split', 8, 70);
      await click('key-2');
      await film('ending', 8, 300);
    });
  });
}

test('moments under a finger', async ({ child, page }) => {
  const shoot = (name) => page.screenshot({ path: `.cache/screenshots/phone/${name}.png` });
  await child.tap('home-pickComposites');
  const { composites } = await child.tiles();
  await child.place(composites[0]);
  await child.carry([[`tile-${composites[1]}`, 'drop-circle']]);
  await shoot('finger-drag');
  await child.lift();
  await child.press(`placed-${composites[0]}`);
  await page.waitForTimeout(400);
  await shoot('finger-hold');
  await child.touch('touchCancel');
  await child.tap('back', 'home-chart');
  await child.press('cell-2');
  await shoot('finger-swell');
});
