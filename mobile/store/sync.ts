import { ERROR_CODES } from '@tracker/core/api/protocol';
import type { Write } from '@tracker/core/sync/write';
import { LIMITS } from '@tracker/core/values/limits';
import { Refusal, type SignOutReason } from '@tracker/core/values/refusal';

import { Unreachable } from '../services/api';
import type { DeviceParts } from './account';
import { StorageFailure } from './account-storage';
import { emptySnapshot, type Snapshot } from './cache';
import { Feed } from './feed';
import { Pace } from './pace';
import type { Replica } from './replica';
import type { AccountState, SyncError } from './state';

export interface SyncOptions extends Pick<DeviceParts, 'api' | 'otherTabs' | 'now'> {
  token: string;
  replica: Replica;
  publish(state: Pick<AccountState, 'syncError' | 'stuck'>): void;
  onSignedOut(reason?: SignOutReason): Promise<void>;
}

// The feed is read after this many writes, or a third of a longer queue, so that it is seen to shrink.
const WRITES_PER_ROUND = 200;
const FAILURES_UNTIL_STUCK = 3;

export function isSignedOut(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status === 401;
}

function isHistoryLost(error: unknown): boolean {
  return error instanceof Refusal && error.code === ERROR_CODES.cursorExpired;
}

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && ![401, 408, 410, 429].includes(error.status);
}

function isServerFault(error: unknown): boolean {
  return error instanceof Refusal && error.status === 500;
}

function syncErrorOf(error: unknown): SyncError {
  if (error instanceof Unreachable) return error.timedOut ? 'timeout' : 'offline';
  return error instanceof StorageFailure ? 'storage' : 'server';
}

/** Sends the queue in order, then reads the change feed. A write leaves the queue only after both. */
export class Sync {
  private readonly options: SyncOptions;
  private readonly feed: Feed;
  private readonly pace: Pace;
  /** Accepted by the server, but not yet seen in the feed. Forgetting one costs only a harmless resend. */
  private readonly delivered = new Set<string>();
  /** Where the server stood after the last of those. Each call checks that it hasn't gone back since. */
  private deliveredCursor?: string;
  /** After the server has lost data: a reading of the feed from its start, which will replace `copy` once it is whole. */
  private reloading?: { copy: Snapshot; fresh: Snapshot };
  private failing?: { write: Write; times: number };
  private running: Promise<void> | null = null;
  private isWanted = false;
  private isStopped = false;

  constructor(options: SyncOptions) {
    this.options = options;
    this.feed = new Feed(options);
    this.pace = new Pace(LIMITS.writesInBatch, options.now);
  }

  /** Never fails: what goes wrong is reported. A call during a sync makes it go round once more. */
  run(): Promise<void> {
    this.isWanted = true;
    this.running ??= this.loop();
    return this.running;
  }

  stop(): void {
    this.isStopped = true;
  }

  private async loop(): Promise<void> {
    do {
      this.isWanted = false;
      try {
        await this.options.otherTabs.exclusive(() => this.round());
        this.report(null);
      } catch (error) {
        if (isSignedOut(error))
          await this.options.onSignedOut(error.reason).catch(() => this.report('storage'));
        else this.report(syncErrorOf(error));
      }
    } while (this.isWanted && !this.isStopped);
    this.running = null;
  }

  private report(syncError: SyncError | null): void {
    const { write, times = 0 } = this.failing ?? {};
    const isStuck = write && times >= FAILURES_UNTIL_STUCK && this.options.replica.waiting.includes(write);
    this.options.publish({ syncError, stuck: isStuck ? write : null });
  }

  private async round(): Promise<void> {
    const { replica } = this.options;
    await replica.refresh();
    try {
      if (this.reloading?.copy === replica.confirmed) await this.reload(this.reloading);
      this.reloading = undefined;
      await this.exchange();
    } catch (error) {
      if (!isHistoryLost(error)) throw error;
      // The server may lack even the writes that it has just accepted.
      this.forgetDeliveries();
      this.reloading = { copy: replica.confirmed, fresh: emptySnapshot(replica.confirmed.ledger.profile) };
      this.isWanted = true;
    }
  }

  private async exchange(): Promise<void> {
    try {
      await this.push();
    } catch (error) {
      // A server that can't take a write may still have news, and settling writes frees a full device.
      if (!(error instanceof Unreachable) && !isSignedOut(error)) await this.pull();
      throw error;
    }
    await this.pull();
  }

  private async push(): Promise<void> {
    const { replica } = this.options;
    const most = Math.max(WRITES_PER_ROUND, replica.waiting.length / 3);
    let isNextAlone = false;
    for (let sent = 0; !this.isStopped;) {
      const writes = replica.waiting.filter(({ key }) => !this.delivered.has(key)).slice(0, this.pace.size);
      const [write] = writes;
      if (!write) return;
      if (sent >= most) return void (this.isWanted = true);
      if (writes.length > 1 && !isNextAlone) {
        const accepted = await this.sendBatch(writes);
        sent += accepted;
        // Only an answer to the write alone is held against it.
        isNextAlone = accepted < writes.length;
        continue;
      }
      sent += 1;
      isNextAlone = false;
      const refusal = await this.send(write);
      if (!refusal) continue;
      await this.pull();
      await replica.refuse(write, refusal);
    }
  }

  private get lastSeen(): string | undefined {
    const { lastSeen, cursor } = this.options.replica.confirmed;
    return this.deliveredCursor ?? lastSeen ?? cursor ?? undefined;
  }

  /** Gives how many of them the server is known to have taken. */
  private async sendBatch(writes: readonly Write[]): Promise<number> {
    const { api, token } = this.options;
    try {
      const { accepted, cursor } = await this.pace.time(() => api.sendBatch(token, writes, this.lastSeen));
      this.deliveredCursor = cursor;
      for (const { key } of writes.slice(0, accepted)) this.delivered.add(key);
      return accepted;
    } catch (error) {
      // Not only after a timeout: a proxy that refuses a large body looks like no connection.
      this.pace.shrink(writes.length);
      if (isFinal(error) || isServerFault(error)) return 0;
      throw error;
    }
  }

  private async send(write: Write): Promise<Refusal | undefined> {
    const { api, token } = this.options;
    try {
      this.deliveredCursor = await this.pace.time(() => api.send(token, write, this.lastSeen));
      this.delivered.add(write.key);
      return undefined;
    } catch (error) {
      if (isServerFault(error)) {
        this.failing = { write, times: this.failing?.write === write ? this.failing.times + 1 : 1 };
      }
      if (isFinal(error)) return error;
      throw error;
    }
  }

  private async pull(): Promise<void> {
    const { replica } = this.options;
    let storageFailure: unknown;
    do {
      if (this.isStopped) return;
      const before = replica.confirmed;
      const snapshot = await this.feed.advance(before, this.deliveredCursor);
      const settled =
        snapshot.progress < 1 ? [] : replica.waiting.filter(({ key }) => this.delivered.has(key));
      if (snapshot === before && settled.length === 0 && !replica.isCacheBehind) break;
      // A full device can still show the account, from memory.
      await replica.confirm(snapshot, settled).catch((failure: unknown) => {
        if (replica.confirmed === before) throw failure;
        storageFailure = failure;
      });
    } while (replica.confirmed.progress < 1);
    this.forgetDeliveries();
    if (storageFailure) throw storageFailure;
  }

  /** The screens show the device's copy meanwhile. */
  private async reload(reloading: NonNullable<Sync['reloading']>): Promise<void> {
    const { replica } = this.options;
    while (reloading.fresh.progress < 1) reloading.fresh = await this.feed.advance(reloading.fresh);
    if (replica.confirmed === reloading.copy) await replica.takeLoss(reloading.fresh);
  }

  private forgetDeliveries(): void {
    this.delivered.clear();
    this.deliveredCursor = undefined;
  }
}
