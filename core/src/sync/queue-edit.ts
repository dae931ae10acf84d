import { LedgerBatch } from '../ledger/batch';
import type { Ledger } from '../ledger/ledger';
import { descendsFrom, withStamp } from '../records/history';
import { recordTypeOf, verbOf, type Command } from '../rules/commands';
import type { Records } from '../rules/context';
import { decide } from '../rules/decide';
import { historyOf } from '../rules/histories';
import { groupBy } from '../values/lists';
import type { ErrorBody } from '../values/refusal';
import { Cards } from './cards';
import { cardKeysOf } from './merge';
import { attemptOf, cardKeyOf, type Attempt, type Write } from './write';

export interface QueueState {
  /** What new writes are checked against. */
  ledger: Ledger;
  /** Every stored write that has a refusal. */
  held: readonly Write[];
  /** The waiting writes that `ledger` includes. */
  applied: readonly Write[];
  nextOrder: number;
  newKey(): string;
}

/** Collects changes to a queue. Storing `added` before dropping `removed` loses nothing, wherever a kill falls. */
export class QueueEdit {
  readonly added: Write[] = [];
  readonly removed: Write[];
  readonly cards: Cards;
  /** The ledger, with what has been sent here. */
  readonly records: Records;

  private readonly batch: LedgerBatch;
  private readonly heldByCard: Map<string, Write[]>;
  private readonly newKey: () => string;
  private nextOrder: number;

  constructor({ ledger, held, applied, nextOrder, newKey }: QueueState) {
    this.batch = new LedgerBatch(ledger);
    this.records = this.batch.records;
    this.cards = new Cards([...held, ...applied]);
    this.heldByCard = groupBy(held, (write) => cardKeysOf(write).find((key) => this.cards.get(key)) ?? '');
    // These were overruled whole, or overrule nothing any more.
    this.removed = [...(this.heldByCard.get('') ?? [])];
    this.newKey = newKey;
    this.nextOrder = nextOrder;
  }

  /** Throws a Refusal if the rules forbid one. With `inPlaceOf`, they take that write's turn. */
  send(commands: readonly Command[], { actedAt }: Attempt, inPlaceOf?: Write): void {
    for (const [index, asked] of commands.entries()) {
      const place = this.placeFor(inPlaceOf, index);
      const command = this.withJoinedHistory(asked, place.key);
      const changes = decide(command, this.records, { actedAt, revision: 0 });
      const attempt = attemptOf(command, actedAt, this.records, changes);
      this.added.push({ ...attempt, ...place });
      this.batch.apply(changes);
    }
  }

  /** Gives a waiting write another command. */
  rewrite(write: Write, command: Command): void {
    this.added.push({ ...write, command, ...this.placeFor(write), retries: write.retries });
    this.removed.push(write);
  }

  hold(attempt: Attempt, { code, message, fields }: ErrorBody): void {
    this.added.push({ ...attempt, ...this.placeFor(), refusal: { code, message, fields } });
  }

  /** Lists a waiting write as refused. */
  refuse(write: Write, { code, message, fields }: ErrorBody): void {
    this.added.push({ ...write, refusal: { code, message, fields } });
    this.removed.push(write);
  }

  /** Takes a card off the list. What was refused after the user last saw it stays. */
  close(card: Write): void {
    const key = cardKeyOf(card.command);
    this.removed.push(...(this.heldByCard.get(key) ?? []).filter(({ order }) => order <= card.order));
    this.cards.delete(card);
  }

  /** Moves what has been sent here ahead of a write that is waiting. */
  moveBefore({ order }: Write): void {
    const sent = this.added.filter((write) => !write.refusal);
    for (const [index, write] of sent.entries()) write.order = order - sent.length + index;
  }

  /** A lost version that is kept over another's edit is a new version, wherever it then arrives. */
  private withJoinedHistory(command: Command, stamp: string): Command {
    const { type, id, restores } = command;
    if (!restores || verbOf(type) !== 'update') return command;
    const theirs = historyOf(this.records, recordTypeOf(type), id);
    if (descendsFrom(restores.history, theirs)) return command;
    return { ...command, restores: { ...restores, history: withStamp(theirs + restores.history, stamp) } };
  }

  private placeFor(inPlaceOf?: Write, index: number = 0): Pick<Write, 'key' | 'order' | 'retries'> {
    if (!inPlaceOf) return { key: this.newKey(), order: this.nextOrder++, retries: undefined };
    // The key sorts after the original's, and is the same if a kill makes this happen twice.
    return {
      key: `${inPlaceOf.key}-${index}`,
      order: inPlaceOf.order,
      retries: (inPlaceOf.retries ?? 0) + 1,
    };
  }
}
