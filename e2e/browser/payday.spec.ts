import {
  addAdjustment,
  addCompany,
  addCompletedJob,
  addPayout,
  editJob,
  pay,
  testId,
} from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';

const job = (number, client, flatPay, more = {}) =>
  addCompletedJob(number, { client, flatPay, completedDate: '2026-03-04', ...more });
const WEEK = [job(1, 'Ana', 31_217), job(2, 'Ben', 3_926), job(3, 'Carla', 2_211), job(4, 'Dev', 38_067)];

test.describe('with 692.84 received against 754.21', () => {
  let account;
  test.beforeEach(async ({ app, start }) => {
    account = await start(WEEK, 'Payouts');
    await app.tap('Select all', 'Mark paid');
    await app.fill({ 'Amount received': '692.84' });
  });

  test('the main button carries the rest, which can be corrected, and written off', async ({ app }) => {
    await app.expectText('One possibility');
    await app.tap('Mark paid, with $61.37 still owed');
    await app.pick('Paid');
    await app.tap(/^Payout of.*\$61\.37 short/, 'Edit');
    await app.fill({ 'Amount received': '700' });
    await app.tap('Save');
    await app.expectLabels('Still owed: $54.21');
    await app.tap('Back', 'Owed to you: $54.21', 'Record a payment with no jobs');
    await app.fill({ 'Amount received': '50' });
    await app.tap(/^Mark paid/, 'Owed to you: $4.21', 'Write off the $4.21 carried');
    await app.expectLabels('Owed to you: $0.00');
    await account.expectRecords('payouts', [
      { received: 70_000 },
      { received: 5_000 },
      { received: 0, expected: -421 },
    ]);
  });

  test('the jobs that may be missing can be left out', async ({ app }) => {
    await app.tap('Leave out Carla, Ben', 'Mark paid');
    await account.expectRecords('payouts', [{ amount: 69_284, received: null }]);
  });

  test('any job can be unticked, and the typed amount stays', async ({ app }) => {
    await app.pick('Leave out jobs');
    await app.tick(/^Ben,/);
    await app.tap('Mark paid, with $22.11 still owed');
    await account.expectRecords('payouts', [{ amount: 71_495, received: 69_284 }]);
  });

  test('it can be accepted as tax withheld, and Undo takes that back too', async ({ app }) => {
    await app.pick('Accept it');
    await app.tick('Tax withheld');
    await app.tap('Mark paid, with $61.37 as a deduction');
    await account.expectRecords('adjustments', [{ kind: 'deduction', amount: 6_137, label: 'Tax withheld' }]);
    await app.tap('Undo');
    await app.expectText('Payout undone');
    await account.expectRecords('adjustments', []);
  });

  test('an accepted deposit stays what it was when a job is reverted', async ({ app }) => {
    await app.pick('Accept it');
    await app.tap(/^Mark paid/);
    await app.pick('Paid');
    await app.tap(/^Payout of/, 'Revert Dev', 'Revert');
    await account.expectRecords('payouts', [{ expected: 31_217, received: 69_284 }]);
  });

  test('fixing it after a refusal shows the new difference before anything is stored', async ({ app }) => {
    app.faults.allowStatus(409);
    await app.goOffline();
    await app.tap(/^Mark paid/);
    await account.send(pay(9, [2]));
    await app.goOnline();
    await app.tap('Review', 'Fix', 'Mark paid, with $22.11 still owed');
    await account.expectRecords('payouts', [{ amount: 3_926 }, { received: 69_284 }]);
  });

  test('an amount that is no number is refused at the field', async ({ app }) => {
    await app.fill({ 'Amount received': '160..25' });
    await app.tap('Mark paid');
    await expect(app.find('alert')).toHaveText('Check the commas, points and spaces');
    await account.expectRecords('payouts', []);
  });
});

test('a job raised elsewhere after it was marked paid leaves the rest owed', async ({ app, start }) => {
  const account = await start([addCompletedJob(1)], 'Payouts');
  await app.goOffline();
  await app.tap('Select all', 'Mark paid', 'Mark paid');
  await account.send(editJob(1, { total: 90_000 }));
  await app.goOnline();
  await app.expectLabels('Owed to you: $40.00');
});

test('paying the office takes no minus sign', async ({ app, start }) => {
  const account = await start([addCompletedJob(1, { paymentMethod: 'cash', keepsCash: true })], 'Payouts');
  await app.expectLabels('You owe: $450.00');
  await app.tap('Select all', 'Mark paid');
  await app.fill({ 'Amount paid': '400' });
  await app.tap(/^Mark paid/);
  await app.expectLabels('You owe: $50.00');
  await account.expectRecords('payouts', [{ received: -40_000 }]);
});

for (const [width, height, rows] of [
  [390, 844, 5],
  [360, 640, 3],
]) {
  test(`${rows} rows show at ${width}×${height} with two companies, and the toast covers none`, async ({
    app,
    page,
    start,
  }) => {
    await page.setViewportSize({ width, height });
    await start(
      [
        addCompany(99, { name: 'Acme' }),
        ...Array.from({ length: 20 }, (_, number) =>
          job(number, `Job ${number}`, 1_000, { tip: 5, paymentMethod: 'card' }),
        ),
      ],
      'Payouts',
    );
    await expect(app.find('checkbox', new RegExp(`^Job ${rows - 1},`))).toBeInViewport({ ratio: 1 });
    await app.tick(/^Job 0,/);
    await app.tap('Mark paid', 'Mark paid');
    await app.tick(/^Job 1,/);
    const undo = await app.button('Undo').boundingBox();
    const list = app.find('checkbox', /^Job 1,/).locator('xpath=ancestor::div');
    const listEnd = await list.evaluateAll(
      (all) =>
        all.findLast((one) => getComputedStyle(one).overflowY === 'auto').getBoundingClientRect().bottom,
    );
    expect(listEnd).toBeLessThanOrEqual(undo.y + 1);
  });
}

test("pending follows each company's schedule, and equal jobs are told apart", async ({ app, start }) => {
  const paySchedule = { every: 'two_weeks', startDate: '2026-02-19', daysUntilPaid: 2 };
  const forAcme = (number, more) => job(number, 'Ana', 1_000, { companyId: testId(9), ...more });
  await start(
    [
      addCompany(9, { name: 'Acme', paySchedule }),
      forAcme(1, { ticket: '71' }),
      forAcme(2, { address: '5 Quay Rd' }),
      forAcme(3, { completedDate: '2026-03-05' }),
    ],
    'Payouts',
  );
  await app.tick('$30.00 · Acme');
  await app.expectLabels(
    'Feb 19 – Mar 4, 2 jobs, payday Fri, Mar 6, overdue, $20.00',
    'Mar 5 – 18, 1 job, payday Fri, Mar 20, $10.00',
    /^Ana,.*#71/,
    /^Ana,.*5 Quay Rd/,
  );
});

test('the app asks before a job is paid earlier than it was completed', async ({ app, start }) => {
  const account = await start([WEEK[0]], 'Payouts');
  await app.tap('Select all', 'Mark paid');
  await app.fill({ 'Paid on': '2026-03-01' });
  await app.tap('Mark paid', 'Change it');
  await app.fill({ 'Paid on': '2026-03-06' });
  await app.tap('Mark paid');
  await app.tab('Jobs');
  await app.tap(/^Ana,/);
  await app.fill({ 'Completed on': '2026-03-09' });
  await app.tap('Save', 'Keep this date');
  await account.expectRecords('jobs', [{ completedDate: '2026-03-09' }]);
});

test('a new payout is in view, whichever bar was tapped before', async ({ app, start }) => {
  await start([WEEK[0]], 'Payouts');
  await app.pick(/^December 2025/);
  await app.pick('Pending');
  await app.tap('Select all', 'Mark paid', 'Mark paid');
  await app.pick('Paid');
  await expect(app.button(/^Payout of/)).toBeInViewport();
});

test("reverting a payout's last job from its editor unlocks it, and Save returns to Payouts", async ({
  app,
  start,
}) => {
  const account = await start([addCompletedJob(1), pay(2, [1])], 'Payouts');
  await app.pick('Paid');
  await app.tap(/^Payout of/, /^Client 1,/);
  await app.choose({ Status: 'In progress' });
  await app.tap('Save', 'View payout', 'Revert Client 1', 'Revert');
  await app.fill({ 'Job total': '900' });
  await expect(app.text('Revert payout first')).toBeHidden();
  await app.tap('Save');
  await app.expectScreen('Payouts');
  await account.expectRecords('jobs', [{ total: 90_000, status: 'in_progress' }]);
});

test('too many jobs for one payout are said at once', async ({ app, start }) => {
  await start(
    Array.from({ length: 5_001 }, (_, number) => addCompletedJob(number)),
    'Payouts',
  );
  await app.tap('Select all');
  await app.expectText(/^One payout holds at most 5,000 jobs/);
  await expect(app.button('Mark paid')).toBeDisabled();
});

const SHORT = [...WEEK, addPayout(9, { jobIds: [1, 2, 3, 4].map(testId), received: 69_284 })];

test("accepting this payday's tax forgives no earlier shortfall", async ({ app, start }) => {
  await start([...SHORT, job(5, 'Eve', 7_000)], 'Payouts');
  await app.tap('Select all', 'Mark paid');
  await app.fill({ 'Amount received': '63' });
  await app.pick('Accept it');
  await app.tap('Mark paid, with $7.00 as a deduction');
  await app.expectLabels('Owed to you: $61.37');
});

test('a sum that two devices write off is written off once', async ({ app, start, otherDevice }) => {
  app.faults.allowStatus(409);
  const account = await start(SHORT, 'Payouts');
  const other = await otherDevice(account);
  await other.tab('Payouts');
  await app.goOffline();
  for (const device of [app, other]) await device.tap('Owed to you: $61.37', /^Write off/);
  await account.expectRecords('adjustments', [{ amount: 6_137 }]);
  await Promise.all([app.page.waitForResponse(/payouts$/), app.goOnline()]);
  await account.expectRecords('adjustments', [{ amount: 6_137 }]);
});

test('a chargeback names its job', async ({ app, start }) => {
  await start([...SHORT, addAdjustment(8, { kind: 'deduction', amount: 900, jobId: testId(2) })], 'Payouts');
  await expect(app.find('checkbox', /^Deduction, .*Ben/)).toBeVisible();
});
