import { act, renderHook } from '@testing-library/react-native';
import * as fc from 'fast-check';

import { useLesson } from '@/hooks/screens/useLesson';
import { OPENING_VISIT, pairCounts, withAnswerShown } from '@/services/activities/lessonVisit';
import { LESSONS } from '@/services/teaching/lessons';

import { resetPhone, setAppState, stored } from '../support/app';

const PAIRS = [
  [12, 18],
  [18, 12],
  [4, 6],
  [7, 7],
  [8, 15],
  [64, 96],
  [9, 12],
  [10, 25],
];
const pause = fc.constantFrom(100, 700, 2000, 4900, 5000, 9000);
const moves = fc.array(
  fc.oneof(
    fc.tuple(fc.constant('choose'), fc.constantFrom(...PAIRS)),
    fc.tuple(fc.constant('send'), fc.constantFrom('forward', 'back', 'toggle', 'skip', 'replay')),
    fc.tuple(fc.constant('tab'), fc.nat(5)),
    fc.tuple(fc.constantFrom('look', 'look', 'pick', 'switchApps'), pause)
  ),
  { maxLength: 18, size: 'max' }
);

/** Plays one visit, and keeps a diary of what the child saw of each pair. */
function visit(activity, script) {
  const { result, unmount } = renderHook(() => useLesson(activity));
  const { methods } = LESSONS[activity];
  const diary = [{ pair: [12, 18], ms: 0, untouched: true }];
  const now = () => diary.at(-1);
  const pass = (ms) => act(() => jest.advanceTimersByTime(ms));
  const child = {
    choose: (pair) => {
      act(() => result.current.choosePair(pair));
      diary.push({ pair, ms: 0 });
    },
    send: (command) => {
      act(() => result.current.player.send(command));
      Object.assign(now(), { untouched: false, lastPress: command });
    },
    tab: (index) => {
      const method = methods[index % methods.length];
      if (method !== result.current.method) now().lastPress = 'tab';
      now().untouched = false;
      act(() => result.current.chooseMethod(method));
    },
    look: (ms) => {
      pass(ms);
      if (!now().untouched) now().ms += ms;
    },
    pick: (ms) => {
      act(() => result.current.setPicking(true));
      pass(ms);
      act(() => result.current.setPicking(false));
    },
    switchApps: (ms) => {
      setAppState('background');
      pass(ms);
      setAppState('active');
    },
  };
  for (const [move, detail] of [['look', 0], ...script]) {
    child[move](detail);
    if (result.current.player.step < result.current.player.lastStep) continue;
    now().shown = true;
    now().byHand ||= /forward|toggle|skip/.test(now().lastPress);
  }
  unmount();
  now().left = true;
  return diary;
}

test('a lesson saves just the pairs that the child reached, read or left on, once each', async () => {
  await resetPhone();
  const counts = new Set();
  fc.assert(
    fc.property(fc.constantFrom('lcmLesson', 'gcfLesson'), moves, (activity, script) => {
      void stored().clearAttempts();
      const worked = visit(activity, script)
        .filter(
          (stay) => stay.shown && !stay.untouched && (stay.byHand || stay.ms >= 5000 || stay.left)
        )
        .map(({ pair }) => `${pair.toSorted()}`);
      const saved = stored().attempts.map(({ numbers }) => `${numbers.toSorted()}`);
      expect(saved.reverse()).toEqual([...new Set(worked)]);
      counts.add(saved.length);
    }),
    { seed: 17, numRuns: 300 }
  );
  expect([...counts]).toEqual(expect.arrayContaining([0, 1, 2, 3]));
});

test('the opening pair never counts untouched, however long its answer stands', () => {
  expect(pairCounts(withAnswerShown(OPENING_VISIT), 60_000, true)).toBe(false);
});
