import { addCompletedJob, addJob, addJobType, editJob, pay, testId } from '@tracker/core/testing/commands';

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
  await expect(app.labelled('Commission earned by month').getByRole('img')).toHaveCount(6);
  await app.expectLabels(
    'January 2026: Commission $30.00',
    'Revenue: $500.00',
    'Cost: $125.00',
    'Profit: $375.00',
  );
  await expect(app.jobRows).toHaveCount(5);
  await app.touch(app.jobRows.first());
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
  await app.expectLabels('Completion rate, 2 of 6: 33%', 'January 2026: Completed 1');
  await app.expectLabels('Rekey: $300.00', 'Untyped: $500.00');
});
