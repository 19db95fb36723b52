import { seeded } from './support/maths';
import { attempts, settings, THREE_PAIRS } from './support/samples';
import { expect, test } from './support/test';

test.describe('three quick taps on each control do what the rule says', () => {
  const STORED = {
    settings: settings({ lastChartView: 'composites' }),
    attempts: attempts(3),
    pairs: THREE_PAIRS,
  };

  // Presses without a pointer, which reach each state quickly and are never held up.
  const click = async (child, ...ids) => {
    for (const id of ids) await child.el(id).last().dispatchEvent('click');
  };
  const via =
    (...ids) =>
    (child) =>
      click(child, ...ids);
  const SPLIT_12_AND_18 = [
    'home-guided',
    'start',
    ...Array(2).fill(['node-composite', 'node-composite', 'next']).flat(),
  ];

  async function win(child) {
    await click(child, 'home-pickComposites');
    for (const n of (await child.tiles()).composites)
      await click(child, `tile-${n}`, 'drop-circle');
  }

  async function unlock(child, ...ids) {
    await click(child, 'home-grownUps');
    await child.el('gate-answer').fill(`${await child.gateAnswer()}`);
    await click(child, 'gate-submit', ...ids);
  }

  const STATES = {
    Home: via(),
    'the privacy notice': via('home-privacy'),
    'the chart': via('home-chart', 'view-primes', 'cell-12'),
    'the sieve': via('home-chart', 'view-primes', 'sieve', ...Array(11).fill('sieve-next')),
    'the large dots': via('home-chart', 'view-primes', 'cell-12', 'big-dots'),
    watching: via('home-chart', 'cell-72', 'step-forward', 'step-forward'),
    'Your turn': via('home-chart', 'cell-36', 'your-turn', 'key-6', 'key-2'),
    'its ending': via('home-chart', 'cell-12', 'your-turn', 'key-3', 'key-2'),
    'a game': async (child) => {
      await click(child, 'home-pickComposites');
      await click(child, `tile-${(await child.tiles()).primes[0]}`);
    },
    'its result': win,
    'its overlay': (child) =>
      win(child).then(() => click(child, child.page.getByTestId(/^placed-/))),
    'a lesson': via('home-gcfLesson', 'tab-ladder'),
    'a picker': via('home-lcmLesson', 'pick-a'),
    'Guided’s start': via('home-guided'),
    'Guided step 1': via(...SPLIT_12_AND_18.slice(0, 4)),
    'Guided step 3': via(...SPLIT_12_AND_18, 'leaf-a'),
    'Guided step 4': via(
      ...SPLIT_12_AND_18,
      ...['shared', 'shared', 'left'].flatMap((region) => ['leaf-a', `region-${region}`]),
      'leaf-b',
      'region-right',
      'next'
    ),
    Progress: via('home-progress'),
    'the gate': (child) =>
      click(child, 'home-grownUps').then(() => child.el('gate-answer').fill('1')),
    'Grown-ups': (child) => unlock(child, 'edit-4-6'),
    'its confirmation': (child) => unlock(child, 'clear-progress'),
  };

  /** Runs in the page: one control of each kind, in the dialog if one is open. */
  function controls() {
    const top = document.querySelector('[role=dialog]') ?? document;
    const ids = [...top.querySelectorAll('button:enabled, [role=tab], [role=radio]')]
      .filter((el) => el.offsetParent)
      .map(({ dataset }) => dataset.testid);
    const kindOf = (id) => id.replace(/\d+/g, '');
    return ids.filter(
      (id, index) => ids.findLastIndex((other) => kindOf(other) === kindOf(id)) === index
    );
  }

  /** A form does not submit twice, and a wrong key is not a second miss. */
  const ACT_ONCE = ['gate-submit', 'pair-save', 'key-10', 'key-prime'];

  /** Runs in the page. */
  function keepsPlaceAndJob({ x, y }) {
    const under = document.elementFromPoint(x, y).closest('button, [role=tab], [role=radio]');
    const { el, words, inDialog } = window.tapped;
    if (under?.dataset.testid === 'back') return !inDialog;
    return under === el && el.textContent === words;
  }

  /** Runs in the page: all that is shown and stored, but for ids and times. */
  function outcome() {
    const labels = [...document.querySelectorAll('[data-testid]')]
      .filter((el) => el.offsetParent)
      .map((el) =>
        [el.dataset.testid, el.ariaLabel, el.ariaSelected, el.ariaChecked, el.value].join()
      );
    const saved = ['settings', 'pairs', 'attempts'].map((key) => localStorage[key]).join();
    return [location.search, document.body.innerText, saved, ...labels].map((words) =>
      words.replace(/"(id|\w+At|durationSec)":[^,}]+|\d+ s\b|\d\d:\d\d/g, '')
    );
  }

  for (const [state, reach] of Object.entries(STATES)) {
    test(state, async ({ child, page }) => {
      test.slow();
      await page.emulateMedia({ reducedMotion: 'reduce' });
      // Steps wait to be asked.
      await page.addInitScript('setInterval = () => 0;');
      await page.addInitScript((stored) => {
        for (const [key, value] of Object.entries(stored))
          localStorage[key] = JSON.stringify(value);
      }, STORED);
      const start = async (id) => {
        await child.restart();
        // The same round each time, however many random numbers the launch drew.
        await page.evaluate(`void (Math.random = (${seeded})(3))`);
        await reach(child);
        if (!id) return;
        await child.el(id).last().scrollIntoViewIfNeeded();
        await child
          .el(id)
          .last()
          .evaluate((el) => {
            window.tapped = { el, words: el.textContent, inDialog: el.closest('[role=dialog]') };
          });
        return child.center(child.el(id).last());
      };
      await start();
      const ids = await page.evaluate(controls);
      expect(ids.length).toBeGreaterThan(0);

      for (const id of ids) {
        const at = await start(id);
        // Slow taps, for as long as the same control stays there with the same words.
        for (let taps = 0; taps < (ACT_ONCE.includes(id) ? 1 : 3); taps++) {
          await child.burst(at, 1, 0);
          if (!(await page.evaluate(keepsPlaceAndJob, at))) break;
        }
        const expected = await page.evaluate(outcome);

        await child.burst(await start(id), 3, 280);
        await expect.poll(() => page.evaluate(outcome), { message: id }).toEqual(expected);
      }
    });
  }
});
