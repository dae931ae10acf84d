import { addCompletedJob, addEntry, editProfile, pay } from '../../testing/commands';
import { ledgerWith } from '../../testing/ledgers';
import { inTimeZone, TIME_ZONES } from '../../testing/time-zone';
import { momentOf } from '../values/days';
import { planReminders } from './reminders';

const daily = editProfile({ notifyDailyLog: true });
const weekly = editProfile({ notifyPendingPayouts: true });
const timesOf = (now, ...commands) =>
  planReminders(ledgerWith(...commands), new Date(now)).map(({ at }) => momentOf(new Date(at)).slice(0, 16));

test('nothing is planned while the toggles are off', () => {
  expect(timesOf('2026-03-10T12:00', addCompletedJob(1))).toEqual([]);
});

test.each([
  ['nothing logged', '2026-03-10T12:00', [], '2026-03-10T18:00'],
  ['an entry logged', '2026-03-10T12:00', [addEntry(1)], '2026-03-11T18:00'],
  ['a job completed', '2026-03-10T12:00', [addCompletedJob(1)], '2026-03-11T18:00'],
  ['nothing logged', '2026-03-10T17:59:59', [], '2026-03-11T18:00'],
])(
  'with %s at %s, the first daily reminder is the next that can be of use',
  (_what, now, commands, first) => {
    expect(timesOf(now, daily, ...commands)[0]).toBe(first);
  },
);

test("Monday's comes at 09:00, only while something is pending", () => {
  const owed = [weekly, addCompletedJob(1)];
  expect(timesOf('2026-03-10T12:00', ...owed).slice(0, 2)).toEqual(['2026-03-16T09:00', '2026-03-23T09:00']);
  expect(timesOf('2026-03-10T12:00', ...owed, pay(2, [1]))).toEqual([]);
});

test('the reminder on the day that New York changes its clocks comes 25 hours after the last', () => {
  const reminders = inTimeZone('America/New_York', () =>
    planReminders(ledgerWith(daily), new Date('2026-10-31T12:00')),
  );
  expect(reminders.slice(0, 2).map(({ at }) => new Date(at).toISOString())).toEqual([
    '2026-10-31T22:00:00.000Z',
    '2026-11-01T23:00:00.000Z',
  ]);
});

test.each(TIME_ZONES)('in %s they keep their hours across clock changes, and number under 50', (zone) => {
  for (const now of ['2026-03-02T01:30', '2026-08-31T01:30', '2026-10-05T01:30']) {
    const times = inTimeZone(zone, () =>
      timesOf(now, daily, weekly, addCompletedJob(1, { completedDate: '2026-01-05' })),
    );
    expect(new Set(times.map((time) => time.slice(11)))).toEqual(new Set(['18:00', '09:00']));
    expect([times.length, new Set(times).size]).toEqual([48, 48]);
  }
});
