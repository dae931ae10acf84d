import { closeCards, isLost, resend, setAside } from '@tracker/core/sync/not-synced';
import type { QueueEdit } from '@tracker/core/sync/queue-edit';
import { review } from '@tracker/core/sync/review';
import type { Write } from '@tracker/core/sync/write';
import type { Random } from '@tracker/core/testing/random';
import { randomCommand } from '@tracker/core/testing/random-command';
import { Refusal } from '@tracker/core/values/refusal';

import { StorageFailure } from '../../../mobile/store/account-storage';
import type { TestPhone } from '../../../mobile/testing/test-phone';
import type { SavedValues } from './saved-values';

/** What the person at a phone does: saves things, and now and then looks at "Not synced". */
export class User {
  /** The writes that the app called saved, in order. */
  readonly saved: Write[] = [];
  /** A delayed request may still deliver one of these, after later writes. */
  readonly setAsideKeys = new Set<string>();

  constructor(
    readonly phone: TestPhone,
    private readonly random: Random,
    private readonly values: SavedValues,
    private readonly count: (event: string) => void,
  ) {}

  get hasLostWork(): boolean {
    return this.phone.state.refused.some(({ command }) => command.restores);
  }

  async save(): Promise<void> {
    const { phone } = this;
    const before = phone.state;
    const command = randomCommand(this.random, before.ledger, phone.clock.slice(0, 10));
    if (!(await this.attempt(() => phone.save(command)))) return;
    const write = phone.state.waiting.at(-1);
    if (write?.command.id !== command.id) throw new Error('A saved write is not last in the queue');
    this.values.save(write, before.ledger, [...this.saved, ...before.refused]);
    this.saved.push(write);
  }

  async reviewNotSynced(): Promise<void> {
    const { phone, random, values } = this;
    const { refused, stuck, ledger } = phone.state;
    const choose = async (choice: string, plan: (edit: QueueEdit) => void): Promise<void> => {
      this.count(choice);
      await this.attempt(() => phone.editQueue(plan));
    };
    if (stuck) this.setAsideKeys.add(stuck.key);
    if (stuck) return choose('writes set aside', (edit) => setAside(edit, stuck));
    if (refused.some(isLost)) {
      this.count('put back');
      return phone.putBack();
    }
    if (refused.length === 0) return;
    const card = random.pick(refused);
    const { state, commands, refusal } = review(card, ledger);
    this.count(`cards ${state}`);
    if (refusal || random.chance(0.4)) {
      values.discard(card);
      return choose('cards discarded', (edit) => closeCards(edit, [card]));
    }
    for (const command of commands) values.replace(command, ledger);
    return choose('cards sent again', (edit) => resend(edit, card, commands));
  }

  private async attempt(action: () => Promise<void>): Promise<boolean> {
    try {
      await action();
      return true;
    } catch (error) {
      if (error instanceof StorageFailure) this.count('saves on a full device');
      else if (!(error instanceof Refusal)) throw error;
      return false;
    }
  }
}
