import { latestPress, takePress } from '@/services/input/tapGuard';

const tap = (control, timeMs, y = 0) => takePress({ x: 0, y, timeMs }, control);

beforeEach(() => void takePress(null, {}));

test('a tap repeats only within a burst, which ends when the finger moves down the screen', () => {
  const key = {};
  expect([tap(key, 0), tap(key, 100, 48), tap(key, 200, 97)]).toEqual(['first', 'repeat', 'first']);
});

test('a control is guarded from the whole burst that brought it', () => {
  const next = {};
  tap(next, 0);
  const brought = { broughtBy: latestPress() };
  expect([tap(next, 200), tap(brought, 400)]).toEqual(['repeat', 'stray']);
});
