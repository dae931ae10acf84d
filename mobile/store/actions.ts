/** What screens can do to the records. */
import type { Ledger } from '@tracker/core/ledger/ledger';
import {
  idOf,
  type Collection,
  type EditableOf,
  type RecordOf,
  type RecordType,
} from '@tracker/core/records/collections';
import { commandType, type Command } from '@tracker/core/rules/commands';
import { validateCommand } from '@tracker/core/rules/validation';
import { changedFields } from '@tracker/core/values/objects';

import type { Draft } from './drafts';
import type { Write } from './queue';
import { device } from './this-device';

/**
 * The one way that screens write. Resolves once the command is stored on the device; throws a Refusal
 * if it is malformed or against the rules.
 */
export async function save(command: Command): Promise<void> {
  await device.account.replica.submit(validateCommand(command));
}

export function createRecord<C extends Collection>(
  collection: C,
  id: string,
  body: Partial<EditableOf<C>>,
): Promise<void> {
  return save({ type: commandType(collection, 'create'), id, body } as Command);
}

/** Sends only what differs, so that another device's edit of other fields stands. */
export function updateRecord<T extends RecordType>(
  type: T,
  record: RecordOf[T],
  edited: Partial<EditableOf<T>>,
): Promise<void> {
  const body = changedFields<object>(record, edited);
  return save({ type: commandType(type, 'update'), id: idOf(record), body } as Command);
}

export function deleteRecord<C extends Collection>(collection: C, record: RecordOf[C]): Promise<void> {
  return save({ type: commandType(collection, 'delete'), id: record.id, body: {} } as Command);
}

/** For event handlers, which need the ledger as it is then and shouldn't re-render with it. */
export function currentLedger(): Ledger {
  return device.state.getState().ledger;
}

export function syncNow(): Promise<void> {
  return device.sync();
}

export function countUnsynced(): number {
  const { waiting, refused, unreadable } = device.state.getState();
  return waiting.length + refused.length + unreadable;
}

export function findRefused(key: string | undefined): Write | undefined {
  return device.state.getState().refused.find((write) => write.key === key);
}

/** Call once the write has been put right, or given up. Does nothing without a key. */
export async function discardRefused(key: string | undefined): Promise<void> {
  const write = findRefused(key);
  if (write) await device.account.replica.discard(write);
}

export function readDraft(name: string): Draft | undefined {
  return device.current?.drafts.get(name);
}

export function storeDraft(name: string, draft: Draft | undefined): void {
  device.current?.drafts.set(name, draft);
}
