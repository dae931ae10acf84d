import type { Changes } from './changes';
import type { Command } from './commands';
import { monthOf } from './days';
import { jobDate, type Entry, type Job, type JobType, type Payout, type Profile } from './records';
import { decide } from './rules/decide';
import { needsOf, type Action, type Facts, type Needs } from './rules/facts';
import { entriesOfJob, jobIdOfEntry } from './rules/job-entries';
import { countShelf, findAllOnShelf, findOnShelf, listShelf, reshelve, type Shelf } from './shelf';

/** One account's records at one moment. */
export interface Ledger {
  profile: Profile;
  jobTypes: ReadonlyMap<string, JobType>;
  jobs: Shelf<Job>;
  /** Manual entries only; `entriesOfJob` gives the others. */
  entries: Shelf<Entry>;
  payouts: Shelf<Payout>;
}

export function emptyLedger(profile: Profile): Ledger {
  return { profile, jobTypes: new Map(), jobs: new Map(), entries: new Map(), payouts: new Map() };
}

export function applyChanges(ledger: Ledger, changes: Changes): Ledger {
  const { deleted } = changes;
  const manualEntries = changes.entries.filter((entry) => entry.source === 'manual');
  return {
    profile: changes.profile ?? ledger.profile,
    jobTypes: applyJobTypes(ledger.jobTypes, changes),
    jobs: reshelve(ledger.jobs, (job) => monthOf(jobDate(job)), changes.jobs, deleted.jobs),
    entries: reshelve(ledger.entries, (entry) => monthOf(entry.date), manualEntries, deleted.entries),
    payouts: reshelve(ledger.payouts, (payout) => monthOf(payout.paidDate), changes.payouts, deleted.payouts),
  };
}

/** Runs the rules on the ledger's own records. Throws a Refusal if one forbids the command. */
export function decideOnLedger(ledger: Ledger, command: Command, action: Action): Changes {
  return decide(command, factsOf(ledger, needsOf(command)), action);
}

export function allEntries(ledger: Ledger): Entry[] {
  return [...listShelf(ledger.jobs).flatMap(entriesOfJob), ...listShelf(ledger.entries)];
}

function applyJobTypes(current: Ledger['jobTypes'], { jobTypes, deleted }: Changes): Ledger['jobTypes'] {
  if (jobTypes.length === 0 && deleted.jobTypes.length === 0) return current;
  const next = new Map(current);
  for (const id of deleted.jobTypes) next.delete(id);
  for (const jobType of jobTypes) next.set(jobType.id, jobType);
  return next;
}

function factsOf(ledger: Ledger, needs: Needs): Facts {
  const jobs = needs.jobs ? findJobs(ledger, needs.jobs) : [];
  const payoutId = needs.payout === 'ofJob' ? jobs[0]?.payoutId : needs.payout?.id;
  const { jobTypes: wanted } = needs;
  return {
    profile: ledger.profile,
    counts: { jobs: countShelf(ledger.jobs), manualEntries: countShelf(ledger.entries) },
    jobs,
    jobTypes: [...ledger.jobTypes.values()].filter(({ id }) => wanted === 'all' || wanted?.id === id),
    entry: needs.entry && findEntry(ledger, needs.entry.id),
    payout: payoutId ? findOnShelf(ledger.payouts, payoutId) : undefined,
  };
}

function findJobs(ledger: Ledger, wanted: NonNullable<Needs['jobs']>): Job[] {
  if ('jobTypeId' in wanted)
    return listShelf(ledger.jobs).filter((job) => job.jobTypeId === wanted.jobTypeId);
  const ids = 'ids' in wanted ? wanted.ids : findOnShelf(ledger.payouts, wanted.payoutId)?.jobIds;
  return findAllOnShelf(ledger.jobs, ids ?? []);
}

function findEntry(ledger: Ledger, id: string): Entry | undefined {
  const jobId = jobIdOfEntry(id);
  if (!jobId) return findOnShelf(ledger.entries, id);
  return findAllOnShelf(ledger.jobs, [jobId])
    .flatMap(entriesOfJob)
    .find((entry) => entry.id === id);
}
