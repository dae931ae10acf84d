import { createHash, randomUUID } from 'node:crypto';

import { changesOf } from '@tracker/core/records/changes';
import { RECORD_TYPES } from '@tracker/core/records/collections';
import { BODY_SCHEMAS } from '@tracker/core/rules/validation';

import { putRecords } from '../../src/ledger/records';
import { create, DONE_JOB, oneOfEach, serverFor, signUp } from '../fixtures';

const jobType = { name: 'Rekey', commissionRate: 20, commissionBasis: 'profit' };
const job = {
  client: 'Ana',
  address: '12 Main St',
  jobTypeId: null,
  status: 'completed',
  scheduledDate: '2026-03-01',
  completedDate: '2026-03-02',
  total: 50_000,
  materialCost: 9_000,
  otherCost: 500,
  commissionBasis: 'total',
  commissionRate: 12.5,
  notes: 'Side door',
};
const entry = { date: '2026-03-01', kind: 'expense', category: 'Fuel', amount: 4_500, note: 'Van' };
const payout = { paidDate: '2026-03-03', note: 'Cash' };

/** Every key that 1.0.0 accepts, in the order that it digests them. */
const FORMAT_1_BODIES = {
  'profile.update': {
    name: 'Kim',
    businessName: null,
    defaultRate: 30,
    defaultBasis: 'profit',
    currency: 'CAD',
    navOrder: ['jobs', 'dashboard', 'tracker', 'payouts', 'settings'],
    hiddenTabs: ['tracker'],
    notifyPendingPayouts: true,
    notifyDailyLog: false,
  },
  'jobType.create': jobType,
  'jobType.update': jobType,
  'jobType.delete': {},
  'job.create': job,
  'job.update': job,
  'job.delete': {},
  'job.revertPayout': { payoutId: randomUUID() },
  'entry.create': entry,
  'entry.update': entry,
  'entry.delete': {},
  'payout.create': { ...payout, jobIds: [randomUUID()] },
  'payout.update': payout,
  'payout.delete': {},
};

test('a retry matches the fingerprint that 1.0.0 stored, and has no second effect', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  const cursor = await user.pull();
  for (const [type, body] of Object.entries(FORMAT_1_BODIES)) {
    const id = type === 'profile.update' ? undefined : randomUUID();
    const fingerprint = createHash('sha256')
      .update(JSON.stringify([type, id, body]))
      .digest('base64url');
    await server.db
      .insertInto('idempotency_keys')
      .values({
        account_id: user.uid,
        key: type,
        fingerprint,
        receipt: JSON.stringify({ id }),
        created_at: Date.parse('2026-03-10'),
      })
      .execute();
    const reordered = Object.fromEntries(Object.entries(body).reverse());
    const { status } = await user.send({ type, id, body: reordered }, { 'idempotency-key': type });
    expect([type, status]).toEqual([type, type.endsWith('create') ? 201 : 200]);
  }
  expect(await user.pull()).toBe(cursor);
});

test("no body schema adds a key that wasn't sent, which would change a retry's fingerprint", () => {
  for (const [type, schema] of Object.entries(BODY_SCHEMAS)) {
    const filledIn = Object.keys(schema.shape).filter(
      (key) => schema.shape[key].safeParse(undefined).data !== undefined,
    );
    expect([type, filledIn]).toEqual([type, []]);
  }
  for (const [type, body] of Object.entries(FORMAT_1_BODIES)) {
    const schema = BODY_SCHEMAS[type];
    const required = Object.entries(body).filter(([key]) => !schema.shape[key].safeParse(undefined).success);
    expect(Object.entries(schema.parse(Object.fromEntries(required)))).toEqual(required);
  }
});

test('a field that a newer release stored is sent on, not answered with a 500', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  const newer = { ...(await create(user, '/jobs', DONE_JOB)), fromTheFuture: 'kept' };
  await putRecords(server.db, user.uid, changesOf({ jobs: [newer] }), 1);
  expect((await user.get(`/jobs/${newer.id}`)).body.item).toEqual(newer);
  expect((await user.get('/jobs')).body.items).toEqual([newer]);
  expect((await user.get('/changes')).body.jobs).toEqual([newer]);
  const edited = await user.call('PATCH', `/jobs/${newer.id}`, { notes: 'Side door' });
  expect(edited.body.item).toMatchObject({ notes: 'Side door', fromTheFuture: 'kept' });
});

test('the records that this release makes hold exactly their defined fields', async () => {
  const user = await signUp(await serverFor());
  await oneOfEach(user);
  const { body } = await user.get('/changes');
  for (const [type, { fields }] of Object.entries(RECORD_TYPES)) {
    const outlines = [body[type]].flat().map((record) => Object.keys(record).sort().join());
    expect(new Set(outlines)).toEqual(new Set([Object.keys(fields).sort().join()]));
  }
});
