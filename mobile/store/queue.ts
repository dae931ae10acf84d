import { definitionOf } from '@tracker/core/records/collections';
import { editableNames } from '@tracker/core/records/fields';
import { upgradeRecord } from '@tracker/core/records/upgrade';
import { isWellFormed } from '@tracker/core/records/well-formed';
import { COMMAND_TYPES, recordTypeOf, verbOf } from '@tracker/core/rules/commands';
import type { QueueEdit } from '@tracker/core/sync/queue-edit';
import type { Write } from '@tracker/core/sync/write';
import { omit, type Values } from '@tracker/core/values/objects';
import { compareText } from '@tracker/core/values/text';
import isEqual from 'fast-deep-equal';

import type { KeyValueStorage } from '../services/ports';
import { decode, encode } from './formats';

function nameOf(write: Write): string {
  return `${write.refusal ? 'refused' : 'waiting'}/${write.key}`;
}

function inOrder(a: Write, b: Write): number {
  return a.order - b.order || compareText(a.key, b.key);
}

/** One storage key a write: two tabs have nothing of each other's to overwrite. */
export class Queue {
  /** Both lists are oldest first. */
  waiting: readonly Write[] = [];
  held: readonly Write[] = [];
  unreadable = 0;
  nextOrder = 1;

  private readonly storage: KeyValueStorage;
  /** Null stands for a value that this release can't read. It is left in storage for one that can. */
  private readonly known = new Map<string, Write | null>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Catches up with storage, and says whether it held anything new. */
  async refresh(): Promise<boolean> {
    const names = new Set(await this.storage.keys());
    const gone = [...this.known.keys()].filter((name) => !names.has(name));
    const added = [...names].filter((name) => !this.known.has(name));
    if (gone.length + added.length === 0) return false;
    const texts = await this.storage.read(added);
    for (const name of gone) this.known.delete(name);
    added.forEach((name, index) => {
      const text = texts[index];
      if (typeof text === 'string') this.known.set(name, parseWrite(text));
    });
    this.relist();
    return true;
  }

  /** Adds a write with `nextOrder`, at the same cost however many wait. */
  async append(write: Write): Promise<void> {
    await this.storage.write(nameOf(write), textOf(write));
    this.known.set(nameOf(write), write);
    this.waiting = this.waiting.concat(write);
    this.nextOrder = write.order + 1;
  }

  /** The same for several. If it fails, `refresh` finds those that were stored. */
  async appendAll(writes: readonly Write[]): Promise<void> {
    await this.storage.writeAll(writes.map((write) => [nameOf(write), textOf(write)]));
    for (const write of writes) this.known.set(nameOf(write), write);
    this.waiting = this.waiting.concat(writes);
    this.nextOrder += writes.length;
  }

  async apply({ added, removed }: Pick<QueueEdit, 'added' | 'removed'>): Promise<void> {
    // Oldest first, and a waiting copy before its refused one, so that a kill midway resends nothing wrongly.
    const names = [...removed].sort(inOrder).flatMap((write) => [`waiting/${write.key}`, nameOf(write)]);
    const stored = [...new Set(names)].filter((name) => this.known.has(name));
    if (added.length + stored.length === 0) return;
    try {
      if (added.length > 0) await this.storage.writeAll(added.map((write) => [nameOf(write), textOf(write)]));
      for (const write of added) this.known.set(nameOf(write), write);
      await this.storage.remove(stored);
      for (const name of stored) this.known.delete(name);
    } finally {
      this.relist();
    }
  }

  private relist(): void {
    const writes = [...this.known.values()].filter((write) => write !== null).sort(inOrder);
    this.unreadable = this.known.size - writes.length;
    this.nextOrder = Math.max(this.nextOrder, (writes[writes.length - 1]?.order ?? 0) + 1);
    this.held = writes.filter((write) => write.refusal);
    this.waiting = writes.filter((write) => !this.known.has(`refused/${write.key}`));
  }
}

/** Its record leaves out the editable fields that have their defaults. Reading puts them back. */
function textOf(write: Write): string {
  const { fields } = definitionOf(recordTypeOf(write.command.type));
  const record: Values | undefined = write.record;
  const unset = editableNames(fields).filter((name) => isEqual(record?.[name], fields[name]?.default));
  return encode('write', { ...write, record: record && omit(record, unset) });
}

/** It is checked again, since the rules trust what they are given. */
function parseWrite(text: string): Write | null {
  try {
    const write = decode<Write>('write', text);
    const { command, actedAt, record } = write;
    if (!COMMAND_TYPES.includes(command.type)) return null;
    const type = recordTypeOf(command.type);
    const isSound =
      isWellFormed(definitionOf(type).fields, command.body, verbOf(command.type) === 'create') &&
      /^\d{4}-/.test(actedAt) &&
      !Number.isNaN(Date.parse(actedAt));
    return isSound ? { ...write, record: record && upgradeRecord(type, record) } : null;
  } catch {
    return null;
  }
}
