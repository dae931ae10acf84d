import type { Month } from './days';
import { compareText } from './text';

/** One month's records by id. It is never changed, so whatever is computed from it can be kept. */
export type Bucket<T> = ReadonlyMap<string, T>;
/** Records by month. A write copies only the months that it touches. */
export type Shelf<T> = ReadonlyMap<Month, Bucket<T>>;

const EMPTY_BUCKET: Bucket<never> = new Map<string, never>();

export function bucketOf<T>(shelf: Shelf<T>, month: Month): Bucket<T> {
  return shelf.get(month) ?? EMPTY_BUCKET;
}

export function findOnShelf<T>(shelf: Shelf<T>, id: string): T | undefined {
  for (const bucket of shelf.values()) {
    const record = bucket.get(id);
    if (record) return record;
  }
  return undefined;
}

export function findAllOnShelf<T>(shelf: Shelf<T>, ids: readonly string[]): T[] {
  return ids.flatMap((id) => findOnShelf(shelf, id) ?? []);
}

export function listShelf<T>(shelf: Shelf<T>): T[] {
  return [...shelf.values()].flatMap((bucket) => [...bucket.values()]);
}

export function countShelf(shelf: Shelf<unknown>): number {
  return [...shelf.values()].reduce((count, bucket) => count + bucket.size, 0);
}

export function newestMonthsFirst(shelf: Shelf<unknown>): Month[] {
  return [...shelf.keys()].sort((a, b) => compareText(b, a));
}

export function reshelve<T extends { id: string }>(
  shelf: Shelf<T>,
  monthOfRecord: (record: T) => Month,
  put: readonly T[],
  removedIds: readonly string[],
): Shelf<T> {
  if (put.length === 0 && removedIds.length === 0) return shelf;
  const copies = new Map<Month, Map<string, T>>();
  const copyOf = (month: Month): Map<string, T> => {
    const copy = copies.get(month) ?? new Map(shelf.get(month));
    copies.set(month, copy);
    return copy;
  };
  const takeOut = (id: string): void => {
    for (const [month, bucket] of shelf) if (bucket.has(id)) copyOf(month).delete(id);
  };

  removedIds.forEach(takeOut);
  for (const record of put) {
    const month = monthOfRecord(record);
    if (!shelf.get(month)?.has(record.id)) takeOut(record.id);
    copyOf(month).set(record.id, record);
  }
  if (copies.size === 0) return shelf;
  return new Map([...new Map([...shelf, ...copies])].filter(([, bucket]) => bucket.size > 0));
}

/** Keeps each result for as long as its unchanging argument lives: a bucket, a shelf, a record. */
export function remembered<K extends object, V>(compute: (key: K) => V): (key: K) => V {
  const results = new WeakMap<K, V>();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as V;
  };
}
