import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { outboxIn } from '../src/data-folder';

/** The mails written so far, oldest first. A mail follows its request's reply by a moment. */
export function readOutbox(dataDir: string): string[] {
  const outbox = outboxIn(dataDir);
  const names = existsSync(outbox) ? readdirSync(outbox).filter((name) => name.endsWith('.eml')) : [];
  return names.sort().map((name) => readFileSync(join(outbox, name), 'utf8'));
}

export function resetTokenIn(mail: string): string {
  const [, token] = /\/reset-password\?token=([\w-]+)/.exec(mail) ?? [];
  if (!token) throw new Error('The mail holds no reset link');
  return token;
}
