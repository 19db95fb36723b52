import { Child } from './support/child';
import { attempts, pair } from './support/samples';
import { expect, test } from './support/test';

async function secondTab(context) {
  const other = await Child.on(await context.newPage());
  await other.restart();
  return other;
}

async function winAndSave(child, a) {
  await child.page.bringToFront();
  await child.tap('home-pickPrimes');
  for (const n of (await child.tiles()).primes) await child.tap(`tile-${n}`, 'drop-circle');
  await child.tap('go-home');
  await child.enterGrownUps();
  await child.savePair(a, 30);
  await child.tap('back');
}

test('two tabs keep each other’s rounds and pairs', async ({ child, context }) => {
  const other = await secondTab(context);
  await winAndSave(child, 20);
  await winAndSave(other, 40);
  await child.page.bringToFront();
  await child.tap('home-progress');
  await expect(child.el('count-pickPrimes')).toHaveText('2 attempts');
  expect((await child.stored('pairs')).map(({ a }) => a)).toEqual([20, 40]);
});

test('progress cleared in one tab stays cleared', async ({ child, context }) => {
  await child.launch({ attempts: attempts(10) });
  const other = await secondTab(context);
  await other.enterGrownUps();
  await other.tap('clear-progress', 'confirm');
  await winAndSave(child, 20);
  expect(await child.stored('attempts')).toMatchObject([{ serial: 1 }]);
});

test('another tab’s view does not replace the one in front of the child', async ({
  child,
  context,
}) => {
  await child.tap('home-chart', 'sieve', 'sieve-next');
  const other = await secondTab(context);
  await other.tap('home-chart', 'view-mult3');
  await child.page.bringToFront();
  await expect.poll(() => child.stored('settings')).toMatchObject({ lastChartView: 'mult3' });
  await child.tap('sieve-next');
  await expect(child.el('view-primes')).toHaveAttribute('aria-selected', 'true');
});

test('an Arabic keypad opens the gate and saves a pair', async ({ child }) => {
  await child.tap('home-grownUps');
  await child.el('gate-answer').fill((await child.gateAnswer()).toLocaleString('ar-EG'));
  await child.tap('gate-submit');
  await child.savePair('٢٠', '٣٠');
  await expect(child.el('edit-20-30')).toBeVisible();
});

test('the locked gate has a new question after the background', async ({ child }) => {
  await child.tap('home-grownUps');
  const first = await child.gateAnswer();
  await child.background(true);
  await child.background(false);
  await expect.poll(() => child.gateAnswer()).not.toBe(first);
});

const RECOLOURINGS = {
  'darkens sites': (child) =>
    child.page
      .emulateMedia({ colorScheme: 'dark' })
      .then(() => child.cdp.send('Emulation.setAutoDarkModeOverride', { enabled: true })),
  'forces colours': (child) =>
    child.page.emulateMedia({ forcedColors: 'active', colorScheme: 'dark' }),
};

for (const [name, recolour] of Object.entries(RECOLOURINGS)) {
  test(`the chart looks the same when a browser ${name}`, async ({ child, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const picture = async () => {
      await page.goto('/?screen=Chart');
      await child.el('dots').waitFor();
      await page.waitForTimeout(300);
      return page.screenshot();
    };
    const usual = await picture();
    await recolour(child);
    expect((await picture()).equals(usual)).toBe(true);
  });
}

test('under text, a drawing is dark or only tints, for browsers that darken sites regardless', async ({
  child,
  page,
}) => {
  const paleShapes = () =>
    [...document.querySelectorAll('path')].filter((path) => {
      const { fill, fillOpacity } = getComputedStyle(path);
      return (
        path.checkVisibility() &&
        fillOpacity > 0.5 &&
        fill.match(/\d+/g)?.every((channel) => channel > 180)
      );
    }).length;
  await child.tap('home-chart', 'sieve', 'sieve-next', 'sieve-next');
  expect(await page.evaluate(paleShapes)).toBe(0);
  await child.tap('back');
  await child.reachDiagram(4, 6);
  expect(await page.evaluate(paleShapes)).toBe(0);
});

test('a label of stacked accents paints nothing on the form above it', async ({ child, page }) => {
  const formWith = async (label) => {
    await child.launch({ pairs: [pair(20, 30, label)] });
    await child.enterGrownUps();
    const { y } = await child.el('pair-text').boundingBox();
    await page.waitForTimeout(300);
    return page.screenshot({ clip: { x: 0, y: 0, width: 200, height: Math.floor(y) } });
  };
  const plain = await formWith('a');
  expect((await formWith(`a${'\u0301\u0302\u0303'.repeat(30)}`)).equals(plain)).toBe(true);
});
