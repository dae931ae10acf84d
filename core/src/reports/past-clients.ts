import type { Ledger } from '../ledger/ledger';
import type { Job } from '../records/job';
import { firstInOrder } from '../values/lists';
import { memoize } from '../values/memoize';
import { fold, wordMatcher } from '../values/text';
import { oldestFirst } from './job-search';

export interface PastClient {
  /** The folded name: spellings that differ only in case or accents are one client. */
  key: string;
  uses: number;
  latest: Job;
}

function merge(clients: Map<string, PastClient>, key: string, uses: number, job: Job): void {
  const known = clients.get(key);
  if (!known) {
    clients.set(key, { key, uses, latest: job });
    return;
  }
  known.uses += uses;
  if (oldestFirst(known.latest, job) < 0) known.latest = job;
}

function clientsOf(jobs: readonly Job[]): PastClient[] {
  const clients = new Map<string, PastClient>();
  for (const job of jobs) merge(clients, fold(job.client), 1, job);
  return [...clients.values()];
}

const allClients = memoize((jobs: Ledger['jobs']) => {
  const clients = new Map<string, PastClient>();
  for (const { key, uses, latest } of jobs.summaries(clientsOf).flat()) merge(clients, key, uses, latest);
  return [...clients.values()];
});

/** Names that start with what was typed come first, then the most used, then the latest. */
export function suggestClients(ledger: Pick<Ledger, 'jobs'>, typed: string, count: number): PastClient[] {
  const start = fold(typed.trim());
  if (start === '') return [];
  const hasWords = wordMatcher(typed);
  const starts = (client: PastClient): number => Number(client.key.startsWith(start));
  return firstInOrder(
    allClients(ledger.jobs).filter((client) => hasWords(client.key)),
    count,
    (a, b) => starts(b) - starts(a) || b.uses - a.uses || oldestFirst(b.latest, a.latest),
  );
}
