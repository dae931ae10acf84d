import { randomUUID } from 'node:crypto';
import { existsSync, renameSync, rmSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { counted } from '@tracker/core/values/text';
import { sql } from 'kysely';

import { fileTime, makePrivateFolder, movedMarkIn, sqliteFileIn } from '../data-folder';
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
  const report = [`Restored ${current} from ${resolve(file)}`];
  try {
    await stageBackup(file, staged);
    const isReliable = existsSync(current) && !existsSync(movedMarkIn(dataDir)) && !findFlaw(current);
    requireUnused(current);
    const db = await openDatabase('sqlite', staged);
    try {
      const carriedOver = isReliable ? await carryOverAccounts(db, current) : 0;
      const others = (await db.selectFrom('accounts').select('id').execute()).length - carriedOver;
      if (others > 0)
        report.push(
          `Passwords are those of the backup for ${counted(others, 'account')}, which must sign in again`,
        );
      const signOut = options.signOut || carriedOver === 0;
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
    rmSync(movedMarkIn(dataDir), { force: true });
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
  if (statSync(file).isDirectory()) throw new HostError(`${file} is a folder. Name one of the backups in it`);
  try {
    await copyDatabase(file, staged);
    withSqlite(staged, {}, (sqlite) => sqlite.prepare('select 1 from accounts, kysely_migration'));
  } catch (error) {
    throw new HostError(`${file} is not a usable backup: ${reasonOf(error)}`);
  }
}

/**
 * A restore takes back records, not passwords, emails or deletions: devices stay signed in, an ended sign-in
 * stays ended, and a deleted account stays deleted. Gives the number of accounts that were carried over.
 */
async function carryOverAccounts(db: Db, replaced: string): Promise<number> {
  await sql`attach database ${replaced} as replaced`.execute(db);
  const columnsOf = async (table: string): Promise<string[]> => {
    const query = sql<{ name: string }>`select name from pragma_table_info(${table}, 'replaced')`;
    return (await query.execute(db)).rows.map(({ name }) => name);
  };
  const columns = await columnsOf('accounts');
  if (columns.length === 0) return 0;
  // Release 1.0.0 had neither this column nor these tables.
  const changedAt = columns.includes('password_changed_at') ? sql`theirs.password_changed_at` : sql`0`;
  for (const table of ['ended_tokens', 'deleted_accounts']) {
    const copy = sql`insert or replace into ${sql.id('main', table)} select * from ${sql.id('replaced', table)}`;
    if ((await columnsOf(table)).length > 0) await copy.execute(db);
  }
  await dropDeletedAccounts(db);

  // The replaced database may be the older of the two, as after restoring the wrong backup.
  const { numAffectedRows } = await sql`update main.accounts
    set password_hash = theirs.password_hash, password_changed_at = ${changedAt}
    from replaced.accounts as theirs
    where theirs.id = accounts.id and ${changedAt} >= accounts.password_changed_at`.execute(db);
  await sql`update or ignore main.accounts
    set email = theirs.email, profile = json_set(accounts.profile, '$.email', theirs.email)
    from replaced.accounts as theirs
    where theirs.id = accounts.id and ${changedAt} >= accounts.password_changed_at`.execute(db);
  // The other accounts' sign-ins go too, since nothing vouches for them.
  await sql`delete from main.tokens`.execute(db);
  await sql`insert into main.tokens select * from replaced.tokens
    where account_id in (select id from main.accounts join replaced.accounts as theirs using (id, password_hash))
      and digest not in (select digest from main.ended_tokens)`.execute(db);
  return Number(numAffectedRows);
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
