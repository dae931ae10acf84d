import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { jobDate, type Job, type JobStatus, type PayoutStatus } from '../records/job';
import {
  monthOf,
  monthRange,
  shiftDay,
  shiftMonth,
  weekRange,
  type Day,
  type DayRange,
} from '../values/days';
import { compareText, fold, wordMatcher } from '../values/text';
import { addFigures, figuresOf, type JobFigures } from './job-figures';

export const DATE_PRESETS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** An absent field lets every job through. */
export interface JobFilter {
  status?: JobStatus;
  /** Null asks for untyped jobs. */
  jobTypeId?: string | null;
  companyId?: CompanyId;
  payoutStatus?: PayoutStatus;
  dates?: DatePreset | DayRange;
}

export interface JobMatches {
  figures: JobFigures;
  /** The newest matches. Only as many as it needs are sorted. */
  newest(count: number): Job[];
}

export function rangeOfDates(dates: DatePreset | DayRange, today: Day): DayRange {
  if (dates === 'thisWeek') return weekRange(today);
  if (dates === 'lastWeek') return weekRange(shiftDay(today, -7));
  if (dates === 'thisMonth') return monthRange(monthOf(today));
  if (dates === 'lastMonth') return monthRange(shiftMonth(monthOf(today), -1));
  return dates;
}

export function oldestFirst(a: Job, b: Job): number {
  return compareText(jobDate(a), jobDate(b)) || a.revision - b.revision;
}

interface Indexed {
  jobs: readonly Job[];
  /** What a search looks through, for each job. */
  texts: string[];
}

const listed = (jobs: readonly Job[]): readonly Job[] => jobs;

function indexed(jobs: readonly Job[]): Indexed {
  return { jobs, texts: jobs.map((job) => fold(`${job.client} ${job.address}`)) };
}

export function searchJobs(ledger: Ledger, query: string, filter: JobFilter, today: Day): JobMatches {
  const { status, jobTypeId, companyId, payoutStatus, dates } = filter;
  const range = dates && rangeOfDates(dates, today);
  if (query.trim() === '' && !status && jobTypeId === undefined && companyId === undefined && !payoutStatus) {
    return matchesIn(ledger.jobs.summaries(listed, range), ledger.jobs.summaries(figuresOf, range));
  }

  const hasWords = wordMatcher(query);
  const passes = (job: Job): boolean =>
    (!status || job.status === status) &&
    (jobTypeId === undefined || job.jobTypeId === jobTypeId) &&
    (companyId === undefined || job.companyId === companyId) &&
    (!payoutStatus || job.payoutStatus === payoutStatus);
  const groups = ledger.jobs
    .summaries(indexed, range)
    .map(({ jobs, texts }) => jobs.filter((job, index) => hasWords(texts[index] as string) && passes(job)));
  return matchesIn(groups, groups.map(figuresOf));
}

function matchesIn(newestGroupFirst: readonly (readonly Job[])[], figures: JobFigures[]): JobMatches {
  return {
    figures: addFigures(figures),
    newest(count) {
      let jobs: Job[] = [];
      for (const group of newestGroupFirst) {
        if (jobs.length >= count) break;
        jobs = jobs.concat([...group].sort(oldestFirst).reverse());
      }
      return jobs.slice(0, count);
    },
  };
}
