import type { Changes } from '../records/changes';
import { COLLECTIONS, definitionOf, type Collection, type RecordOf } from '../records/collections';
import type { Entry } from '../records/entry';
import type { Profile } from '../records/profile';
import { entriesOfJob } from '../rules/job-entries';
import { fromKeys } from '../values/objects';
import { Table, type Part } from './table';

export type Tables = { [C in Collection]: Table<RecordOf[C]> };

/** One account's records at one moment. Its `entries` are the manual ones; `entriesOfJob` gives the others. */
export interface Ledger extends Tables {
  profile: Profile;
}

type AnyRecord = RecordOf[Collection];

export function tableOf<C extends Collection>(tables: Tables, collection: C): Table<RecordOf[C]> {
  return tables[collection];
}

export function newTable(collection: Collection, parts?: readonly Part<AnyRecord>[]): Table<AnyRecord> {
  return new Table(definitionOf(collection).dateOf, parts);
}

export function buildLedger(
  profile: Profile,
  tableFor: (collection: Collection) => Table<AnyRecord>,
): Ledger {
  return { profile, ...fromKeys<Collection, unknown>(COLLECTIONS, tableFor) } as Ledger;
}

export function emptyLedger(profile: Profile): Ledger {
  return buildLedger(profile, newTable);
}

export function applyChanges(ledger: Ledger, changes: Changes): Ledger {
  const stored = { ...changes, entries: changes.entries.filter((entry) => entry.source === 'manual') };
  return buildLedger(changes.profile ?? ledger.profile, (collection) =>
    tableOf(ledger, collection).with(stored[collection], changes.deleted[collection]),
  );
}

export function allEntries(ledger: Ledger): Entry[] {
  return [...ledger.jobs.values().flatMap(entriesOfJob), ...ledger.entries.values()];
}
