import { createStore, delMany, getMany, keys, set, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './ports';

// AsyncStorage is localStorage on the web, which stops at 5 MB.
const database = createStore('commission-tracker', 'values');

export const storage: KeyValueStorage = {
  keys: () => keys<string>(database),
  read: async (wanted) =>
    (await getMany<string | undefined>([...wanted], database)).map((value) => value ?? null),
  write: (key, value) => set(key, value, database),
  writeAll: (pairs) => setMany([...pairs], database),
  remove: (unwanted) => delMany([...unwanted], database),
};
