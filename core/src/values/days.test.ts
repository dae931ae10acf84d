import { addCompletedJob, addEntry } from '../../testing/commands';
import { blankLedger, ledgerWith, run } from '../../testing/ledgers';
import { inTimeZone, TIME_ZONES } from '../../testing/time-zone';
import { momentSchema } from '../records/schemas';
import { loggedDays, logTotalsIn } from '../reports/daily-log';
import { monthFigures } from '../reports/job-figures';
import {
  dayNumber,
  dayOf,
  describeDay,
  describeRange,
  formatDay,
  momentOf,
  monthRange,
  monthsThrough,
  shiftDay,
  toLocalDate,
  weekRange,
} from './days';
import { chartPeriods, daysIn, PERIOD_UNITS, periodOf, stepPeriod } from './periods';

test('the tests really run from UTC−11 to UTC+14', () => {
  const offsets = TIME_ZONES.map((zone) => inTimeZone(zone, () => new Date(2026, 0, 1).getTimezoneOffset()));
  expect([Math.max(...offsets), Math.min(...offsets)]).toEqual([11 * 60, -14 * 60]);
});

describe.each(TIME_ZONES)('in %s', (zone) => {
  test('every day of a leap year and the next is itself, has a next day and lies in a week from Monday', () => {
    const utcDay = (number) => new Date(number * 86_400_000).toISOString().slice(0, 10);
    const wrong = [];
    inTimeZone(zone, () => {
      for (let number = dayNumber('2024-01-01'); number <= dayNumber('2025-12-31'); number++) {
        const day = utcDay(number);
        const monday = number - ((number + 3) % 7);
        const actual = [dayOf(toLocalDate(day)), shiftDay(day, 1), ...Object.values(weekRange(day))];
        if (String(actual) !== String([number, number + 1, monday, monday + 6].map(utcDay))) wrong.push(day);
      }
    });
    expect(wrong).toEqual([]);
  });

  test('an entry dated February 2 is shown on February 2', () => {
    inTimeZone(zone, () => {
      const [{ day }] = loggedDays(ledgerWith(addEntry(1, { date: '2025-02-02' })), monthRange('2025-02'));
      expect(formatDay(day)).toBe('Feb 2, 2025');
    });
  });

  test('a job completed on January 31 at 21:30 in Los Angeles counts in January', () => {
    const actedAt = inTimeZone('America/Los_Angeles', () => momentOf(new Date('2026-02-01T05:30:00Z')));
    inTimeZone(zone, () => {
      const ledger = run(blankLedger(), { command: addCompletedJob(1), actedAt });
      expect(loggedDays(ledger, monthRange('2026-01')).map(({ day }) => day)).toEqual(['2026-01-31']);
      expect(['2026-01', '2026-02'].map((month) => monthFigures(ledger, month).earned)).toEqual([5_000, 0]);
    });
  });

  test('a moment is one that the API accepts, keeps its instant and starts with the local day', () => {
    inTimeZone(zone, () => {
      const lastSecond = new Date(2026, 2, 8, 23, 59, 59);
      const moment = momentSchema.parse(momentOf(lastSecond));
      expect([moment.slice(0, 10), Date.parse(moment)]).toEqual(['2026-03-08', lastSecond.getTime()]);
      expect(dayOf(new Date(lastSecond.getTime() + 1_000))).toBe('2026-03-09');
    });
  });

  test('stepping back a month gives all of the month before', () => {
    inTimeZone(zone, () => {
      expect(stepPeriod('month', '2026-02-01', -1)).toEqual({ from: '2026-01-01', to: '2026-01-31' });
      expect(stepPeriod('month', '2026-03-31', -1)).toEqual({ from: '2026-02-01', to: '2026-02-28' });
      expect(monthsThrough('2026-02', 3)).toEqual(['2025-12', '2026-01', '2026-02']);
    });
  });
});

test('an entry at 23:30 on the Sunday that New York changes its clocks is in the week of March 2 to 8', () => {
  inTimeZone('America/New_York', () => {
    const now = new Date('2026-03-09T03:30:00Z');
    const ledger = run(blankLedger(), { command: addEntry(1), actedAt: momentOf(now) });
    const week = periodOf('week', dayOf(now));
    expect(week).toEqual({ from: '2026-03-02', to: '2026-03-08' });
    expect(logTotalsIn(ledger, week).expense).toBe(4_000);
  });
});

test.each(PERIOD_UNITS)('the %s chart has unbroken bars that stay put when one is tapped', (unit) => {
  const today = '2026-03-10';
  for (let offset = -400; offset < 100; offset += 13) {
    const day = shiftDay(today, offset);
    const bars = chartPeriods(unit, day, today);
    expect(bars).toHaveLength({ day: 7, week: 8, month: 6, year: 12 }[unit]);
    expect(bars).toContainEqual(periodOf(unit === 'year' ? 'month' : unit, day));
    expect(bars.flatMap(daysIn)).toEqual(daysIn({ from: bars[0].from, to: bars.at(-1).to }));
    for (const bar of bars) expect(chartPeriods(unit, bar.from, today)).toEqual(bars);
  }
});

test('days and ranges name their year only when it is not this one', () => {
  const today = '2026-03-10';
  const days = ['2026-03-10', '2026-03-09', '2026-03-11', '2026-03-02', '2025-03-02'];
  expect(days.map((day) => describeDay(day, today))).toEqual([
    'Today',
    'Yesterday',
    'Tomorrow',
    'Mon, Mar 2',
    'Sun, Mar 2, 2025',
  ]);
  const weeks = ['2026-03-02', '2026-04-01', '2026-01-01', '2025-03-04'].map(weekRange);
  expect(weeks.map((week) => describeRange(week, today))).toEqual([
    'Mar 2 – 8',
    'Mar 30 – Apr 5',
    'Dec 29, 2025 – Jan 4, 2026',
    'Mar 3 – 9, 2025',
  ]);
});
