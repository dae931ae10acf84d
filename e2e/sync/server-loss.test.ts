/** The real server on real files, which it loses. */
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { isLost } from '@tracker/core/sync/not-synced';
import {
  addCompletedJob,
  addEntry,
  addJob,
  addJobType,
  editJob,
  editProfile,
  pay,
  remove,
  revert,
  testId,
} from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';

import { httpApi, Unreachable } from '../../mobile/services/api';
import { clientsIn } from '../../mobile/testing/signed-in';
import { TestPhone } from '../../mobile/testing/test-phone';
import { sqliteFileIn } from '../../server/src/data-folder';
import { readSettings } from '../../server/src/settings';
import { restore } from '../../server/src/subcommands/restore';
import { Client } from '../../server/testing/client';
import { seedAccount } from '../../server/testing/seed';
import { makeTempFolder, removeFolder } from '../../server/testing/temp-folder';
import { startTestServer } from '../../server/testing/test-server';
import { comparable, SET_BY_SERVER } from './comparable';

jest.setTimeout(60_000);

const login = { email: 'sam@example.com', password: 'brass tumbler 42' };
let folder, server, url, a, b;
const dataDir = () => join(folder, 'data');
const backupFile = () => join(folder, 'backup.sqlite');
const api = httpApi('', (path, request) => fetch(url + path, request));
const onServer = () => new Client(url, a.device.account.session.token).records();
const withoutCounters = (records) => comparable(records, SET_BY_SERVER);

async function start() {
  server = await startTestServer({ env: { DATA_DIR: dataDir() } });
  url = await server.listen();
}

async function whileStopped(task) {
  await server.close();
  await task();
  await start();
}

async function sync(...phones) {
  for (const phone of phones) {
    await phone.device.sync();
    if (phone.state.phase === 'signedOut') await phone.signIn(login);
  }
}

async function save(phone, ...commands) {
  for (const command of commands) await phone.save(command);
  await sync(phone);
}

const backUp = () => whileStopped(() => copyFileSync(sqliteFileIn(dataDir()), backupFile()));
const loseDisk = () => rmSync(dataDir(), { recursive: true });
const copyBack = () => whileStopped(() => copyFileSync(backupFile(), sqliteFileIn(dataDir())));

beforeEach(async () => {
  folder = makeTempFolder();
  await start();
  await seedAccount(server.db, login);
  [a, b] = [await new TestPhone({ api }).signIn(login), await new TestPhone({ api }).signIn(login)];
  await save(
    a,
    addJobType(9, { name: 'Rekey' }),
    ...[1, 2, 3].map((number) => addCompletedJob(number)),
    pay(4, [1, 2]),
    addEntry(5),
  );
  await backUp();
});
afterEach(() => server.close().then(() => removeFolder(folder)));

test.each([
  [
    'restore',
    () =>
      whileStopped(
        () => (
          loseDisk(),
          restore(readSettings({}, { DATA_DIR: dataDir(), WEB_DIR: folder }), backupFile(), { signOut: true })
        ),
      ),
  ],
  ['an old file copied back', copyBack],
  [
    'an empty data folder',
    () => whileStopped(loseDisk).then(() => api.signIn('register', { name: 'S', ...login })),
  ],
])(
  'after %s, Put back on both devices restores everything once, with its ids and dates',
  async (_how, lose) => {
    await save(
      a,
      addJobType(8, { name: 'Safe' }),
      remove('jobType', 9),
      addCompletedJob(6, { jobTypeId: testId(8), materialCost: 900 }),
      revert(2),
      editJob(2, { total: 70_000 }),
      pay(7, [2, 6]),
      remove('job', 3),
      addEntry(10),
      remove('entry', 5),
      editProfile({ defaultRate: 30 }),
    );
    await sync(b);
    const before = await onServer();
    await lose();
    for (const phone of [a, b]) {
      phone.clock = '2026-04-01T09:00:00Z';
      await sync(phone);
      await phone.restart();
      expect(phone.state.refused.filter(isLost).length).toBeGreaterThanOrEqual(8);
    }
    for (const phone of [a, b]) await phone.putBack();
    await sync(a, b, a);
    expect(withoutCounters(await onServer())).toBe(withoutCounters(before));
    for (const { state } of [a, b]) {
      expect(state).toMatchObject({ refused: [], waiting: [], ledger: { profile: { defaultRate: 30 } } });
      expect(withoutCounters(recordsOf(state.ledger))).toBe(withoutCounters(before));
    }
  },
);

test('an old file is noticed even after the counter has passed where it was', async () => {
  await save(b, addCompletedJob(6));
  await copyBack();
  await save(a, addCompletedJob(7), addCompletedJob(8));
  await sync(b);
  expect([clientsIn(b.state).length, b.state.refused]).toMatchObject([5, [{ title: 'Client 6' }]]);
  await b.putBack();
  await sync(b, a);
  expect(clientsIn(a.state)).toHaveLength(6);
});

test.each([
  ['the newer', () => [a, b]],
  ['the older', () => [b, a]],
])(
  'with %s copy put back first, the newest versions and deletions stand, unasked',
  async (_which, inTurn) => {
    await save(a, addJob(6, { total: 1 }), addJob(7));
    await sync(b);
    await save(a, editJob(6, { total: 2 }), remove('job', 7));
    const before = await onServer();
    await copyBack();
    for (const phone of inTurn()) {
      await sync(phone);
      await phone.putBack();
      await sync(phone);
    }
    expect([withoutCounters(await onServer()), a.state.refused, b.state.refused]).toEqual([
      withoutCounters(before),
      [],
      [],
    ]);
  },
);

test('what was saved since the loss is not replaced by what is put back', async () => {
  await sync(b);
  await save(a, editJob(3, { total: 1 }));
  await copyBack();
  await save(b, editJob(3, { total: 2 }));
  await sync(a);
  await a.putBack();
  await sync(a);
  expect([(await onServer()).jobs[2], a.reviews]).toMatchObject([
    { total: 2 },
    [{ state: 'clash', clashing: ['total'] }],
  ]);
});

test('writes that waited on a lost record share its card, and follow it', async () => {
  await save(a, addJob(6));
  for (const command of [editJob(6, { status: 'completed', total: 10_000 }), pay(7, [6])])
    await a.save(command);
  await copyBack();
  await sync(a);
  expect(a.state.refused).toHaveLength(1);
  await a.putBack();
  await sync(a);
  expect([(await onServer()).payouts, a.state.refused]).toMatchObject([[{}, { amount: 1_000 }], []]);
});

test('a write that was accepted and lost before the feed showed it is sent again', async () => {
  await a.save(addJob(6));
  jest.spyOn(api, 'changes').mockRejectedValueOnce(new Unreachable());
  await a.device.sync();
  await copyBack();
  await sync(a);
  expect([(await onServer()).jobs.length, a.state.refused]).toEqual([4, []]);
});

describe('when the server has lost the account', () => {
  beforeEach(async () => {
    await a.save(addJob(6));
    await whileStopped(loseDisk);
    await a.device.sync();
    await a.restart();
  });

  test('the copy is hidden from other accounts, and opens for the same email', async () => {
    expect([a.state, clientsIn(a.state)]).toMatchObject([
      { phase: 'signedOut', copies: [{ email: login.email }] },
      [],
    ]);
    await a.auth.signIn('register', { ...login, name: 'Kim', email: 'kim@example.com' });
    await a.device.sync();
    expect([clientsIn(a.state), a.state.refused, (await onServer()).jobs]).toEqual([[], [], []]);
    await a.auth.signOut();

    await a.auth.signIn('register', { ...login, name: 'Sam' });
    await a.device.sync();
    await a.putBack();
    await a.device.sync();
    expect((await onServer()).jobs).toHaveLength(4);
    await a.auth.signOut();
    expect(a.storage.usedBytes).toBe(0);
  });

  test('the copy can be removed', async () => {
    await a.device.removeCopy(a.state.copies[0].folder);
    expect([a.state.copies, a.storage.usedBytes]).toEqual([[], 0]);
  });

  test.each([
    ['2026-06-07', true],
    ['2026-06-09', false],
  ])('on %s its cache is kept: %p; its waiting writes always are', async (day, isKept) => {
    a.clock = `${day}T09:00:00-07:00`;
    await a.restart();
    const stored = [...a.storage.values.values()].join();
    expect([stored.includes('Client 1'), stored.includes('Client 6')]).toEqual([isKept, true]);
  });
});

test('deleting the account on one device erases it on the other, which says why', async () => {
  await b.save(addJob(6));
  await a.auth.deleteAccount({ password: login.password });
  await b.device.sync();
  expect([b.state, b.storage.usedBytes]).toMatchObject([
    { endedSignIn: { reason: 'account_deleted' }, copies: [] },
    0,
  ]);
});

test('a lost edit that only gave a job a lost type is put back with it', async () => {
  await save(a, addJobType(8, { name: 'Safe' }), editJob(3, { jobTypeId: testId(8) }));
  await copyBack();
  await sync(a);
  await a.putBack();
  await sync(a);
  expect((await onServer()).jobs.map((job) => job.jobTypeId)).toEqual([null, null, testId(8)]);
});

test('a version that is put back arrives whole, though the server has lost more meanwhile', async () => {
  const earlier = `${backupFile()}.earlier`;
  copyFileSync(backupFile(), earlier);
  await save(a, editJob(3, { otherCost: 100 }));
  await backUp();
  await save(a, editJob(3, { materialCost: 200 }));
  await copyBack();
  await sync(a);
  await a.putBack();
  copyFileSync(earlier, backupFile());
  await copyBack();
  await sync(a);
  expect((await onServer()).jobs[2]).toMatchObject({ otherCost: 100, materialCost: 200 });
});
