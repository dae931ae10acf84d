import { readFile } from 'node:fs/promises';

import { addCompletedJob, addEntry, testId } from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';
import { barsOf, boxOf, logExpense } from './steps';

const LOG = [
  addCompletedJob(1, { client: 'Ana', materialCost: 2_000 }),
  addEntry(2, { date: '2026-03-09', amount: 4_000 }),
  addEntry(3, { date: '2026-03-08', kind: 'income', category: 'Tip', amount: 1_500 }),
  addEntry(4, { date: '2026-01-31', amount: 700 }),
];

test('a fuel expense takes at most 4 taps', async ({ app, start }) => {
  const account = await start([], 'Tracker');
  await app.tap('Add entry');
  await app.type('Amount', '42,5');
  await app.tick('Fuel');
  await app.tap('Save');
  expect(app.taps).toBeLessThanOrEqual(4);
  await app.expectLabels('Expense: $42.50');
  await account.expectRecords('entries', [{ kind: 'expense', category: 'Fuel', amount: 4_250 }]);
});

test('segments, arrows and bars choose the period, and its name returns to today', async ({ app, start }) => {
  await start(LOG, 'Tracker');
  const bars = app.labelled('Income and expense').getByRole('radio');
  await expect(bars).toHaveCount(7);
  await app.expectLabels('Income: $50.00', 'Expense: $20.00', 'Net: $30.00');
  await app.expectText('Net is $70.00 more than the day before');
  await app.pick('Week');
  await expect(bars).toHaveCount(8);
  await app.expectText('Net +$30.00', /^Net .\$40\.00$/, 'Net is $10.00 less than by this day last week');
  await app.pick('Mar 2 – 8: Income $15.00, Expense $0.00');
  await expect(bars.nth(6)).toBeChecked();
  await expect(app.button(/, (income|expense) /)).toHaveText([/Tip/]);
  await app.tap('Next week');
  await app.pick('Month');
  await expect(bars).toHaveCount(6);
  await app.tap('Previous month', 'Previous month');
  await app.expectLabels('Expense: $7.00');
  await app.tap('January 2026. Go to today');
  await app.expectLabels('Income: $65.00');
});

test('an entry starts today, or on the one day in view, which is pointed out', async ({ app, start }) => {
  await start(LOG, 'Tracker');
  await app.tap('Previous day', 'Add entry');
  await app.expectFields({ Date: '2026-03-09' });
  await app.expectText('Dated Mon, Mar 9, 2026, not today.');
  await app.tap('Back');
  await app.pick('Week');
  await app.tap('Previous week', 'Add entry');
  await app.expectFields({ Date: '2026-03-10' });
  await app.fill({ Date: '2027-03-10' });
  await expect(app.text('Dated Wed, Mar 10, 2027, in the future.')).toBeInViewport();
});

test('a category, income or expense filters the list', async ({ app, start }) => {
  await start(LOG, 'Tracker');
  await app.pick('Month');
  const rows = app.button(/, (income|expense) /);
  await app.tap('Categories');
  await app.tick('Tip +$15.00');
  await expect(rows).toHaveText([/Tip/]);
  await app.tick('Expense: $60.00');
  await expect(rows).toHaveCount(2);
  await app.tap('Previous month', 'Remove filter: Expense');
  await app.expectText('Nothing logged');
});

test("the calendar shows each day's net, Monday first, and opens a day", async ({ app, start }) => {
  await start(LOG, 'Tracker');
  await app.pick('Month');
  await app.tap('Calendar');
  const sunday = await boxOf(app.button('Sunday, March 1: nothing logged'));
  const monday = await boxOf(app.button('Monday, March 2: nothing logged'));
  expect(monday.x).toBeLessThan(sunday.x);
  await expect(app.button(/^Monday, March 2:/)).toHaveCSS('border-top-color', 'rgba(0, 0, 0, 0)');
  await app.tap('Sunday, March 8: net $15.00');
  await expect(app.find('radio', 'Day')).toBeChecked();
  await app.expectLabels('Tip, income $15.00');
});

test('automatic entries open their job and follow it, offline too', async ({ app, start }) => {
  await start(LOG, 'Tracker');
  await app.goOffline();
  const automatic = app.button(/From job, Ana/);
  await app.tap(/^Materials, .*From job/);
  await app.fill({ 'Material cost': '', 'Job total': '600' });
  await app.tap('Save');
  await expect(automatic).toHaveText([/Commission.*\+\$60\.00/]);
  await app.tap(/From job/);
  await app.fill({ 'Completed on': '2026-03-09' });
  await app.tap('Save');
  await app.expectText('Nothing logged');
  await app.tap('Previous day', /From job/);
  await app.choose({ Status: 'In progress' });
  await app.tap('Save');
  await app.expectLabels('Income: $0.00');
  await expect(automatic).toHaveCount(0);
});

test('categories follow the kind, and a typed one joins its twin', async ({ app, start }) => {
  const account = await start([addEntry(1, { category: 'Van wash' })], 'Tracker');
  await app.tap('Add entry');
  await expect(app.find('checkbox')).toHaveText(['Van wash', 'Fuel', 'Tools', 'Parking', 'Tolls', 'Meals']);
  await app.pick('Income');
  await expect(app.find('checkbox')).toHaveText(['Tip', 'Bonus', 'Reimbursement']);
  await app.tap('Save');
  await expect(app.find('alert')).toHaveText(['Enter an amount', /required/i]);
  await app.pick('Expense');
  await app.fill({ Amount: '5', Category: 'fuel ' });
  await app.tap('Save');
  await account.expectRecords('entries', [{ category: 'Van wash' }, { category: 'Fuel' }]);
});

test('typing what a job already logged is pointed out', async ({ app, start }) => {
  await start(LOG, 'Tracker');
  await app.tap('Add entry');
  await app.fill({ Amount: '20', Category: 'materials' });
  await app.expectText('The job for Ana already logged $20.00 as Materials on this day.');
  await app.pick('Income');
  await expect(app.text(/already logged/)).toBeHidden();
  await app.pick('Expense');
  await app.fill({ Amount: '21' });
  await expect(app.text(/already logged/)).toBeHidden();
});

test("a saved entry's category can be respelled, and outlives a change of kind", async ({ app, start }) => {
  const account = await start([addEntry(1, { category: 'car wASH' })], 'Tracker');
  await app.tap(/^car wASH,/);
  await app.pick('Income');
  await app.expectFields({ Category: 'car wASH' });
  await app.pick('Expense');
  await app.fill({ Category: 'Tip' });
  await app.expectText('“Tip” is usually income.');
  await app.fill({ Category: 'Car wash' });
  await app.tap('Save');
  await account.expectRecords('entries', [{ category: 'Car wash' }]);
});

test('a refund comes off its expense, and a distance needs no amount', async ({ app, start }) => {
  const account = await start([addCompletedJob(1, { materialCost: 12_000 })], 'Tracker');
  await app.tap('Add entry');
  await app.pick('Refund');
  await app.tick('Materials');
  await app.fill({ Amount: '45' });
  await app.tap('Save');
  await app.expectLabels('Expense: $75.00', 'Income: $50.00');
  await app.tap('Add entry');
  await app.fill({ Category: 'Driving', 'Distance (mi)': '12.5' });
  await app.tap('Save');
  await app.expectText('12.5 mi');
  await account.expectRecords('entries', [
    {},
    {},
    { kind: 'income', isRefund: true },
    { amount: 0, distance: 20_117 },
  ]);
});

test("another device's distance is quoted and taken in the region's unit", async ({ app, start }) => {
  const account = await start([addEntry(1, { distance: 1_000 })], 'Tracker');
  await app.tap(/^Fuel,/);
  await app.fill({ 'Distance (mi)': '3' });
  await account.send({ type: 'entry.update', id: testId(1), body: { distance: 20_120 } });
  await app.page.clock.fastForward('00:31');
  await app.expectText('Distance was saved as “12.5 mi” meanwhile.');
  await app.tap('Use that');
  await app.expectFields({ 'Distance (mi)': '12.5' });
  await app.fill({ Note: 'Depot' });
  await app.tap('Save');
  await account.expectRecords('entries', [{ distance: 20_120, note: 'Depot' }]);
});

test("an entry is today's after a look at another day, or at last week overnight", async ({ app, start }) => {
  await start([], 'Tracker');
  await app.tap('Previous day', 'Categories');
  await app.expectText('No categories in this period');
  await app.pick('Month');
  await app.tap('Add entry');
  await app.expectFields({ Date: '2026-03-10' });
  await app.tap('Back');
  await app.pick('Week');
  await app.tap('Previous week');
  await app.page.clock.fastForward(86_400_000);
  await app.tap('Add entry');
  await app.fill({ Amount: '40', Category: 'Fuel' });
  // The list is still last week's, so the message leads to the entry.
  await app.tap('Save');
  await app.expectScreen('Tracker');
  await app.tap('View');
  await app.expectFields({ Date: '2026-03-11', Category: 'Fuel' });
});

test('a year opens its months, and gives a summary', async ({ app, page, start }) => {
  await start(LOG, 'Tracker');
  await app.pick('Year');
  await app.expectLabels('Expense: $67.00');
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Year summary as CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('2026,Expenses,Fuel,47.00');
  await app.pick(/^January 2026/);
  await expect(app.find('radio', 'Month')).toBeChecked();
});

test('entries are in view on a small phone, and a net is rounded once', async ({ app, page, start }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await start([addEntry(1, { kind: 'income', amount: 123_456 })], 'Tracker');
  for (const unit of ['Day', 'Week', 'Year', 'Month']) {
    await app.pick(unit);
    await expect(app.button(/, income /)).toBeInViewport({ ratio: 1 });
  }
  await app.tap('Calendar');
  await app.expectText('1.23K');
});

test('an entry is edited, and deleted after asking', async ({ app, start }) => {
  const account = await start([addEntry(1)], 'Tracker');
  await app.tap(/^Fuel,/);
  await app.fill({ Amount: '41', Note: 'Diesel' });
  await app.tap('Save');
  await account.expectRecords('entries', [{ amount: 4_100, note: 'Diesel' }]);
  await app.tap(/^Fuel,/, 'Delete entry', 'Delete');
  await app.expectText('Nothing logged');
  await account.expectRecords('entries', []);
});

for (const [amount, axisLabel] of [
  [1, '$0.01'],
  [12_345, '$150'],
  [1_000_000_000, '$10M'],
] as const) {
  test(`columns sit over their bars when the axis reads ${axisLabel}`, async ({ app, start }) => {
    const week = Array.from({ length: 7 }, (_, index) => `2026-03-${String(9 + index).padStart(2, '0')}`);
    const entries = week.flatMap((date, index) => [
      addEntry(index, { date, amount }),
      addEntry(10 + index, { date, amount, kind: 'income' }),
    ]);
    await start(entries, 'Tracker');
    await app.expectText(axisLabel);
    const bars = await barsOf(app);
    expect(bars).toHaveLength(14);
    for (const index of week.keys()) {
      const column = await boxOf(app.labelled('Income and expense').getByRole('radio').nth(index));
      const middle = (bars[2 * index].left + bars[2 * index + 1].right) / 2;
      expect(Math.abs(column.x + column.width / 2 - middle)).toBeLessThan(2);
    }
  });
}

test('six months of zeros draw a calm chart', async ({ app, start }) => {
  await start([], 'Tracker');
  await app.pick('Month');
  await app.expectText('Nothing logged yet', '$0');
  await expect(app.labelled('Income and expense')).not.toContainText(/NaN|[-−]/);
});

for (const [timezoneId, now] of [
  ['Pacific/Pago_Pago', '2026-03-08T23:30:00-11:00'],
  ['America/New_York', '2026-03-08T23:30:00-04:00'],
  ['Asia/Kolkata', '2026-03-08T00:10:00+05:30'],
  ['Pacific/Kiritimati', '2026-03-08T00:10:00+14:00'],
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId, now });

    test("Sunday's work stays on Sunday, in the week of March 2 to 8", async ({ app, start }) => {
      const account = await start([addEntry(1, { date: '2026-03-02' })]);
      await app.tap('Add job', 'Mark completed');
      await app.fill({ Client: 'Ana', 'Job total': '100' });
      await app.tap('Save');
      await app.tab('Tracker');
      await logExpense(app, 'Tolls', '3');
      await app.expectLabels('Sunday, March 8: Income $10.00, Expense $3.00');
      await app.expectLabels('Monday, March 2: Income $0.00, Expense $40.00');
      await app.pick('Week');
      await expect(app.find('radio', 'Mar 2 – 8: Income $10.00, Expense $43.00')).toBeChecked();
      await account.expectRecords('jobs', [{ completedDate: '2026-03-08' }]);
    });
  });
}

test.describe('on the last evening of January in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles', now: '2026-01-31T21:30:00-08:00' });

  test('today moves on at midnight, and a late sync moves no job', async ({ app, page, start }) => {
    const account = await start();
    await app.goOffline();
    await app.tap('Add job', 'Mark completed');
    await app.fill({ Client: 'Ana', 'Job total': '100' });
    await app.tap('Save');
    await app.tab('Tracker');
    await app.expectText('Saturday, Jan 31');
    await page.clock.fastForward('03:00:00');
    await app.expectText('Sunday, Feb 1', 'Nothing logged');
    await page.clock.fastForward(3 * 86_400_000);
    await app.goOnline();
    await account.expectRecords('entries', [{ date: '2026-01-31' }]);
    await app.pick('Month');
    await app.expectLabels('January 2026: Income $10.00, Expense $0.00');
  });
});
