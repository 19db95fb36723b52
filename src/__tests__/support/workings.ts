import {
  beginPractice,
  chooseCell,
  NUMBER_KEYS,
  openCells,
  pressKey,
} from '@/services/activities/practice';

/** Every state that right keys can reach on n, with the open cells taken in any order. */
export function everyWorking(n, method) {
  const states = new Map();
  const shapeOf = ({ value, children }) => (children ? `(${children.map(shapeOf)})` : value);
  function visit(practice) {
    const shape = `${shapeOf(practice.tree)} ${practice.confirmed.length}`;
    if (states.has(shape)) return;
    states.set(shape, practice);
    for (const { id } of openCells(practice)) {
      for (const key of [...NUMBER_KEYS[method], 'prime']) {
        const next = pressKey(chooseCell(practice, id), key);
        if (next.answer.verdict === 'right') visit(next);
      }
    }
  }
  visit(beginPractice(n, method));
  return [...states.values()];
}
