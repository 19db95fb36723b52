import { expect, test } from './support/test';

const focusedId = (page) => page.evaluate(() => document.activeElement.dataset.testid ?? '');

/** Tabs to each control and presses Enter. Inside a grid, it goes by the arrow keys. */
async function pressByKeyboard(child, ...ids) {
  const { page } = child;
  for (const id of ids) {
    const target = child.el(id).last();
    await target.waitFor();
    await child.frames();
    for (let moves = 0; !(await target.evaluate((el) => el === document.activeElement)); moves++) {
      expect(moves, id).toBeLessThan(40);
      const [from, to] = [await focusedId(page), id].map(
        (name) => name.match(/^(?:cell|choose)-(\d+)/)?.[1]
      );
      await page.keyboard.press(from && to ? (to - from > 0 ? 'ArrowRight' : 'ArrowLeft') : 'Tab');
    }
    await page.keyboard.press('Enter');
  }
}

test('the keyboard alone runs the dots, the sieve and Your turn, wins a round and finishes Guided', async ({
  child,
  page,
}) => {
  const key = (...ids) => pressByKeyboard(child, ...ids);
  await key('home-chart', 'cell-29', 'next-pair');
  await expect(child.el('message')).toContainText('2 is not a factor of 29');
  await key('big-dots', 'next-pair', 'close');
  await expect(child.el('message')).toContainText('3 is not a factor of 29');
  await key('sieve', 'sieve-next', 'sieve-next');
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

test('a grid is one tab stop, and its arrow keys pass over numbers that are not offered', async ({
  child,
  page,
}) => {
  async function focusAfter(...keys) {
    for (const key of keys) await page.keyboard.press(key);
    return focusedId(page);
  }
  await pressByKeyboard(child, 'home-chart', 'cell-4');
  expect(await focusAfter('ArrowUp', 'ArrowDown', 'ArrowDown', 'ArrowRight')).toBe('cell-25');
  expect(await focusAfter('Tab')).not.toMatch('cell');
  expect(await focusAfter('Shift+Tab')).toBe('cell-25');
  expect(await focusAfter('Shift+Tab')).toBe('view-mult11');
  await pressByKeyboard(child, 'back', 'home-guided', 'pick-a');
  await child.el('close').focus();
  expect(await focusAfter('Tab')).toBe('choose-12');
  expect(await focusAfter('ArrowRight')).toBe('choose-14');
});

test('when the pressed control goes, the focus moves to the next thing to do', async ({
  child,
  page,
}) => {
  await pressByKeyboard(child, 'home-chart', 'view-composites', 'cell-4');
  for (const id of ['your-turn', 'key-2', 'next-number']) {
    await expect(child.el(id)).toBeFocused();
    await page.keyboard.press('Enter');
  }
  await expect(child.el('key-2')).toBeFocused();
  await pressByKeyboard(child, 'back');
  await expect(child.el('cell-4')).toBeFocused();
  await page.goBack();
  await expect(child.el('home-chart')).toBeFocused();

  await child.enterGrownUps();
  await child.savePair(20, 30);
  await pressByKeyboard(child, 'delete-20-30');
  await expect(child.el('undo-delete')).toBeFocused();
});
