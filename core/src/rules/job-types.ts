import { changesOf, type Changes } from '../records/changes';
import { defaultsOf } from '../records/fields';
import { JOB_TYPE_FIELDS, type JobType } from '../records/job-type';
import { LIMITS } from '../values/limits';
import { patched } from '../values/objects';
import { conflict } from '../values/refusal';
import type { Command } from './commands';
import {
  findNamesake,
  nowOf,
  requireRecord,
  requireReplacement,
  requireRoom,
  type Action,
  type Records,
} from './context';

export function createJobType(
  { id, body }: Command<'jobType.create'>,
  records: Records,
  action: Action,
): Changes {
  requireRoom(records.jobTypes, LIMITS.jobTypes, 'job types');
  const blank: JobType = { ...defaultsOf(JOB_TYPE_FIELDS), id, createdAt: nowOf(action) };
  return putJobType(patched(blank, body), records);
}

export function updateJobType({ id, body }: Command<'jobType.update'>, records: Records): Changes {
  return putJobType(patched(requireRecord(records, 'jobTypes', id), body), records);
}

export function deleteJobType(command: Command<'jobType.delete'>, records: Records): Changes {
  const { id } = requireRecord(records, 'jobTypes', command.id);
  const jobTypeId = requireReplacement(command, 'jobTypes', records);
  const typed = [...records.jobs.values()].filter((job) => job.jobTypeId === id);
  return changesOf({ jobs: typed.map((job) => ({ ...job, jobTypeId })) }, { jobTypes: [id] });
}

function putJobType(jobType: JobType, { jobTypes }: Records): Changes {
  const namesake = findNamesake(jobTypes, jobType.name, jobType.id);
  if (namesake) throw conflict('name_taken', `You already have a type named “${namesake.name}”`, 'name');
  return changesOf({ jobTypes: [jobType] });
}
