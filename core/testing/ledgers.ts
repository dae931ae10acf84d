import type { Command } from '../src/commands';
import type { Moment } from '../src/days';
import { allEntries, applyChanges, decideOnLedger, emptyLedger, type Ledger } from '../src/ledger';
import { newProfile } from '../src/rules/profile';
import { listShelf } from '../src/shelf';
import { validateCommand } from '../src/validation';
import type { AccountRecords } from './invariants';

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

export function run(ledger: Ledger, { command, actedAt }: TimedCommand, revision: number = 1): Ledger {
  return applyChanges(ledger, decideOnLedger(ledger, validateCommand(command), { actedAt, revision }));
}

export function ledgerAfter(history: readonly TimedCommand[], start: Ledger = blankLedger()): Ledger {
  return history.reduce((ledger, step, index) => run(ledger, step, index + 1), start);
}

/** The ledger after these commands, all made at TEST_MOMENT. */
export function ledgerWith(...commands: Command[]): Ledger {
  return ledgerAfter(commands.map((command) => ({ command, actedAt: TEST_MOMENT })));
}

export function recordsOf(ledger: Ledger): AccountRecords {
  return {
    jobTypes: [...ledger.jobTypes.values()],
    jobs: listShelf(ledger.jobs),
    entries: allEntries(ledger),
    payouts: listShelf(ledger.payouts),
  };
}
