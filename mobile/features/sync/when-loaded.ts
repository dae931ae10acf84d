import type { Ledger } from '@tracker/core/ledger/ledger';

import { reportFailure } from '@/components/errors';
import { wholeLedger } from '@/store/actions';

/** Makes a document, unless the account is still loading. */
export function whenLoaded(make: (ledger: Ledger) => Promise<void> | void): void {
  reportFailure((async (): Promise<void> => make(wholeLedger()))());
}
