import type { ComponentType } from 'react';

import { afterPaint } from '@/hooks/afterPaint';

import type { LaterName, ScreenProps } from './routes';

/** Each screen's code runs on first use. */
export const SCREENS: Record<LaterName, () => ComponentType<ScreenProps<LaterName>>> = {
  Chart: () => require('@/screens/ChartScreen').ChartScreen,
  Factorization: () => require('@/screens/FactorizationScreen').FactorizationScreen,
  PickPrimes: () => require('@/screens/SortingScreen').SortingScreen,
  PickComposites: () => require('@/screens/SortingScreen').SortingScreen,
  LcmLesson: () => require('@/screens/LessonScreen').LessonScreen,
  GcfLesson: () => require('@/screens/LessonScreen').LessonScreen,
  Guided: () => require('@/screens/GuidedScreen').GuidedScreen,
  Progress: () => require('@/screens/ProgressScreen').ProgressScreen,
  GrownUps: () => require('@/screens/GrownUpsScreen').GrownUpsScreen,
};

/** In pieces, so that a tap can get in between them. */
const WARM_UP: (() => unknown)[] = [
  SCREENS.Chart,
  () => require('react-native-reanimated'),
  () => require('react-native-gesture-handler'),
  ...Object.values(SCREENS),
];

/**
 * Runs the screens' code while the child is still choosing a tile, so that the first tap does not
 * pay for it. Gives back a function that stops it.
 */
export function warmUp(): () => void {
  const waiting = [...WARM_UP];
  const next = (): void => {
    waiting.shift()?.();
    if (waiting.length > 0) cancel = afterPaint(next);
  };
  let cancel = afterPaint(next);
  return () => cancel();
}
