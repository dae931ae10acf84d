import { costOf } from './commission';
import type { Month } from './days';
import { UNTYPED } from './labels';
import type { Ledger } from './ledger';
import { sumOf } from './money';
import type { Cents, Job } from './records';
import { bucketOf, remembered, type Bucket } from './shelf';

export interface JobFigures {
  jobs: number;
  /** Of every job, whatever its status. */
  total: Cents;
  commission: Cents;
  completed: number;
  /** Of completed jobs only, as are the rest. */
  revenue: Cents;
  cost: Cents;
  profit: Cents;
  earned: Cents;
  unpaid: Cents;
}

export interface Analytics extends JobFigures {
  averageTotal: Cents;
  averageCommission: Cents;
  /** From 0 to 1. */
  completionRate: number;
  revenueByType: { name: string; revenue: Cents }[];
}

export const RECENT_JOBS = 5;

export function figuresOf(jobs: Iterable<Job>): JobFigures {
  const sum = { jobs: 0, total: 0, commission: 0, completed: 0, revenue: 0, cost: 0, earned: 0, unpaid: 0 };
  for (const job of jobs) {
    sum.jobs += 1;
    sum.total += job.total;
    sum.commission += job.commissionAmount;
    if (job.status !== 'completed') continue;
    sum.completed += 1;
    sum.revenue += job.total;
    sum.cost += costOf(job);
    sum.earned += job.commissionAmount;
    if (job.payoutStatus === 'pending') sum.unpaid += job.commissionAmount;
  }
  return { ...sum, profit: sum.revenue - sum.cost };
}

export function addFigures(parts: readonly JobFigures[]): JobFigures {
  const sum = figuresOf([]);
  for (const name of Object.keys(sum) as (keyof JobFigures)[]) sum[name] = sumOf(parts, (part) => part[name]);
  return sum;
}

export const figuresOfBucket = remembered((bucket: Bucket<Job>) => figuresOf(bucket.values()));

export function monthFigures(ledger: Ledger, month: Month): JobFigures {
  return figuresOfBucket(bucketOf(ledger.jobs, month));
}

export function overallFigures(ledger: Ledger): JobFigures {
  return addFigures([...ledger.jobs.values()].map(figuresOfBucket));
}

/** The first `count` items in that order, without sorting the rest. */
export function firstInOrder<T>(items: Iterable<T>, count: number, compare: (a: T, b: T) => number): T[] {
  const best: T[] = [];
  if (count === 0) return best;
  for (const item of items) {
    if (best.length === count && compare(item, best[count - 1] as T) >= 0) continue;
    best.push(item);
    best.sort(compare).splice(count);
  }
  return best;
}

function lastEdited(jobs: Iterable<Job>): Job[] {
  return firstInOrder(jobs, RECENT_JOBS, (a, b) => b.revision - a.revision);
}

// Buckets fill oldest first, so reading one backwards meets the winners at once.
const lastEditedInBucket = remembered((bucket: Bucket<Job>) => lastEdited([...bucket.values()].reverse()));

export function recentJobs(ledger: Ledger): Job[] {
  return lastEdited([...ledger.jobs.values()].flatMap(lastEditedInBucket));
}

export const revenueByTypeInBucket = remembered((bucket: Bucket<Job>) => {
  const revenue = new Map<string | null, Cents>();
  for (const { status, jobTypeId, total } of bucket.values()) {
    if (status === 'completed') revenue.set(jobTypeId, (revenue.get(jobTypeId) ?? 0) + total);
  }
  return revenue;
});

export function jobTypeName(jobTypes: Ledger['jobTypes'], jobTypeId: string | null): string {
  return jobTypes.get(jobTypeId ?? '')?.name ?? UNTYPED;
}

export function analyticsOf(ledger: Ledger): Analytics {
  const figures = overallFigures(ledger);
  const perCompleted = (cents: Cents): Cents => Math.round(cents / Math.max(figures.completed, 1));
  const byType = new Map<string | null, Cents>();
  for (const bucket of ledger.jobs.values()) {
    for (const [id, revenue] of revenueByTypeInBucket(bucket))
      byType.set(id, (byType.get(id) ?? 0) + revenue);
  }
  return {
    ...figures,
    averageTotal: perCompleted(figures.revenue),
    averageCommission: perCompleted(figures.earned),
    completionRate: figures.completed / Math.max(figures.jobs, 1),
    revenueByType: [...byType]
      .map(([id, revenue]) => ({ name: jobTypeName(ledger.jobTypes, id), revenue }))
      .sort((a, b) => b.revenue - a.revenue),
  };
}
