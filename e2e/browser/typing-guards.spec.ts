import { addEntry, addJob, editJob, remove } from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';
import { slowDoubleTap } from './steps';

const EDITORS = [
  { tab: 'Jobs', add: 'Add job', collection: 'jobs', typed: { Client: 'Half typed', 'Job total': '85.' } },
  {
    tab: 'Tracker',
    add: 'Add entry',
    collection: 'entries',
    typed: { Amount: '85.', Category: 'Half typed' },
  },
] as const;

for (const { tab, add, collection, typed } of EDITORS) {
  test.describe(add, () => {
    test('a double tap saves once, and opens nothing else', async ({ app, start }) => {
      const account = await start([], tab);
      await app.tap(add);
      await app.fill(typed);
      await app.button('Save').dblclick();
      await app.expectScreen(tab);
      await app.tap(add);
      await app.fill(typed);
      await slowDoubleTap(app, 'Save');
      await expect(app.button(/^Half typed,(?!.*not synced)/)).toHaveCount(2);
      await account.expectRecords(collection, [{}, {}]);
    });

    test("leaving asks first, by the screen's Back and by the browser's", async ({ app, page, start }) => {
      await start([], tab);
      await app.tap(add, 'Back', add);
      await app.fill(typed);
      await app.waitUntilStored('Half typed');
      await app.tap('Back', 'Keep editing');
      await page.goBack();
      await app.tap('Keep editing');
      await app.expectFields(typed);
      await expect(page).toHaveURL(/\/new$/);
      await page.goBack();
      await app.tap('Discard');
      await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
      await app.tap(add);
      await app.expectFields(Object.fromEntries(Object.keys(typed).map((label) => [label, ''])));
    });

    test('half-typed text survives the app being closed, until it is saved', async ({ app, page, start }) => {
      await start([], tab);
      await app.tap(add);
      await app.fill(typed);
      await app.waitUntilStored('Half typed');
      await app.waitUntilStored('85.');
      await page.goto('/');
      await app.tab(tab);
      await app.tap(add);
      await app.expectText('Here is what you were typing.');
      await app.expectFields(typed);
      await app.tap('Save', add);
      await expect(app.button('Save')).toBeVisible();
      await expect(app.button('Start over')).toBeHidden();
    });
  });
}

test('a half-typed copy survives a reload, and never leaks into its original', async ({
  app,
  page,
  start,
}) => {
  await start([addJob(1)], 'Jobs');
  await app.tap(/^Client 1,/, 'Copy to new job');
  await app.expectScreen('New job');
  await app.fill({ Client: 'The copy' });
  await app.waitUntilStored('The copy');
  await page.reload();
  await app.expectFields({ Client: 'The copy' });
  await page.goto('/jobs');
  await app.tap(/^Client 1,/);
  await app.expectFields({ Client: 'Client 1' });
});

test('Start over drops a draft', async ({ app, page, start }) => {
  await start([addEntry(1)], 'Tracker');
  await app.tap(/^Fuel,/);
  await app.fill({ Note: 'Half typed' });
  await app.waitUntilStored('Half typed');
  await page.reload();
  await app.tap('Start over', 'Discard');
  await app.expectFields({ Note: '', Amount: '40.00' });
});

test("a sync in mid-edit keeps the typing, and both devices' fields win", async ({ app, start }) => {
  const account = await start([addJob(1, { total: 10_000 })], 'Jobs');
  await app.tap(/^Client 1,/);
  await app.fill({ 'Job total': '25' });
  await account.send(editJob(1, { total: 99_900, address: '7 Oak Ave' }));
  await app.sync();
  await app.expectFields({ Address: '7 Oak Ave', 'Job total': '25' });
  await app.tap('Save');
  await account.expectRecords('jobs', [{ total: 2_500, address: '7 Oak Ave' }]);
});

test('a job deleted elsewhere in mid-edit can be saved again', async ({ app, start }) => {
  const account = await start([addJob(1)], 'Jobs');
  await app.tap(/^Client 1,/);
  await app.fill({ Notes: 'Still needed' });
  await account.send(remove('job', 1));
  await app.sync();
  await app.expectText(/deleted elsewhere/);
  await app.tap('Save');
  await account.expectRecords('jobs', [{ client: 'Client 1', notes: 'Still needed' }]);
});
