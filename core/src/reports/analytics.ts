import type { Ledger } from '../ledger/ledger';
import type { Job } from '../records/job';
import { jobTypeName } from '../records/job-type';
import { groupBy } from '../values/lists';
import type { Cents } from '../values/money';
import { addFigures, figuresOf, overallFigures, type JobFigures } from './job-figures';

export interface Analytics extends JobFigures {
  averageTotal: Cents;
  averageCommission: Cents;
  /** From 0 to 1. */
  completionRate: number;
  revenueByType: { name: string; revenue: Cents }[];
}

function figuresByType(jobs: readonly Job[]): (JobFigures & Pick<Job, 'jobTypeId'>)[] {
  return [...groupBy(jobs, (job) => job.jobTypeId)].map(([jobTypeId, ofType]) => ({
    jobTypeId,
    ...figuresOf(ofType),
  }));
}

export function analyticsOf(ledger: Ledger): Analytics {
  const figures = overallFigures(ledger);
  const perCompleted = (cents: Cents): Cents => Math.round(cents / Math.max(figures.completed, 1));
  const earning = ledger.jobs
    .summaries(figuresByType)
    .flat()
    .filter((part) => part.completed > 0);
  return {
    ...figures,
    averageTotal: perCompleted(figures.completedTotal),
    averageCommission: perCompleted(figures.earned),
    completionRate: figures.completed / Math.max(figures.jobs, 1),
    revenueByType: [...groupBy(earning, (part) => part.jobTypeId)]
      .map(([id, parts]) => ({ name: jobTypeName(ledger.jobTypes, id), revenue: addFigures(parts).revenue }))
      .sort((a, b) => b.revenue - a.revenue),
  };
}
