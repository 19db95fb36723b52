import { type Settings, settingsFormat } from '@/services/records/settings';

import type { Archive } from '../archive';

export interface SettingsSlice {
  settings: Settings;
  changeSettings: (changes: Partial<Settings>) => Promise<void>;
}

export function settingsSlice(archive: Archive): SettingsSlice {
  return {
    settings: settingsFormat.fresh,
    changeSettings: (changes) => archive.edit('settings', (old) => ({ ...old, ...changes })),
  };
}
