import type { Changes } from '@tracker/core/changes';
import type { Command } from '@tracker/core/commands';
import type { Moment } from '@tracker/core/days';
import { decide } from '@tracker/core/rules/decide';
import { needsOf } from '@tracker/core/rules/facts';

import { prepared } from '../database/prepared';
import type { AccountRow, Db } from '../database/tables';
import { readFacts } from './facts';
import { putRecords } from './records';

type AccountState = Omit<AccountRow, 'email' | 'password_hash' | 'epoch'>;

const saveAccount = prepared(
  (db, { id, sequence, profile, profile_sequence, job_count, manual_entry_count }: AccountState) =>
    db
      .updateTable('accounts')
      .set({ sequence, profile, profile_sequence, job_count, manual_entry_count })
      .where('id', '=', id),
);

/** The one place where records are written. The transaction must hold the account's lock. */
export async function applyCommand(
  transaction: Db,
  account: AccountRow,
  command: Command,
  actedAt: Moment,
): Promise<Changes> {
  const facts = await readFacts(transaction, account, needsOf(command));
  const changes = decide(command, facts, { actedAt, revision: account.sequence + 1 });
  const { profile } = changes;
  const sequence = (await putRecords(transaction, account.id, changes, account.sequence)) + (profile ? 1 : 0);
  const growth = (noun: string): number =>
    Number(command.type === `${noun}.create`) - Number(command.type === `${noun}.delete`);
  await saveAccount(transaction, {
    id: account.id,
    sequence,
    profile: profile ? JSON.stringify(profile) : account.profile,
    profile_sequence: profile ? sequence : account.profile_sequence,
    job_count: account.job_count + growth('job'),
    manual_entry_count: account.manual_entry_count + growth('entry'),
  });
  return changes;
}
