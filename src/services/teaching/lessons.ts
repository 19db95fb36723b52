import type { Goal } from '@/services/text/answerText';

import { byFactors, byLadder, byMultiples, byPrimes, type Working } from '../text/lessonText';

interface MethodPlan {
  name: string;
  /** Whether it plays by itself, waits for Next or Auto, or has no steps. */
  steps: 'played' | 'asked' | 'none';
  workOut: (a: number, b: number, goal: Goal) => Working;
}

export type Method = 'multiples' | 'ladder' | 'factors' | 'primes';

export const METHODS: Record<Method, MethodPlan> = {
  multiples: { name: 'List multiples', steps: 'asked', workOut: byMultiples },
  factors: { name: 'List factors', steps: 'none', workOut: byFactors },
  primes: { name: 'Prime factorization', steps: 'played', workOut: byPrimes },
  ladder: { name: 'Division ladder', steps: 'played', workOut: byLadder },
};

export interface LessonPlan {
  goal: Goal;
  methods: Method[];
}

export const LESSONS: Record<'lcmLesson' | 'gcfLesson', LessonPlan> = {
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
