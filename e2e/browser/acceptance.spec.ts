import { addCompletedJob, addJob, pay } from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';
import { barsOf, exportCsv, logExpense, OFFLINE_BANNER, register, trySignIn } from './steps';

const ON_PROFIT = { client: 'Ana', total: 50_000, materialCost: 10_000, commissionBasis: 'profit' } as const;

test('acceptance 1: register', async ({ app, page }) => {
  await page.goto('/');
  await register(app);
  await app.expectLabels('Total jobs: 0', 'Completed jobs: 0');
  await app.expectLabels('Unpaid commission: $0.00', 'Earned commission: $0.00');
  await app.expectText('No jobs yet');
});

test('acceptance 2: commission on total', async ({ app, start }) => {
  const account = await start([], 'Jobs');
  await app.tap('Add job');
  await app.expectFields({ 'Commission rate': '10' });
  await app.expectChoices({ 'Commission basis': 'Total', Status: 'Scheduled' });
  await app.fill({ Client: 'Ana', 'Job total': '500.00' });
  await app.tap('Save');
  await expect(app.button('Ana, Untyped, Scheduled, total $500.00, commission $50.00')).toContainText(
    '$50.00',
  );
  await account.expectRecords('jobs', [{ total: 50_000, commissionAmount: 5_000 }]);
});

test('acceptance 3: commission on profit', async ({ app, start }) => {
  const account = await start([addJob(1, { client: 'Ana', total: 50_000 })], 'Jobs');
  await app.tap(/^Ana,/);
  await app.choose({ 'Commission basis': 'Profit' });
  await app.fill({ 'Material cost': '100.00', 'Other cost': '0' });
  await app.tap('Save');
  await expect(app.jobRows).toContainText('$40.00');
  await account.expectRecords('jobs', [{ commissionAmount: 4_000 }]);
});

test('acceptance 4: completing a job', async ({ app, start }) => {
  await start([addJob(1, ON_PROFIT)], 'Jobs');
  await app.tap(/^Ana,/);
  await app.choose({ Status: 'Completed' });
  await app.tap('Save');
  await app.tab('Tracker');
  await app.expectLabels(
    /^Commission, income \$40.00, From job, Ana/,
    /^Materials, expense \$100.00, From job/,
  );
  await expect(app.text('From job')).toHaveCount(2);
  await app.tab('Payouts');
  await app.expectLabels('Pending: $40.00');
});

test('acceptance 5: no duplicates', async ({ app, start }) => {
  const account = await start([addCompletedJob(1, ON_PROFIT)], 'Jobs');
  await app.tap(/^Ana,/);
  await app.fill({ 'Job total': '600.00' });
  await app.tap('Save');
  await app.tab('Tracker');
  await expect(app.button(/, income /)).toHaveText([/\+\$50\.00/]);
  await account.expectRecords('entries', [
    { kind: 'income', amount: 5_000 },
    { kind: 'expense', amount: 10_000 },
  ]);
});

test('acceptance 6: marking paid', async ({ app, start }) => {
  const account = await start([addCompletedJob(1), addCompletedJob(2, { total: 25_000 })], 'Payouts');
  await app.expectLabels('March 2026: Paid $0.00');
  expect(await barsOf(app)).toEqual([]);
  await app.tick(/^Client 1,/);
  await app.tick(/^Client 2,/);
  await app.tap('Mark paid', 'Mark paid');
  await app.expectLabels('Pending: $0.00', 'Paid: $75.00', 'March 2026: Paid $75.00');
  await expect.poll(() => barsOf(app)).toHaveLength(1);
  await account.expectRecords('payouts', [{ amount: 7_500, paidDate: '2026-03-10' }]);
});

test('acceptance 7: paid job protection', async ({ app, start }) => {
  const account = await start([addCompletedJob(1), pay(2, [1])], 'Jobs');
  await app.tap(/^Client 1,/);
  await app.choose({ Status: 'In progress' });
  await app.tap('Save');
  await expect(app.text('Revert payout first')).toBeInViewport();
  await account.expectRecords('jobs', [{ status: 'completed', payoutStatus: 'paid' }]);
});

test('acceptance 8: data isolation', async ({ app, start }) => {
  const first = await start();
  await app.tap('Add job');
  await app.fill({ Client: 'Only for A' });
  await app.tap('Save');
  await app.tab('Settings');
  await first.expectRecords('jobs', [{ client: 'Only for A' }]);
  await app.tap('Sign out');
  await register(app);
  await app.tab('Jobs');
  await app.expectText('No jobs yet');
  expect(await app.stored()).not.toContain('Only for A');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  for (const reloads of [false, true]) {
    const title = `acceptance 9: offline edits${reloads ? ', with a reload while offline' : ''}`;
    test(title, async ({ app, page, start, otherDevice }) => {
      const account = await start([], 'Tracker');
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await app.goOffline();
      await logExpense(app, 'Fuel', '42.50');
      if (reloads) await page.reload();
      await app.expectText(OFFLINE_BANNER, '1 waiting');
      await app.expectLabels('Fuel, expense $42.50, not synced yet');
      await account.expectRecords('entries', []);

      await app.goOnline();
      await app.expectLabels('Fuel, expense $42.50');
      await expect(app.text(OFFLINE_BANNER)).toBeHidden();
      const other = await otherDevice(account);
      await other.tab('Tracker');
      await other.expectLabels('Fuel, expense $42.50');
    });
  }
});

test('acceptance 10: CSV export', async ({ app, start }) => {
  await start(
    [addJob(1, { total: 50_000 }), addJob(2, { total: 11_995 }), addJob(3, { total: 5 })],
    'Settings',
  );
  const [header = [], ...rows] = (await exportCsv(app, 'jobs'))
    .trim()
    .split('\r\n')
    .map((line) => line.split(','));
  const column = (name: RegExp) => rows.map((row) => row[header.findIndex((cell) => name.test(cell))]).sort();
  expect(rows).toHaveLength(3);
  expect(column(/total$/i)).toEqual(['0.05', '119.95', '500.00']);
  expect(column(/^commission ?(amount)?$/i)).toEqual(['0.01', '12.00', '50.00']);
});

test('acceptance 11: tab customization', async ({ app, page, start }) => {
  await start([], 'Settings');
  const rest = [/Dashboard/, /Jobs/, /Payouts/, /Settings/];
  await app.touch(app.find('switch', 'Show Tracker'));
  await expect(app.find('tab')).toHaveText(rest);
  await page.goto('/');
  await expect(app.find('tab')).toHaveText(rest);
});

test('acceptance 12: account deletion', async ({ app, start, faults }) => {
  faults.allowStatus(401, 403);
  const { email, password } = await start([addJob(1)], 'Settings');
  await app.tap('Delete account');
  await app.fill({ Password: 'not my password' });
  await app.tap('Delete everything');
  await app.expectText(/wrong password/i);
  await app.fill({ Password: password });
  await app.tap('Delete everything');
  await trySignIn(app, email, password);
  await app.expectText('Wrong email or password');
  expect(await app.stored()).not.toContain('Client 1');
});
