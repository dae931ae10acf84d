/** Every record that was stored or sent by another release comes in through here. */
import { memoize } from '../values/memoize';
import { fromKeys, keysOf, type Values } from '../values/objects';
import { changesOf, type Changes, type RecordLists } from './changes';
import { COLLECTIONS, definitionOf, RECORD_TYPES, type RecordOf, type RecordType } from './collections';
import type { Fields } from './fields';

/** Names all that this release knows. A device whose cache has another outline may have skipped something. */
export const RECORDS_OUTLINE = keysOf(RECORD_TYPES)
  .map((type) => `${type}(${keysOf(definitionOf(type).fields).join()})`)
  .join();

const entriesOf = memoize((fields: Fields) => Object.entries(fields));

/** Gives each field that the record lacks its default. Fields that this release doesn't know are kept. */
export function upgradeRecord<T extends RecordType>(type: T, stored: object): RecordOf[T] {
  const missing = entriesOf(definitionOf(type).fields).filter(([name, { isNullable }]) => {
    const value = (stored as Values)[name];
    return value === undefined || (value === null && !isNullable);
  });
  if (missing.length === 0) return stored as RecordOf[T];
  const added = missing.map(([name, field]) => [
    name,
    field.formerly ? ((stored as Values)[field.formerly] ?? field.default) : field.default,
  ]);
  return { ...stored, ...Object.fromEntries(added) } as RecordOf[T];
}

export function upgradeChanges(sent: Partial<Changes>): Changes {
  const lists = fromKeys(COLLECTIONS, (type) =>
    (sent[type] ?? []).map((record) => upgradeRecord(type, record)),
  );
  const profile = sent.profile && upgradeRecord('profile', sent.profile);
  return changesOf(
    { ...(lists as RecordLists), ...(profile && { profile }), tombstones: sent.tombstones ?? [] },
    sent.deleted,
  );
}
