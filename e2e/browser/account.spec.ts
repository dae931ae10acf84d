import { randomUUID } from 'node:crypto';

import { addJob, testId } from '@tracker/core/testing/commands';

import { readOutbox, resetTokenIn } from '../../server/testing/outbox';
import { Client } from '../../server/testing/client';
import { withDataFolder } from '../../server/testing/seed';
import { expect, test } from './fixtures';
import type { Site } from './site';
import { NEW_PASSWORD, trySignIn } from './steps';

const NEW_PASSWORD_TWICE = { 'New password': NEW_PASSWORD, 'Confirm password': NEW_PASSWORD };

async function resetLinkFor(site: Site, email: string) {
  const mail = () => readOutbox(site.dataDir).find((text) => text.includes(email)) ?? '';
  await expect.poll(mail).not.toBe('');
  return `/reset-password?token=${resetTokenIn(mail())}`;
}

test('Register explains each bad field and keeps the typing', async ({ app, page, seed }) => {
  app.faults.allowStatus(400, 409);
  const taken = await seed();
  await page.goto('/register');
  await app.fill({ Email: 'ana', Password: 'short', 'Confirm password': 'other' });
  await app.tap('Register');
  await expect(app.find('alert')).toHaveText([/required/i, /email/i, /8/, "The passwords don't match"]);
  await app.fill({ Name: 'Ana', Email: taken.email, Password: 'password', 'Confirm password': 'password' });
  await app.tap('Register');
  await expect(app.find('alert')).toContainText(/common/);
  await app.fill({ Password: NEW_PASSWORD, 'Confirm password': NEW_PASSWORD });
  await app.tap('Show password', 'Register');
  await expect(app.find('alert')).toContainText(/already/);
  await expect(app.field('Password')).toHaveJSProperty('type', 'text');
});

test('Sign In says "Wrong email or password" or "No connection"', async ({ app, page, seed }) => {
  app.faults.allowStatus(401);
  const { email, password } = await seed();
  await page.goto('/');
  await trySignIn(app, email, 'not my password');
  await app.expectText('Wrong email or password');
  await app.goOffline();
  await trySignIn(app, email, password);
  await app.expectText('No connection');
  await app.goOnline();
  await trySignIn(app, ` ${email.toUpperCase()} `, password);
  await app.expectScreen('Sam Rivera');
});

test('a forgotten password is reset by a link that works once', async ({ app, page, site, seed }) => {
  app.faults.allowStatus(400);
  const { email } = await seed();
  for (const address of ['nobody@example.com', email]) {
    await page.goto('/');
    await app.tap('Forgot password?');
    await app.fill({ Email: address });
    await app.tap('Send reset link');
    await app.expectText(/^If that email has an account.*At most 3 are sent in 15 minutes/);
  }
  const link = await resetLinkFor(site, email);
  await page.goto(link);
  await app.expectText(new RegExp(`^For ${email}`));
  await app.fill(NEW_PASSWORD_TWICE);
  await app.tap('Save password');
  await trySignIn(app, email, NEW_PASSWORD);
  await app.expectScreen('Sam Rivera');

  await page.goto(link);
  await app.expectScreen('This link no longer works');
  await app.tap('Get a new link');
  await app.expectScreen('Forgot password');
});

test('a reset link opened while signed in ends that sign-in', async ({ app, page, site, start }) => {
  app.faults.allowStatus(401);
  const { api, email } = await start();
  await api.post('/auth/forgot-password', { email });
  await page.goto(await resetLinkFor(site, email));
  await app.fill(NEW_PASSWORD_TWICE);
  await app.tap('Save password');
  await trySignIn(app, email, NEW_PASSWORD);
  await app.expectScreen('Sam Rivera');
});

test('a fresh sign-in changes the password, which ends the others', async ({ app, start, otherDevice }) => {
  app.faults.allowStatus(401);
  const account = await start([], 'Settings');
  const other = await otherDevice(account);
  await app.tap('Change password');
  await app.fill(NEW_PASSWORD_TWICE);
  await app.tap('Save password');
  await app.expectText('Password changed');
  await other.sync();
  await trySignIn(other, account.email, NEW_PASSWORD);
  await other.expectScreen('Sam Rivera');
});

test('an old sign-in has to give the current password', async ({ app, site, start }) => {
  app.faults.allowStatus(403);
  const { profile, password } = await start([], 'Settings');
  await withDataFolder(site.dataDir, (db) =>
    db
      .updateTable('tokens')
      .set({ signed_in_at: Date.now() - 6 * 60_000 })
      .where('account_id', '=', profile.uid)
      .execute(),
  );
  await app.tap('Change password');
  await app.fill(NEW_PASSWORD_TWICE);
  await app.tap('Save password');
  await expect(app.field('Current password')).toBeFocused();
  await app.fill({ 'Current password': 'not my password' });
  await app.tap('Save password');
  await expect(app.find('alert')).toHaveText(/wrong password/i);
  await app.fill({ 'Current password': password });
  await app.tap('Save password');
  await app.expectText('Password changed');
});

test('changing the password and deleting the account refuse offline', async ({ app, start }) => {
  const { password } = await start([], 'Settings');
  await app.goOffline();
  await app.tap('Change password');
  await app.fill(NEW_PASSWORD_TWICE);
  await app.tap('Save password');
  await app.expectText(/^No connection/);
  await app.tap('Close', 'Delete account');
  await app.fill({ Password: password });
  await app.tap('Delete everything');
  await app.expectText(/^No connection/);
});

test('a mistyped email is changed with the password', async ({ app, start }) => {
  const { password } = await start([], 'Settings');
  const email = `${randomUUID()}@example.com`;
  await app.tap(/^Change email/);
  await app.fill({ Password: password });
  await app.tap('Save email');
  await app.expectText('That is already your email');
  await app.fill({ Email: email });
  await app.tap('Save email');
  await app.expectText(email);
  await app.tap('Sign out');
  await trySignIn(app, email, password);
  await app.expectScreen('Sam Rivera');
});

test('a sign-out with a draft asks, and one made offline reaches the server later', async ({
  app,
  page,
  start,
}) => {
  const [request] = await Promise.all([page.waitForRequest(/changes/), start()]);
  const token = request.headers().authorization.replace('Bearer ', '');
  const api = new Client(new URL(request.url()).origin, token);
  await app.tap('Add job');
  await app.fill({ Client: 'Half typed' });
  await app.waitUntilStored('Half typed');
  await page.goto('/settings');
  await app.tap('Sign out');
  await app.expectText(/1 half-typed form/);
  await app.goOffline();
  await app.tap('Sign out anyway');
  await app.expectScreen('Sign in');
  expect([await app.stored(), (await api.get('/profile')).status]).toEqual([
    expect.not.stringContaining(token),
    200,
  ]);
  await app.goOnline();
  await expect.poll(async () => (await api.get('/profile')).status).toBe(401);
});

test('when the reply to deleting the account is lost, trying again finds out', async ({
  app,
  page,
  start,
}) => {
  app.faults.allowStatus(401);
  app.faults.allow(/ERR_FAILED/);
  const { password } = await start([], 'Settings');
  await page.route(/delete-account/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.tap('Delete account');
  await app.fill({ Password: password });
  await app.tap('Delete everything');
  await app.expectText(/may have gone through/);
  await app.tap('Delete everything');
  await app.expectText(/was deleted/);
});

test('a link opened while signed out opens after signing in', async ({ app, page, seed }) => {
  const { email, password } = await seed([addJob(1)]);
  await page.goto(`/jobs/${testId(1)}`);
  await trySignIn(app, email, password);
  await app.expectFields({ Client: 'Client 1' });
  await expect(page).toHaveURL(`/jobs/${testId(1)}`);
});
