import { applyChanges, emptyLedger, type Ledger } from '@tracker/core/ledger/ledger';
import { findChanged, type Changes } from '@tracker/core/records/changes';
import { COLLECTIONS, definitionOf } from '@tracker/core/records/collections';
import type { Profile } from '@tracker/core/records/profile';
import { recordTypeOf, type Command } from '@tracker/core/rules/commands';
import { findRecord } from '@tracker/core/rules/context';
import { decide } from '@tracker/core/rules/decide';
import type { Moment } from '@tracker/core/values/days';
import { Refusal, type ErrorBody } from '@tracker/core/values/refusal';
import { Mutex } from 'async-mutex';

import type { AccountStorage } from './account-storage';
import { Cache, type Snapshot } from './cache';
import { Queue, type Write } from './queue';
import type { AccountState } from './state';

export interface ReplicaOptions {
  storage: AccountStorage;
  profile: Profile;
  newId(): string;
  now(): Moment;
  publish(state: Partial<AccountState>): void;
  /** Called after each change to what is stored. */
  announce(): void;
}

// Above any revision that the server gives, so waiting edits count as the latest.
const WAITING_REVISION = 2 ** 48;

export function emptySnapshot(profile: Profile): Snapshot {
  return { ledger: emptyLedger(profile), cursor: null, progress: 0, isFirstLoad: true };
}

/** One account's records on this device: the confirmed snapshot, the queue, and the view made of both. */
export class Replica {
  confirmed: Snapshot;
  /** True while the device has had no room to store `confirmed`. */
  isCacheBehind = false;

  private readonly options: ReplicaOptions;
  private readonly cache: Cache;
  private readonly queue: Queue;
  private readonly mutex = new Mutex();
  private view: Ledger;
  private unsyncedIds = new Set<string>();

  constructor(options: ReplicaOptions) {
    this.options = options;
    this.cache = new Cache(options.storage.area('cache'), options.newId);
    this.queue = new Queue(options.storage.area('queue'));
    this.confirmed = emptySnapshot(options.profile);
    this.view = this.confirmed.ledger;
  }

  get waiting(): readonly Write[] {
    return this.queue.waiting;
  }

  /** Takes in whatever is stored and not yet in memory: everything at the start, later another tab's work. */
  refresh(): Promise<void> {
    // The queue first: a write leaves it only after the cache holds its effect.
    return this.mutex.runExclusive(async () => this.readCache(await this.queue.refresh()));
  }

  /** Checks a validated command against the rules, stores it, and only then shows it. */
  submit(command: Command): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // A frozen tab misses announcements, and must not number this write below another tab's earlier ones.
      if (await this.queue.refresh()) await this.readCache(true);
      const attempt = { command, actedAt: this.options.now(), order: this.queue.nextOrder() };
      const changes = this.decide(attempt);
      const type = recordTypeOf(command.type);
      const record = findChanged(changes, type, command.id) ?? findRecord(this.view, type, command.id);
      const title = record ? definitionOf(type).titleOf(record) : '';
      await this.queue.add({ ...attempt, key: this.options.newId(), title, record });
      this.unsyncedIds = new Set(this.unsyncedIds);
      this.overlay(changes);
      this.publish();
      this.options.announce();
    });
  }

  refuse(write: Write, refusal: ErrorBody): Promise<void> {
    return this.change(() => this.queue.refuse(write, refusal));
  }

  discard(write: Write): Promise<void> {
    return this.change(() => this.queue.remove([write]));
  }

  /** Moves to a newer snapshot, which holds the effects of the `delivered` writes. */
  confirm(snapshot: Snapshot, delivered: readonly Write[]): Promise<void> {
    return this.change(async () => {
      this.confirmed = snapshot;
      this.isCacheBehind = true;
      try {
        await this.cache.write(snapshot);
        this.isCacheBehind = false;
      } finally {
        // The server has them even if the cache had no room, and dropping them makes some.
        await this.queue.remove(delivered);
      }
    });
  }

  publish(): void {
    const { waiting, refused, unreadable } = this.queue;
    const { progress, isFirstLoad } = this.confirmed;
    const { view: ledger, unsyncedIds } = this;
    this.options.publish({ ledger, waiting, refused, unreadable, unsyncedIds, progress, isFirstLoad });
  }

  private async readCache(hasQueueChanged: boolean): Promise<void> {
    const snapshot = await this.cache.readIfChanged();
    if (snapshot) this.confirmed = snapshot;
    if (snapshot || hasQueueChanged) this.rebuildView();
  }

  private change(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() =>
      task().finally(() => {
        this.rebuildView();
        this.options.announce();
      }),
    );
  }

  private decide({ command, actedAt, order }: Pick<Write, 'command' | 'actedAt' | 'order'>): Changes {
    return decide(command, this.view, { actedAt, revision: WAITING_REVISION + order });
  }

  private overlay(changes: Changes): void {
    this.view = applyChanges(this.view, changes);
    for (const collection of COLLECTIONS) for (const { id } of changes[collection]) this.unsyncedIds.add(id);
  }

  private rebuildView(): void {
    this.view = this.confirmed.ledger;
    this.unsyncedIds = new Set();
    for (const write of this.queue.waiting) {
      try {
        this.overlay(this.decide(write));
      } catch (error) {
        // It was applied already, or another device got there first. The server has the last word.
        if (!(error instanceof Refusal)) throw error;
      }
    }
    this.publish();
  }
}
