import { addCompletedJob, addEntry, addJob, pay, testId } from '@tracker/core/testing/commands';

import { expect, test } from './fixtures';
import { trySignIn } from './steps';

test('every screen has an address that opens it, with a way back', async ({ app, page, start }) => {
  await start([addCompletedJob(1), addEntry(2), pay(3, [1])]);
  for (const title of ['Jobs', 'Tracker', 'Payouts', 'Settings']) {
    await app.tab(title);
    await expect(page).toHaveURL(`/${title.toLowerCase()}`);
    await page.reload();
    await app.expectScreen(title);
  }
  for (const [address, title, parent] of [
    ['/jobs/new', 'New job', 'Jobs'],
    [`/jobs/${testId(1)}`, 'Edit job', 'Jobs'],
    [`/entries/${testId(2)}`, 'Edit entry', 'Tracker'],
    [`/payouts/${testId(3)}`, 'Payout', 'Payouts'],
    ['/analytics', 'Analytics', 'Sam Rivera'],
  ]) {
    await page.goto(address);
    await app.expectScreen(title);
    await app.tap('Back');
    await app.expectScreen(parent);
  }
});

test("the browser's Back and Forward retrace the screens, after a reload too", async ({
  app,
  page,
  start,
}) => {
  await start([addJob(1)], 'Jobs');
  await app.tap(/^Client 1,/);
  await page.goBack();
  await app.expectScreen('Jobs');
  await page.goForward();
  await app.expectScreen('Edit job');
  await page.reload();
  await app.expectScreen('Edit job');
  await page.goBack();
  await app.expectScreen('Jobs');
  await page.goBack();
  await app.expectScreen('Sam Rivera');
});

test("the browser's Back leaves no sheet or question over another screen", async ({ app, page, start }) => {
  await start([addJob(1)]);
  for (const opening of [['Filters'], ['Actions for Client 1', 'Delete job']]) {
    await app.tab('Jobs');
    await app.tap(...opening);
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.goBack();
    await app.expectScreen('Sam Rivera');
  }
});

test('an unknown address or record leads somewhere useful', async ({ app, page, start }) => {
  await start();
  for (const address of ['/no/such/page', '/sign-in']) {
    await page.goto(address);
    await app.expectScreen('Sam Rivera');
    await expect(page).toHaveURL('/dashboard');
  }
  await page.goto('/jobs/gone');
  await app.expectText('Job not found');
  await page.goto('/entries/new?date=2026-02-30');
  await app.expectFields({ Date: '2026-03-10' });
});

test('signed out, any address of the app asks to sign in', async ({ app, page, seed }) => {
  const { email, password } = await seed();
  await page.goto('/register');
  await app.tap('I have an account');
  await app.expectScreen('Sign in');
  await page.goto('/reset-password');
  await app.expectScreen('This link no longer works');
  for (const address of ['/no/such/page', '/jobs/new', '/payouts']) {
    await page.goto(address);
    await app.expectScreen('Sign in');
    await expect(page).toHaveURL('/sign-in');
  }
  await trySignIn(app, email, password);
  await app.tab('Jobs');
  await app.tab('Settings');
  await app.tap('Sign out');
  await app.expectScreen('Sign in');
  await page.goBack();
  await app.tap('Register');
  await app.expectScreen('Create your account');
  await expect(app.find('tablist')).toBeHidden();
});

test('a crash offers a restart, and loses nothing', async ({ app, page, start }) => {
  app.faults.allow(/broken on purpose/);
  await start([addJob(1)]);
  await app.tap('Add job');
  await app.fill({ Notes: 'Half typed' });
  await app.waitUntilStored('Half typed');
  await page.evaluate(() => {
    // eslint-disable-next-line no-extend-native -- Suggestions need it while they render.
    String.prototype.normalize = () => {
      throw new Error('broken on purpose');
    };
  });
  await app.fill({ Client: 'é' });
  await app.expectText('Something went wrong');
  await app.tap('Restart');
  await app.expectFields({ Notes: 'Half typed' });
});
