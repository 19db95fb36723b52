import * as fc from 'fast-check';

import { explainLeafDrop, guidedAnswers } from '@/services/activities/activityText';
import { askGateQuestion, opensGate } from '@/services/activities/gate';
import {
  advance,
  beginGuided,
  canAdvance,
  dropLeaf,
  splitCell,
} from '@/services/activities/guided';
import { dealRound, dropTile } from '@/services/activities/sortingRound';
import { startStopwatch } from '@/services/activities/stopwatch';
import { suggestPair } from '@/services/activities/suggestPair';
import { starsFor } from '@/services/records/attempts';

import {
  composite,
  greatestShared,
  leastShared,
  prime,
  primesOf,
  seeded,
  upTo,
} from '../../../e2e/support/maths';

fc.configureGlobal({ seed: 2357, numRuns: 300 });

const COMPOSITES = upTo(100).filter(composite);
const kinds = fc.constantFrom('prime', 'composite');
const randoms = fc.nat().map(seeded);

describe('a sorting round', () => {
  test('has 12 different tiles, 4 to 6 targets and two composites that look prime', () => {
    const targetCounts = new Set();
    fc.assert(
      fc.property(kinds, randoms, (kind, random) => {
        const { tiles } = dealRound(kind, random);
        const values = tiles.map(({ value }) => value);
        expect(new Set(values.filter((n) => n >= 2 && n <= 100)).size).toBe(12);
        expect(tiles.map(({ target }) => target)).toEqual(values.map({ prime, composite }[kind]));
        expect(values.filter((n) => composite(n) && n % 2 && n % 5).length).toBeGreaterThan(1);
        targetCounts.add(tiles.filter(({ target }) => target).length);
      })
    );
    expect([...targetCounts].sort()).toEqual([4, 5, 6]);
  });

  test('counts each wrong drop and each right tile once, and nothing after the win', () => {
    const drops = fc.array(fc.nat(12), { maxLength: 60, size: 'max' });
    fc.assert(
      fc.property(kinds, randoms, drops, (kind, random, indexes) => {
        let round = dealRound(kind, random);
        const values = [...round.tiles.map(({ value }) => value), 1];
        const missing = new Set(values.filter({ prime, composite }[kind]));
        const targets = new Set(missing);
        let mistakes = 0;
        for (const value of indexes.map((index) => values[index])) {
          if (missing.size > 0 && value !== 1 && !targets.has(value)) mistakes++;
          missing.delete(value);
          round = dropTile(round, value);
        }
        expect(round).toMatchObject({ mistakes, status: missing.size ? 'playing' : 'won' });
        expect(round.tiles.filter(({ placed }) => placed)).toHaveLength(
          targets.size - missing.size
        );
      })
    );
  });

  test('earns stars by its mistakes, and none if unfinished', () => {
    expect([0, 1, 2, 3, 40].map((mistakes) => starsFor(mistakes, true))).toEqual([3, 2, 2, 1, 1]);
    expect(starsFor(0, false)).toBe(0);
  });
});

describe('the guided exercise', () => {
  function atDiagram(a, b) {
    let state = beginGuided(a, b);
    for (let n of [a, b]) {
      for (const factor of primesOf(n).slice(0, -1)) {
        if (advance(state) !== state) throw new Error(`Next worked while ${n} was composite`);
        state = splitCell(state, n);
        n /= factor;
      }
      state = advance(state);
    }
    return state;
  }

  test('for all 5,476 pairs, random drops are judged rightly and always reach the answer', () => {
    const random = seeded(11);
    const faults = [];
    for (const a of COMPOSITES) {
      for (const b of COMPOSITES) {
        const common = greatestShared(a, b);
        const needs = { left: a / common, shared: common, right: b / common };
        let state = atDiagram(a, b);
        for (let drops = 0; !canAdvance(state) && drops < 2000; drops++) {
          const index = Math.floor(random() * state.placements.length);
          const region = ['left', 'shared', 'right'][Math.floor(random() * 3)];
          const leaf = state.placements[index];
          const before = state;
          state = dropLeaf(state, index, region);
          if (leaf.region) {
            if (state !== before) faults.push([a, b, 'a placed leaf counted again']);
            continue;
          }
          const allowed = region !== (leaf.source === 'a' ? 'right' : 'left');
          const right = allowed && needs[region] % leaf.prime === 0;
          if (right) needs[region] /= leaf.prime;
          const accepted = state.placements[index].region === region;
          if (accepted !== right || state.mistakes !== before.mistakes + (right ? 0 : 1)) {
            faults.push([a, b, leaf, region]);
          }
        }
        const { gcf, lcm } = guidedAnswers(advance(state));
        const finished = advance(state).step === 4;
        if (!finished || !gcf.endsWith(`= ${common}`) || !lcm.endsWith(`= ${leastShared(a, b)}`)) {
          faults.push([a, b, gcf, lcm]);
        }
      }
    }
    expect(faults).toEqual([]);
  });

  test('each wrong drop says why', () => {
    const start = atDiagram(12, 18);
    const why = (state, index, region) => explainLeafDrop(state, state.placements[index], region);
    expect(why(start, 0, 'right')).toBe('This 2 came from 12, so it cannot go on the side of 18.');
    expect(why(start, 2, 'left')).toBe('18 has a 3 to pair it with, so it goes in Shared.');
    expect(why(dropLeaf(start, 0, 'shared'), 1, 'shared')).toBe(
      '18 has no spare 2 to pair it with, so it belongs only to 12.'
    );
  });

  test('only the composite leaf splits, and primes are not offered', () => {
    const state = splitCell(beginGuided(12, 18), 12);
    for (const value of [12, 2, 18]) expect(splitCell(state, value)).toBe(state);
    expect(() => beginGuided(7, 12)).toThrow('needs two composites');
  });
});

test('"Pick for me" gives a new pair that shares a prime and has short rows', () => {
  fc.assert(
    fc.property(fc.constantFrom(upTo(100, 2), COMPOSITES), randoms, (allowed, random) => {
      const [a, b] = suggestPair(allowed, [12, 18], random);
      expect(allowed).toEqual(expect.arrayContaining([a, b]));
      expect(a).not.toBe(b);
      expect(new Set([a, b])).not.toEqual(new Set([12, 18]));
      expect(greatestShared(a, b)).toBeGreaterThan(1);
      expect(leastShared(a, b) / Math.min(a, b)).toBeLessThanOrEqual(12);
    })
  );
});

test('the gate asks in words, changes its question and forgives spaces and zeros', () => {
  expect(askGateQuestion(() => 0)).toEqual({ words: 'What is twelve times twelve?', answer: 144 });
  expect(askGateQuestion(() => 0.999).words).toBe('What is twenty-nine times twenty-nine?');
  fc.assert(
    fc.property(randoms, (random) => {
      const first = askGateQuestion(random);
      const second = askGateQuestion(random, first);
      expect(second.words).not.toMatch(/\d|twenty[ ?]|undefined/);
      expect(opensGate(second, ` 0${second.answer} `)).toBe(true);
      expect(opensGate(second, `${first.answer}`)).toBe(false);
    })
  );
});

test('the stopwatch leaves out the time that it was stopped', () => {
  let now = 5000;
  const stopwatch = startStopwatch(() => now);
  now += 3000;
  stopwatch.run(false);
  now += 60_000;
  stopwatch.run(false);
  stopwatch.run(true);
  now += 2000;
  expect(stopwatch.seconds()).toBe(5);
});
