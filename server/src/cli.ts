#!/usr/bin/env node
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import envPaths from 'env-paths';

import { version } from '../../package.json';
import { HostError, reasonOf } from './faults';
import { readSettings } from './settings';
import { backup } from './subcommands/backup';
import { markRestored } from './subcommands/mark-restored';
import { moveToPostgres } from './subcommands/move-to-postgres';
import { restore } from './subcommands/restore';
import { serve } from './subcommands/serve';

const DEFAULTS = {
  DATA_DIR: envPaths('commission-tracker', { suffix: '' }).data,
  // The same from server/src and from the bundle in server/dist.
  WEB_DIR: join(__dirname, '../../mobile/dist'),
};

const HELP = `Usage: commission-tracker [COMMAND]

Commands:
  serve             Serve the API and the web app (the default)
  backup FILE       Copy the SQLite database to FILE; safe while the server runs
  restore FILE      Put a backup in place, and keep the database that it replaces
  mark-restored     After a restore by other means, such as pg_restore: end sign-ins, make devices reload
  move-to-postgres  Copy everything from SQLite to the empty database at DATABASE_URL

Options:
  --sign-out        With restore: end even the sign-ins that are known to be good
  -h, --help        Show this help
  -v, --version     Show the version

Settings, as environment variables:
  PORT, HOST        Where to listen (3000, 127.0.0.1)
  DATA_DIR          The SQLite database and the outbox (${DEFAULTS.DATA_DIR})
  BACKUP_DIR        SQLite's daily backups (DATA_DIR/backups)
  DATABASE_URL      A postgres:// address, to use PostgreSQL instead
  PUBLIC_URL        The address in reset links (from HOST and PORT)
  SMTP_URL          Where to send mail, over TLS unless on loopback (unset: it is written to the outbox)
  MAIL_FROM         The sender's address; needed with SMTP_URL
  REGISTRATION      open, closed, or the emails that may register (open)
  TRUST_PROXY       on, off, or the addresses of your proxies (one on this machine, if HOST is loopback)
  RATE_LIMITS       on, or off for benchmarks (on)
  WEB_DIR           The web build to serve (the one in this package)`;

async function run(): Promise<string[]> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      'sign-out': { type: 'boolean', default: false },
    },
  });
  if (values.help) return [HELP];
  if (values.version) return [version];

  const [command = 'serve', ...files] = positionals;
  const settings = readSettings(process.env, DEFAULTS);
  const [file] = files;
  if (file === undefined) {
    if (command === 'serve') return serve(settings);
    if (command === 'mark-restored') return markRestored(settings);
    if (command === 'move-to-postgres') return moveToPostgres(settings);
  } else if (files.length === 1) {
    if (command === 'backup') return backup(settings, file);
    if (command === 'restore') return restore(settings, file, { signOut: values['sign-out'] });
  }
  throw new HostError(
    `Expected serve, backup FILE, restore FILE, mark-restored or move-to-postgres, not "${positionals.join(' ')}". See --help`,
  );
}

run().then(
  (lines) => process.stdout.write(`${lines.join('\n')}\n`),
  (error: unknown) => {
    process.stderr.write(`commission-tracker: ${reasonOf(error)}\n`);
    process.exitCode = 1;
  },
);
