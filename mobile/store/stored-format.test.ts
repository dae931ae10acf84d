import { addJob, testId } from '@tracker/core/testing/commands';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { recordsOf } from '@tracker/core/testing/ledgers';

import replies from '../../fixtures/format-1/replies.json';
import { FORMAT_1, format1Server } from '../testing/format-1';
import { memorySessionStore } from '../testing/memory-session-store';
import { clientsIn, signedIn } from '../testing/signed-in';
import { TestPhone } from '../testing/test-phone';

const storedWrites = (list) =>
  FORMAT_1.values
    .filter(([key]) => key.includes(`/queue/${list}/`))
    .map(([, text]) => JSON.parse(text))
    .sort((a, b) => a.order - b.order)
    .map(({ key, actedAt, command }) => ({ key, actedAt, command }));

/** On the device both before and after it syncs. */
const CLIENTS = [
  '=SUM(A1:A9)',
  'Elm School',
  'François Peña',
  'Harbor Cafe',
  'Nora Quinn',
  'Oak Dental',
  'Zoë Waiting',
  '王伟',
];

async function upgradedPhone(values = FORMAT_1.values) {
  const { api, account } = format1Server();
  const phone = new TestPhone({ api, sessionStore: memorySessionStore(FORMAT_1.session) });
  for (const [key, value] of values) await phone.storage.write(key, value);
  api.failure = 'network';
  await phone.restart();
  api.failure = null;
  api.pageSize = 5;
  const changes = jest.spyOn(api, 'changes');
  const readsFromStart = () => changes.mock.calls.filter(([, since]) => since === null).length;
  return { api, account, phone, readsFromStart };
}

function expectCacheShown(state) {
  expect(state).toMatchObject({ phase: 'signedIn', isFirstLoad: false, unreadable: 0 });
  expect(clientsIn(state)).toEqual(expect.arrayContaining(CLIENTS));
}

function expectSynced({ state }, account) {
  const recordsIn = ({ ledger }) => new Set(Object.values(recordsOf(ledger)).flat());
  expect(state).toMatchObject({ waiting: [], refused: storedWrites('refused'), progress: 1 });
  expect(clientsIn(state)).toEqual([...CLIENTS, 'Called off twice'].sort());
  expect(recordsIn(state)).toEqual(recordsIn(account));
}

describe('a device in format 1', () => {
  test('opens its cache offline, with each record as 1.0.0 served it', async () => {
    const { state } = (await upgradedPhone(FORMAT_1.values.filter(([key]) => !key.includes('/queue/'))))
      .phone;
    const { lists, changesSinceCursor: unseen } = replies.sam;
    expect(state.ledger.profile).toMatchObject(FORMAT_1.session.profile);
    for (const [collection, served] of Object.entries(lists)) {
      const changed = [...unseen[collection].map(({ id }) => id), ...unseen.deleted[collection]];
      const unchanged = (records) =>
        records.filter(({ id }) => !changed.includes(id)).sort((a, b) => (a.id < b.id ? -1 : 1));
      expect(unchanged(recordsOf(state.ledger)[collection])).toMatchObject(unchanged(served));
    }
  });

  test('shows its waiting writes over the cache, and keeps its refused ones', async () => {
    const { state } = (await upgradedPhone()).phone;
    const { jobs, entries, payouts } = recordsOf(state.ledger);
    expectCacheShown(state);
    expect(clientsIn(state)).toEqual([...CLIENTS, 'Called off', 'Moved away'].sort());
    expect(Object.fromEntries(jobs.map((job) => [job.client, job]))).toMatchObject({
      'Zoë Waiting': { commissionAmount: 2_500, payoutStatus: 'pending', notes: 'No signal' },
      'Elm School': { commissionAmount: 8_000, payoutStatus: 'pending' },
      'Harbor Cafe': { commissionAmount: 7_250, payoutStatus: 'paid' },
    });
    const manual = entries.filter(({ source }) => source === 'manual');
    expect(manual.map(({ category }) => category).sort()).toEqual(['Fuel', 'Tips', 'Tolls']);
    expect(payouts).toContainEqual(expect.objectContaining({ amount: 7_250, note: 'Cash' }));
    expect(state.refused).toMatchObject(storedWrites('refused'));
    expect(state.refused).toMatchObject([
      { title: 'Oak Dental', refusal: { code: 'job_paid' }, record: { total: 90_000 } },
      {
        title: 'Mill House',
        refusal: { code: 'not_found' },
        record: { total: 7_000, notes: 'Typed in a basement' },
      },
    ]);
  });

  test.each([
    ['job/new', { client: 'Half typ', total: '85.' }],
    [`job/${testId(19)}`, { notes: 'Gate code 44' }],
    [`job/copy/${testId(17)}`, { client: 'Oak Dental annex', total: '400.00' }],
    ['entry/new', { amount: '12.', category: 'Key blan' }],
  ])('keeps its draft %s', async (name, values) => {
    const { device } = (await upgradedPhone()).phone;
    expect(device.account.drafts.get(name).values).toEqual(values);
  });

  test('sends its waiting writes in order, with their own keys, times and bodies', async () => {
    const { account, phone } = await upgradedPhone();
    const send = jest.spyOn(account, 'receive');
    await phone.device.sync();
    const sent = send.mock.calls.map(([{ key, actedAt, command }]) => ({ key, actedAt, command }));
    expect(sent).toHaveLength(5);
    // Exactly: with a field added, the write that the server already has would count as another request.
    expect(sent).toEqual(storedWrites('waiting'));
    expectSynced(phone, account);
  });

  test('reads the feed again from the start, once, and shows its cache meanwhile', async () => {
    const { account, phone, readsFromStart } = await upgradedPhone();
    const states = [phone.state];
    phone.device.state.subscribe((state) => states.push(state));
    await phone.device.sync();
    expect(readsFromStart()).toBe(1);
    states.forEach(expectCacheShown);

    await phone.restart();
    await phone.device.sync();
    expect(readsFromStart()).toBe(1);
    expectSynced(phone, account);
  });

  test('notices that the server lost its records before the upgrade, and puts them back', async () => {
    const { api, phone } = await upgradedPhone();
    const emptied = api.adopt(FORMAT_1.session, 'any password');
    await phone.device.sync();
    await phone.putBack();
    await phone.device.sync();
    expect(clientsIn(emptied)).toEqual(expect.arrayContaining(CLIENTS));
    expect([clientsIn(phone.state), brokenInvariants(recordsOf(emptied.ledger))]).toEqual([
      clientsIn(emptied),
      [],
    ]);
  });

  test('killed halfway through the feed, goes on from where it was', async () => {
    const { api, account, phone, readsFromStart } = await upgradedPhone();
    api.changes
      .mockImplementationOnce(async (_token, since) => account.changesSince(since, api.pageSize))
      .mockImplementationOnce(() => new Promise(() => phone.life.kill()));
    await phone.life.outlast(phone.device.sync());
    expect(phone.life.isOver).toBe(true);

    await phone.restart();
    expectCacheShown(phone.state);
    await phone.device.sync();
    expect(readsFromStart()).toBe(1);
    expectSynced(phone, account);
  });

  test('killed at any write of its first sync, loses and doubles nothing', async () => {
    let writes = 0;
    for (; ; writes++) {
      const { account, phone } = await upgradedPhone();
      phone.life.killAfterWrites(writes);
      await phone.life.outlast(phone.device.sync());
      if (!phone.life.isOver) break;
      await phone.restart();
      expectCacheShown(phone.state);
      await phone.device.sync();
      expectSynced(phone, account);
    }
    expect(writes).toBeGreaterThan(10);
  }, 60_000);

  test("gives a cached record that lacks one of today's fields its default", async () => {
    const withoutNotes = FORMAT_1.values.map(([key, text]) => {
      if (!text.startsWith('[["id","client"')) return [key, text];
      const rows = JSON.parse(text);
      return [key, JSON.stringify(rows.map((row) => row.filter((_, column) => rows[0][column] !== 'notes')))];
    });
    const { state } = (await upgradedPhone(withoutNotes)).phone;
    expect(state.ledger.jobs.get(testId(11))).toMatchObject({ client: 'François Peña', notes: '' });
  });
});

test("a newer server's field, on one record in the middle of a month, survives the cache", async () => {
  const { api, user, phone } = await signedIn();
  for (const number of [1, 2, 3]) user.account.apply({ command: addJob(number), actedAt: phone.clock });
  const page = user.account.changesSince(null, api.pageSize);
  page.jobs[1] = { fromNewerRelease: 7, ...page.jobs[1] };
  jest.spyOn(api, 'changes').mockResolvedValueOnce(page);
  await phone.device.sync();

  api.failure = 'network';
  await phone.restart();
  expect(page.jobs.map(({ id }) => phone.state.ledger.jobs.get(id))).toEqual(page.jobs);
});
