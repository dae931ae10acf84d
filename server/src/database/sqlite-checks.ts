import { closeSync, openSync, readSync, statSync } from 'node:fs';

import { codeOf, HostError } from '../faults';
import { isDamage } from './outage';
import { withSqlite } from './sqlite';

// Offsets in the header of SQLite's file format.
const HEADER = { size: 100, writeVersion: 18, userVersion: 60 };
const WAL_VERSION = 2;

type Flaw = 'damaged' | 'foreignLog';

function isEmpty(file: string): boolean {
  return !statSync(file, { throwIfNoEntry: false })?.size;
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

/** It only reads, since closing a connection that can write would copy a wrong log into the file. */
export function findFlaw(file: string): Flaw | undefined {
  const hasLog = !isEmpty(`${file}-wal`);
  if (isEmpty(file)) return hasLog ? 'foreignLog' : undefined;
  const ask = (pragma: string): unknown =>
    withSqlite(file, { readonly: true }, (sqlite) => sqlite.pragma(pragma, { simple: true }));
  try {
    if (hasLog && !fitsLog(file, Number(ask('user_version')))) return 'foreignLog';
    // Only the slower check compares the indexes with their tables, which a wrong log sets at odds.
    return ask(hasLog ? 'integrity_check(1)' : 'quick_check(1)') === 'ok' ? undefined : 'damaged';
  } catch (error) {
    if (isDamage(error)) return 'damaged';
    throw error;
  }
}

export function requireSoundFile(file: string): void {
  const flaw = findFlaw(file);
  if (!flaw) return;
  const log = `${file}-wal`;
  const cause = flaw === 'damaged' ? `${file} is damaged` : `${log} belongs to another copy of the database`;
  const advice = isEmpty(log) ? '' : `, or if you copied an older file in, move ${log} away`;
  throw new HostError(`${cause}. Put a backup in place with "restore FILE"${advice}`);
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
