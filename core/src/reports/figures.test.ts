import Papa from 'papaparse';

import { addCompletedJob, addJob, addJobType, editJob, pay, testId } from '../../testing/commands';
import { blankLedger, ledgerAfter, ledgerWith, recordsOf, TEST_DAY } from '../../testing/ledgers';
import { forAllLedgers } from '../../testing/properties';
import { CSV_TABLES } from '../documents/csv';
import { ledgerCsv } from '../documents/ledger-csv';
import { owedStatement, payoutStatement } from '../documents/statement';
import { statementPage } from '../documents/statement-page';
import { companyName, termsOf } from '../records/company';
import { monthsThrough } from '../values/days';
import { sumOf } from '../values/lists';
import { moneyFormat } from '../values/money';
import { fromKeys } from '../values/objects';
import { analyticsOf } from './analytics';
import { balancesIn, pendingOf } from './balances';
import { companyIds } from './by-name';
import { monthFigures, overallFigures } from './job-figures';
import { groupByPeriod, paidInMonth, payoutFigures } from './payout-figures';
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
    completionRate: 75,
    revenueByType: [
      { name: 'Rekey', revenue: 50_000 },
      { name: 'Untyped', revenue: 18_005 },
    ],
  });
});

test('a payment counts in the month that it was made, and pending jobs fall into weeks from Monday', () => {
  expect(payoutFigures(ledger, null, TEST_DAY)).toEqual({
    pending: 1_801,
    paid: 5_000,
    oldestPendingDays: 9,
    averageDaysToPay: 14,
  });
  expect(['2026-02', '2026-03'].map((month) => paidInMonth(ledger, null, month))).toEqual([0, 5_000]);
  expect(
    groupByPeriod(pendingOf(ledger, null), null).map(({ period, amount }) => [period.from, amount]),
  ).toEqual([
    ['2026-02-23', 800],
    ['2026-03-02', 1_001],
  ]);
});

test('an empty account has zeros, and no NaN', () => {
  const { revenueByType, ...figures } = analyticsOf(blankLedger());
  expect([revenueByType, ...new Set(Object.values(figures))]).toEqual([[], 0]);
  expect(payoutFigures(blankLedger(), null, TEST_DAY)).toEqual({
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

test('Dashboard, Payouts, the charts, the statements and CSV agree to the cent', () => {
  const money = moneyFormat('en-US', 'USD');
  const months = monthsThrough('2026-03', 6);
  const centsIn = (text) => Number(text.replace(/\D/g, '')) * (/[-−]/.test(text) ? -1 : 1);
  const printed = (statement) => {
    const { html } = statementPage(statement, money);
    const rows = [...html.matchAll(/<tr><td.*?([^>]*)<\/td><\/tr>/gs)].map(([, text]) => centsIn(text));
    const sums = [...html.matchAll(/<dt>(.*?)<\/dt><dd>(.*?)</g)].map(([, label, text]) => [
      label,
      centsIn(text),
    ]);
    return { rows: sumOf(rows, (amount) => amount), ...Object.fromEntries(sums) };
  };
  forAllLedgers((any) => {
    const commissionOfJobs = (status) =>
      sumOf(recordsOf(any).jobs, (job) => (job.payoutStatus === status ? job.commissionAmount : 0));
    const ofEach = (figure) => sumOf(companyIds(any), figure);
    const dashboard = overallFigures(any);
    const owed = [
      dashboard.unpaid,
      ofEach((company) => payoutFigures(any, company, TEST_DAY).pending),
      ofEach((company) => printed(owedStatement(any, company, TEST_DAY)).Commission),
    ];
    const paid = [
      ofEach((company) => payoutFigures(any, company, TEST_DAY).paid),
      dashboard.earned - dashboard.unpaid,
      ofEach((company) => sumOf(months, (month) => paidInMonth(any, company, month))),
      sumOf(months, (month) => monthFigures(any, month).earned) - dashboard.unpaid,
      sumOf(any.payouts.values(), (payout) => printed(payoutStatement(any, payout, TEST_DAY)).Commission),
    ];
    expect(owed).toEqual(owed.map(() => commissionOfJobs('pending')));
    expect(paid).toEqual(paid.map(() => commissionOfJobs('paid')));

    const csv = fromKeys(CSV_TABLES, (name) => Papa.parse(ledgerCsv(any, name), { header: true }).data);
    for (const { companyId, pendingDue, carried, balance } of balancesIn(any)) {
      const column = (name, heading, isCounted) =>
        sumOf(csv[name], (row) =>
          row.Company === companyName(any, companyId) && isCounted(row) ? centsIn(row[heading]) : 0,
        );
      const statement = printed(owedStatement(any, companyId, TEST_DAY));
      expect([
        sumOf(
          groupByPeriod(pendingOf(any, companyId), termsOf(any, companyId).paySchedule),
          ({ amount }) => amount,
        ),
        statement.rows,
        column('jobs', 'Due', (row) => row['Payout status'] === 'pending') +
          column('adjustments', 'Due', (row) => !row['Payout ID']),
        column('payouts', 'Shortfall', Boolean),
        statement['Still owed'] ?? -statement['Owed to the company'],
      ]).toEqual([pendingDue, pendingDue, pendingDue, carried, balance]);
    }
  }, 12);
});
