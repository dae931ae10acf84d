import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { Client as PostgresClient } from 'pg';

import { sqliteFileIn } from '../../src/data-folder';
import { Client } from '../../testing/client';
import { seedAccount, withDataFolder } from '../../testing/seed';
import { runCli } from '../../testing/spawn-server';
import {
  addJobs,
  afterTest,
  freshDatabase,
  FUEL,
  logIn,
  oneOfEach,
  processFor,
  serverFor,
  signInAgain,
  signUp,
  statusesOf,
  tempFolder,
  times,
} from '../fixtures';

/** A relay to the database that can swallow what is sent, as a broken network does. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const relay = { isMute: false };
  const listener = createServer((near) => {
    const far = connect(`${url.searchParams.get('host')}/.s.PGSQL.5432`);
    near.on('data', (bytes) => relay.isMute || far.write(bytes));
    far.pipe(near);
    near.on('close', () => far.destroy());
    for (const socket of [near, far]) socket.on('error', () => near.destroy());
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => listener.close());
  return Object.assign(relay, {
    url: `postgres://tracker@127.0.0.1:${listener.address().port}${url.pathname}`,
  });
}

async function allRows(db) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    const found = await db.selectFrom(name).selectAll().execute();
    rows[name] = found.map((row) => JSON.stringify(Object.entries(row).sort())).sort();
  }
  return rows;
}

test('a process that stops mid-write holds up only that account, and not for long', async () => {
  const env = await freshDatabase();
  const [frozen, healthy] = [await serverFor(env), await serverFor(env)];
  const [user, other] = [await signUp(healthy), await signUp(healthy)];
  const stuck = await frozen.db.startTransaction().execute();
  await stuck.updateTable('accounts').set({ counts: '{}' }).where('id', '=', user.uid).execute();
  afterTest(() =>
    stuck
      .rollback()
      .execute()
      .catch(() => undefined),
  );
  // More than the pool has connections.
  const waiting = times(15, () => user.post('/entries', FUEL));
  expect((await Promise.race(waiting)).status).toBe(503);
  expect((await other.post('/entries', FUEL)).status).toBe(201);
  const watcher = new PostgresClient(env.DATABASE_URL);
  await watcher.connect();
  const blocked = await watcher
    .query(`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`)
    .finally(() => watcher.end());
  expect(blocked.rowCount).toBeLessThanOrEqual(1);
  await Promise.all(waiting);
  expect((await user.post('/entries', FUEL)).status).toBe(201);
});

test('a mute database gives 503, and the server recovers with it', async () => {
  const env = await freshDatabase();
  const relay = await relayTo(env.DATABASE_URL);
  const user = await signUp(await serverFor({ ...env, DATABASE_URL: relay.url }));
  const calls = () => [user.post('/entries', FUEL), ...times(12, () => user.get('/health'))];
  await Promise.all(calls());
  relay.isMute = true;
  expect(await statusesOf(calls())).toEqual(times(13, () => 503));
  relay.isMute = false;
  expect(await statusesOf(calls())).toEqual([...times(12, () => 200), 201]);
});

test("PostgreSQL is served even if the data folder can't be looked into", async () => {
  const { url } = await processFor({ ...(await freshDatabase()), DATA_DIR: 'too long '.repeat(50) });
  expect((await new Client(url).get('/health')).status).toBe(200);
});

test('move-to-postgres copies every row, and devices carry on', async () => {
  const env = await freshDatabase();
  const before = await serverFor({ DATA_DIR: env.DATA_DIR });
  const user = await signUp(before);
  const { entries: entry } = await oneOfEach(user);
  await user.call('DELETE', `/entries/${entry.id}`);
  await addJobs(before, user, 400);
  await (await signInAgain(before, user.email)).post('/auth/logout');
  const key = { 'idempotency-key': 'before the move' };
  const { item } = (await user.post('/entries', { ...FUEL, note: '錠 🔑' }, key)).body;
  const since = await user.pull();
  expect((await runCli(['move-to-postgres'], { env })).stderr).toContain('Stop the server');
  await before.close();
  await expect(processFor(env)).rejects.toThrow('Run "move-to-postgres"');

  expect(await runCli(['move-to-postgres'], { env })).toMatchObject({ code: 0, stderr: '' });
  const after = await serverFor(env);
  expect(await allRows(after.db)).toEqual(await withDataFolder(env.DATA_DIR, allRows));
  const device = new Client(after.url, user.token);
  expect((await device.post('/entries', { ...FUEL, note: '錠 🔑' }, key)).body.item).toEqual(item);
  expect(await device.pull({ since })).toBe(since);
  const other = { ...env, DATA_DIR: tempFolder() };
  await withDataFolder(other.DATA_DIR, seedAccount);
  expect((await runCli(['move-to-postgres'], { env: other })).stderr).toContain('already holds accounts');
});

test('the file that a move leaves behind is used again only through a restore, which ends its sign-ins', async () => {
  const moved = await freshDatabase();
  const env = { DATA_DIR: moved.DATA_DIR };
  const { email, token } = await withDataFolder(env.DATA_DIR, seedAccount);
  await runCli(['move-to-postgres'], { env: moved });
  expect((await new Client((await processFor(moved)).url, token).post('/auth/logout')).status).toBe(200);

  const refusal = 'was moved to PostgreSQL';
  await expect(processFor(env)).rejects.toThrow(refusal);
  for (const command of [['mark-restored'], ['backup', `${env.DATA_DIR}/copy`]])
    expect((await runCli(command, { env })).stderr).toContain(refusal);

  await runCli(['restore', sqliteFileIn(env.DATA_DIR)], { env });
  const back = await processFor(env);
  expect((await new Client(back.url, token).get('/profile')).status).toBe(401);
  expect((await logIn(back, email)).status).toBe(200);
});
