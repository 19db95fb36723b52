import { attempts, pair } from './samples';

const LESSON_PAIRS = [
  [12, 18],
  [8, 15],
  [7, 7],
  [6, 12],
  [64, 96],
  [64, 81],
  [99, 100],
];

const SAVED = [pair(20, 30, 'Tuesday’s homework'), pair(7, 21), pair(64, 96, 'W'.repeat(20))];

async function lesson(child, stop, activity, tabs, pairs) {
  await child.tap(`home-${activity}`);
  await stop(`${activity}-start`);
  for (const [a, b] of pairs) {
    await child.choose(a, b);
    for (const tab of tabs) {
      await child.tap(`tab-${tab}`);
      if (tab !== 'factors') await child.skip();
      await stop(`${activity}-${tab}-${a}-${b}`);
    }
  }
}

/**
 * Walks through every screen and dialog with its hardest numbers, and calls `stop` at each.
 * The `thorough` walk visits more numbers.
 */
export const TOUR = {
  async home(child, stop) {
    await stop('home');
    await child.tap('home-privacy');
    await stop('home-privacy');
    await child.launch({ attempts: '[{' });
    await stop('home-notice');
  },

  async chart(child, stop, thorough) {
    await child.tap('home-chart');
    await stop('chart-primes');
    for (const n of thorough ? [1, 2, 12, 49, 91, 94, 100, 97] : [94, 97]) {
      await child.tap(`cell-${n}`);
      await stop(`chart-primes-${n}`);
    }
    await child.tap('big-dots', 'next-pair');
    await stop('chart-large-97');
    await child.tap(...Array(11).fill('next-pair'), 'close');
    await stop('chart-primes-97-last');
    await child.tap('cell-96', 'big-dots', ...Array(6).fill('next-pair'));
    await stop('chart-large-96');
    await child.tap('close');
    await stop('chart-primes-96-last');
    for (const k of thorough ? [3, 11] : [3]) {
      await child.tap(`view-mult${k}`);
      await stop(`chart-mult${k}`);
      await child.tap('cell-58');
      await stop(`chart-mult${k}-58`);
    }
    await child.tap('view-composites');
    await stop('chart-composites');
  },

  async sieve(child, stop) {
    await child.tap('home-chart', 'sieve');
    for (let step = 0; step < 11; step++) {
      await stop(`sieve-${step}`);
      await child.tap('sieve-next');
    }
    await stop('sieve-end');
    await child.tap('cell-91');
    await stop('sieve-91');
  },

  async watching(child, stop, thorough) {
    await child.tap('home-chart', 'view-composites');
    for (const n of thorough ? [91, 58, 72, 81, 96, 100] : [87, 96]) {
      await child.tap(`cell-${n}`);
      await child.skip();
      await stop(`factors-${n}-tree`);
      await child.tap('tab-division');
      await child.skip();
      await stop(`factors-${n}-division`);
      await child.tap('back');
    }
    await stop('chart-seen');
  },

  async yourTurn(child, stop) {
    await child.factorize(96);
    await child.tap('your-turn');
    await stop('turn-start');
    await child.keys(8, 2, 'prime', 7);
    await stop('turn-hint');
    await child.keys(2, 3, 2);
    await stop('turn-ending');
    await child.tap('another-way');
    await child.keys(2, 2, 2, 2);
    await stop('turn-deepest');
    await child.tap('tab-division');
    await child.keys(3, 2);
    await stop('turn-ladder');
    await child.keys(2, 2, 2, 2);
    await stop('turn-ladder-ending');
  },

  async games(child, stop) {
    await child.dealWith(96);
    await stop('game-start');
    const { primes, composites } = await child.tiles();
    for (const n of [primes[0], ...composites]) {
      await child.tap(`tile-${n}`, 'drop-circle');
      if (n === primes[0]) await stop('game-miss');
    }
    await stop('game-result');
    await child.el('placed-96').press('Enter');
    await child.skip();
    await stop('game-overlay');
  },

  async lcm(child, stop, thorough) {
    const pairs = thorough
      ? LESSON_PAIRS
      : [
          [64, 96],
          [99, 100],
        ];
    await lesson(child, stop, 'lcmLesson', ['multiples', 'ladder'], pairs);
  },

  async gcf(child, stop, thorough) {
    const pairs = thorough ? LESSON_PAIRS : [[64, 96]];
    await lesson(child, stop, 'gcfLesson', ['factors', 'primes', 'ladder'], pairs);
  },

  async guidedStart(child, stop) {
    await child.launch({ pairs: SAVED });
    await child.tap('home-guided');
    await stop('guided-setup');
    await child.tap('pick-a');
    await stop('guided-picker');
    await child.tap('choose-96', 'start');
    await stop('guided-step1');
    for (let split = 0; split < 5; split++) await child.el('node-composite').last().press('Enter');
    await stop('guided-step1-done');
  },

  async guidedDiagram(child, stop, thorough) {
    const pairs = [
      [64, 96],
      [64, 81],
      ...(thorough
        ? [
            [12, 18],
            [8, 15],
            [6, 12],
            [64, 64],
            [99, 100],
          ]
        : []),
    ];
    for (const [a, b] of pairs) {
      await child.reachDiagram(a, b);
      await stop(`guided-step3-${a}-${b}`);
      await child.placeLeaves('tap');
      await child.tap('next');
      await stop(`guided-step4-${a}-${b}`);
      await child.tap('finish');
    }
  },

  async records(child, stop) {
    await child.tap('home-progress');
    await stop('progress-empty');
    await child.launch({ attempts: attempts(14), pairs: SAVED });
    await child.tap('home-progress');
    await stop('progress');
    await child.tap('back', 'home-lcmLesson');
    await stop('lcmLesson-saved');
    await child.tap('back', 'home-grownUps');
    await stop('grownUps-gate');
    await child.tap('back');
    await child.enterGrownUps();
    await child.savePair('2.5', 101, 'x'.repeat(21));
    await stop('grownUps-pairs');
    await child.el('clear-progress').scrollIntoViewIfNeeded();
    await stop('grownUps-settings');
    await child.tap('clear-progress');
    await stop('grownUps-confirm');
  },
};
