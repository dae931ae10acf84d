import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './ports';

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  write: (key, value) => AsyncStorage.setItem(key, value),
  writeAll: (pairs) => AsyncStorage.multiSet([...pairs]),
  async remove(keys) {
    // Android refuses an empty list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
