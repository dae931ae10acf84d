import { addCompletedJob, addEntry, addJob, editJob, pay, remove } from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';

import { httpApi } from '../../mobile/services/api';
import { TestPhone } from '../../mobile/testing/test-phone';
import { Client } from '../../server/testing/client';
import { seedAccount } from '../../server/testing/seed';
import { startTestServer } from '../../server/testing/test-server';

let server, url, user, van, office, repliesToLose;
const onServer = () => new Client(url, user.token).records();

async function lossyFetch(address, request) {
  const reply = await fetch(address, request);
  if (repliesToLose-- > 0) throw new Error('Network request failed');
  return reply;
}

async function syncInTurn(...phones) {
  for (const phone of phones) await phone.device.sync();
}

beforeAll(async () => {
  server = await startTestServer();
  url = await server.listen();
}, 60_000);
afterAll(() => server.close());
beforeEach(async () => {
  repliesToLose = 0;
  user = await seedAccount(server.db);
  van = await new TestPhone({ api: httpApi(url, lossyFetch) }).signIn(user);
  office = await new TestPhone({ api: httpApi(url) }).signIn(user);
});

test.each([1, 3])('the first of %i replies is lost after its commit: each is saved once', async (count) => {
  for (let number = 1; number <= count; number++) await van.save(addEntry(number));
  repliesToLose = 1;
  await van.device.sync();
  expect([van.state.waiting.length, (await onServer()).entries.length]).toEqual([count, count]);
  await syncInTurn(van, office);
  expect(van.state).toMatchObject({ waiting: [], refused: [] });
  expect(recordsOf(office.state.ledger).entries).toHaveLength(count);
});

test('a write queued when the token expires syncs once the same user signs in again', async () => {
  await van.save(addJob(1));
  await new Client(url, van.device.account.session.token).post('/auth/logout');
  await van.device.sync();
  expect(van.state.phase).toBe('signedOut');
  await van.signIn(user);
  expect((await onServer()).jobs).toHaveLength(1);
});

describe('with one job on both devices', () => {
  beforeEach(async () => {
    await van.save(addCompletedJob(1));
    await syncInTurn(van, office);
  });

  test('both mark it paid: there is one payout, and the second is told', async () => {
    await van.save(pay(2, [1]));
    await office.save(pay(3, [1]));
    await syncInTurn(van, office);
    const { payouts } = await onServer();
    expect([payouts.length, recordsOf(office.state.ledger).payouts]).toEqual([1, payouts]);
    expect(office.state.refused[0].refusal.message).toMatch(/Client 1 .* is already paid/);
  });

  test.each(['2025-11-02T03:00:00-11:00', '2026-03-19T23:00:00+14:00'])(
    'edits of different fields both stand and a shared one waits as a clash, with a clock at %s',
    async (clock) => {
      office.clock = clock;
      await office.save(editJob(1, { notes: 'Side door', address: 'Office' }));
      await van.save(editJob(1, { total: 60_000, address: 'Van' }));
      await syncInTurn(van, office, van);
      expect(recordsOf(van.state.ledger).jobs).toMatchObject([
        { notes: 'Side door', commissionAmount: 6_000, address: 'Van', completedDate: '2026-03-10' },
      ]);
      expect(office.reviews).toMatchObject([{ state: 'clash', commands: [{ body: { address: 'Office' } }] }]);
    },
  );

  test('an edit does not bring it back once the other has deleted it', async () => {
    await van.save(remove('job', 1));
    await office.save(editJob(1, { total: 1 }));
    await syncInTurn(van, office);
    expect([(await onServer()).jobs, recordsOf(office.state.ledger).jobs]).toEqual([[], []]);
    expect(office.state.refused).toHaveLength(1);
  });
});
