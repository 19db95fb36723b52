import * as fc from 'fast-check';

import { askGateQuestion, opensGate } from '@/services/activities/gate';
import {
  advance,
  beginGuided,
  canAdvance,
  dropLeaf,
  splitHeldCell,
} from '@/services/activities/guided';
import { dealRound, dropTile } from '@/services/activities/sortingRound';
import { startStopwatch } from '@/services/activities/stopwatch';
import { suggestPair } from '@/services/activities/suggestPair';
import { starsFor } from '@/services/records/attempts';
import { explainLeafDrop, guidedAnswers, guidedRules } from '@/services/text/guidedText';

import {
  composite,
  greatestShared,
  leastShared,
  prime,
  primesOf,
  seeded,
  upTo,
} from '../../../e2e/support/maths';
import { faultsIn } from '../support/sentences';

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

  test('is shuffled, so that no place gives a tile away', () => {
    const random = seeded(5);
    const rounds = upTo(400).map(() => dealRound('prime', random).tiles);
    for (const place of upTo(11, 0)) {
      const share = rounds.filter((tiles) => tiles[place].target).length / rounds.length;
      expect(Math.abs(share - 5 / 12)).toBeLessThan(0.1);
    }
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
    for (const n of [a, b]) {
      for (const split of upTo(primesOf(n).length - 2, 0)) {
        if (advance(state) !== state) throw new Error(`Next worked before ${n} had split`);
        state = splitHeldCell(state, 2 * split);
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

  test.each([
    [[12, 18], [], [0, 'right'], 'This 2 came from 12. So it cannot go in “Only\u00a018”.'],
    [[12, 18], [], [3, 'right'], '12 has a 2 to pair it with. So it goes in “Shared”.'],
    [
      [12, 18],
      [[0, 'shared']],
      [1, 'shared'],
      'Every 2 of 18 is in a pair already. So this 2 goes in “Only\u00a012”.',
    ],
    [
      [72, 36],
      [],
      [0, 'left'],
      'Yes! 72 has more 2s than 36 has. So this 2 goes in “Only\u00a072”.',
    ],
    [[4, 9], [], [2, 'right'], 'Yes! 4 has no 3. So this 3 goes in “Only\u00a09”.'],
    [[4, 9], [], [0, 'shared'], '9 has no 2. So this 2 goes in “Only\u00a04”.'],
    [
      [22, 33],
      [],
      [1, 'shared'],
      'Yes! Both numbers have an 11. That pair counts once, so we keep one 11.',
    ],
    [[6, 6], [], [0, 'left'], 'Both numbers are 6, so every prime goes in “Shared”.'],
  ])('for %j, after %j, the drop %j is told: %s', (pair, earlier, drop, line) => {
    const state = earlier.reduce((now, move) => dropLeaf(now, ...move), atDiagram(...pair));
    expect(explainLeafDrop(state, ...drop)).toBe(line);
    expect(faultsIn(line)).toEqual([]);
  });

  test('the GCF’s rule fits what is shared', () => {
    const none = atDiagram(12, 18);
    const one = dropLeaf(none, 0, 'shared');
    expect([none, one, dropLeaf(one, 2, 'shared')].map((state) => guidedRules(state).gcf)).toEqual(
      ['“Shared” is empty.', 'take the prime in “Shared”.', 'multiply the primes in “Shared”.'].map(
        (rule) => `Greatest common factor: ${rule}`
      )
    );
  });

  test('only the composite leaf splits, and primes are not offered', () => {
    const state = splitHeldCell(beginGuided(12, 18), 0);
    for (const id of [0, 1, 4]) expect(splitHeldCell(state, id)).toBe(state);
    expect(dropLeaf(state, 0, 'shared')).toBe(state);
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
  expect(stopwatch.elapsedMs()).toBe(5000);
});
