import { addCompany, addCompletedJob, addJob, addJobType, pay, testId } from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const DISPATCH =
  'Co: Sample Lock\nPDL: AB12C\nPh: 1-773-555-0142 (Job Ext: 311)\nAddr: 18 Sample Ave , Exampleton, IL, 60000\nDesc: House Lockout\nNotes:';
const ADDRESS = '18 Sample Ave, Exampleton, IL, 60000';
const SAVED = addJob(1, {
  client: 'Ana',
  ticket: 'AB12C',
  address: ADDRESS,
  phone: '1-773-555-0142 ext. 311',
  total: 0,
  notes: 'Gate 4',
});

const copy = (page, text) => page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

test('a copied dispatch is saved in 4 taps, and closed and sent in 4 and the amount', async ({
  app,
  page,
  start,
}) => {
  const account = await start([addJobType(8, { name: 'House lockout', commissionRate: 40 })], 'Jobs');
  await app.goOffline();
  await copy(page, DISPATCH);
  await app.tap('Add job', 'Paste a message');
  await app.expectLabels('Job number: AB12C', 'Job type: House lockout', 'Notes: Co: Sample Lock');
  await app.tap('Fill in', 'Save');
  expect(app.taps).toBe(4);
  await app.expectText(/^#AB12C · 1-773-555-0142 ext. 311/);

  await app.tap(/^Actions for/, 'Mark completed');
  await app.type('Job total', '260');
  await app.pick('Cash');
  await app.tap('Complete and send closing');
  await app.expectText('Closing text copied');
  expect([app.taps, await copied(page)]).toEqual([
    8,
    `Job #AB12C\nAddress: ${ADDRESS}\nClosed\nTotal: $260.00 cash`,
  ]);
  await app.goOnline();
  await account.expectRecords('jobs', [{ client: ADDRESS, status: 'completed', commissionAmount: 10_400 }]);
});

test('a closing pasted into Client updates the job with its number', async ({ app, page, start }) => {
  const account = await start([SAVED], 'Jobs');
  await copy(page, `${DISPATCH}\nClosed\n260 cash\nParts 18`);
  await app.tap('Add job');
  await app.field('Client').press('ControlOrMeta+v');
  await app.tap('Update that job');
  await app.expectFields({ Client: 'Ana', 'Job total': '260.00', 'Material cost': '18.00' });
  await app.tap('Save');
  await account.expectRecords('jobs', [
    {
      id: testId(1),
      completedDate: '2026-03-10',
      paymentMethod: 'cash',
      notes: 'Gate 4\nCo: Sample Lock\nDesc: House Lockout',
    },
  ]);
  await expect(app.button(/^Continue/)).toHaveCount(0);
});

test('a typed number that is known offers that job, with what was typed', async ({ app, start }) => {
  const account = await start([SAVED], 'Jobs');
  await app.tap('Add job', 'More fields');
  await app.fill({ 'Job total': '90', 'Job number': 'ab12c' });
  await app.tap('Update that job');
  await app.expectScreen('Edit job');
  await app.tap('Save');
  await account.expectRecords('jobs', [{ client: 'Ana', total: 9_000 }]);
});

test("the right message leaves nothing of the wrong one, and keeps the user's typing", async ({
  app,
  start,
}) => {
  await start();
  await app.tap('Add job');
  await app.fill({ Notes: 'Mine' });
  for (const Message of [`${DISPATCH}\n260 cash`, 'Job #77\nAddress: 5 Quay Rd']) {
    await app.tap('Paste a message');
    await app.fill({ Message });
    await app.tap('Fill in');
  }
  await app.expectFields({
    Client: '5 Quay Rd',
    Phone: '',
    'Job total': '',
    Notes: 'Mine',
    Status: 'scheduled',
  });
});

async function paste(app, Message, ...then) {
  await app.tap('Paste a message');
  await app.fill({ Message });
  await app.tap(...then);
}

test("a wrong message doesn't follow the right one into a saved job, even after a restart", async ({
  app,
  page,
  start,
}) => {
  const account = await start([SAVED], 'Jobs');
  await app.tap('Add job');
  await app.fill({ Notes: 'Mine' });
  await paste(app, 'Name: Zed\nPh: 555-0199\nAddr: 5 Quay Rd\nDog', 'Fill in');
  await paste(app, 'Job ab12c\n260 cash\nGate', 'Update that job');
  await app.expectScreen('Edit job');
  await app.waitUntilStored('260.00');
  await page.reload();
  await app.tap('Save');
  await account.expectRecords('jobs', [
    { client: 'Ana', ticket: 'AB12C', address: ADDRESS, total: 26_000, notes: 'Gate 4\nMine\nGate' },
  ]);
});

test('a closing adds to its dispatch, however it writes the number or the address', async ({
  app,
  start,
}) => {
  await start();
  await app.tap('Add job');
  for (const message of [DISPATCH, 'job ab12c 260 cash', '18 sample ave parts $18'])
    await paste(app, message, 'Fill in');
  await app.expectFields({
    Phone: '1-773-555-0142 ext. 311',
    'Job total': '260.00',
    'Material cost': '18.00',
  });
});

test("no message changes a paid job's pay", async ({ app, start }) => {
  const account = await start([addCompletedJob(1, { ticket: 'P100' }), pay(2, [1], '2026-03-10')], 'Jobs');
  await app.tap('Add job');
  await paste(app, 'Job P100\n260 cash\nBack door');
  await app.expectText(/The job is paid/);
  await app.tap('Update that job');
  await app.expectScreen('Edit job');
  await paste(app, 'Total 270', 'Fill in', 'Save');
  await account.expectRecords('jobs', [{ total: 50_000, notes: 'Back door' }]);
});

test("two companies' jobs with one number are both offered, and neither takes another job's message", async ({
  app,
  start,
}) => {
  await start(
    [
      addCompany(3, { name: 'Ace' }),
      addJob(1, { ticket: '777', companyId: testId(3) }),
      addJob(2, { ticket: '777' }),
    ],
    'Jobs',
  );
  await app.tap('Add job');
  await paste(app, 'Job 777 closed 90 cash');
  await expect(app.button(/^Update the job for/)).toHaveCount(2);
  await app.tap('Update the job for Ace');
  await app.expectFields({ Client: 'Client 1', 'Job total': '90.00' });

  await paste(app, 'Job 777 closed 95 cash');
  await expect(app.button('Fill in')).toBeEnabled();
  await expect(app.button(/^Update/)).toHaveCount(0);
  await app.fill({ Message: DISPATCH });
  await app.expectText('Paste it into a new job.');
  await expect(app.button('Fill in')).toBeDisabled();
});

test('a job is completed for nothing only when 0 is typed', async ({ app, start }) => {
  const account = await start([SAVED], 'Jobs');
  await app.tap(/^Actions for/, 'Mark completed', 'Complete and send closing');
  await app.expectText('Enter the price, or 0 if it was free');
  await app.fill({ 'Job total': '0' });
  await app.tap('Mark completed');
  await account.expectRecords('jobs', [{ total: 0, status: 'completed' }]);
});

test('a saved job calls, texts, copies its address, and saves before it sends its closing', async ({
  app,
  page,
  start,
}) => {
  const account = await start([SAVED], 'Jobs');
  await app.tap(/^Ana,/, 'Map');
  await expect(app.find('link', 'Call')).toHaveAttribute('href', 'tel:17735550142,311');
  await expect(app.find('link', 'Text')).toHaveAttribute('href', 'sms:17735550142');
  await expect.poll(() => copied(page)).toBe(ADDRESS);
  await app.fill({ 'Job total': '175' });
  await app.tap('Mark completed', 'Send closing');
  await expect.poll(() => copied(page)).toContain('Closed\nTotal: $175.00');
  await account.expectRecords('jobs', [{ total: 17_500, status: 'completed' }]);
});

test("Today, Open and Unpaid are one tap, and today's open jobs run in time order", async ({
  app,
  start,
}) => {
  await start(
    [
      addJob(1, { scheduledTime: '09:00' }),
      addJob(2, { scheduledTime: '14:30' }),
      addCompletedJob(3),
      addJob(4, { scheduledDate: '2026-03-02', status: 'in_progress' }),
    ],
    'Jobs',
  );
  for (const [view, numbers] of Object.entries({ Today: [1, 2, 3], Open: [1, 2, 4], Unpaid: [3] })) {
    await app.tick(view);
    await expect(app.jobRows).toContainText(numbers.map((number) => `Client ${number}`));
    await expect(app.jobRows).toHaveCount(numbers.length);
  }
  await expect(app.jobRows).toContainText('Unpaid');
});

test('the toast opens a job that a search hides', async ({ app, start }) => {
  await start([addJob(1)], 'Jobs');
  await app.fill({ Search: 'client' });
  await app.tap('Add job');
  await app.fill({ Client: 'Zed' });
  await app.tap('Save');
  await app.expectScreen('Jobs');
  await app.tap('View');
  await app.expectFields({ Client: 'Zed' });
});

test('no type can be named Untyped', async ({ app, start }) => {
  await start();
  await app.tap('Add job', 'New type');
  await app.fill({ 'Type name': 'untyped ' });
  await app.tap('Save type');
  await expect(app.find('alert')).toHaveText(/Choose another name/);
});
