import { type Attempt, withAttempt, withUpdatedAttempt } from '@/services/records/attempts';

import type { Persistence } from '../persistence';

export interface AttemptsSlice {
  attempts: Attempt[];
  saveAttempt: (attempt: Attempt) => Promise<void>;
  updateAttempt: (attempt: Attempt) => Promise<void>;
  clearAttempts: () => Promise<void>;
}

export function attemptsSlice(persistence: Persistence): AttemptsSlice {
  return {
    attempts: [],
    saveAttempt: (attempt) => persistence.edit('attempts', (all) => withAttempt(all, attempt)),
    updateAttempt: (attempt) =>
      persistence.edit('attempts', (all) => withUpdatedAttempt(all, attempt)),
    clearAttempts: () => persistence.clear('attempts'),
  };
}
