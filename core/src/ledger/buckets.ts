/** How a table holds its records: one bucket a month, so that a write copies and recomputes one month. */
import { isInRange, monthOf, monthRange, type Day, type DayRange, type Month } from '../values/days';
import { groupBy } from '../values/lists';
import { memoize } from '../values/memoize';
import { compareText } from '../values/text';

/** Records by id. It never changes, so whatever is computed from it can be kept. */
export type Bucket<T> = ReadonlyMap<string, T>;
export type Buckets<T> = ReadonlyMap<Month, Bucket<T>>;

const resultsOf = memoize((_bucket: Bucket<unknown>) => new WeakMap<object, unknown>());

function kept<Result>(bucket: Bucket<unknown>, key: object, compute: () => Result): Result {
  const results = resultsOf(bucket);
  if (!results.has(key)) results.set(key, compute());
  return results.get(key) as Result;
}

export function summaryOf<T, Summary>(
  bucket: Bucket<T>,
  summarize: (records: readonly T[]) => Summary,
): Summary {
  return kept(bucket, summarize, () => summarize([...bucket.values()]));
}

/** Newest first. */
function splitByDay<T>(bucket: Bucket<T>, dateOf: (record: T) => Day): [Day, Bucket<T>][] {
  return kept(bucket, dateOf, () =>
    [...groupBy(bucket, ([, record]) => dateOf(record))]
      .sort(([a], [b]) => compareText(b, a))
      .map(([day, records]) => [day, new Map(records)]),
  );
}

/** Each month that the range covers whole, and single days of the others. */
export function groupsWithin<T>(
  buckets: Buckets<T>,
  dateOf: (record: T) => Day,
  range: DayRange,
): Bucket<T>[] {
  return [...buckets].flatMap(([month, bucket]) => {
    if (month < monthOf(range.from) || month > monthOf(range.to)) return [];
    const { from, to } = monthRange(month);
    if (isInRange(from, range) && isInRange(to, range)) return [bucket];
    return splitByDay(bucket, dateOf).flatMap(([day, records]) => (isInRange(day, range) ? [records] : []));
  });
}

/** Gives the same buckets if nothing changes. */
export function withChanges<T extends { id: string }>(
  buckets: Buckets<T>,
  dateOf: (record: T) => Day,
  put: readonly T[],
  removedIds: readonly string[],
): Buckets<T> {
  const copies = new Map<Month, Map<string, T>>();
  const copyOf = (month: Month): Map<string, T> => {
    const copy = copies.get(month) ?? new Map(buckets.get(month));
    copies.set(month, copy);
    return copy;
  };
  const takeOut = (id: string): void => {
    for (const [month, bucket] of buckets) if (bucket.has(id)) copyOf(month).delete(id);
  };

  removedIds.forEach(takeOut);
  for (const record of put) {
    const month = monthOf(dateOf(record));
    if (!buckets.get(month)?.has(record.id)) takeOut(record.id);
    copyOf(month).set(record.id, record);
  }
  return copies.size === 0 ? buckets : new Map([...buckets, ...copies]);
}
