/** A reference to a named record that is gone moves to its namesake, or else is left empty. */
import { fieldOf } from '../records/collections';
import { recordTypeOf, type Command } from '../rules/commands';
import { findNamesake, findRecord, type Records } from '../rules/context';
import { changedFields, fromKeys, type Values } from '../values/objects';
import { referencesIn, type Attempt } from './write';

export function relinkedValues({ command, names = {} }: Attempt, values: Values, records: Records): Values {
  const type = recordTypeOf(command.type);
  const gone = referencesIn(type, values).filter(
    ({ name, to, id }) => fieldOf(type, name).isNullable && !records[to].get(id),
  );
  const links = gone.map(({ name, to, id }) => [name, findNamesake(records[to], names[id])?.id ?? null]);
  return gone.length === 0 ? values : { ...values, ...Object.fromEntries(links) };
}

/** Gives the same command if all that it refers to is there. */
export function relinked(attempt: Attempt, records: Records): Command {
  const { command } = attempt;
  const body = relinkedValues(attempt, command.body, records);
  const moved = command.seen && changedFields(command.seen, relinkedValues(attempt, command.seen, records));
  if (!moved || Object.keys(moved).length === 0)
    return body === command.body ? command : ({ ...command, body } as Command);
  // Where the deletion of what the user saw emptied the field, nobody typed over it.
  const current: Values = findRecord(records, recordTypeOf(command.type), command.id) ?? {};
  const seen = {
    ...command.seen,
    ...fromKeys(Object.keys(moved), (name) => (current[name] ? moved[name] : null)),
  };
  return { ...command, body, seen } as Command;
}
