import { MOST_KNOWN_ADDRESSES } from '../../src/accounts/known-addresses';
import { ACCOUNT_LIMITS, THROTTLE_WINDOW } from '../../src/accounts/throttle';
import { ADDRESS_LIMITS } from '../../src/http/auth-routes';
import { readOutbox, resetTokenIn } from '../../testing/outbox';
import { freshDatabase, FUEL, logIn, PASSWORD, serverFor, signUp, statusesOf, times } from '../fixtures';

const GUARDED = { RATE_LIMITS: 'on' };
const from = (host) => ({ 'x-forwarded-for': `192.0.2.${host}` });
const countOf = async (status, answers) =>
  (await statusesOf(answers)).filter((each) => each === status).length;

test("guessing from one address is stopped, and doesn't lock the owner out", async () => {
  const server = await serverFor(GUARDED);
  const { email } = await signUp(server);
  expect(
    await countOf(
      401,
      times(40, () => logIn(server, email, 'a guess', from(1))),
    ),
  ).toBe(ACCOUNT_LIMITS.loginFromOneAddress);
  const refused = await logIn(server, email, PASSWORD, from(1));
  expect(refused).toMatchObject({
    status: 429,
    body: { message: 'Too many attempts. Try again in 15 minutes' },
  });
  expect(refused.headers.get('retry-after')).toBe('900');
  expect((await logIn(server, email, PASSWORD, from(2))).status).toBe(200);
});

test('guessing from many addresses is counted across servers, until the window ends or a reset', async () => {
  const env = { ...(await freshDatabase()), ...GUARDED };
  const servers = [await serverFor(env), await serverFor(env)];
  const [server] = servers;
  const user = await signUp(server);
  const guess = async () => {
    const answers = [];
    for (let host = 0; host < 30; host++)
      answers.push(await logIn(servers[host % 2], user.email, 'a guess', from(host)));
    expect(await countOf(401, answers)).toBe(ACCOUNT_LIMITS.login);
    expect((await logIn(server, user.email, PASSWORD, from(99))).status).toBe(429);
  };
  await guess();
  expect((await user.get('/profile')).status).toBe(200);
  for (const { pass } of servers) pass(THROTTLE_WINDOW);
  expect((await logIn(server, user.email, PASSWORD, from(100))).status).toBe(200);

  await guess();
  await server.visitor.post('/auth/forgot-password', { email: user.email });
  await server.background.settled();
  await server.visitor.post('/auth/reset-password', {
    token: resetTokenIn(readOutbox(server.dataDir)[0]),
    password: PASSWORD,
  });
  expect((await logIn(server, user.email, PASSWORD, from(101))).status).toBe(200);
});

test('password checks, registrations and reset mails are limited by account', async () => {
  const server = await serverFor(GUARDED);
  const user = await signUp(server);
  const { email } = user;
  const tries = (client, action, body) =>
    times(15, (host) => client.post(`/auth/${action}`, body, from(host)));
  expect(await countOf(403, tries(user, 'delete-account', { password: 'a guess' }))).toBe(
    ACCOUNT_LIMITS.passwordCheck,
  );
  expect(
    await countOf(409, tries(server.visitor, 'register', { name: 'A', email, password: PASSWORD })),
  ).toBe(ACCOUNT_LIMITS.register - 1);
  expect(await countOf(200, tries(server.visitor, 'forgot-password', { email }))).toBe(15);
  await server.background.settled();
  expect(readOutbox(server.dataDir)).toHaveLength(ACCOUNT_LIMITS.resetMail);
});

test('guessing from many addresses leaves the owner the addresses that they signed in from', async () => {
  const server = await serverFor(GUARDED);
  const { email } = await signUp(server);
  await logIn(server, email, PASSWORD, from(200));
  const guesses = times(40, (host) => logIn(server, email, 'a guess', from(host)));
  expect(await countOf(401, guesses)).toBe(ACCOUNT_LIMITS.login);
  expect((await logIn(server, email, PASSWORD, from(200))).status).toBe(200);
});

test("guesses stay bounded when the header names the owner's addresses", async () => {
  const server = await serverFor(GUARDED);
  const { email } = await signUp(server);
  for (let host = 0; host < 12; host++) {
    server.pass(1);
    await logIn(server, email, PASSWORD, from(host));
  }
  const guesses = [];
  for (let guess = 0; guess < 144; guess++)
    guesses.push(await logIn(server, email, 'a guess', from(guess % 12)));
  const { login, loginFromOneAddress } = ACCOUNT_LIMITS;
  expect(await countOf(401, guesses)).toBe(login + MOST_KNOWN_ADDRESSES * loginFromOneAddress);
});

test.each([
  ['closed', [403, 403]],
  ['kim@example.com, Sam@Example.com', [201, 403]],
])('REGISTRATION=%s', async (REGISTRATION, statuses) => {
  const env = await freshDatabase();
  const member = await signUp(await serverFor(env));
  const server = await serverFor({ ...env, REGISTRATION });
  const register = (email) =>
    server.visitor.post('/auth/register', { name: 'Sam', email, password: PASSWORD });
  const answers = [await register('sam@example.com'), await register(member.email)];
  expect(answers.map(({ status }) => status)).toEqual(statuses);
  expect(answers[1].body.code).toBe('registration_closed');
  expect((await logIn(server, member.email)).status).toBe(200);
});

test.each([
  ['behind a local proxy', {}, (host) => ({ 'x-forwarded-for': `192.0.2.${host}, 127.0.0.1` })],
  ['with no proxy trusted', { TRUST_PROXY: 'off' }, from],
  ['on a public address', { HOST: '0.0.0.0' }, from],
])('each auth call is limited by address, which a client cannot choose %s', async (_where, env, claim) => {
  const server = await serverFor({ ...GUARDED, ...env });
  const user = await signUp(server);
  for (const [action, limit] of Object.entries(ADDRESS_LIMITS)) {
    const answers = [];
    for (let host = 0; host <= limit; host++)
      answers.push(await user.post(`/auth/${action}`, {}, claim(host)));
    expect(await countOf(429, answers)).toBe(action === 'register' ? 2 : 1);
    expect(answers.at(-1).body.code).toBe('too_many_attempts');
  }
});

test('a phone replaying 2,000 queued writes gets through', async () => {
  const user = await signUp(await serverFor(GUARDED));
  for (let key = 0; key < 2_000; key += 20) {
    await Promise.all(
      times(20, (index) => user.post('/entries', FUEL, { 'idempotency-key': `${key + index}` })),
    );
  }
  expect(await user.list('entries')).toHaveLength(2_000);
});
