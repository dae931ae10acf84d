import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { isOpen, jobDate, ticketText, type Job, type JobStatus, type PayoutStatus } from '../records/job';
import { rangeOfDates, type DatePreset } from '../values/date-presets';
import type { Day, DayRange } from '../values/days';
import { phoneKey } from '../values/phones';
import { compareText, fold, wordMatcher } from '../values/text';
import { addFigures, figuresOf, type JobFigures } from './job-figures';

/** An absent field lets every job through. */
export interface JobFilter {
  status?: JobStatus | 'open';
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
  const textOf = ({ client, address, ticket, phone, notes }: Job): string =>
    fold(`${client} ${address} ${ticketText(ticket)} ${phone} ${phone && phoneKey(phone)} ${notes}`);
  return { jobs, texts: jobs.map(textOf) };
}

/** What looks like a phone number is also looked for without its punctuation. */
function matcherOf(query: string): (folded: string) => boolean {
  const bare = fold(query).replace(/[+(]*(?:\d[ ().-]{0,2}){3,}\d/g, phoneKey);
  const [asTyped, asPhone] = [wordMatcher(query), wordMatcher(bare)];
  return bare === fold(query) ? asTyped : (folded) => asTyped(folded) || asPhone(folded);
}

/** The newest day first. In a day, the open jobs that have a time lead, in the order that they are due. */
function listOrder(a: Job, b: Job): number {
  const dueAt = (job: Job): string => (isOpen(job) && job.scheduledTime) || '24:00';
  return compareText(jobDate(b), jobDate(a)) || compareText(dueAt(a), dueAt(b)) || b.revision - a.revision;
}

export function searchJobs(ledger: Ledger, query: string, filter: JobFilter, today: Day): JobMatches {
  const { status, jobTypeId, companyId, payoutStatus, dates } = filter;
  const range = dates && rangeOfDates(dates, today);
  if (query.trim() === '' && !status && jobTypeId === undefined && companyId === undefined && !payoutStatus) {
    return matchesIn(ledger.jobs.summaries(listed, range), ledger.jobs.summaries(figuresOf, range));
  }

  const hasWords = matcherOf(query);
  const passes = (job: Job): boolean =>
    (!status || (status === 'open' ? isOpen(job) : job.status === status)) &&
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
        jobs = jobs.concat([...group].sort(listOrder));
      }
      return jobs.slice(0, count);
    },
  };
}
