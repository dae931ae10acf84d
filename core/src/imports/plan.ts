import { definitionOf, type RecordOf } from '../records/collections';
import { recordTypeOf, type Command } from '../rules/commands';
import type { Records } from '../rules/context';
import { decide } from '../rules/decide';
import type { Changes } from '../records/changes';
import { BODY_SCHEMAS, validate } from '../rules/validation';
import type { Day } from '../values/days';
import { Refusal } from '../values/refusal';
import type { ImportKind } from './headings';
import { unreadable, type LeftOut } from './rows';

/** What an import would do. */
export interface Plan<K extends ImportKind = ImportKind> {
  /** Validated, and in the order in which to save them. */
  commands: Command[];
  records: RecordOf[K][];
  leftOut: LeftOut[];
}

const MULTIPLIERS = [0x9e3779b1, 0x85ebca77, 0xc2b2ae3d, 0x27d4eb2f];

/** The same text always gives the same UUID. */
export function idFrom(text: string): string {
  const words = MULTIPLIERS.map((multiplier) => {
    let hash = multiplier;
    for (let index = 0; index < text.length; index++) {
      hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, '0');
  });
  return words.join('').replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-8$3-8$4-');
}

/**
 * A row's id follows from what it says, so its record is known again after an edit, and on another device.
 * Equal rows in one file are counted, which gives each an id of its own.
 */
export function rowIds(): (...facts: unknown[]) => string {
  const counts = new Map<string, number>();
  return (...facts) => {
    const key = facts.join('|').toLowerCase();
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return idFrom(`${counts.get(key)}|${key}`);
  };
}

/** Runs the command by the rules, and words their refusal with the fields' labels. */
export function tryOut(asked: Command, records: Records, today: Day): [Command, Changes] {
  try {
    const command = { ...asked, body: validate(BODY_SCHEMAS[asked.type], asked.body) } as Command;
    return [command, decide(command, records, { actedAt: `${today}T12:00:00Z`, revision: 0 })];
  } catch (error) {
    if (!(error instanceof Refusal) || !error.fields) throw error;
    const { fields } = definitionOf(recordTypeOf(asked.type));
    throw unreadable(
      Object.entries(error.fields)
        .map(([name, complaint]) => `${fields[name]?.label ?? name}: ${complaint}`)
        .join('. '),
    );
  }
}
