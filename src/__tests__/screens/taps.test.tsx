import { fireEvent, screen } from '@testing-library/react-native';

import { takePress } from '@/services/input/tapGuard';

import { launch, phone, press, text, values, wait } from '../support/app';

beforeEach(launch);

describe('a further touch', () => {
  // Each test starts its touches' clock again.
  beforeEach(() => void takePress(null, {}));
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
    expect(text('sieve-next')).toBe('Start');
    await press('back', 'home-grownUps');
    fireEvent.changeText(screen.getByTestId('gate-answer'), '1');
    await touch('gate-submit', 2000);
    await touch('gate-submit', 2100);
    expect(screen.getByTestId('gate-answer-problem')).toHaveTextContent(/^That is not it/);
  });

  test('is ignored all through a burst, but for one second at most', async () => {
    await touch('home-chart', 1000);
    for (const timestamp of [1400, 1800, 2000]) await touch('view-mult2', timestamp);
    expect(chosen('view-mult2')).toBe(false);
    await touch('view-mult2', 2001);
    expect(chosen('view-mult2')).toBe(true);
  });

  test('is ignored on a button with a new job, and not on one that keeps its job', async () => {
    await press('home-lcmLesson');
    for (const timestamp of [1000, 1100]) await touch('step-forward', timestamp);
    expect(values('chip-plain')).toEqual([12, 24, 18, 36]);
    for (const timestamp of [2000, 2100]) await touch('play-pause', timestamp);
    expect(text('play-pause')).toBe('Pause');
  });

  test('is ignored on Back after the first one closed a dialog', async () => {
    await press('home-lcmLesson', 'pick-a');
    await touch('close', 1000);
    await touch('back', 1200);
    expect(screen.getByTestId('pick-a')).toBeOnTheScreen();
    await touch('back', 1800);
    expect(screen.queryByTestId('pick-a')).toBeNull();
  });

  test('on the same key splits again if it can, and is never a miss', async () => {
    await press('home-chart', 'view-composites', 'cell-36', 'your-turn');
    for (const timestamp of [1000, 1400, 1800, 2200, 2600]) await touch('key-2', timestamp);
    expect([text('so-far'), phone.heard]).toEqual(['36 = 2 × 2 × 9', ['chime', 'chime']]);
    await touch('key-7', 2700);
    await touch('key-7', 3300);
    expect(phone.heard.slice(2)).toEqual(['buzz', 'buzz']);
  });
});
