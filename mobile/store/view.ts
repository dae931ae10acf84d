import { LedgerBatch } from '@tracker/core/ledger/batch';
import type { Ledger } from '@tracker/core/ledger/ledger';
import type { Changes } from '@tracker/core/records/changes';
import { COLLECTIONS } from '@tracker/core/records/collections';
import type { Action } from '@tracker/core/rules/context';
import { decide } from '@tracker/core/rules/decide';
import { relinked } from '@tracker/core/sync/relink';
import type { Write } from '@tracker/core/sync/write';
import { Refusal } from '@tracker/core/values/refusal';

import { withPauses } from './pauses';

/** What the screens show: the confirmed records with the waiting writes applied on top. */
export interface LedgerView {
  ledger: Ledger;
  /** Records that a waiting write has touched. */
  unsyncedIds: Set<string>;
}

// Above any revision that the server gives, so waiting edits count as the latest.
const WAITING_REVISION = 2 ** 48;

export function actionOf({ actedAt, order }: Pick<Write, 'actedAt' | 'order'>): Action {
  return { actedAt, revision: WAITING_REVISION + order };
}

export function markUnsynced(unsyncedIds: Set<string>, changes: Changes): void {
  for (const collection of COLLECTIONS) for (const { id } of changes[collection]) unsyncedIds.add(id);
}

export async function buildView(
  confirmed: Ledger,
  waiting: readonly Write[],
  pause: () => Promise<void>,
): Promise<LedgerView> {
  const unsyncedIds = new Set<string>();
  if (waiting.length === 0) return { ledger: confirmed, unsyncedIds };
  const batch = new LedgerBatch(confirmed);
  await withPauses(waiting, pause, (write) => {
    try {
      const changes = decide(relinked(write, batch.records), batch.records, actionOf(write));
      batch.apply(changes);
      markUnsynced(unsyncedIds, changes);
    } catch (error) {
      // It was applied already, or another device got there first. The server has the last word.
      if (!(error instanceof Refusal)) throw error;
    }
  });
  return { ledger: batch.toLedger(), unsyncedIds };
}
