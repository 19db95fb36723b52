import { useState } from 'react';

/** What `value` was before its latest change; at first, the value itself. */
export function usePrevious<T extends number | string>(value: T): T {
  const [seen, setSeen] = useState({ previous: value, value });
  if (seen.value === value) return seen.previous;
  setSeen({ previous: seen.value, value });
  return seen.value;
}
