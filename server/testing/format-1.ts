import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Client } from 'pg';

import { sqliteFileIn } from '../src/data-folder';

const FOLDER = join(__dirname, '../../fixtures/format-1');
const DUMPED_AT = Date.parse('2026-03-10T12:00:00Z');

/** Fills an empty database with release 1.0.0's. Its tokens and keys are as fresh at `now` as when it was dumped. */
export async function loadFormat1(
  { DATA_DIR, DATABASE_URL }: { DATA_DIR: string; DATABASE_URL?: string },
  now: number = DUMPED_AT,
): Promise<void> {
  const age = now - DUMPED_AT;
  const script = `${readFileSync(join(FOLDER, DATABASE_URL ? 'postgres.sql' : 'sqlite.sql'), 'utf8')}
    update tokens set signed_in_at = signed_in_at + ${age}, expires_at = expires_at + ${age};
    update idempotency_keys set created_at = created_at + ${age};`;
  if (DATABASE_URL) {
    const client = new Client(DATABASE_URL);
    await client.connect();
    await client.query(script).finally(() => client.end());
  } else {
    new Sqlite(sqliteFileIn(DATA_DIR)).exec(script).close();
  }
}
