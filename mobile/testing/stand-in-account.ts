import { randomUUID } from 'node:crypto';

import { cursorExpired, type ChangesPage } from '@tracker/core/api/protocol';
import { applyChanges, emptyLedger, type Ledger } from '@tracker/core/ledger/ledger';
import { changesOf, type Changes } from '@tracker/core/records/changes';
import { COLLECTIONS, type Collection } from '@tracker/core/records/collections';
import { recordKey } from '@tracker/core/records/history';
import type { Profile } from '@tracker/core/records/profile';
import { findAll } from '@tracker/core/rules/context';
import { decide } from '@tracker/core/rules/decide';
import { jobIdOfEntry } from '@tracker/core/rules/job-entries';
import { validateCommand } from '@tracker/core/rules/validation';
import type { TimedCommand } from '@tracker/core/testing/ledgers';
import { keyReused, refusedEarlier } from '@tracker/core/values/refusal';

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

  /** The stamp of the write that reached each value of the counter. */
  private stamps: string[] = ['', randomUUID()];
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
    const action = { actedAt, revision: this.sequence + 1, stamp: randomUUID() };
    const changes = decide(validateCommand(command), this.ledger, action);
    this.ledger = applyChanges(this.ledger, changes);
    for (const collection of COLLECTIONS) {
      for (const record of changes[collection]) this.log(collection, record.id, record);
      for (const id of changes.deleted[collection]) this.log(collection, id);
    }
    if (changes.profile) this.profileSequence = ++this.sequence;
    while (this.stamps.length <= this.sequence) this.stamps.push(action.stamp);
  }

  /** Gives the cursor after it. */
  receive(delivery: Delivery): string {
    const fingerprint = JSON.stringify(delivery.command);
    const earlier = this.receipts.get(delivery.key);
    if (earlier === fingerprint) return this.cursorAt(this.sequence);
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
    return this.cursorAt(this.sequence);
  }

  /** Takes a real server's cursor as the point that it has reached. */
  continueFrom(cursor: string): void {
    const [stamp = '', sequence] = cursor.split('.');
    this.sequence = Math.max(this.sequence, Number(sequence));
    this.stamps = Array<string>(this.sequence + 1).fill(stamp);
  }

  sequenceAt(cursor: string): number {
    const sequence = Number(cursor.split('.')[1]);
    if (cursor !== this.cursorAt(sequence)) throw cursorExpired();
    return sequence;
  }

  changesSince(cursor: string | null, pageSize: number): ChangesPage {
    const from = cursor ? this.sequenceAt(cursor) : 0;
    const rows = [...this.feed.values()].filter((row) => row.sequence > from);
    const [firstLeftOut] = rows.splice(pageSize);
    const reached = firstLeftOut ? firstLeftOut.sequence - 1 : this.sequence;
    const changes: Changes = changesOf(this.profileSequence > from ? { profile: this.ledger.profile } : {});
    for (const { collection, id, record } of rows) {
      if (record) (changes[collection] as object[]).push(record);
      else changes.deleted[collection].push(id);
      changes.tombstones.push(...findAll(this.ledger.tombstones, [recordKey(collection, id)]));
    }
    return {
      ...changes,
      next: this.cursorAt(reached),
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
      stamps: [...this.stamps],
      feed: new Map(this.feed),
      receipts: new Map(this.receipts),
      attempts: new Set(this.attempts),
    };
    return () => void Object.assign(this, copy);
  }

  private cursorAt(sequence: number): string {
    return `${this.stamps[sequence]}.${sequence}`;
  }

  private log(collection: Collection, id: string, record?: object): void {
    // The app asks for manual entries only, and works out the others from their jobs.
    if (jobIdOfEntry(id)) return;
    const key = `${collection}/${id}`;
    this.feed.delete(key);
    this.feed.set(key, { collection, id, record, sequence: ++this.sequence });
  }
}
