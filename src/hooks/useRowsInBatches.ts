import { startTransition, useEffect, useState } from 'react';

const BATCH = 12;

/** Lets a long list open with its first screenful, and draws the rest a batch at a time. */
export function useRowsInBatches(total: number): number {
  const [rows, setRows] = useState(BATCH);
  useEffect(() => {
    if (rows >= total) return;
    const frame = requestAnimationFrame(() => startTransition(() => setRows(rows + BATCH)));
    return () => cancelAnimationFrame(frame);
  }, [rows, total]);
  return rows;
}
