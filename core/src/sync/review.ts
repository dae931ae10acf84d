/** Holds a write that didn't arrive against the records as they are now. */
import { fieldOf, type RecordType } from '../records/collections';
import { defaultsOf } from '../records/fields';
import { descendsFrom, type History } from '../records/history';
import { PAYOUT_FIELDS } from '../records/payout';
import { clashingFields } from '../rules/clashes';
import { recordTypeOf, verbOf, type Command } from '../rules/commands';
import { findRecord, type Records } from '../rules/context';
import { decide } from '../rules/decide';
import { historyOf } from '../rules/histories';
import { isEmptyPayout } from '../rules/payouts';
import { changedFields, fromKeys, pick, type Values } from '../values/objects';
import { Refusal } from '../values/refusal';
import { relinked, relinkedValues } from './relink';
import { commandFor, editableOf, inputOf, type Attempt } from './write';

export interface Review {
  /**
   * `done`: nothing is left to do. `ready`: it would go through. `clash`: another device changed the same
   * fields. `deleted`: another device deleted the record. `blocked`: a rule forbids it.
   */
  state: 'done' | 'ready' | 'clash' | 'deleted' | 'blocked';
  /** They give the user's version, over whatever is there now. */
  commands: Command[];
  /** The fields of a clash. */
  clashing: string[];
  /** What the rules say against the commands. */
  refusal?: Refusal;
}

// Neither means anything without the other.
const COMPLETION = ['status', 'completedDate'];

const DONE: Review = { state: 'done', commands: [], clashing: [] };

function withCompletion(type: RecordType, typed: Values): Values {
  if (type !== 'jobs' || !typed.completedDate) return typed;
  const { status = 'completed' } = typed;
  return { ...typed, status, completedDate: status === 'completed' ? typed.completedDate : null };
}

function planEdit(attempt: Attempt, current: Values & { history: History }, records: Records): Review {
  const { id, body, seen: saw = {}, restores } = relinked(attempt, records);
  const type = recordTypeOf(attempt.command.type);
  // A version that grew out of the current one has seen all of it.
  const isSuccessor = restores !== undefined && descendsFrom(restores.history, current.history);
  const whole = isSuccessor ? relinkedValues(attempt, inputOf(type, attempt.record), records) : {};
  // A field that the user changed and changed back is no wish.
  const wishes = restores ? body : changedFields<Values>(saw, body);
  const edit = changedFields(current, withCompletion(type, editableOf(type, { ...whole, ...wishes })));
  const names = Object.keys(edit);
  const seen = isSuccessor ? current : saw;
  const clashing = clashingFields(type, current, pick(seen, names), edit);
  if (type === 'jobs' && clashing.some((name) => COMPLETION.includes(name))) {
    clashing.push(...COMPLETION.filter((name) => name in edit && !clashing.includes(name)));
  }

  const sets = names.filter((name) => fieldOf(type, name).isSet);
  // Of two versions that grew apart, neither took anything out of the other's sets.
  const setsSeen: Values = restores && !isSuccessor ? {} : seen;
  const update = commandFor(type, 'update', id, edit, {
    seen: { ...pick(current, names), ...fromKeys(sets, (name) => setsSeen[name] ?? []) },
    restores,
  });
  const commands = [
    ...(names.length > 0 ? [update] : []),
    ...(restores ? lostReverts(attempt, records) : []),
  ];
  if (commands.length === 0) return DONE;
  return { state: clashing.length > 0 ? 'clash' : 'ready', commands, clashing };
}

/** A payout's jobs only ever leave it, so one that the device's copy lacks was reverted. */
function lostReverts({ record }: Attempt, { payouts }: Records): Command[] {
  if (!record || !('jobIds' in record)) return [];
  const kept = new Set(record.jobIds);
  const reverted = payouts.get(record.id)?.jobIds.filter((id) => !kept.has(id)) ?? [];
  return reverted.map((id) => ({ type: 'job.revertPayout', id, body: { payoutId: record.id } }));
}

function planCreation(attempt: Attempt, records: Records): Review {
  const { id, body, restores } = attempt.command;
  const type = recordTypeOf(attempt.command.type);
  const input = relinkedValues(
    attempt,
    withCompletion(type, { ...inputOf(type, attempt.record), ...body }),
    records,
  );
  if (type === 'payouts' && !input.adjustment && isEmptyPayout({ ...defaultsOf(PAYOUT_FIELDS), ...input }))
    return DONE;
  const history = historyOf(records, type, id);
  const isNew = restores
    ? descendsFrom(restores.history, history)
    : verbOf(attempt.command.type) === 'create';
  const commands = [commandFor(type, 'create', id, input, { restores, seen: isNew ? undefined : {} })];
  return { state: isNew ? 'ready' : 'deleted', commands, clashing: [] };
}

function planDeletion(attempt: Attempt, current: Values & { history: History }, records: Records): Review {
  const { id, seen, restores } = relinked(attempt, records);
  const type = recordTypeOf(attempt.command.type);
  const isSuccessor = restores !== undefined && descendsFrom(restores.history, current.history);
  const clashing = isSuccessor ? [] : clashingFields(type, current, seen ?? {});
  const isUnseen = clashing.length > 0 || (restores !== undefined && !isSuccessor && !seen);
  const commands = [
    commandFor(type, 'delete', id, attempt.command.body, { seen: editableOf(type, current), restores }),
  ];
  return { state: isUnseen ? 'clash' : 'ready', commands, clashing };
}

function plan(attempt: Attempt, records: Records): Review {
  const { command } = attempt;
  if (command.type === 'job.revertPayout') {
    const { payoutId } = records.jobs.get(command.id) ?? {};
    const isPaid = payoutId && payoutId === (command.body.payoutId ?? payoutId);
    return isPaid ? { state: 'ready', commands: [command], clashing: [] } : DONE;
  }
  const type = recordTypeOf(command.type);
  const history = command.restores?.history;
  // Another device has put it back.
  if (history && descendsFrom(historyOf(records, type, command.id), history)) return DONE;
  const current = findRecord(records, type, command.id);
  if (verbOf(command.type) === 'delete') {
    if (current) return planDeletion(attempt, current, records);
    // The server has to learn of the deletion all the same, or another device would put the record back.
    const isNews = history && descendsFrom(history, historyOf(records, type, command.id));
    return isNews
      ? { ...DONE, commands: [commandFor(type, 'delete', command.id, {}, { restores: { history } })] }
      : DONE;
  }
  return current ? planEdit(attempt, current, records) : planCreation(attempt, records);
}

export function isDone(attempt: Attempt, records: Records): boolean {
  return plan(attempt, records).state === 'done';
}

export function refusalOf(command: Command, { actedAt }: Attempt, records: Records): Refusal | undefined {
  try {
    decide(command, records, { actedAt, revision: 0 });
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

export function review(attempt: Attempt, records: Records): Review {
  const planned = plan(attempt, records);
  const refusal = planned.commands[0] && refusalOf(planned.commands[0], attempt, records);
  return { ...planned, refusal, state: refusal && planned.state === 'ready' ? 'blocked' : planned.state };
}
