import {
  addCompletedJob,
  addEntry,
  addJob,
  editJob,
  pay,
  remove,
  testId,
} from '@tracker/core/testing/commands';

import { API_HEADERS } from '../../server/src/http/api';
import { Client, succeeded } from '../../server/testing/client';
import { withDataFolder } from '../../server/testing/seed';
import { expect, test } from './fixtures';
import { logExpense } from './steps';

test.beforeEach(({ faults }) => [401, 404, 409, 410].forEach((status) => faults.allowStatus(status)));

async function editOffline(app, edit) {
  await app.goOffline();
  await app.tap(/^Client 1,/);
  await edit();
  await app.tap('Save');
  await app.expectScreen('Jobs');
}

for (const [choice, status] of [
  ['Keep mine', 'in_progress'],
  ['Keep theirs', 'completed'],
]) {
  test(`a clash shows both versions, and ${choice} settles it`, async ({ app, start }) => {
    const account = await start([addJob(1)], 'Jobs');
    await editOffline(app, async () => {
      await app.choose({ Status: 'In progress' });
      await app.fill({ Notes: 'Side door' });
    });
    await account.send(editJob(1, { status: 'completed', total: 80_000 }));
    await app.goOnline();
    await app.tap('Review');
    await app.expectLabels(
      'Status. Mine: In progress. Theirs: Completed',
      'Commission earned. Mine: $0.00. Theirs: $80.00',
    );
    await account.expectRecords('jobs', [{ status: 'completed', notes: 'Side door' }]);
    await app.tap(choice, 'Done');
    await account.expectRecords('jobs', [{ status, total: 80_000, notes: 'Side door' }]);
  });
}

test('Keep theirs can be undone, and a value of each version kept', async ({ app, page, start }) => {
  const account = await start([addJob(1)], 'Jobs');
  await editOffline(app, () => app.fill({ 'Job total': '600', Notes: 'Side door' }));
  await account.send(editJob(1, { total: 90_000, notes: 'Back door' }));
  await app.goOnline();
  await app.tap('Review', 'Keep theirs', 'Undo');
  await page.getByRole('radio', { name: 'Notes, Mine: Side door' }).tap();
  await expect(app.button('Keep the ticked values')).toBeDisabled();
  await page.getByRole('radio', { name: 'Job total, Theirs: $900.00' }).tap();
  await app.tap('Keep the ticked values', 'Done');
  await account.expectRecords('jobs', [{ total: 90_000, notes: 'Side door' }]);
});

test('signing out in an outage asks first, since the copy may be the last', async ({ app, start }) => {
  await start([addJob(1)], 'Settings');
  await app.goOffline();
  await app.tap('Sign out');
  await app.expectText('Sign out while offline?');
});

test('Fix offers a completion date typed for a job that was reopened', async ({ app, start }) => {
  const account = await start([addCompletedJob(1)], 'Jobs');
  await editOffline(app, () => app.fill({ 'Completed on': '2026-03-02' }));
  await account.send(editJob(1, { status: 'scheduled' }));
  await app.goOnline();
  await app.tap('Review');
  await app.expectLabels('Completed on. Mine: Mar 2, 2026. Theirs: None');
  await app.tap('Fix');
  await app.expectFields({ 'Completed on': '2026-03-02' });
  await app.tap('Save', 'Done');
  await account.expectRecords('jobs', [{ id: testId(1), completedDate: '2026-03-02' }]);
});

test('restoring a deleted job brings its payout along', async ({ app, start }) => {
  const account = await start(
    [1, 2, 3].map((number) => addCompletedJob(number)),
    'Payouts',
  );
  await app.goOffline();
  await app.tap('Select all', 'Mark paid', 'Mark paid');
  await account.send(remove('job', 3));
  await app.goOnline();
  await app.expectText('Not synced: 2 changes');
  await app.tap('Review', 'Restore', 'Done');
  await account.expectRecords('payouts', [{ amount: 15_000 }]);
});

test('paying what another device has paid is one plain notice', async ({ app, start }) => {
  const account = await start([addCompletedJob(1)], 'Payouts');
  await app.goOffline();
  await app.tap('Select all', 'Mark paid', 'Mark paid');
  await account.send(pay(9, [1]));
  await app.goOnline();
  await app.tap('Review');
  await app.expectText(/already marked the same work paid/);
  await app.tap('OK', 'Done');
  await account.expectRecords('payouts', [{ id: testId(9) }]);
});

test('a write that the server keeps failing on is named, and can be set aside', async ({
  app,
  page,
  start,
}) => {
  app.faults.allowStatus(500);
  const account = await start([], 'Tracker');
  const failure = { status: 500, headers: API_HEADERS, json: { code: 'server_error', message: '' } };
  await page.route('**/api/v1/{entries,batch}', (route) =>
    route.request().postData().includes('Cursed') ? route.fulfill(failure) : route.continue(),
  );
  await logExpense(app, 'Cursed', '1');
  await logExpense(app, 'Fuel', '2');
  await app.sync();
  await app.expectText('The server keeps failing on “Cursed”');
  await app.tap('Review', 'Set aside');
  await account.expectRecords('entries', [{ category: 'Fuel' }]);
  await page.unrouteAll();
  await app.tap('Try again', 'Done');
  await account.expectRecords('entries', [{}, {}]);
});

test('a server that lost the account gets it back from the device', async ({ app, page, site, start }) => {
  const { email, password, profile } = await start([addCompletedJob(1), addJob(2), pay(3, [1]), addEntry(4)]);
  await app.expectLabels('Total jobs: 2');
  await withDataFolder(site.dataDir, (db) =>
    db.deleteFrom('accounts').where('id', '=', profile.uid).execute(),
  );
  await app.sync();
  await app.expectScreen('Sign in');
  await page.reload();
  await app.expectText(`This device holds work for ${email}.`);
  await app.tap('Register');
  await app.fill({ Name: 'Sam', Email: email, Password: password, 'Confirm password': password });
  await app.tap('Register', 'Review');
  await app.expectText(/2 jobs, 1 entry, 1 payout/, 'Client 1');
  await app.tap('Put back', 'Done');
  await app.expectLabels('Total jobs: 2', 'Earned commission: $50.00', 'Unpaid commission: $0.00');
  const { token } = succeeded(await new Client(site.url).post('/auth/login', { email, password }));
  await expect.poll(() => new Client(site.url, token).list('payouts')).toMatchObject([{ id: testId(3) }]);
});

test('an account deleted elsewhere is erased here, with the reason', async ({ app, start }) => {
  const account = await start([], 'Tracker');
  await app.goOffline();
  await logExpense(app, 'Unsynced toll', '2');
  await account.api.post('/auth/delete-account', { password: account.password });
  await app.goOnline();
  await app.expectText(/was deleted, so its records were removed/);
  expect(await app.stored()).not.toContain('Unsynced toll');
});

test('an open editor says when a field being typed in is saved elsewhere', async ({ app, start }) => {
  const account = await start([addJob(1)], 'Jobs');
  await app.tap(/^Client 1,/);
  await app.fill({ 'Job total': '25' });
  await account.send(editJob(1, { total: 99_900 }));
  await app.sync();
  await app.expectText('Job total was saved as “$999.00” meanwhile.');
  await app.tap('Use that');
  await app.expectFields({ 'Job total': '999.00' });
});

test("a draft doesn't undo what was saved since", async ({ app, page, start }) => {
  const account = await start([addJob(1, { total: 50_000 })], 'Jobs');
  await app.tap(/^Client 1,/);
  await app.choose({ Status: 'In progress' });
  await app.waitUntilStored('in_progress');
  await page.goto('/jobs');
  await app.tap('Actions for Client 1', 'Mark completed', /^Client 1,.*Completed/);
  await app.expectText('You had typed “In progress”.');
  await app.fill({ Notes: 'Side door' });
  await app.tap('Save');
  await account.expectRecords('jobs', [{ status: 'completed', notes: 'Side door' }]);
});
