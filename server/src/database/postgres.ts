import { PostgresDialect, type Dialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';

import { SECOND } from '../time';

/** So that a frozen process holds up only the account that it was writing, and a mute database nobody. */
export const REQUEST_TIMEOUTS: PoolConfig = {
  lock_timeout: 3 * SECOND,
  statement_timeout: 5 * SECOND,
  idle_in_transaction_session_timeout: 10 * SECOND,
  query_timeout: 6 * SECOND,
  // Only in this mode does pg close a connection whose query timed out, rather than hand it out again.
  pipeline: true,
};

export function postgresDialect(connectionString: string, timeouts: PoolConfig = {}): Dialect {
  const parsers = new TypeOverrides();
  // Counters and times stay far below 2^53.
  parsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: parsers,
    connectionTimeoutMillis: 5 * SECOND,
    keepAlive: true,
    ...timeouts,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would also end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
