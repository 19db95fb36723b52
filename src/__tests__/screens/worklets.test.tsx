import { screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';

jest.mock('react-native-worklets', () => {
  const worklets = jest.requireActual('react-native-worklets');
  return { ...worklets, scheduleOnUI: jest.fn(worklets.scheduleOnUI) };
});

/** Babel gives each worklet its hash by assignment, so a setter meets them all. */
function collectWorklets() {
  const worklets = new Map();
  // eslint-disable-next-line no-extend-native
  Object.defineProperty(Function.prototype, '__workletHash', {
    set(value) {
      Object.defineProperty(this, '__workletHash', { value, writable: true });
      worklets.set(value, this);
    },
  });
  return worklets;
}

/** The functions that a worklet calls, or gives to a method such as `map`. */
function calledBy({ __closure, __initData: { code } }) {
  return Object.entries(__closure).filter(
    ([name, value]) =>
      typeof value === 'function' && new RegExp(String.raw`\b${name}\(|\.\w+\(${name}\)`).test(code)
  );
}

// Jest and browsers have one thread, so they run a plain function where a phone would crash.
test('all that runs on the UI thread is a worklet', async () => {
  const worklets = collectWorklets();
  const { launch, press } = require('../support/app');
  await launch();
  await press('home-chart', 'cell-11', ...Array(5).fill('next-pair'), 'sieve', 'view-composites');
  await press('cell-6', 'your-turn', 'key-3', 'back', 'back', 'home-pickPrimes');
  const { onBegin, onUpdate, onFinalize } =
    screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture.handlers;

  const ours = [...worklets.values()].filter(
    ({ __initData }) => __initData && !__initData.location.includes('node_modules')
  );
  const onUiThread = [
    ...Object.entries({ onBegin, onUpdate, onFinalize }),
    ...scheduleOnUI.mock.calls.map(([job]) => ['a job for scheduleOnUI', job]),
    ...ours.flatMap(calledBy),
  ];
  expect(onUiThread.filter(([, code]) => !code.__workletHash).map(([name]) => name)).toEqual([]);
  expect(onUiThread.map(([name]) => name)).toEqual(
    expect.arrayContaining([
      'a job for scheduleOnUI',
      'treeAt',
      'drawDots',
      'strokesPath',
      'moveGrip',
      'clamp',
    ])
  );
});
