import { act, fireEvent, screen } from '@testing-library/react-native';

import * as storyText from '@/services/text/storyText';

import { upTo } from '../../../e2e/support/maths';
import { pair } from '../../../e2e/support/samples';
import { launch, phone, press, setAppState, stored, text, wait } from '../support/app';

beforeEach(launch);

test.each([
  ['attempt-row', ['home-pickPrimes', 'back', 'home-progress']],
  ['progress-empty', ['home-progress']],
  ['privacy-notice', ['home-privacy']],
])('%s is drawn', async (id, presses) => {
  await press(...presses);
  expect(screen.getByTestId(id)).toBeOnTheScreen();
});

test('the hardware back button saves one unfinished attempt', async () => {
  await press('home-pickComposites');
  act(() => void [...phone.back].reverse().some((listener) => listener()));
  await wait(100);
  expect(screen.queryByTestId('drop-circle')).toBeNull();
  expect(stored().attempts).toMatchObject([
    { activity: 'pickComposites', completed: false, stars: 0 },
  ]);
});

test('a burst of presses opens one screen, and a burst on Back leaves one', async () => {
  const burst = async (id) => {
    const button = screen.getByTestId(id);
    await act(async () => [1, 2].forEach(() => fireEvent(button, 'accessibilityTap')));
  };
  await burst('home-chart');
  await press('view-composites');
  await burst('cell-72');
  await burst('back');
  expect(screen.getByTestId('cell-72')).toBeOnTheScreen();
  await press('back');
  expect(screen.getByTestId('home-chart')).toBeOnTheScreen();
});

test('an error while drawing a screen offers the way Home', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const broken = jest.spyOn(storyText, 'storyLine').mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  await press('home-chart', 'view-composites', 'cell-72');
  expect(screen.getByText('Oops, this page got tangled')).toBeOnTheScreen();
  await press('mishap-home');
  expect(screen.getByTestId('home-chart')).toBeOnTheScreen();
  broken.mockRestore();
  quiet.mockRestore();
});

describe('Grown-ups', () => {
  const WORDS = 'twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
  const UNITS = 'one two three four five six seven eight nine'.split(' ');
  const valueOf = (word) =>
    WORDS.includes(word) ? 12 + WORDS.indexOf(word) : 21 + UNITS.indexOf(word.slice(7));
  const answer = () => {
    const [, a, b] = text('gate-question').match(/is (\S+) times (\S+)\?/);
    return valueOf(a) * valueOf(b);
  };
  const type = (id, typed) => fireEvent.changeText(screen.getByTestId(id), `${typed}`);

  test('the gate asks a new question after the background, and locks again', async () => {
    await press('home-grownUps');
    const first = answer();
    type('gate-answer', first);
    setAppState('background');
    setAppState('active');
    expect(answer()).not.toBe(first);
    expect(screen.getByTestId('gate-answer').props.value).toBe('');
    type('gate-answer', answer());
    await press('gate-submit');
    expect(screen.getByTestId('pair-a')).toBeOnTheScreen();
    setAppState('background');
    expect(screen.queryByTestId('pair-a')).toBeNull();
  });

  async function enterWith(pairs) {
    await act(() => Promise.all(pairs.map((saved) => stored().restorePair(saved, []))));
    await press('home-grownUps');
    type('gate-answer', answer());
    await press('gate-submit');
  }

  async function add(a, b) {
    type('pair-a', a);
    type('pair-b', b);
    await press('pair-save');
  }

  test('Undo brings deleted pairs back whole and in their places, in any order', async () => {
    const pairs = [pair(20, 30, 'Monday'), pair(4, 6), pair(8, 12)];
    await enterWith(pairs);
    await press('delete-20-30', 'delete-4-6', 'delete-8-12');
    await add(9, 15);
    for (const row of [0, 1, 0]) await press(screen.getAllByTestId('undo-delete')[row]);
    expect(stored().pairs).toEqual([...pairs, expect.objectContaining({ a: 9 })]);
  });

  test.each([
    [[100, 2], 'This pair is already saved.'],
    [[3, 4], 'You can save up to 100 pairs. Delete one first.'],
  ])('after %j has taken a deleted pair’s place, Undo says: %s', async (numbers, words) => {
    await enterWith([...upTo(100, 2).map((n) => pair(n, 100)), pair(2, 2)]);
    await press('delete-2-100');
    await add(...numbers);
    const { pairs } = stored();
    await press('undo-delete');
    expect([text('pair-problem'), stored().pairs]).toEqual([words, pairs]);
  });

  test('an edit keeps the pair’s id and the date it was made', async () => {
    await enterWith([]);
    await add(20, 30);
    expect(text('pair-saved')).toBe('Saved 20 and 30.');
    const [before] = stored().pairs;
    await wait(5000);
    await press('edit-20-30');
    type('pair-b', 40);
    await press('pair-save');
    expect(stored().pairs).toMatchObject([
      { id: before.id, a: 20, b: 40, createdAt: before.createdAt },
    ]);
    expect(stored().pairs[0].updatedAt > before.updatedAt).toBe(true);
    await press('delete-20-40');
    expect([stored().pairs, text('pair-saved')]).toEqual([[], ' ']);
  });
});
