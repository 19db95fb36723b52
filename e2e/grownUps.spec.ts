import { attempts, settings } from './support/samples';
import { expect, test } from './support/test';

test('the gate changes its question after a miss, and locks again', async ({ child, page }) => {
  await child.tap('home-grownUps');
  const first = await child.gateAnswer();
  await child.el('gate-answer').fill(`${first + 1}`);
  await child.tap('gate-submit');
  expect(await child.gateAnswer()).not.toBe(first);

  const waysOut = [
    () => page.reload(),
    () => page.goBack().then(() => page.goForward()),
    () => child.background(true).then(() => child.background(false)),
  ];
  for (const goAndReturn of waysOut) {
    await child.el('gate-answer').fill(` 0${await child.gateAnswer()} `);
    await page.keyboard.press('Enter');
    await expect(child.el('pair-a')).toBeVisible();
    await goAndReturn();
    await expect(child.el('gate-question')).toBeVisible();
    await expect(child.el('pair-a')).toHaveCount(0);
  }
});

test('a bad number gets a message and stays as typed; a good pair is kept as typed', async ({
  child,
  page,
}) => {
  await child.enterGrownUps();
  for (const bad of ['', '1', '101', '2.5', '-4', '1e1', 'abc']) {
    await child.savePair(bad, 30);
    await expect(child.el('pair-a-problem')).toHaveText('Type a whole number from 2 to 100.');
    await expect(child.el('pair-a')).toHaveValue(bad);
    await expect(child.el('pair-b-problem')).toHaveCount(0);
  }
  const label = '<b>宿題</b> שלום 🧮';
  await child.el('pair-a').fill(' 020 ');
  await child.el('pair-label').fill(label);
  await page.keyboard.press('Enter');
  await child.restart();
  await child.tap('home-lcmLesson');
  await expect(child.el('pair-20-30')).toContainText(label);
});

test('the form and its button fit above a keyboard on the smallest phone', async ({
  child,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 - 260 });
  await child.enterGrownUps();
  await child.savePair(20, 30);
  await child.tap('edit-20-30');
  for (const id of ['pair-a', 'pair-label', 'pair-save']) {
    await expect(child.el(id)).toBeInViewport({ ratio: 0.99 });
  }
});

test.describe('a setting survives a restart and reaches the child', () => {
  async function set(child, id) {
    await child.restart();
    await child.enterGrownUps();
    await child.tap(id);
    await child.restart();
  }

  test('sound', async ({ child, page }) => {
    await page.addInitScript(() => {
      window.played = [];
      HTMLMediaElement.prototype.play = async function () {
        window.played.push(this.src.match(/chime|buzz/)[0]);
      };
    });
    for (const [choice, heard] of [
      ['soundOn-false', []],
      ['soundOn-true', ['chime', 'buzz']],
    ]) {
      await set(child, choice);
      await child.tap('home-pickPrimes');
      const { primes, composites } = await child.tiles();
      await child.place(primes[0]);
      await child.drag(`tile-${composites[0]}`, 'drop-circle');
      await expect(child.el('mistakes')).toHaveText('Mistakes: 1');
      await expect.poll(() => page.evaluate(() => window.played)).toEqual(heard);
    }
  });

  test('animation speed', async ({ child, page }) => {
    await page.clock.install();
    await set(child, 'animSpeed-slow');
    await child.factorize(72);
    await page.clock.pauseAt(Date.now() + 60_000);
    await child.tap('replay');
    await page.clock.runFor(1150);
    await expect(child.el('node-prime')).toHaveCount(0);
    await page.clock.runFor(100);
    await expect(child.el('node-prime')).toHaveCount(1);
  });

  test('hold time', async ({ child, page }) => {
    await page.clock.install();
    await set(child, 'holdMs-1500');
    await child.tap('home-guided', 'start');
    await expect(child.el('instruction')).toHaveText('Hold 12 for 1.5 seconds to split it.');
    await page.clock.pauseAt(Date.now() + 60_000);
    await child.press('node-composite');
    await expect(child.el('hold-ring')).toBeVisible();
    await page.clock.runFor(1450);
    await expect(child.el('node-prime')).toHaveCount(0);
    await page.clock.runFor(100);
    await expect(child.el('node-prime')).toHaveCount(1);
  });
});

test('Progress counts 10,000 attempts and lists the newest 20 of each activity', async ({
  child,
}) => {
  await child.launch({ attempts: attempts(10_000) });
  await child.tap('home-progress');
  await expect(child.el('count-guided')).toHaveText('2000 attempts');
  await expect(child.el('attempt-row')).toHaveCount(100);
  const dates = (await child.labels('attempt-row')).map((text) => Date.parse(text.split('\n')[0]));
  expect(dates.slice(0, 20)).toEqual(dates.slice(0, 20).sort((a, b) => b - a));
});

test('damaged progress is noticed once, and the settings are kept', async ({ child }) => {
  await child.launch({ attempts: '[{"id":"a', settings: settings({ holdMs: 1500 }) });
  await expect(child.el('notice')).toHaveText("Progress couldn't be loaded");
  await child.restart();
  await expect(child.el('notice')).toHaveCount(0);
  expect(await child.stored('settings')).toMatchObject({ holdMs: 1500 });
});

test('the privacy notice opens from Home, and has no link', async ({ child, page }) => {
  await child.tap('home-privacy');
  await expect(child.el('privacy-notice')).toContainText('No ads, no purchases, no accounts');
  await expect(page.locator('a')).toHaveCount(0);
});
