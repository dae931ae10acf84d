import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { isOpen, type Job } from '../records/job';
import { groupBy } from '../values/lists';
import { oldestFirst } from './job-search';

function ticketKey(ticket: string): string {
  return ticket.replace(/[#\s]/g, '').toLowerCase();
}

export function isSameTicket(a: string, b: string): boolean {
  return ticketKey(a) === ticketKey(b);
}

function byTicket(jobs: readonly Job[]): Map<string, Job[]> {
  return groupBy(
    jobs.filter((job) => job.ticket),
    (job) => ticketKey(job.ticket),
  );
}

/** Each company's newest job with that number, an open one first. */
export function jobsWithTicket({ jobs }: Pick<Ledger, 'jobs'>, ticket: string): Job[] {
  const key = ticketKey(ticket);
  if (!key) return [];
  const found = jobs
    .summaries(byTicket)
    .flatMap((group) => [...(group.get(key) ?? [])].sort(oldestFirst).reverse());
  const byCompany = groupBy([...found.filter(isOpen), ...found], (job) => job.companyId);
  return [...byCompany.values()].flatMap((some) => some.slice(0, 1));
}

/** With no company given, it may be any company's. */
export function findByTicket(
  ledger: Pick<Ledger, 'jobs'>,
  ticket: string,
  companyId?: CompanyId,
): Job | undefined {
  return jobsWithTicket(ledger, ticket).find((job) => companyId === undefined || job.companyId === companyId);
}
