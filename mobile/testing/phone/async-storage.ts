import { IS_ANDROID, type Handset } from './handset';

type Values = Map<string, string>;

/**
 * AsyncStorage for one run of the app. Android changes its database in a transaction. iOS changes a copy in
 * memory, which reads come from, and then writes all of it to the disk.
 */
export function asyncStorageCalls(handset: Handset): object {
  const disk = handset.storage;
  let memory: Values = new Map(disk);

  function change(count: number, edit: (values: Values) => void): void {
    if (count === 0) throw new Error('An empty list is refused');
    const edited = IS_ANDROID ? new Map(memory) : memory;
    edit(edited);
    if (handset.isFull) throw new Error('No space left on device');
    memory = edited;
    disk.clear();
    for (const [key, value] of memory) disk.set(key, value);
  }

  return {
    getAllKeys: () => [...memory.keys()],
    multiGet: (keys: string[]) => keys.map((key) => [key, memory.get(key) ?? null]),
    multiSet: (pairs: [string, string][]) =>
      change(pairs.length, (values) => pairs.forEach(([key, value]) => values.set(key, value))),
    multiRemove: (keys: string[]) =>
      change(keys.length, (values) => keys.forEach((key) => values.delete(key))),
  };
}
