import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { KeyStorage } from '@/services/records/storage';

import { createArchive } from './archive';
import { type AttemptsSlice, attemptsSlice } from './slices/attemptsSlice';
import { type GuidedSlice, guidedSlice } from './slices/guidedSlice';
import { type LaunchSlice, launchSlice } from './slices/launchSlice';
import { type PairsSlice, pairsSlice } from './slices/pairsSlice';
import { type RoundSlice, roundSlice } from './slices/roundSlice';
import { type SettingsSlice, settingsSlice } from './slices/settingsSlice';

type Slices = LaunchSlice & SettingsSlice & PairsSlice & AttemptsSlice & RoundSlice & GuidedSlice;

export function buildStore(
  storage: KeyStorage,
  newId: () => string
): UseBoundStore<StoreApi<Slices>> {
  return create<Slices>()((set) => {
    const archive = createArchive(storage, set, () => set({ loadTrouble: true }));
    return {
      ...launchSlice(set, archive),
      ...settingsSlice(archive),
      ...pairsSlice(archive, newId),
      ...attemptsSlice(archive),
      ...roundSlice(set),
      ...guidedSlice(set),
    };
  });
}
