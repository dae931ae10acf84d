import { once } from 'node:events';
import { get } from 'node:http';

import { brokenInvariants } from '@tracker/core/testing/invariants';

import { withAccountLocked } from '../../src/accounts/accounts';
import { markDeleted } from '../../src/accounts/deletion';
import { applyCommand } from '../../src/ledger/apply-command';
import { BATCH, PAGE_BYTES } from '../../src/ledger/records';
import {
  addJobs,
  create,
  DONE_JOB,
  freshDatabase,
  FUEL,
  logIn,
  Replica,
  serverFor,
  signUp,
  times,
  until,
} from '../fixtures';

const FULL_JOB = { client: 'Ana', notes: '錠'.repeat(2_000) };
const idsOf = (records) => records.map(({ id }) => id).sort();

async function withWellUsedType() {
  const server = await serverFor();
  const user = await signUp(server);
  const type = await create(user, '/job-types', { name: 'Rekey' });
  const ids = await addJobs(server, user, 2 * BATCH + 1, { client: 'Ana', jobTypeId: type.id });
  return { server, user, type, ids: ids.sort() };
}

test('pages are bounded in bytes, and together miss nothing', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  const ids = await addJobs(server, user, 400, FULL_JOB);
  for (const path of ['/changes', '/jobs']) {
    expect(Buffer.byteLength((await user.get(`${path}?limit=5000`)).text)).toBeLessThan(PAGE_BYTES * 1.05);
  }
  expect(idsOf(await user.list('jobs'))).toEqual(ids.sort());
  expect(await new Replica().sync(user)).toEqual(await user.records());
});

test('a reply that nobody reads is dropped', async () => {
  const server = await serverFor({}, { stallTime: 1_000 });
  const user = await signUp(server);
  // Far more than the sockets' buffers hold.
  await addJobs(server, user, 2_500, FULL_JOB);
  const arrival = once(server.fastify.server, 'request');
  const headers = { authorization: `Bearer ${user.token}` };
  const unread = get(`${server.url}/api/v1/export/jobs.csv`, { headers }, (response) => response.pause());
  const [, reply] = await arrival;
  await once(reply, 'close');
  expect(reply.writableFinished).toBe(false);
  unread.destroy();
});

test.each([
  ['PATCH', '/profile', 'navOrder'],
  ['PATCH', '/profile', 'hiddenTabs'],
  ['POST', '/payouts', 'jobIds'],
])('%s %s refuses an overlong %s for its length, whatever its items', async (method, path, field) => {
  const user = await signUp(await serverFor());
  const complaintAbout = async (length) =>
    (await user.call(method, path, { [field]: times(length, () => 0) })).body.fields[field];
  expect(await complaintAbout(500_000)).not.toBe(await complaintAbout(1));
});

test('an account that pays and undoes in a loop is told to wait, and others are not', async () => {
  const server = await serverFor({ RATE_LIMITS: 'on' }, { workPerMinute: 250 });
  const [user, other] = [await signUp(server), await signUp(server)];
  const payment = { jobIds: await addJobs(server, user, 100), paidDate: '2026-03-01' };
  await user.call('DELETE', `/payouts/${(await create(user, '/payouts', payment)).id}`);
  const refused = await user.call('DELETE', `/payouts/${(await create(user, '/payouts', payment)).id}`);
  expect(refused).toMatchObject({ status: 429, body: { code: 'too_many_changes' } });
  expect(refused.headers.get('retry-after')).toMatch(/^[1-9]\d?$/);
  expect(await user.list('payouts')).toHaveLength(1);
  expect((await other.post('/entries', FUEL)).status).toBe(201);
});

test('deleting a well-used job type answers with every job, and so does its repeat', async () => {
  const { user, type, ids } = await withWellUsedType();
  const { id: replacementId } = await create(user, '/job-types', { name: 'Safe' });
  const [before] = await user.list('jobs');
  const remove = () =>
    user.call('DELETE', `/job-types/${type.id}`, { replacementId }, { 'idempotency-key': 'a' });
  const { item, changes, cursor } = (await remove()).body;
  const jobs = await user.list('jobs');
  expect({ item, cursor }).toEqual({ item: null, cursor: await user.pull() });
  expect(changes.jobs.sort((a, b) => (a.id < b.id ? -1 : 1))).toEqual(jobs);
  expect(changes).toMatchObject({
    deleted: { jobTypes: [type.id] },
    tombstones: [{ id: `jobTypes/${type.id}` }],
  });
  const feed = [];
  await user.pull({}, (page) => feed.push(...page.tombstones));
  expect(changes.tombstones).toEqual(feed);
  expect(jobs.filter((job) => job.jobTypeId !== replacementId)).toEqual([]);
  expect(new Set(jobs.map((job) => job.history.length))).toEqual(new Set([2 * before.history.length]));

  await user.call('DELETE', `/jobs/${ids[0]}`);
  const repeat = (await remove()).body.changes;
  expect(idsOf(repeat.jobs)).toEqual(ids.slice(1));
  expect(repeat.deleted).toMatchObject({ jobTypes: [type.id], jobs: [ids[0]] });
});

test.each([
  ['read', (user, { id }) => user.get(`/job-types/${id}`)],
  ['write', (user, { id }) => user.post('/jobs', { client: 'Ben', jobTypeId: id })],
])("a job type's deletion that was cut short is finished before the next %s", async (_kind, useType) => {
  const { server, user, type } = await withWellUsedType();
  const command = { type: 'jobType.delete', id: type.id, body: {} };
  await withAccountLocked(server.db, user.uid, (transaction, account) =>
    applyCommand(transaction, account, command, '2026-03-10T12:00:00Z'),
  );
  const typed = () =>
    server.db.selectFrom('records').select('id').where('job_type_id', '=', type.id).execute();
  expect(await typed()).toHaveLength(BATCH + 1);
  expect((await useType(user, type)).status).toBe(404);
  expect(await typed()).toEqual([]);
});

test('a large payout answers with its jobs, and stores no second list of them', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  const jobIds = await addJobs(server, user, BATCH);
  const pay = () => user.post('/payouts', { jobIds, paidDate: '2026-03-01' }, { 'idempotency-key': 'a' });
  const { status, body } = await pay();
  expect([status, body.item.amount]).toEqual([201, BATCH * 5_000]);
  expect(idsOf(body.changes.jobs)).toEqual([...jobIds].sort());
  expect((await pay()).body).toEqual(body);
  const { receipt } = await server.db.selectFrom('idempotency_keys').select('receipt').executeTakeFirst();
  expect(receipt).not.toContain(jobIds[0]);
  expect(brokenInvariants(await user.records())).toEqual([]);
});

test("an account's deletion that was cut short holds at once, and is finished at the next start", async () => {
  const env = await freshDatabase();
  const first = await serverFor(env);
  const user = await signUp(first);
  await addJobs(first, user, 400, DONE_JOB);
  await withAccountLocked(first.db, user.uid, markDeleted);
  expect((await user.get('/jobs')).body.reason).toBe('account_deleted');
  expect((await logIn(first, user.email)).status).toBe(401);
  const successor = await signUp(first, user.email);

  const { db } = await serverFor(env);
  const accounts = () => db.selectFrom('accounts').select('id').execute();
  await until(async () => (await accounts()).length === 1);
  expect(await accounts()).toEqual([{ id: successor.uid }]);
  expect(await db.selectFrom('records').select('id').execute()).toEqual([]);
});
