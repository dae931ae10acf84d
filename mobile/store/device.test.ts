import { addJob } from '@tracker/core/testing/commands';
import { TEST_MOMENT } from '@tracker/core/testing/ledgers';

import { memorySessionStore } from '../testing/memory-session-store';
import { clientsIn, holdNextPage, untilIdle, signedIn } from '../testing/signed-in';
import { StandIn } from '../testing/stand-in';
import { TestPhone } from '../testing/test-phone';

const history = [{ command: addJob(1), actedAt: TEST_MOMENT }];
const draft = { id: 'new', values: { client: 'Half typ' } };
const broken = () => Promise.reject(new Error('The disk failed'));

test('the app starts offline, signed in, from its cache and with its drafts', async () => {
  const { api, phone } = await signedIn({ history });
  phone.device.account.drafts.set('job', draft);
  api.failure = 'network';
  await phone.restart();
  expect(phone.state).toMatchObject({ phase: 'signedIn', isFirstLoad: false });
  expect([clientsIn(phone.state), phone.device.account.drafts.get('job')]).toEqual([['Client 1'], draft]);
});

test('one unreadable draft costs no other', async () => {
  const { user, phone } = await signedIn();
  for (const name of ['a', 'b', 'c']) phone.device.account.drafts.set(name, draft);
  await phone.storage.write(`${user.profile.uid}/drafts/b`, '{"id');
  await phone.restart();
  expect(['a', 'b', 'c'].map((name) => phone.device.account.drafts.get(name))).toEqual([
    draft,
    undefined,
    draft,
  ]);
});

test('a new account never waits for a first load, even if it goes offline at once', async () => {
  const phone = new TestPhone({ api: new StandIn() });
  await phone.auth.signIn('register', {
    name: 'Sam',
    email: 'sam@example.com',
    password: 'brass tumbler 42',
  });
  expect(phone.state.isFirstLoad).toBe(false);
  await phone.restart();
  expect(phone.state).toMatchObject({ phase: 'signedIn', isFirstLoad: false });
});

test('a session that the keychain can no longer read starts at Sign In', async () => {
  const phone = new TestPhone({
    api: new StandIn(),
    sessionStore: { ...memorySessionStore(), read: broken },
  });
  await phone.restart();
  expect(phone.state.phase).toBe('signedOut');
});

test('an expired sign-in returns to Sign In, and its queue waits for that account only', async () => {
  const { api, user, phone } = await signedIn({ history });
  const other = api.seed({ email: 'kim@example.com' });
  await phone.save(addJob(2));
  api.endSignIns();
  await phone.device.sync();
  expect(phone.state).toMatchObject({ phase: 'signedOut', endedSignIn: { email: user.email }, waiting: [] });
  expect([...phone.storage.values.values()].join()).not.toContain('Client 1');

  await phone.signIn(other);
  expect([clientsIn(phone.state), clientsIn(other.account)]).toEqual([[], []]);
  await phone.auth.signOut();
  await phone.signIn(user);
  expect(clientsIn(user.account)).toEqual(['Client 1', 'Client 2']);
});

test.each([
  ['page', null],
  ['401', 401],
])("one account's late %s never reaches the next", async (_reply, failure) => {
  const { api, user, phone } = await signedIn();
  const other = api.seed({ email: 'kim@example.com' });
  user.account.apply(history[0]);
  phone.parts.tabs.hasLocks = false;
  if (failure) api.failNext('changes', failure);
  const release = holdNextPage(api);
  const lateSync = phone.device.sync();
  await untilIdle();
  await phone.auth.signOut();
  await phone.signIn(other);
  const before = phone.state;
  release();
  await lateSync;
  expect(phone.state).toBe(before);
  expect([...phone.storage.values.keys()].join()).not.toContain(user.profile.uid);
});

test('signing out works offline and leaves nothing of the account', async () => {
  const { api, phone } = await signedIn({ history });
  api.failure = 'network';
  await phone.save(addJob(2));
  phone.device.account.drafts.set('job', draft);
  await phone.auth.signOut();
  expect([phone.state.phase, phone.storage.usedBytes, await phone.parts.sessionStore.read()]).toEqual([
    'signedOut',
    0,
    null,
  ]);
});

test('signing out ends the session even if the storage fails', async () => {
  const { phone } = await signedIn({ history });
  phone.storage.remove = broken;
  await expect(phone.auth.signOut()).rejects.toThrow('The disk failed');
  expect([phone.state.phase, clientsIn(phone.state), await phone.parts.sessionStore.read()]).toEqual([
    'signedOut',
    [],
    null,
  ]);
});

test('deleting the account needs a connection and the password, and then wipes the device', async () => {
  const { api, user, phone } = await signedIn({ history });
  await phone.save(addJob(2));
  api.failNext('delete-account', 'network');
  await expect(phone.auth.deleteAccount({ password: user.password })).rejects.toThrow('No connection');
  await expect(phone.auth.deleteAccount({ password: 'guess' })).rejects.toThrow('Wrong password');
  expect(phone.state).toMatchObject({ phase: 'signedIn', waiting: [{}] });

  await phone.auth.deleteAccount({ password: user.password });
  expect([phone.state.phase, phone.state.endedSignIn, phone.storage.usedBytes]).toEqual([
    'signedOut',
    null,
    0,
  ]);
});

test('a password change that meets a 401 returns to Sign In', async () => {
  const { api, user, phone } = await signedIn();
  api.endSignIns();
  await expect(phone.auth.changePassword({ newPassword: 'steel pins 77' })).rejects.toThrow('Sign in');
  expect(phone.state).toMatchObject({ phase: 'signedOut', endedSignIn: { email: user.email } });
});

test.each([
  ['2026-03-11', true],
  ['2026-07-01', false],
])(
  'next opened on %s with a token that the server has forgotten, the cache is kept: %p',
  async (day, isKept) => {
    const { api, phone } = await signedIn({ history });
    api.forgetSignIns();
    phone.clock = `${day}T09:00:00Z`;
    await phone.restart();
    await phone.device.sync();
    expect([phone.state.phase, [...phone.storage.values.values()].join().includes('Client 1')]).toEqual([
      'signedOut',
      isKept,
    ]);
  },
);

test('a password change whose reply was lost succeeds when it is tried again', async () => {
  const api = new StandIn();
  const login = { email: 'sam@example.com', password: 'brass tumbler 42' };
  api.seed(login);
  const { auth } = await new TestPhone({ api }).signIn(login);
  const change = () =>
    auth.changePassword({ currentPassword: login.password, newPassword: 'nickel wafer 77' });
  api.failNext('change-password', 'lostReply');
  await expect(change()).rejects.toThrow(/may have gone through/);
  await expect(change()).resolves.toBeUndefined();
});
