import type { Job } from '../records/job';
import type { JobType } from '../records/job-type';
import type { Profile } from '../records/profile';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';

export type JobAmounts = Pick<Job, 'total' | 'materialCost' | 'otherCost'>;
export type CommissionTerms = Pick<Job, 'commissionBasis' | 'commissionRate'>;

export function costOf(job: JobAmounts): Cents {
  return job.materialCost + job.otherCost;
}

export function profitOf(job: JobAmounts): Cents {
  return job.total - costOf(job);
}

/** What comes off the total before the rate is applied. */
export function deductionsOf(job: JobAmounts & CommissionTerms): Cents[] {
  return job.commissionBasis === 'profit' ? [job.materialCost, job.otherCost] : [];
}

/** What the rate is applied to. Below 0 if the job made a loss. */
export function commissionBase(job: JobAmounts & CommissionTerms): Cents {
  return job.total - sumOf(deductionsOf(job), (amount) => amount);
}

/** Half a cent rounds up. Cents times basis points stays below 2^53, so every step is exact. */
export function commissionOf(job: JobAmounts & CommissionTerms): Cents {
  const scaled = Math.max(commissionBase(job), 0) * Math.round(job.commissionRate * 100) + 5_000;
  return (scaled - (scaled % 10_000)) / 10_000;
}

/** What a new job starts with: its type's own rate and basis, else the profile's. */
export function defaultTerms(profile: Profile, jobType?: JobType): CommissionTerms {
  return {
    commissionBasis: jobType?.commissionBasis ?? profile.defaultBasis,
    commissionRate: jobType?.commissionRate ?? profile.defaultRate,
  };
}
