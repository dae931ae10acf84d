import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

import { COLLECTIONS } from '@tracker/core/records/collections';

import { Client, succeeded } from '../testing/client';
import { createDatabase } from '../testing/postgres';
import { runHistory } from '../testing/seed';
import { spawnServer } from '../testing/spawn-server';
import { makeTempFolder, removeFolder } from '../testing/temp-folder';
import { startTestServer } from '../testing/test-server';

export const IS_POSTGRES = globalThis.ENGINE === 'postgres';
export const PASSWORD = 'brass tumbler 42';
export const TRIP_FEE = { kind: 'extra', date: '2026-03-01', amount: 2_500 };
export const FUEL = { kind: 'expense', category: 'Fuel', amount: 4_500 };
export const DONE_JOB = { client: 'Ana', total: 50_000, materialCost: 10_000, status: 'completed' };

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function afterTest(cleanUp) {
  cleanUps.push(cleanUp);
}

export function tempFolder() {
  const folder = makeTempFolder();
  afterTest(() => removeFolder(folder));
  return folder;
}

/** The settings of an empty database on the engine under test. */
export async function freshDatabase() {
  const DATABASE_URL = IS_POSTGRES ? await createDatabase(process.env.TEST_POSTGRES_URL) : '';
  return { DATA_DIR: tempFolder(), DATABASE_URL };
}

/** A listening server in this process, with a clock that the test moves and a log that it can read. */
export async function serverFor(env = {}, options = {}) {
  let now = Date.parse('2026-03-10T12:00:00Z');
  const log = [];
  const server = await startTestServer({
    env: { ...(env.DATA_DIR ? {} : await freshDatabase()), ...env },
    clock: () => new Date(now),
    logger: { level: 'warn', stream: { write: (line) => log.push(line) } },
    ...options,
  });
  afterTest(server.close);
  const url = await server.listen();
  return { ...server, url, log, visitor: new Client(url), pass: (time) => (now += time) };
}

export async function processFor(env, command?) {
  const server = await spawnServer({ env, command });
  afterTest(() => server.stop('SIGKILL'));
  return server;
}

export async function signUp({ url }, email = `${randomUUID()}@example.com`) {
  const { token, profile } = succeeded(
    await new Client(url).post('/auth/register', { name: 'Sam', email, password: PASSWORD }),
  );
  return Object.assign(new Client(url, token), { email, uid: profile.uid });
}

export function logIn({ url }, email, password = PASSWORD, headers = {}) {
  return new Client(url).post('/auth/login', { email, password }, headers);
}

export async function signInAgain(server, email, password = PASSWORD) {
  return new Client(server.url, succeeded(await logIn(server, email, password)).token);
}

export async function create(client, path, body) {
  return succeeded(await client.post(path, body)).item;
}

/** Many jobs at once, through the write path but without HTTP. Gives their ids. */
export async function addJobs({ db }, { uid }, count, body = DONE_JOB) {
  const ids = times(count, () => randomUUID());
  const history = ids.map((id) => ({
    command: { type: 'job.create', id, body },
    actedAt: '2026-03-01T12:00:00Z',
  }));
  await db.transaction().execute((transaction) => runHistory(transaction, uid, history));
  return ids;
}

export async function until(isSo) {
  while (!(await isSo())) await pause(20);
}

/** One record of each kind, by the path of its collection. */
export async function oneOfEach(client) {
  const jobType = await create(client, '/job-types', { name: 'Rekey' });
  const job = await create(client, '/jobs', { ...DONE_JOB, jobTypeId: jobType.id });
  const payout = await create(client, '/payouts', { jobIds: [job.id], paidDate: '2026-03-01' });
  return {
    'job-types': jobType,
    jobs: job,
    payouts: payout,
    entries: await create(client, '/entries', FUEL),
    companies: await create(client, '/companies', { name: 'Metro Lock' }),
    adjustments: await create(client, '/adjustments', { ...TRIP_FEE, jobId: job.id }),
  };
}

/** Every operation in the server's own OpenAPI document. */
export async function routesOf({ visitor }) {
  const { paths } = succeeded(await visitor.get('/openapi.json'));
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      operation,
    })),
  );
}

/** A body that each write accepts, about the given records. */
export function validBody({ method, path }, records) {
  const bodies = {
    '/batch': {
      writes: [{ type: 'job.update', id: records.jobs.id, body: { notes: 'Gate' }, key: randomUUID() }],
    },
    '/profile': { name: 'Kim' },
    '/job-types': { name: `Type ${randomUUID().slice(0, 8)}` },
    '/jobs': { client: 'Ben', jobTypeId: records['job-types'].id },
    '/entries': FUEL,
    '/companies': { name: `Company ${randomUUID().slice(0, 8)}` },
    '/adjustments': method === 'POST' ? { ...TRIP_FEE, jobId: records.jobs.id } : { note: 'Agreed' },
    '/payouts': method === 'POST' ? { jobIds: [records.jobs.id], paidDate: '2026-03-01' } : { note: 'Cash' },
  };
  return ['POST', 'PATCH'].includes(method) ? (bodies[path.replace(/\/\{id\}$/, '')] ?? {}) : undefined;
}

export function pathTo({ path }, records) {
  return path.replace('{id}', records[path.split('/')[1]]?.id);
}

/** What a device holds after following the feed. */
export class Replica {
  cursor;
  tables = Object.fromEntries(COLLECTIONS.map((name) => [name, new Map()]));

  async sync(client, query = {}) {
    this.cursor = await client.pull({ ...query, ...(this.cursor && { since: this.cursor }) }, (page) => {
      for (const [collection, table] of Object.entries(this.tables)) {
        for (const record of page[collection]) table.set(record.id, record);
        for (const id of page.deleted[collection]) table.delete(id);
      }
    });
    return byId(
      Object.fromEntries(Object.entries(this.tables).map(([name, table]) => [name, [...table.values()]])),
    );
  }
}

export function byId(records) {
  const sorted = (list) => [...list].sort((a, b) => (a.id < b.id ? -1 : 1));
  return Object.fromEntries(Object.entries(records).map(([name, list]) => [name, sorted(list)]));
}

export async function statusesOf(answers) {
  return (await Promise.all(answers)).map(({ status }) => status).sort();
}

export function times(count, make) {
  return Array.from({ length: count }, (_, index) => make(index));
}
