import { changesOf, type Changes } from '../changes';
import type { Command } from '../commands';
import { LIMITS } from '../limits';
import type { Entry } from '../records';
import { conflict, notFound } from '../refusal';
import { nowOf, patched, requireNewId, requireRoom, todayOf, type Action, type Facts } from './facts';

export function createEntry({ id, body }: Command<'entry.create'>, facts: Facts, action: Action): Changes {
  requireNewId(facts.entry);
  requireRoom(facts.counts.manualEntries, LIMITS.manualEntries, 'manual entries');
  const entry: Entry = {
    id,
    date: body.date ?? todayOf(action),
    kind: body.kind,
    category: body.category,
    amount: body.amount,
    note: body.note ?? '',
    source: 'manual',
    jobId: null,
    createdAt: nowOf(action),
  };
  return changesOf({ entries: [entry] });
}

export function updateEntry({ body }: Command<'entry.update'>, facts: Facts): Changes {
  return changesOf({ entries: [patched(requireManualEntry(facts), body)] });
}

export function deleteEntry(facts: Facts): Changes {
  return changesOf({}, { entries: [requireManualEntry(facts).id] });
}

function requireManualEntry({ entry }: Facts): Entry {
  if (!entry) throw notFound('entry');
  if (entry.source === 'job') throw conflict('entry_read_only', 'This entry comes from a job. Edit the job');
  return entry;
}
