import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { prime } from '../../../e2e/support/maths';
import { launch, phone, press, splitBothNumbers, text, values, views, wait } from '../support/app';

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
  ['answer-lcm', ['home-lcmLesson', 'skip'], 'LCM = 36. Check: 12 × 3 = 36 and 18 × 2 = 36'],
])(
  '%s is a live region for TalkBack, and is announced to VoiceOver',
  async (id, presses, words) => {
    const announce = jest.fn();
    AccessibilityInfo.announceForAccessibilityWithOptions = announce;
    await press(...presses);
    const shown = screen.getByTestId(id);
    expect(
      [shown, ...ancestorsOf(shown)].some(
        ({ props }) => props.accessibilityLiveRegion === 'polite' && props.collapsable === false
      )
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

test('a cell is a View that takes Android’s click and VoiceOver’s double tap', async () => {
  await press('home-chart');
  const cells = screen.getAllByTestId(/^cell-/);
  expect(new Set(cells.map(({ type, props }) => `${type} ${props.tabIndex}`))).toEqual(
    new Set(['View 0'])
  );
  fireEvent(cells[3], 'click', { nativeEvent: { target: 1 }, stopPropagation: jest.fn() });
  expect(text('headline')).toBe('4 is composite');
  fireEvent(cells[4], 'accessibilityTap');
  expect(text('headline')).toBe('5 is prime');
});

test('a touch on a number that a picker does not offer chooses nothing', async () => {
  await press('home-guided', 'pick-a', 'choose-7', 'close');
  expect(text('pick-a')).toBe('12');
});

test('only the screen in front speaks', async () => {
  await press('home-chart', 'view-composites', 'cell-6', 'your-turn', 'key-2');
  const said = [];
  AccessibilityInfo.announceForAccessibilityWithOptions = (words) => said.push(words);
  await press('next-number');
  expect(said).toEqual(Platform.OS === 'ios' ? [expect.stringMatching(/^What goes into/)] : []);
});

test('a tab has a role that its platform’s screen reader knows, and is selected', async () => {
  await press('home-chart');
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(role, { name: 'Primes', selected: true })).toBeOnTheScreen();
});

test('a tap that rolls off a region’s view is judged where it began', async () => {
  await SCREENS['Guided step 3']();
  await press('leaf-a');
  const shared = screen.getByTestId('region-shared');
  const touch = { pageX: 180, pageY: 300, timestamp: 1e6, locationX: 24, locationY: 24 };
  fireEvent(shared, 'touchStart', { nativeEvent: touch });
  fireEvent.press(shared, { nativeEvent: { ...touch, locationX: 180, locationY: 300 } });
  expect(shared).toHaveAccessibleName('Shared: 3');
});

test('Grown-ups makes room for the keyboard, and takes it all back', async () => {
  await press('home-grownUps');
  const page = () => screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
  const keyboard = (change, screenY) =>
    act(async () => {
      const name = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`;
      DeviceEventEmitter.emit(name, { endCoordinates: { screenY } });
    });
  await act(() =>
    page().props.onLayout({ persist: jest.fn(), nativeEvent: { layout: { y: 0, height: 900 } } })
  );
  await keyboard('Show', 600);
  expect(styleOf(page()).paddingBottom).toBe(300);
  await keyboard('Hide', 852);
  expect(styleOf(page()).paddingBottom).toBe(0);
});

test('a dialog turns with an iPad', async () => {
  await press('home-privacy');
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toEqual([
    'portrait',
    'portrait-upside-down',
    'landscape',
  ]);
});
