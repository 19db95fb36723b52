import { act, screen } from '@testing-library/react-native';
import { Audio } from 'expo-av';

import { prime } from '../../../e2e/support/maths';
import {
  choose,
  labels,
  launch,
  phone,
  press,
  setAppState,
  splitBothNumbers,
  stored,
  text,
  texts,
  values,
  wait,
} from '../support/app';

beforeEach(launch);

const place = (n) => press(`tile-${n}`, 'drop-circle');

describe('a sorting round', () => {
  test('buzzes and chimes, leaves out background time and releases its sounds', async () => {
    await press('home-pickPrimes');
    const tiles = values(/^tile-/);
    const primes = tiles.filter(prime);
    await place(tiles.find((n) => !prime(n)));
    expect(text('message')).toMatch(/so it is composite\.$/);
    await wait(4000);
    setAppState('background');
    expect(stored().attempts).toMatchObject([{ completed: false, mistakes: 1 }]);
    await wait(60_000);
    setAppState('active');
    for (const n of primes) await place(n);
    expect(text('message')).toMatch(/^Yes! \d+ is prime/);
    expect([labels('stars'), text('time')]).toEqual([['2 stars'], 'Time: 5 s']);
    expect(phone.heard).toEqual(['buzz', ...primes.map(() => 'chime')]);
    await press('go-home');
    for (const sound of phone.sounds) expect(sound.unloadAsync).toHaveBeenCalledTimes(1);
    expect(stored().attempts).toMatchObject([{ stars: 2, numbers: tiles, serial: 1 }]);
  });

  test('opens a placed composite, explains other holds, and plays again afresh', async () => {
    const hold = (id) => act(async () => screen.getByTestId(id).props.onAccessibilityAction());
    await press('home-pickComposites');
    const tiles = values(/^tile-/);
    const composites = tiles.filter((n) => !prime(n));
    await hold(`tile-${tiles.find(prime)}`);
    expect(text('message')).toMatch(/already prime/);
    await hold(`tile-${composites[0]}`);
    expect(text('message')).toBe(`Put ${composites[0]} in the circle first, then hold it.`);
    for (const n of composites) await place(n);
    expect(text('status')).toBe(`Found ${composites.length} of ${composites.length}`);
    await hold(`placed-${composites[0]}`);
    expect(text('result')).toMatch(`${composites[0]} = `);
    expect(screen.queryByTestId('your-turn')).toBeNull();
    await press('close', 'play-again');
    expect(screen.queryByTestId('stars')).toBeNull();
    expect(text('message')).toMatch(/^Drag every composite.*1 second to/);
    await press('back');
    expect(stored().attempts.map(({ stars }) => stars)).toEqual([0, 3]);
  });

  test('does not bring back an attempt that was cleared while it waited', async () => {
    await press('home-pickPrimes');
    setAppState('background');
    await act(() => stored().clearAttempts());
    setAppState('active');
    await press('back');
    expect(stored().attempts).toEqual([]);
  });

  test('loads no sound when sound is off', async () => {
    await act(() => stored().changeSettings({ soundOn: false }));
    await press('home-pickPrimes');
    await place(values(/^tile-/)[0]);
    expect(phone.sounds).toEqual([]);
  });

  test('goes on when sounds fail to load or play', async () => {
    Audio.Sound.createAsync
      .mockRejectedValueOnce(new Error('No audio'))
      .mockResolvedValueOnce({ sound: { replayAsync: () => Promise.reject(new Error('Busy')) } });
    await press('home-pickPrimes');
    const tiles = values(/^tile-/);
    await place(tiles.find((n) => !prime(n)));
    await place(tiles.find(prime));
    expect(text('mistakes')).toBe('Mistakes: 1');
    expect(values(/^placed-/)).toEqual([tiles.find(prime)]);
  });
});

describe('a lesson', () => {
  const saved = () =>
    stored()
      .attempts.map(({ numbers }) => numbers)
      .reverse();

  test('saves the pair that was worked, and not the one on the way to the next', async () => {
    await press('home-lcmLesson', 'skip');
    await choose(18, 30);
    await press('back');
    expect(stored().attempts).toMatchObject([
      { numbers: [12, 18], stars: 3, mistakes: 0, completed: true },
    ]);
    await press('home-progress');
    expect(text('attempt-row')).toMatch(/12 and 18, \d+ sWatched$/);
    expect(labels(/^best-/)).toEqual(['3 stars']);
  });

  test('saves each pair once in a visit, with its own time', async () => {
    await press('home-gcfLesson');
    for (const [a, b, seconds] of [
      [4, 6, 6],
      [8, 15, 10],
      [6, 4, 7],
      [10, 20, 4],
      [9, 12, 2],
    ]) {
      await choose(a, b);
      await wait(seconds * 1000);
    }
    await press('back');
    expect(saved()).toEqual([
      [4, 6],
      [8, 15],
      [9, 12],
    ]);
    expect(stored().attempts.map(({ durationSec }) => durationSec)).toEqual([2, 10, 6]);
  });

  test('saves nothing untouched, unanswered or answered behind a picker', async () => {
    await press('home-gcfLesson', 'back', 'home-lcmLesson', 'step-forward', 'tab-ladder', 'pick-a');
    await wait(9000);
    await press('close', 'back');
    expect(saved()).toEqual([]);
    await press('home-gcfLesson', 'tab-factors', 'back');
    expect(saved()).toEqual([[12, 18]]);
  });

  test('waits for Next on multiples, hurries a long list, and plays a ladder by itself', async () => {
    await press('home-lcmLesson');
    await wait(2000);
    await press('step-forward', 'tab-multiples');
    expect(values('chip-plain')).toEqual([12, 24, 18]);
    await press('play-pause');
    expect(text('message')).toBe('The multiples of 18 are behind. What is 18 + 18?');
    await press('tab-ladder');
    await wait(1800);
    expect(texts('split-reason')).toEqual(['2 goes into 12 and 18', '3 goes into 6 and 9']);
    expect(text('answer-lcm')).toBe('LCM = 6 × 2 × 3 = 36');
    await press('tab-multiples');
    await choose(29, 30);
    expect(values('chip-plain')).toEqual([29, 30]);
    await press('play-pause');
    expect(text('message')).toMatch(/until the rows meet/);
  });

  test('gives its check and answers its question only with the answer', async () => {
    await press('home-lcmLesson');
    expect([text('check'), text('reply')]).toEqual([undefined, ' ']);
    await press('skip');
    expect([text('check'), text('reply')]).toEqual([
      '12 × 3 = 36 and 18 × 2 = 36',
      'After 36 seconds!',
    ]);
  });

  test('disables the controls that can do nothing', async () => {
    await press('home-gcfLesson', 'tab-ladder');
    await choose(8, 15);
    for (const id of ['replay', 'step-back', 'play-pause', 'step-forward', 'skip']) {
      expect(screen.getByTestId(id)).toBeDisabled();
    }
  });
});

test('Guided explains each move, sounds its verdict and saves one attempt', async () => {
  await press('home-guided', 'start');
  expect(text('instruction')).toBe('Hold 12 for 1 second to split it.');
  await press('node-composite');
  expect(text('message')).toBe('12 is even. So 12 = 2 × 6.');
  await press(screen.getAllByTestId('node-composite')[0]);
  expect([text('message'), values('node-prime')]).toEqual(['12 has split already.', [2]]);
  await splitBothNumbers();
  expect([text('instruction'), text('message')]).toEqual([
    'Drag each prime to where it belongs.',
    '',
  ]);
  await press('leaf-a', 'region-left');
  expect(text('message')).toBe('18 has a 3 to pair it with. So it goes in “Shared”.');
  await press(
    'leaf-a',
    'region-shared',
    'leaf-a',
    'region-shared',
    'leaf-a',
    'region-left',
    'leaf-b',
    'region-right'
  );
  expect(phone.heard).toEqual(['buzz', 'chime', 'chime', 'chime', 'chime']);
  expect(text('instruction')).toBe('Every prime is in place. Tap Next.');
  await press('next');
  expect(texts('check')).toEqual(['6 × 2 = 12 and 6 × 3 = 18', '12 × 3 = 36 and 18 × 2 = 36']);
  await press('finish', 'home-guided', 'start', 'back');
  expect(stored().attempts).toMatchObject([
    { completed: false },
    { numbers: [12, 18], mistakes: 1, stars: 2, completed: true },
  ]);
});
