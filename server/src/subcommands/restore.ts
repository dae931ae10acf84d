import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { makePrivateFolder, sqliteFileIn } from '../data-folder';
import { openDatabase } from '../database/open';
import type { Db } from '../database/tables';
import { codeOf, HostError, reasonOf } from '../faults';
import type { Settings } from '../settings';
import { copyDatabase } from './backup';
import { beginNewHistory, type RestoreOptions } from './mark-restored';

const SQLITE_SUFFIXES = ['-wal', '-shm', ''];

/** Everything is done on a copy, which takes the database's place only at the end. */
export async function restore(
  { databaseUrl, dataDir }: Settings,
  file: string,
  options: RestoreOptions,
): Promise<string[]> {
  if (databaseUrl)
    throw new HostError('restore is for SQLite. With PostgreSQL, use pg_restore and then mark-restored');
  makePrivateFolder(dataDir);
  const current = sqliteFileIn(dataDir);
  const staged = join(dataDir, `restoring-${randomUUID()}.sqlite`);
  const report = [`Restored from ${resolve(file)}`];
  try {
    stageBackup(file, staged);
    requireUnused(current);
    const db = await openDatabase('sqlite', staged);
    try {
      if (!(await carryOverCredentials(db, current)))
        report.push('Passwords and sign-ins are those of the backup');
      await beginNewHistory(db, options);
    } finally {
      await db.destroy();
    }
    if (existsSync(current)) {
      const kept = join(dataDir, `replaced-${new Date().toISOString().replaceAll(':', '-')}.sqlite`);
      for (const suffix of SQLITE_SUFFIXES)
        if (existsSync(current + suffix)) renameSync(current + suffix, kept + suffix);
      report.push(`The database that it replaces is kept as ${kept}`);
    }
    // SQLite would replay a journal left by a deleted database into the restored one.
    removeDatabase(current);
    renameSync(staged, current);
  } finally {
    removeDatabase(staged);
  }
  return report;
}

function removeDatabase(file: string): void {
  for (const suffix of SQLITE_SUFFIXES) rmSync(file + suffix, { force: true });
}

/** Copying reads every page, so a damaged backup fails here. */
function stageBackup(file: string, staged: string): void {
  if (!existsSync(file)) throw new HostError(`There is no backup at ${file}`);
  try {
    copyDatabase(file, staged);
    withSqlite(staged, (sqlite) => sqlite.prepare('select 1 from accounts, kysely_migration'));
  } catch (error) {
    throw new HostError(`${file} is not a usable backup: ${reasonOf(error)}`);
  }
}

function requireUnused(file: string): void {
  if (!existsSync(file)) return;
  try {
    withSqlite(file, (sqlite) => sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit'));
  } catch (error) {
    // Any other error means that it is damaged, which is the usual reason for a restore.
    if (codeOf(error) === 'SQLITE_BUSY')
      throw new HostError('The database is in use. Stop the server, then restore');
  }
}

function withSqlite(file: string, use: (sqlite: Sqlite.Database) => void): void {
  const sqlite = new Sqlite(file, { fileMustExist: true, timeout: 0 });
  try {
    use(sqlite);
  } finally {
    sqlite.close();
  }
}

/**
 * A restore takes back records, not passwords: devices stay signed in, and a sign-in that was ended
 * stays ended. False if the replaced database is missing or can't be read.
 */
async function carryOverCredentials(db: Db, replaced: string): Promise<boolean> {
  if (!existsSync(replaced)) return false;
  try {
    await sql`attach database ${replaced} as replaced`.execute(db);
    await db.transaction().execute(async (transaction) => {
      await sql`update main.accounts set password_hash = newer.password_hash
        from replaced.accounts as newer where newer.id = accounts.id`.execute(transaction);
      await sql`delete from main.tokens where account_id in (select id from replaced.accounts)`.execute(
        transaction,
      );
      await sql`insert into main.tokens
        select * from replaced.tokens where account_id in (select id from main.accounts)`.execute(
        transaction,
      );
    });
    return true;
  } catch {
    return false;
  }
}
