/** A is offline and reconnects last. */
import { setAside } from '@tracker/core/sync/not-synced';
import {
  addCompany,
  addCompletedJob,
  addJob,
  addJobType,
  addPayout,
  editJob,
  editProfile,
  pay,
  remove,
  revert,
  testId,
} from '@tracker/core/testing/commands';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { sql } from 'kysely';

import { httpApi } from '../../mobile/services/api';
import { TestPhone } from '../../mobile/testing/test-phone';
import { Client } from '../../server/testing/client';
import { seedAccount } from '../../server/testing/seed';
import { startTestServer } from '../../server/testing/test-server';

let server, url, user, a, b;
const onServer = () => new Client(url, user.token).records();
const editPayout = (number, body) => ({ type: 'payout.update', id: testId(number), body });
const editType = (number, body) => ({ type: 'jobType.update', id: testId(number), body });

async function syncAll() {
  for (const phone of [b, a, b]) await phone.device.sync();
  expect([a.state.waiting, a.state.syncError, brokenInvariants(await onServer())]).toEqual([[], null, []]);
}

async function play({ both = [], onA = [], onB = [] }) {
  for (const command of both) await b.save(command);
  await syncAll();
  for (const command of onA) await a.save(command);
  for (const command of onB) await b.save(command);
  await syncAll();
  await a.restart();
}

async function keepMine(number) {
  await a.keepMine(testId(number));
  await syncAll();
  expect(a.state.refused).toEqual([]);
}

beforeAll(async () => {
  server = await startTestServer();
  url = await server.listen();
}, 60_000);
afterAll(() => server.close());
beforeEach(async () => {
  user = await seedAccount(server.db);
  a = await new TestPhone({ api: httpApi(url) }).signIn(user);
  b = await new TestPhone({ api: httpApi(url) }).signIn(user);
});

describe.each([
  ['sets In progress', editJob(1, { status: 'in_progress' }), [{ status: 'in_progress', total: 80_000 }]],
  ['deletes', remove('job', 1), []],
])('A %s a job that B completes', (_what, command, mine) => {
  const completed = [{ status: 'completed', commissionAmount: 8_000 }];
  beforeEach(() =>
    play({ both: [addJob(1)], onA: [command], onB: [editJob(1, { status: 'completed', total: 80_000 })] }),
  );

  test("B's work stands until A chooses its own", async () => {
    expect([(await onServer()).jobs, a.reviews]).toMatchObject([completed, [{ state: 'clash' }]]);
    await keepMine(1);
    expect((await onServer()).jobs).toMatchObject(mine);
  });

  test("A's choice replaces only what A was shown", async () => {
    await a.keepMine(testId(1));
    await b.save(editJob(1, { status: 'cancelled' }));
    await syncAll();
    expect([(await onServer()).jobs, a.reviews]).toMatchObject([
      [{ status: 'cancelled' }],
      [{ state: 'clash' }],
    ]);
  });
});

test("a type's rate clashes with a rate typed elsewhere", async () => {
  await play({
    both: [addJobType(9, { name: 'Rekey', commissionRate: 20 }), addJob(1)],
    onA: [editJob(1, { jobTypeId: testId(9), commissionRate: 20 })],
    onB: [editJob(1, { commissionRate: 35 })],
  });
  expect((await onServer()).jobs).toMatchObject([{ jobTypeId: testId(9), commissionRate: 35 }]);
  expect(a.reviews).toMatchObject([{ state: 'clash', clashing: ['commissionRate'] }]);
});

test('equal edits agree', async () => {
  const edit = editJob(1, { status: 'completed', total: 5 });
  await play({ both: [addJob(1)], onA: [edit], onB: [edit] });
  expect(a.state.refused).toEqual([]);
});

test("an undo leaves another device's equal change alone", async () => {
  const completion = editJob(1, { status: 'completed', completedDate: '2026-03-10' });
  await play({
    both: [addJob(1)],
    onA: [completion, editJob(1, { status: 'scheduled' })],
    onB: [completion],
  });
  expect([(await onServer()).jobs, a.state.refused]).toMatchObject([[{ status: 'completed' }], []]);
});

test('a second edit clashes with the equal first one that another device made', async () => {
  const [first, second] = [60_000, 65_000].map((total) => editJob(1, { total }));
  await play({ both: [addJob(1)], onA: [first, second], onB: [first] });
  expect([(await onServer()).jobs, a.reviews]).toMatchObject([
    [{ total: 60_000 }],
    [{ clashing: ['total'] }],
  ]);
});

test("a payout waits for the choice about its job's total", async () => {
  await play({
    both: [addCompletedJob(1)],
    onA: [editJob(1, { total: 60_000 }), addPayout(5, { jobIds: [testId(1)], shownAmount: 6_000 })],
    onB: [editJob(1, { total: 70_000 })],
  });
  expect([(await onServer()).payouts, a.state.refused.length]).toEqual([[], 2]);
  await keepMine(1);
  expect((await onServer()).payouts).toMatchObject([{ expected: 6_000, received: null }]);
});

test('a note arrives though the total typed with it is refused', async () => {
  await play({
    both: [addCompletedJob(1)],
    onA: [editJob(1, { total: 1, notes: 'Side door' })],
    onB: [pay(5, [1])],
  });
  expect([(await onServer()).jobs, a.reviews]).toMatchObject([
    [{ total: 50_000, notes: 'Side door' }],
    [{ state: 'blocked', commands: [{ body: { total: 1 } }] }],
  ]);
});

test('a payout of only an accepted extra follows its company into a namesake', async () => {
  const extra = addPayout(5, { companyId: testId(1), adjustment: { kind: 'extra', amount: 900, label: '' } });
  await play({ onA: [addCompany(1, { name: 'Metro' }), extra], onB: [addCompany(2, { name: 'metro' })] });
  expect((await onServer()).payouts).toMatchObject([{ companyId: testId(2), expected: 900 }]);
});

test('two edits of a deleted job are one card, and give one job with its own id', async () => {
  await play({
    both: [addJob(1)],
    onA: [editJob(1, { status: 'completed', total: 50_000 }), editJob(1, { total: 60_000 })],
    onB: [remove('job', 1)],
  });
  expect(a.reviews).toMatchObject([{ state: 'deleted' }]);
  await keepMine(1);
  expect(await onServer()).toMatchObject({
    jobs: [{ id: testId(1), total: 60_000 }],
    entries: [{ amount: 6_000 }],
  });
});

describe('jobs and their payout arrive with no question', () => {
  const rekey = addJobType(8, { name: 'Rekey', commissionRate: 20 });
  const work = [
    addJob(1, { jobTypeId: testId(8), total: 10_000 }),
    editJob(1, { status: 'completed' }),
    addCompletedJob(2, { jobTypeId: testId(8) }),
    pay(3, [1, 2]),
  ];

  test.each([
    [
      'when both add their type',
      { onA: [rekey, ...work], onB: [addJobType(9, { name: 'rekey ' })] },
      testId(9),
    ],
    ['when it is deleted', { both: [rekey], onA: work, onB: [remove('jobType', 8)] }, null],
    [
      'when it is renamed to what the other added',
      {
        both: [rekey],
        onA: [...work, editType(8, { name: 'Safe' })],
        onB: [addJobType(9, { name: 'Safe' })],
      },
      testId(9),
    ],
  ])('%s', async (_when, steps, jobTypeId) => {
    await play(steps);
    const job = { jobTypeId, commissionRate: 20, payoutStatus: 'paid' };
    const jobTypes = jobTypeId ? [{ id: jobTypeId, commissionRate: 20 }] : [];
    expect([await onServer(), a.state.refused]).toMatchObject([
      { jobTypes, jobs: [job, job], payouts: [{ amount: 12_000 }] },
      [],
    ]);
  });

  test('though two rates for one type are asked about', async () => {
    await play({ onA: [rekey, ...work], onB: [addJobType(9, { name: 'Rekey', commissionRate: 30 })] });
    expect(await onServer()).toMatchObject({
      jobTypes: [{ commissionRate: 30 }],
      payouts: [{ amount: 12_000 }],
    });
    await keepMine(9);
    expect((await onServer()).jobTypes).toMatchObject([{ commissionRate: 20 }]);
  });
});

test('a payout follows its restored job, with the date and note last typed', async () => {
  const last = { paidDate: '2026-03-09', note: 'Check 8' };
  await play({
    both: [1, 2, 3].map((number) => addCompletedJob(number)),
    onA: [pay(4, [1, 2, 3]), editPayout(4, { note: 'Check 7' }), editPayout(4, last)],
    onB: [remove('job', 3)],
  });
  expect(a.reviews.map(({ state }) => state).sort()).toEqual(['blocked', 'deleted']);
  await keepMine(3);
  expect((await onServer()).payouts).toMatchObject([{ id: testId(4), amount: 15_000, ...last }]);
});

test('trying a refused edit again leaves newer typing alone', async () => {
  await play({
    both: [addCompletedJob(1)],
    onA: [editJob(1, { total: 90_000, notes: 'Older' }), editJob(1, { notes: 'Newer' })],
    onB: [pay(2, [1])],
  });
  await play({ onB: [revert(1)] });
  await keepMine(1);
  expect((await onServer()).jobs).toMatchObject([{ total: 90_000, notes: 'Newer' }]);
});

test.each([
  ['undone', [remove('payout', 3)]],
  ['reverted job by job', [revert(1), revert(2)]],
])('a refused payout that was %s leaves nothing to do', async (_how, undo) => {
  await play({
    both: [addCompletedJob(1), addCompletedJob(2)],
    onA: [pay(3, [1, 2]), ...undo],
    onB: [pay(4, [1]), remove('job', 2)],
  });
  expect([await onServer(), a.state.refused]).toMatchObject([
    { jobs: [{}], payouts: [{ id: testId(4) }] },
    [],
  ]);
});

test('a completion date typed for a job that was reopened is offered with its status', async () => {
  await play({
    both: [addCompletedJob(1)],
    onA: [editJob(1, { completedDate: '2026-03-02' })],
    onB: [editJob(1, { status: 'in_progress' })],
  });
  expect(a.reviews).toMatchObject([{ state: 'clash', refusal: undefined }]);
  await keepMine(1);
  expect((await onServer()).jobs).toMatchObject([{ status: 'completed', completedDate: '2026-03-02' }]);
});

test('each hides a tab and one shows another: all three stand', async () => {
  const hide = (...hiddenTabs) => [editProfile({ hiddenTabs })];
  await play({ both: hide('dashboard'), onA: hide('dashboard', 'jobs'), onB: hide('tracker') });
  expect([b.state.ledger.profile.hiddenTabs, a.state.refused]).toEqual([['tracker', 'jobs'], []]);
});

test('a write that always gets a 500 is named, and once it is set aside the rest go on in order', async () => {
  await sql`create trigger fail before insert on records when new.body like '%Cursed%' begin select raise(abort, 'no'); end`.execute(
    server.db,
  );
  for (const command of [
    addJob(1, { client: 'Cursed' }),
    addJob(2),
    editJob(1, { total: 7 }),
    editJob(2, { total: 9 }),
  ])
    await a.save(command);
  for (const stuck of [null, null, { title: 'Cursed' }]) {
    await a.device.sync();
    expect(a.state).toMatchObject({ stuck, syncError: 'server' });
  }
  await a.editQueue((edit) => setAside(edit, a.state.stuck));
  await syncAll();
  expect([(await onServer()).jobs, a.state]).toMatchObject([
    [{ total: 9 }],
    { stuck: null, refused: [{ title: 'Cursed' }] },
  ]);

  await sql`drop trigger fail`.execute(server.db);
  await keepMine(1);
  expect((await onServer()).jobs).toMatchObject([{ total: 7 }, { total: 9 }]);
});
