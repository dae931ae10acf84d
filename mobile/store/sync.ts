import { ERROR_CODES, type ChangesPage } from '@tracker/core/api/protocol';
import { applyChanges } from '@tracker/core/ledger/ledger';
import { countChanges } from '@tracker/core/records/changes';
import { Refusal } from '@tracker/core/values/refusal';

import { Unreachable, type Api } from '../services/api';
import type { OtherTabs } from '../services/ports';
import { StorageFailure } from './account-storage';
import type { Write } from './queue';
import { emptySnapshot, type Replica } from './replica';
import type { SyncError } from './state';

export interface SyncOptions {
  api: Api;
  token: string;
  replica: Replica;
  otherTabs: OtherTabs;
  report(syncError: SyncError | null): void;
  onExpired(): Promise<void>;
}

// The feed is read after this many writes, so a long queue is seen to shrink.
const WRITES_PER_ROUND = 200;

function isExpiry(error: unknown): boolean {
  return error instanceof Refusal && error.status === 401;
}

function isFinal(error: unknown): error is Refusal {
  return error instanceof Refusal && error.status < 500 && ![401, 408, 429].includes(error.status);
}

function syncErrorOf(error: unknown): SyncError {
  if (error instanceof Unreachable) return error.timedOut ? 'timeout' : 'offline';
  return error instanceof StorageFailure ? 'storage' : 'server';
}

/** Sends the queue in order, then reads the change feed. A write leaves the queue only after both. */
export class Sync {
  private readonly options: SyncOptions;
  /** Accepted by the server, but not yet seen in the feed. Forgetting one costs only a harmless resend. */
  private readonly delivered = new Set<string>();
  private running: Promise<void> | null = null;
  private restarts = 0;
  private isWanted = false;
  private isStopped = false;

  constructor(options: SyncOptions) {
    this.options = options;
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
        this.options.report(null);
      } catch (error) {
        if (isExpiry(error)) await this.options.onExpired().catch(() => this.options.report('storage'));
        else this.options.report(syncErrorOf(error));
      }
    } while (this.isWanted && !this.isStopped);
    this.running = null;
  }

  private async round(): Promise<void> {
    await this.options.replica.refresh();
    try {
      await this.push();
    } catch (error) {
      // A server that can't take a write may still have news, and settling writes frees a full device.
      if (!(error instanceof Unreachable) && !isExpiry(error)) await this.pull();
      throw error;
    }
    await this.pull();
  }

  private async push(): Promise<void> {
    const { api, token, replica } = this.options;
    const { restarts } = this;
    const unsent = replica.waiting.filter((write) => !this.delivered.has(write.key));
    for (const write of unsent.slice(0, WRITES_PER_ROUND)) {
      if (this.isStopped || this.restarts !== restarts) return;
      try {
        await api.send(token, write);
        this.delivered.add(write.key);
      } catch (error) {
        if (!isFinal(error)) throw error;
        if (isAlreadyDone(write, error)) await this.settleNow(write);
        else await replica.refuse(write, error);
      }
    }
    if (unsent.length > WRITES_PER_ROUND) this.isWanted = true;
  }

  /** The server keeps no key for a write that did nothing, so resending it after later ones could undo them. */
  private async settleNow(write: Write): Promise<void> {
    this.delivered.add(write.key);
    try {
      await this.pull();
    } catch (error) {
      if (this.options.replica.waiting.includes(write)) throw error;
    } finally {
      this.delivered.delete(write.key);
    }
  }

  private async pull(): Promise<void> {
    const { api, token, replica } = this.options;
    let storageFailure: unknown;
    let page: ChangesPage;
    do {
      if (this.isStopped) return;
      const before = replica.confirmed;
      try {
        page = await api.changes(token, before.cursor);
      } catch (error) {
        if (error instanceof Refusal && error.code === ERROR_CODES.cursorExpired) return this.startOver();
        throw error;
      }
      const settled = page.more ? [] : replica.waiting.filter((write) => this.delivered.has(write.key));
      const progress = page.more ? Math.min(page.progress, 0.99) : 1;
      const isNews = countChanges(page) > 0 || page.next !== before.cursor || progress !== before.progress;
      if (!isNews && settled.length === 0 && !replica.isCacheBehind) break;
      const ledger = applyChanges(before.ledger, page);
      const snapshot = { ledger, cursor: page.next, progress, isFirstLoad: before.isFirstLoad && page.more };
      // A full device can still show the account, from memory.
      await replica.confirm(snapshot, settled).catch((failure: unknown) => (storageFailure = failure));
    } while (page.more);
    this.delivered.clear();
    if (storageFailure) throw storageFailure;
  }

  /** The server was restored from a backup, which may lack even the writes that it has just accepted. */
  private async startOver(): Promise<void> {
    const { replica } = this.options;
    this.delivered.clear();
    this.restarts += 1;
    this.isWanted = true;
    await replica.confirm(emptySnapshot(replica.confirmed.ledger.profile), []);
  }
}

/** Another device deleted or reverted the same record: the user has what they asked for. */
function isAlreadyDone({ command }: Write, refusal: Refusal): boolean {
  return command.type.endsWith('.delete') ? refusal.code === 'not_found' : refusal.code === 'job_not_paid';
}
