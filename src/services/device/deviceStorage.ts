import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyStorage } from '../records/storage';

export const deviceStorage: KeyStorage = {
  load: (key) => AsyncStorage.getItem(key),
  save: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
