import {
  addCompletedJob,
  addEntry,
  addJob,
  editJob,
  pay,
  remove,
  revert,
} from '@tracker/core/testing/commands';

import { App } from './app';
import { expect, test } from './fixtures';
import { logExpense, OFFLINE_BANNER, trySignIn } from './steps';

test('a refused edit waits in Not synced, and Fix starts from what was typed', async ({ app, start }) => {
  app.faults.allowStatus(404);
  const account = await start([addJob(1)], 'Jobs');
  await app.goOffline();
  await app.tap(/^Client 1,/);
  await app.fill({ Notes: 'Typed in a basement' });
  await app.tap('Save');
  await account.send(remove('job', 1));
  await app.goOnline();
  await app.tab('Settings');
  await app.tap('Review');
  await app.expectText('That job no longer exists', 'Typed in a basement');
  await app.tap('Fix');
  await app.expectFields({ Client: 'Client 1', Notes: 'Typed in a basement' });
  await app.tap('Save');
  await app.expectText('Nothing to fix');
  await account.expectRecords('jobs', [{ client: 'Client 1', notes: 'Typed in a basement' }]);
});

test('a refused edit can be tried again once its cause is gone, or discarded', async ({ app, start }) => {
  app.faults.allowStatus(409);
  const account = await start([addCompletedJob(1), addCompletedJob(2)], 'Jobs');
  await app.goOffline();
  for (const client of [/^Client 1,/, /^Client 2,/]) {
    await app.tap(client);
    await app.fill({ 'Job total': '900' });
    await app.tap('Save');
  }
  await account.send(pay(9, [1, 2]));
  await app.goOnline();
  await app.expectText('Not synced: 2 changes');
  await account.send(revert(1));
  await app.sync();
  await expect(app.button(/^Client 1,.*Unpaid/)).toBeVisible();
  await app.tap('Review', 'Try again');
  await expect(app.button('Discard')).toHaveCount(1);
  await app.tap('Discard');
  await app.expectText('Discard this change?');
  await app.tap('Discard', 'Done');
  await account.expectRecords('jobs', [
    { client: 'Client 1', total: 90_000 },
    { client: 'Client 2', total: 50_000 },
  ]);
});

test('of two devices that pay one job, the second is told and can pay the rest', async ({ app, start }) => {
  app.faults.allowStatus(409);
  const account = await start([addCompletedJob(1), addCompletedJob(2, { total: 10_000 })], 'Payouts');
  await app.goOffline();
  await app.tap('Select all', 'Mark paid');
  await app.fill({ Note: 'Check 7' });
  await app.tap('Mark paid');
  await account.send(pay(9, [1]));
  await app.goOnline();
  await app.expectLabels('Pending: $10.00');
  await app.tap('Review');
  await app.expectText(/Client 1 .* is already paid/);
  await app.tap('Fix');
  await app.expectText('$10.00 for 1 job');
  await app.tap('Mark paid');
  await account.expectRecords('payouts', [{ amount: 5_000 }, { amount: 1_000, note: 'Check 7' }]);
  await expect(app.text(/^Not synced/)).toBeHidden();
});

test('a write whose reply never comes times out, and Retry makes one record', async ({
  app,
  page,
  start,
}) => {
  const account = await start([], 'Tracker');
  await page.route('**/api/v1/entries', (route) => void route.fetch(), { times: 1 });
  await logExpense(app, 'Fuel', '40');
  await account.expectRecords('entries', [{}]);
  // Stopped, so that only Retry can start the next attempt.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 15_000);
  await app.expectText(/slow to answer/, '1 waiting');
  await app.tap('Retry');
  await app.expectLabels('Fuel, expense $40.00');
  await account.expectRecords('entries', [{}]);
});

test("another device's change shows by itself", async ({ app, page, start }) => {
  const account = await start([addJob(1)], 'Jobs');
  await account.send(editJob(1, { client: 'Renamed' }));
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(app.jobRows).toContainText('Renamed', { timeout: 300 });
  }).toPass({ timeout: 10_000, intervals: [0] });
});

test("two tabs lose none of each other's writes, and sign out together", async ({ app, context, start }) => {
  const account = await start([], 'Tracker');
  const second = new App(await context.newPage(), app.faults);
  await second.page.goto('/tracker');
  await second.expectScreen('Tracker');
  await app.goOffline();
  await Promise.all([logExpense(app, 'Fuel', '1'), logExpense(second, 'Tolls', '2')]);
  for (const tab of [app, second]) await tab.expectLabels('Expense: $3.00');
  await app.goOnline();
  await account.expectRecords('entries', [{ amount: 100 }, { amount: 200 }]);
  await app.tab('Settings');
  await app.tap('Sign out');
  await second.expectScreen('Sign in');
});

test('a first load shows its progress, and goes on after a cut', async ({ app, page, seed }) => {
  app.faults.allow(/ERR_FAILED/);
  const { email, password } = await seed(Array.from({ length: 40 }, (_, number) => addJob(number)));
  let firstPages = 0;
  await page.route('**/changes?*', (route) => {
    const url = route.request().url();
    if (url.includes('since=')) return route.abort();
    firstPages += 1;
    return route.continue({ url: `${url}&limit=20` });
  });
  await page.goto('/');
  await trySignIn(app, email, password);
  await app.expectText('Loading your records', /^[1-9]\d% so far/);
  await page.reload();
  await app.tap('Continue offline');
  await app.expectText(/totals are incomplete/);
  expect(firstPages).toBe(1);
  await page.unrouteAll();
  await app.sync();
  await app.expectLabels('Total jobs: 40');
});

test('a 401 returns to Sign In and keeps the queue for that account', async ({ app, start }) => {
  app.faults.allowStatus(401);
  const account = await start([addEntry(1)], 'Tracker');
  await app.goOffline();
  await logExpense(app, 'Tolls', '2');
  await app.tap(/^Fuel,/, 'Delete entry');
  const password = 'another fine phrase';
  await account.api.post('/auth/change-password', { newPassword: password });
  await app.goOnline();
  await app.expectText(/You were signed out/);
  await trySignIn(app, account.email, password);
  await account.expectRecords('entries', [{ category: 'Fuel' }, { category: 'Tolls' }]);
});

test('signing out with unsynced changes asks first, then wipes the device', async ({ app, start }) => {
  await start([], 'Tracker');
  await app.goOffline();
  await logExpense(app, 'Unsynced toll', '2');
  await app.tab('Settings');
  await app.tap('Sign out', 'Cancel');
  await app.expectText(OFFLINE_BANNER, '1 waiting');
  await app.tap('Sign out', 'Sign out anyway');
  await app.expectScreen('Sign in');
  expect(await app.stored()).not.toContain('Unsynced toll');
});

test('on a full device Save says so, and keeps the typing', async ({ app, page, start }) => {
  await start([], 'Tracker');
  await app.tap('Add entry');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await app.fill({ Amount: '40', Category: 'Fuel' });
  await app.tap('Save');
  await expect(app.find('alert')).toContainText(/storage/);
  await app.expectFields({ Amount: '40' });
});
