import { enlargeText } from './support/largeText';
import { primesOf } from './support/maths';
import { pictureFaults } from './support/pictures';
import { expect, SIZES, test } from './support/test';

test.use({ viewport: SIZES.small });

async function takeTurn(child, n) {
  await child.factorize(n);
  await expect(child.el('your-turn')).toBeInViewport({ ratio: 1 });
  await child.tap('your-turn');
}

for (const [n, keys, start, result] of [
  [72, [6, 2, 3, 2], '6 × 12', '2³ × 3²'],
  [36, [6, 3, 2], '6 × 6', '2² × 3²'],
  [100, [10, 5, 2], '10 × 10', '2² × 5²'],
  [96, [8, 4, 2, 4, 2], '8 × 12', '2⁵ × 3'],
  [64, [2, 2, 2, 2, 2], '2 × 32', '2⁶'],
  [58, [2, 'prime'], '2 × 29', '2 × 29'],
]) {
  test(`${n} by ${start}, pressed in mid-split, ends in ${result}`, async ({ child, page }) => {
    await takeTurn(child, n);
    for (const key of await page.getByTestId(/^key-/).all()) {
      const { width, height } = await key.boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
    }
    const picture = await child.el('picture').boundingBox();
    await child.keys(keys[0]);
    await expect(child.el('so-far')).toHaveText(`${n} = ${start}`);
    await expect(child.el('result')).toHaveCount(0);
    await child.keys(...keys.slice(1));
    await expect(child.el('result')).toHaveText(`${n} = ${result}`);
    // 58 splits in only one way, which leaves nothing to compare.
    const hasAnotherWay = n !== 58;
    const yours = await child.el('your-primes').textContent();
    expect(
      yours
        .match(/\d+/g)
        .map(Number)
        .slice(hasAnotherWay ? 0 : 1)
    ).toEqual(primesOf(n));
    await expect(child.el('app-primes')).toHaveText(hasAnotherWay ? [yours] : []);
    expect(await child.el('picture').boundingBox()).toEqual(picture);
    await page.waitForTimeout(700);
    expect(await child.el('picture').evaluate(pictureFaults)).toEqual([]);
    await expect(child.el('another-way')).toHaveCount(hasAnotherWay ? 1 : 0);
  });
}

test('misses teach, a tapped cell takes the keys, and Undo takes a split back', async ({
  child,
}) => {
  await takeTurn(child, 84);
  await child.keys(4);
  await child.tap(child.el('node-open').last());
  await child.keys(2);
  await expect(child.el('message')).toContainText('21 ÷ 2 is 10 with 1 left over');
  await child.keys('prime');
  await expect(child.el('message')).toContainText('Try 3.');
  expect(await child.values('node-open')).toEqual([4, 21]);
  await child.keys(7);
  await expect(child.el('so-far')).toHaveText('84 = 4 × 7 × 3');
  await child.tap('undo', 'undo');
  expect(await child.values('node-open')).toEqual([84]);
  await expect(child.el('undo')).toBeDisabled();
});

test('the longest hints fit their lines, so the tree does not move', async ({ child }) => {
  await child.tap('home-chart', 'view-composites');
  for (const [n, ...keys] of [
    [94, 2, 10, 10],
    [91, 10, 10],
    [87, 10, 10],
  ]) {
    await child.tap(`cell-${n}`, 'your-turn');
    const picture = await child.el('picture').boundingBox();
    await child.keys(...keys);
    await expect(child.el('message')).toContainText('Hint');
    expect(await child.el('picture').boundingBox()).toEqual(picture);
    await child.tap('back');
  }
});

test('a ladder takes its primes in any order, and each tab keeps its own working', async ({
  child,
}) => {
  await takeTurn(child, 84);
  await child.tap('key-6', 'tab-division');
  await child.keys(7, 5, 3);
  await child.tap('tab-tree');
  await expect(child.el('so-far')).toHaveText('84 = 6 × 14');
  await child.tap('tab-division');
  await child.keys(2, 2);
  expect(await child.values('ladder-divisor')).toEqual([7, 3, 2, 2]);
  expect(await child.values('ladder-bottom')).toEqual([1]);
  await expect(child.el('result')).toHaveText('84 = 2² × 3 × 7');
});

test('Next number goes on without the chart, and leaving in mid-split stores nothing', async ({
  child,
  page,
}) => {
  await takeTurn(child, 4);
  await child.tap('key-2', 'next-number');
  const [next] = await child.values('node-open');
  await expect(page).toHaveURL(new RegExp(`n=${next}$`));
  await child.tap(`key-${primesOf(next)[0]}`, 'back');
  await expect(child.el('headline')).toHaveText(`${next} is composite`);
  expect(await child.stored('attempts')).toBeNull();
});

test('a cell glides aside when its neighbour needs room', async ({ child, page }) => {
  await takeTurn(child, 72);
  await child.keys(6);
  await page.waitForTimeout(700);
  await child
    .el('node-open')
    .last()
    .evaluate((cell) => {
      window.places = new Set();
      const look = () => {
        window.places.add(cell.getBoundingClientRect().x);
        requestAnimationFrame(look);
      };
      look();
    });
  await child.keys(2);
  await expect.poll(() => page.evaluate(() => window.places.size)).toBeGreaterThan(4);
});

test('Watch and Undo lose no work', async ({ child }) => {
  await takeTurn(child, 36);
  await child.tap('key-6', 'key-2', 'key-2', 'watch', 'your-turn');
  await expect(child.el('message')).toContainText('Different start, same primes');

  await child.tap(
    'back',
    'cell-88',
    'your-turn',
    'key-8',
    child.el('node-open').last(),
    'key-prime',
    'undo'
  );
  expect(await child.labels('node-open')).toEqual([
    '8, not checked yet',
    '11, not checked yet, chosen',
  ]);

  await child.tap('back', 'cell-51', 'your-turn', 'key-3', 'watch', 'tab-division', 'your-turn');
  expect(await child.values('node-open')).toEqual([17]);
});

test('with 200% text, the ringed cell stays whole', async ({ child, page }) => {
  await page.addInitScript(enlargeText);
  await child.restart();
  await takeTurn(child, 96);
  for (const key of [2, 2, 2, 2, 7, 7]) {
    await child.keys(key);
    await expect(page.getByLabel('chosen')).toBeInViewport({ ratio: 0.8 });
  }
});
