import type { RecordLists } from '../src/records/changes';
import type { Job } from '../src/records/job';

/** Everything that is wrong with an account's records. Worked out apart from the rules, to check them. */
export function brokenInvariants({ jobTypes, jobs, entries, payouts }: RecordLists): string[] {
  const broken: string[] = [];
  const check = (holds: boolean, what: string): void => {
    if (!holds) broken.push(what);
  };
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  const logged = new Map<string | null, string[]>();
  for (const { jobId, kind, category, amount, date } of entries) {
    if (jobId) logged.set(jobId, [...(logged.get(jobId) ?? []), `${kind} ${category} ${amount} ${date}`]);
    check(jobId === null || jobsById.has(jobId), `an entry outlived job ${jobId}`);
  }

  for (const job of jobs) {
    const isCompleted = job.status === 'completed';
    const base = job.total - (job.commissionBasis === 'profit' ? job.materialCost + job.otherCost : 0);
    const exact = (BigInt(Math.max(base, 0)) * BigInt(Math.round(job.commissionRate * 100)) + 5000n) / 10000n;
    const due = [
      ...(isCompleted && job.materialCost > 0 ? [`expense Materials ${job.materialCost}`] : []),
      ...(isCompleted ? [`income Commission ${job.commissionAmount}`] : []),
    ].map((line) => `${line} ${job.completedDate}`);
    check(job.commissionAmount === Number(exact), `job ${job.id} has the wrong commission`);
    check(String(logged.get(job.id)?.sort() ?? []) === String(due), `job ${job.id} has the wrong entries`);
    check(isCompleted === (job.payoutStatus !== 'none'), `job ${job.id} has the wrong payout status`);
    check(isCompleted === (job.completedDate !== null), `job ${job.id} has the wrong completion date`);
    check((job.payoutStatus === 'paid') === (job.payoutId !== null), `job ${job.id} has the wrong payout`);
    check(!job.jobTypeId || jobTypes.some(({ id }) => id === job.jobTypeId), `job ${job.id} lost its type`);
  }

  const commission = (some: Job[]): number => some.reduce((sum, job) => sum + job.commissionAmount, 0);
  for (const payout of payouts) {
    const held = jobs.filter((job) => job.payoutId === payout.id);
    const heldIds = held.map((job) => job.id).sort();
    check(held.length > 0, `payout ${payout.id} is empty`);
    check(String(heldIds) === String([...payout.jobIds].sort()), `payout ${payout.id} lists the wrong jobs`);
    check(payout.amount === commission(held), `payout ${payout.id} is not the sum of its jobs`);
  }

  const earned = commission(jobs.filter((job) => job.status === 'completed'));
  const pending = commission(jobs.filter((job) => job.payoutStatus === 'pending'));
  const paid = payouts.reduce((sum, payout) => sum + payout.amount, 0);
  check(earned === pending + paid, `earned ${earned} is not pending ${pending} plus paid ${paid}`);
  return broken;
}
