import { Client } from '../../testing/client';
import {
  create,
  DONE_JOB,
  FUEL,
  oneOfEach,
  pathTo,
  routesOf,
  serverFor,
  signUp,
  TRIP_FEE,
  validBody,
} from '../fixtures';

const OPEN = [
  '/auth/check-reset-link',
  '/auth/end-sign-in',
  '/auth/forgot-password',
  '/auth/login',
  '/auth/register',
  '/auth/reset-password',
  '/health',
];

async function twoAccounts() {
  const server = await serverFor();
  const [owner, stranger] = [await signUp(server), await signUp(server)];
  const records = await oneOfEach(owner);
  const snapshot = async () => (await owner.get('/changes')).text;
  return { server, owner, stranger, records, snapshot, routes: await routesOf(server) };
}

test('every route but the open ones needs a valid token', async () => {
  const { server, records, routes } = await twoAccounts();
  for (const client of [server.visitor, new Client(server.url, 'made-up')]) {
    const open = [];
    for (const route of routes) {
      const { status } = await client.call(route.method, pathTo(route, records), validBody(route, records));
      if (status !== 401) open.push(route.path);
    }
    expect(open.sort()).toEqual(OPEN);
  }
});

test("no route shows or changes another account's records", async () => {
  const { owner, stranger, records, routes, snapshot } = await twoAccounts();
  const before = await snapshot();
  const secrets = new RegExp(
    [owner.uid, owner.email, ...Object.values(records).map(({ id }) => id)].join('|'),
  );
  const dataRoutes = routes.filter(({ path }) => !path.startsWith('/auth/'));
  expect(dataRoutes.length).toBeGreaterThan(25);
  for (const route of dataRoutes) {
    const body = validBody(route, records);
    const { status, text } = await stranger.call(route.method, pathTo(route, records), body);
    const namesTheirs = route.path.includes('{id}') || secrets.test(JSON.stringify(body) ?? '');
    expect([route.method, route.path, status < 300 ? 'ok' : status]).toEqual([
      route.method,
      route.path,
      namesTheirs ? 404 : 'ok',
    ]);
    expect(text).not.toMatch(secrets);
  }
  const own = await create(stranger, '/jobs', DONE_JOB);
  const { status } = await stranger.call('PATCH', `/jobs/${own.id}`, { jobTypeId: records['job-types'].id });
  expect(status).toBe(404);
  expect((await stranger.get(`/entries/${records.jobs.id}-commission`)).status).toBe(404);
  expect((await stranger.get(`/changes?since=${await owner.pull()}`)).status).toBe(410);
  expect(await snapshot()).toBe(before);
});

test("choosing another account's ids and idempotency keys makes records of one's own", async () => {
  const { owner, stranger, records, snapshot } = await twoAccounts();
  const key = { 'idempotency-key': 'shared' };
  const first = await owner.post('/entries', FUEL, key);
  const before = await snapshot();
  expect((await stranger.post('/entries', FUEL, key)).body.item.id).not.toBe(first.body.item.id);

  const bodies = {
    'job-types': { name: 'Safe' },
    jobs: { ...DONE_JOB, client: 'Ben', jobTypeId: records['job-types'].id },
    payouts: { jobIds: [records.jobs.id], paidDate: '2026-01-01' },
    entries: { ...FUEL, amount: 1 },
    companies: { name: 'Ace Keys' },
    adjustments: { ...TRIP_FEE, companyId: records.companies.id },
  };
  for (const [path, body] of Object.entries(bodies)) {
    expect(await create(stranger, `/${path}`, { ...body, id: records[path].id })).toMatchObject(body);
  }
  for (const path of ['job-types', 'payouts', 'jobs', 'entries', 'adjustments', 'companies']) {
    expect((await stranger.call('DELETE', `/${path}/${records[path].id}`)).status).toBe(200);
  }
  expect(await snapshot()).toBe(before);
});
