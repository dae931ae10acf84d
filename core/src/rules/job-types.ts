import { changesOf, type Changes } from '../changes';
import type { Command } from '../commands';
import { LIMITS } from '../limits';
import type { JobType } from '../records';
import { conflict, notFound } from '../refusal';
import { nameKey } from '../text';
import { nowOf, patched, requireNewId, requireRoom, type Action, type Facts } from './facts';

export function createJobType(
  { id, body }: Command<'jobType.create'>,
  facts: Facts,
  action: Action,
): Changes {
  requireNewId(facts.jobTypes.find((jobType) => jobType.id === id));
  requireRoom(facts.jobTypes.length, LIMITS.jobTypes, 'job types');
  const blank: JobType = {
    id,
    name: '',
    commissionRate: null,
    commissionBasis: null,
    createdAt: nowOf(action),
  };
  return putJobType(patched(blank, body), facts);
}

export function updateJobType({ id, body }: Command<'jobType.update'>, facts: Facts): Changes {
  return putJobType(patched(requireJobType(id, facts), body), facts);
}

export function deleteJobType({ id }: Command<'jobType.delete'>, facts: Facts): Changes {
  requireJobType(id, facts);
  return changesOf({ jobs: facts.jobs.map((job) => ({ ...job, jobTypeId: null })) }, { jobTypes: [id] });
}

function requireJobType(id: string, facts: Facts): JobType {
  const found = facts.jobTypes.find((jobType) => jobType.id === id);
  if (!found) throw notFound('job type');
  return found;
}

function putJobType(jobType: JobType, facts: Facts): Changes {
  const key = nameKey(jobType.name);
  const namesake = facts.jobTypes.find(({ id, name }) => id !== jobType.id && nameKey(name) === key);
  if (namesake) throw conflict('name_taken', `You already have a type named “${namesake.name}”`, 'name');
  return changesOf({ jobTypes: [jobType] });
}
