import {
  chmodSync,
  copyFileSync,
  existsSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { sqliteFileIn } from '../../src/data-folder';
import { BACKUP_DAYS, backUpIfDue } from '../../src/database/backups';
import { withSqlite } from '../../src/database/sqlite';
import { readSettings } from '../../src/settings';
import { DAY } from '../../src/time';
import { Client } from '../../testing/client';
import { loadFormat1 } from '../../testing/format-1';
import { seedAccount, withDataFolder } from '../../testing/seed';
import { runCli } from '../../testing/spawn-server';
import {
  create,
  DONE_JOB,
  freshDatabase,
  logIn,
  PASSWORD,
  processFor,
  serverFor,
  signInAgain,
  signUp,
  tempFolder,
  times,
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
  expect((await new Client(restored.url, lostPhone.token).get('/profile')).body.reason).toBe('ended');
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
  expect((await runCli(['restore', env.DATA_DIR], { env })).stderr).toContain('is a folder');
  expect(readdirSync(env.DATA_DIR)).toEqual(['backups', 'tracker.sqlite']);

  writeFileSync(sqliteFileIn(env.DATA_DIR), 'ruined '.repeat(1_000));
  expect((await runCli(['restore', file], { env })).stdout).toContain('Every sign-in was ended');
  expect(await (await signInAgain(await serverFor(env), user.email)).list('jobs')).toEqual([job]);
});

test.each([
  ['no database', async () => undefined],
  ['an empty database', async (env) => (await serverFor(env)).close()],
  ["another database, of 1.0.0's", loadFormat1],
])(
  'a restore over %s ends the sign-ins, with no reason that would erase a device',
  async (_what, prepare) => {
    const { user, job, file } = await backedUpWhileRunning();
    const env = await freshDatabase();
    await prepare(env);
    expect(await runCli(['restore', file], { env })).toMatchObject({
      code: 0,
      stdout: expect.stringMatching(/those of the backup for 1 account.*Every sign-in was ended/s),
      stderr: '',
    });
    const restored = await serverFor(env);
    const { status, body } = await new Client(restored.url, user.token).get('/profile');
    expect([status, body.reason]).toEqual([401, undefined]);
    expect(await (await signInAgain(restored, user.email)).list('jobs')).toEqual([job]);
  },
);

test('after the wrong backup, the right one brings its later password and ends the sign-ins in between', async () => {
  const { env: lost, user, file: older } = await backedUpWhileRunning();
  await user.post('/auth/change-password', { newPassword: 'nickel wafer 77' });
  const newer = `${older}.newer`;
  await runCli(['backup', newer], { env: lost });

  const env = await freshDatabase();
  await runCli(['restore', older], { env });
  const mistaken = await serverFor(env);
  const withOldPassword = await signInAgain(mistaken, user.email);
  await mistaken.close();
  await runCli(['restore', newer], { env });
  const restored = await serverFor(env);
  expect((await new Client(restored.url, withOldPassword.token).get('/profile')).status).toBe(401);
  expect((await logIn(restored, user.email)).status).toBe(401);
  expect((await logIn(restored, user.email, 'nickel wafer 77')).status).toBe(200);
});

test('a restore keeps a changed email, for signing in and in the profile', async () => {
  const { env, server, user, file } = await backedUpWhileRunning();
  const email = `corrected-${user.email}`;
  await user.post('/auth/change-email', { email, password: PASSWORD });
  await server.stop('SIGKILL');
  expect((await runCli(['restore', file], { env })).code).toBe(0);

  const restored = await serverFor(env);
  expect((await new Client(restored.url, user.token).get('/profile')).body.item.email).toBe(email);
  expect((await logIn(restored, user.email)).status).toBe(401);
  expect((await logIn(restored, email)).status).toBe(200);
});

test('a restore over an older copy revives no sign-in that the backup knows to be ended', async () => {
  const { env: lost, user, file: older } = await backedUpWhileRunning();
  await user.post('/auth/logout');
  const newer = `${older}.newer`;
  await runCli(['backup', newer], { env: lost });
  const env = await freshDatabase();
  copyFileSync(older, sqliteFileIn(env.DATA_DIR));
  await runCli(['restore', newer], { env });
  expect((await new Client((await serverFor(env)).url, user.token).get('/profile')).body.reason).toBe(
    'ended',
  );
});

test('a start with backups but no database is refused, and names the latest', async () => {
  const env = { DATA_DIR: tempFolder(), BACKUP_DIR: tempFolder() };
  const settings = readSettings(env, { DATA_DIR: '', WEB_DIR: '' });
  const { email } = await withDataFolder(env.DATA_DIR, seedAccount);
  for (const day of [0, 1])
    await withDataFolder(env.DATA_DIR, (db) => backUpIfDue(db, settings, new Date(day * DAY)));
  const newDisk = { ...env, DATA_DIR: tempFolder() };
  const latest = join(env.BACKUP_DIR, 'tracker-1970-01-02T00-00-00.000Z-daily.sqlite');
  await expect(processFor(newDisk)).rejects.toThrow(`Check DATA_DIR, run "restore ${latest}"`);
  await runCli(['restore', latest], { env: newDisk });
  expect((await logIn(await processFor(newDisk), email)).status).toBe(200);
});

test('a database that an older release is still serving is not migrated', async () => {
  const env = await freshDatabase();
  await loadFormat1(env);
  const older = new Sqlite(sqliteFileIn(env.DATA_DIR));
  older.pragma('journal_mode = WAL');
  const readEpochs = () => older.prepare('select epoch from accounts').all();
  const epochs = readEpochs();
  await expect(processFor(env)).rejects.toThrow('Stop the server first');
  expect(readEpochs()).toEqual(epochs);
  older.close();
  expect((await new Client((await processFor(env)).url).get('/health')).status).toBe(200);
});

test("a restore doesn't bring back a deleted account", async () => {
  const { env, server, user, file } = await backedUpWhileRunning();
  await user.post('/auth/delete-account', { password: PASSWORD });
  await server.stop();
  await runCli(['restore', file], { env });
  expect(readFileSync(sqliteFileIn(env.DATA_DIR)).includes(user.email)).toBe(false);
  const restored = await serverFor(env);
  expect((await logIn(restored, user.email)).status).toBe(401);
  expect((await new Client(restored.url, user.token).get('/profile')).body.reason).toBe('account_deleted');
});

test('backup refuses a database that is missing or empty', async () => {
  const env = await freshDatabase();
  const backUp = () => runCli(['backup', join(tempFolder(), 'backup.sqlite')], { env });
  const refusal = { code: 1, stderr: expect.stringContaining('Check DATA_DIR') };
  expect(await backUp()).toMatchObject(refusal);
  await serverFor(env);
  expect(await backUp()).toMatchObject(refusal);
});

test('a backup is made at start if one is due, and it can be restored', async () => {
  const env = { DATA_DIR: tempFolder(), BACKUP_DIR: tempFolder() };
  const { email } = await withDataFolder(env.DATA_DIR, seedAccount);
  for (let start = 0; start < 2; start++) await (await serverFor(env)).close();
  const name = 'tracker-2026-03-10T12-00-00.000Z-daily.sqlite';
  expect(readdirSync(env.BACKUP_DIR)).toEqual([name]);
  const elsewhere = await freshDatabase();
  await runCli(['restore', join(env.BACKUP_DIR, name)], { env: elsewhere });
  expect((await logIn(await serverFor(elsewhere), email)).status).toBe(200);
});

test('backups are daily, and a deleted account leaves them in time', async () => {
  const settings = readSettings({}, { DATA_DIR: tempFolder(), WEB_DIR: '' });
  const server = await serverFor({ DATA_DIR: settings.dataDir });
  await server.background.settled();
  expect(existsSync(settings.backupDir)).toBe(false);
  const user = await signUp(server);
  const upkeepAt = (day) => backUpIfDue(server.db, settings, new Date(day * DAY));
  const files = () =>
    readdirSync(settings.backupDir).map((name) => readFileSync(join(settings.backupDir, name)));
  await upkeepAt(0);
  writeFileSync(join(settings.backupDir, 'tracker-mine.sqlite'), "The host's own");
  await user.post('/auth/delete-account', { password: PASSWORD });
  for (let day = 0; day < BACKUP_DAYS; day += 0.5) await upkeepAt(day);
  expect(files().filter((file) => file.includes(user.email))).toHaveLength(1);
  await upkeepAt(BACKUP_DAYS);
  expect(files().map((file) => file.includes(user.email))).toEqual(times(BACKUP_DAYS + 1, () => false));
});

test('a migration is preceded by a backup, and waits if none can be made', async () => {
  const env = await freshDatabase();
  await loadFormat1(env);
  await expect(serverFor({ ...env, BACKUP_DIR: __filename })).rejects.toThrow('was not upgraded');
  await serverFor(env);
  const folder = join(env.DATA_DIR, 'backups');
  const name = readdirSync(folder).find((each) => each.includes('before-002'));
  const migrations = withSqlite(join(folder, name), {}, (sqlite) =>
    sqlite.prepare('select name from kysely_migration').pluck().all(),
  );
  expect(migrations).toEqual(['001-first-tables']);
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
