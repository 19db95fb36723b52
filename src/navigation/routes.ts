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

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RootStackParamList, Name>;
