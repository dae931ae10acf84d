/** What a rule works from, besides its command. */
import {
  definitionOf,
  referencesIn,
  type Collection,
  type RecordOf,
  type RecordType,
} from '../records/collections';
import type { Tombstone } from '../records/history';
import type { Profile } from '../records/profile';
import type { Day, Moment, Timestamp } from '../values/days';
import type { Values } from '../values/objects';
import { conflict, invalid, notFound, REVERT_PAYOUT_FIRST } from '../values/refusal';
import { formatCount, nameKey } from '../values/text';
import type { Command } from './commands';

export interface Lookup<T> {
  get(id: string): T | undefined;
  values(): Iterable<T>;
  /** How many the whole account holds. */
  readonly size: number;
}

export type Lookups = { [C in Collection]: Lookup<RecordOf[C]> };

/** The phone passes its whole ledger. The server loads only what the command's queries ask for. */
export interface Records extends Lookups {
  profile: Profile;
  tombstones: Pick<Lookup<Tombstone>, 'get'>;
}

export interface Action {
  actedAt: Moment;
  /** Higher than that of any earlier action on the account. */
  revision: number;
  /** Random text for the histories of what it changes. Only the server gives one. */
  stamp?: string;
}

export function todayOf({ actedAt }: Action): Day {
  return actedAt.slice(0, 10);
}

export function nowOf({ actedAt }: Action): Timestamp {
  return new Date(actedAt).toISOString();
}

export function findRecord<T extends RecordType>(
  records: Records,
  type: T,
  id: string,
): RecordOf[T] | undefined {
  return (type === 'profile' ? records.profile : records[type as Collection].get(id)) as
    RecordOf[T] | undefined;
}

/** Those of the ids that exist, in the order given. */
export function findAll<T>(lookup: Lookup<T>, ids: readonly string[]): T[] {
  return ids.flatMap((id) => lookup.get(id) ?? []);
}

export function requireRecord<C extends Collection>(
  records: Lookups,
  collection: C,
  id: string,
  field?: string,
): RecordOf[C] {
  const record = records[collection].get(id);
  if (!record) throw notFound(definitionOf(collection).noun, field);
  return record;
}

export function requireNewId(records: Records, type: RecordType, id: string): void {
  if (findRecord(records, type, id)) throw conflict('id_taken', 'That id is already in use', 'id');
}

export function requireReferences(records: Records, type: RecordType, input: Values): void {
  for (const { name, to, id } of referencesIn(type, input)) requireRecord(records, to, id, name);
}

/** The record that takes a deleted one's place, if the command names one. */
export function requireReplacement(
  { id, body }: Command<'jobType.delete' | 'company.delete'>,
  collection: Collection,
  records: Records,
): string | null {
  if (body.replacementId === id) throw invalid({ replacementId: "Can't be the one that is deleted" });
  return body.replacementId
    ? requireRecord(records, collection, body.replacementId, 'replacementId').id
    : null;
}

export function requireUnpaid({ payoutId }: { payoutId: string | null }): void {
  if (payoutId) throw conflict('job_paid', REVERT_PAYOUT_FIRST);
}

export function requireRoom({ size }: Lookup<unknown>, limit: number, plural: string): void {
  if (size >= limit) {
    throw conflict('limit_reached', `An account holds at most ${formatCount(limit)} ${plural}`);
  }
}

/** Another record whose name differs at most in case and spacing. */
export function findNamesake(
  lookup: Lookup<RecordOf[Collection]>,
  name: unknown,
  exceptId?: string,
): Extract<RecordOf[Collection], { name: string }> | undefined {
  if (typeof name !== 'string') return undefined;
  const key = nameKey(name);
  return [...lookup.values()]
    .filter((record) => 'name' in record)
    .find((record) => record.id !== exceptId && nameKey(record.name) === key);
}
