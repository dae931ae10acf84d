import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';

import Sqlite from 'better-sqlite3';

import { PRIVATE_FILE, sqliteFileIn } from '../data-folder';
import { HostError, reasonOf } from '../faults';
import type { Settings } from '../settings';

export function backup({ databaseUrl, dataDir }: Settings, file: string): string[] {
  if (databaseUrl) throw new HostError('backup is for SQLite. With PostgreSQL, use pg_dump');
  const source = sqliteFileIn(dataDir);
  if (!existsSync(source)) throw new HostError(`There is no database at ${source}. Check DATA_DIR`);
  if (existsSync(file)) throw new HostError(`${file} already exists. Choose a new name for the backup`);
  try {
    copyDatabase(source, file);
  } catch (error) {
    throw new HostError(`Can't back up to ${file}: ${reasonOf(error)}`);
  }
  return [`Backed up to ${resolve(file)}`];
}

/** Copies one consistent snapshot while others go on writing. `target` appears whole or not at all. */
export function copyDatabase(source: string, target: string): void {
  const partial = `${target}.${randomUUID()}.part`;
  const sqlite = new Sqlite(source, { readonly: true, fileMustExist: true });
  try {
    const descriptor = openSync(partial, 'wx', PRIVATE_FILE);
    try {
      sqlite.prepare('vacuum into ?').run(partial);
      fsyncSync(descriptor);
    } finally {
      closeSync(descriptor);
    }
    renameSync(partial, target);
  } finally {
    sqlite.close();
    rmSync(partial, { force: true });
  }
}
