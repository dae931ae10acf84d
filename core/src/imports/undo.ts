import type { Ledger } from '../ledger/ledger';
import { recordTypeOf, type Command } from '../rules/commands';
import { findRecord } from '../rules/context';
import { commandFor } from '../sync/write';

export type Creation = Pick<Command, 'type' | 'id'>;

/** Deletes what an import made. A job that a later payout paid stays, and so does a type or company still in use. */
export function undoCommands(made: readonly Creation[], ledger: Ledger): Command[] {
  const ids = new Set(made.map(({ id }) => id));
  const staying = ledger.jobs
    .values()
    .filter(({ id, payoutId }) => !ids.has(id) || (payoutId && !ids.has(payoutId)));
  const kept = new Set(staying.flatMap((job) => [job.id, job.jobTypeId, job.companyId]));
  return made
    .filter(({ type, id }) => !kept.has(id) && findRecord(ledger, recordTypeOf(type), id))
    .map(({ type, id }) => commandFor(recordTypeOf(type), 'delete', id, {}))
    .reverse();
}
