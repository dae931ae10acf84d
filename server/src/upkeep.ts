import { eraseDeletedAccounts } from './accounts/deletion';
import { retryResetMails } from './accounts/reset-mail';
import { backUpIfDue } from './database/backups';
import { pruneExpired, pruneStamps, STAMPS_KEPT } from './database/prune';
import type { Api } from './http/api';
import { pruneOutbox } from './mail';
import type { Services } from './services';
import { HOUR, SECOND } from './time';

const MAIL_CHECK = 10 * SECOND;

/** One step's failure doesn't stop the next. */
async function runUpkeep(services: Services): Promise<void> {
  const { db, settings, clock, background } = services;
  if (!settings.databaseUrl) await background.start('back up', () => backUpIfDue(db, settings, clock()));
  await background.start('prune expired rows', () =>
    pruneExpired(db, clock().getTime(), background.stopping),
  );
  await background.start('prune old stamps', () => pruneStamps(db, STAMPS_KEPT, background.stopping));
  await background.start('prune the outbox', () => pruneOutbox(settings.dataDir, clock().getTime()));
  await background.start('erase deleted accounts', () => eraseDeletedAccounts(services));
}

function repeatWhileListening(fastify: Api, interval: number, task: () => Promise<unknown>): void {
  let timer: NodeJS.Timeout | undefined;
  fastify.addHook('onListen', async () => {
    void task();
    timer = setInterval(() => void task(), interval).unref();
  });
  fastify.addHook('preClose', async () => clearInterval(timer));
}

export function scheduleUpkeep(fastify: Api, services: Services): void {
  repeatWhileListening(fastify, HOUR, () => runUpkeep(services));
  repeatWhileListening(fastify, MAIL_CHECK, () =>
    services.background.start('look for unsent mail', () => retryResetMails(services)),
  );
}
