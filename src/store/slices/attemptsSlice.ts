import { type Attempt, withAttempt } from '@/services/records/attempts';

import type { Archive } from '../archive';

export interface AttemptsSlice {
  attempts: Attempt[];
  saveAttempt: (attempt: Attempt) => Promise<void>;
  clearAttempts: () => Promise<void>;
}

export function attemptsSlice(archive: Archive): AttemptsSlice {
  return {
    attempts: [],
    saveAttempt: (attempt) => archive.edit('attempts', (all) => withAttempt(all, attempt)),
    clearAttempts: () => archive.clear('attempts'),
  };
}
