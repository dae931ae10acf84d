import { ERROR_CODES, type ChangesPage } from '@tracker/core/api/protocol';
import { applyChanges, emptyLedger, type Ledger } from '@tracker/core/ledger/ledger';
import { changesOf, type Changes } from '@tracker/core/records/changes';
import { COLLECTIONS, type Collection } from '@tracker/core/records/collections';
import type { Profile } from '@tracker/core/records/profile';
import { decide } from '@tracker/core/rules/decide';
import { jobIdOfEntry } from '@tracker/core/rules/job-entries';
import { validateCommand } from '@tracker/core/rules/validation';
import type { TimedCommand } from '@tracker/core/testing/ledgers';
import { keyReused, Refusal, refusedEarlier } from '@tracker/core/values/refusal';

import type { Delivery } from '../services/api';

interface FeedRow {
  collection: Collection;
  id: string;
  sequence: number;
  /** Absent once deleted. */
  record?: object;
}

/** One account on the stand-in: its ledger, its idempotency keys and its change feed. */
export class StandInAccount {
  ledger: Ledger;
  password: string;

  private epoch = 1;
  private sequence = 1;
  private profileSequence = 1;
  /** Each record's last change, oldest first. */
  private feed = new Map<string, FeedRow>();
  private receipts = new Map<string, string>();
  private attempts = new Set<string>();

  constructor(profile: Profile, password: string) {
    this.ledger = emptyLedger(profile);
    this.password = password;
  }

  /** Runs a command at once, as if another device had sent it. */
  apply({ command, actedAt }: TimedCommand): void {
    const action = { actedAt, revision: this.sequence + 1 };
    const changes = decide(validateCommand(command), this.ledger, action);
    this.ledger = applyChanges(this.ledger, changes);
    for (const collection of COLLECTIONS) {
      for (const record of changes[collection]) this.log(collection, record.id, record);
      for (const id of changes.deleted[collection]) this.log(collection, id);
    }
    if (changes.profile) this.profileSequence = ++this.sequence;
  }

  receive(delivery: Delivery): void {
    const fingerprint = JSON.stringify(delivery.command);
    const earlier = this.receipts.get(delivery.key);
    if (earlier === fingerprint) return;
    if (earlier) throw keyReused();
    const { command, actedAt, key } = delivery;
    const attempt = key + fingerprint;
    const wasRefused = this.attempts.has(attempt);
    this.attempts.add(attempt);
    if (wasRefused) {
      decide(validateCommand(command), this.ledger, { actedAt, revision: 0 });
      throw refusedEarlier();
    }
    this.apply(delivery);
    this.receipts.set(delivery.key, fingerprint);
  }

  changesSince(cursor: string | null, pageSize: number): ChangesPage {
    const [epoch, from = 0] = cursor?.split('.').map(Number) ?? [this.epoch];
    if (epoch !== this.epoch) {
      const message = "The server's data was restored from a backup. Load it again from the start";
      throw new Refusal(410, { code: ERROR_CODES.cursorExpired, message });
    }
    const rows = [...this.feed.values()].filter((row) => row.sequence > from);
    const [firstLeftOut] = rows.splice(pageSize);
    const reached = firstLeftOut ? firstLeftOut.sequence - 1 : this.sequence;
    const changes: Changes = changesOf(this.profileSequence > from ? { profile: this.ledger.profile } : {});
    for (const { collection, id, record } of rows) {
      if (record) (changes[collection] as object[]).push(record);
      else changes.deleted[collection].push(id);
    }
    return {
      ...changes,
      next: `${epoch}.${reached}`,
      more: !!firstLeftOut,
      progress: reached / this.sequence,
    };
  }

  /** Gives the function that restores it. */
  backUp(): () => void {
    const { ledger, sequence, profileSequence } = this;
    const copy = {
      ledger,
      sequence,
      profileSequence,
      feed: new Map(this.feed),
      receipts: new Map(this.receipts),
      attempts: new Set(this.attempts),
    };
    return () => void Object.assign(this, copy, { epoch: this.epoch + 1 });
  }

  private log(collection: Collection, id: string, record?: object): void {
    // The app asks for manual entries only, and works out the others from their jobs.
    if (jobIdOfEntry(id)) return;
    const key = `${collection}/${id}`;
    this.feed.delete(key);
    this.feed.set(key, { collection, id, record, sequence: ++this.sequence });
  }
}
