/** A reference to a record that is gone moves to its namesake. Without one, a loose link is emptied. */
import { referencesIn } from '../records/collections';
import { recordTypeOf, type Command } from '../rules/commands';
import { findNamesake, findRecord, type Records } from '../rules/context';
import { changedFields, fromKeys, type Values } from '../values/objects';
import type { Attempt } from './write';

export function relinkedValues({ command, names = {} }: Attempt, values: Values, records: Records): Values {
  const type = recordTypeOf(command.type);
  const links = referencesIn(type, values).flatMap(({ name, to, id, isLoose }) => {
    if (records[to].get(id)) return [];
    const namesake = findNamesake(records[to], names[id]);
    return namesake || isLoose ? [[name, namesake?.id ?? null]] : [];
  });
  return links.length === 0 ? values : { ...values, ...Object.fromEntries(links) };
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
