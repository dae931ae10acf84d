import { pruneExpired } from '../../src/database/prune';
import { digestOf } from '../../src/digest';
import { DAY, MINUTE } from '../../src/time';
import {
  FUEL,
  logIn,
  oneOfEach,
  PASSWORD,
  serverFor,
  signInAgain,
  signUp,
  statusesOf,
  times,
} from '../fixtures';

const NEW_PASSWORD = 'nickel wafer 77';

async function everyRow(db) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  return JSON.stringify(await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute())));
}

test('an email has one account, whatever its case, and no secret is stored as it is', async () => {
  const server = await serverFor();
  const register = (email) =>
    server.visitor.post('/auth/register', { name: 'Sam', email, password: PASSWORD });
  expect(await statusesOf(times(3, () => register(' Sam@Example.com ')))).toEqual([201, 409, 409]);
  expect((await register('sam@example.com')).body.fields).toHaveProperty('email');
  const { body } = await logIn(server, 'SAM@example.com');
  expect(body.profile).toMatchObject({ email: 'sam@example.com', defaultRate: 10 });
  const stored = await everyRow(server.db);
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toMatch(new RegExp(`${PASSWORD}|${body.token}`));
});

test('a wrong password and an unknown email get the same answer', async () => {
  const server = await serverFor();
  const { email } = await signUp(server);
  const refused = { status: 401, body: { code: 'wrong_login', message: 'Wrong email or password' } };
  expect(await logIn(server, email, NEW_PASSWORD)).toMatchObject(refused);
  expect(await logIn(server, 'nobody@example.com')).toMatchObject(refused);
});

test('common passwords are refused with a reason', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  const fieldsOf = async (answer) => (await answer).body.fields;
  for (const password of ['Password1', '12345678', 'aaaaaaaaaaaa', 'qwertyuiop', 'iloveyou']) {
    const common = expect.stringContaining('too common');
    expect(
      await fieldsOf(server.visitor.post('/auth/register', { name: 'A', email: 'a@example.com', password })),
    ).toEqual({ password: common });
    expect(await fieldsOf(user.post('/auth/change-password', { newPassword: password }))).toEqual({
      newPassword: common,
    });
  }
});

test('signing out ends that sign-in only', async () => {
  const server = await serverFor();
  const phone = await signUp(server);
  const laptop = await signInAgain(server, phone.email);
  expect(await phone.post('/auth/logout')).toMatchObject({ status: 200, body: {} });
  expect([(await phone.get('/profile')).status, (await laptop.get('/profile')).status]).toEqual([401, 200]);
});

test('a token lasts while it is used, and expires after 90 idle days', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  for (const [days, status] of [
    [89, 200],
    [89, 200],
    [90, 401],
  ]) {
    server.pass(days * DAY);
    expect((await user.get('/profile')).status).toBe(status);
  }
});

test('pruning removes tokens after 90 days and keys after 180', async () => {
  const server = await serverFor();
  await (await signUp(server)).post('/entries', FUEL, { 'idempotency-key': 'k' });
  const start = server.pass(0);
  for (const [days, left] of [
    [89, [1, 1]],
    [179, [0, 1]],
    [180, [0, 0]],
  ]) {
    await pruneExpired(server.db, start + days * DAY);
    const rows = await Promise.all(
      ['tokens', 'idempotency_keys'].map((table) => server.db.selectFrom(table).selectAll().execute()),
    );
    expect(rows.map(({ length }) => length)).toEqual(left);
  }
});

test('a password change ends the other sign-ins, and after five minutes needs the current password', async () => {
  const server = await serverFor();
  const phone = await signUp(server);
  const laptop = await signInAgain(server, phone.email);
  const change = (body) => phone.post('/auth/change-password', { newPassword: NEW_PASSWORD, ...body });
  expect((await change({})).status).toBe(200);
  expect((await laptop.get('/profile')).status).toBe(401);
  expect((await logIn(server, phone.email)).status).toBe(401);

  server.pass(5 * MINUTE + 1);
  expect(await change({})).toMatchObject({ status: 403, body: { code: 'reauth_required' } });
  expect(await change({ currentPassword: PASSWORD })).toMatchObject({
    status: 403,
    body: { code: 'wrong_password', fields: { currentPassword: 'Wrong password' } },
  });
  expect((await change({ currentPassword: NEW_PASSWORD, newPassword: 'caf\u00e9 au lait 9' })).status).toBe(
    200,
  );
  expect((await logIn(server, phone.email, 'cafe\u0301 au lait 9')).status).toBe(200);
});

test("deleting an account needs the password and removes every row of the user's", async () => {
  const server = await serverFor({ RATE_LIMITS: 'on' });
  await oneOfEach(await signUp(server));
  const before = await everyRow(server.db);
  const user = await signUp(server);
  await oneOfEach(user);
  await user.post('/entries', FUEL, { 'idempotency-key': 'k' });
  await server.visitor.post('/auth/forgot-password', { email: user.email });
  await server.background.settled();

  expect(await user.post('/auth/delete-account', { password: NEW_PASSWORD })).toMatchObject({
    status: 403,
    body: { code: 'wrong_password' },
  });
  expect((await user.post('/auth/delete-account', { password: PASSWORD })).status).toBe(200);
  // All that stays is what tells the account's other devices, and it names nobody.
  expect(await server.db.deleteFrom('ended_tokens').returningAll().execute()).toEqual([
    { digest: digestOf(user.token), reason: 'account_deleted', expires_at: expect.any(Number) },
  ]);
  expect(await server.db.deleteFrom('deleted_accounts').returningAll().execute()).toEqual([
    { id_digest: digestOf(user.uid), has_traces: expect.any(Number) },
  ]);
  expect(await everyRow(server.db)).toBe(before);
  expect([(await user.get('/profile')).status, (await logIn(server, user.email)).status]).toEqual([401, 401]);
});
