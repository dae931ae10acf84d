import { ENTRY_FIELDS, type Entry } from '../records/entry';
import { defaultsOf } from '../records/fields';
import type { Job } from '../records/job';
import { reimbursementOf } from './pay';

export const COMMISSION_CATEGORY = 'Commission';
export const MATERIALS_CATEGORY = 'Materials';

const BLANK_ENTRY = defaultsOf(ENTRY_FIELDS);
const ID_SUFFIX = /-(?:commission|materials|tip|reimbursement)$/;

/** The log entries that a job stands for. Their ids come from the job's, so none can be doubled. */
export function entriesOfJob(job: Job): Entry[] {
  const { id: jobId, completedDate: date, completedAt: createdAt } = job;
  if (date === null || createdAt === null) return [];
  const entry = (suffix: string, kind: Entry['kind'], category: string, amount: number): Entry => ({
    ...BLANK_ENTRY,
    id: `${jobId}-${suffix}`,
    date,
    kind,
    category,
    amount,
    source: 'job',
    jobId,
    createdAt,
  });
  const commission = entry('commission', 'income', COMMISSION_CATEGORY, job.commissionAmount);
  const others = [
    entry('materials', 'expense', MATERIALS_CATEGORY, job.materialCost),
    entry('tip', 'income', 'Tip', job.tip),
    entry('reimbursement', 'income', 'Reimbursement', reimbursementOf(job)),
  ];
  return [commission, ...others.filter(({ amount }) => amount > 0)];
}

export function jobIdOfEntry(entryId: string): string | undefined {
  return ID_SUFFIX.test(entryId) ? entryId.replace(ID_SUFFIX, '') : undefined;
}
