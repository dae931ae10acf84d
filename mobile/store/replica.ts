import { LedgerBatch } from '@tracker/core/ledger/batch';
import { applyChanges, type Ledger } from '@tracker/core/ledger/ledger';
import type { Profile } from '@tracker/core/records/profile';
import type { Command } from '@tracker/core/rules/commands';
import { decide } from '@tracker/core/rules/decide';
import { Cards } from '@tracker/core/sync/cards';
import { adjustLaterWrites } from '@tracker/core/sync/later-writes';
import { findLost } from '@tracker/core/sync/lost';
import {
  closeFinished,
  holdLost,
  holdNeededRecords,
  putBack,
  takeDelivered,
  takeRefusal,
} from '@tracker/core/sync/not-synced';
import { QueueEdit } from '@tracker/core/sync/queue-edit';
import { attemptOf, type Write } from '@tracker/core/sync/write';
import { inGroupsOf } from '@tracker/core/values/lists';
import { Refusal, type ErrorBody } from '@tracker/core/values/refusal';
import { Mutex } from 'async-mutex';

import type { DeviceParts } from './account';
import type { AccountStorage } from './account-storage';
import { Cache, emptySnapshot, type Snapshot } from './cache';
import { withPauses } from './pauses';
import { Queue } from './queue';
import type { AccountState } from './state';
import { actionOf, buildView, markUnsynced, type LedgerView } from './view';

export interface ReplicaOptions extends Pick<DeviceParts, 'otherTabs' | 'newId' | 'now' | 'pause'> {
  storage: AccountStorage;
  profile: Profile;
  publish(state: Partial<AccountState>): void;
}

const WRITES_STORED_AT_ONCE = 200;

/** One account's records on this device: the confirmed snapshot, the queue, and the view made of both. */
export class Replica {
  confirmed: Snapshot;
  /** True while the device has had no room to store `confirmed`. */
  isCacheBehind = false;

  private readonly options: ReplicaOptions;
  private readonly cache: Cache;
  private readonly queue: Queue;
  private readonly mutex = new Mutex();
  private view: LedgerView;

  constructor(options: ReplicaOptions) {
    this.options = options;
    this.cache = new Cache(options.storage.area('cache'), options.newId);
    this.queue = new Queue(options.storage.area('queue'));
    this.confirmed = emptySnapshot(options.profile);
    this.view = { ledger: this.confirmed.ledger, unsyncedIds: new Set() };
  }

  get waiting(): readonly Write[] {
    return this.queue.waiting;
  }

  /** Takes in whatever is stored and not yet in memory: everything at the start, later another tab's work. */
  refresh(): Promise<void> {
    return this.mutex.runExclusive(() => this.readStored());
  }

  /** Checks a validated command against the rules, stores it, and only then shows it. */
  submit(command: Command): Promise<void> {
    const { otherTabs, now, newId } = this.options;
    return this.mutex.runExclusive(async () => {
      // A frozen tab misses announcements, and must not number this write below another tab's earlier ones.
      if (otherTabs.haveNews()) await this.readStored();
      const { ledger, unsyncedIds } = this.view;
      const [actedAt, order] = [now(), this.queue.nextOrder];
      const changes = decide(command, ledger, actionOf({ actedAt, order }));
      await this.queue.append({ ...attemptOf(command, actedAt, ledger, changes), key: newId(), order });
      markUnsynced(unsyncedIds, changes);
      this.view = { ledger: applyChanges(ledger, changes), unsyncedIds };
      this.publish();
      otherTabs.announce();
    });
  }

  /** Like `submit` for thousands. It passes over those that the rules refuse, and gives their refusals. */
  submitAll(commands: readonly Command[], onProgress?: (share: number) => void): Promise<Refusal[]> {
    const { otherTabs, now, newId } = this.options;
    return this.mutex.runExclusive(async () => {
      await this.readStored();
      const { ledger, unsyncedIds } = this.view;
      const [batch, actedAt, keyPrefix] = [new LedgerBatch(ledger), now(), newId()];
      const refusals: Refusal[] = [];
      const groups = inGroupsOf(commands, WRITES_STORED_AT_ONCE);
      for (const [index, group] of groups.entries()) {
        const writes: Write[] = [];
        for (const command of group) {
          const order = this.queue.nextOrder + writes.length;
          try {
            const changes = decide(command, batch.records, actionOf({ actedAt, order }));
            writes.push({
              ...attemptOf(command, actedAt, batch.records, changes),
              key: `${keyPrefix}.${order}`,
              order,
            });
            batch.apply(changes);
            markUnsynced(unsyncedIds, changes);
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            refusals.push(error);
          }
        }
        await this.queue.appendAll(writes).catch(async (failure: unknown) => {
          await this.rebuildView();
          throw failure;
        });
        onProgress?.((index + 1) / groups.length);
      }
      this.view = { ledger: batch.toLedger(), unsyncedIds };
      this.publish();
      otherTabs.announce();
      return refusals;
    });
  }

  /** For what the user decides under "Not synced". */
  editQueue(plan: (edit: QueueEdit) => void): Promise<void> {
    return this.change(() => this.edit(this.view.ledger, plan, this.waiting));
  }

  /** The waiting writes were made on top of what was lost, so it goes ahead of them. */
  putBack(): Promise<void> {
    return this.change(() =>
      this.edit(this.confirmed.ledger, async (edit) => {
        await withPauses(putBack(edit), this.options.pause);
        if (this.waiting[0]) edit.moveBefore(this.waiting[0]);
      }),
    );
  }

  /** Call once the feed has been read to its end, so that the cause is in the records. */
  refuse(write: Write, refusal: ErrorBody): Promise<void> {
    return this.change(async () => {
      const [first, ...later] = this.waiting;
      // What has been put back ahead of it meanwhile may be just what it lacked.
      if (first !== write) return;
      await this.edit(this.confirmed.ledger, (edit) => adjustLaterWrites(edit, write, later));
      await this.edit(this.confirmed.ledger, (edit) => takeRefusal(edit, write, refusal, later));
      await this.edit(this.confirmed.ledger, closeFinished);
    });
  }

  /** Moves to a newer snapshot, which holds the effects of the `delivered` writes. */
  confirm(snapshot: Snapshot, delivered: readonly Write[]): Promise<void> {
    return this.change(async () => {
      if (snapshot.ledger.tombstones !== this.confirmed.ledger.tombstones) {
        const sent = new Set(delivered);
        const unsent = this.waiting.filter((write) => !sent.has(write));
        await this.edit(snapshot.ledger, (edit) =>
          holdNeededRecords(edit, unsent, this.view.ledger, this.options.now()),
        );
      }
      try {
        await this.store(snapshot);
      } finally {
        // The server has them even if the cache had no room, and dropping them makes some.
        await this.edit(snapshot.ledger, (edit) => takeDelivered(edit, delivered));
      }
      if (snapshot.progress === 1) await this.edit(snapshot.ledger, closeFinished);
    });
  }

  /** Takes the records of a server that has lost some. What only this copy holds is listed before it goes. */
  takeLoss(snapshot: Snapshot): Promise<void> {
    return this.change(async () => {
      const lost = findLost(this.confirmed.ledger, snapshot.ledger, this.options.now());
      await this.edit(snapshot.ledger, (edit) => holdLost(edit, lost));
      await this.store(snapshot);
    });
  }

  publish(): void {
    const { waiting, held, unreadable } = this.queue;
    const { isFirstLoad, lastSeen } = this.confirmed;
    const progress = lastSeen && !isFirstLoad ? 1 : this.confirmed.progress;
    const refused = held.length > 0 ? new Cards([...held, ...waiting]).shown() : held;
    this.options.publish({ ...this.view, waiting, refused, unreadable, progress, isFirstLoad });
  }

  private async edit(
    ledger: Ledger,
    plan: (edit: QueueEdit) => Promise<void> | void,
    applied: readonly Write[] = [],
  ): Promise<void> {
    const { held, nextOrder } = this.queue;
    const edit = new QueueEdit({ ledger, held, applied, nextOrder, newKey: this.options.newId });
    await plan(edit);
    return this.queue.apply(edit);
  }

  private async store(snapshot: Snapshot): Promise<void> {
    this.confirmed = snapshot;
    this.isCacheBehind = true;
    await this.cache.write(snapshot);
    this.isCacheBehind = false;
  }

  private async readStored(): Promise<void> {
    // The queue first: a write leaves it only after the cache holds its effect.
    const hasQueueChanged = await this.queue.refresh();
    const snapshot = await this.cache.readIfChanged();
    if (snapshot) this.confirmed = snapshot;
    if (snapshot || hasQueueChanged) await this.rebuildView();
  }

  private change(task: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() =>
      task().finally(async () => {
        await this.rebuildView();
        this.options.otherTabs.announce();
      }),
    );
  }

  private async rebuildView(): Promise<void> {
    this.view = await buildView(this.confirmed.ledger, this.waiting, this.options.pause);
    this.publish();
  }
}
