import { readOutbox, resetTokenIn } from '../../server/testing/outbox';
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
    await app.expectText(/^If that email has an account/);
  }
  const link = await resetLinkFor(site, email);
  await page.goto(link);
  await app.fill(NEW_PASSWORD_TWICE);
  await app.tap('Save password');
  await trySignIn(app, email, NEW_PASSWORD);
  await app.expectScreen('Sam Rivera');

  await page.goto(link);
  await app.fill(NEW_PASSWORD_TWICE);
  await app.tap('Save password');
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
  await app.expectText('No connection');
  await app.tap('Close', 'Delete account');
  await app.fill({ Password: password });
  await app.tap('Delete everything');
  await app.expectText('No connection');
});
