import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sqliteFileIn } from '../../src/data-folder';
import { Client } from '../../testing/client';
import { withDataFolder } from '../../testing/seed';
import { runCli } from '../../testing/spawn-server';
import {
  create,
  DONE_JOB,
  freshDatabase,
  logIn,
  processFor,
  serverFor,
  signInAgain,
  signUp,
  tempFolder,
} from '../fixtures';

async function backedUpWhileRunning() {
  const env = await freshDatabase();
  const server = await processFor(env);
  const user = await signUp(server);
  const job = await create(user, '/jobs', DONE_JOB);
  const file = join(tempFolder(), 'backup.sqlite');
  expect(await runCli(['backup', file], { env })).toMatchObject({ code: 0, stderr: '' });
  return { env, server, user, job, file };
}

test('a restore takes back records but not sign-ins, and keeps the database that it replaces', async () => {
  const { env, server, user: lostPhone, job, file } = await backedUpWhileRunning();
  const newPhone = await signInAgain(server, lostPhone.email);
  await newPhone.post('/auth/change-password', { newPassword: 'nickel wafer 77' });
  const since = await newPhone.pull();
  await create(newPhone, '/jobs', DONE_JOB);
  expect((await runCli(['restore', file], { env })).stderr).toContain('Stop the server');
  await server.stop('SIGKILL');
  const { stdout } = await runCli(['restore', file], { env });

  const restored = await serverFor(env);
  const device = new Client(restored.url, newPhone.token);
  expect((await device.get(`/changes?since=${since}`)).body.code).toBe('cursor_expired');
  expect((await device.get('/changes')).body.jobs).toEqual([job]);
  expect((await new Client(restored.url, lostPhone.token).get('/profile')).status).toBe(401);
  expect((await logIn(restored, lostPhone.email)).status).toBe(401);

  const elsewhere = tempFolder();
  await runCli(['restore', /kept as (.+)/.exec(stdout)[1]], { env: { DATA_DIR: elsewhere } });
  const kept = await withDataFolder(elsewhere, (db) => db.selectFrom('accounts').select('counts').execute());
  expect(kept.map(({ counts }) => JSON.parse(counts).jobs)).toEqual([2]);
});

test('a backup replaces a ruined database, and a ruined backup replaces nothing', async () => {
  const { env, server, user, job, file } = await backedUpWhileRunning();
  await server.stop();
  const cutShort = `${file}.cut`;
  writeFileSync(cutShort, readFileSync(file).subarray(0, 10_000));
  expect((await runCli(['restore', cutShort], { env })).stderr).toContain('is not a usable backup');
  expect(readdirSync(env.DATA_DIR)).toEqual(['tracker.sqlite']);

  writeFileSync(sqliteFileIn(env.DATA_DIR), 'ruined '.repeat(1_000));
  expect((await runCli(['restore', file], { env })).stdout).toContain('sign-ins are those of the backup');
  expect(await new Client((await serverFor(env)).url, user.token).list('jobs')).toEqual([job]);
});

test('data and backups are private, and a backup overwrites nothing', async () => {
  const { env, file } = await backedUpWhileRunning();
  const paths = [file, env.DATA_DIR, ...readdirSync(env.DATA_DIR).map((name) => join(env.DATA_DIR, name))];
  expect(paths.filter((path) => statSync(path).mode & 0o077)).toEqual([]);
  expect((await runCli(['backup', file], { env })).stderr).toContain('already exists');
});

test.each([
  ['an empty data folder is closed to others', [], 0o700],
  ['a folder that holds other things is left as it is', ['notes.txt'], 0o755],
])('%s', async (_name, files, mode) => {
  const folder = tempFolder();
  chmodSync(folder, 0o755);
  for (const name of files) writeFileSync(join(folder, name), '');
  await serverFor({ DATA_DIR: folder });
  expect([folder, sqliteFileIn(folder)].map((path) => statSync(path).mode & 0o777)).toEqual([mode, 0o600]);
});
