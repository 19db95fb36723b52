import { SCREENS } from './screenTable';

const CHORES: (() => unknown)[] = [
  () => require('react-native-reanimated').default,
  () => require('react-native-gesture-handler').GestureDetector,
  ...Object.values(SCREENS),
  () => require('@/services/device/sounds').openSpeaker,
  () => require('date-fns/format'),
];

/**
 * Runs the code that Home did not need, a piece per frame, while the child is still choosing a
 * tile, so that the first tap does not pay for it. Gives back a function that stops it.
 */
export function warmUp(): () => void {
  const waiting = [...CHORES];
  const next = (): void => {
    waiting.shift()?.();
    if (waiting.length > 0) frame = requestAnimationFrame(next);
  };
  // The first frame is Home's own.
  let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(next)));
  return () => cancelAnimationFrame(frame);
}
