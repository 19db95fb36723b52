import { attempts } from './support/samples';
import { expect, test } from './support/test';

const EMPTY = 'No games played yet — try Pick Primes!';

test('1. Empty start', async ({ child, page }) => {
  await child.tap('home-progress');
  await expect(child.el('progress-empty')).toHaveText(EMPTY);
  await child.tap('back');
  await child.enterGrownUps();
  await expect(child.el('pairs-empty')).toBeVisible();
  await expect(page.getByTestId(/^edit-/)).toHaveCount(0);
});

test('2. Multiples view', async ({ child, page }) => {
  await child.tap('home-chart', 'view-mult11');
  const filled = page.getByTestId(/^cell-/).and(page.getByLabel('multiple of 11'));
  expect(await child.values(filled)).toEqual([11, 22, 33, 44, 55, 66, 77, 88, 99]);
  await expect(child.el('grid-fill')).toHaveAttribute('d', /^M0 0(M[^M]+){9}$/);
});

test('3. Chart to factorization', async ({ child }) => {
  await child.factorize(72);
  await expect(child.el('result')).toHaveText('72 = 2³ × 3²');
  await expect.poll(() => child.values('node-prime')).toEqual([2, 2, 2, 3, 3]);
  await child.tap('tab-division');
  await expect.poll(() => child.values('ladder-divisor')).toEqual([2, 2, 2, 3, 3]);
  expect(await child.values('ladder-bottom')).toEqual([1]);
});

test('4. Tap on a prime', async ({ child }) => {
  await child.tap('home-chart', 'view-primes', 'cell-7');
  await expect(child.el('headline')).toHaveText('7 is prime');
  await expect(child.el('message')).toContainText('1 and 7 are factors of 7.');
  await expect(child.el('result')).toHaveCount(0);
  await expect(child.el('cell-7')).toBeVisible();
});

test('5. Wrong drop', async ({ child }) => {
  await child.tap('home-pickPrimes');
  const [wrong] = (await child.tiles()).composites;
  const home = await child.center(`tile-${wrong}`);
  await child.drag(`tile-${wrong}`, 'drop-circle');
  await expect(child.el('mistakes')).toHaveText('Mistakes: 1');
  await expect(child.el('message')).toHaveText(
    new RegExp(`^${wrong}\\s=\\s.*, so it is composite.$`)
  );
  await expect.poll(() => child.center(`face-tile-${wrong}`)).toEqual(home);
});

test('6. Finishing a round', async ({ child }) => {
  await child.tap('home-pickPrimes');
  await child.place(...(await child.tiles()).primes);
  expect(await child.labels('stars')).toEqual(['3 stars']);
  await child.tap('go-home');
  await child.restart();
  await child.tap('home-progress');
  await expect(child.el('count-pickPrimes')).toHaveText('1 attempt');
  expect(await child.labels('best-pickPrimes')).toEqual(['3 stars']);
  await expect(child.el('attempt-row').getByLabel('3 stars')).toHaveCount(1);
});

test('7. Hold timing', async ({ child, page }) => {
  await child.dealWith(45);
  await child.place(45);
  await child.hold('placed-45', 500);
  await page.waitForTimeout(900);
  await expect(child.el('overlay')).toHaveCount(0);
  await child.hold('placed-45', 1200);
  await expect(child.el('overlay').getByTestId('result')).toHaveText('45 = 3² × 5');
  await page.touchscreen.tap(195, 10);
  await expect(child.el('overlay')).toHaveCount(0);
});

test('8. LCM by division ladder', async ({ child }) => {
  await child.tap('home-lcmLesson');
  await child.choose(12, 18);
  await child.tap('tab-ladder');
  await expect(child.el('answer-lcm')).toHaveText('LCM = 6 × 2 × 3 = 36');
  expect(await child.values('ladder-divisor')).toEqual([2, 3]);
  expect(await child.values('ladder-bottom')).toEqual([2, 3]);
});

test('9. GCF with no shared prime', async ({ child }) => {
  await child.tap('home-gcfLesson');
  await child.choose(8, 15);
  for (const tab of ['factors', 'primes', 'ladder']) {
    await child.tap(`tab-${tab}`);
    await expect(child.el('answer-gcf')).toHaveText(/GCF = 1$/);
  }
});

test('10. Guided exercise', async ({ child }) => {
  await child.tap('home-guided');
  await child.choose(12, 18);
  await child.tap('start');
  for (const n of [12, 18]) {
    await child.splitAll(n);
    await child.tap('next');
  }
  await expect(child.el('next')).toBeDisabled();
  await child.placeLeaves();
  await child.tap('next');
  await expect(child.el('answer-gcf')).toHaveText('GCF = 2 × 3 = 6');
  await expect(child.el('answer-lcm')).toHaveText('LCM = 2 × 2 × 3 × 3 = 36');
  await child.tap('finish');
  expect(await child.stored('attempts')).toMatchObject([
    { activity: 'guided', numbers: [12, 18], stars: 3, completed: true },
  ]);
});

test('11. Saved pairs', async ({ child, page }) => {
  async function expectInLessons(...ids) {
    await child.tap('back');
    for (const lesson of ['lcmLesson', 'gcfLesson']) {
      await child.tap(`home-${lesson}`);
      await expect(page.getByTestId(/^pair-\d/)).toHaveCount(ids.length);
      for (const id of ids) await expect(child.el(id)).toBeVisible();
      await child.tap('back');
    }
    await child.enterGrownUps();
  }
  await child.enterGrownUps();
  await child.savePair(20, 30);
  await expectInLessons('pair-20-30');
  await child.tap('edit-20-30');
  await child.savePair(20, 40);
  await expectInLessons('pair-20-40');
  await child.tap('delete-20-40');
  await expectInLessons();
  await child.savePair(20, 30);
  await child.savePair(20, 30);
  await expect(child.el('pair-problem')).toHaveText('This pair is already saved.');
});

test('12. Clearing progress', async ({ child }) => {
  await child.launch({ attempts: attempts(6) });
  await child.enterGrownUps();
  await child.tap('clear-progress', 'cancel');
  expect(await child.stored('attempts')).toHaveLength(6);
  await child.tap('clear-progress', 'confirm', 'back', 'home-progress');
  await expect(child.el('progress-empty')).toHaveText(EMPTY);
  expect(await child.stored('attempts')).toBeNull();
});
