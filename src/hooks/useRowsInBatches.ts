import { startTransition, useEffect, useState } from 'react';

import { afterPaint } from './afterPaint';

/** Lets a long list open with its first screenful, and draws the rest a screenful at a time. */
export function useRowsInBatches(total: number, screenful: number): number {
  const [rows, setRows] = useState(screenful);
  useEffect(() => {
    if (rows >= total) return;
    return afterPaint(() => startTransition(() => setRows(rows + screenful)));
  }, [rows, total, screenful]);
  return rows;
}
