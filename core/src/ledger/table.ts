import { monthOf, type Day, type DayRange } from '../values/days';
import { sumOf } from '../values/lists';
import { compareText } from '../values/text';
import { groupsWithin, summaryOf, withChanges, type Bucket, type Buckets } from './buckets';

/** A piece of a table. It stays the same object until one of its records changes. */
export type Part<T> = Bucket<T>;

const undated = (): Day => '';

export function partOf<T extends { id: string }>(records: readonly T[]): Part<T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** One collection's records. A table never changes; `with` gives another that shares most of it. */
export class Table<T extends { id: string }> {
  readonly size: number;

  private readonly dateOf: (record: T) => Day;
  private readonly buckets: Buckets<T>;

  /** `parts` must be those of an earlier table of this collection. */
  constructor(dateOf: (record: T) => Day = undated, parts: readonly Part<T>[] = []) {
    const monthOfPart = ([first]: Iterable<T>): string => (first ? monthOf(dateOf(first)) : '');
    const byMonth = parts
      .filter((part) => part.size > 0)
      .map((part) => [monthOfPart(part.values()), part] as const);
    this.dateOf = dateOf;
    this.buckets = new Map(byMonth.sort(([a], [b]) => compareText(b, a)));
    this.size = sumOf(parts, (part) => part.size);
  }

  get(id: string): T | undefined {
    for (const bucket of this.buckets.values()) {
      const record = bucket.get(id);
      if (record) return record;
    }
    return undefined;
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  values(range?: DayRange): T[] {
    return this.groups(range)
      .reverse()
      .flatMap((group) => [...group.values()]);
  }

  /** For storing only what changed. */
  parts(): Part<T>[] {
    return this.groups();
  }

  with(put: readonly T[], removedIds: readonly string[] = []): Table<T> {
    const buckets = withChanges(this.buckets, this.dateOf, put, removedIds);
    return buckets === this.buckets ? this : new Table(this.dateOf, [...buckets.values()]);
  }

  /**
   * Splits the records of the range into groups of whole days, and gives `summarize` of each, newest first.
   * Results are kept until a group changes, so pass the same function each time and don't alter them.
   */
  summaries<Summary>(summarize: (records: readonly T[]) => Summary, range?: DayRange): Summary[] {
    return this.groups(range).map((group) => summaryOf(group, summarize));
  }

  private groups(range?: DayRange): Bucket<T>[] {
    return range ? groupsWithin(this.buckets, this.dateOf, range) : [...this.buckets.values()];
  }
}
