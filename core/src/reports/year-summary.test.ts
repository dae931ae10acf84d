import { addCompletedJob, addEntry, addJob } from '../../testing/commands';
import { ledgerWith } from '../../testing/ledgers';
import { forAllLedgers } from '../../testing/properties';
import { ledgerCsv } from '../documents/ledger-csv';
import { yearCsv, yearPage } from '../documents/year-documents';
import { monthRange, monthsThrough } from '../values/days';
import { sumOf } from '../values/lists';
import { moneyFormat } from '../values/money';
import { comparedRanges, periodOf } from '../values/periods';
import { analyticsOf } from './analytics';
import { companyIds } from './by-name';
import { logTotalsIn } from './daily-log';
import { moneyReceived } from './payout-figures';
import { yearSummary } from './year-summary';

test('the year summary agrees with the Tracker and Payouts', () => {
  forAllLedgers((ledger) => {
    for (const year of [2025, 2026]) {
      const { companies, otherIncome, expenses } = yearSummary(ledger, year);
      const ofCompanies = (...names) => sumOf(companies, (company) => sumOf(names, (name) => company[name]));
      const amountOf = (totals) => sumOf(totals, ({ amount }) => amount);
      const months = monthsThrough(`${year}-12`, 12).map(monthRange);
      expect({
        income: ofCompanies('commission', 'tips', 'extras', 'reimbursed') + amountOf(otherIncome),
        expense: ofCompanies('deductions') + amountOf(expenses),
        received: ofCompanies('received'),
      }).toEqual({
        income: sumOf(months, (month) => logTotalsIn(ledger, month).income),
        expense: sumOf(months, (month) => logTotalsIn(ledger, month).expense),
        received: sumOf(months, (month) =>
          sumOf(companyIds(ledger), (id) => moneyReceived(ledger, id, month)),
        ),
      });
    }
  }, 6);
});

test("users' words stay text in the summary, and an exported entry names its client", () => {
  const ledger = ledgerWith(
    addEntry(1, { category: '=<b>x', distance: 5_000 }),
    addCompletedJob(2, { client: 'Ana' }),
  );
  const summary = yearSummary(ledger, 2026);
  expect(yearCsv(summary, 'km')).toContain("2026,Expenses,'=<b>x,40.00\r\n2026,Distance,km,5");
  expect(yearPage(summary, ledger.profile, moneyFormat('en-US', 'USD')).html).toContain('=&lt;b&gt;x');
  expect(ledgerCsv(ledger, 'entries')).toMatch(/Commission.*,Ana,/);
});

test.each([
  ['month', '2027-01-06', '2026-12-01', '2026-12-06'],
  ['month', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['year', '2027-01-06', '2026-01-01', '2026-01-06'],
])('a %s in progress on %s is set against as many days', (unit, today, from, to) => {
  expect(comparedRanges(unit, periodOf(unit, today), today)[1]).toEqual({ from, to });
});

test('600 of 602 completed is not 100%', () => {
  const jobs = Array.from({ length: 602 }, (_, number) => (number < 600 ? addCompletedJob : addJob)(number));
  expect(analyticsOf(ledgerWith(...jobs)).completionRate).toBe(99.7);
});
