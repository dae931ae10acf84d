import type { Collection, Job, RecordOf } from '@tracker/core/records';
import type { Facts, Needs } from '@tracker/core/rules/facts';

import { profileOf } from '../accounts/accounts';
import type { AccountRow, Db } from '../database/tables';
import { allJobTypes, findRecords, recordsIn, rowsOf } from './records';

export async function readFacts(db: Db, account: AccountRow, needs: Needs): Promise<Facts> {
  const find = <C extends Collection>(collection: C, id: string | null | undefined): Promise<RecordOf[C][]> =>
    findRecords(db, account.id, collection, id ? [id] : []);

  const jobs = needs.jobs ? await findJobs(db, account.id, needs.jobs) : [];
  const [payout] = await find('payouts', needs.payout === 'ofJob' ? jobs[0]?.payoutId : needs.payout?.id);
  const [entry] = await find('entries', needs.entry?.id);
  const jobTypes = await (needs.jobTypes === 'all'
    ? allJobTypes(db, account.id)
    : find('jobTypes', needs.jobTypes?.id));
  const counts = { jobs: account.job_count, manualEntries: account.manual_entry_count };
  return { profile: profileOf(account), counts, jobs, jobTypes, entry, payout };
}

async function findJobs(db: Db, accountId: string, wanted: NonNullable<Needs['jobs']>): Promise<Job[]> {
  if ('ids' in wanted) return findRecords(db, accountId, 'jobs', wanted.ids);
  if ('payoutId' in wanted) {
    const [payout] = await findRecords(db, accountId, 'payouts', [wanted.payoutId]);
    return findRecords(db, accountId, 'jobs', payout?.jobIds ?? []);
  }
  // Only a job that still exists has a type.
  const typed = rowsOf(db, accountId).where('job_type_id', '=', wanted.jobTypeId).select('body');
  return recordsIn<'jobs'>(await typed.$narrowType<{ body: string }>().execute());
}
