import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';

import { brokenInvariants } from '@tracker/core/testing/invariants';
import { Kysely, sql } from 'kysely';

import { postgresDialect } from '../../src/database/postgres';
import { DAY } from '../../src/time';
import { Client } from '../../testing/client';
import { killRepeatedly } from '../../testing/kill-rounds';
import { createDatabase, startCluster } from '../../testing/postgres';
import { runCli } from '../../testing/spawn-server';
import {
  afterTest,
  create,
  DONE_JOB,
  freshDatabase,
  FUEL,
  IS_POSTGRES,
  processFor,
  Replica,
  serverFor,
  signInAgain,
  signUp,
  statusesOf,
  times,
} from '../fixtures';

test('two processes start together on one database, and a device that follows the feed misses nothing', async () => {
  const env = await freshDatabase();
  const servers = await Promise.all(times(2, () => processFor(env)));
  const { token } = await signUp(servers[0]);
  const devices = servers.map(({ url }) => new Client(url, token));
  const contend = async () => {
    for (let round = 0; round < 8; round++) {
      const key = { 'idempotency-key': randomUUID() };
      const [{ body }] = await Promise.all(devices.map((device) => device.post('/jobs', DONE_JOB, key)));
      const edits = [{ address: '12 Main St' }, { notes: 'Back door' }];
      await Promise.all(
        devices.map((device, index) => device.call('PATCH', `/jobs/${body.item.id}`, edits[index])),
      );
      const payments = devices.map((device) =>
        device.post('/payouts', { jobIds: [body.item.id], paidDate: '2020-01-03' }),
      );
      expect(await statusesOf(payments)).toEqual([201, 409]);
    }
  };
  const replica = new Replica();
  let isWriting = true;
  const follow = async () => {
    for (let turn = 0; isWriting; turn++)
      expect(brokenInvariants(await replica.sync(devices[turn % 2]))).toEqual([]);
  };
  await Promise.all([follow(), Promise.all(times(5, contend)).finally(() => (isWriting = false))]);

  const records = await devices[0].records();
  expect(await replica.sync(devices[1])).toEqual(records);
  expect(records.jobs).toEqual(
    times(40, () =>
      expect.objectContaining({ address: '12 Main St', notes: 'Back door', payoutStatus: 'paid' }),
    ),
  );
});

test('SIGKILL loses no acknowledged write', async () => {
  expect(await killRepeatedly(3, { env: await freshDatabase() })).toBeGreaterThan(3);
});

test('SIGTERM finishes the request under way, and nothing private is printed', async () => {
  const server = await processFor(await freshDatabase());
  const user = await signUp(server);
  await fetch(`${server.url}/reset-password?token=secret-link`);
  const slow = request(`${server.url}/api/v1/entries`, {
    method: 'POST',
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');
  const stopped = server.stop('SIGTERM');
  while (await fetch(`${server.url}/health`).catch(() => false)) await pause(20);
  const [response] = await once(slow.end(JSON.stringify(FUEL)), 'response');
  expect(response.resume().statusCode).toBe(201);
  const { code, stdout, stderr } = await stopped;
  expect({ code, stderr }).toEqual({ code: 0, stderr: '' });
  expect(stdout).toContain('mail is written to');
  expect(stdout).not.toMatch(new RegExp(`secret-link|${user.token}|${user.email}`));
});

test('a database from a newer release is refused', async () => {
  const env = await freshDatabase();
  const { db } = await serverFor(env);
  await sql`insert into kysely_migration (name, timestamp) values ('999-future', '2099-01-01T00:00:00Z')`.execute(
    db,
  );
  expect(await runCli([], { env })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^[^\n]*from a newer release[^\n]*\n$/),
  });
});

test('mark-restored ends sign-ins in the way that leaves devices their records, and makes them reload', async () => {
  const env = await freshDatabase();
  const server = await serverFor(env);
  const user = await signUp(server);
  const since = await user.pull();
  await runCli(['mark-restored'], { env });
  expect((await user.get('/changes')).body).toEqual({ code: 'unauthorized', message: expect.any(String) });
  const device = await signInAgain(server, user.email);
  expect((await device.get(`/changes?since=${since}`)).status).toBe(410);
});

test('mark-restored refuses a database that is missing or empty', async () => {
  const env = await freshDatabase();
  const refusal = { code: 1, stderr: expect.stringContaining(IS_POSTGRES ? 'DATABASE_URL' : 'DATA_DIR') };
  expect(await runCli(['mark-restored'], { env })).toMatchObject(refusal);
  expect(readdirSync(env.DATA_DIR)).toEqual([]);
  await serverFor(env);
  expect(await runCli(['mark-restored'], { env })).toMatchObject(refusal);
});

test('while nothing can be written, reads and exports work with a token that is due for renewal', async () => {
  const env = await freshDatabase();
  const first = await serverFor(env);
  const { token } = await signUp(first);
  const readOnly = `${env.DATABASE_URL}&options=-c%20default_transaction_read_only%3Don`;
  const db = IS_POSTGRES ? new Kysely({ dialect: postgresDialect(readOnly) }) : first.db;
  if (!IS_POSTGRES) await sql`pragma query_only = on`.execute(db);
  const server = await serverFor(env, { db });
  server.pass(DAY);
  const user = new Client(server.url, token);
  expect((await user.post('/entries', FUEL)).status).toBe(503);
  const reads = ['/profile', '/changes', '/export/jobs.csv'].map((path) => user.get(path));
  expect(await statusesOf(reads)).toEqual([200, 200, 200]);
});

if (IS_POSTGRES) {
  test('a database restart gives 503s, and then the server recovers', async () => {
    const cluster = startCluster();
    afterTest(cluster.remove);
    const server = await processFor({ DATABASE_URL: await createDatabase(cluster.url) });
    const user = await signUp(server);
    const write = (key) => user.post('/entries', FUEL, { 'idempotency-key': `${key}` });
    const underWay = times(200, write);
    await underWay[0];
    cluster.stop();
    expect([201, 503]).toEqual(expect.arrayContaining(await statusesOf(underWay)));
    expect(await write(200)).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await user.get('/health')).status).toBe(503);
    cluster.start();
    await Promise.all(times(201, write));
    expect(await user.list('entries')).toHaveLength(201);
  });
} else {
  test('a full disk gives 503, and the same write succeeds once there is room', async () => {
    const server = await serverFor();
    const user = await signUp(server);
    const saved = await create(user, '/jobs', DONE_JOB);
    // SQLite reports this limit exactly as it does a full disk.
    await sql`pragma max_page_count = 1`.execute(server.db);
    const write = (key) =>
      user.post('/jobs', { ...DONE_JOB, notes: '錠'.repeat(2_000) }, { 'idempotency-key': key });
    expect(await statusesOf(['a', 'b', 'c'].map(write))).toEqual([503, 503, 503]);
    expect(await user.list('jobs')).toEqual([saved]);
    await sql`pragma max_page_count = 100000`.execute(server.db);
    expect(await statusesOf(['a', 'b', 'c'].map(write))).toEqual([201, 201, 201]);
    expect(brokenInvariants(await user.records())).toEqual([]);
  });
}
