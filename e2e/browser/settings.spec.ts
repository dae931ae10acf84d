import {
  addCompletedJob,
  addEntry,
  addJob,
  addJobType,
  editProfile,
  pay,
  testId,
} from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';
import { exportCsv, trySignIn } from './steps';

async function change(app, label, value) {
  await app.tap(new RegExp(`^${label},`));
  await app.fill({ [label]: value });
  await app.tap('Save');
}

test("Settings shows only what is saved, and saves nothing over another device's change", async ({
  app,
  start,
}) => {
  const account = await start([], 'Settings');
  await app.tap(/^Default rate,/);
  await app.fill({ 'Default rate': '30' });
  await app.tap('Close');
  await app.expectLabels('Default rate, 10% of total');
  await change(app, 'Default rate', '12.50');
  const profile = async () => (await account.api.get('/profile')).body.item;
  await expect.poll(profile).toMatchObject({ defaultRate: 12.5 });
  await account.send(editProfile({ defaultRate: 20 }));
  await change(app, 'Name', 'Kim');
  await expect.poll(profile).toMatchObject({ name: 'Kim', defaultRate: 20 });
  await app.expectLabels('Default rate, 20% of total');
});

test('an export is refused while the account is part-loaded', async ({ app, page, seed }) => {
  const { email, password } = await seed([addJob(1)]);
  app.faults.allow(/ERR_FAILED/);
  await page.route(/changes/, (route) => route.abort());
  await page.goto('/settings');
  await trySignIn(app, email, password);
  await app.tap('Continue offline', 'Export jobs');
  await app.expectText(/^Your records are still loading/);
});

test('the profile and defaults apply from now on, and change no saved job', async ({ app, start }) => {
  await start([addCompletedJob(1)], 'Settings');
  await change(app, 'Name', 'Ana Ito');
  await change(app, 'Business name', 'Ito Locks');
  await change(app, 'Default rate', '35.5');
  for (const [row, choice] of [
    [/^Currency,/, { Currency: 'GBP' }],
    [/^Default rate,/, { 'Default basis': 'Profit' }],
  ] as const) {
    await app.tap(row);
    await app.choose(choice);
    await app.tap('Save');
  }
  await app.expectText('Default rate saved', 'Reminders need the installed phone app.');
  await app.tab('Dashboard');
  await app.expectText('Ana Ito', 'Ito Locks');
  await app.expectLabels('Earned commission: £50.00');
  await app.tap('Add job');
  await app.expectFields({ 'Commission rate': '35.5', 'Commission basis': 'profit' });
});

test('job types are added, renamed and deleted, leaving Untyped', async ({ app, start }) => {
  const account = await start(
    [addJobType(9, { name: 'Rekey' }), addJob(1, { jobTypeId: testId(9) })],
    'Jobs',
  );
  await app.tap('Filters');
  await app.choose({ 'Job type': 'Rekey' });
  await app.tap('Show jobs');
  await app.tab('Settings');
  await app.tap('Add type');
  await app.fill({ 'Type name': 'Safe', "Type's rate": '50' });
  await app.tap('Save type', 'Edit Rekey');
  await app.fill({ 'Type name': 'Rekeying' });
  await app.tap('Save type', 'Delete Rekeying', 'Delete');
  await account.expectRecords('jobTypes', [{ name: 'Safe', commissionRate: 50 }]);
  await app.tab('Jobs');
  await expect(app.jobRows).toContainText('Untyped');
});

test("tabs keep their order, Settings can't be hidden, and a hidden tab's links work", async ({
  app,
  page,
  start,
}) => {
  await start([], 'Settings');
  await expect(app.find('switch', 'Show Settings')).toBeDisabled();
  await app.tap('Move Jobs up');
  await app.touch(app.find('switch', 'Show Payouts'));
  await expect(app.find('tab')).toHaveText([/Jobs/, /Dashboard/, /Tracker/, /Settings/]);
  await page.goto('/');
  await app.expectScreen('Jobs');
  await app.tab('Dashboard');
  await app.tap(/^Unpaid commission/);
  await app.expectScreen('Payouts');
});

test('the appearance follows the system until one is chosen', async ({ app, page, start }) => {
  const [white, night] = ['rgb(255, 255, 255)', 'rgb(17, 24, 39)'];
  await start([], 'Settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.find('main')).toHaveCSS('background-color', night);
  await app.pick('Light');
  await app.waitUntilStored('light');
  await page.reload();
  await expect(app.find('radio', 'Light')).toBeChecked();
  await expect(app.find('main')).toHaveCSS('background-color', white);
});

for (const [state, history] of Object.entries({
  empty: [],
  'with awkward text': [
    addJobType(9, { name: 'Rekey' }),
    addCompletedJob(1, { client: 'Peña', notes: 'rekey, 2 "locks"\nback door', jobTypeId: testId(9) }),
    addCompletedJob(2, { client: '=SUM(A1:A9)', materialCost: 60_000, completedDate: '2026-02-01' }),
    addEntry(3),
    pay(4, [1, 2]),
  ],
})) {
  test(`exports made offline equal the API's, ${state}`, async ({ app, start }) => {
    const { api } = await start(history, 'Settings');
    await app.goOffline();
    for (const table of ['jobs', 'entries', 'payouts'])
      expect(await exportCsv(app, table)).toBe((await api.get(`/export/${table}.csv`)).text);
  });
}
