import type { ImportKind } from '@tracker/core/imports/headings';
import { undoCommands, type Creation } from '@tracker/core/imports/undo';
import type { Ledger } from '@tracker/core/ledger/ledger';
import type { Command } from '@tracker/core/rules/commands';
import type { Moment } from '@tracker/core/values/days';
import { inGroupsOf } from '@tracker/core/values/lists';
import { compareText } from '@tracker/core/values/text';

import type { KeyValueStorage } from '../services/ports';
import type { Account } from './account';
import { decode, encode } from './formats';
import type { Replica } from './replica';

export interface PastImport {
  id: string;
  name: string;
  kind: ImportKind;
  count: number;
  madeAt: Moment;
}

type OnProgress = (share: number) => void;

// With the longest notes, this many still fit the 2 MB that Android reads at once.
const COMMANDS_IN_CHUNK = 100;
const CHUNKS_STORED_AT_ONCE = 10;

/** An import is stored whole before any of it is queued, so that a restart can finish it. Its ids stay for Undo. */
export class Imports {
  private readonly storage: KeyValueStorage;
  private readonly replica: Replica;

  constructor({ storage, replica }: Account) {
    this.storage = storage.area('imports');
    this.replica = replica;
  }

  /** Newest first. */
  async list(): Promise<(PastImport & { isFinished: boolean })[]> {
    const keys = await this.storage.keys();
    const all = await this.read<PastImport>(keys.filter((key) => key.endsWith('/about')));
    return all
      .map((one) => ({ ...one, isFinished: !keys.some((key) => key.startsWith(`${one.id}/todo/`)) }))
      .sort((a, b) => compareText(b.madeAt, a.madeAt));
  }

  async start(about: PastImport, commands: readonly Command[], onProgress?: OnProgress): Promise<void> {
    const chunks = [...inGroupsOf(commands, COMMANDS_IN_CHUNK).entries()];
    try {
      for (const group of inGroupsOf(chunks, CHUNKS_STORED_AT_ONCE)) {
        const pair = (part: string, index: number, items: readonly Creation[]): [string, string] => [
          `${about.id}/${part}/${String(index).padStart(4, '0')}`,
          encode('import', { items }),
        ];
        const made = group.flatMap(([, chunk]) => chunk.map(({ type, id }) => ({ type, id })));
        await this.storage.writeAll([
          pair('made', group[0]?.[0] ?? 0, made),
          ...group.map(([index, chunk]) => pair('todo', index, chunk)),
        ]);
      }
      await this.storage.write(`${about.id}/about`, encode('import', about));
    } catch (failure) {
      await this.remove(`${about.id}/`);
      throw failure;
    }
    await this.queue(about, commands, onProgress);
  }

  async finish(about: PastImport, onProgress?: OnProgress): Promise<void> {
    await this.queue(about, await this.items<Command>(`${about.id}/todo/`), onProgress);
  }

  /** Gives how many of its jobs stay, because a later payout holds them. */
  async undo({ id }: PastImport, ledger: Ledger, onProgress?: OnProgress): Promise<number> {
    await this.remove(`${id}/todo/`);
    const made = await this.items<Creation>(`${id}/made/`);
    const commands = undoCommands(made, ledger);
    await this.replica.submitAll(commands, onProgress);
    await this.remove(`${id}/`);
    return (
      made.filter((one) => ledger.jobs.has(one.id)).length -
      commands.filter(({ type }) => type === 'job.delete').length
    );
  }

  private async queue(
    { id }: PastImport,
    commands: readonly Command[],
    onProgress?: OnProgress,
  ): Promise<void> {
    const refusals = await this.replica.submitAll(commands, onProgress);
    await this.remove(`${id}/todo/`);
    // What was queued before a restart is refused for being there.
    const refusal = refusals.find(({ code }) => code !== 'id_taken');
    if (refusal) throw new Error(`Part of the import was left out. ${refusal.message}`);
  }

  private async keysUnder(prefix: string): Promise<string[]> {
    return (await this.storage.keys()).filter((key) => key.startsWith(prefix)).sort();
  }

  private async read<T>(keys: readonly string[]): Promise<T[]> {
    return (await this.storage.read(keys)).flatMap((text) => (text ? [decode<T>('import', text)] : []));
  }

  private async items<T>(prefix: string): Promise<T[]> {
    return (await this.read<{ items: T[] }>(await this.keysUnder(prefix))).flatMap(({ items }) => items);
  }

  private async remove(prefix: string): Promise<void> {
    await this.storage.remove(await this.keysUnder(prefix));
  }
}
