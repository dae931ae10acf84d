import { randomUUID } from 'node:crypto';

import { ACCOUNT_LIMITS } from '../../src/accounts/throttle';
import { digestOf } from '../../src/digest';
import { logIn, PASSWORD, serverFor, signInAgain, signUp, statusesOf, times } from '../fixtures';

const newEmail = () => `${randomUUID()}@example.com`;
const change = (user, email, password = PASSWORD) => user.post('/auth/change-email', { email, password });

test('a new email reaches the feed, and ends reset links and the other sign-ins', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  const [other, since, email] = [await signInAgain(server, user.email), await user.pull(), newEmail()];
  await server.db
    .insertInto('reset_links')
    .values({ digest: digestOf('link'), account_id: user.uid, expires_at: Date.now() + 1e6 })
    .execute();
  const checkLink = async () => (await server.visitor.post('/auth/check-reset-link', { token: 'link' })).body;
  expect(await checkLink()).toEqual({ email: user.email });

  expect(await statusesOf([change(user, email.toUpperCase()), change(user, email)])).toEqual([200, 200]);
  expect((await user.get(`/changes?since=${since}`)).body.profile.email).toBe(email);
  expect([(await checkLink()).code, (await other.get('/profile')).status]).toEqual([
    'reset_link_invalid',
    401,
  ]);
  expect([(await logIn(server, user.email)).status, (await logIn(server, email)).status]).toEqual([401, 200]);
});

test('of two accounts that want one email, one gets it', async () => {
  const server = await serverFor();
  const email = newEmail();
  const users = [await signUp(server), await signUp(server)];
  expect(await statusesOf(users.map((user) => change(user, email)))).toEqual([200, 409]);
});

test('it obeys the list of who may register, and the limit on password checks', async () => {
  const [first, second] = [newEmail(), newEmail()];
  const user = await signUp(
    await serverFor({ REGISTRATION: `${first},${second}`, RATE_LIMITS: 'on' }),
    first,
  );
  expect((await change(user, newEmail())).body.code).toBe('registration_closed');
  const guesses = times(ACCOUNT_LIMITS.passwordCheck + 1, () => change(user, second, 'a guess'));
  expect(await statusesOf(guesses)).toEqual([...times(ACCOUNT_LIMITS.passwordCheck, () => 403), 429]);
});
