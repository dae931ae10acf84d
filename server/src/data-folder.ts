import { chmodSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { HostError, reasonOf } from './faults';

export const PRIVATE_FILE = 0o600;
const PRIVATE_FOLDER = 0o700;

export function sqliteFileIn(dataDir: string): string {
  return join(dataDir, 'tracker.sqlite');
}

export function outboxIn(dataDir: string): string {
  return join(dataDir, 'outbox');
}

/** An empty file, which says that the SQLite database beside it is out of date. */
export function movedMarkIn(dataDir: string): string {
  return join(dataDir, 'moved-to-postgres');
}

export function requireNotMoved(dataDir: string): void {
  if (!existsSync(movedMarkIn(dataDir))) return;
  throw new HostError(
    `${sqliteFileIn(dataDir)} was moved to PostgreSQL. Serve with that DATABASE_URL, or go back with "restore FILE"`,
  );
}

/** As part of a file's name, where Windows allows no colon. */
export function fileTime(time: Date): string {
  return time.toISOString().replaceAll(':', '-');
}

export function makePrivateFolder(folder: string, setting: string = 'DATA_DIR'): void {
  try {
    mkdirSync(folder, { recursive: true, mode: PRIVATE_FOLDER });
    // A folder that holds other things, such as /tmp, isn't ours to close. Our files in it are private anyway.
    if (readdirSync(folder).length === 0) chmodSync(folder, PRIVATE_FOLDER);
  } catch (error) {
    throw new HostError(
      `Can't use ${folder} for data (${reasonOf(error)}). Set ${setting} to another folder`,
    );
  }
}
