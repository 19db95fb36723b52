import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { usePrevious } from './usePrevious';

/** Follows one step forward `lagMs` late, to wait for its animation, and any other move at once. */
export function useTrailingStep(step: number, lagMs: number): number {
  const reducedMotion = useReducedMotion();
  const wait = usePrevious(step) === step - 1 && !reducedMotion ? lagMs : 0;
  const [reached, setReached] = useState(step);
  if (wait === 0 && reached !== step) setReached(step);

  useEffect(() => {
    if (wait === 0) return;
    const timer = setTimeout(() => setReached(step), wait);
    return () => clearTimeout(timer);
  }, [step, wait]);

  return reached === step || wait === 0 ? step : step - 1;
}
