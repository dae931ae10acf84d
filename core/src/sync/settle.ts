/** What the app does about a write that didn't arrive, without asking. */
import { definitionOf, fieldOf } from '../records/collections';
import { defaultsOf } from '../records/fields';
import { recordTypeOf, verbOf, type Command } from '../rules/commands';
import { findNamesake, findRecord, type Records } from '../rules/context';
import { changedFields, omit, pick, type Values } from '../values/objects';
import { refusalOf, review } from './review';
import { commandFor, inputOf, type Attempt } from './write';

export interface Settlement {
  /** To send in its place. */
  commands: Command[];
  /** Whether anything is left for the user to decide. */
  needsUser: boolean;
  /** A clash that settling it brought up in another record. */
  leftover?: Attempt;
}

export const ASK: Settlement = { commands: [], needsUser: true };

/** The same wishes as an edit of the record that has the name. A term that was never set is no wish. */
function editOfNamesake(attempt: Attempt, records: Records): Attempt | undefined {
  const { id, body, seen = {}, restores } = attempt.command;
  const type = recordTypeOf(attempt.command.type);
  const verb = verbOf(attempt.command.type);
  if (type === 'profile' || verb === 'delete') return undefined;
  const own = records[type].get(id);
  const mine = inputOf(type, { ...attempt.record, ...own, ...body });
  const wasJoined = !own && verb === 'update';
  const namesake = findNamesake(records[type], (wasJoined && seen.name) || mine.name, id);
  // A lost rename may only be waiting for another, which frees the name.
  if (!namesake || (own && restores)) return undefined;
  const unset: Values = defaultsOf(definitionOf(type).fields);
  const wishes: Values = wasJoined ? body : changedFields(unset, omit(mine, ['name']));
  const saw = pick<Values, string>(
    { ...(wasJoined ? seen : unset), name: namesake.name },
    Object.keys(wishes),
  );
  const command = commandFor(type, 'update', namesake.id, wishes, { seen: saw });
  return { ...attempt, command, record: { ...namesake, ...wishes }, title: namesake.name };
}

/** Two records of one name become one. */
function join({ command }: Attempt, edit: Attempt, records: Records): Settlement {
  const type = recordTypeOf(command.type);
  const { state, commands } = review(edit, records);
  const removal = findRecord(records, type, command.id)
    ? [commandFor(type, 'delete', command.id, { replacementId: edit.command.id })]
    : [];
  if (state === 'done' || state === 'ready') return { commands: [...commands, ...removal], needsUser: false };
  return { commands: removal, needsUser: false, leftover: edit };
}

export function settle(attempt: Attempt, records: Records): Settlement {
  const { state, commands, clashing } = review(attempt, records);
  if (state === 'done' || state === 'ready') return { commands, needsUser: false };
  const namesakeEdit = state === 'clash' ? undefined : editOfNamesake(attempt, records);
  if (namesakeEdit) return join(attempt, namesakeEdit, records);

  const [edit] = commands;
  if (!edit || verbOf(edit.type) !== 'update' || (state === 'blocked' && edit.restores)) return ASK;
  // Whatever a rule has against the figures, the words stand by themselves.
  const isFigure = (name: string): boolean => fieldOf(recordTypeOf(edit.type), name).kind !== 'text';
  const held = state === 'clash' ? clashing : Object.keys(edit.body).filter(isFigure);
  const body = omit<Values>(edit.body, held);
  const rest = { type: edit.type, id: edit.id, body, seen: omit(edit.seen ?? {}, held) } as Command;
  return Object.keys(body).length === 0 || refusalOf(rest, attempt, records)
    ? ASK
    : { commands: [rest], needsUser: true };
}
