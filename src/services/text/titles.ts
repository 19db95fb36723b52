import type { Activity } from '../records/attempts';

export const ACTIVITY_TITLES: Record<Activity, string> = {
  pickPrimes: 'Pick Primes',
  pickComposites: 'Pick Composites',
  lcmLesson: 'LCM Lesson',
  gcfLesson: 'GCF Lesson',
  guided: 'Guided LCM & GCF',
};
