import { startTransition, useEffect, useState } from 'react';

import { afterPaint } from './afterPaint';

const BATCH = 10;

/** Lets a long list open with its first screenful, and draws the rest a batch at a time. */
export function useRowsInBatches(total: number): number {
  const [rows, setRows] = useState(BATCH);
  useEffect(() => {
    if (rows >= total) return;
    return afterPaint(() => startTransition(() => setRows(rows + BATCH)));
  }, [rows, total]);
  return rows;
}
