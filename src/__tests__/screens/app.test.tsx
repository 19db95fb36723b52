import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Audio } from 'expo-av';
import { AccessibilityInfo, AppState, BackHandler, Platform, StyleSheet } from 'react-native';

import * as factorStory from '@/services/teaching/factorStory';
import { useStore } from '@/store';
import { palette } from '@/theme';

import App from '../../../App';
import { prime } from '../../../e2e/support/maths';
import { settings } from '../../../e2e/support/samples';

let sounds;
let appStateListeners;
let backListeners;

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const labels = (id) =>
  screen.queryAllByTestId(id).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
const values = (id) => labels(id).map((label) => parseInt(label, 10));

/** A browser shows text that stands outside a Text, but a phone refuses it. */
function bareText({ type, children }) {
  if (type === 'Text') return [];
  return (children ?? []).flatMap((child) =>
    typeof child === 'string' ? [child] : bareText(child)
  );
}

async function press(...ids) {
  for (const id of ids) {
    fireEvent.press(screen.getByTestId(id));
    await wait(60);
    expect(bareText(screen.toJSON())).toEqual([]);
  }
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

function listenersOf(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

beforeEach(async () => {
  jest.useFakeTimers();
  sounds = [];
  Audio.Sound.createAsync.mockImplementation(async () => {
    const sound = { replayAsync: jest.fn(), unloadAsync: jest.fn() };
    sounds.push(sound);
    return { sound };
  });
  AppState.currentState = 'active';
  appStateListeners = listenersOf(AppState);
  backListeners = listenersOf(BackHandler);
  await useStore.getState().clearAttempts();
  await useStore.getState().changeSettings(settings());
  render(<App />);
  await wait(100);
  await wait(1000);
});

test.each([
  ['answer-lcm', ['home-lcmLesson', 'skip', 'tab-ladder', 'skip']],
  ['answer-gcf', ['home-gcfLesson', 'pick-a', 'choose-64', 'tab-primes', 'skip']],
  ['attempt-row', ['home-pickPrimes', 'back', 'home-progress']],
  ['gate-answer', ['home-grownUps', 'gate-submit']],
  ['privacy-notice', ['home-privacy']],
])('%s is drawn', async (id, presses) => {
  await press(...presses);
  expect(screen.getByTestId(id)).toBeOnTheScreen();
});

test('a view shows under the finger, and goes when a scroll takes the touch', async () => {
  await press('home-chart');
  const nativeEvent = { changedTouches: [{ identifier: 0, pageX: 200, pageY: 150 }] };
  fireEvent(screen.getByTestId('view-mult7'), 'touchStart', { nativeEvent });
  expect(labels('cell-49')).toEqual(['49, multiple of 7']);
  fireEvent(screen.getByTestId('view-mult7'), 'touchCancel');
  expect(labels('cell-49')).toEqual(['49']);
});

test('72 divides once every 0.6 s, and the ladder keeps step', async () => {
  await press('home-chart', 'view-composites', 'cell-72');
  expect(values('node-composite')).toEqual([72]);
  await wait(600);
  expect(values('node-prime')).toEqual([2]);
  await wait(600);
  await press('tab-division');
  expect(values('ladder-divisor')).toEqual([2, 2]);
  await wait(1200);
  expect(values('ladder-divisor')).toEqual([2, 2, 2, 3, 3]);
  expect(screen.getByTestId('result')).toHaveTextContent('72 = 2³ × 3²');
});

test('the result lights its primes as their cells turn green, and at once on Skip', async () => {
  const lit = () =>
    StyleSheet.flatten(screen.getByTestId('gathered').props.style).color === palette.prime;
  await press('home-chart', 'view-composites', 'cell-4');
  await wait(540);
  await wait(300);
  expect([values('node-prime'), lit()]).toEqual([[2, 2], false]);
  await wait(200);
  expect(lit()).toBe(true);
  await press('step-back');
  expect(lit()).toBe(false);
  await press('back', 'cell-8', 'skip');
  expect(lit()).toBe(true);
});

test('leaving mid-split stops every timer', async () => {
  const idle = jest.getTimerCount();
  await press('home-chart', 'view-composites', 'cell-96');
  await wait(700);
  expect(jest.getTimerCount()).toBeGreaterThan(idle);
  await press('back', 'back');
  await wait(100);
  expect(jest.getTimerCount()).toBe(idle);
});

test('each split is announced on iOS, and left to its live region on Android', async () => {
  const announce = jest.fn();
  AccessibilityInfo.announceForAccessibilityWithOptions = announce;
  await press('home-chart', 'view-composites', 'cell-72', 'step-forward');
  const words = 'Look at 72: it is even. So 72 = 2 × 36.';
  expect(screen.getByTestId('message')).toHaveTextContent(words);
  expect(announce.mock.calls.some(([text]) => text === words)).toBe(Platform.OS === 'ios');
});

test('a round chimes, buzzes, leaves out background time and releases its sounds', async () => {
  await press('home-pickPrimes');
  const tiles = values(/^tile-/);
  await press(`tile-${tiles.find((n) => !prime(n))}`, 'drop-circle');
  await wait(4000);
  setAppState('background');
  await wait(60_000);
  setAppState('active');
  for (const n of tiles.filter(prime)) await press(`tile-${n}`, 'drop-circle');
  expect(labels('stars')).toEqual(['2 stars']);
  expect(screen.getByTestId('time')).toHaveTextContent('Time: 5 s');
  await press('go-home');
  const [chime, buzz] = sounds;
  expect(chime.replayAsync).toHaveBeenCalledTimes(tiles.filter(prime).length);
  expect(buzz.replayAsync).toHaveBeenCalledTimes(1);
  for (const sound of sounds) expect(sound.unloadAsync).toHaveBeenCalledTimes(1);
  expect(useStore.getState().attempts).toMatchObject([{ stars: 2, numbers: tiles, serial: 1 }]);
});

test('sounds that fail to load or play do not disturb the game', async () => {
  Audio.Sound.createAsync
    .mockRejectedValueOnce(new Error('No audio'))
    .mockResolvedValueOnce({ sound: { replayAsync: () => Promise.reject(new Error('Busy')) } });
  await press('home-pickPrimes');
  const tiles = values(/^tile-/);
  await press(`tile-${tiles.find((n) => !prime(n))}`, 'drop-circle');
  await press(`tile-${tiles.find(prime)}`, 'drop-circle');
  expect(screen.getByTestId('mistakes')).toHaveTextContent('Mistakes: 1');
  expect(values(/^placed-/)).toEqual([tiles.find(prime)]);
});

test('the hardware back button saves one unfinished attempt', async () => {
  await press('home-pickComposites');
  act(() => void [...backListeners].reverse().some((listener) => listener()));
  await wait(100);
  expect(screen.queryByTestId('drop-circle')).toBeNull();
  expect(useStore.getState().attempts).toMatchObject([
    { activity: 'pickComposites', completed: false, stars: 0 },
  ]);
});

test("a screen reader's actions split a cell without a hold", async () => {
  await press('home-guided', 'start');
  fireEvent(screen.getByTestId('node-composite'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await wait(600);
  expect(screen.getByTestId('next')).toBeDisabled();
  fireEvent(screen.getAllByTestId('node-composite')[1], 'accessibilityTap');
  await wait(600);
  expect(values('node-prime')).toEqual([2, 2, 3]);
  expect(screen.getByTestId('next')).toBeEnabled();
});

test('an error while drawing a screen offers the way Home', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(factorStory, 'factorMoment').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  await press('home-chart', 'view-composites', 'cell-72');
  expect(screen.getByText('Oops, this page got tangled')).toBeOnTheScreen();
  await press('mishap-home');
  expect(screen.getByTestId('home-chart')).toBeOnTheScreen();
  broken.mockRestore();
  quiet.mockRestore();
});
