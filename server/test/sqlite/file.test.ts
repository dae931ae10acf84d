import { copyFileSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { sampleWork } from '@tracker/core/testing/sample-work';
import { sql } from 'kysely';

import { sqliteFileIn } from '../../src/data-folder';
import { emptyLog } from '../../src/database/sqlite';
import { Client } from '../../testing/client';
import { runHistory, seedAccount, withDataFolder } from '../../testing/seed';
import { runCli } from '../../testing/spawn-server';
import {
  create,
  DONE_JOB,
  freshDatabase,
  PASSWORD,
  processFor,
  serverFor,
  signUp,
  tempFolder,
} from '../fixtures';

test("a deleted account's words are gone from the file and its log", async () => {
  const env = { DATA_DIR: tempFolder(), BACKUP_DIR: tempFolder() };
  const history = sampleWork({ seed: 1, jobs: 500, months: 12, today: '2026-03-10' });
  const withAddress = ({ command, actedAt }) => ({
    command:
      command.type === 'job.create'
        ? { ...command, body: { ...command.body, address: 'Secret Lane' } }
        : command,
    actedAt,
  });
  const user = await withDataFolder(env.DATA_DIR, async (db) => {
    const [leaving, staying] = [await seedAccount(db), await seedAccount(db)];
    // In turns, so that the two accounts share the file's pages.
    await db.transaction().execute(async (transaction) => {
      for (const step of history) {
        await runHistory(transaction, leaving.profile.uid, [withAddress(step)]);
        await runHistory(transaction, staying.profile.uid, [step]);
      }
    });
    return leaving;
  });
  const server = await processFor(env);
  const countsInFiles = () => {
    const bytes = readdirSync(env.DATA_DIR).map((name) => readFileSync(join(env.DATA_DIR, name), 'latin1'));
    return ['Secret Lane', user.email].map((word) => bytes.join().split(word).length - 1);
  };
  const { size } = statSync(sqliteFileIn(env.DATA_DIR));
  expect(countsInFiles()).not.toContain(0);
  await new Client(server.url, user.token).post('/auth/delete-account', { password: PASSWORD });
  expect(countsInFiles()).toEqual([0, 0]);
  // Stray copies are too rare to meet every time. A file that has shrunk was rewritten without them.
  expect(statSync(sqliteFileIn(env.DATA_DIR)).size).toBeLessThan(size * 0.6);
});

test.each([
  ['a backup', (env, old) => runCli(['backup', old], { env })],
  ['a plain copy', (env, old) => copyFileSync(sqliteFileIn(env.DATA_DIR), old)],
])('%s beside a newer log is refused, and left as it was', async (_what, copy) => {
  const env = await freshDatabase();
  const [file, old] = [sqliteFileIn(env.DATA_DIR), join(tempFolder(), 'old.sqlite')];
  const { token } = await withDataFolder(env.DATA_DIR, seedAccount);
  await copy(env, old);
  const writeAndStop = async (signal) => {
    const server = await processFor(env);
    await create(new Client(server.url, token), '/jobs', DONE_JOB);
    await server.stop(signal);
  };
  await writeAndStop('SIGTERM');
  // A kill may land just as the upkeep has emptied the log.
  do await writeAndStop('SIGKILL');
  while (statSync(`${file}-wal`).size === 0);
  copyFileSync(old, file);
  await expect(processFor(env)).rejects.toThrow('tracker.sqlite-wal belongs to another copy');
  expect(readFileSync(file).equals(readFileSync(old))).toBe(true);
  rmSync(`${file}-wal`);
  expect(await new Client((await processFor(env)).url, token).list('jobs')).toEqual([]);
});

test('damage makes /health fail from when a request meets it, and stops the next start', async () => {
  const env = await freshDatabase();
  const server = await serverFor(env);
  const user = await signUp(server);
  await create(user, '/jobs', DONE_JOB);
  await server.background.settled();
  await emptyLog(server.db);
  const { rows } =
    await sql`select rootpage, page_size from sqlite_schema, pragma_page_size where name = 'records'`.execute(
      server.db,
    );
  const [{ rootpage, page_size }] = rows;
  const file = sqliteFileIn(env.DATA_DIR);
  writeFileSync(file, readFileSync(file).fill(0xff, (rootpage - 1) * page_size, rootpage * page_size));
  await sql`pragma shrink_memory`.execute(server.db);
  expect((await user.get('/jobs')).status).toBe(503);
  expect((await user.get('/health')).status).toBe(503);
  await server.close();
  await expect(processFor(env)).rejects.toThrow('tracker.sqlite is damaged');
});
