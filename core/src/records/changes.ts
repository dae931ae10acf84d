import { fromKeys } from '../values/objects';
import { COLLECTIONS, type Collection, type RecordOf, type RecordType } from './collections';
import type { Tombstone } from './history';
import type { Profile } from './profile';

export type RecordLists = { [C in Collection]: RecordOf[C][] };

/** Records to put and ids to remove: what a command does, and what the change feed carries. */
export interface Changes extends RecordLists {
  profile?: Profile;
  deleted: Record<Collection, string[]>;
  /** One for each of those, except a job's own entries. */
  tombstones: Tombstone[];
}

export function changesOf(
  put: Partial<Omit<Changes, 'deleted'>> = {},
  deleted: Partial<Changes['deleted']> = {},
): Changes {
  const none = (): Record<Collection, never[]> => fromKeys(COLLECTIONS, () => []);
  return { ...none(), tombstones: [], ...put, deleted: { ...none(), ...deleted } };
}

export function countChanges(changes: Changes): number {
  return COLLECTIONS.reduce(
    (count, collection) => count + changes[collection].length + changes.deleted[collection].length,
    changes.profile ? 1 : 0,
  );
}

export function findChanged(
  changes: Changes,
  type: RecordType,
  id: string,
): RecordOf[RecordType] | undefined {
  return type === 'profile' ? changes.profile : changes[type].find((record) => record.id === id);
}
