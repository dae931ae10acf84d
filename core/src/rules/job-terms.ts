import { termsOf } from '../records/company';
import type { Job } from '../records/job';
import type { JobType } from '../records/job-type';
import { COPIED_TERM_FIELDS, type PayTerms } from '../records/pay-terms';
import { keysOf, pick } from '../values/objects';
import type { Records } from './context';

export const JOB_TERMS = ['commissionBasis', 'commissionRate', ...keysOf(COPIED_TERM_FIELDS)] as const;
export type JobTerms = Pick<Job, (typeof JOB_TERMS)[number]>;

type Choice = Partial<Pick<Job, 'companyId' | 'jobTypeId'>>;

/** The job's type, if its company lets types set the rate. */
export function ratingType(records: Records, { companyId = null, jobTypeId }: Choice): JobType | undefined {
  return termsOf(records, companyId).usesTypeRates ? records.jobTypes.get(jobTypeId ?? '') : undefined;
}

/** What a new job of that company and type starts with. */
export function usualTerms(records: Records, choice: Choice = {}): JobTerms {
  const terms = termsOf(records, choice.companyId ?? null);
  const jobType = ratingType(records, choice);
  return {
    ...pick(terms, keysOf(COPIED_TERM_FIELDS)),
    commissionBasis: jobType?.commissionBasis ?? terms.defaultBasis,
    commissionRate: jobType?.commissionRate ?? terms.defaultRate,
  };
}

export function hasFees({ feeRates }: Pick<PayTerms, 'feeRates'>): boolean {
  return Object.values(feeRates).some(Boolean);
}
