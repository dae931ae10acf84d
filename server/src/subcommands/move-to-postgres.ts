import { writeFileSync } from 'node:fs';

import { counted } from '@tracker/core/values/text';

import { movedMarkIn, PRIVATE_FILE, sqliteFileIn } from '../data-folder';
import { hasAccounts, openConfiguredDatabase, openDatabase, requireExistingFile } from '../database/open';
import { requireUnused } from '../database/sqlite-checks';
import type { Db, Tables } from '../database/tables';
import { HostError } from '../faults';
import type { Settings } from '../settings';

const BATCH = 500;

/** Copies every row as it is, so sign-ins, cursors and idempotency keys go on working. */
export async function moveToPostgres({ databaseUrl, ...settings }: Settings): Promise<string[]> {
  if (!databaseUrl) throw new HostError('Set DATABASE_URL to the empty PostgreSQL database to move to');
  const file = sqliteFileIn(settings.dataDir);
  await requireExistingFile(settings.dataDir);
  requireUnused(file);
  const sqlite = await openConfiguredDatabase(settings);
  let postgres: Db | undefined;
  try {
    postgres = await openDatabase('postgres', databaseUrl, requireEmpty);
    const rows = await postgres
      .transaction()
      .execute((target) => sqlite.transaction().execute((source) => copyTables(source, target)));
    writeFileSync(movedMarkIn(settings.dataDir), '', { mode: PRIVATE_FILE });
    return [
      `Moved ${counted(rows, 'row')} to PostgreSQL. Start the server with the same DATABASE_URL`,
      `Once PostgreSQL is backed up, delete ${file} and its backups in ${settings.backupDir}`,
    ];
  } finally {
    await postgres?.destroy();
    await sqlite.destroy();
  }
}

async function requireEmpty(db: Db): Promise<void> {
  if (await hasAccounts(db))
    throw new HostError('DATABASE_URL already holds accounts. Use an empty database');
}

async function copyTables(source: Db, target: Db): Promise<number> {
  const names = (await source.introspection.getTables()).map(({ name }) => name as keyof Tables);
  let count = 0;
  // Accounts first, since the other tables refer to them.
  for (const table of new Set(['accounts' as const, ...names])) {
    const batch: Tables[keyof Tables][] = [];
    const flush = (): Promise<unknown> => target.insertInto(table).values(batch.splice(0)).execute();
    for await (const row of source.selectFrom(table).selectAll().stream()) {
      count++;
      if (batch.push(row) === BATCH) await flush();
    }
    if (batch.length > 0) await flush();
  }
  return count;
}
