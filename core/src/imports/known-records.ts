import { groupBy } from '../values/lists';

/** Finds the record that a row repeats. Each record answers for one row only, so two equal rows stay two. */
export class KnownRecords<T extends { id: string }> {
  private readonly ids: Set<string>;
  private readonly byKey: Map<string, { record: T }[]>;
  private readonly claimed = new Set<string>();
  private readonly keysOf: (record: T) => string[];

  constructor(records: readonly T[], keysOf: (record: T) => string[]) {
    this.keysOf = keysOf;
    this.ids = new Set(records.map(({ id }) => id));
    this.byKey = groupBy(
      records.flatMap((record) => keysOf(record).map((key) => ({ key, record }))),
      ({ key }) => key,
    );
  }

  claimId(id: string): boolean {
    if (this.ids.has(id)) this.claimed.add(id);
    return this.ids.has(id);
  }

  claimLike(wanted: T, isSame: (known: T) => boolean = () => true): boolean {
    const match = this.keysOf(wanted)
      .flatMap((key) => this.byKey.get(key) ?? [])
      .find(({ record }) => !this.claimed.has(record.id) && isSame(record));
    return match !== undefined && this.claimId(match.record.id);
  }
}
