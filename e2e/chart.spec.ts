import { composite, primesOf, upTo } from './support/maths';
import { expect, SIZES, test } from './support/test';

/** Runs in the page: gathers what `selector` matches in each frame, until the page is told to stop. */
function watchFrames({ selector, attribute }) {
  window.seen = [];
  const look = () => {
    const found = [...document.querySelectorAll(selector)];
    window.seen.push(found.map((el) => el.getAttribute(attribute)).join());
    requestAnimationFrame(look);
  };
  look();
}

test('the view is remembered, and Back marks the number just seen', async ({ child }) => {
  await child.factorize(72);
  await child.tap('back');
  const [mark, cell] = [await child.center('just-seen'), await child.center('cell-72')];
  expect(Math.hypot(mark.x - cell.x, mark.y - cell.y)).toBeLessThan(1);
  await child.restart();
  await child.tap('home-chart');
  await expect(child.el('view-composites')).toHaveAttribute('aria-selected', 'true');
});

test('switching mid-sweep leaves only the last view', async ({ child }) => {
  await child.tap('home-chart');
  for (const view of ['composites', 'mult2', 'primes', 'mult10'])
    await child.hold(`view-${view}`, 0);
  await expect(child.el('grid-fill')).toHaveAttribute('d', /^M0 0(M[^M]+){10}$/);
  await expect(child.el('message')).toContainText('10 multiples of 10');
  expect(await child.labels('cell-4')).toEqual(['4']);
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`the fill is whole after a called-off switch and a resize (${reducedMotion})`, async ({
    child,
    page,
  }) => {
    const filled = (count) =>
      expect(child.el('grid-fill')).toHaveAttribute('d', new RegExp(`^M0 0(M[^M]+){${count}}$`));
    await page.emulateMedia({ reducedMotion });
    await child.restart();
    await child.tap('home-chart', 'view-mult7');
    await filled(14);
    await child.press('view-composites');
    await child.touch('touchCancel');
    await page.setViewportSize(SIZES.tablet);
    await filled(14);
    await expect
      .poll(async () => (await child.el('grid-fill').boundingBox()).height)
      .toBeGreaterThan(600);
    await expect(child.el('grid-fill')).toHaveAttribute('fill', '#2563EB');
    await child.tap('back', 'home-lcmLesson', 'pick-a');
    await filled(1);
  });
}

test('a view shows under the finger, stays after a long press, and goes if it slides off', async ({
  child,
}) => {
  await child.tap('home-chart');
  await child.carry([['view-mult5', 'cell-95']]);
  await child.lift();
  await expect(child.el('message')).toContainText('25 primes');

  await child.press('view-mult7');
  await expect(child.el('cell-49')).toHaveAttribute('aria-label', '49, multiple of 7');
  await child.touch('touchCancel');
  await expect(child.el('cell-49')).toHaveAttribute('aria-label', '49');
  expect(await child.stored('settings')).toBeNull();

  await child.hold('view-mult11', 1200);
  await expect(child.el('message')).toContainText('9 multiples of 11');
  await expect.poll(() => child.stored('settings')).toMatchObject({ lastChartView: 'mult11' });
});

test('with two fingers on the selector, the later one chooses', async ({ child }) => {
  await child.tap('home-chart');
  const [first, second] = [await child.center('view-mult2'), await child.center('view-mult10')];
  await child.touch('touchStart', first);
  await child.touch('touchStart', first, second);
  await child.touch('touchMove', { ...first, x: first.x + 20 }, second);
  await child.lift();
  await expect.poll(() => child.stored('settings')).toMatchObject({ lastChartView: 'mult10' });
  await expect(child.el('message')).toContainText('10 multiples of 10');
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

test('a burst of taps opens Factorization once', async ({ child, page }) => {
  await child.tap('home-chart', 'view-composites');
  await child.el('cell-72').evaluate((cell) => [1, 2, 3].forEach(() => cell.click()));
  await expect(page.getByTestId('result')).toHaveCount(1);
  await page.goBack();
  await expect(child.el('cell-72')).toBeVisible();
});

test('a cell passes through many shapes with a waist as it divides', async ({ child, page }) => {
  await page.evaluate(watchFrames, { selector: '[data-testid=waist]', attribute: 'd' });
  await child.factorize(4);
  await expect(child.el('node-prime')).toHaveCount(2);
  await page.waitForTimeout(700);
  const shapes = new Set(await page.evaluate(() => window.seen));
  expect([...shapes].filter((path) => path.includes('A')).length).toBeGreaterThan(3);
});

test('with reduced motion the steps still come, without movement', async ({ child, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await child.restart();
  await page.evaluate(watchFrames, { selector: '[data-testid=waist]', attribute: 'd' });
  await child.factorize(12);
  await expect(child.el('node-prime')).toHaveCount(3);
  const shapes = new Set(await page.evaluate(() => window.seen));
  expect([...shapes]).toEqual(['', 'M0 0', 'M0 0,M0 0']);
});

test('the player pauses, steps, skips and replays, and both tabs keep step', async ({
  child,
  page,
}) => {
  await child.factorize(54);
  await child.tap('skip', 'step-back', 'step-back');
  await page.waitForTimeout(800);
  expect(await child.labels('split-sum')).toEqual(['54 = 2 × 27']);
  await child.tap('step-forward');
  expect(await child.labels('split-reason')).toEqual(['it is even', 'its digits add up to 9']);
  await child.tap('tab-division');
  expect(await child.values('ladder-divisor')).toEqual([2, 3]);
  expect(await child.values('ladder-bottom')).toEqual([9]);
  await child.tap('replay');
  await expect(child.el('play-pause')).toHaveText('Pause');
  await expect(child.el('message')).toContainText('54 = 6 × 9');
  await expect(child.el('gathered')).toHaveText('3³ = 27');
});

test('any address gives a screen, and one for a bad number says why', async ({ child, page }) => {
  for (const n of ['0', '1', '101', '2.5', '-4', 'abc', '', '%']) {
    await page.goto(`/?screen=Factorization&n=${n}`);
    await expect(child.el('message')).toContainText('whole number from 2 to 100');
  }
  await child.tap('back');
  await expect(child.el('cell-1')).toBeVisible();
  await page.goto('/?screen=Factorization&n=23');
  await expect(child.el('result')).toHaveText('23 is prime');
  expect(await child.values('node-prime')).toEqual([23]);
  await page.goto('/?screen=Nowhere');
  await expect(child.el('home-chart')).toBeVisible();
});

test.describe('on the smallest phone', () => {
  test.use({ viewport: SIZES.small });

  /** Runs in the page: what is wrong with the picture's cells and notes. */
  function pictureFaults(picture) {
    const frame = picture.getBoundingClientRect();
    const parts = [...picture.querySelectorAll('[data-testid]')].filter(({ dataset }) =>
      /^(node|ladder|split)-/.test(dataset.testid)
    );
    const boxes = parts.map((el) => ({ el, box: el.getBoundingClientRect() }));
    const overlap = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;
    return boxes.flatMap(({ el, box }, index) => {
      const number = el.querySelector('[dir]') ?? el;
      const small =
        el.dataset.testid !== 'split-reason' && parseFloat(getComputedStyle(number).fontSize) < 14;
      const clipped =
        box.left < frame.left ||
        box.right > frame.right ||
        box.top < frame.top ||
        box.bottom > frame.bottom;
      const crowded = boxes.slice(index + 1).some((other) => overlap(box, other.box));
      return small || clipped || crowded ? [{ text: el.textContent, small, clipped, crowded }] : [];
    });
  }

  test('all 74 composites lay out on both tabs, and nothing moves as they grow', async ({
    child,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await child.restart();
    await child.tap('home-chart', 'view-composites');
    for (const n of upTo(100).filter(composite)) {
      await child.tap(`cell-${n}`);
      const places = () =>
        Promise.all(
          [child.el('node-composite').first(), 'result', 'skip'].map((id) => child.center(id))
        );
      const atFirst = await places();
      await child.tap('skip');
      expect(await child.values('node-prime')).toEqual(primesOf(n));
      expect([n, await places()]).toEqual([n, atFirst]);
      expect(await child.el('picture').evaluate(pictureFaults)).toEqual([]);
      await expect(child.el('skip')).toBeInViewport({ ratio: 1 });
      await child.tap('tab-division');
      expect(await child.el('picture').evaluate(pictureFaults)).toEqual([]);
      await child.tap('back');
    }
  });
});

for (const viewport of [SIZES.small, { width: 360, height: 640 }, SIZES.phone, SIZES.tablet]) {
  test(`the whole chart is in view at ${viewport.width} wide`, async ({ child, page }) => {
    await page.setViewportSize(viewport);
    await child.tap('home-chart');
    for (const view of await page.getByTestId(/^view-/).all()) {
      await view.tap();
      const { width, height } = await view.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      for (const id of [view, 'back', 'cell-1', 'cell-100', 'message']) {
        await expect(child.el(id)).toBeInViewport({ ratio: 0.99 });
      }
    }
  });
}
