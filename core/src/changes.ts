import { COLLECTIONS, type Collection, type Profile, type RecordOf } from './records';

/** Records to put and ids to remove: what a command does, and what the change feed carries. */
export type Changes = { [C in Collection]: RecordOf[C][] } & {
  profile?: Profile;
  deleted: Record<Collection, string[]>;
};

export function changesOf(
  put: Partial<Omit<Changes, 'deleted'>> = {},
  deleted: Partial<Changes['deleted']> = {},
): Changes {
  return {
    jobTypes: [],
    jobs: [],
    entries: [],
    payouts: [],
    ...put,
    deleted: { jobTypes: [], jobs: [], entries: [], payouts: [], ...deleted },
  };
}

export function countChanges(changes: Changes): number {
  return COLLECTIONS.reduce(
    (count, collection) => count + changes[collection].length + changes.deleted[collection].length,
    changes.profile ? 1 : 0,
  );
}
