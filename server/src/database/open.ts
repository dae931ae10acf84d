import { closeSync, openSync } from 'node:fs';

import { Kysely, Migrator } from 'kysely';

import { makePrivateFolder, PRIVATE_FILE, sqliteFileIn } from '../data-folder';
import { HostError, reasonOf } from '../faults';
import type { Settings } from '../settings';
import { migrationsFor, type Engine } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export async function openConfiguredDatabase({ databaseUrl, dataDir }: Settings): Promise<Db> {
  if (databaseUrl) return openDatabase('postgres', databaseUrl);
  makePrivateFolder(dataDir);
  const file = sqliteFileIn(dataDir);
  // SQLite would make it readable by all, and gives its journals the same mode.
  closeSync(openSync(file, 'a', PRIVATE_FILE));
  return openDatabase('sqlite', file);
}

/** Connects and brings the tables up to date. `location` is a file, `:memory:` or a PostgreSQL address. */
export async function openDatabase(engine: Engine, location: string): Promise<Db> {
  let db: Db | undefined;
  try {
    db = new Kysely<Tables>({ dialect: (engine === 'postgres' ? postgresDialect : sqliteDialect)(location) });
    await migrate(db, engine);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof HostError) throw error;
    throw new HostError(
      `Can't open ${engine === 'postgres' ? 'DATABASE_URL' : location}: ${reasonOf(error)}`,
    );
  }
}

async function migrate(db: Db, engine: Engine): Promise<void> {
  const provider = { getMigrations: async () => migrationsFor(engine) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(reasonOf(error))) {
    throw new HostError('This database comes from a newer release. Upgrade commission-tracker to use it');
  }
  throw error;
}
