import type { Ledger } from '../ledger/ledger';
import type { Job } from '../records/job';
import { costOf } from '../rules/commission';
import { monthRange, type Month } from '../values/days';
import { sumOf } from '../values/lists';
import type { Cents } from '../values/money';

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

export function monthFigures(ledger: Ledger, month: Month): JobFigures {
  return addFigures(ledger.jobs.summaries(figuresOf, monthRange(month)));
}

export function overallFigures(ledger: Ledger): JobFigures {
  return addFigures(ledger.jobs.summaries(figuresOf));
}
