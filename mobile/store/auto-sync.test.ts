import { addJob } from '@tracker/core/testing/commands';
import { addNetworkStateListener } from 'expo-network';

import { isInBackground, onForeground } from '@/services/foreground';

import { clientsIn, holdNextPage, signedIn } from '../testing/signed-in';
import { keepInSync, SYNC_INTERVAL_MS } from './auto-sync';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));
jest.mock('@/services/foreground', () => ({
  isInBackground: jest.fn(),
  onForeground: jest.fn(() => jest.fn()),
}));

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
let api, user, phone, stop;

beforeEach(async () => {
  jest.useFakeTimers({ now: 0 });
  isInBackground.mockReturnValue(false);
  ({ api, user, phone } = await signedIn());
  stop = keepInSync(phone.device);
  await wait(0);
  api.calls.length = 0;
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('it syncs at an interval until it is stopped', async () => {
  await wait(SYNC_INTERVAL_MS * 3);
  stop();
  await wait(SYNC_INTERVAL_MS * 3);
  expect(api.calls).toEqual(['changes', 'changes', 'changes']);
});

test('a save is sent within a second, even if it is made as a sync ends', async () => {
  const release = holdNextPage(api);
  await wait(SYNC_INTERVAL_MS);
  await phone.save(addJob(1));
  release();
  await wait(1_000);
  expect(clientsIn(user.account)).toEqual(['Client 1']);
});

test('failures back off to a minute, and success returns to the interval', async () => {
  const changes = api.changes.bind(api);
  const seconds = [];
  api.changes = (...call) => {
    seconds.push(Date.now() / 1_000);
    api.failure = seconds.length <= 7 ? 'network' : null;
    return changes(...call);
  };
  await wait(250_000);
  expect(seconds.slice(1).map((at, index) => at - seconds[index])).toEqual([2, 4, 8, 16, 32, 60, 60, 30]);
});

test.each([
  ['a change of network', addNetworkStateListener],
  ['coming to the foreground', onForeground],
])('%s cuts the back-off short', async (_what, subscribe) => {
  api.failure = 'network';
  await phone.save(addJob(1));
  await wait(100_000);
  api.failure = null;
  subscribe.mock.lastCall[0]();
  await wait(0);
  expect(clientsIn(user.account)).toEqual(['Client 1']);
});

test('in the background it goes on only until the queue is empty', async () => {
  isInBackground.mockReturnValue(true);
  api.failNext('send', 'network');
  await phone.save(addJob(1));
  await wait(SYNC_INTERVAL_MS * 10);
  expect(api.calls).toEqual(['send', 'send', 'changes']);
});

test('a new sign-in, as from another tab, is synced at once', async () => {
  await phone.auth.signIn('login', {
    email: api.seed({ email: 'kim@example.com' }).email,
    password: user.password,
  });
  await wait(1_000);
  expect(phone.state.isFirstLoad).toBe(false);
});

test('a slow server is waited for, and one that times out is tried again', async () => {
  api.delayMs = 20_000;
  await phone.save(addJob(1));
  await wait(16_000);
  expect(phone.state).toMatchObject({ syncError: 'timeout', waiting: [{}] });
  api.delayMs = 14_000;
  await wait(30_000);
  expect(phone.state).toMatchObject({ syncError: null, waiting: [] });
});
