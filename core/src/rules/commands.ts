import {
  COLLECTIONS,
  RECORD_TYPES,
  type Collection,
  type FieldsOf,
  type RecordType,
} from '../records/collections';
import type { CreateBody, Editable } from '../records/fields';
import { keysOf } from '../values/objects';

type Verb = 'create' | 'update' | 'delete' | 'revertPayout';
type Named<T extends RecordType, V extends Verb> = `${(typeof RECORD_TYPES)[T]['name']}.${V}`;

type Bodies = { [C in Collection as Named<C, 'create'>]: CreateBody<FieldsOf<C>> } & {
  [T in RecordType as Named<T, 'update'>]: Partial<Editable<FieldsOf<T>>>;
} & { [C in Collection as Named<C, 'delete'>]: Record<string, never> } & {
  /** With `payoutId`, a job that has since moved to another payout stays paid. */
  'job.revertPayout': { payoutId?: string };
};

export type CommandType = keyof Bodies;
export type BodyOf<T extends CommandType> = Bodies[T];

/** One write. `id` names the record that it creates, changes or deletes; the profile's is its uid. */
export type Command<T extends CommandType = CommandType> = {
  [K in T]: { type: K; id: string; body: BodyOf<K> };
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
