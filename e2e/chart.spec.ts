import { enlargeText } from './support/largeText';
import { upTo } from './support/maths';
import { watchFrames } from './support/pictures';
import { expect, SIZES, test } from './support/test';

const expectShapes = (child, id, count) =>
  expect(child.page.getByTestId(id)).toHaveAttribute('d', new RegExp(`^M0 0(M[^M]+){${count}}$`));

test('the view is remembered, and Back shows the number just seen', async ({ child }) => {
  await child.factorize(72);
  await child.tap('back');
  const [mark, cell] = [await child.center('just-seen'), await child.center('cell-72')];
  expect(Math.hypot(mark.x - cell.x, mark.y - cell.y)).toBeLessThan(1);
  await expect(child.el('dots')).toHaveAccessibleName('8 rows of 9');
  await expectShapes(child, 'dots-in-rows', 72);
  await child.restart();
  await child.tap('home-chart');
  await expect(child.el('view-composites')).toHaveAttribute('aria-selected', 'true');
});

test('in every frame of a switch, just the white numerals have a filled circle', async ({
  child,
  page,
}) => {
  await child.tap('home-chart');
  await page.evaluate(() => {
    window.seen = new Set();
    const look = () => {
      const cells = [...document.querySelectorAll('[data-testid^=cell-] > *')];
      const white = cells.filter((cell) => getComputedStyle(cell).color === 'rgb(255, 255, 255)');
      const circles = document
        .querySelector('[data-testid=grid-fill]')
        .getAttribute('d')
        .split('M');
      window.seen.add(`${white.length} on ${circles.length - 2}`);
      requestAnimationFrame(look);
    };
    look();
  });
  await child.tap('view-composites', 'view-mult2', 'view-mult10');
  await expect
    .poll(() => page.evaluate(() => [...window.seen]))
    .toEqual([25, 74, 50, 10].map((n) => `${n} on ${n}`));
});

test('a pressed circle swells round the finger, and shrinks when the touch is cancelled', async ({
  child,
}) => {
  await child.tap('home-chart');
  await child.press('cell-51');
  expect((await child.el('swollen').boundingBox()).width).toBeGreaterThan(64);
  await child.touch('touchCancel');
  await expect(child.el('swollen')).toHaveCount(0);
});

for (const [reducedMotion, moves] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`dots and the sieve reach their end, and move on the way: ${moves}`, async ({
    child,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await child.restart();
    const shapesSeen = () => page.evaluate(() => new Set(window.seen).size);
    await child.tap('home-chart', 'cell-97', 'next-pair');
    await expectShapes(child, 'dots-in-rows', 96);
    await page.evaluate(watchFrames, { selector: '[data-testid=dots-in-rows]', attribute: 'd' });
    await child.tap('next-pair', 'next-pair', 'next-pair');
    await expect(child.el('dots')).toHaveAccessibleName('5 rows of 19 and 2 left over');
    await expectShapes(child, 'dots-in-rows', 95);
    await expectShapes(child, 'dots-left-over', 2);
    await page.waitForTimeout(700);
    expect((await shapesSeen()) > 8).toBe(moves);

    await child.restart();
    await child.tap('home-chart', 'sieve', 'sieve-next');
    await page.evaluate(watchFrames, { selector: '[data-testid=sieve-strokes]', attribute: 'd' });
    await child.tap('sieve-next');
    await expectShapes(child, 'sieve-strokes', 49);
    expect((await shapesSeen()) > 8).toBe(moves);
    await child.tap('sieve-next', 'sieve-next', 'cell-15');
    await expect(child.el('message')).toContainText('3 equal rows of 5');
    await child.tap('view-mult3');
    await expect(page.getByLabel('crossed out')).toHaveCount(0);
  });
}

for (const viewport of [SIZES.small, SIZES.compact, SIZES.medium, SIZES.phone, SIZES.tablet]) {
  test(`at ${viewport.width} wide the whole chart is in view, and no page of the card moves it`, async ({
    child,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await child.restart();
    await child.tap('home-chart');
    await expect(child.el('dots')).toHaveCount(viewport.height >= 616 ? 1 : 0);
    for (const view of await page.getByTestId(/^view-/).all()) {
      const { width, height } = await view.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      for (const id of [view, 'cell-1', 'cell-100', 'message'])
        await expect(child.el(id)).toBeInViewport({ ratio: 0.99 });
    }

    const presses = [
      ...Array(9).fill('next-pair'),
      ...upTo(100).flatMap((n) => [
        `cell-${n}`,
        ...Array(n < 14 || n > 95 ? 13 : 0).fill('next-pair'),
      ]),
      'sieve',
      ...Array(12).fill(['cell-97', 'cell-90', 'sieve-next']).flat(),
      'view-composites',
      ...[2, 3, 5, 7, 10, 11].flatMap((k) => [`view-mult${k}`, 'next-pair', 'cell-100', 'cell-99']),
    ];
    const movedBy = await page.evaluate(async (ids) => {
      const find = (id) => document.querySelector(`[data-testid=${id}]`);
      const place = () =>
        ['cell-100', 'picture'].map((id) => find(id).getBoundingClientRect().bottom).join();
      const atFirst = place();
      const moved = [];
      for (const id of ids) {
        find(id)?.click();
        await new Promise((resolve) => setTimeout(resolve));
        if (place() !== atFirst) moved.push(find('message').textContent);
      }
      return moved;
    }, presses);
    expect(movedBy).toEqual([]);
  });
}

/** Runs in the page: how many dots lie whole inside the picture and the window, and their size. */
function countDots(picture) {
  const frame = picture.getBoundingClientRect();
  const paths = [...picture.querySelectorAll('[data-testid^=dots-]')];
  const origin = paths[0].ownerSVGElement.getBoundingClientRect();
  const size = Number(paths[0].getAttribute('stroke-width'));
  const whole = paths
    .flatMap((path) => [...path.getAttribute('d').matchAll(/M([\d.]+) ([\d.]+)/g)].slice(1))
    .map(([, x, y]) => [origin.x + Number(x), origin.y + Number(y)])
    .filter(
      ([x, y]) =>
        Math.min(
          x - frame.left,
          frame.right - x,
          y - frame.top,
          frame.bottom - y,
          innerHeight - y
        ) >=
        size / 2
    );
  return { count: whole.length, countable: size >= 12 };
}

for (const [viewport, textScale] of [
  [SIZES.small, 1],
  [SIZES.compact, 1],
  [SIZES.phone, 1.5],
  [SIZES.phone, 2],
  [SIZES.tabletWide, 1],
]) {
  test(`at ${viewport.width} wide with text × ${textScale}, the dots of 12, 13 and 91 can be counted`, async ({
    child,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(enlargeText, textScale);
    await page.goto('/?screen=Chart');
    for (const count of [12, 13, 91]) {
      await child.tap(`cell-${count}`, 'big-dots');
      await expect(() =>
        expect(child.el('dots').evaluate(countDots)).resolves.toEqual({ count, countable: true })
      ).toPass({ timeout: 5000 });
      await expect(child.el('next-pair')).toBeInViewport({ ratio: 0.99 });
      await child.tap('close');
    }
    await child.tap('split-it');
    await expect(child.el('result')).toHaveText('91 = 7 × 13');
  });
}
