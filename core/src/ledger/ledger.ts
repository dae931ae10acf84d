import type { Changes } from '../records/changes';
import { COLLECTIONS, definitionOf, type Collection, type RecordOf } from '../records/collections';
import type { Entry } from '../records/entry';
import { recordKey, type Tombstone } from '../records/history';
import type { Profile } from '../records/profile';
import { entriesOfJob } from '../rules/job-entries';
import type { Day } from '../values/days';
import { fromKeys } from '../values/objects';
import { Table, type Part } from './table';

type Tables = { [C in Collection]: Table<RecordOf[C]> };

/** One account's records at one moment. Its `entries` are the manual ones; `entriesOfJob` gives the others. */
export interface Ledger extends Tables {
  profile: Profile;
  tombstones: Table<Tombstone>;
}

export const TABLE_NAMES = [...COLLECTIONS, 'tombstones'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

/** What any table holds. */
export interface Row {
  id: string;
}

export function tableOf(ledger: Ledger, name: TableName): Table<Row> {
  return ledger[name] as unknown as Table<Row>;
}

export function newTable(name: TableName, parts?: readonly Part<Row>[]): Table<Row> {
  const dateOf = name === 'tombstones' ? undefined : definitionOf(name).dateOf;
  return new Table(dateOf as ((row: Row) => Day) | undefined, parts);
}

export function buildLedger(profile: Profile, tableFor: (name: TableName) => Table<Row>): Ledger {
  return { profile, ...fromKeys<TableName, unknown>(TABLE_NAMES, tableFor) } as Ledger;
}

export function emptyLedger(profile: Profile): Ledger {
  return buildLedger(profile, newTable);
}

export function changesTo(name: TableName, changes: Changes): [put: Row[], removedIds: string[]] {
  if (name === 'entries')
    return [changes.entries.filter(({ source }) => source === 'manual'), changes.deleted.entries];
  if (name !== 'tombstones') return [changes[name], changes.deleted[name]];
  return [
    changes.tombstones,
    COLLECTIONS.flatMap((type) => changes[type].map(({ id }) => recordKey(type, id))),
  ];
}

export function applyChanges(ledger: Ledger, changes: Changes): Ledger {
  return buildLedger(changes.profile ?? ledger.profile, (name) =>
    tableOf(ledger, name).with(...changesTo(name, changes)),
  );
}

export function allEntries(ledger: Ledger): Entry[] {
  return [...ledger.jobs.values().flatMap(entriesOfJob), ...ledger.entries.values()];
}
