import type { Goal } from '../text/answerText';
import { byFactors, byLadder, byMultiples, byPrimes, type Working } from '../text/lessonText';

interface MethodPlan {
  name: string;
  /** Whether it plays by itself, waits for Next or Auto, or has no steps. */
  steps: 'automatic' | 'byHand' | 'none';
  workOut: (a: number, b: number, goal: Goal) => Working;
}

interface MethodsByLesson {
  lcmLesson: 'multiples' | 'ladder';
  gcfLesson: 'factors' | 'primes' | 'ladder';
}

export type LessonId = keyof MethodsByLesson;

export type Method<Id extends LessonId = LessonId> = MethodsByLesson[Id];

export const METHODS: Record<Method, MethodPlan> = {
  multiples: { name: 'List multiples', steps: 'byHand', workOut: byMultiples },
  factors: { name: 'List factors', steps: 'none', workOut: byFactors },
  primes: { name: 'Prime factorization', steps: 'automatic', workOut: byPrimes },
  ladder: { name: 'Division ladder', steps: 'automatic', workOut: byLadder },
};

export const LESSONS: { [Id in LessonId]: { goal: Goal; methods: Method<Id>[] } } = {
  lcmLesson: {
    goal: 'lcm',
    methods: ['multiples', 'ladder'],
  },
  gcfLesson: {
    goal: 'gcf',
    methods: ['factors', 'primes', 'ladder'],
  },
};

export const isLesson = (activity: string): boolean => activity in LESSONS;
