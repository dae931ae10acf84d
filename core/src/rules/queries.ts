import {
  COLLECTIONS,
  referencesIn,
  type Collection,
  type RecordOf,
  type RecordType,
} from '../records/collections';
import type { Tombstone } from '../records/history';
import type { Profile } from '../records/profile';
import { groupBy } from '../values/lists';
import { fromKeys, type Values } from '../values/objects';
import { recordTypeOf, type Command } from './commands';
import { OF_COMPANY } from './companies';
import type { Lookups, Records } from './context';
import { jobIdOfEntry } from './job-entries';

/** Some of a collection's records: those with these ids, the jobs of a type, those that refer to a record, or else all. */
export interface Query {
  collection: Collection;
  ids?: readonly string[];
  jobTypeId?: string;
  /** Only for what is rare or few, since no index serves it. With `isOneEnough`, any one of them will do. */
  referringTo?: { field: string; id: string; isOneEnough?: boolean };
}

/** An account whose records are in a database. */
export interface StoredAccount {
  profile: Profile;
  counts: Partial<Record<Collection, number>>;
  /** A query by ids also gives the tombstones among them. */
  find(query: Query): Promise<{ records: RecordOf[Collection][]; tombstones: Tombstone[] }>;
}

function one(collection: Collection, id: string | null | undefined): Query[] {
  return id ? [{ collection, ids: [id] }] : [];
}

function referredTo(type: RecordType, values: Values): Query[] {
  const byCollection = groupBy(referencesIn(type, values), ({ to }) => to);
  return [...byCollection].map(([collection, references]) => ({
    collection,
    ids: references.map(({ id }) => id),
  }));
}

/** What the command's rule reads besides the command's own record, which is in `own`. */
function relatedQueries({ type, id, body }: Command, own: Lookups): Query[] {
  switch (type) {
    case 'company.create':
    case 'company.update':
      return [{ collection: 'companies' }];
    case 'company.delete': {
      const referringTo = { field: 'companyId', id, isOneEnough: !body.replacementId };
      return [
        ...OF_COMPANY.map((collection) => ({ collection, referringTo })),
        ...one('companies', body.replacementId),
      ];
    }
    case 'jobType.create':
    case 'jobType.update':
      return [{ collection: 'jobTypes' }];
    case 'jobType.delete':
      return [{ collection: 'jobs', jobTypeId: id }, ...one('jobTypes', body.replacementId)];
    case 'job.delete':
      return [{ collection: 'adjustments', referringTo: { field: 'jobId', id } }];
    case 'job.revertPayout':
      return one('payouts', own.jobs.get(id)?.payoutId);
    case 'entry.update':
    case 'entry.delete':
      return one('jobs', jobIdOfEntry(id));
    case 'payout.create':
      return [...referredTo('payouts', body), ...one('adjustments', body.adjustment && id)];
    case 'payout.delete':
      return referredTo('payouts', own.payouts.get(id) ?? {});
    default:
      return referredTo(recordTypeOf(type), body);
  }
}

/** Loads the few records that `decide` needs for this command. */
export async function loadRecords(
  command: Command,
  { profile, counts, find }: StoredAccount,
): Promise<Records> {
  const found = fromKeys(COLLECTIONS, () => new Map<string, RecordOf[Collection]>());
  const lookups = fromKeys(COLLECTIONS, (collection) => ({
    get: (id: string) => found[collection].get(id),
    values: (): Iterable<RecordOf[Collection]> => found[collection].values(),
    size: counts[collection] ?? 0,
  })) as Lookups;
  const tombstones = new Map<string, Tombstone>();
  const load = async (queries: Query[]): Promise<void> => {
    for (const query of queries) {
      const rows = await find(query);
      for (const record of rows.records) found[query.collection].set(record.id, record);
      for (const tombstone of rows.tombstones) tombstones.set(tombstone.id, tombstone);
    }
  };
  const recordType = recordTypeOf(command.type);
  if (recordType !== 'profile') await load(one(recordType, command.id));
  await load(relatedQueries(command, lookups));
  return { profile, tombstones, ...lookups };
}
