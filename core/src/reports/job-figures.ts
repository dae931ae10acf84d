import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import type { Job } from '../records/job';
import { costOf, reimbursementOf, revenueOf } from '../rules/pay';
import { monthRange, type DayRange, type Month } from '../values/days';
import { groupBy, sumOf } from '../values/lists';
import type { Cents } from '../values/money';

export interface JobFigures {
  jobs: number;
  /** Of every job that isn't cancelled. */
  total: Cents;
  commission: Cents;
  completed: number;
  /** Of completed jobs only, as are the rest. */
  completedTotal: Cents;
  revenue: Cents;
  cost: Cents;
  profit: Cents;
  earned: Cents;
  unpaid: Cents;
  tips: Cents;
  reimbursed: Cents;
  cashKept: Cents;
}

export function figuresOf(jobs: Iterable<Job>): JobFigures {
  const sum = {
    jobs: 0,
    total: 0,
    commission: 0,
    completed: 0,
    completedTotal: 0,
    revenue: 0,
    cost: 0,
    earned: 0,
    unpaid: 0,
    tips: 0,
    reimbursed: 0,
    cashKept: 0,
  };
  for (const job of jobs) {
    sum.jobs += 1;
    if (job.status === 'cancelled') continue;
    sum.total += job.total;
    sum.commission += job.commissionAmount;
    if (job.status !== 'completed') continue;
    sum.completed += 1;
    sum.completedTotal += job.total;
    sum.revenue += revenueOf(job);
    sum.cost += costOf(job);
    sum.tips += job.tip;
    sum.reimbursed += reimbursementOf(job);
    sum.cashKept += job.cashKept;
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

function figuresByCompany(jobs: readonly Job[]): Map<CompanyId, JobFigures> {
  return new Map(
    [...groupBy(jobs, (job) => job.companyId)].map(([companyId, own]) => [companyId, figuresOf(own)]),
  );
}

export function companyFigures(ledger: Ledger, companyId: CompanyId, range?: DayRange): JobFigures {
  return addFigures(
    ledger.jobs.summaries(figuresByCompany, range).flatMap((figures) => figures.get(companyId) ?? []),
  );
}
