import type { Command } from '../commands';
import type { Day, Moment } from '../days';
import type { Entry, Job, JobType, Payout, Profile, Timestamp } from '../records';
import { conflict } from '../refusal';
import { formatCount } from '../text';

/** The few records that a command concerns. The server reads them in SQL, the phone from its ledger. */
export interface Needs {
  jobs?: { ids: readonly string[] } | { jobTypeId: string } | { payoutId: string };
  jobTypes?: 'all' | { id: string };
  entry?: { id: string };
  /** `ofJob`: the payout that holds the first job found. */
  payout?: { id: string } | 'ofJob';
}

/** What was found for a command's Needs. Records that don't exist are simply absent. */
export interface Facts {
  profile: Profile;
  counts: { jobs: number; manualEntries: number };
  jobs: readonly Job[];
  jobTypes: readonly JobType[];
  entry?: Entry;
  payout?: Payout;
}

export interface Action {
  actedAt: Moment;
  /** Higher than that of any earlier action on the account. */
  revision: number;
}

export function needsOf(command: Command): Needs {
  const { id } = command;
  switch (command.type) {
    case 'profile.update':
      return {};
    case 'jobType.create':
    case 'jobType.update':
      return { jobTypes: 'all' };
    case 'jobType.delete':
      return { jobTypes: { id }, jobs: { jobTypeId: id } };
    case 'job.create':
    case 'job.update': {
      const { jobTypeId } = command.body;
      return { jobs: { ids: [id] }, jobTypes: jobTypeId ? { id: jobTypeId } : undefined };
    }
    case 'job.delete':
      return { jobs: { ids: [id] } };
    case 'job.revertPayout':
      return { jobs: { ids: [id] }, payout: 'ofJob' };
    case 'entry.create':
    case 'entry.update':
    case 'entry.delete':
      return { entry: { id } };
    case 'payout.create':
      return { payout: { id }, jobs: { ids: command.body.jobIds } };
    case 'payout.update':
      return { payout: { id } };
    case 'payout.delete':
      return { payout: { id }, jobs: { payoutId: id } };
  }
}

export function todayOf({ actedAt }: Action): Day {
  return actedAt.slice(0, 10);
}

export function nowOf({ actedAt }: Action): Timestamp {
  return new Date(actedAt).toISOString();
}

export function requireNewId(existing: object | undefined): void {
  if (existing) throw conflict('id_taken', 'That id is already in use', 'id');
}

export function requireRoom(count: number, limit: number, plural: string): void {
  if (count >= limit) {
    throw conflict('limit_reached', `An account holds at most ${formatCount(limit)} ${plural}`);
  }
}

/** A field given as undefined is left as it was, as it is once the patch has travelled as JSON. */
export function patched<T extends object>(record: T, patch: Partial<NoInfer<T>>): T {
  const given = Object.entries(patch).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(given) };
}
