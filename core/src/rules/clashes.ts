/** Nothing is replaced by a command whose author hadn't seen it. */
import isEqual from 'fast-deep-equal';

import { definitionOf, fieldOf, type RecordType } from '../records/collections';
import { descendsFrom } from '../records/history';
import { fromKeys, type Values } from '../values/objects';
import { Refusal } from '../values/refusal';
import { recordTypeOf, verbOf, type Command } from './commands';
import { findRecord, type Records } from './context';
import { historyOf } from './histories';

export const CHANGED_ELSEWHERE = 'changed_elsewhere';

/** The fields that changed since they were `seen`, and that `edit`, or without one a deletion, would replace. */
export function clashingFields(type: RecordType, current: Values, seen: Values, edit?: Values): string[] {
  const replaces = (name: string): boolean =>
    !edit || (name in edit && !fieldOf(type, name).isSet && !isEqual(edit[name], current[name]));
  return Object.keys(seen).filter((name) => !isEqual(seen[name], current[name]) && replaces(name));
}

export function requireSeen({ type, id, body, seen, restores }: Command, records: Records): void {
  const recordType = recordTypeOf(type);
  const current = findRecord(records, recordType, id);
  const refuse = (names: string[]): never => {
    const message = `That ${definitionOf(recordType).noun} was changed on another device`;
    const fields = fromKeys(names, () => 'Changed on another device');
    throw new Refusal(409, { code: CHANGED_ELSEWHERE, message, fields });
  };
  if (restores) {
    const history = historyOf(records, recordType, id);
    const isBackAlready = restores.history !== '' && descendsFrom(history, restores.history);
    if (isBackAlready || (!seen && !descendsFrom(restores.history, history))) refuse([]);
  }
  if (!current || !seen) return;
  // Equal values are refused too. The device then drops its own, and knows that undoing it would undo another's.
  const isReplaced = (name: string): boolean =>
    verbOf(type) === 'delete' ||
    (name in body && (restores !== undefined || !fieldOf(recordType, name).isSet));
  const changed = clashingFields(recordType, current, seen).filter(isReplaced);
  if (changed.length > 0) refuse(changed);
}

/** An edit of a set adds and takes away only what its author did, so two devices' edits both stand. */
export function withSetsMerged(command: Command, records: Records): Command {
  const { seen = {} } = command;
  const type = recordTypeOf(command.type);
  const current: Values | undefined = findRecord(records, type, command.id);
  const body: Values = command.body;
  const sets = Object.keys(seen).filter((name) => name in body && fieldOf(type, name).isSet);
  if (!current || sets.length === 0) return command;
  const merged = fromKeys(sets, (name) => {
    const [before, mine, theirs] = [seen[name], body[name], current[name]] as [
      unknown[],
      unknown[],
      unknown[],
    ];
    const kept = theirs.filter((item) => mine.includes(item) || !before.includes(item));
    return [...new Set([...kept, ...mine.filter((item) => !before.includes(item))])];
  });
  return { ...command, body: { ...body, ...merged } } as Command;
}
