import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Home: undefined;
  Chart: undefined;
  /** On the web `n` comes from the address bar, so it may be any text, or missing. */
  Factorization: { n?: string } | undefined;
  PickPrimes: undefined;
  PickComposites: undefined;
  LcmLesson: undefined;
  GcfLesson: undefined;
  Guided: undefined;
  Progress: undefined;
  GrownUps: undefined;
};

export type RouteName = keyof RootStackParamList;

/** Every screen but Home, whose code launch does not wait for. */
export const LATER_ROUTES = [
  'Chart',
  'Factorization',
  'PickPrimes',
  'PickComposites',
  'LcmLesson',
  'GcfLesson',
  'Guided',
  'Progress',
  'GrownUps',
] as const satisfies RouteName[];

export type LaterName = (typeof LATER_ROUTES)[number];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;
