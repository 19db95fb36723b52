import { type PairFields, type SavedPair, withPair } from '@/services/records/pairs';

import type { Persistence } from '../persistence';

export interface PairsSlice {
  pairs: SavedPair[];
  savePair: (fields: PairFields, edited?: SavedPair) => Promise<void>;
  deletePair: (id: string) => Promise<void>;
  /** Puts a deleted pair back as it was, ahead of the pairs that followed it. */
  restorePair: (pair: SavedPair, followers: SavedPair[]) => Promise<void>;
}

export function pairsSlice(persistence: Persistence, newId: () => string): PairsSlice {
  return {
    pairs: [],
    savePair: (fields, edited) => {
      const now = new Date().toISOString();
      const pair = {
        id: edited?.id ?? newId(),
        ...fields,
        createdAt: edited?.createdAt ?? now,
        updatedAt: now,
      };
      return persistence.edit('pairs', (pairs) => withPair(pairs, pair));
    },
    deletePair: (id) =>
      persistence.edit('pairs', (pairs) => pairs.filter((pair) => pair.id !== id)),
    restorePair: (pair, followers) =>
      persistence.edit('pairs', (pairs) => withPair(pairs, pair, followers)),
  };
}
