import { median, seeded } from './support/maths';
import { heldBytes } from './support/memory';
import { pair } from './support/samples';
import { expect, SIZES, test } from './support/test';

const ACTIONS = Number(process.env.FUZZ_ACTIONS ?? 400);
// A shorter run does not get past loading the code that it meets.
const LONG_RUN = ACTIONS >= 5000;
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const GAMES = ['pickPrimes', 'pickComposites'];
const TYPED = ['20', ' 030 ', '7', '64', '101', '', '2.5', '<b>🧮</b>'];

/** A screen that is never let go adds more; see docs/performance.md. */
const MOST_BYTES_AN_ACTION = 100;

/** Runs in the page. A swipe at the edge is the browser's way out of the app, not the app's. */
function forbidSwipingAway() {
  addEventListener(
    'DOMContentLoaded',
    () => (document.documentElement.style.overscrollBehavior = 'none')
  );
}

/**
 * Runs in the page. Counts the rounds that were on the screen, as a check on what is stored: a
 * round begins whenever twelve tiles appear where there were none.
 */
function countRounds() {
  let playing = false;
  new MutationObserver(() => {
    const tiles = document.querySelector('[data-testid^="tile-"]');
    if (tiles && !playing) localStorage.rounds = Number(localStorage.rounds ?? 0) + 1;
    playing = Boolean(tiles);
  }).observe(document, { subtree: true, childList: true });
  const { removeItem } = Storage.prototype;
  Storage.prototype.removeItem = function (key) {
    if (key === 'attempts') localStorage.rounds = 0;
    removeItem.call(this, key);
  };
}

/** Runs in the page. Throws when a write loses a pair or an attempt that nobody chose to lose. */
function watchLosses() {
  let chosen;
  addEventListener(
    'click',
    ({ target }) => (chosen = target.closest('button')?.dataset.testid),
    true
  );
  const read = (key) => JSON.parse(localStorage.getItem(key)) ?? [];
  const countIn = (attempts, wanted) =>
    attempts.find(({ activity }) => activity === wanted)?.serial ?? 0;
  for (const method of ['setItem', 'removeItem']) {
    const write = Storage.prototype[method];
    Storage.prototype[method] = function (...args) {
      const [pairs, attempts] = [read('pairs'), read('attempts')];
      write.apply(this, args);
      const [pairsLeft, attemptsLeft] = [read('pairs'), read('attempts')];
      const lost = [
        ...pairs.filter(
          ({ id, a, b }) =>
            chosen !== `delete-${a}-${b}` && !pairsLeft.some((left) => left.id === id)
        ),
        ...attempts.filter(
          ({ activity, serial }) => chosen !== 'confirm' && serial > countIn(attemptsLeft, activity)
        ),
      ];
      if (lost.length > 0) reportError(new Error(`Lost after ${chosen}: ${JSON.stringify(lost)}`));
    };
  }
}

/** Runs in the page: the screen's name, and each control that a finger could reach. */
function look() {
  const controls = [
    ...document.querySelectorAll('button:enabled, [role=tab], [role=radio], input'),
  ];
  const reachable = controls.flatMap((el) => {
    const { x, y, width, height } = el.getBoundingClientRect();
    const point = { x: x + width / 2, y: y + height / 2 };
    const hit = width > 0 && el.contains(document.elementFromPoint(point.x, point.y));
    return hit ? [{ id: el.dataset.testid ?? '', point }] : [];
  });
  return { screen: new URLSearchParams(location.search).get('screen') ?? 'Home', reachable };
}

test(`a random child, ${ACTIONS} actions from seed ${SEED}`, async ({ child, page }) => {
  test.setTimeout(60_000 + ACTIONS * 600);
  const random = seeded(SEED);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const visited = new Set();
  const met = new Set();
  const heap = [];
  let controls = [];
  let done = 0;
  let visits = 0;

  // One of each kind first, so that the 100 cells of a grid do not crowd out the tabs.
  const control = (pattern = /./) => {
    const matching = controls.filter(({ id }) => pattern.test(id));
    const pool = matching.length > 0 ? matching : controls;
    const kindOf = ({ id }) => id.replace(/\d+/g, '');
    const kind = pick([...new Set(pool.map(kindOf))]);
    return pick(pool.filter((candidate) => kindOf(candidate) === kind)).point;
  };
  const anywhere = () => {
    const { width, height } = page.viewportSize();
    return { x: random() * width, y: random() * height };
  };
  const move = () => [
    control(/^(tile|leaf)-/),
    random() < 0.8 ? control(/^(drop|region)-/) : anywhere(),
  ];
  const tap = () => child.hold(control(/^(?!back$)/), 0);
  const has = (id) => controls.some((candidate) => candidate.id === id);

  /** Does what a random finger would hardly ever do, so that the screens behind it are reached. */
  async function makeHeadway() {
    if (has('gate-answer')) {
      await child.el('gate-answer').fill(`${await child.gateAnswer()}`);
      await page.keyboard.press('Enter');
    } else if (has('pair-a')) {
      for (const field of ['a', 'b', 'label']) await child.el(`pair-${field}`).fill(pick(TYPED));
      await page.keyboard.press('Enter');
    } else if (has('next') || has('start')) await child.hold(control(/^(next|start)$/), 0);
    else if (has('sieve') || has('sieve-next')) await child.hold(control(/^sieve/), 0);
    else if (has('your-turn')) await child.hold(control(/^your-turn$/), 0);
    else if (has('key-2')) await child.hold(control(/^key-(2|3|prime)$/), 0);
    else if (has('cell-1')) await child.hold(control(/^(cell-|view-composites|split-it)/), 0);
    else if (has('node-composite')) await child.el('node-composite').last().press('Enter');
    else await child.drag(...move());
  }

  async function turnWithDialog() {
    if (!has('close'))
      await child.burst(control(/^(pick-[ab]|big-dots|home-privacy|clear-progress)$/), 1, 0);
    const dialogs = await page.getByRole('dialog').count();
    const { width, height } = page.viewportSize();
    await page.setViewportSize({ width: height, height: width });
    await child.frames();
    if (dialogs === 0) return;
    met.add('a turned dialog');
    await expect(child.el('close')).toBeInViewport();
  }

  const MOVES = [
    [34, tap],
    [8, () => child.burst(control(), pick([2, 3]), pick([40, 280, 600]))],
    [3, () => child.hold(anywhere(), 0)],
    [26, makeHeadway],
    [8, () => child.carry([move()], 2).then(() => child.lift())],
    [7, () => child.carry([move(), move()], 3).then(() => child.lift())],
    [4, () => child.carry([move()], 3).then(() => child.touch('touchCancel'))],
    [3, () => child.hold(control(/^(placed|node|tile)-/), pick([300, 1100]))],
    [2, () => child.hold(control(/^back$/), 0)],
    [2, () => page.evaluate(() => location.search && history.back())],
    [2, () => page.setViewportSize(pick(Object.values(SIZES)))],
    [2, turnWithDialog],
    [
      2,
      async () => {
        await child.carry([move()], 2);
        await child.background(true);
        await child.background(false);
        await child.lift();
      },
    ],
    // The second half never reloads, so that a leak has time to show.
    [1, () => (done < ACTIONS / 2 ? page.reload() : tap())],
  ].flatMap(([weight, action]) => Array(weight).fill(action));

  async function expectEveryRoundStoredOnce() {
    const stored = (await child.stored('attempts')) ?? [];
    const counts = GAMES.map(
      (game) => stored.find(({ activity }) => activity === game)?.serial ?? 0
    );
    const rounds = (await child.stored('rounds')) ?? 0;
    expect(counts[0] + counts[1], `rounds stored after ${done} actions`).toBe(rounds);
    expect(new Set(stored.map(({ id }) => id)).size).toBe(stored.length);
  }

  await page.addInitScript(countRounds);
  await page.addInitScript(watchLosses);
  await page.addInitScript(forbidSwipingAway);
  await page.addInitScript(`Math.random = (${seeded})(${SEED})`);
  await child.launch({ pairs: [pair(4, 6), pair(7, 21)] });

  async function act() {
    let view;
    await expect(async () => {
      expect(new URL(page.url()).pathname, `in the app after ${done} actions`).toBe('/');
      view = await page.evaluate(look);
      expect(view.reachable.length, 'the screen has a control').toBeGreaterThan(0);
    }).toPass({ timeout: 10_000, intervals: [20] });
    controls = view.reachable;
    visited.add(view.screen);
    for (const { id } of controls) met.add(id);
    expect(controls.map(({ id }) => id)).not.toContain('notice-dismiss');
    expect(has('mishap-home'), 'a screen failed to draw').toBe(false);

    if (has('home-chart')) {
      await expect(expectEveryRoundStoredOnce).toPass({ timeout: 2000 });
      if (LONG_RUN && done > ACTIONS * 0.6 && done > (heap.at(-1)?.done ?? 0) + ACTIONS / 25) {
        const loadedAt = await page.evaluate(() => performance.timeOrigin);
        heap.push({ done, loadedAt, bytes: await heldBytes(child) });
      }
    }
    // Half of the actions come as part of a burst.
    if (random() < 0.5) await child.pause();
    const tiles = controls.filter(({ id }) => /^home-(?!privacy)/.test(id));
    // Taking Home's tiles in turn lets even a short run meet each activity.
    if (tiles.length > 0 && random() < 0.8)
      await child.hold(tiles[visits++ % tiles.length].point, 0);
    else await pick(MOVES)();
  }

  // Outside a step, Playwright searches all earlier calls at each new one, and a long run crawls.
  await test.step('play', async () => {
    for (; done < ACTIONS; done++) await act();
  });

  await child.restart();
  await expectEveryRoundStoredOnce();
  await expect(child.el('notice')).toHaveCount(0);
  if (ACTIONS >= 2000) expect(visited.size, 'screens reached').toBe(10);
  if (LONG_RUN) {
    expect([...met]).toEqual(
      expect.arrayContaining([
        'next-pair',
        'sieve-next',
        'undo',
        'next-number',
        'big-dots',
        'split-it',
        'undo-delete',
        'a turned dialog',
      ])
    );
    console.table(heap, ['done', 'bytes']);
    expect(heap.at(-1).loadedAt, 'no reload hid a leak').toBe(heap[0].loadedAt);
    // One snapshot can be 0.1 MB off, so each end is the median of three.
    const [early, late] = [heap.slice(0, 3), heap.slice(-3)];
    const rise = (field) =>
      median(late.map((at) => at[field])) - median(early.map((at) => at[field]));
    expect(rise('bytes') / rise('done')).toBeLessThan(MOST_BYTES_AN_ACTION);
  }
});
