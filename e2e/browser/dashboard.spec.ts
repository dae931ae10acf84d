import {
  addCompletedJob,
  addJob,
  addJobType,
  editJob,
  editProfile,
  pay,
  testId,
} from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';

const WORK = [
  addJobType(9, { name: 'Rekey' }),
  addCompletedJob(1, { total: 30_000, completedDate: '2026-01-15', jobTypeId: testId(9) }),
  addCompletedJob(2, { materialCost: 10_000, otherCost: 2_500 }),
  pay(8, [1]),
  ...[3, 4, 5, 6].map((number) => addJob(number)),
  editJob(3, { notes: 'Touched last' }),
];

test('the Dashboard sums up, and each card opens its list', async ({ app, start }) => {
  await start(WORK);
  await expect(app.labelled('Commission earned by month').getByRole('radio')).toHaveCount(6);
  await app.expectLabels(
    'January 2026: Commission $30.00',
    'Revenue: $500.00',
    'Cost: $125.00',
    'Profit: $375.00',
  );
  await app.pick('January 2026: Commission $30.00');
  await app.expectText('January 2026: Commission $30.00');
  await app.expectLabels('Commission this month: $50.00');
  await expect(app.labelled('Open today').getByRole('button')).toHaveCount(4);
  const recent = app.labelled('Recent jobs').getByRole('button');
  await expect(recent).toContainText(Array(5).fill('Today'));
  await app.touch(recent.first());
  await app.expectFields({ Notes: 'Touched last' });
  await app.tap('Back');
  for (const [card, shown] of [
    ['Completed jobs: 2', 'Jobs: 2'],
    ['Total jobs: 6', 'Jobs: 6'],
    ['Earned commission: $80.00', 'Commission: $80.00'],
    ['Unpaid commission: $50.00', 'Pending: $50.00'],
  ]) {
    await app.tap(card);
    await app.expectLabels(shown);
    await app.tab('Dashboard');
  }
});

test('Analytics gives averages, the completion rate and revenue by type', async ({ app, start }) => {
  await start(WORK);
  await app.tap('Analytics');
  await app.expectLabels('Average job total: $400.00', 'Average commission: $40.00');
  await app.expectLabels('Completion rate, 2 of 6: 33.3%', 'January 2026: Completed 1');
  await app.expectLabels('Rekey. Revenue: $300.00. Commission: $30.00');
  await app.choose({ Period: 'This month' });
  await app.expectLabels('Average job total: $500.00', 'Completion rate, 1 of 5: 20%');
});

test('the Dashboard gives the pace to a goal, what is owed and the next payday', async ({ app, start }) => {
  const paySchedule = { every: 'week', startDate: '2026-03-02', daysUntilPaid: 5 } as const;
  await start([
    editProfile({ monthlyGoal: 31_000, keepsCash: true, paySchedule }),
    addCompletedJob(1, { paymentMethod: 'cash' }),
  ]);
  await app.expectText('$40.00 behind pace');
  await app.expectLabels('This month: $50.00', 'You owe: $450.00', 'Next payday: Fri, Mar 13');
});

test('a goal shows before the first job', async ({ app, start }) => {
  await start([editProfile({ monthlyGoal: 31_000 })]);
  await app.expectText('Goal: $310.00', 'No jobs yet');
});

test('a job completed for nothing still counts as completed', async ({ app, start }) => {
  await start([addCompletedJob(1, { total: 0 })]);
  await app.expectText('No commission in these months');
});
