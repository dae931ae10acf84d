import {
  COLLECTIONS,
  RECORD_TYPES,
  type Collection,
  type FieldsOf,
  type RecordType,
} from '../records/collections';
import type { CreateBody, Editable } from '../records/fields';
import type { History } from '../records/history';
import type { PAYOUT_OPTIONS } from '../records/payout';
import type { Timestamp } from '../values/days';
import { keysOf, type Values } from '../values/objects';

export type Verb = 'create' | 'update' | 'delete' | 'revertPayout';
type Named<T extends RecordType, V extends Verb> = `${(typeof RECORD_TYPES)[T]['name']}.${V}`;

type Bodies = { [C in Collection as Named<C, 'create'>]: CreateBody<FieldsOf<C>> } & {
  'payout.create': CreateBody<typeof PAYOUT_OPTIONS>;
} & {
  [T in RecordType as Named<T, 'update'>]: Partial<Editable<FieldsOf<T>>>;
} & {
  /** With `replacementId`, what referred to the record refers to that one instead. Only for named records. */
  [C in Collection as Named<C, 'delete'>]: { replacementId?: string };
} & {
  /** With `payoutId`, a job that has since moved to another payout stays paid. */
  'job.revertPayout': { payoutId?: string };
};

export type CommandType = keyof Bodies;
export type BodyOf<T extends CommandType> = Bodies[T];

/** The history and the timestamps of a version that the server lost. */
export interface Restored {
  history: History;
  [timestamp: string]: Timestamp;
}

export interface CommandExtras {
  /** The values that the user saw in the fields that they edited, or in the record that they deleted. */
  seen?: Values;
  restores?: Restored;
}

/** One write. `id` names the record that it creates, changes or deletes; the profile's is its uid. */
export type Command<T extends CommandType = CommandType> = {
  [K in T]: { type: K; id: string; body: BodyOf<K> } & CommandExtras;
}[T];

export function commandType(recordType: RecordType, verb: Verb): CommandType {
  return `${RECORD_TYPES[recordType].name}.${verb}` as CommandType;
}

export const COMMAND_TYPES: readonly CommandType[] = [
  'profile.update',
  ...COLLECTIONS.flatMap((collection) =>
    (['create', 'update', 'delete'] as const).map((verb) => commandType(collection, verb)),
  ),
  'job.revertPayout',
];

export function verbOf(type: CommandType): Verb {
  return type.split('.')[1] as Verb;
}

/** The type of the record that the command's `id` names. */
export function recordTypeOf(type: CommandType): RecordType {
  const [name] = type.split('.');
  return keysOf(RECORD_TYPES).find((recordType) => RECORD_TYPES[recordType].name === name) as RecordType;
}
