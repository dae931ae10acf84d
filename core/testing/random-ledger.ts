import type { Ledger } from '../src/ledger/ledger';
import { Refusal } from '../src/values/refusal';
import { blankLedger, run, TEST_DAY, TEST_MOMENT } from './ledgers';
import { Random } from './random';
import { randomCommand } from './random-command';

/** The ledger after each random command that the rules accepted. */
export function* randomLedgers(seed: number, commands: number): Generator<Ledger> {
  const random = new Random(seed);
  let ledger = blankLedger();
  for (let revision = 1; revision <= commands; revision++) {
    try {
      ledger = run(
        ledger,
        { command: randomCommand(random, ledger, TEST_DAY), actedAt: TEST_MOMENT },
        revision,
      );
    } catch (error) {
      if (error instanceof Refusal) continue;
      throw error;
    }
    yield ledger;
  }
}
