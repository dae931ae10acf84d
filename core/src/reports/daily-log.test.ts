import { addCompletedJob, addEntry } from '../../testing/commands';
import { ledgerWith, recordsOf, TEST_DAY } from '../../testing/ledgers';
import { forAllLedgers } from '../../testing/properties';
import { sumOf } from '../values/lists';
import { chartPeriods, daysIn, PERIOD_UNITS, periodOf } from '../values/periods';
import { knownCategories, repeatedJobEntry, settledCategory } from './categories';
import { logTotalsIn, categoryTotals, loggedDays } from './daily-log';

test('days sum to their week and month, and bars, strip, categories and list agree', () => {
  const periods = PERIOD_UNITS.flatMap((unit) => chartPeriods(unit, TEST_DAY, TEST_DAY).slice(-3));
  const withDays = [periodOf('day', TEST_DAY), ...periods].map((period) => [period, daysIn(period)]);
  const signed = ({ kind, amount }) => (kind === 'income' ? amount : -amount);
  forAllLedgers((ledger) => {
    const records = recordsOf(ledger);
    const kinds = { extra: 'income', deduction: 'expense' };
    const earned = records.adjustments.map((one) => ({ ...one, kind: kinds[one.kind] }));
    const entries = [...records.entries, ...earned.filter(({ kind }) => kind)];
    for (const [period, days] of withDays) {
      const inPeriod = entries.filter((entry) => days.includes(entry.date));
      const list = loggedDays(ledger, period);
      const nets = [
        logTotalsIn(ledger, period).net,
        sumOf(days, (day) => logTotalsIn(ledger, { from: day, to: day }).net),
        sumOf(categoryTotals(ledger, period), signed),
        sumOf(list, ({ totals }) => totals.net),
        sumOf(
          list.flatMap((day) => day.entries),
          signed,
        ),
      ];
      expect(nets).toEqual(nets.map(() => sumOf(inPeriod, signed)));
    }
  }, 6);
});

describe('categories', () => {
  const ledger = ledgerWith(
    addEntry(1, { category: 'Fuel', date: '2026-03-09' }),
    addEntry(2, { category: 'fuel ' }),
    addEntry(3, { category: 'Key blanks', amount: 9_000 }),
    addEntry(4, { category: 'Fuel', kind: 'income', amount: 100 }),
    addCompletedJob(5, { materialCost: 700 }),
  );
  const week = periodOf('week', TEST_DAY);

  test('spellings count as one, income first and then by size', () => {
    expect(categoryTotals(ledger, week).map(({ category, amount }) => [category, amount])).toEqual([
      ['Commission', 5_000],
      ['Fuel', 100],
      ['Key blanks', 9_000],
      ['Fuel', 8_000],
      ['Materials', 700],
    ]);
  });

  test('a kind or a category filters the list, newest day first', () => {
    const listed = (filter) => loggedDays(ledger, week, filter).map(({ day, totals }) => [day, totals.net]);
    expect(listed({ kind: 'income' })).toEqual([[TEST_DAY, 5_100]]);
    expect(listed({ kind: 'expense', category: 'FUEL' })).toEqual([
      [TEST_DAY, -4_000],
      ['2026-03-09', -4_000],
    ]);
  });

  test("the most used come before the trade's usual ones, and settle a typed spelling", () => {
    const known = knownCategories(ledger, 'expense');
    expect(known).toEqual(['Fuel', 'Key blanks', 'Tools', 'Parking', 'Tolls', 'Meals']);
    expect(['key  BLANKS ', 'Van'].map((typed) => settledCategory(known, typed))).toEqual([
      'Key blanks',
      'Van',
    ]);
  });

  test("an entry that repeats that day's job is noticed", () => {
    const typed = { date: TEST_DAY, kind: 'expense', category: 'material', amount: 700 };
    expect(repeatedJobEntry(ledger, typed)).toMatchObject({ source: 'job', category: 'Materials' });
    for (const other of [
      { amount: 701 },
      { kind: 'income' },
      { date: '2026-03-09' },
      { category: 'Key blanks', amount: 9_000 },
    ]) {
      expect(repeatedJobEntry(ledger, { ...typed, ...other })).toBeUndefined();
    }
  });
});
