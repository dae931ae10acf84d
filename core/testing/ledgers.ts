import { allEntries, applyChanges, emptyLedger, type Ledger } from '../src/ledger/ledger';
import type { RecordLists } from '../src/records/changes';
import { COLLECTIONS } from '../src/records/collections';
import { newProfile } from '../src/records/profile';
import type { Command } from '../src/rules/commands';
import { decide } from '../src/rules/decide';
import { validateCommand } from '../src/rules/validation';
import type { Moment } from '../src/values/days';
import { fromKeys } from '../src/values/objects';

export interface TimedCommand {
  command: Command;
  actedAt: Moment;
}

export const TEST_DAY = '2026-03-10';
export const TEST_MOMENT = `${TEST_DAY}T09:00:00-07:00`;

export function blankLedger(): Ledger {
  const owner = {
    uid: 'owner',
    name: 'Sam',
    email: 'sam@example.com',
    createdAt: '2024-01-01T00:00:00.000Z',
  };
  return emptyLedger(newProfile(owner));
}

export function run(
  ledger: Ledger,
  { command, actedAt }: TimedCommand,
  revision: number = 1,
  stamp?: string,
): Ledger {
  return applyChanges(ledger, decide(validateCommand(command), ledger, { actedAt, revision, stamp }));
}

export function ledgerAfter(history: readonly TimedCommand[], start: Ledger = blankLedger()): Ledger {
  return history.reduce((ledger, step, index) => run(ledger, step, index + 1), start);
}

/** The ledger after these commands, all made at TEST_MOMENT. */
export function ledgerWith(...commands: Command[]): Ledger {
  return ledgerAfter(commands.map((command) => ({ command, actedAt: TEST_MOMENT })));
}

export function recordsOf(ledger: Ledger): RecordLists {
  return {
    ...(fromKeys(COLLECTIONS, (collection) => ledger[collection].values()) as RecordLists),
    entries: allEntries(ledger),
  };
}
