import { openExistingDatabase } from '../database/open';
import type { Db } from '../database/tables';
import { newStamp } from '../ledger/cursors';
import type { Settings } from '../settings';

export const SIGNED_OUT = 'Every sign-in was ended. Devices keep their records, and sign in again';

export interface RestoreOptions {
  signOut: boolean;
}

/** Makes every device compare its records with the server's, and ends reset links that may since have been used. */
export async function beginNewHistory(db: Db, { signOut }: RestoreOptions): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('accounts').set({ stamp: newStamp() }).execute();
    await transaction.deleteFrom('earlier_stamps').execute();
    await transaction.deleteFrom('reset_links').execute();
    if (signOut) await transaction.deleteFrom('tokens').execute();
  });
}

export async function markRestored(settings: Settings): Promise<string[]> {
  const db = await openExistingDatabase(settings);
  // Nothing tells which of the backup's sign-ins were ended after it was made.
  await beginNewHistory(db, { signOut: true }).finally(() => db.destroy());
  return ['Marked as restored', SIGNED_OUT];
}
