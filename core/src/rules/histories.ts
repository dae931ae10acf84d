import type { Changes, RecordLists } from '../records/changes';
import { COLLECTIONS, definitionOf, idOf, type RecordOf, type RecordType } from '../records/collections';
import { descendsFrom, recordKey, withStamp, type History } from '../records/history';
import { changedFields, fromKeys, keysOf, pick } from '../values/objects';
import { recordTypeOf, type Command, type Restored } from './commands';
import { findRecord, type Records } from './context';
import { entriesOfJob, jobIdOfEntry } from './job-entries';

/** Empty for a record that the account has never had. */
export function historyOf(records: Records, type: RecordType, id: string): History {
  return (findRecord(records, type, id) ?? records.tombstones.get(recordKey(type, id)))?.history ?? '';
}

function hasNewInput(type: RecordType, before: object | undefined, after: object): boolean {
  if (!before) return true;
  const { fields } = definitionOf(type);
  return Object.keys(changedFields(before, after)).some((name) => fields[name]?.access !== 'derived');
}

/** Stamps what the command edited, and leaves a tombstone for what it deleted. Being paid is no edit of a job. */
export function withHistories(changes: Changes, command: Command, records: Records, stamp: string): Changes {
  const ownKey = recordKey(recordTypeOf(command.type), command.id);
  const next = (type: RecordType, id: string): Restored => {
    const before = historyOf(records, type, id);
    const restored = recordKey(type, id) === ownKey ? command.restores : undefined;
    // A version that is put back as it was gets no stamp, so that a later one can be put back over it.
    if (restored && descendsFrom(restored.history, before)) return restored;
    return { ...restored, history: withStamp(before + (restored?.history ?? ''), stamp) };
  };
  const stamped = <R extends RecordOf[RecordType]>(type: RecordType, record: R): R => {
    const id = idOf(record);
    const isEdited = !jobIdOfEntry(id) && hasNewInput(type, findRecord(records, type, id), record);
    return isEdited ? { ...record, ...keptDates(record, next(type, id)) } : record;
  };

  const lists = fromKeys(COLLECTIONS, (type) =>
    changes[type].map((record) => stamped(type, record)),
  ) as RecordLists;
  // A job's entries carry its time of completion, which a restore may have just set.
  if (command.restores && recordTypeOf(command.type) === 'jobs')
    lists.entries = lists.jobs.flatMap(entriesOfJob);
  const tombstones = COLLECTIONS.flatMap((type) =>
    changes.deleted[type]
      .filter((id) => !jobIdOfEntry(id))
      .map((id) => ({ id: recordKey(type, id), history: next(type, id).history })),
  );
  const profile = changes.profile && { profile: stamped('profile', changes.profile) };
  return { ...changes, ...lists, ...profile, tombstones };
}

/** A job that is no longer completed takes no time of completion. */
function keptDates(record: Record<string, unknown>, restored: Restored): Partial<Restored> {
  return pick(
    restored,
    keysOf(restored).filter((name) => name === 'history' || record[name]),
  );
}
