import type { ComponentType } from 'react';

import type { RouteName } from './routes';

/** Each screen's code runs on first use. They are listed in the order in which they warm up. */
export const SCREENS: Record<RouteName, () => ComponentType> = {
  Home: () => require('@/screens/HomeScreen').HomeScreen,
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

export const ROUTE_NAMES = Object.keys(SCREENS) as RouteName[];
