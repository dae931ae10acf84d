import { ADJUSTMENT_FIELDS, type Adjustment } from '../records/adjustment';
import { changesOf, type Changes } from '../records/changes';
import { defaultsOf } from '../records/fields';
import { LIMITS } from '../values/limits';
import { patched } from '../values/objects';
import type { Command } from './commands';
import {
  nowOf,
  requireRecord,
  requireReferences,
  requireRoom,
  requireUnpaid,
  todayOf,
  type Action,
  type Records,
} from './context';

export const LOCKED_ONCE_PAID = ['kind', 'amount', 'companyId'] as const;

export function createAdjustment(
  { id, body }: Command<'adjustment.create'>,
  records: Records,
  action: Action,
): Changes {
  requireRoom(records.adjustments, LIMITS.adjustments, 'adjustments');
  requireReferences(records, 'adjustments', body);
  const companyId = records.jobs.get(body.jobId ?? '')?.companyId ?? null;
  const blank: Adjustment = {
    ...defaultsOf(ADJUSTMENT_FIELDS),
    id,
    date: todayOf(action),
    companyId,
    createdAt: nowOf(action),
  };
  return changesOf({ adjustments: [patched(blank, body)] });
}

export function updateAdjustment({ id, body }: Command<'adjustment.update'>, records: Records): Changes {
  const before = requireRecord(records, 'adjustments', id);
  requireReferences(records, 'adjustments', body);
  const adjustment = patched(before, body);
  if (LOCKED_ONCE_PAID.some((name) => adjustment[name] !== before[name])) requireUnpaid(before);
  return changesOf({ adjustments: [adjustment] });
}

export function deleteAdjustment({ id }: Command<'adjustment.delete'>, records: Records): Changes {
  requireUnpaid(requireRecord(records, 'adjustments', id));
  return changesOf({}, { adjustments: [id] });
}
