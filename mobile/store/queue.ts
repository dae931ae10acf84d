import type { RecordOf, RecordType } from '@tracker/core/records/collections';
import { momentSchema } from '@tracker/core/records/schemas';
import { upgradeRecord } from '@tracker/core/records/upgrade';
import { COMMAND_TYPES, recordTypeOf } from '@tracker/core/rules/commands';
import { validate, validateCommand } from '@tracker/core/rules/validation';
import type { ErrorBody } from '@tracker/core/values/refusal';
import { compareText } from '@tracker/core/values/text';

import type { Delivery } from '../services/api';
import type { KeyValueStorage } from '../services/ports';
import { decode, encode } from './formats';

export interface Write extends Delivery {
  /** A counter and not a time, so a wrong clock can't reorder the queue. */
  order: number;
  /** What the user calls its record. */
  title: string;
  /** That record as the write left it, kept in case it is gone by the time the write is refused. */
  record?: RecordOf[RecordType];
  refusal?: ErrorBody;
}

function keyOf(write: Write): string {
  return `${write.refusal ? 'refused' : 'waiting'}/${write.key}`;
}

/** One storage key a write, never rewritten: two tabs have nothing of each other's to overwrite. */
export class Queue {
  /** Both lists are oldest first. */
  waiting: readonly Write[] = [];
  refused: readonly Write[] = [];

  private readonly storage: KeyValueStorage;
  /** Null stands for a value that this release can't read. It is left in storage for one that can. */
  private readonly known = new Map<string, Write | null>();
  private lastOrder = 0;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  get unreadable(): number {
    return [...this.known.values()].filter((write) => !write).length;
  }

  nextOrder(): number {
    return this.lastOrder + 1;
  }

  /** Catches up with storage, and says whether it held anything new. */
  async refresh(): Promise<boolean> {
    const keys = new Set(await this.storage.keys());
    const gone = [...this.known.keys()].filter((key) => !keys.has(key));
    const added = [...keys].filter((key) => !this.known.has(key));
    if (gone.length + added.length === 0) return false;
    const texts = await this.storage.read(added);
    for (const key of gone) this.known.delete(key);
    added.forEach((key, index) => {
      const text = texts[index];
      if (typeof text === 'string') this.known.set(key, parseWrite(text));
    });
    this.relist();
    return true;
  }

  async add(write: Write): Promise<void> {
    await this.storage.write(keyOf(write), encode('write', write));
    this.known.set(keyOf(write), write);
    this.relist();
  }

  async refuse(write: Write, { code, message, fields }: ErrorBody): Promise<void> {
    await this.add({ ...write, refusal: { code, message, fields } });
    await this.forget([keyOf(write)]);
  }

  async remove(writes: readonly Write[]): Promise<void> {
    // In order, and a waiting copy before its refused one, so that a kill midway resends nothing wrongly.
    await this.forget(writes.map(({ key }) => `waiting/${key}`));
    await this.forget(writes.map(({ key }) => `refused/${key}`));
  }

  private async forget(keys: readonly string[]): Promise<void> {
    const stored = keys.filter((key) => this.known.has(key));
    if (stored.length === 0) return;
    await this.storage.remove(stored);
    for (const key of stored) this.known.delete(key);
    this.relist();
  }

  private relist(): void {
    const writes = [...this.known.values()]
      .filter((write) => write !== null)
      .sort((a, b) => a.order - b.order || compareText(a.key, b.key));
    this.lastOrder = Math.max(this.lastOrder, writes[writes.length - 1]?.order ?? 0);
    this.refused = writes.filter((write) => write.refusal);
    this.waiting = writes.filter((write) => !this.known.has(`refused/${write.key}`));
  }
}

/** It is checked again, since the rules trust what they are given. */
function parseWrite(text: string): Write | null {
  try {
    const write = decode<Write>('write', text);
    const { command, actedAt, record } = write;
    if (!COMMAND_TYPES.includes(command.type)) return null;
    return {
      ...write,
      command: validateCommand(command),
      actedAt: validate(momentSchema, actedAt),
      record: record && upgradeRecord(recordTypeOf(command.type), record),
    };
  } catch {
    return null;
  }
}
