import { type Settings, settingsFormat } from '@/services/records/settings';

import type { Persistence } from '../persistence';

export interface SettingsSlice {
  settings: Settings;
  changeSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function settingsSlice(persistence: Persistence): SettingsSlice {
  return {
    settings: settingsFormat.fresh,
    changeSettings: (changes) => persistence.edit('settings', (old) => ({ ...old, ...changes })),
  };
}
