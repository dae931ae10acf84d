import { changesOf, type Changes } from '../records/changes';
import { createAdjustment, deleteAdjustment, updateAdjustment } from './adjustments';
import { requireSeen, withSetsMerged } from './clashes';
import { recordTypeOf, verbOf, type Command, type CommandType } from './commands';
import { createCompany, deleteCompany, updateCompany } from './companies';
import { findRecord, requireNewId, type Action, type Records } from './context';
import { createEntry, deleteEntry, updateEntry } from './entries';
import { withHistories } from './histories';
import { createJobType, deleteJobType, updateJobType } from './job-types';
import { createJob, deleteJob, updateJob } from './jobs';
import { createPayout, deletePayout, revertJob, updatePayout } from './payouts';
import { updateProfile } from './profile';

type Rule<T extends CommandType> = (command: Command<T>, records: Records, action: Action) => Changes;

const RULES: { [T in CommandType]: Rule<T> } = {
  'profile.update': updateProfile,
  'company.create': createCompany,
  'company.update': updateCompany,
  'company.delete': deleteCompany,
  'jobType.create': createJobType,
  'jobType.update': updateJobType,
  'jobType.delete': deleteJobType,
  'job.create': createJob,
  'job.update': updateJob,
  'job.delete': deleteJob,
  'job.revertPayout': revertJob,
  'entry.create': createEntry,
  'entry.update': updateEntry,
  'entry.delete': deleteEntry,
  'adjustment.create': createAdjustment,
  'adjustment.update': updateAdjustment,
  'adjustment.delete': deleteAdjustment,
  'payout.create': createPayout,
  'payout.update': updatePayout,
  'payout.delete': deletePayout,
};

/** What a validated command does to the records. Throws a Refusal if a rule forbids it. */
export function decide(command: Command, records: Records, action: Action): Changes {
  const { type, id, restores } = command;
  const recordType = recordTypeOf(type);
  const exists = findRecord(records, recordType, id) !== undefined;
  if (verbOf(type) === 'create') requireNewId(records, recordType, id);
  requireSeen(command, records);
  // Its tombstone stops a device with an older copy from putting the record back.
  const isLostDeletion = restores && verbOf(type) === 'delete' && !exists;
  const changes = isLostDeletion
    ? changesOf({}, { [recordType]: [id] })
    : (RULES[type] as Rule<CommandType>)(withSetsMerged(command, records), records, action);
  return withHistories(changes, command, records, action.stamp ?? '');
}
