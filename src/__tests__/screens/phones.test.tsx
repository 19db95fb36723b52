import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { notePress } from '@/services/input/tapGuard';

import { prime } from '../../../e2e/support/maths';
import { launch, phone, press, splitBothNumbers, values, views, wait } from '../support/app';

beforeEach(launch);

const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
const ancestorsOf = (node) => (node.parent ? [node.parent, ...ancestorsOf(node.parent)] : []);
const HIDDEN = { includeHiddenElements: true };

const SCREENS = {
  Home: async () => undefined,
  Chart: () => press('home-chart', 'sieve', 'sieve-next', 'cell-58'),
  Factorization: () => press('home-chart', 'view-composites', 'cell-72', 'skip'),
  'Your turn': () => press('home-chart', 'view-composites', 'cell-4', 'your-turn', 'key-2'),
  'a game': () => press('home-pickComposites'),
  'a lesson': () => press('home-gcfLesson', 'tab-primes', 'skip'),
  'Guided step 1': () => press('home-guided', 'start'),
  'Guided step 3': () => press('home-guided', 'start').then(splitBothNumbers),
};

test.each(Object.keys(SCREENS))(
  '%s has no font padding, and only whole-sized drawings',
  async (name) => {
    await SCREENS[name]();
    const lines = views().filter((view) => view.type === 'Text' && styleOf(view).fontSize);
    expect(lines.length).toBeGreaterThan(3);
    expect(lines.filter((line) => styleOf(line).includeFontPadding !== false)).toEqual([]);
    const sides = screen
      .UNSAFE_getAllByType(Svg)
      .flatMap(({ props }) => [props.width, props.height]);
    expect(sides.filter((side) => !Number.isInteger(side))).toEqual([]);
  }
);

test.each(['a game', 'Guided step 1', 'Guided step 3'])(
  'in %s, no scroll view can steal a gesture',
  async (name) => {
    await SCREENS[name]();
    for (const detector of screen.UNSAFE_getAllByType(GestureDetector)) {
      expect(ancestorsOf(detector).map(({ type }) => type)).not.toContain('RCTScrollView');
    }
  }
);

test.each([
  ['a game', /^tile-/],
  ['Guided step 1', 'node-composite'],
])('in %s a touch raises a picture, and never the view that has the gesture', async (name, id) => {
  await SCREENS[name]();
  const raised = () => views().filter((view) => styleOf(view).zIndex === 2);
  const hold = screen
    .UNSAFE_getAllByType(GestureDetector)[0]
    .props.gesture.toGestureArray()
    .find(({ handlerName }) => handlerName === 'LongPressGestureHandler');
  act(() => hold.handlers.onBegin());
  expect(raised().map((view) => styleOf(view).pointerEvents)).toEqual(['none']);
  expect(
    views(raised()[0]).filter(({ props }) => props.collapsable === false && props.accessible)
  ).toEqual([]);
  for (const target of screen.getAllByTestId(id)) expect(styleOf(target).zIndex).toBeUndefined();
  act(() => hold.handlers.onFinalize());
  expect(raised()).toEqual([]);
});

test('a hold ends only if its finger is still down, and a held prime shakes', async () => {
  await press('home-guided', 'start');
  const holdOn = (index) =>
    screen.UNSAFE_getAllByType(GestureDetector)[index].props.gesture.handlers;
  act(() => [holdOn(0).onBegin(), holdOn(0).onFinalize(), holdOn(0).onStart()]);
  expect(values('node-prime')).toEqual([]);
  act(() => [holdOn(0).onBegin(), holdOn(0).onStart()]);
  expect([values('node-prime'), screen.queryByTestId('shake', HIDDEN)]).toEqual([[2], null]);
  expect(screen.queryByTestId('hold-ring', HIDDEN)).toBeNull();
  act(() => [holdOn(1).onBegin(), holdOn(1).onStart()]);
  expect(screen.getByTestId('shake', HIDDEN)).toBeTruthy();
});

test('the sweep is a drawing apart from the circles that stand still', async () => {
  await press('home-chart', 'view-mult2');
  const drawingOf = (id) =>
    ancestorsOf(screen.getByTestId(id, HIDDEN)).find(({ type }) => type === Svg);
  expect(drawingOf('grid-sweep') === drawingOf('grid-fill')).toBe(false);
});

test.each([
  [
    'message',
    ['home-chart', 'view-composites', 'cell-72', 'step-forward'],
    '72 is even. So 72 = 2 × 36.',
  ],
  ['headline', ['home-chart', 'cell-91'], '91 is composite'],
  ['instruction', ['home-guided', 'start'], 'Hold 12 for 1 second to split it.'],
  ['gate-answer-problem', ['home-grownUps', 'gate-submit'], 'Type the answer in digits.'],
  ['answer-lcm', ['home-lcmLesson', 'skip'], 'LCM = 36'],
])(
  '%s is a live region for TalkBack, and is announced to VoiceOver',
  async (id, presses, words) => {
    const announce = jest.fn();
    AccessibilityInfo.announceForAccessibilityWithOptions = announce;
    await press(...presses);
    const shown = screen.getByTestId(id);
    expect(
      [shown, ...ancestorsOf(shown)].some(({ props }) => props.accessibilityLiveRegion === 'polite')
    ).toBe(true);
    expect(announce.mock.calls.some(([said]) => said === words)).toBe(Platform.OS === 'ios');
  }
);

test('a screen reader splits a cell by a double tap, or by an action in plain words', async () => {
  await press('home-guided', 'start');
  const cell = screen.getByTestId('node-composite');
  expect(cell.props.accessibilityActions.map(({ name }) => name)).toEqual(
    Platform.OS === 'ios' ? ['Split into primes'] : ['activate', 'Split into primes']
  );
  fireEvent(cell, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  await wait(600);
  fireEvent(screen.getAllByTestId('node-composite')[1], 'accessibilityTap');
  await wait(600);
  expect(values('node-prime')).toEqual([2, 2, 3]);
});

test('a click with no finger, as TalkBack sends, stands for a hold, and a touch does not', async () => {
  await press('home-guided', 'start');
  fireEvent.press(screen.getByTestId('node-composite'), {
    nativeEvent: { pageX: 1, pageY: 1, timestamp: 1 },
  });
  expect(values('node-prime')).toEqual([]);
  fireEvent.press(screen.getByTestId('node-composite'), { nativeEvent: { target: 1 } });
  expect(values('node-prime')).toEqual([2]);
});

test('a sound that has ended is stopped, which gives other apps their volume back', async () => {
  await press('home-pickPrimes');
  await press(`tile-${values(/^tile-/).find(prime)}`, 'drop-circle');
  const [chime] = phone.sounds;
  chime.onStatus({ isLoaded: true, didJustFinish: false });
  await wait(10);
  expect(chime.stopAsync).not.toHaveBeenCalled();
  chime.onStatus({ isLoaded: true, didJustFinish: true });
  await wait(10);
  expect(chime.stopAsync).toHaveBeenCalledTimes(1);
});

describe('a second touch', () => {
  // Each test starts its touches' clock again.
  beforeEach(() => notePress(null));
  async function touch(id, timestamp, pageX = 100) {
    fireEvent.press(screen.getByTestId(id), { nativeEvent: { pageX, pageY: 100, timestamp } });
    await wait(60);
  }
  const chosen = (id) => screen.getByTestId(id).props.accessibilityState.selected;

  test.each([
    ['soon and near is ignored', 1500, 148, false],
    ['later acts', 1501, 100, true],
    ['further off acts', 1100, 149, true],
  ])('on a new screen, %s', async (_, timestamp, pageX, acts) => {
    await touch('home-chart', 1000);
    await touch('view-mult2', timestamp, pageX);
    expect(chosen('view-mult2')).toBe(acts);
  });

  test('acts on a control that stayed, on Back, and from VoiceOver', async () => {
    await touch('home-chart', 1000);
    await touch('view-mult2', 2000);
    await touch('view-mult3', 2100);
    expect(chosen('view-mult3')).toBe(true);
    await touch('back', 2200);
    await touch('home-chart', 2300);
    expect(screen.queryByTestId('back')).toBeNull();
    fireEvent(screen.getByTestId('home-chart'), 'accessibilityTap');
    await press('back');
    await touch('home-chart', 3000);
    await touch('back', 3100);
    expect(screen.getByTestId('home-chart')).toBeOnTheScreen();
  });

  test('is ignored on a control that the first brought, or on a form’s button', async () => {
    await press('home-chart');
    await touch('sieve', 1000);
    await touch('sieve-next', 1100);
    expect(screen.getByTestId('headline')).toHaveTextContent('Find the primes');
    await press('back', 'home-grownUps');
    fireEvent.changeText(screen.getByTestId('gate-answer'), '1');
    await touch('gate-submit', 2000);
    await touch('gate-submit', 2100);
    expect(screen.getByTestId('gate-answer-problem')).toHaveTextContent(/^That is not it/);
  });
});
