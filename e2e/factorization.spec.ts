import { composite, primesOf, upTo } from './support/maths';
import { pictureFaults, watchFrames } from './support/pictures';
import { expect, SIZES, test } from './support/test';

const WAIST = { selector: '[data-testid=waist]', attribute: 'd' };

test('a burst of taps opens Factorization once', async ({ child, page }) => {
  await child.tap('home-chart', 'view-composites');
  await child.el('cell-72').evaluate((cell) => [1, 2, 3].forEach(() => cell.click()));
  await expect(page.getByTestId('result')).toHaveCount(1);
  await page.goBack();
  await expect(child.el('cell-72')).toBeVisible();
});

test('a cell passes through many shapes with a waist as it divides', async ({ child, page }) => {
  await page.evaluate(watchFrames, WAIST);
  await child.factorize(4);
  await expect(child.el('node-prime')).toHaveCount(2);
  await page.waitForTimeout(700);
  const shapes = new Set(await page.evaluate(() => window.seen));
  expect([...shapes].filter((path) => path.includes('A')).length).toBeGreaterThan(3);
});

test('with reduced motion the steps still come, without movement', async ({ child, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await child.restart();
  await page.evaluate(watchFrames, WAIST);
  await child.factorize(12);
  await expect(child.el('node-prime')).toHaveCount(3);
  expect([...new Set(await page.evaluate(() => window.seen))]).toEqual(['', 'M0 0']);
});

test('the player pauses, steps, skips and replays, and both tabs keep step', async ({
  child,
  page,
}) => {
  await child.factorize(96);
  await child.tap('replay', 'play-pause');
  const paused = await child.values('node-prime');
  await page.waitForTimeout(1400);
  expect(await child.values('node-prime')).toEqual(paused);
  await child.tap('skip', 'step-back');
  await expect(child.el('message')).toHaveText('6 is even. So 6 = 2 × 3.');
  await child.tap('tab-division');
  await expect(child.el('message')).toHaveText('6 is even. So 6 ÷ 2 = 3.');
  await child.tap('tab-tree');
  await child.tap('step-back', 'step-back', 'step-back', 'step-back', 'step-forward');
  expect(await child.labels('split-reason')).toEqual(['96 is even', '48 is even']);
  await expect(child.el('product')).toHaveText('96 = 2 × 2 × 24');
  await child.tap('tab-division');
  expect(await child.values('ladder-divisor')).toEqual([2, 2]);
  expect(await child.values('ladder-bottom')).toEqual([24]);
  await child.tap('play-pause');
  await expect(child.el('gathered')).toHaveText('2⁵ = 32');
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
  await page.goto('/?screen=Factorization&n=72');
  await child.tap('back');
  await expect(child.el('dots')).toHaveAccessibleName('8 rows of 9');
  for (const [screen, id] of Object.entries({
    Nowhere: 'home-chart',
    Chart: 'cell-100',
    PickPrimes: 'drop-circle',
    PickComposites: 'drop-circle',
    LcmLesson: 'tab-multiples',
    GcfLesson: 'tab-factors',
    Guided: 'start',
    Progress: 'attempt-row',
    GrownUps: 'gate-answer',
  })) {
    await page.goto(`/?screen=${screen}`);
    await expect(child.el(id).first()).toBeVisible();
  }
});

test('on a small phone, all 74 composites lay out on both tabs, and nothing moves as they grow', async ({
  child,
  page,
}) => {
  test.slow();
  await page.setViewportSize(SIZES.small);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await child.restart();
  await child.tap('home-chart', 'view-composites');
  for (const n of upTo(100).filter(composite)) {
    await child.tap(`cell-${n}`);
    const places = () =>
      Promise.all(
        [child.el('node-composite').first(), 'result', 'skip'].map((id) => child.center(id))
      );
    const faults = () => child.el('picture').evaluate(pictureFaults);
    const atFirst = await places();
    await child.skip();
    await expect.poll(() => child.values('node-prime')).toEqual(primesOf(n));
    await expect.poll(faults).toEqual([]);
    expect([n, await places()]).toEqual([n, atFirst]);
    await child.el('tab-division').dispatchEvent('click');
    await child.skip();
    await expect.poll(() => child.values('ladder-bottom')).toEqual([1]);
    await expect.poll(faults).toEqual([]);
    await child.tap('back');
  }
});
