import { closeCards } from '@tracker/core/sync/not-synced';
import {
  addCompletedJob,
  addJob,
  editJob,
  pay,
  remove,
  revert,
  testId,
} from '@tracker/core/testing/commands';
import { recordsOf, TEST_DAY, TEST_MOMENT } from '@tracker/core/testing/ledgers';
import { sampleWork } from '@tracker/core/testing/sample-work';

import { Unreachable } from '../services/api';
import { clientsIn, signedIn } from '../testing/signed-in';
import { StandIn } from '../testing/stand-in';
import { TestPhone } from '../testing/test-phone';

const timed = (...commands) => commands.map((command) => ({ command, actedAt: TEST_MOMENT }));
const elsewhere = (user, ...commands) => timed(...commands).forEach((step) => user.account.apply(step));

test.each([
  ['network', 'offline'],
  ['timeout', 'timeout'],
  [429, 'server'],
  [500, 'server'],
])(
  'after %s a write stays queued and shown, also across a restart, and then syncs',
  async (failure, syncError) => {
    const { api, user, phone } = await signedIn();
    api.failure = failure;
    await phone.save(addJob(1));
    await phone.restart();
    await phone.device.sync();
    expect(phone.state).toMatchObject({ syncError, waiting: [{}], unsyncedIds: new Set([testId(1)]) });
    expect(clientsIn(phone.state)).toEqual(['Client 1']);

    api.failure = null;
    await phone.device.sync();
    expect(phone.state).toMatchObject({ syncError: null, waiting: [], unsyncedIds: new Set() });
    expect(clientsIn(user.account)).toEqual(['Client 1']);
  },
);

test('a write that the rules forbid is refused at once and never queued', async () => {
  const { phone } = await signedIn({ history: timed(addCompletedJob(1), pay(2, [1])) });
  await expect(phone.save(editJob(1, { status: 'in_progress' }))).rejects.toThrow('Revert payout first');
  expect(phone.state.waiting).toEqual([]);
});

test('Save tapped twice makes one job', async () => {
  const { user, phone } = await signedIn();
  await Promise.allSettled([phone.save(addJob(1)), phone.save(addJob(1))]);
  await phone.device.sync();
  expect([clientsIn(user.account), phone.state.refused]).toEqual([['Client 1'], []]);
});

test("a refused write keeps what was typed and the server's message, and the rest go on", async () => {
  const { user, phone } = await signedIn({ history: timed(addJob(1)) });
  await phone.save(editJob(1, { notes: 'Gate code 4411' }));
  await phone.save(addJob(2));
  elsewhere(user, remove('job', 1));
  await phone.device.sync();
  await phone.restart();
  expect(clientsIn(phone.state)).toEqual(['Client 2']);
  expect(phone.state).toMatchObject({
    waiting: [],
    refused: [{ refusal: { message: 'That job no longer exists' }, record: { notes: 'Gate code 4411' } }],
  });

  await phone.editQueue((edit) => closeCards(edit, phone.state.refused));
  await phone.restart();
  expect(phone.state.refused).toEqual([]);
});

test('deleting or reverting what another device already has is no failure', async () => {
  const { user, phone } = await signedIn({ history: timed(addJob(1), addCompletedJob(2), pay(3, [2])) });
  for (const command of [remove('job', 1), revert(2, 3)]) await phone.save(command);
  elsewhere(user, remove('job', 1), revert(2));
  await phone.device.sync();
  expect(phone.state).toMatchObject({ waiting: [], refused: [] });
});

test('a revert that found nothing to do is not sent again, to undo the payout made after it', async () => {
  const { api, user, phone } = await signedIn({ history: timed(addCompletedJob(1), pay(2, [1])) });
  for (const command of [revert(1), pay(3, [1])]) await phone.save(command);
  elsewhere(user, revert(1));
  api.failNext('changes', 'network');
  await phone.device.sync();
  await phone.restart();
  await phone.device.sync();
  expect(recordsOf(user.account.ledger).payouts).toMatchObject([{ id: testId(3) }]);
});

test("a server that fails on writes still brings other devices' news", async () => {
  const { api, user, phone } = await signedIn();
  await phone.save(addJob(1));
  elsewhere(user, addJob(2));
  api.failNext('send', 500);
  await phone.device.sync();
  expect([phone.state.syncError, clientsIn(phone.state)]).toEqual(['server', ['Client 1', 'Client 2']]);
});

test('a long queue goes in order, whatever the clock does, and is seen to shrink', async () => {
  const { user, phone } = await signedIn({ history: timed(addJob(1)) });
  for (let total = 1; total <= 450; total++) {
    phone.clock = `${2030 - (total % 9)}-01-01T00:00:00+14:00`;
    await phone.save(editJob(1, { total }));
  }
  await phone.restart();
  const lengths = new Set();
  phone.device.state.subscribe((state) => lengths.add(state.waiting.length));
  await phone.device.sync();
  expect([...lengths]).toEqual([250, 50, 0]);
  expect(recordsOf(user.account.ledger).jobs).toMatchObject([{ total: 450 }]);
});

test('a first load shows its progress and resumes where it was cut', async () => {
  const api = new StandIn();
  api.pageSize = 50;
  const user = api.seed({ history: sampleWork({ seed: 1, jobs: 300, months: 6, today: TEST_DAY }) });
  await new TestPhone({ api }).signIn(user);
  const pages = api.calls.filter((call) => call === 'changes').length;

  const phone = new TestPhone({ api });
  phone.device.state.subscribe(({ progress, isFirstLoad }) => {
    if (isFirstLoad && progress > 0.5) api.failure = 'network';
  });
  api.calls.length = 0;
  await phone.signIn(user);
  await phone.restart();
  expect(phone.state.isFirstLoad).toBe(true);
  expect(phone.state.progress).toBeGreaterThan(0.5);

  api.failure = null;
  await phone.device.sync();
  expect(phone.state).toMatchObject({ isFirstLoad: false, progress: 1, ledger: user.account.ledger });
  expect(api.calls.filter((call) => call === 'changes')).toHaveLength(pages + 1);
});

test('after the server is restored from a backup, the device reloads and its queue survives', async () => {
  const { user, phone } = await signedIn({ history: timed(addJob(1)) });
  const restore = user.account.backUp();
  await phone.save(addJob(2));
  await phone.device.sync();
  for (const command of [addJob(3), remove('job', 2), editJob(3, { client: 'Ana' })])
    await phone.save(command);
  restore();
  await phone.device.sync();
  expect(clientsIn(phone.state)).toEqual(['Ana', 'Client 1']);
  expect(phone.state).toMatchObject({
    syncError: null,
    waiting: [],
    refused: [],
    ledger: user.account.ledger,
  });
});

test.each([
  ['lostReply', ['Client 1'], []],
  [409, [], [{ refusal: { message: 'Revert payout first' } }]],
])(
  'after one %s the queue is empty, and the write is saved once or listed',
  async (failure, clients, refused) => {
    const { api, user, phone } = await signedIn();
    await phone.save(addJob(1));
    api.failNext('send', failure);
    await phone.device.sync();
    expect(clientsIn(user.account)).toEqual(clients);
    await phone.device.sync();
    expect([clientsIn(phone.state), phone.state]).toMatchObject([clients, { waiting: [], refused }]);
  },
);

test('on a link too slow for a full page, the first load still reaches its end', async () => {
  const api = new StandIn();
  const user = api.seed({ history: sampleWork({ seed: 1, jobs: 300, months: 6, today: TEST_DAY }) });
  const changes = api.changes.bind(api);
  api.changes = async (token, since, options) => {
    if (!(options.limit <= 200)) throw new Unreachable(true);
    phone.clock = new Date(Date.parse(phone.clock) + options.limit * 75).toISOString();
    return changes(token, since, options);
  };
  const phone = new TestPhone({ api });
  await phone.signIn(user);
  for (let retry = 0; retry < 2; retry++) await phone.device.sync();
  expect(phone.state).toMatchObject({ isFirstLoad: false, ledger: user.account.ledger });
});

test('a save does the same work on storage however many writes wait', async () => {
  const { phone } = await signedIn();
  const work = [];
  for (let number = 100; number < 300; number++) {
    phone.storage.takeWork();
    await phone.save(addJob(number));
    work.push(phone.storage.takeWork());
  }
  expect([work[0], work.at(-1)]).toMatchObject([
    { calls: 1, bytesRead: 0 },
    { calls: 1, bytesRead: 0 },
  ]);
});
