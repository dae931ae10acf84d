import type { Cents, Job, JobType, Profile } from './records';

export type JobAmounts = Pick<Job, 'total' | 'materialCost' | 'otherCost'>;
export type CommissionTerms = Pick<Job, 'commissionBasis' | 'commissionRate'>;

export function costOf(job: JobAmounts): Cents {
  return job.materialCost + job.otherCost;
}

export function profitOf(job: JobAmounts): Cents {
  return job.total - costOf(job);
}

/** Half a cent rounds up. Cents times basis points stays below 2^53, so every step is exact. */
export function commissionOf(job: JobAmounts & CommissionTerms): Cents {
  const base = job.commissionBasis === 'profit' ? profitOf(job) : job.total;
  const scaled = Math.max(base, 0) * Math.round(job.commissionRate * 100) + 5_000;
  return (scaled - (scaled % 10_000)) / 10_000;
}

/** What a new job starts with: its type's own rate and basis, else the profile's. */
export function defaultTerms(profile: Profile, jobType?: JobType): CommissionTerms {
  return {
    commissionBasis: jobType?.commissionBasis ?? profile.defaultBasis,
    commissionRate: jobType?.commissionRate ?? profile.defaultRate,
  };
}
