import { categoriesInBucket } from './categories';
import { revenueByTypeInBucket } from './figures';
import { searchIndexOf } from './job-search';
import type { Ledger } from './ledger';
import { clientsInBucket, clientsOnShelf } from './past-clients';
import { payStateOfBucket } from './payout-figures';

/** Works out, a month a step, what the screens will ask for, so that no tap has to wait for it. */
export function* prepareLedger(ledger: Ledger): Generator<unknown> {
  for (const bucket of ledger.jobs.values()) {
    yield [searchIndexOf, clientsInBucket, payStateOfBucket, revenueByTypeInBucket].map((of) => of(bucket));
  }
  for (const bucket of ledger.entries.values()) yield categoriesInBucket(bucket);
  yield clientsOnShelf(ledger.jobs);
}
