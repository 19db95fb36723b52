import type { Activity } from '@/services/records/attempts';
import type { Goal, Method } from '@/services/teaching/lessonSteps';

import type { Segment } from '../Segments';

interface LessonPlan {
  activity: Activity;
  goal: Goal;
  /** Said on every visit, because children swap the two. */
  meaning: string;
  methods: Segment<Method>[];
}

/** Each word stands on its own line, so that three tabs fit the narrowest phone. */
const tab = (value: Method, name: string): Segment<Method> => ({
  value,
  label: name.replace(' ', '\n'),
  spoken: name,
  testID: `tab-${value}`,
});

export const LESSON_PLANS: Record<'LcmLesson' | 'GcfLesson', LessonPlan> = {
  LcmLesson: {
    activity: 'lcmLesson',
    goal: 'lcm',
    meaning: 'The least common multiple is the smallest number that both go into.',
    methods: [tab('multiples', 'List multiples'), tab('ladder', 'Division ladder')],
  },
  GcfLesson: {
    activity: 'gcfLesson',
    goal: 'gcf',
    meaning: 'The greatest common factor is the largest number that goes into both.',
    methods: [
      tab('factors', 'List factors'),
      tab('primes', 'Prime factorization'),
      tab('ladder', 'Division ladder'),
    ],
  },
};
