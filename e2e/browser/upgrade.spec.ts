import accounts from '../../fixtures/format-1/accounts.json';
import device from '../../fixtures/format-1/device.json';
import { Client } from '../../server/testing/client';
import { loadFormat1 } from '../../server/testing/format-1';
import { makeTempFolder, removeFolder } from '../../server/testing/temp-folder';
import { test as base, expect } from './fixtures';
import { openSite } from './site';

const API = '**/api/**';

/** Runs in the page. The names are release 1.0.0's. */
function fillIndexedDb(values) {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('commission-tracker', 1);
    opening.onupgradeneeded = () => {
      const store = opening.result.createObjectStore('values');
      for (const [key, value] of Object.entries(values)) store.put(value, key);
    };
    opening.onsuccess = () => resolve(opening.result.close());
    opening.onerror = () => reject(opening.error);
  });
}

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  baseURL: async ({}, use) => {
    const env = { DATA_DIR: makeTempFolder() };
    await loadFormat1(env, Date.now());
    const site = await openSite(undefined, env);
    await use(site.url);
    await site.stop();
    removeFolder(env.DATA_DIR);
  },
});

test.beforeEach(async ({ app, page }) => {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(fillIndexedDb, device);
  app.faults.allow(/ERR_INTERNET_DISCONNECTED/);
  await page.route(API, (route) => route.abort('internetdisconnected'));
  await page.goto('/');
});

test('offline, a browser from 1.0.0 shows the same figures, unsynced writes and appearance', async ({
  app,
}) => {
  await app.expectLabels('Total jobs: 10', 'Completed jobs: 7');
  await app.expectLabels('Unpaid commission: €105.00', 'Earned commission: €369.17');
  await expect(app.find('main')).toHaveCSS('background-color', 'rgb(17, 24, 39)');
  await app.tab('Jobs');
  await app.expectLabels(
    /^Zoë Waiting,.*commission €25\.00.*not synced yet/,
    /^Elm School,.*Completed.*not synced yet/,
  );
  await app.fill({ Search: 'harbor' });
  await app.expectLabels(/^Harbor Cafe,.*Paid.*not synced yet/);
  await app.tab('Tracker');
  await app.expectLabels('Income: €105.00', 'Expense: €46.50', 'Tolls, expense €6.50, not synced yet');
  await app.tab('Payouts');
  await app.expectLabels('Pending: €105.00', 'Paid: €264.17', 'January 2026: Paid €141.67');
  await app.tap('Review');
  await app.expectScreen('Not synced');
  await app.expectText(/Oak Dental/, /€900\.00/, /Mill House/, /Typed in a basement/);
});

test('offline, its drafts are in their editors', async ({ app, page }) => {
  for (const [path, taps, typed] of [
    ['/jobs', ['Add job'], { Client: 'Half typ', 'Job total': '85.' }],
    ['/jobs', [/^Nora Quinn,/], { Client: 'Nora Quinn', Notes: 'Gate code 44' }],
    ['/jobs', [/^Oak Dental,/, 'Copy to new job'], { Client: 'Oak Dental annex', 'Job total': '400.00' }],
    ['/tracker', ['Add entry'], { Amount: '12.', Category: 'Key blan' }],
  ]) {
    await page.goto(path);
    await app.tap(...taps);
    await app.expectText('Here is what you were typing.');
    await app.expectFields(typed);
  }
});

test('it syncs with the data folder from 1.0.0, then records a job, logs it and pays it', async ({
  app,
  page,
  baseURL,
}) => {
  const api = new Client(baseURL, accounts.sqlite.sam.token);
  const amountsOf = (records) => records.map(({ amount }) => amount).sort((a, b) => a - b);
  await app.expectLabels('Total jobs: 10');
  await page.unroute(API);
  await app.sync();
  // Another device had deleted a scheduled job.
  await app.expectLabels('Total jobs: 9', 'Unpaid commission: €105.00', 'Earned commission: €369.17');
  await expect(app.labelled(/not synced yet/)).toHaveCount(0);

  await app.tap('Add job');
  await app.fill({ Client: 'Half typed no more', 'Job total': '800' });
  await app.choose({ Status: 'Completed' });
  await app.tap('Save');
  await app.tab('Tracker');
  await app.expectLabels(/^Commission, income €100\.00, From job, Half typed no more/);
  await app.expectLabels('Income: €205.00', 'Expense: €46.50', 'Tolls, expense €6.50');
  await app.tab('Payouts');
  await app.tick(/^Half typed no more,/);
  await app.tap('Mark paid', 'Mark paid');
  await app.expectLabels('Pending: €105.00', 'Paid: €364.17');

  await expect.poll(async () => amountsOf(await api.list('payouts'))).toEqual([5_000, 7_250, 10_000, 14_167]);
  const { jobs, entries } = await api.records();
  expect(jobs).toHaveLength(10);
  expect(amountsOf(entries.filter(({ source }) => source === 'manual'))).toEqual([650, 2_000, 4_500]);
  await app.expectText('Not synced: 2 changes');
});
