import { changesOf, type Changes } from '../records/changes';
import { ENTRY_FIELDS, type Entry } from '../records/entry';
import { defaultsOf } from '../records/fields';
import { LIMITS } from '../values/limits';
import { patched } from '../values/objects';
import { conflict, invalid } from '../values/refusal';
import type { Command } from './commands';
import { nowOf, requireRecord, requireRoom, todayOf, type Action, type Records } from './context';
import { entriesOfJob, jobIdOfEntry } from './job-entries';

export function createEntry(
  { id, body }: Command<'entry.create'>,
  records: Records,
  action: Action,
): Changes {
  requireRoom(records.entries, LIMITS.manualEntries, 'manual entries');
  const blank: Entry = { ...defaultsOf(ENTRY_FIELDS), id, date: todayOf(action), createdAt: nowOf(action) };
  return putEntry(patched(blank, body));
}

export function updateEntry({ id, body }: Command<'entry.update'>, records: Records): Changes {
  return putEntry(patched(requireManualEntry(records, id), body));
}

export function deleteEntry({ id }: Command<'entry.delete'>, records: Records): Changes {
  requireManualEntry(records, id);
  return changesOf({}, { entries: [id] });
}

function putEntry(entry: Entry): Changes {
  if (entry.isRefund && entry.kind !== 'income') throw invalid({ isRefund: 'Only income can be a refund' });
  return changesOf({ entries: [entry] });
}

function requireManualEntry(records: Records, id: string): Entry {
  const job = records.jobs.get(jobIdOfEntry(id) ?? '');
  if (job && entriesOfJob(job).some((entry) => entry.id === id)) {
    throw conflict('entry_read_only', 'This entry comes from a job. Edit the job');
  }
  return requireRecord(records, 'entries', id);
}
