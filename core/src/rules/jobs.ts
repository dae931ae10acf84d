import { changesOf, type Changes } from '../changes';
import type { Command } from '../commands';
import { commissionOf, defaultTerms } from '../commission';
import { LIMITS } from '../limits';
import type { Job } from '../records';
import { conflict, invalid, notFound, REVERT_PAYOUT_FIRST } from '../refusal';
import { nowOf, patched, requireNewId, requireRoom, todayOf, type Action, type Facts } from './facts';
import { entriesOfJob } from './job-entries';

type JobEdit = Command<'job.update'>['body'];

export function createJob({ id, body }: Command<'job.create'>, facts: Facts, action: Action): Changes {
  requireNewId(facts.jobs[0]);
  requireRoom(facts.counts.jobs, LIMITS.jobs, 'jobs');
  const blank: Job = {
    id,
    client: body.client,
    address: '',
    jobTypeId: null,
    status: 'scheduled',
    scheduledDate: todayOf(action),
    completedDate: null,
    completedAt: null,
    total: 0,
    materialCost: 0,
    otherCost: 0,
    ...defaultTerms(facts.profile, facts.jobTypes[0]),
    commissionAmount: 0,
    payoutStatus: 'none',
    payoutId: null,
    notes: '',
    createdAt: nowOf(action),
    updatedAt: nowOf(action),
    revision: action.revision,
  };
  return editJob(blank, body, facts, action);
}

export function updateJob({ body }: Command<'job.update'>, facts: Facts, action: Action): Changes {
  return editJob(requireJob(facts), body, facts, action);
}

export function deleteJob(facts: Facts): Changes {
  const job = requireJob(facts);
  requireUnpaid(job);
  return changesOf({}, { jobs: [job.id], entries: entriesOfJob(job).map((entry) => entry.id) });
}

export function requireJob({ jobs: [job] }: Facts): Job {
  if (!job) throw notFound('job');
  return job;
}

export function requireUnpaid(job: Job): void {
  if (job.payoutStatus === 'paid') throw conflict('job_paid', REVERT_PAYOUT_FIRST);
}

function editJob(before: Job, edit: JobEdit, facts: Facts, action: Action): Changes {
  if (edit.jobTypeId && facts.jobTypes.length === 0) throw notFound('job type', 'jobTypeId');
  const edited = patched(before, edit);
  const commissionAmount = commissionOf(edited);
  const keepsPayment = edited.status === 'completed' && commissionAmount === before.commissionAmount;
  if (!keepsPayment) requireUnpaid(before);

  const job: Job = {
    ...edited,
    ...completionOf(before, edit, action),
    commissionAmount,
    updatedAt: nowOf(action),
    revision: action.revision,
  };
  const entries = entriesOfJob(job);
  const dropped = entriesOfJob(before).filter(({ id }) => !entries.some((entry) => entry.id === id));
  return changesOf({ jobs: [job], entries }, { entries: dropped.map((entry) => entry.id) });
}

function completionOf(
  before: Job,
  edit: JobEdit,
  action: Action,
): Pick<Job, 'completedDate' | 'completedAt' | 'payoutStatus'> {
  if ((edit.status ?? before.status) !== 'completed') {
    if (edit.completedDate) throw invalid({ completedDate: 'Only a completed job has a completion date' });
    return { completedDate: null, completedAt: null, payoutStatus: 'none' };
  }
  const completedDate = edit.completedDate ?? before.completedDate ?? todayOf(action);
  const payoutStatus = before.payoutStatus === 'paid' ? 'paid' : 'pending';
  // An unchanged date isn't judged again: a device in an earlier time zone may still edit the job.
  if (completedDate === before.completedDate) {
    return { completedDate, completedAt: before.completedAt, payoutStatus };
  }
  if (completedDate > todayOf(action)) throw invalid({ completedDate: "Can't be in the future" });
  const completedAt = nowOf({ ...action, actedAt: completedDate + action.actedAt.slice(10) });
  return { completedDate, completedAt, payoutStatus };
}
