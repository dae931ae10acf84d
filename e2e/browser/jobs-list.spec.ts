import { addCompletedJob, addJob, addJobType, pay, testId } from '@tracker/core/testing/commands';
import { TEST_DAY } from '@tracker/core/testing/ledgers';
import { shiftDay } from '@tracker/core/values/days';

import { expect, test } from './fixtures';
import { swipe } from './steps';

const WORK = [
  addJobType(9, { name: 'Rekey' }),
  addJob(1, { client: 'François', address: '12 Main St', total: 10_000, jobTypeId: testId(9) }),
  addCompletedJob(2, { client: 'Ben', completedDate: '2026-03-08' }),
  addCompletedJob(3, { client: 'Carla', completedDate: '2026-02-14', jobTypeId: testId(9) }),
  pay(4, [3]),
];

test('rows are grouped by date, newest first, and found by any words', async ({ app, start }) => {
  await start(WORK, 'Jobs');
  await expect(app.find('heading')).toHaveText(['Jobs', 'Today', 'Sun, Mar 8', 'Sat, Feb 14']);
  await expect(app.jobRows).toHaveText([/François.*Scheduled.*Rekey/, /Ben.*Unpaid/, /Carla.*Paid/]);
  await app.expectLabels('Jobs: 3', 'Total: $1,100.00', 'Commission: $110.00');
  for (const words of ['francois', 'main 12']) {
    await app.fill({ Search: 'nobody' });
    await app.expectText('Nothing matches');
    await app.fill({ Search: words });
    await expect(app.jobRows).toHaveText([/François/]);
    await app.expectLabels('Job: 1', 'Total: $100.00', 'Commission: $10.00');
  }
  await app.fill({ Search: 'nobody' });
  await app.tap('Show all jobs');
  await expect(app.jobRows).toHaveCount(3);
});

test('each filter narrows the list, and its chip takes it off', async ({ app, start }) => {
  await start(WORK, 'Jobs');
  for (const [field, choice, ...clients] of [
    ['Status', 'Completed', 'Ben', 'Carla'],
    ['Payout', 'Paid', 'Carla'],
    ['Job type', 'Rekey', 'François', 'Carla'],
    ['Job type', 'Untyped', 'Ben'],
    ['Dates', 'This week', 'François'],
    ['Dates', 'Last week', 'Ben'],
    ['Dates', 'This month', 'François', 'Ben'],
    ['Dates', 'Last month', 'Carla'],
  ]) {
    await app.tap('Filters');
    await app.choose({ [field]: choice });
    await app.tap('Show jobs');
    await expect(app.jobRows).toHaveCount(clients.length);
    for (const client of clients) await expect(app.jobRows.filter({ hasText: client })).toBeVisible();
    await app.tap(`Remove filter: ${choice}`);
    await expect(app.jobRows).toHaveCount(3);
  }
});

test('a custom range and the search are kept on return from the editor', async ({ app, start }) => {
  await start(WORK, 'Jobs');
  await app.tap('Filters');
  await app.choose({ Dates: 'Custom' });
  await app.fill({ From: '2026-02-14', To: '2026-02-01' });
  await app.tap('Show jobs');
  await app.expectText("Can't be before the first day");
  await app.fill({ To: '2026-03-08' });
  await app.tap('Show jobs');
  await app.fill({ Search: 'ben' });
  await app.tap(/^Ben,/);
  await app.fill({ 'Job total': '700' });
  await app.tap('Save');
  await expect(app.jobRows).toHaveText([/Ben\$70\.00/]);
  await app.expectFields({ Search: 'ben' });
  await app.expectLabels('Remove filter: Feb 14 – Mar 8');
});

test('five jobs fit a screen, and a long list scrolls to its end', async ({ app, page, start }) => {
  const jobs = Array.from({ length: 400 }, (_, age) =>
    addJob(age, { scheduledDate: shiftDay(TEST_DAY, -age) }),
  );
  await start(jobs, 'Jobs');
  await expect(app.button(/^Client 4,/)).toBeInViewport({ ratio: 0.9 });
  const oldest = app.button(/^Client 399,/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 6_000);
    await expect(oldest).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await app.jobRows.count()).toBeLessThan(60);
  await app.tap(/^Client 399,/, 'Back');
  await expect(oldest).toBeInViewport();
  await app.fill({ Search: 'client' });
  await expect(app.button(/^Client 0,/)).toBeInViewport();
});

for (const pointer of ['touch', 'mouse'] as const) {
  test(`a swipe by ${pointer} completes with Undo, or deletes after asking`, async ({ app, start }) => {
    const account = await start([addJob(1, { total: 10_000, status: 'in_progress' })], 'Jobs');
    await swipe(app.jobRows, 160, pointer);
    await app.expectText('Completed: $10.00 earned');
    await expect(app.jobRows).toContainText('Unpaid');
    await app.tap('Undo');
    await expect(app.jobRows).toContainText('In progress');
    await swipe(app.jobRows, -160, pointer);
    await app.tap('Cancel');
    await swipe(app.jobRows, -160, pointer);
    await app.tap('Delete');
    await app.expectText('No jobs yet');
    await account.expectRecords('jobs', []);
  });
}

test("a row's menu does what a swipe does", async ({ app, start }) => {
  const account = await start([addJob(1, { total: 900 }), addCompletedJob(2), pay(3, [2])], 'Jobs');
  await app.tap('Actions for Client 1', 'Mark completed');
  await account.expectRecords('jobs', [{ payoutStatus: 'pending' }, { payoutStatus: 'paid' }]);
  await app.tap('Actions for Client 2', 'Delete job');
  await app.expectText('Revert payout first');
  await app.tap('Actions for Client 1', 'Delete job', 'Delete');
  await account.expectRecords('jobs', [{ payoutStatus: 'paid' }]);
});
