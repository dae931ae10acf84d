import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import type { KeyValueStorage } from './ports';

// Nothing else may see or change a value between its failed write and the undoing of it.
const mutex = new Mutex();

async function read(keys: readonly string[]): Promise<(string | null)[]> {
  if (keys.length === 0) return [];
  const values = new Map(await AsyncStorage.multiGet(keys));
  return keys.map((key) => values.get(key) ?? null);
}

async function writeAll(pairs: readonly [string, string][]): Promise<void> {
  if (pairs.length === 0) return;
  const before = await AsyncStorage.multiGet(pairs.map(([key]) => key));
  try {
    await AsyncStorage.multiSet([...pairs]);
  } catch (failure) {
    // iOS keeps a value in memory even if the disk refuses it, and stores it later. So does this undoing.
    for (const [key, value] of before) {
      const undo = typeof value === 'string' ? AsyncStorage.multiSet([[key, value]]) : remove([key]);
      await undo.catch(() => undefined);
    }
    throw failure;
  }
}

async function remove(keys: readonly string[]): Promise<void> {
  // Android refuses an empty list.
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const storage: KeyValueStorage = {
  keys: () => mutex.runExclusive(() => AsyncStorage.getAllKeys()),
  read: (keys) => mutex.runExclusive(() => read(keys)),
  write: (key, value) => mutex.runExclusive(() => writeAll([[key, value]])),
  writeAll: (pairs) => mutex.runExclusive(() => writeAll(pairs)),
  remove: (keys) => mutex.runExclusive(() => remove(keys)),
};
