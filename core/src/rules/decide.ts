import type { Changes } from '../changes';
import type { Command } from '../commands';
import { createEntry, deleteEntry, updateEntry } from './entries';
import type { Action, Facts } from './facts';
import { createJobType, deleteJobType, updateJobType } from './job-types';
import { createJob, deleteJob, updateJob } from './jobs';
import { createPayout, deletePayout, revertJob, updatePayout } from './payouts';
import { updateProfile } from './profile';

/** What a validated command does to the records that it needs. Throws a Refusal if a rule forbids it. */
export function decide(command: Command, facts: Facts, action: Action): Changes {
  switch (command.type) {
    case 'profile.update':
      return updateProfile(command, facts);
    case 'jobType.create':
      return createJobType(command, facts, action);
    case 'jobType.update':
      return updateJobType(command, facts);
    case 'jobType.delete':
      return deleteJobType(command, facts);
    case 'job.create':
      return createJob(command, facts, action);
    case 'job.update':
      return updateJob(command, facts, action);
    case 'job.delete':
      return deleteJob(facts);
    case 'job.revertPayout':
      return revertJob(command, facts);
    case 'entry.create':
      return createEntry(command, facts, action);
    case 'entry.update':
      return updateEntry(command, facts);
    case 'entry.delete':
      return deleteEntry(facts);
    case 'payout.create':
      return createPayout(command, facts, action);
    case 'payout.update':
      return updatePayout(command, facts, action);
    case 'payout.delete':
      return deletePayout(facts);
  }
}
