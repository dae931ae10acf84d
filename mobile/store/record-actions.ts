/** How screens write. Apart from the other actions, so that start-up needs no zod. */
import {
  idOf,
  type Collection,
  type EditableOf,
  type RecordOf,
  type RecordType,
} from '@tracker/core/records/collections';
import type { Command } from '@tracker/core/rules/commands';
import { validateCommand } from '@tracker/core/rules/validation';
import { commandFor, editableOf } from '@tracker/core/sync/write';
import { changedFields, pick, type Values } from '@tracker/core/values/objects';

import { device } from './this-device';

/**
 * The one way that screens write. Resolves once the command is stored on the device; throws a Refusal
 * if it is malformed or against the rules.
 */
export async function save(command: Command): Promise<void> {
  await device.account.replica.submit(validateCommand(command));
}

export function createRecord<T extends RecordType>(
  type: T,
  id: string,
  body: Partial<EditableOf<T>>,
): Promise<void> {
  return save(commandFor(type, 'create', id, body));
}

/** `record` is as the user saw it. Only what differs is sent, so that another device's edit of other fields stands. */
export function updateRecord<T extends RecordType>(
  type: T,
  record: RecordOf[T],
  edited: Partial<EditableOf<T>>,
): Promise<void> {
  const body = changedFields<Values>(record, edited);
  return save(
    commandFor(type, 'update', idOf(record), body, { seen: pick<Values, string>(record, Object.keys(body)) }),
  );
}

export function deleteRecord<C extends Collection>(collection: C, record: RecordOf[C]): Promise<void> {
  return save(commandFor(collection, 'delete', record.id, {}, { seen: editableOf(collection, record) }));
}
