import { randomUUID } from 'node:crypto';

import { changesOf } from '@tracker/core/records/changes';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { LIMITS } from '@tracker/core/values/limits';
import fc from 'fast-check';

import { errorSchema } from '../../src/http/reply-schemas';
import { putRecords } from '../../src/ledger/records';
import { Client } from '../../testing/client';
import { seedAccount } from '../../testing/seed';
import {
  DONE_JOB,
  FUEL,
  oneOfEach,
  PASSWORD,
  pathTo,
  routesOf,
  serverFor,
  signUp,
  times,
  validBody,
} from '../fixtures';

const DEEP = '['.repeat(50_000) + ']'.repeat(50_000);
const AWKWARD = [
  null,
  true,
  -1,
  0.5,
  1e308,
  2 ** 53,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  '2026-02-30',
  '0000-01-01',
  '9999-12-31',
  'x'.repeat(70_000),
  [],
  [null],
  {},
];
const awkwardJson = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD.map((value) => JSON.stringify(value)), DEEP, '1e999') },
  { weight: 1, arbitrary: fc.json() },
);

test('no input gives a 500 or a partial write', async () => {
  const server = await serverFor();
  const user = await signUp(server);
  const records = await oneOfEach(user);
  const auth = {
    name: 'A',
    email: 'a@example.com',
    token: 't',
    password: 'nickel wafer 77',
    newPassword: PASSWORD,
  };
  let cursor = await user.pull();
  // Logout comes last, since it ends the sign-in.
  const routes = (await routesOf(server)).sort(
    (a, b) => a.path.endsWith('logout') - b.path.endsWith('logout'),
  );
  for (const route of routes) {
    const { requestBody, parameters = [] } = route.operation;
    const fields = Object.keys(requestBody?.content['application/json'].schema.properties ?? {});
    const valid = route.path.startsWith('/auth/')
      ? Object.fromEntries(fields.filter((field) => field in auth).map((field) => [field, auth[field]]))
      : validBody(route, records);
    const places = [
      ...parameters,
      ...(route.method === 'GET'
        ? [{ in: 'query', name: 'other' }]
        : [{ in: 'whole' }, { name: '__proto__' }]),
      ...fields.map((name) => ({ name })),
    ];
    const sendAwkward = async (place, json) => {
      const text = encodeURIComponent(json.replace(/^"|"$/g, '').slice(0, 300)).replaceAll('%5Cu0000', '%00');
      const path = pathTo(
        place.in === 'path' ? { path: route.path.replace('{id}', `x${text}`) } : route,
        records,
      );
      const fieldsJson = JSON.stringify({ ...valid, [place.name]: 'HERE' }).replace('"HERE"', () => json);
      const body = place.in === 'whole' ? json : place.in ? valid : fieldsJson;
      const answer = await user.call(
        route.method,
        place.in === 'query' ? `${path}?${place.name}=${text}` : path,
        body,
        place.in === 'header' ? { [place.name]: text } : {},
      );
      expect(answer.status).toBeLessThan(500);
      if (answer.status >= 400) errorSchema.parse(answer.body);
      if (route.method === 'GET' || route.path.endsWith('logout')) return;
      const next = await user.pull({ since: cursor });
      if (answer.status >= 400) expect(next).toBe(cursor);
      cursor = next;
    };
    if (route.path.endsWith('logout')) expect(brokenInvariants(await user.records())).toEqual([]);
    await fc.assert(fc.asyncProperty(fc.constantFrom(...places), awkwardJson, sendAwkward), {
      seed: 8,
      numRuns: 8 * places.length,
      endOnFailure: true,
    });
  }
  expect(server.log).toEqual([]);
});

test('each limit is met by a 4xx that names it', async () => {
  const user = await signUp(await serverFor());
  const over = (limit) => 'x'.repeat(LIMITS[limit] + 1);
  const payout = { jobIds: [randomUUID()], paidDate: '2026-01-01' };
  const cases = [
    ['PATCH', '/profile', {}, { name: over('name') }],
    ['POST', '/job-types', {}, { name: over('jobTypeName') }],
    ['POST', '/jobs', {}, { client: over('client'), address: over('address'), notes: over('jobNotes') }],
    [
      'POST',
      '/jobs',
      DONE_JOB,
      { total: LIMITS.amount + 1, otherCost: 0.5, commissionRate: 100.01, commissionAmount: 1 },
    ],
    [
      'POST',
      '/entries',
      FUEL,
      { category: over('category'), note: over('note'), date: '2026-02-29', source: 'job' },
    ],
    [
      'POST',
      '/payouts',
      payout,
      { note: over('note'), jobIds: times(LIMITS.jobsInPayout + 1, () => randomUUID()) },
    ],
  ];
  for (const [method, path, valid, wrong] of cases) {
    const { status, body } = await user.call(method, path, { ...valid, ...wrong });
    expect([status, Object.keys(body.fields).sort()]).toEqual([400, Object.keys(wrong).sort()]);
  }
  expect((await user.get('/jobs?limit=5001')).body.message).toBe(
    'limit: Must be a whole number from 1 to 5,000',
  );
  expect((await user.post('/jobs', DONE_JOB, { 'acted-at': 'today' })).body.fields).toHaveProperty([
    'acted-at',
  ]);
  expect((await user.post('/jobs', '{"client":')).body.message).toBe('body: Must be valid JSON');
  expect((await user.post('/jobs', 'client=Ana', { 'content-type': 'text/plain' })).status).toBe(415);
  expect(await user.post('/jobs', { client: over('requestBytes') })).toMatchObject({
    status: 413,
    body: { message: 'A request holds at most 1 MB' },
  });
  expect(await user.get(`/jobs?after=${'x'.repeat(20_000)}`)).toMatchObject({
    status: 431,
    body: { code: 'too_large' },
  });
});

test('an empty body counts as {} whatever its content type, and an odd one is refused by field', async () => {
  const user = await signUp(await serverFor());
  const fieldsFor = async (body, headers?) => (await user.post('/jobs', body, headers)).body.fields;
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect(await fieldsFor('', { 'content-type': type })).toEqual({ client: 'Required' });
  }
  expect(await fieldsFor('{}', { 'content-type': 'Application/JSON; charset=utf-8' })).toEqual({
    client: 'Required',
  });
  expect(Object.keys(await fieldsFor('[]'))).toEqual(['body']);
  expect(Object.entries(await fieldsFor('{"client":"Ana","__proto__":{}}'))).toEqual([
    ['__proto__', "Can't be set"],
  ]);
});

test('a full account refuses more', async () => {
  const { db, url } = await serverFor();
  const history = times(LIMITS.jobTypes, (index) => ({
    command: { type: 'jobType.create', id: randomUUID(), body: { name: `Type ${index}` } },
    actedAt: '2026-01-01T00:00:00Z',
  }));
  const user = new Client(url, (await seedAccount(db, { history })).token);
  await db
    .updateTable('accounts')
    .set({
      counts: JSON.stringify({
        jobTypes: LIMITS.jobTypes,
        jobs: LIMITS.jobs - 1,
        entries: LIMITS.manualEntries - 1,
      }),
    })
    .execute();
  const full = (what) => ({ status: 409, body: { message: `An account holds at most ${what}` } });
  expect(await user.post('/job-types', { name: 'One more' })).toMatchObject(full('500 job types'));
  for (const [path, body, what] of [
    ['/jobs', DONE_JOB, 'jobs'],
    ['/entries', FUEL, 'manual entries'],
  ]) {
    expect((await user.post(path, body)).status).toBe(201);
    expect(await user.post(path, body)).toMatchObject(full(`200,000 ${what}`));
  }
});

test('the largest payout goes through, and can be undone', async () => {
  const { db, url } = await serverFor();
  const { token, profile } = await seedAccount(db);
  const user = new Client(url, token);
  const job = (
    await user.post('/jobs', {
      client: 'Ana',
      total: LIMITS.amount,
      commissionRate: 100,
      status: 'completed',
    })
  ).body.item;
  const jobs = times(LIMITS.jobsInPayout, () => ({ ...job, id: randomUUID() }));
  await putRecords(db, profile.uid, changesOf({ jobs }), 0);
  const { item } = (await user.post('/payouts', { jobIds: jobs.map(({ id }) => id), paidDate: '2026-01-01' }))
    .body;
  expect(item.amount).toBe(LIMITS.amount * LIMITS.jobsInPayout);
  expect((await user.call('DELETE', `/payouts/${item.id}`)).body.changes.jobs).toHaveLength(
    LIMITS.jobsInPayout,
  );
});
