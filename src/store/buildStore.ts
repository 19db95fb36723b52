import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { KeyStorage } from '@/services/records/storage';

import { createPersistence } from './persistence';
import { type AttemptsSlice, attemptsSlice } from './slices/attemptsSlice';
import { type ChartSlice, chartSlice } from './slices/chartSlice';
import { type GuidedSlice, guidedSlice } from './slices/guidedSlice';
import { type LaunchSlice, launchSlice } from './slices/launchSlice';
import { type PairsSlice, pairsSlice } from './slices/pairsSlice';
import { type RoundSlice, roundSlice } from './slices/roundSlice';
import { type SettingsSlice, settingsSlice } from './slices/settingsSlice';

type Slices = LaunchSlice &
  SettingsSlice &
  PairsSlice &
  AttemptsSlice &
  ChartSlice &
  RoundSlice &
  GuidedSlice;

export function buildStore(
  storage: KeyStorage,
  newId: () => string
): UseBoundStore<StoreApi<Slices>> {
  return create<Slices>()((set) => {
    const persistence = createPersistence(storage, set, () => set({ loadFailed: true }));
    return {
      ...launchSlice(set, persistence),
      ...settingsSlice(persistence),
      ...pairsSlice(persistence, newId),
      ...attemptsSlice(persistence),
      ...chartSlice(set),
      ...roundSlice(set),
      ...guidedSlice(set),
    };
  });
}
