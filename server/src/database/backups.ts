/** The backups of a SQLite database that the server makes by itself. */
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { fileTime, makePrivateFolder, sqliteFileIn } from '../data-folder';
import { HostError, reasonOf } from '../faults';
import type { Settings } from '../settings';
import { DAY, HOUR } from '../time';
import { copyDatabase } from './copy';
import type { Db } from './tables';

export const BACKUP_DAYS = 14;

// No other file in the folder is ever removed.
const NAME =
  /^tracker-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-([\d.]+Z)-(daily|before-[\w-]+)\.sqlite(\..+\.part(?:-journal)?)?$/;

interface Backup {
  file: string;
  label?: string;
  age: number;
  /** Left by a copy that was cut short. */
  isPartial: boolean;
}

function backupsIn(folder: string, now: Date): Backup[] {
  return (existsSync(folder) ? readdirSync(folder) : []).flatMap((name) => {
    const [, hour, minute, second, label, partial] = NAME.exec(name) ?? [];
    const age = now.getTime() - Date.parse(`${hour}:${minute}:${second}`);
    return age >= 0 ? { file: join(folder, name), label, age, isPartial: partial !== undefined } : [];
  });
}

export function latestBackup(folder: string, now: Date): string | undefined {
  const whole = backupsIn(folder, now).filter(({ isPartial }) => !isPartial);
  return whole.sort((a, b) => a.age - b.age)[0]?.file;
}

async function backUp({ dataDir, backupDir }: Settings, label: string, now: Date): Promise<void> {
  makePrivateFolder(backupDir, 'BACKUP_DIR');
  await copyDatabase(sqliteFileIn(dataDir), join(backupDir, `tracker-${fileTime(now)}-${label}.sqlite`));
}

function remove(backups: Backup[]): void {
  for (const { file } of backups) rmSync(file, { force: true });
}

async function hasBeenUsed(db: Db): Promise<boolean> {
  const deleted = db.selectFrom('deleted_accounts').select('id_digest as id');
  return (await db.selectFrom('accounts').select('id').unionAll(deleted).limit(1).execute()).length > 0;
}

/** Old backups go only once there is a fresh one. */
export async function backUpIfDue(db: Db, settings: Settings, now: Date): Promise<void> {
  // The empty database that follows a lost disk must not push out the backups of the real one.
  if (!existsSync(sqliteFileIn(settings.dataDir)) || !(await hasBeenUsed(db))) return;
  const backups = backupsIn(settings.backupDir, now);
  remove(backups.filter(({ age, isPartial }) => isPartial && age >= HOUR));
  if (!backups.some(({ age, isPartial }) => age < DAY && !isPartial)) await backUp(settings, 'daily', now);
  remove(backups.filter(({ age }) => age >= BACKUP_DAYS * DAY));
}

export async function backUpBeforeMigration(settings: Settings, migration: string, now: Date): Promise<void> {
  const label = `before-${migration}`;
  try {
    const earlierTries = backupsIn(settings.backupDir, now).filter((backup) => backup.label === label);
    await backUp(settings, label, now);
    // A service manager repeats a start that fails, which must not fill the disk.
    remove(earlierTries.filter(({ isPartial }) => !isPartial));
  } catch (error) {
    throw new HostError(`Can't back up to BACKUP_DIR, so the database was not upgraded: ${reasonOf(error)}`);
  }
}
