import { DAY } from '../time';
import type { Db } from './tables';

const IDEMPOTENCY_KEY_LIFE = 180 * DAY;

export async function pruneExpired(db: Db, now: number): Promise<void> {
  for (const table of ['tokens', 'ended_tokens', 'reset_links', 'throttles'] as const) {
    await db.deleteFrom(table).where('expires_at', '<=', now).execute();
  }
  await db
    .deleteFrom('idempotency_keys')
    .where('created_at', '<=', now - IDEMPOTENCY_KEY_LIFE)
    .execute();
}
