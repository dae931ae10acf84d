import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import type { Job } from '../records/job';
import { jobTypeName } from '../records/job-type';
import type { DayRange } from '../values/days';
import { groupBy } from '../values/lists';
import type { Cents } from '../values/money';
import { pick } from '../values/objects';
import { addFigures, figuresOf, type JobFigures } from './job-figures';

export interface Analytics extends JobFigures {
  averageTotal: Cents;
  averageCommission: Cents;
  /** In percent, with one decimal. It is 0 or 100 only if it is so exactly. */
  completionRate: number;
  revenueByType: { name: string; revenue: Cents; earned: Cents }[];
}

type Part = JobFigures & Pick<Job, 'jobTypeId' | 'companyId'>;

function figuresByType(jobs: readonly Job[]): Part[] {
  return [...groupBy(jobs, (job) => job.companyId)].flatMap(([companyId, own]) =>
    [...groupBy(own, (job) => job.jobTypeId)].map(([jobTypeId, ofType]) => ({
      companyId,
      jobTypeId,
      ...figuresOf(ofType),
    })),
  );
}

function completionRateOf({ completed, jobs }: JobFigures): number {
  if (completed === 0 || completed === jobs) return Math.sign(completed) * 100;
  return Math.min(Math.max(Math.round((completed / jobs) * 1_000), 1), 999) / 10;
}

/** With no range or company, of them all. */
export function analyticsOf(ledger: Ledger, range?: DayRange, companyId?: CompanyId): Analytics {
  const parts = ledger.jobs
    .summaries(figuresByType, range)
    .flat()
    .filter((part) => companyId === undefined || part.companyId === companyId);
  const figures = addFigures(parts);
  const perCompleted = (cents: Cents): Cents => Math.round(cents / Math.max(figures.completed, 1));
  const earning = parts.filter((part) => part.completed > 0);
  return {
    ...figures,
    averageTotal: perCompleted(figures.completedTotal),
    averageCommission: perCompleted(figures.earned),
    completionRate: completionRateOf(figures),
    revenueByType: [...groupBy(earning, (part) => part.jobTypeId)]
      .map(([id, ofType]) => ({
        name: jobTypeName(ledger.jobTypes, id),
        ...pick(addFigures(ofType), ['revenue', 'earned']),
      }))
      .sort((a, b) => b.revenue - a.revenue),
  };
}
