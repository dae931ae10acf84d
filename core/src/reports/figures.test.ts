import { addCompletedJob, addJob, addJobType, editJob, pay, testId } from '../../testing/commands';
import { blankLedger, ledgerAfter, ledgerWith, recordsOf, TEST_DAY } from '../../testing/ledgers';
import { forAllLedgers } from '../../testing/properties';
import { statementHtml } from '../documents/statement';
import { monthsThrough } from '../values/days';
import { sumOf } from '../values/lists';
import { moneyFormat } from '../values/money';
import { analyticsOf } from './analytics';
import { monthFigures, overallFigures } from './job-figures';
import {
  groupByWeek,
  jobsOfPayout,
  newestPayouts,
  paidInMonth,
  payoutFigures,
  pendingJobs,
} from './payout-figures';
import { recentJobs } from './recent-jobs';

const ledger = ledgerWith(
  addJobType(9, { name: 'Rekey' }),
  addCompletedJob(1, { completedDate: '2026-02-20', jobTypeId: testId(9) }),
  addCompletedJob(2, { completedDate: '2026-03-01', total: 8_000, materialCost: 9_000, otherCost: 500 }),
  addCompletedJob(3, { completedDate: '2026-03-02', total: 10_005 }),
  addJob(4, { total: 99_900, status: 'cancelled' }),
  pay(8, [1], '2026-03-06'),
);

test('only completed jobs earn, each in the month of its completion', () => {
  expect(overallFigures(ledger)).toMatchObject({ jobs: 4, completed: 3, earned: 6_801, unpaid: 1_801 });
  expect(monthFigures(ledger, '2026-03')).toMatchObject({ revenue: 18_005, cost: 9_500, profit: 8_505 });
});

test('averages are over completed jobs, and the completion rate over all', () => {
  expect(analyticsOf(ledger)).toMatchObject({
    averageTotal: 22_668,
    averageCommission: 2_267,
    completionRate: 0.75,
    revenueByType: [
      { name: 'Rekey', revenue: 50_000 },
      { name: 'Untyped', revenue: 18_005 },
    ],
  });
});

test('a payment counts in the month that it was made, and pending jobs fall into weeks from Monday', () => {
  expect(payoutFigures(ledger, TEST_DAY)).toEqual({
    pending: 1_801,
    paid: 5_000,
    oldestPendingDays: 9,
    averageDaysToPay: 14,
  });
  expect(['2026-02', '2026-03'].map((month) => paidInMonth(ledger, month))).toEqual([0, 5_000]);
  expect(groupByWeek(pendingJobs(ledger.jobs)).map(({ range, amount }) => [range.from, amount])).toEqual([
    ['2026-02-23', 800],
    ['2026-03-02', 1_001],
  ]);
});

test('an empty account has zeros, and no NaN', () => {
  const { revenueByType, ...figures } = analyticsOf(blankLedger());
  expect([revenueByType, ...new Set(Object.values(figures))]).toEqual([[], 0]);
  expect(payoutFigures(blankLedger(), TEST_DAY)).toEqual({
    pending: 0,
    paid: 0,
    oldestPendingDays: null,
    averageDaysToPay: null,
  });
});

test('recent jobs are the last five edited, whatever the clocks said', () => {
  const commands = [1, 2, 3, 4, 5, 6].map((number) => addJob(number)).concat(editJob(2, { total: 1 }));
  const backwards = commands.map((command, index) => ({
    command,
    actedAt: `2026-0${9 - index}-01T00:00:00Z`,
  }));
  expect(recentJobs(ledgerAfter(backwards)).map((job) => job.id)).toEqual([2, 6, 5, 4, 3].map(testId));
});

test('Dashboard, Payouts, the charts and the statements agree to the cent', () => {
  const money = moneyFormat('en-US', 'USD');
  const months = monthsThrough('2026-03', 6);
  forAllLedgers((any) => {
    const stated = (jobs, payout) => {
      const html = statementHtml({ profile: any.profile, jobs, payout, today: TEST_DAY }, money);
      const lastCells = [...html.matchAll(/([\d,.]+)<\/td><\/tr>/g)].map(([, text]) =>
        Number(text.replace(/\D/g, '')),
      );
      const sum = lastCells.pop();
      expect(sumOf(lastCells, (cents) => cents)).toBe(sum);
      return sum;
    };
    const commissionOfJobs = (status) =>
      sumOf(recordsOf(any).jobs, (job) => (job.payoutStatus === status ? job.commissionAmount : 0));
    const dashboard = overallFigures(any);
    const payouts = payoutFigures(any, TEST_DAY);
    const pending = pendingJobs(any.jobs);

    const owed = [
      dashboard.unpaid,
      payouts.pending,
      sumOf(groupByWeek(pending), (week) => week.amount),
      stated(pending),
    ];
    const paid = [
      payouts.paid,
      dashboard.earned - dashboard.unpaid,
      sumOf(months, (month) => paidInMonth(any, month)),
      sumOf(months, (month) => monthFigures(any, month).earned) - payouts.pending,
      sumOf(newestPayouts(any), (payout) => stated(jobsOfPayout(any, payout), payout)),
    ];
    expect(owed).toEqual(owed.map(() => commissionOfJobs('pending')));
    expect(paid).toEqual(paid.map(() => commissionOfJobs('paid')));
  });
});
