import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createApp, type App, type AppOptions } from '../src/app';
import { openConfiguredDatabase, openDatabase } from '../src/database/open';
import type { Db } from '../src/database/tables';
import { readSettings } from '../src/settings';
import { removeFolder } from './temp-folder';

export interface TestServerOptions extends Partial<Omit<AppOptions, 'settings'>> {
  /** The server's settings. With DATA_DIR or DATABASE_URL it uses that database, otherwise one in memory. */
  env?: Record<string, string>;
}

export interface TestServer extends App {
  db: Db;
  dataDir: string;
  /** Only for real HTTP: `fastify.inject` needs no port. Gives the address. */
  listen: () => Promise<string>;
  close: () => Promise<void>;
}

const CHEAPEST_HASH = { memoryCost: 8, timeCost: 1 };

/** The real server in this process, with no rate limits, no log and a cheap password hash. */
export async function startTestServer({
  env = {},
  logger = false,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  // Made only if a mail is written.
  const scratch = join(tmpdir(), `commission-tracker-${randomUUID()}`);
  const settings = readSettings({ RATE_LIMITS: 'off', ...env }, { DATA_DIR: scratch, WEB_DIR: scratch });
  const db =
    options.db ??
    (await (env.DATA_DIR || env.DATABASE_URL
      ? openConfiguredDatabase(settings)
      : openDatabase('sqlite', ':memory:')));
  const app = await createApp({ db, settings, logger, hashCost: CHEAPEST_HASH, ...options });
  return {
    ...app,
    db,
    dataDir: settings.dataDir,
    listen: () => app.fastify.listen({ host: '127.0.0.1', port: 0 }),
    close: () => app.fastify.close().then(() => removeFolder(scratch)),
  };
}
