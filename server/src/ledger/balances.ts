import type { Collection, RecordOf } from '@tracker/core/records/collections';
import { balanceOf, type Balance } from '@tracker/core/reports/balances';

import type { Db } from '../database/tables';
import { recordsIn, rowsHolding } from './records';

export async function readBalances(db: Db, accountId: string): Promise<Balance[]> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (transaction) => {
    const read = async <C extends Collection>(
      collection: C,
      holding: Partial<RecordOf[C]> = {},
    ): Promise<RecordOf[C][]> =>
      recordsIn(collection, await rowsHolding(transaction, accountId, collection, holding).execute());
    const owing = {
      pending: [
        ...(await read('jobs', { payoutStatus: 'pending' })),
        ...(await read('adjustments', { payoutId: null })),
      ],
      payouts: await read('payouts'),
    };
    const ids = (await read('companies')).map(({ id }) => id).sort();
    return [null, ...ids].map((companyId) => balanceOf(companyId, owing));
  });
}
