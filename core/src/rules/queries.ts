import { COLLECTIONS, type Collection, type RecordOf } from '../records/collections';
import type { Tombstone } from '../records/history';
import type { Profile } from '../records/profile';
import { fromKeys } from '../values/objects';
import { recordTypeOf, type Command } from './commands';
import type { Lookups, Records } from './context';
import { jobIdOfEntry } from './job-entries';

/** Some of a collection's records: those with these ids, the jobs of a type, or with neither all of them. */
export interface Query {
  collection: Collection;
  ids?: readonly string[];
  jobTypeId?: string;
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

/** What the command's rule reads besides the command's own record, which is in `own`. */
function relatedQueries({ type, id, body }: Command, own: Lookups): Query[] {
  switch (type) {
    case 'jobType.create':
    case 'jobType.update':
      return [{ collection: 'jobTypes' }];
    case 'jobType.delete':
      return [{ collection: 'jobs', jobTypeId: id }, ...one('jobTypes', body.replacementId)];
    case 'job.create':
    case 'job.update':
      return one('jobTypes', body.jobTypeId);
    case 'job.revertPayout':
      return one('payouts', own.jobs.get(id)?.payoutId);
    case 'entry.update':
    case 'entry.delete':
      return one('jobs', jobIdOfEntry(id));
    case 'payout.create':
      return [{ collection: 'jobs', ids: body.jobIds }];
    case 'payout.delete':
      return [{ collection: 'jobs', ids: own.payouts.get(id)?.jobIds ?? [] }];
    default:
      return [];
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
