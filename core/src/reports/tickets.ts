import type { Ledger } from '../ledger/ledger';
import type { CompanyId } from '../records/company';
import { isOpen, type Job } from '../records/job';
import { groupBy } from '../values/lists';
import { oldestFirst } from './job-search';

function ticketKey(ticket: string): string {
  return ticket.replace(/[#\s]/g, '').toLowerCase();
}

function byTicket(jobs: readonly Job[]): Map<string, Job[]> {
  return groupBy(
    jobs.filter((job) => job.ticket),
    (job) => ticketKey(job.ticket),
  );
}

/** The newest job with that number, an open one first. With no company given, it may be any company's. */
export function findByTicket(
  { jobs }: Pick<Ledger, 'jobs'>,
  ticket: string,
  companyId?: CompanyId,
): Job | undefined {
  const key = ticketKey(ticket);
  if (!key) return undefined;
  const found = jobs
    .summaries(byTicket)
    .flatMap((group) => [...(group.get(key) ?? [])].sort(oldestFirst).reverse())
    .filter((job) => companyId === undefined || job.companyId === companyId);
  return found.find(isOpen) ?? found[0];
}
