import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { sqliteFileIn } from '../data-folder';
import { copyDatabase } from '../database/copy';
import { requireExistingFile } from '../database/open';
import { HostError, reasonOf } from '../faults';
import type { Settings } from '../settings';

export async function backup({ databaseUrl, dataDir }: Settings, file: string): Promise<string[]> {
  if (databaseUrl) throw new HostError('backup is for SQLite. With PostgreSQL, use pg_dump');
  await requireExistingFile(dataDir);
  if (existsSync(file)) throw new HostError(`${file} already exists. Choose a new name for the backup`);
  try {
    await copyDatabase(sqliteFileIn(dataDir), file);
  } catch (error) {
    throw new HostError(`Can't back up to ${file}: ${reasonOf(error)}`);
  }
  return [`Backed up to ${resolve(file)}`];
}
