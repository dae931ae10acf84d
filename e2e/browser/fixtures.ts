import { test as base, expect, type BrowserContext } from '@playwright/test';
import type { Collection, RecordOf } from '@tracker/core/records/collections';
import type { Command } from '@tracker/core/rules/commands';
import { TEST_MOMENT, type TimedCommand } from '@tracker/core/testing/ledgers';

import { Client, succeeded } from '../../server/testing/client';
import type { SeededAccount } from '../../server/testing/seed';
import { App } from './app';
import { Faults } from './faults';
import { openSite, signIn, type Site } from './site';

/** An account as the server has it. */
export interface Account extends SeededAccount {
  api: Client;
  /** Makes a change from another device. */
  send(command: Command): Promise<void>;
  /** Waits until the server has exactly these records, in any order. */
  expectRecords<C extends Collection>(collection: C, records: Partial<RecordOf[C]>[]): Promise<void>;
}

type History = readonly (Command | TimedCommand)[];

interface Fixtures {
  /** What the device's clock says at the start. Tuesday, March 10, 2026, unless a test says otherwise. */
  now: string;
  faults: Faults;
  app: App;
  seed(history?: History): Promise<Account>;
  /** Seeds an account, signs in to it and opens a tab. */
  start(history?: History, tab?: string): Promise<Account>;
  otherDevice(account: Account): Promise<App>;
}

function accountOn(site: Site, seeded: SeededAccount): Account {
  const api = new Client(site.url, seeded.token);
  return {
    ...seeded,
    api,
    send: async (command) => void succeeded(await api.send(command, { 'acted-at': TEST_MOMENT })),
    expectRecords: (collection, records) =>
      expect(async () => {
        const listed = await api.list(collection);
        expect(listed).toEqual(expect.arrayContaining(records.map((one) => expect.objectContaining(one))));
        expect(listed).toHaveLength(records.length);
      }).toPass({ timeout: 10_000, intervals: [100] }),
  };
}

async function prepare(context: BrowserContext, faults: Faults, now: string): Promise<void> {
  await faults.watch(context);
  await context.clock.install({ time: now });
}

export const test = base.extend<Fixtures, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const site = await openSite();
      await use(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, use) => use(site.url),
  now: [TEST_MOMENT, { option: true }],
  faults: [
    async ({ context, now }, use) => {
      const faults = new Faults();
      await prepare(context, faults, now);
      await use(faults);
      expect(faults.unexpected).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page, faults }, use) => use(new App(page, faults)),
  seed: ({ site }, use) =>
    use(async (history = []) => {
      const timed = history.map((step) =>
        'actedAt' in step ? step : { command: step, actedAt: TEST_MOMENT },
      );
      return accountOn(site, await site.seed(timed));
    }),
  start: ({ app, site, seed }, use) =>
    use(async (history, tab) => {
      const account = await seed(history);
      await signIn(app.page, site, account);
      if (tab) await app.tab(tab);
      app.taps = 0;
      return account;
    }),
  otherDevice: async ({ browser, site, faults, now }, use) => {
    const context = await browser.newContext();
    await prepare(context, faults, now);
    await use(async (account) => {
      const page = await context.newPage();
      await signIn(page, site, account);
      return new App(page, faults);
    });
    await context.close();
  },
});

export { expect };
