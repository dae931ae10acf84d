import { findChanged, type Changes } from '../records/changes';
import { definitionOf, referencesIn, type RecordOf, type RecordType } from '../records/collections';
import { editableNames } from '../records/fields';
import { recordKey } from '../records/history';
import { commandType, recordTypeOf, type Command, type CommandExtras, type Verb } from '../rules/commands';
import { findRecord, type Records } from '../rules/context';
import type { Moment } from '../values/days';
import { changedFields, pick, type Values } from '../values/objects';
import type { ErrorBody } from '../values/refusal';

/** A command, with what is needed to make sense of it after the records have changed. */
export interface Attempt {
  command: Command;
  actedAt: Moment;
  /** What the user calls its record. */
  title: string;
  /** That record as the command left it, or as it was before its deletion. */
  record?: RecordOf[RecordType];
  /** The names of the records that it refers to, by id. */
  names?: Record<string, string>;
}

/** An attempt in a device's queue. */
export interface Write extends Attempt {
  /** The idempotency key: the same each time that it is sent. */
  key: string;
  /** A counter and not a time, so a wrong clock can't reorder the queue. */
  order: number;
  /** How many refused writes the app has put right by itself on the way to this one. */
  retries?: number;
  /** Why it is listed under "Not synced" and isn't being sent. */
  refusal?: ErrorBody;
}

/** The codes of the reasons that the device gives itself. */
export const HELD = {
  /** The server has lost this version of the record. */
  lost: 'lost',
  setAside: 'set_aside',
  /** For the user's choice about another record. */
  waits: 'waits',
  /** It arrived, and is kept only to overrule what an earlier, refused write said of the same fields. */
  overrules: 'overrules',
} as const;

export function commandFor(
  type: RecordType,
  verb: Verb,
  id: string,
  body: Values,
  extras: CommandExtras = {},
): Command {
  return { type: commandType(type, verb), id, body, ...extras } as Command;
}

/** The fields that a client sets, at creation or later. */
export function inputOf(type: RecordType, record: Values = {}): Values {
  const { fields } = definitionOf(type);
  return pick(
    record,
    Object.keys(fields).filter((name) => name in record && fields[name]?.access !== 'derived'),
  );
}

export function editableOf(type: RecordType, record: Values): Values {
  return pick(
    record,
    editableNames(definitionOf(type).fields).filter((name) => name in record),
  );
}

export function recordKeyOf({ type, id }: Command): string {
  return recordKey(recordTypeOf(type), id);
}

/** Writes with one key share a card. A lost version is kept apart from typing, so that it goes back as it was. */
export function cardKeyOf(command: Command): string {
  const { type, restores } = command;
  return `${recordKeyOf(command)}${type === 'job.revertPayout' ? ' revert' : ''}${restores ? ` at ${restores.history}` : ''}`;
}

export function namesIn(type: RecordType, values: Values, records: Records): Record<string, string> {
  const named = referencesIn(type, values).flatMap(({ to, id }) => {
    const target = records[to].get(id);
    return target && 'name' in target ? [[id, target.name] as const] : [];
  });
  return Object.fromEntries(named);
}

/** Makes the command say all that it changes, and what the user saw there. */
function spelledOut(command: Command, before?: Values, after?: Values): Command {
  const type = recordTypeOf(command.type);
  if (!before || (command.restores && !command.seen)) return command;
  if (command.type === 'job.revertPayout') return { ...command, body: { payoutId: String(before.payoutId) } };
  if (command.restores && after) {
    // It takes on the version's whole history, so it must bring every field, whatever more the server loses.
    return { ...command, body: editableOf(type, after), seen: editableOf(type, before) } as Command;
  }
  const body = { ...(after && changedFields(before, editableOf(type, after))), ...command.body };
  const seen = after ? pick(before, Object.keys(body)) : editableOf(type, before);
  return { ...command, body, seen: { ...seen, ...command.seen } } as Command;
}

/** `changes` is what the command does to `records`. */
export function attemptOf(asked: Command, actedAt: Moment, records: Records, changes: Changes): Attempt {
  const type = recordTypeOf(asked.type);
  const before = findRecord(records, type, asked.id);
  const after = findChanged(changes, type, asked.id);
  const command = spelledOut(asked, before, after);
  const record = after ?? before;
  const names = { ...namesIn(type, command.seen ?? {}, records), ...namesIn(type, record ?? {}, records) };
  return { command, actedAt, record, names, title: record ? definitionOf(type).titleOf(record) : '' };
}
