import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';

import { SECOND } from '../time';
import type { Db } from './tables';

const MOST_CACHED_STATEMENTS = 200;
const LOCK_WAIT = 5 * SECOND;

/** Takes the write lock up front, where SQLite waits for it. Upgrading a read lock would fail at once. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** SQLite does roll schema changes back. Saying so makes Kysely migrate in a transaction. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Kysely prepares each query anew, which costs more than running it. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => void sqlite.close(),
    get inTransaction(): boolean {
      return sqlite.inTransaction;
    },
    prepare(text: string): Sqlite.Statement {
      const statement = statements.get(text) ?? sqlite.prepare(text);
      if (statements.size >= MOST_CACHED_STATEMENTS) statements.clear();
      statements.set(text, statement);
      return statement;
    },
  };
}

export function sqliteDialect(file: string): Dialect {
  const sqlite = new Sqlite(file, { timeout: LOCK_WAIT });
  try {
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    sqlite.pragma('secure_delete = ON');
    // In pages: 32 MB. Busy pages are then copied to the database once, not many times over.
    sqlite.pragma('wal_autocheckpoint = 8000');
  } catch (error) {
    sqlite.close();
    throw error;
  }
  const config = { database: withStatementCache(sqlite) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}

/**
 * Moves the `-wal` file's pages into the database and empties it. False if a reader, such as a backup, needs them.
 * Nothing in SQLite ties a log to its database, so the new log opens with a count that is one above the file's.
 */
export function emptyLog(db: Db): Promise<boolean> {
  return db.connection().execute(async (connection) => {
    const pragma = async (text: string): Promise<Record<string, number | undefined>> =>
      (await sql<Record<string, number>>`pragma ${sql.raw(text)}`.execute(connection)).rows[0] ?? {};
    const { user_version: count = 0 } = await pragma('user_version');
    // Waiting for the reader would hold up every request.
    await pragma('busy_timeout = 0');
    const { busy } = await pragma('wal_checkpoint(truncate)').finally(() =>
      pragma(`busy_timeout = ${LOCK_WAIT}`),
    );
    if (!busy) await pragma(`user_version = ${count + 1}`);
    return !busy;
  });
}

export async function bytesInUse(db: Db): Promise<number> {
  const { rows } = await sql<{ bytes: number }>`select (page_count - freelist_count) * page_size as bytes
    from pragma_page_count, pragma_freelist_count, pragma_page_size`.execute(db);
  return rows[0]?.bytes ?? 0;
}

export function withSqlite<T>(file: string, options: Sqlite.Options, use: (sqlite: Sqlite.Database) => T): T {
  const sqlite = new Sqlite(file, { fileMustExist: true, ...options });
  try {
    return use(sqlite);
  } finally {
    sqlite.close();
  }
}
