import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { outboxIn } from '../src/data-folder';

/** The mails written so far, oldest first. A mail follows its request's reply by a moment. */
export function readOutbox(dataDir: string): string[] {
  const outbox = outboxIn(dataDir);
  const names = existsSync(outbox) ? readdirSync(outbox).filter((name) => name.endsWith('.eml')) : [];
  return names.sort().map((name) => readFileSync(join(outbox, name), 'utf8'));
}
