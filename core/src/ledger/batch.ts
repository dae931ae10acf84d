import type { Changes } from '../records/changes';
import type { Lookup, Records } from '../rules/context';
import { fromKeys } from '../values/objects';
import {
  buildLedger,
  changesTo,
  TABLE_NAMES,
  tableOf,
  type Ledger,
  type Row,
  type TableName,
} from './ledger';
import type { Table } from './table';

/** Records that are put (or, as undefined, removed) over a table that stays as it is. */
class Overlay<T extends { id: string }> implements Lookup<T> {
  size: number;

  private readonly base: Table<T>;
  private readonly changed = new Map<string, T | undefined>();

  constructor(base: Table<T>) {
    this.base = base;
    this.size = base.size;
  }

  get(id: string): T | undefined {
    return this.changed.has(id) ? this.changed.get(id) : this.base.get(id);
  }

  values(): T[] {
    return this.toTable().values();
  }

  set(id: string, record?: T): void {
    this.size += Number(record !== undefined) - Number(this.get(id) !== undefined);
    this.changed.set(id, record);
  }

  toTable(): Table<T> {
    const removed = [...this.changed.keys()].filter((id) => !this.changed.get(id));
    return this.base.with(
      [...this.changed.values()].filter((record) => record !== undefined),
      removed,
    );
  }
}

/** Applies many changes to a ledger. `applyChanges` would copy a month for each; this copies it once. */
export class LedgerBatch {
  /** Follows each change. */
  readonly records: Records;

  private readonly overlays: Record<TableName, Overlay<Row>>;

  constructor(ledger: Ledger) {
    this.overlays = fromKeys(TABLE_NAMES, (name) => new Overlay(tableOf(ledger, name)));
    this.records = { profile: ledger.profile, ...(this.overlays as Record<TableName, unknown>) } as Records;
  }

  apply(changes: Changes): void {
    this.records.profile = changes.profile ?? this.records.profile;
    for (const name of TABLE_NAMES) {
      const [put, removedIds] = changesTo(name, changes);
      for (const id of removedIds) this.overlays[name].set(id);
      for (const record of put) this.overlays[name].set(record.id, record);
    }
  }

  toLedger(): Ledger {
    return buildLedger(this.records.profile, (name) => this.overlays[name].toTable());
  }
}
