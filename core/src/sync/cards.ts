import { referencesIn } from '../records/collections';
import { recordKey } from '../records/history';
import { recordTypeOf, type Command } from '../rules/commands';
import type { Records } from '../rules/context';
import { groupBy } from '../values/lists';
import { mergeByRecord } from './merge';
import { cardKeyOf, recordKeyOf, type Attempt, type Write } from './write';

/** What is listed under "Not synced", and which of it has to wait for which. */
export class Cards {
  private readonly byKey: Map<string, Write>;
  private readonly byRecord: Map<string, Write[]>;

  /** `writes` may include waiting ones, which overrule what was refused before them. */
  constructor(writes: readonly Write[]) {
    this.byKey = mergeByRecord(writes);
    this.byRecord = groupBy(this.byKey.values(), ({ command }) => recordKeyOf(command));
  }

  get size(): number {
    return this.byKey.size;
  }

  all(): Write[] {
    return [...this.byKey.values()];
  }

  get(cardKey: string): Write | undefined {
    return this.byKey.get(cardKey);
  }

  delete({ command }: Write): void {
    this.byKey.delete(cardKeyOf(command));
  }

  about(key: string): Write[] {
    return this.byRecord.get(key)?.filter(({ command }) => this.byKey.has(cardKeyOf(command))) ?? [];
  }

  /** Typing that was done on top of a version that the server has lost. It follows when that goes back. */
  waitsForLost({ command }: Attempt): boolean {
    return (
      !command.restores &&
      recordsBehind(command).some((key) => this.about(key).some((card) => card.command.restores))
    );
  }

  /** A job waits for its type only to exist. A payout also waits for its jobs' figures. */
  awaitedBy({ command: { type, body, restores } }: Attempt, records: Records): Write[] {
    const needed = referencesIn(recordTypeOf(type), body).filter(
      ({ to, id }) => type === 'payout.create' || !records[to].get(id),
    );
    const others = needed.flatMap(({ to, id }) => this.about(recordKey(to, id)));
    return others.filter((card) => !restores || card.command.restores);
  }

  shown(): Write[] {
    return this.all().filter((card) => !this.waitsForLost(card));
  }
}

/** The keys of the command's own record, and of those that it refers to. */
export function recordsBehind(command: Command): string[] {
  const references = referencesIn(recordTypeOf(command.type), command.body);
  return [recordKeyOf(command), ...references.map(({ to, id }) => recordKey(to, id))];
}
