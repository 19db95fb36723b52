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

test('the keyboard alone runs the dots, the sieve and Your turn, wins a round and finishes Guided', async ({
  child,
  page,
}) => {
  async function key(...ids) {
    for (const id of ids) {
      const target = child.el(id).last();
      await target.waitFor();
      for (let tabs = 0; !(await target.evaluate((el) => el === document.activeElement)); tabs++) {
        expect(tabs).toBeLessThan(130);
        await page.keyboard.press('Tab');
      }
      await page.keyboard.press('Enter');
    }
  }

  await key('home-chart', 'cell-29', 'next-pair');
  await expect(child.el('message')).toContainText('Rows of 3 leave 2 over');
  await key('sieve', 'sieve-next');
  await expect(child.el('cell-4')).toHaveAccessibleName('4, crossed out');

  await key('view-composites', 'cell-36', 'your-turn', 'key-6', 'node-open', 'key-3');
  await expect(child.el('so-far')).toHaveAccessibleName('36 equals 6 times 3 times 2');
  await key('key-2', 'another-way', 'watch', 'tab-division');
  await expect.poll(() => child.values('ladder-divisor')).toEqual([2, 2, 3, 3]);

  await key('back', 'back', 'home-pickComposites');
  const { composites } = await child.tiles();
  for (const n of composites) await key(`tile-${n}`, 'drop-circle');
  await key(`placed-${composites[0]}`);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');

  await key('go-home', 'home-guided', 'pick-a', 'choose-4', 'pick-b', 'choose-6', 'start');
  await key('node-composite', 'next', 'node-composite', 'next');
  await key('leaf-a', 'region-shared', 'leaf-a', 'region-left', 'leaf-b', 'region-right');
  await key('next', 'finish');
  expect(await child.stored('attempts')).toMatchObject([{ stars: 3 }, { stars: 3 }]);
});
