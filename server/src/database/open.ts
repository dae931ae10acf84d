import { closeSync, existsSync, openSync } from 'node:fs';

import { Kysely, Migrator } from 'kysely';

import { makePrivateFolder, PRIVATE_FILE, requireNotMoved, sqliteFileIn } from '../data-folder';
import { HostError, reasonOf } from '../faults';
import type { Settings } from '../settings';
import { backUpBeforeMigration } from './backups';
import { migrationsFor, type Engine } from './migrations';
import { postgresDialect, REQUEST_TIMEOUTS } from './postgres';
import { sqliteDialect, withSqlite } from './sqlite';
import { countRows, requireSoundFile, requireUnused } from './sqlite-checks';
import type { Db, Tables } from './tables';

/** The database for serving requests, which is created if there is none. */
export async function openConfiguredDatabase(settings: Settings): Promise<Db> {
  const { databaseUrl, dataDir } = settings;
  if (databaseUrl) {
    // A migration may take far longer than a request is allowed to.
    await (await openDatabase('postgres', databaseUrl)).destroy();
    return new Kysely<Tables>({ dialect: postgresDialect(databaseUrl, REQUEST_TIMEOUTS) });
  }
  makePrivateFolder(dataDir);
  const file = sqliteFileIn(dataDir);
  // SQLite would make it readable by all, and gives its journals the same mode.
  if (!existsSync(file)) closeSync(openSync(file, 'a', PRIVATE_FILE));
  await prepareUpgrade(file, settings);
  return openDatabase('sqlite', file);
}

/** For a command that would do nothing, and seem to succeed, on the empty database of a mistyped setting. */
export async function openExistingDatabase(settings: Settings): Promise<Db> {
  if (settings.databaseUrl) {
    return openDatabase('postgres', settings.databaseUrl, async (db) => {
      if (!(await hasAccounts(db))) throw noAccounts('DATABASE_URL');
    });
  }
  await requireExistingFile(settings.dataDir);
  return openConfiguredDatabase(settings);
}

export async function requireExistingFile(dataDir: string): Promise<void> {
  requireNotMoved(dataDir);
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file)) throw new HostError(`There is no database at ${file}. Check DATA_DIR`);
  requireSoundFile(file);
  if (countRows(file, 'accounts') === 0) throw noAccounts('DATA_DIR');
}

export async function hasAccounts(db: Db): Promise<boolean> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'accounts')) return false;
  return (await db.selectFrom('accounts').select('id').limit(1).execute()).length > 0;
}

function noAccounts(setting: string): HostError {
  return new HostError(`That database holds no accounts. Check ${setting}`);
}

/** Connects and brings the tables up to date. `location` is a file, `:memory:` or a PostgreSQL address. */
export async function openDatabase(
  engine: Engine,
  location: string,
  beforeMigrating?: (db: Db) => Promise<void>,
): Promise<Db> {
  let db: Db | undefined;
  try {
    db = new Kysely<Tables>({ dialect: (engine === 'postgres' ? postgresDialect : sqliteDialect)(location) });
    await beforeMigrating?.(db);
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

async function prepareUpgrade(file: string, settings: Settings): Promise<void> {
  const applied = countRows(file, 'kysely_migration');
  const next = Object.keys(migrationsFor('sqlite'))[applied];
  if (applied === 0 || !next) return;
  // An older release that is still serving would fail on the changed tables.
  requireUnused(file);
  await backUpBeforeMigration(settings, next, new Date());
  // Release 1.0.0 left what it deleted in the file's free space.
  withSqlite(file, {}, (sqlite) => sqlite.exec('vacuum'));
}

async function migrate(db: Db, engine: Engine): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrationsFor(engine) } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  if (/previously executed migration .* is missing/.test(reasonOf(error))) {
    throw new HostError('This database comes from a newer release. Upgrade commission-tracker to use it');
  }
  throw error;
}
