import { closeSync, existsSync, openSync, readSync, statSync } from 'node:fs';

import { codeOf, HostError, reasonOf } from '../faults';
import { isDamage } from './outage';
import { withSqlite } from './sqlite';

// Offsets in the header of SQLite's file format.
const HEADER = { size: 100, writeVersion: 18, userVersion: 60 };
const WAL_VERSION = 2;

export function isEmpty(file: string): boolean {
  return !statSync(file, { throwIfNoEntry: false })?.size;
}

/** Zero if the file or the table is missing. */
export function countRows(file: string, table: 'accounts' | 'kysely_migration'): number {
  if (!existsSync(file)) return 0;
  return withSqlite(file, { readonly: true }, (sqlite) =>
    sqlite.prepare('select 1 from sqlite_schema where name = ?').get(table)
      ? Number(sqlite.prepare(`select count(*) from ${table}`).pluck().get())
      : 0,
  );
}

/** Compares the count that `emptyLog` keeps with the file's own, which SQLite would read through the log. */
function fitsLog(file: string, countInLog: number): boolean {
  const header = Buffer.alloc(HEADER.size);
  const descriptor = openSync(file, 'r');
  readSync(descriptor, header);
  closeSync(descriptor);
  return (
    header[HEADER.writeVersion] === WAL_VERSION && header.readInt32BE(HEADER.userVersion) >= countInLog - 1
  );
}

/** What is wrong and what to do. It only reads: a connection that can write would copy a wrong log into the file. */
export function findFlaw(file: string): string | undefined {
  const log = `${file}-wal`;
  const hasLog = !isEmpty(log);
  const orMoveLog = hasLog ? `, or if you copied an older file in, move ${log} away` : '';
  const advice = `Put a backup in place with "restore FILE"${orMoveLog}`;
  const damaged = `${file} is damaged. ${advice}`;
  const foreignLog = `${log} belongs to another copy of the database. ${advice}`;
  if (isEmpty(file)) return hasLog ? foreignLog : undefined;
  const ask = (pragma: string): unknown =>
    withSqlite(file, { readonly: true }, (sqlite) => sqlite.pragma(pragma, { simple: true }));
  try {
    if (hasLog && !fitsLog(file, Number(ask('user_version')))) return foreignLog;
    // Only the slower check compares the indexes with their tables, which a wrong log sets at odds.
    return ask(hasLog ? 'integrity_check(1)' : 'quick_check(1)') === 'ok' ? undefined : damaged;
  } catch (error) {
    return isDamage(error) ? damaged : `Can't open ${file}: ${reasonOf(error)}`;
  }
}

export function requireSoundFile(file: string): void {
  const flaw = findFlaw(file);
  if (flaw) throw new HostError(flaw);
}

export function requireUnused(file: string): void {
  try {
    withSqlite(file, { timeout: 0 }, (sqlite) =>
      sqlite.exec('pragma locking_mode = exclusive; begin exclusive; commit'),
    );
  } catch (error) {
    // Any other error means that it is missing or damaged, which is the usual reason for a restore.
    if (codeOf(error) === 'SQLITE_BUSY') throw new HostError('The database is in use. Stop the server first');
  }
}
