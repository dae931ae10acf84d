import { PostgresDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

export function postgresDialect(connectionString: string): Dialect {
  const parsers = new TypeOverrides();
  // Counters and times stay far below 2^53.
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: 5_000,
    keepAlive: true,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would also end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
