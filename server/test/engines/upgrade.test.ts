/** Release 1.0.0's fields and columns are compared exactly. Later releases may add to them. */
import { brokenInvariants } from '@tracker/core/testing/invariants';
import Papa from 'papaparse';

import accounts from '../../../fixtures/format-1/accounts.json';
import replies from '../../../fixtures/format-1/replies.json';
import requests from '../../../fixtures/format-1/requests.json';
import { Client, succeeded } from '../../testing/client';
import { loadFormat1 } from '../../testing/format-1';
import { create, DONE_JOB, freshDatabase, IS_POSTGRES, logIn, serverFor } from '../fixtures';

const ACCOUNTS = accounts[IS_POSTGRES ? 'postgres' : 'sqlite'];
const NAMES = Object.keys(ACCOUNTS);

async function upgradedServer() {
  const env = await freshDatabase();
  await loadFormat1(env);
  const server = await serverFor(env);
  return { ...server, env, clientOf: (name) => new Client(server.url, ACCOUNTS[name].token) };
}

async function countsOf({ db }, name) {
  const account = db.selectFrom('accounts').where('id', '=', ACCOUNTS[name].profile.uid);
  const { counts } = await account.select('counts').executeTakeFirstOrThrow();
  return { jobTypes: 0, payouts: 0, ...JSON.parse(counts) };
}

test.each(NAMES)("%s's password and token open the profile and records that 1.0.0 gave", async (name) => {
  const server = await upgradedServer();
  const { profile, password } = ACCOUNTS[name];
  expect(succeeded(await logIn(server, profile.email, password))).toMatchObject({ profile });
  expect(succeeded(await server.clientOf(name).get('/profile'))).toMatchObject({ item: profile });
  expect(await server.clientOf(name).records()).toMatchObject(replies[name].lists);
});

test.each(NAMES)("%s's exports start with the columns that 1.0.0 gave", async (name) => {
  const client = (await upgradedServer()).clientOf(name);
  const rowsIn = (csv) => Papa.parse(csv, { delimiter: ',', skipEmptyLines: true }).data;
  for (const [table, csv] of Object.entries(replies[name].csv)) {
    const expected = rowsIn(csv);
    const rows = rowsIn((await client.get(`/export/${table}.csv`)).text);
    expect(rows.map((row) => row.slice(0, expected[0].length))).toEqual(expected);
  }
});

test.each(NAMES)("%s's cursor from 1.0.0 reads what has changed since", async (name) => {
  const client = (await upgradedServer()).clientOf(name);
  const page = succeeded(await client.get(`/changes?since=${ACCOUNTS[name].cursor}`));
  expect(page).toMatchObject(replies[name].changesSinceCursor);
});

test('each request that 1.0.0 answered, when retried, gets the same status and changes nothing', async () => {
  const { clientOf } = await upgradedServer();
  const cursors = () => Promise.all(NAMES.map((name) => clientOf(name).pull()));
  const before = await cursors();
  for (const { account, key, actedAt, method, path, body, status } of requests) {
    const headers = { 'idempotency-key': key, 'acted-at': actedAt };
    const answer = await clientOf(account).call(method, path, body, headers);
    expect({ key, status: answer.status }).toEqual({ key, status });
  }
  expect(await cursors()).toEqual(before);
  for (const name of NAMES) expect(await clientOf(name).records()).toMatchObject(replies[name].lists);
});

test('a key from 1.0.0 is still refused with another request', async () => {
  const client = (await upgradedServer()).clientOf('sam');
  expect((await client.post('/jobs', DONE_JOB, { 'idempotency-key': requests[0].key })).status).toBe(422);
});

test("each account's records are counted, without deleted ones or its jobs' own entries", async () => {
  const server = await upgradedServer();
  expect(await countsOf(server, 'sam')).toMatchObject({ jobTypes: 2, jobs: 8, entries: 4, payouts: 2 });
  expect(await countsOf(server, 'kim')).toMatchObject({ jobTypes: 0, jobs: 1, entries: 0, payouts: 0 });
});

test('writes go on, on old records and new, and are there at the next start', async () => {
  const server = await upgradedServer();
  const client = server.clientOf('sam');
  const oldJob = replies.sam.lists.jobs.find((job) => job.client === 'Harbor Cafe');
  const newJob = await create(client, '/jobs', DONE_JOB);
  expect(newJob).toMatchObject({ commissionRate: 12.5, commissionBasis: 'profit', commissionAmount: 5_000 });
  const payout = await create(client, '/payouts', { jobIds: [oldJob.id, newJob.id], paidDate: '2026-03-10' });
  expect(payout.amount).toBe(12_250);

  const restarted = await serverFor(server.env);
  const again = new Client(restarted.url, client.token);
  expect(succeeded(await again.get(`/changes?since=${ACCOUNTS.sam.cursor}`)).payouts).toEqual([payout]);
  expect(brokenInvariants(await again.records())).toEqual([]);
  expect(await countsOf(restarted, 'sam')).toMatchObject({ jobTypes: 2, jobs: 9, entries: 4, payouts: 3 });
});

test("a record stored without one of today's fields is served with its default", async () => {
  const { db, clientOf } = await upgradedServer();
  const { defaultRate, ...profile } = ACCOUNTS.kim.profile;
  const { otherCost, ...job } = replies.kim.lists.jobs[0];
  await db
    .updateTable('accounts')
    .set({ profile: JSON.stringify(profile) })
    .where('id', '=', profile.uid)
    .execute();
  await db
    .updateTable('records')
    .set({ body: JSON.stringify(job) })
    .where('account_id', '=', profile.uid)
    .where('id', '=', job.id)
    .execute();

  const client = clientOf('kim');
  const whole = { ...job, otherCost: 0 };
  expect(succeeded(await client.get('/profile')).item.defaultRate).toBe(10);
  expect(await client.list('jobs')).toMatchObject([whole]);
  expect(succeeded(await client.get(`/jobs/${job.id}`)).item).toMatchObject(whole);
  expect(succeeded(await client.get('/changes'))).toMatchObject({
    profile: { defaultRate: 10 },
    jobs: [whole],
  });
  expect((await client.get('/export/jobs.csv')).text).toContain(',250.00,0.00,0.00,250.00,');
  const edited = await client.call('PATCH', `/jobs/${job.id}`, { commissionBasis: 'profit', total: 30_000 });
  expect(succeeded(edited).item).toMatchObject({ otherCost: 0, commissionAmount: 3_000 });
});
