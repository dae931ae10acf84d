import { changesOf, type Changes } from '../records/changes';
import { defaultsOf, withInput } from '../records/fields';
import { JOB_FIELDS, type Job } from '../records/job';
import type { Day } from '../values/days';
import { LIMITS } from '../values/limits';
import { invalid } from '../values/refusal';
import type { Command } from './commands';
import {
  nowOf,
  requireRecord,
  requireReferences,
  requireRoom,
  requireUnpaid,
  todayOf,
  type Action,
  type Records,
} from './context';
import { entriesOfJob } from './job-entries';
import { usualTerms } from './job-terms';
import { isSamePay, payComplaints, payOf } from './pay';

type JobEdit = Command<'job.update'>['body'];

const BLANK_JOB = defaultsOf(JOB_FIELDS);

export function createJob({ id, body }: Command<'job.create'>, records: Records, action: Action): Changes {
  requireRoom(records.jobs, LIMITS.jobs, 'jobs');
  const blank = newJob(records, todayOf(action), body);
  return editJob({ ...blank, id, createdAt: nowOf(action) }, body, records, action);
}

export function updateJob({ id, body }: Command<'job.update'>, records: Records, action: Action): Changes {
  return editJob(requireRecord(records, 'jobs', id), body, records, action);
}

export function deleteJob({ id }: Command<'job.delete'>, records: Records): Changes {
  const job = requireRecord(records, 'jobs', id);
  requireUnpaid(job);
  const linked = [...records.adjustments.values()].filter(({ jobId }) => jobId === id);
  return changesOf(
    { adjustments: linked.map((adjustment) => ({ ...adjustment, jobId: null })) },
    { jobs: [id], entries: entriesOfJob(job).map((entry) => entry.id) },
  );
}

/** What a job holds before anything is typed. */
export function newJob(records: Records, today: Day, choice?: JobEdit): Job {
  return { ...BLANK_JOB, scheduledDate: today, ...usualTerms(records, choice) };
}

function editJob(before: Job, edit: JobEdit, records: Records, action: Action): Changes {
  requireReferences(records, 'jobs', edit);
  const edited = withInput(before, edit, JOB_FIELDS);
  const complaints = payComplaints(edited);
  if (Object.keys(complaints).length > 0) throw invalid(complaints);
  const pay = payOf(edited);
  const keepsPayment =
    edited.status === 'completed' && edited.companyId === before.companyId && isSamePay(pay, before);
  if (!keepsPayment) requireUnpaid(before);

  const job: Job = {
    ...edited,
    ...completionOf(before, edit, action),
    ...pay,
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
