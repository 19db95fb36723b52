import { checkPairDraft } from '@/services/records/pairForm';

import { upTo } from '../../../e2e/support/maths';
import { pair } from '../../../e2e/support/samples';

const check = (a, b, label = '', pairs = [], editedId = undefined) =>
  checkPairDraft({ a, b, label }, pairs, editedId);

test('a pair keeps its order, and its label is trimmed or null', () => {
  expect(check(' 030', '20 ', '  week 2 ')).toEqual({ fields: { a: 30, b: 20, label: 'week 2' } });
  expect(check('7', '7', '   ')).toEqual({ fields: { a: 7, b: 7, label: null } });
});

test('each bad number has its own message', () => {
  const message = 'Type a whole number from 2 to 100.';
  expect(check('1', '30').problems).toEqual({ a: message });
  expect(check('20', '101').problems).toEqual({ b: message });
});

test('a label holds 20 characters as a reader counts them', () => {
  for (const character of ['a', '👩‍👩‍👧', '🇮🇪', 'e\u0301', 'कि']) {
    expect(check('2', '3', character.repeat(20))).toHaveProperty('fields');
    expect(check('2', '3', character.repeat(21)).problems).toEqual({
      label: 'Use up to 20 characters.',
    });
  }
  expect(check('2', '3', `a${'\u0301'.repeat(5000)}`)).toHaveProperty('problems.label');
});

test('a pair is a duplicate in either order, but not of itself', () => {
  const saved = [pair(20, 30), pair(4, 6)];
  const duplicate = { problems: { pair: 'This pair is already saved.' } };
  expect(check('30', '20', '', saved)).toEqual(duplicate);
  expect(check('30', '20', '', saved, saved[1].id)).toEqual(duplicate);
  expect(check('30', '20', '', saved, saved[0].id)).toHaveProperty('fields');
});

test('a full list takes no new pair, but can still be edited', () => {
  const full = [...upTo(100, 2).map((n) => pair(n, 100)), pair(2, 2)];
  expect(check('3', '4', '', full).problems.pair).toMatch('up to 100 pairs');
  expect(check('3', '4', '', full, full[0].id)).toHaveProperty('fields');
});
