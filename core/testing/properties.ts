import fc from 'fast-check';

import type { Ledger } from '../src/ledger/ledger';
import { randomLedgers } from './random-ledger';

/** The seed is fixed, so a failure is the change's fault and not the day's. */
export function forAll<T>(values: fc.Arbitrary<T>, check: (value: T) => void, numRuns: number = 200): void {
  fc.assert(fc.property(values, check), { seed: 20260310, numRuns });
}

/** Checks after every command, so whatever is remembered from one ledger is tried against the next. */
export function forAllLedgers(check: (ledger: Ledger) => void, numRuns: number = 10): void {
  const checkRun = (seed: number): void => {
    for (const ledger of randomLedgers(seed, 60)) check(ledger);
  };
  forAll(fc.noShrink(fc.nat()), checkRun, numRuns);
}
