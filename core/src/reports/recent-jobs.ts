import type { Ledger } from '../ledger/ledger';
import type { Job } from '../records/job';
import { firstInOrder } from '../values/lists';

const RECENT_JOBS = 5;

function lastEdited(jobs: readonly Job[]): Job[] {
  // Jobs mostly come oldest first, so reading backwards meets the winners at once.
  return firstInOrder([...jobs].reverse(), RECENT_JOBS, (a, b) => b.revision - a.revision);
}

export function recentJobs(ledger: Ledger): Job[] {
  return lastEdited(ledger.jobs.summaries(lastEdited).flat());
}
