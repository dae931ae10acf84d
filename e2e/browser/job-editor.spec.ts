import {
  addCompletedJob,
  addJob,
  addJobType,
  editProfile,
  pay,
  testId,
} from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';
import { ABOVE_KEYBOARD } from './steps';

const REKEY = addJobType(9, { name: 'Rekey', commissionRate: 40, commissionBasis: 'profit' });
const REGULAR = { client: 'François Dubois', address: '12 Main St', jobTypeId: testId(9) };

test('a completed job for a repeat client takes at most 5 taps', async ({ app, start }) => {
  const past = [addJob(1, { ...REGULAR, scheduledDate: '2026-03-02' }), addJob(2, REGULAR)];
  const account = await start([REKEY, ...past]);
  await app.tap('Add job');
  await app.type('Client', 'franc');
  await app.tap('François Dubois, 2 jobs · Today');
  await app.type('Job total', '200');
  await expect(app.button('Mark completed')).toBeInViewport({ ratio: 1 });
  await app.tap('Mark completed', 'Save');
  expect(app.taps).toBeLessThanOrEqual(5);
  await account.expectRecords('jobs', [{}, {}, { ...REGULAR, status: 'completed', commissionAmount: 8_000 }]);
});

test('a suggestion fills only what is empty, and goes once the field is left', async ({ app, start }) => {
  await start([REKEY, addJob(1, REGULAR)]);
  await app.tap('Add job');
  await app.fill({ Address: '7 Oak Ave', Client: 'dub' });
  await app.tap(/^François Dubois, 1 job/);
  await app.expectFields({ Client: 'François Dubois', Address: '7 Oak Ave' });
  await app.expectChoices({ 'Job type': 'Rekey' });
  await app.fill({ Client: 'Fr' });
  await app.expectLabels('Past clients');
  await app.fill({ 'Material cost': '5' });
  await expect(app.labelled('Past clients')).toBeHidden();
});

test('the panel shows the arithmetic on each keystroke, above the keyboard', async ({ app, page, start }) => {
  await start();
  await app.tap('Add job');
  const panel = app.labelled('Commission summary');
  await page.setViewportSize(ABOVE_KEYBOARD);
  for (const [key, sum] of [
    ['5', '$5.00 × 10% = $0.50'],
    ['0', '$50.00 × 10% = $5.00'],
    ['0', '$500.00 × 10% = $50.00'],
  ]) {
    await app.field('Job total').press(key);
    await expect(panel).toContainText(sum);
  }
  await app.fill({ 'Material cost': '100' });
  await app.choose({ 'Commission basis': 'Profit' });
  await expect(panel).toHaveText('Commission$40.00Profit$400.00($500.00 − $100.00) × 10% = $40.00');
  await app.fill({ 'Job total': '80', 'Material cost': '95' });
  await expect(panel).toContainText(/Commission\$0\.00Profit.\$15\.00Costs are \$15\.00 more than the total/);
  await expect(panel).toBeInViewport({ ratio: 1 });
});

test('amounts are read as typed or pasted, and never become another number', async ({ app, start }) => {
  await start();
  await app.tap('Add job');
  await expect(app.field('Job total')).toHaveAttribute('inputmode', 'decimal');
  for (const [typed, shown] of [
    ['2,55', '$2.55 ×'],
    ['5.912,00', '$5,912.00 ×'],
    ['$90.28', '$90.28 ×'],
    ['.5', '$0.50 ×'],
    ['1,250', '$1,250.00 ×'],
    ['119.95', '= $12.00'],
    ['1.250', 'Job total: Use at most two decimals'],
    ['-5', "Job total: Can't be negative"],
    ['1e3', 'Job total: Use digits only'],
    ['10,000,000.01', '10,000,000.00'],
  ]) {
    await app.fill({ 'Job total': typed });
    await expect(app.labelled('Commission summary')).toContainText(shown);
  }
});

test.describe('where the comma is the decimal mark', () => {
  test.use({ locale: 'de-DE' });

  test('amounts and rates are read, shown and reopened that way', async ({ app, start }) => {
    const account = await start([editProfile({ currency: 'EUR' })]);
    await app.tap('Add job');
    await app.fill({ Client: 'Jörg', 'Job total': '1.250', 'Commission rate': '12,5' });
    await expect(app.labelled('Commission summary')).toContainText('1.250,00 € × 12,5% = 156,25 €');
    await app.tap('Save', /^Jörg,/);
    await expect(app.field('Job total')).toHaveValue(/^1\.?250,00$/);
    await account.expectRecords('jobs', [{ total: 125_000, commissionRate: 12.5 }]);
  });
});

test('Next moves on, and Save explains each bad field and goes to the first', async ({
  app,
  page,
  start,
}) => {
  await start();
  await app.tap('Add job');
  for (const label of ['Client', 'Job total', 'Material cost', 'Other cost', 'Address']) {
    await app.type(label, '\n');
  }
  await expect(app.field('Notes')).toBeFocused();
  await app.fill({ 'Other cost': '12abc', 'Commission rate': '101', Notes: 'kept' });
  await app.tap('Save');
  await expect(app.find('alert')).toHaveText([/required/i, /digits only/, /100/]);
  await expect(app.field('Client')).toBeFocused();
  await app.fill({ Client: 'Ana', 'Other cost': '12' });
  await page.setViewportSize(ABOVE_KEYBOARD);
  await app.tap('Save');
  await expect(app.find('alert')).toBeInViewport({ ratio: 1 });
  await app.expectFields({ Notes: 'kept' });
});

test("a type's terms apply unless the user has set their own", async ({ app, start }) => {
  await start([REKEY, editProfile({ defaultRate: 25 })]);
  await app.tap('Add job');
  await app.choose({ 'Job type': 'Rekey' });
  await app.expectFields({ 'Commission rate': '40', 'Commission basis': 'profit' });
  await app.choose({ 'Job type': 'Untyped' });
  await app.expectFields({ 'Commission rate': '25', 'Commission basis': 'total' });
  await app.fill({ 'Commission rate': '33' });
  await app.choose({ 'Job type': 'Rekey' });
  await app.expectFields({ 'Commission rate': '33', 'Commission basis': 'profit' });
});

test('a new type is added without leaving the form', async ({ app, start }) => {
  await start([REKEY]);
  await app.tap('Add job');
  await app.fill({ Client: 'Ana' });
  await app.tap('New type');
  await expect(app.field('Type name')).toBeFocused();
  await app.fill({ 'Type name': ' rekey ' });
  await app.tap('Save type');
  await expect(app.find('alert')).toContainText('already');
  await app.fill({ 'Type name': 'Safe', "Type's rate": '50' });
  await app.tap('Save type');
  await app.expectChoices({ 'Job type': 'Safe' });
  await app.expectFields({ Client: 'Ana', 'Commission rate': '50' });
});

test("yesterday's work lands on yesterday, and tomorrow's is refused", async ({ app, start }) => {
  await start();
  await app.tap('Add job', 'Mark completed');
  await app.expectFields({ 'Completed on': '2026-03-10' });
  await app.fill({ Client: 'Ana', 'Job total': '100', 'Completed on': '2026-03-11' });
  await app.tap('Save');
  await expect(app.find('alert')).toHaveText("Can't be in the future");
  await app.fill({ 'Completed on': '' });
  await app.tap('Save');
  await expect(app.find('alert')).toHaveText('Choose a date');
  await app.fill({ 'Completed on': '2026-03-09' });
  await app.tap('Save');
  await app.tab('Tracker');
  await app.expectLabels('Monday, March 9: Income $10.00, Expense $0.00', 'Income: $0.00');
});

test('Save and add another gives a blank form, ready to type in', async ({ app, start }) => {
  const account = await start();
  await app.tap('Add job');
  await app.fill({ Client: 'Ana', 'Job total': '100', 'Commission rate': '50' });
  await app.tap('Save and add another');
  await app.expectFields({ Client: '', 'Job total': '', 'Commission rate': '10' });
  await app.type('Client', 'Ben');
  await app.tap('Save');
  await account.expectRecords('jobs', [
    { client: 'Ana', commissionAmount: 5_000 },
    { client: 'Ben', total: 0 },
  ]);
});

test("a copy is a new job, unpaid, dated today and on its type's rate of today", async ({ app, start }) => {
  const original = addCompletedJob(1, { ...REGULAR, completedDate: '2026-03-02', commissionRate: 20 });
  const account = await start([REKEY, original, pay(2, [1])], 'Jobs');
  await app.tap(/^François/, 'Copy to new job');
  await app.expectText('Rate from the type Rekey');
  await app.tap('Save');
  await expect(app.jobRows).toHaveCount(2);
  await account.expectRecords('jobs', [
    { payoutStatus: 'paid' },
    { ...REGULAR, total: 50_000, commissionRate: 40, status: 'scheduled', scheduledDate: '2026-03-10' },
  ]);
});

test('a paid job links to its payout, and takes only edits that leave its pay alone', async ({
  app,
  start,
}) => {
  const account = await start([addCompletedJob(1), pay(2, [1])], 'Jobs');
  await app.tap(/^Client 1,/);
  await app.expectText('Paid on Mar 10, 2026');
  await app.tap('View payout');
  await app.expectLabels('Amount: $50.00');
  await app.tap('Back');
  await expect(app.field('Job total')).not.toBeEditable();
  await app.fill({ 'Material cost': '5', Notes: 'Gate code 4411' });
  await app.tap('Save', /^Client 1,/, 'Delete job');
  await app.expectText('Revert payout first');
  await account.expectRecords('jobs', [{ total: 50_000, notes: 'Gate code 4411' }]);
});

test('deleting asks first, and takes the entries along', async ({ app, start }) => {
  const account = await start([addCompletedJob(1)], 'Jobs');
  await app.tap(/^Client 1,/, 'Delete job', 'Cancel', 'Delete job', 'Delete');
  await app.expectText('No jobs yet');
  await account.expectRecords('entries', []);
});
