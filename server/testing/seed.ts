import { randomUUID } from 'node:crypto';

import type { Session } from '@tracker/core/api/protocol';
import { validateCommand } from '@tracker/core/rules/validation';
import type { TimedCommand } from '@tracker/core/testing/ledgers';

import { insertAccount, profileOf, readAccount } from '../src/accounts/accounts';
import { HASH_COST, hashPassword } from '../src/accounts/passwords';
import { issueToken } from '../src/accounts/tokens';
import { openConfiguredDatabase } from '../src/database/open';
import type { Db } from '../src/database/tables';
import { applyCommand } from '../src/ledger/apply-command';
import { readSettings } from '../src/settings';

export interface SeedOptions {
  /** Usually `sampleWork(...)`. */
  history?: readonly TimedCommand[];
  name?: string;
  email?: string;
  password?: string;
}

export interface SeededAccount extends Session {
  email: string;
  password: string;
}

/** Makes an account and runs its history through the server's write path, all in one transaction. */
export async function seedAccount(db: Db, options: SeedOptions = {}): Promise<SeededAccount> {
  const {
    history = [],
    name = 'Sam Rivera',
    email = `${randomUUID()}@example.com`,
    password = 'brass tumbler 42',
  } = options;
  const passwordHash = await hashPassword(password, HASH_COST);
  return db.transaction().execute(async (transaction) => {
    const { id } = await insertAccount(transaction, { name, email, passwordHash }, new Date());
    await runHistory(transaction, id, history);
    const token = await issueToken(transaction, id, Date.now());
    return { token, profile: profileOf(await readAccount(transaction, id)), email, password };
  });
}

export async function runHistory(
  transaction: Db,
  accountId: string,
  history: readonly TimedCommand[],
): Promise<void> {
  for (const { command, actedAt } of history) {
    await applyCommand(
      transaction,
      await readAccount(transaction, accountId),
      validateCommand(command),
      actedAt,
    );
  }
}

/** Opens the SQLite database of a data folder, whose server may be running, for as long as `use` takes. */
export async function withDataFolder<T>(dataDir: string, use: (db: Db) => Promise<T>): Promise<T> {
  const db = await openConfiguredDatabase(readSettings({}, { DATA_DIR: dataDir, WEB_DIR: dataDir }));
  return use(db).finally(() => db.destroy());
}
