import { addCompletedJob, editProfile, pay } from '@tracker/core/testing/commands';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { ABOVE_KEYBOARD, slowDoubleTap } from './steps';

const job = (number: number, client: string, dollars: number, completedDate: string) =>
  addCompletedJob(number, { client, total: dollars * 1_000, completedDate });
const OWED = [
  job(1, 'Ana', 10, '2026-02-25'),
  job(2, 'Ben', 20, '2026-03-02'),
  job(3, 'Carla', 30, '2026-03-08'),
  job(4, 'Dev', 47, '2026-03-09'),
];

/** Stands in for the print dialog, and gives the page that was sent to it. */
async function catchPrinting(page: Page) {
  const printed: string[] = [];
  await page.exposeFunction('onPrinted', (html: string) => printed.push(html));
  await page.addInitScript(
    `window.print = () => onPrinted('<!doctype html>' + document.getElementById('printed-page').shadowRoot.innerHTML)`,
  );
  return async () => {
    await expect.poll(() => printed).toHaveLength(1);
    const paper = await page.context().newPage();
    await paper.setContent(printed.splice(0).join());
    return paper;
  };
}

test("last week's pay takes at most 4 taps, and can be undone", async ({ app, start }) => {
  const account = await start(OWED, 'Payouts');
  await app.expectLabels('Pending: $107.00', 'Oldest pending: 13 days');
  await app.tick('Last week, 2 jobs, $50.00');
  await expect(app.labelled('Selection')).toContainText('2 jobs selected$50.00');
  await app.tap('Mark paid', 'Mark paid');
  expect(app.taps).toBeLessThanOrEqual(4);
  await app.expectLabels('Pending: $57.00', 'Paid: $50.00', 'Average wait for pay: 5 days');
  await app.tap('Undo');
  await app.expectLabels('Pending: $107.00');
  await expect(app.labelled(/not synced yet/)).toHaveCount(0);
  await account.expectRecords('payouts', []);
});

test("Undo doesn't follow the user to another screen", async ({ app, start }) => {
  await start([...OWED, pay(9, [1], '2026-02-27')], 'Payouts');
  await app.tap('Select all', 'Mark paid', 'Mark paid');
  await app.pick('Paid');
  await expect(app.button('Undo')).toBeVisible();
  await app.tap(/^Payout of Feb 27/);
  await app.expectScreen('Payout');
  // Not waited for, since it also goes by itself after a while.
  expect(await app.button('Undo').count()).toBe(0);
});

test('a job, all, or all through a date can be selected', async ({ app, start }) => {
  await start(OWED, 'Payouts');
  const bar = app.labelled('Selection');
  await expect(app.button('Mark paid')).toBeDisabled();
  await expect(app.find('checkbox').first()).toHaveAccessibleName('Feb 23 – Mar 1, 1 job, $10.00');
  await app.tick(/^Ben,/);
  await expect(app.find('checkbox', /^Last week/)).toHaveAttribute('aria-checked', 'mixed');
  await expect(bar).toBeInViewport({ ratio: 1 });
  await app.tap('Select all');
  await expect(bar).toContainText('4 jobs selected$107.00');
  await app.tap('Select none', 'Select through…');
  await app.fill({ 'Completed on or before': '2026-03-02' });
  await app.tap('Select 2 jobs');
  await expect(bar).toContainText('2 jobs selected$30.00');
});

test('a payout takes a date and a note, offline too, and a double tap makes one', async ({ app, start }) => {
  const account = await start(OWED, 'Payouts');
  await app.goOffline();
  await app.tap('Select all', 'Mark paid');
  await app.fill({ 'Paid on': '2026-03-11', Note: 'Check 1042' });
  await app.tap('Mark paid');
  await expect(app.find('alert')).toHaveText("Can't be in the future");
  await app.fill({ 'Paid on': '2026-03-09' });
  await slowDoubleTap(app, 'Mark paid');
  await app.expectText('Nothing is owed');
  await app.goOnline();
  await account.expectRecords('payouts', [{ amount: 10_700, paidDate: '2026-03-09', note: 'Check 1042' }]);
});

test('a difference is said above the keyboard, and a round one is put down to no job', async ({
  app,
  page,
  start,
}) => {
  await start(OWED, 'Payouts');
  await app.tap('Select all', 'Mark paid');
  await page.setViewportSize(ABOVE_KEYBOARD);
  await app.fill({ 'Amount received': '77' });
  await expect(app.text('That leaves you $30.00 short.')).toBeInViewport({ ratio: 1 });
  await app.expectText('$107.00 for 4 jobs');
  await expect(app.text('One possibility')).toBeHidden();
});

test('paying a job that was paid meanwhile refuses the whole payout by name', async ({ app, start }) => {
  const account = await start(OWED, 'Payouts');
  await app.tap('Select all', 'Mark paid');
  await account.send(pay(9, [2]));
  await app.sync();
  await expect(app.page.getByLabel('Pending: $87.00')).toBeAttached();
  await app.tap('Mark paid');
  await expect(app.find('alert')).toContainText('The job for Ben (Mar 2, 2026) is already paid');
  await account.expectRecords('payouts', [{ amount: 2_000 }]);
});

test('the chart has twelve months, narrows the Paid list and compares with earned', async ({
  app,
  start,
}) => {
  await start([...OWED, pay(8, [1], '2026-02-27'), pay(9, [2, 3])], 'Payouts');
  const payouts = app.button(/^Payout of/);
  await expect(app.labelled('Paid by month').getByRole('radio')).toHaveCount(12);
  await app.pick('February 2026: Paid $10.00');
  await expect(payouts).toHaveText([/Feb 27, 2026/]);
  await app.tap('Remove filter: February 2026');
  await expect(payouts).toHaveCount(2);
  await app.pick('April 2025: Paid $0.00');
  await app.expectText('Nothing paid in April 2025');
  await app.tap('Show earned');
  await app.expectLabels('March 2026: Earned $97.00, Paid $50.00');
});

test('a payout is corrected, and reverted job by job or whole', async ({ app, start }) => {
  const account = await start([...OWED, pay(9, [1, 2, 3])], 'Payouts');
  await app.pick('Paid');
  await app.tap('Payout of Mar 10, 2026, 3 jobs, $60.00', 'Edit');
  await app.fill({ 'Paid on': '2026-03-09', Note: 'Check 7' });
  await app.tap('Save', 'Revert Ben', 'Revert');
  await app.expectLabels('Amount: $40.00', 'Paid on: Mar 9, 2026', 'Note: Check 7', 'Jobs: 2');
  await account.expectRecords('payouts', [{ amount: 4_000, paidDate: '2026-03-09', note: 'Check 7' }]);
  await app.tap('Revert all', 'Revert');
  await app.expectText('No payouts yet');
  await app.expectLabels('Pending: $107.00');
  await account.expectRecords('payouts', []);
});

test('a statement covers the selection, or all that is owed, offline too', async ({ app, page, start }) => {
  const printed = await catchPrinting(page);
  await start(OWED, 'Payouts');
  await app.goOffline();
  await app.tap('Statement');
  await expect((await printed()).locator('.sum')).toHaveText(/4 jobs.*\$107\.00$/);
  await app.tick(/^Ben,/);
  await app.tap('Statement');
  await expect((await printed()).locator('tbody tr')).toHaveText([
    'Mar 2, 2026Ben$200.0010%$20.00',
    /1 job.*\$20\.00$/,
  ]);
});

test("a payout's statement pages 200 jobs, and text stays text", async ({ app, page, start }, testInfo) => {
  const awkward = 'gap <3 mm & <b>loose</b>';
  const clients = [awkward, 'Peña "Locks"', 'W'.repeat(80), 'Ana'];
  const numbers = Array.from({ length: 200 }, (_, index) => index);
  const jobs = numbers.map((number) => job(number, clients[number % 4], 50, '2026-03-02'));
  const printed = await catchPrinting(page);
  await start([editProfile({ businessName: awkward }), ...jobs, pay(900, numbers)], 'Payouts');
  await app.pick('Paid');
  await app.tap(/^Payout of/, 'Statement');
  const paper = await printed();
  await expect(paper.locator('header')).toContainText(`Sam Rivera${awkward}`);
  await expect(paper.getByRole('cell', { name: awkward })).toHaveCount(50);
  await expect(paper.locator('.sum')).toHaveText(/200 jobs.*\$10,000\.00$/);
  const pdf = await paper.pdf({ path: testInfo.outputPath('statement.pdf'), format: 'Letter' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length).toBeGreaterThan(4);
});
