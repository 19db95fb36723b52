import { type FocusEvent, type KeyboardEvent, type SyntheticEvent, useState } from 'react';

import { COLUMNS, type GridKeys } from './gridShapes';

const STRIDES: Record<string, number | undefined> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowUp: -COLUMNS,
  ArrowDown: COLUMNS,
};

function locate({ currentTarget, target }: SyntheticEvent): [HTMLButtonElement[], number] {
  const cells = Array.from(currentTarget.querySelectorAll('button'));
  return [cells, cells.findIndex((cell) => cell === target)];
}

/** Makes the grid one tab stop, with the arrow keys inside it. */
export function useGridKeys(first: number): GridKeys {
  const [tabStop, setTabStop] = useState(first);

  function onFocus(event: FocusEvent): void {
    const [, index] = locate(event);
    if (index >= 0) setTabStop(index + 1);
  }

  function onKeyDown(event: KeyboardEvent): void {
    const stride = STRIDES[event.key];
    // With Alt or Command, an arrow is the browser's Back or Forward.
    if (!stride || event.altKey || event.metaKey) return;
    event.preventDefault();
    const [cells, index] = locate(event);
    let next = index + stride;
    while (cells[next]?.disabled) next += stride;
    cells[next]?.focus();
  }

  return { tabStop, handlers: { onFocus, onKeyDown } };
}
