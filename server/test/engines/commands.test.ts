import { randomUUID } from 'node:crypto';

import { emptyLedger } from '@tracker/core/ledger/ledger';
import { COLLECTIONS } from '@tracker/core/records/collections';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { recordsOf, run } from '@tracker/core/testing/ledgers';
import { Random } from '@tracker/core/testing/random';
import { randomCommand } from '@tracker/core/testing/random-command';
import { fromKeys } from '@tracker/core/values/objects';
import { Refusal } from '@tracker/core/values/refusal';
import { sql } from 'kysely';

import { changesPageSchema } from '../../src/http/reply-schemas';
import {
  byId,
  create,
  DONE_JOB,
  FUEL,
  oneOfEach,
  Replica,
  serverFor,
  signUp,
  statusesOf,
  times,
} from '../fixtures';

test.each([1, 2, 3])('random commands do on the server what they do on the phone (seed %i)', async (seed) => {
  const server = await serverFor();
  const user = await signUp(server);
  const random = new Random(seed);
  const replica = new Replica();
  const actedAt = '2026-01-31T21:30:00-08:00';
  let ledger = emptyLedger((await user.get('/profile')).body.item);
  for (let step = 0; step < 250; step++) {
    const command = randomCommand(random, ledger, '2026-01-31');
    const { status, body } = await user.send(command, { 'acted-at': actedAt, 'idempotency-key': `${step}` });
    let expected = command.type.endsWith('create') ? 201 : 200;
    try {
      ledger = run(ledger, { command, actedAt }, body.item?.revision, body.cursor?.split('.')[0]);
    } catch (refusal) {
      if (!(refusal instanceof Refusal)) throw refusal;
      expected = refusal.status;
      expect(body).toEqual({ code: refusal.code, message: refusal.message, fields: refusal.fields });
    }
    expect(status).toBe(expected);
    if (step % 25 === 24) expect(await replica.sync(user, { limit: '7' })).toEqual(byId(recordsOf(ledger)));
  }
  const records = await user.records();
  expect(records).toEqual(byId(recordsOf(ledger)));
  expect(brokenInvariants(records)).toEqual([]);
  expect((await user.get('/profile')).body.item).toEqual(ledger.profile);
  const { counts } = await server.db.selectFrom('accounts').select('counts').executeTakeFirstOrThrow();
  expect(JSON.parse(counts)).toEqual({
    ...fromKeys(COLLECTIONS, (collection) => records[collection].length),
    entries: records.entries.filter(({ jobId }) => !jobId).length,
  });
});

test('each edit of a job raises its revision, and a paid job is protected', async () => {
  const user = await signUp(await serverFor());
  const { jobs: job } = await oneOfEach(user);
  const edited = await user.call('PATCH', `/jobs/${job.id}`, { notes: 'Back door' });
  expect(edited.body.item.revision).toBeGreaterThan(job.revision);
  expect(await user.call('PATCH', `/jobs/${job.id}`, { status: 'in_progress' })).toMatchObject({
    status: 409,
    body: { message: 'Revert payout first' },
  });
  expect((await user.get(`/entries/${job.id}-commission`)).body.item.amount).toBe(5_000);
});

test.each([{}, { 'content-type': 'application/json' }])('a write needs no body (%j)', async (headers) => {
  const user = await signUp(await serverFor());
  const { jobs: job } = await oneOfEach(user);
  expect((await user.post(`/jobs/${job.id}/revert-payout`, undefined, headers)).status).toBe(200);
  expect((await user.call('DELETE', `/jobs/${job.id}`, undefined, headers)).body.item).toBeNull();
});

test('a key has one effect, also when sent at once or after the record is gone', async () => {
  const user = await signUp(await serverFor());
  const send = (body = DONE_JOB) => user.post('/jobs', body, { 'idempotency-key': 'one' });
  const answers = await Promise.all(times(6, () => send()));
  expect(new Set(answers.map(({ status, text }) => status + text)).size).toBe(1);
  expect(await user.list('jobs')).toHaveLength(1);
  expect((await send({ ...DONE_JOB, total: 1 })).status).toBe(422);

  const { id } = answers[0].body.item;
  await user.call('PATCH', `/jobs/${id}`, { total: 60_000 });
  expect((await send()).body.changes.jobs[0].total).toBe(60_000);
  const remove = () => user.call('DELETE', `/jobs/${id}`, undefined, { 'idempotency-key': 'two' });
  expect([(await remove()).status, (await remove()).status]).toEqual([200, 200]);
  expect(await send()).toMatchObject({
    status: 201,
    body: { item: null, changes: { deleted: { jobs: [id] } } },
  });
  expect(await user.list('jobs')).toEqual([]);
});

test('of two payouts for one job only one is recorded', async () => {
  const user = await signUp(await serverFor());
  const job = await create(user, '/jobs', DONE_JOB);
  const pay = () => user.post('/payouts', { jobIds: [job.id], paidDate: '2026-03-10' });
  expect(await statusesOf(times(4, pay))).toEqual([201, 409, 409, 409]);
});

test('work that fails halfway leaves nothing, and spares the writes beside it', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  // Fails the last statement of any write with a key, after its records were put.
  await server.db.schema
    .alterTable('idempotency_keys')
    .addColumn('extra', 'text', (column) => column.check(sql`created_at < 0`))
    .execute();
  const { fastify } = server;
  const post = (headers) =>
    fastify.inject({
      method: 'POST',
      url: '/api/v1/jobs',
      payload: { client: 'Private Name' },
      headers: { authorization: `Bearer ${user.token}`, ...headers },
    });
  const answers = await Promise.all([post({}), post({ 'idempotency-key': 'k' }), post({})]);
  expect(answers.map(({ statusCode }) => statusCode)).toEqual([201, 500, 201]);
  expect(answers[1].json().code).toBe('server_error');
  expect(await user.list('jobs')).toHaveLength(2);
  expect(server.log).toEqual([expect.stringContaining('/api/v1/jobs')]);
  expect(server.log.join()).not.toMatch(new RegExp(`Private Name|${user.token}|${user.uid}`));
});

test("the feed is paged, can leave out the jobs' entries, and carries the profile when it changes", async () => {
  const user = await signUp(await serverFor());
  const { entries: entry } = await oneOfEach(user);
  const gone = await create(user, '/jobs', DONE_JOB);
  await user.call('DELETE', `/jobs/${gone.id}`);
  const pages = [];
  const since = await user.pull({ limit: '2', entries: 'manual' }, (page) =>
    pages.push(changesPageSchema.parse(page)),
  );
  expect(pages.map(({ more }) => more)).toEqual([true, true, true, false]);
  expect(pages.map(({ profile }) => profile?.name)).toEqual(['Sam', undefined, undefined, undefined]);
  expect(pages.flatMap((page) => [...page.entries, ...page.deleted.entries])).toEqual([entry]);
  expect(pages[3]).toMatchObject({ progress: 1, deleted: { jobs: [gone.id] } });
  expect((await user.get(`/changes?since=${since}`)).body).toMatchObject({
    jobs: [],
    next: since,
    more: false,
  });

  await user.call('PATCH', '/profile', { name: 'Kim' });
  expect((await user.get(`/changes?since=${since}`)).body.profile.name).toBe('Kim');
  expect(await user.get(`/changes?since=${since}99`)).toMatchObject({
    status: 410,
    body: { code: 'cursor_expired' },
  });
});

test('a list is paged by id', async () => {
  const user = await signUp(await serverFor());
  const ids = times(3, () => randomUUID()).sort();
  for (const id of [...ids].reverse()) await create(user, '/entries', { ...FUEL, id: id.toUpperCase() });
  expect((await user.get('/entries?limit=2')).body).toMatchObject({
    items: [{ id: ids[0] }, { id: ids[1] }],
    next: ids[1],
  });
  expect((await user.get(`/entries?limit=1&after=${ids[1]}`)).body).toMatchObject({
    items: [{ id: ids[2] }],
    next: null,
  });
});
