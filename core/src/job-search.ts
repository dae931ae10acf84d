import { isInRange, monthOf, monthRange, shiftDay, shiftMonth, weekRange } from './days';
import type { Day, DayRange } from './days';
import { addFigures, figuresOf, figuresOfBucket, type JobFigures } from './figures';
import type { Ledger } from './ledger';
import { jobDate, type Job, type JobStatus, type PayoutStatus } from './records';
import { bucketOf, newestMonthsFirst, remembered, type Bucket } from './shelf';
import { compareText, fold, wordMatcher } from './text';

export const DATE_PRESETS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** An absent field lets every job through. */
export interface JobFilter {
  status?: JobStatus;
  /** Null asks for untyped jobs. */
  jobTypeId?: string | null;
  payoutStatus?: PayoutStatus;
  dates?: DatePreset | DayRange;
}

export interface JobMatches {
  figures: JobFigures;
  /** The newest matches. Only the months that it reaches into are sorted. */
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

export const searchIndexOf = remembered((bucket: Bucket<Job>) => {
  const jobs = [...bucket.values()];
  return { jobs, texts: jobs.map((job) => fold(`${job.client} ${job.address}`)) };
});

export function searchJobs(ledger: Ledger, query: string, filter: JobFilter, today: Day): JobMatches {
  const range = filter.dates && rangeOfDates(filter.dates, today);
  const buckets = newestMonthsFirst(ledger.jobs)
    .filter((month) => !range || (month >= monthOf(range.from) && month <= monthOf(range.to)))
    .map((month) => bucketOf(ledger.jobs, month));
  if (query.trim() === '' && Object.values(filter).every((value) => value === undefined)) {
    return matchesIn(buckets, buckets.map(figuresOfBucket));
  }

  const { status, jobTypeId, payoutStatus } = filter;
  const hasWords = wordMatcher(query);
  const passes = (job: Job): boolean =>
    (!status || job.status === status) &&
    (jobTypeId === undefined || job.jobTypeId === jobTypeId) &&
    (!payoutStatus || job.payoutStatus === payoutStatus) &&
    (!range || isInRange(jobDate(job), range));
  const months = buckets
    .map(searchIndexOf)
    .map(({ jobs, texts }) => jobs.filter((job, index) => hasWords(texts[index] as string) && passes(job)));
  return matchesIn(months, months.map(figuresOf));
}

function matchesIn(months: readonly { values(): Iterable<Job> }[], figures: JobFigures[]): JobMatches {
  return {
    figures: addFigures(figures),
    newest(count) {
      let jobs: Job[] = [];
      for (const month of months) {
        if (jobs.length >= count) break;
        jobs = jobs.concat([...month.values()].sort(oldestFirst).reverse());
      }
      return jobs.slice(0, count);
    },
  };
}
