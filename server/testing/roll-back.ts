import { readAccount } from '../src/accounts/accounts';
import type { Db } from '../src/database/tables';

const OWNED = ['records', 'earlier_stamps', 'idempotency_keys', 'tokens'] as const;

/** Gives the function that turns the account's rows back to what they are now, as an old file copied in would. */
export async function rememberRows(db: Db, accountId: string): Promise<() => Promise<void>> {
  const account = await readAccount(db, accountId);
  const owned = await Promise.all(
    OWNED.map(
      async (table) =>
        [
          table,
          await db.selectFrom(table).selectAll().where('account_id', '=', accountId).execute(),
        ] as const,
    ),
  );
  return () =>
    db.transaction().execute(async (transaction) => {
      await transaction.deleteFrom('accounts').where('email', '=', account.email).execute();
      await transaction.insertInto('accounts').values(account).execute();
      for (const [table, rows] of owned) {
        if (rows.length > 0) await transaction.insertInto(table).values(rows).execute();
      }
    });
}
