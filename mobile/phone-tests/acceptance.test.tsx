import { addCompletedJob, addJob } from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';

import { launch } from '@/testing/phone/launch';
import { launchSignedIn, PASSWORD, register, signIn } from '@/testing/phone/steps';

test('a job goes from registering to the Tracker with one entry for its commission', async () => {
  const app = await launch();
  await register(app, 'ana@example.com');
  expect(app.shows('No jobs yet')).toBe(true);
  expect(app.shows('Total jobs: 0')).toBe(true);
  expect(app.shows('Earned commission: $0.00')).toBe(true);

  await app.tap('Jobs', 'Add job');
  await app.fill({ Client: 'Harbor Cafe', 'Job total': '500.00' });
  expect(app.shows('$500.00 × 10% = $50.00')).toBe(true);
  await app.tap('Save');
  expect(app.shows(/^Harbor Cafe, .*Scheduled.*commission \$50\.00/)).toBe(true);
  expect(app.handset.haptics).toEqual(['success']);

  await app.tap(/^Harbor Cafe, /);
  await app.choose('Commission basis', 'Profit');
  await app.fill({ 'Material cost': '100.00' });
  await app.tap('Save');
  expect(app.shows(/^Harbor Cafe, .*commission \$40\.00/)).toBe(true);

  await app.tap(/^Harbor Cafe, /);
  await app.choose('Status', 'Completed');
  await app.tap('Save', 'Payouts');
  expect(app.shows('Pending: $40.00')).toBe(true);
  await app.tap('Tracker');
  expect(app.shows(/^Commission, income \$40\.00, From job/)).toBe(true);
  expect(app.shows(/^Materials, expense \$100\.00, From job/)).toBe(true);

  await app.tap(/^Commission, income/);
  await app.fill({ 'Job total': '600.00' });
  await app.tap('Save');
  expect(app.count(/^Commission, income/)).toBe(1);
  expect(app.shows(/^Commission, income \$50\.00/)).toBe(true);
});

test('two jobs are paid in one payout, and a paid job stays completed', async () => {
  const { app, user, handset } = await launchSignedIn([
    addCompletedJob(1),
    addCompletedJob(2, { total: 30_000 }),
  ]);
  await app.tap('Payouts', /^Client 1, /, /^Client 2, /, 'Mark paid', 'Mark paid');
  expect(app.shows('Pending: $0.00')).toBe(true);
  expect(app.shows('October 2026: Paid $80.00')).toBe(true);
  expect(recordsOf(user.account.ledger).payouts).toMatchObject([{ amount: 8_000, paidDate: '2026-10-28' }]);

  await app.tap('Jobs', /^Client 1, /);
  await app.choose('Status', 'In progress');
  await app.tap('Save');
  expect(app.shows('Revert payout first')).toBe(true);
  expect(handset.announcements).toContain('Revert payout first');
});

test("the next user of the phone sees none of the last one's jobs", async () => {
  const { app, handset } = await launchSignedIn([addJob(1)]);
  expect(app.shows(/^Client 1, /)).toBe(true);
  await app.tap('Settings', 'Sign out');
  expect([...handset.keychain, ...handset.storage]).toEqual([]);
  await register(app, 'ben@example.com');
  await app.tap('Jobs');
  expect(app.shows('No jobs yet')).toBe(true);
});

test('an expense added offline survives a restart and syncs on reconnecting', async () => {
  const { app, user, handset } = await launchSignedIn([addJob(1)]);
  await app.setOnline(false);
  await app.tap('Tracker', 'Add entry');
  await app.fill({ Amount: '42.50', Category: 'Fuel' });
  await app.tap('Save');

  const restarted = await launch(handset);
  expect(restarted.shows('Offline — changes will sync')).toBe(true);
  expect(restarted.shows(/^Client 1, /)).toBe(true);
  expect(recordsOf(user.account.ledger).entries).toEqual([]);
  await restarted.setOnline(true);
  expect(recordsOf(user.account.ledger).entries).toMatchObject([{ category: 'Fuel', amount: 4_250 }]);
  expect(restarted.shows('Offline — changes will sync')).toBe(false);
});

test('a hidden tab stays hidden after a restart, and a deleted account is gone', async () => {
  const { app, user, handset } = await launchSignedIn();
  await app.tap('Settings');
  await app.toggle('Show Tracker');

  const restarted = await launch(handset);
  expect(['Jobs', 'Tracker'].map((tab) => restarted.shows(tab))).toEqual([true, false]);
  await restarted.tap('Settings', 'Delete account');
  await restarted.fill({ Password: PASSWORD });
  await restarted.tap('Delete everything');
  expect([...handset.keychain, ...handset.storage]).toEqual([]);
  await signIn(restarted, user.email);
  expect(restarted.shows('Wrong email or password')).toBe(true);
});
