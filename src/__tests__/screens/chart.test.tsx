import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { palette } from '@/theme';

import {
  labels,
  launch,
  phone,
  press,
  setAppState,
  stored,
  text,
  texts,
  values,
  wait,
} from '../support/app';

beforeEach(async () => {
  await launch();
  await press('home-chart');
});

const colorOf = (node) => StyleSheet.flatten(node.props.style).color;
const crossedOut = () => labels(/^cell-/).filter((label) => label.endsWith('crossed out')).length;
const keys = (...pressed) => press(...pressed.map((key) => `key-${key}`));

describe('the card under the chart', () => {
  test('is about the number tapped, in that number’s colour', async () => {
    await press('cell-91');
    expect([text('headline'), colorOf(screen.getByTestId('headline'))]).toEqual([
      '91 is composite',
      palette.composite,
    ]);
    await press('view-composites');
    expect(text('grid-count')).toBe('74 composites');
    await press('cell-97');
    expect([text('headline'), colorOf(screen.getByTestId('headline'))]).toEqual([
      '97 is prime',
      palette.prime,
    ]);
  });

  test('steps through the factor pairs and round again, and starts afresh for each number', async () => {
    const seen = [];
    await press('cell-12');
    for (let page = 0; page < 5; page++) {
      seen.push(...labels('dots'));
      await press('next-pair');
    }
    expect(seen).toEqual([
      '3 rows of 4',
      '2 rows of 6',
      '1 row of 12',
      '3 rows of 4',
      '3 rows of 4',
    ]);
    await press('cell-36');
    expect(labels('dots')).toEqual(['6 rows of 6']);
    await press('back', 'home-chart');
    expect([text('headline'), text('grid-count')]).toEqual(['Factors of 15', '25 primes']);
  });

  test('keeps each times fact in view, so that the last page shows every factor it counts', async () => {
    await press('cell-12');
    expect(texts('factor-pair')).toEqual(['3 × 4']);
    await press('next-pair');
    expect(texts('factor-pair')).toEqual(['3 × 4', '2 × 6']);
    await press('next-pair', 'next-pair');
    expect(text('message')).toMatch('six factors');
    expect(texts('factor-pair')).toEqual(['3 × 4', '2 × 6', '1 × 12']);
    await press('cell-13', ...Array(6).fill('next-pair'));
    expect(text('message')).toMatch('just two factors');
    expect(texts('factor-pair')).toEqual(['1 × 13']);
  });

  test('goes on in the dialog with the same words, and comes back on the page reached', async () => {
    await press('cell-13');
    const page = () => [texts('headline'), texts('message'), texts('next-pair'), labels('dots')];
    const small = page();
    await press('big-dots');
    expect(screen.getByTestId('dots-dialog')).toBeOnTheScreen();
    expect(page()).toEqual(small);
    await press('next-pair', 'close');
    expect(labels('dots')).toEqual(['2 rows of 6 and 1 left over']);
  });

  test.each([[[]], [['cell-13']], [['cell-1']], [['view-composites']], [['view-mult5']]])(
    'after %j, a page in the dialog that asks for a tap has a way back to the chart',
    async (presses) => {
      await press(...presses, 'big-dots');
      while (!/tap a/i.test(text('message'))) {
        expect(screen.queryByTestId('back-to-chart')).toBeNull();
        await press('next-pair');
      }
      await press('back-to-chart');
      expect(screen.queryByTestId('dots-dialog')).toBeNull();
    }
  );

  test('counts a multiple’s columns', async () => {
    await press('view-mult3', 'cell-13');
    expect(texts('column-count')).toEqual(['3', '6', '9', '12']);
  });

  test.each([[[]], [['view-mult5']], [['sieve', 'sieve-next']]])(
    'after %j leads from a composite straight to its split',
    async (presses) => {
      await press(...presses, 'cell-13');
      expect(screen.queryByTestId('split-it')).toBeNull();
      await press('cell-12', 'big-dots');
      expect(text('split-it')).toBe('Split 12');
      await press('split-it');
      expect(text('result')).toBe('12 = 2² × 3');
      await press('back');
      expect([text('grid-count'), text('headline'), text('dots-dialog')]).toEqual([
        '74 composites',
        '12 is composite',
        undefined,
      ]);
    }
  );
});

test('the sieve runs a step a press, answers taps, and ends in the Primes view', async () => {
  await press('cell-5', 'sieve');
  expect(text('sieve-next')).toBe('Start');
  const counts = [crossedOut()];
  for (let step = 1; step <= 11; step++) {
    await press('sieve-next');
    counts.push(crossedOut());
  }
  expect(counts).toEqual([0, 0, 49, 49, 65, 65, 71, 71, 74, 74, 74, 74]);
  await press('cell-91');
  expect(text('message')).toMatch('7 equal rows of 13');
  await press('sieve-next');
  expect([text('grid-count'), crossedOut()]).toEqual(['25 primes', 0]);
  await press('sieve', 'sieve-next', 'sieve-next', 'view-primes');
  expect([text('grid-count'), crossedOut()]).toEqual(['25 primes', 0]);
});

describe('watching', () => {
  beforeEach(() => press('view-composites'));

  test('72 divides once every 0.6 s under one steady line, and the ladder keeps step', async () => {
    await press('cell-72');
    const line = text('message');
    expect(values('node-composite')).toEqual([72]);
    await wait(600);
    expect(values('node-prime')).toEqual([2]);
    await wait(600);
    expect(text('message')).toBe(line);
    await press('tab-division');
    for (const rungs of [
      [2, 2],
      [2, 2, 2],
      [2, 2, 2, 3],
      [2, 2, 2, 3, 3],
    ]) {
      expect(values('ladder-divisor')).toEqual(rungs);
      await wait(600);
    }
    expect(text('result')).toBe('72 = 2³ × 3²');
    expect(texts('gathered')).toEqual(['2³ = 8', '3² = 9']);
    expect(text('power-meaning')).toBe('2³ means three 2s multiplied');
    expect(text('message')).toMatch(/Now you try!$/);
  });

  test('Pause pauses on a full sentence, and Play goes on', async () => {
    await press('cell-72');
    await wait(600);
    await press('play-pause');
    await wait(5000);
    expect([values('node-prime'), text('message')]).toEqual([[2], '72 is even. So 72 = 2 × 36.']);
    await press('play-pause');
    await wait(600);
    expect(values('node-prime')).toEqual([2, 2]);
    await press('skip', 'play-pause');
    await wait(600);
    expect(values('node-prime')).toEqual([2]);
  });

  test('the step after Replay gets its full time, and the slow setting doubles it', async () => {
    await act(() => stored().changeSettings({ animSpeed: 'slow' }));
    await press('cell-72');
    await wait(1000);
    await press('replay');
    await wait(1100);
    expect(values('node-prime')).toEqual([]);
    await wait(100);
    expect(values('node-prime')).toEqual([2]);
  });

  test('nothing plays in the background', async () => {
    await press('cell-72');
    setAppState('background');
    await wait(5000);
    expect(values('node-prime')).toEqual([]);
    setAppState('active');
    await wait(600);
    expect(values('node-prime')).toEqual([2]);
  });

  test('the product is true at every step, and follows the cells as they part', async () => {
    await press('cell-12', 'step-forward');
    expect(text('product')).toBe('12 = ? × ?');
    await wait(400);
    expect(text('product')).toBe('12 = 2 × 6');
    const lit = () =>
      screen.getAllByTestId('power').map((power) => colorOf(power) === palette.prime);
    expect(lit()).toEqual([false, false]);
    await press('step-forward');
    expect(text('product')).toBe('12 = 2 × 6');
    await wait(400);
    expect([text('product'), lit()]).toEqual(['12 = 2 × 2 × 3', [true, true]]);
    expect(text('message')).toBe('6 is even. So 6 = 2 × 3.');
    await press('step-back');
    expect(text('product')).toBe('12 = 2 × 6');
  });

  test('the ladder plays when first opened after the tree has ended, and not again', async () => {
    await press('cell-12', 'skip', 'tab-tree');
    expect(values('node-prime')).toEqual([2, 2, 3]);
    await press('tab-division');
    expect(values('ladder-divisor')).toEqual([]);
    await wait(2400);
    await press('tab-tree', 'tab-division');
    expect(values('ladder-divisor')).toEqual([2, 2, 3]);
    expect(screen.getByTestId('skip')).toBeDisabled();
  });

  test('a change of tab at the last split keeps that step, paused, with its powers lit', async () => {
    await press('cell-72', 'skip', 'step-back', 'tab-division');
    await wait(2000);
    expect(text('message')).toMatch(/So 9 ÷ 3 = 3\.$/);
    expect(screen.getAllByTestId('power').map(colorOf)).toEqual([palette.prime, palette.prime]);
    await press('step-forward', 'tab-tree');
    expect(text('message')).toMatch(/So 9 = 3 × 3\.$/);
  });

  test('leaving mid-split stops every timer', async () => {
    await press('back');
    await wait(1000);
    const idle = jest.getTimerCount();
    await press('home-chart', 'cell-96');
    await wait(700);
    expect(jest.getTimerCount()).toBeGreaterThan(idle);
    await press('back', 'back');
    await wait(1000);
    expect(jest.getTimerCount()).toBe(idle);
  });
});

describe('Your turn', () => {
  beforeEach(() => press('view-composites', 'cell-72', 'your-turn'));

  test('a right key chimes, a wrong one buzzes and changes nothing, and nothing is stored', async () => {
    await keys(6, 5);
    expect([text('so-far'), phone.heard]).toEqual(['72 = 6 × 12', ['chime', 'buzz']]);
    expect(screen.queryByTestId('result')).toBeNull();
    await keys(2, 3, 2);
    expect(text('result')).toBe('72 = 2³ × 3²');
    await press('back', 'back');
    expect(stored().attempts).toEqual([]);
  });

  test('the child picks a cell, undoes, and keeps each tab’s working while watching', async () => {
    await keys(6);
    await press('node-open');
    await keys(4, 2);
    await press('undo', 'tab-division');
    await keys(3);
    await press('watch');
    expect(screen.getByTestId('ladder-bottom')).toHaveTextContent('72');
    await press('your-turn');
    expect(text('so-far')).toBe('72 = 3 × 24');
    await press('tab-tree');
    expect(text('so-far')).toBe('72 = 6 × 4 × 3');
  });

  test('the ending compares the app’s way only where there is more than one way', async () => {
    await keys(8, 2, 2, 3);
    expect(screen.getAllByText(/^\d+ × \d+ =$/)).toHaveLength(2);
    expect(labels('app-primes')).toEqual(labels('your-primes'));
    await press('back', 'cell-35', 'your-turn', 'key-7');
    expect([labels('your-primes'), labels('app-primes')]).toEqual([['35 equals 5 times 7'], []]);
  });

  test('a miss is work too, so Your turn goes back to its tab', async () => {
    await press('key-5', 'watch', 'tab-division', 'your-turn');
    expect(values('node-open')).toEqual([72]);
  });

  test('the ending leads to another way or a harder number, which the chart then shows', async () => {
    await keys(8, 2, 2, 3);
    await press('another-way');
    expect(values('node-open')).toEqual([72]);
    await keys(9, 3, 2, 2);
    await press('watch', 'tab-division', 'your-turn');
    expect([values('node-prime'), text('done-count')]).toEqual([[3, 3, 2, 2, 2], '1 done']);
    await press('next-number');
    const [next] = values('node-open');
    expect([44, 52, 66, 68, 76, 78, 88, 92, 99]).toContain(next);
    expect(text('done-count')).toBe('1 done');
    await press('back');
    expect(text('headline')).toBe(`${next} is composite`);
  });
});
