import { recordsOf } from '@tracker/core/testing/ledgers';

import { StandIn, type Seeded, type SeedOptions } from './stand-in';
import { TestPhone } from './test-phone';

export interface SignedIn {
  api: StandIn;
  user: Seeded;
  phone: TestPhone;
}

/** A phone that has signed in to an account on a new stand-in, and synced. */
export async function signedIn(options?: SeedOptions): Promise<SignedIn> {
  const api = new StandIn();
  const user = api.seed(options);
  return { api, user, phone: await new TestPhone({ api }).signIn(user) };
}

/** The clients of the jobs in a phone's state or in an account on the stand-in, sorted. */
export function clientsIn({ ledger }: Pick<Seeded['account'], 'ledger'>): string[] {
  return recordsOf(ledger)
    .jobs.map((job) => job.client)
    .sort();
}

/** Lets everything run that waits only on fakes. */
export function untilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Lets the next read of the feed be answered, but holds its reply until the returned function is called. */
export function holdNextPage(api: StandIn): () => void {
  const { changes } = api;
  let release = (): void => undefined;
  const held = new Promise<void>((resolve) => (release = resolve));
  api.changes = (...args) => {
    api.changes = changes;
    return api.changes(...args).finally(() => held);
  };
  return release;
}
