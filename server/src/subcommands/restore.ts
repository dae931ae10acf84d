import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { sql } from 'kysely';

import { fileTime, makePrivateFolder, sqliteFileIn } from '../data-folder';
import { copyDatabase } from '../database/copy';
import { openDatabase } from '../database/open';
import { withSqlite } from '../database/sqlite';
import { findFlaw, requireUnused } from '../database/sqlite-checks';
import type { Db } from '../database/tables';
import { digestOf } from '../digest';
import { HostError, reasonOf } from '../faults';
import type { Settings } from '../settings';
import { beginNewHistory, SIGNED_OUT, type RestoreOptions } from './mark-restored';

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
    await stageBackup(file, staged);
    const isSound = existsSync(current) && !findFlaw(current);
    requireUnused(current);
    const db = await openDatabase('sqlite', staged);
    try {
      const isCarriedOver = isSound && (await carryOverAccounts(db, current));
      if (!isCarriedOver) report.push('Passwords are those of the backup');
      const signOut = options.signOut || !isCarriedOver;
      if (signOut) report.push(SIGNED_OUT);
      await beginNewHistory(db, { signOut });
    } finally {
      await db.destroy();
    }
    if (existsSync(current)) {
      const kept = join(dataDir, `replaced-${fileTime(new Date())}.sqlite`);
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
async function stageBackup(file: string, staged: string): Promise<void> {
  if (!existsSync(file)) throw new HostError(`There is no backup at ${file}`);
  try {
    await copyDatabase(file, staged);
    withSqlite(staged, {}, (sqlite) => sqlite.prepare('select 1 from accounts, kysely_migration'));
  } catch (error) {
    throw new HostError(`${file} is not a usable backup: ${reasonOf(error)}`);
  }
}

/**
 * A restore takes back records, not passwords or deletions: devices stay signed in, a sign-in that was ended
 * stays ended, and a deleted account stays deleted. False if the replaced database has no tables.
 */
async function carryOverAccounts(db: Db, replaced: string): Promise<boolean> {
  await sql`attach database ${replaced} as replaced`.execute(db);
  const { rows } = await sql<{ name: string }>`select name from replaced.sqlite_schema`.execute(db);
  const has = (table: string): boolean => rows.some(({ name }) => name === table);
  if (!has('accounts')) return false;
  const steps = [
    sql`update main.accounts set password_hash = newer.password_hash
      from replaced.accounts as newer where newer.id = accounts.id`,
    // Also those of an account that the replaced database lacks, since nothing vouches for them.
    sql`delete from main.tokens`,
    sql`insert into main.tokens select * from replaced.tokens where account_id in (select id from main.accounts)`,
    // Release 1.0.0 had neither table.
    ...['ended_tokens', 'deleted_accounts']
      .filter(has)
      .map(
        (name) =>
          sql`insert or replace into ${sql.id('main', name)} select * from ${sql.id('replaced', name)}`,
      ),
  ];
  for (const step of steps) await step.execute(db);
  await dropDeletedAccounts(db);
  return true;
}

/** An account that is merely missing stays: the replaced database may be the empty one that followed a loss. */
async function dropDeletedAccounts(db: Db): Promise<void> {
  const deletions = await db.selectFrom('deleted_accounts').selectAll().execute();
  const digests = new Set(deletions.map(({ id_digest }) => id_digest));
  for (const { id } of await db.selectFrom('accounts').select('id').execute()) {
    if (digests.has(digestOf(id))) await db.deleteFrom('accounts').where('id', '=', id).execute();
  }
  // Leaves no trace of them in the file.
  await sql`vacuum`.execute(db);
}
