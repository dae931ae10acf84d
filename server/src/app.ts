import type { AddressInfo } from 'node:net';

import compress from '@fastify/compress';
import { LIMITS } from '@tracker/core/values/limits';
import Fastify, { type FastifyServerOptions } from 'fastify';

import { HASH_COST, type HashCost } from './accounts/passwords';
import { Background } from './background';
import { pruneExpired } from './database/prune';
import type { Db } from './database/tables';
import type { Api } from './http/api';
import { answerBrokenHttp, answerError } from './http/errors';
import { addApiRoutes } from './http/routes';
import { addSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { createMailer } from './mail';
import type { Services } from './services';
import type { Settings } from './settings';
import { HOUR, MINUTE, type Clock } from './time';

export interface AppOptions {
  /** The app closes it when it closes. */
  db: Db;
  settings: Settings;
  logger: FastifyServerOptions['logger'];
  clock?: Clock;
  hashCost?: HashCost;
}

export interface App {
  fastify: Api;
  background: Background;
}

export async function createApp({
  db,
  settings,
  logger,
  clock = () => new Date(),
  hashCost = HASH_COST,
}: AppOptions): Promise<App> {
  const fastify: Api = Fastify({
    logger,
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: MINUTE,
    trustProxy: settings.trustProxy,
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerBrokenHttp,
  });
  const background = new Background(fastify.log);
  const services: Services = {
    db,
    settings,
    clock,
    hashCost,
    sendMail: createMailer(settings),
    publicUrl: () => settings.publicUrl ?? localUrl(fastify, settings),
    later: (what, task) => background.start(what, task),
  };

  fastify.setErrorHandler(answerError);
  pruneWhileListening(fastify, services);
  closeConnectionsOnShutdown(fastify);
  fastify.addHook('onClose', async () => {
    await background.settled();
    await db.destroy();
  });
  addSecurityHeaders(fastify, settings);
  await fastify.register(compress, { globalDecompression: false, threshold: 2_048 });
  await serveWebApp(fastify, settings.webDir);
  await fastify.register((api: Api) => addApiRoutes(api, services));
  await fastify.ready();
  return { fastify, background };
}

/** The address to open on this computer. */
export function localUrl({ server }: Api, { host, port }: Settings): string {
  const name = ['0.0.0.0', '::'].includes(host) ? 'localhost' : host.includes(':') ? `[${host}]` : host;
  return `http://${name}:${(server.address() as AddressInfo | null)?.port ?? port}`;
}

function pruneWhileListening(fastify: Api, { db, clock, later }: Services): void {
  const prune = (): void => later('prune expired rows', () => pruneExpired(db, clock().getTime()));
  let timer: NodeJS.Timeout | undefined;
  fastify.addHook('onListen', async () => {
    prune();
    timer = setInterval(prune, HOUR).unref();
  });
  fastify.addHook('preClose', async () => clearInterval(timer));
}

/** Node closes only the connections that are idle at that moment, and would wait out the others' keep-alive. */
function closeConnectionsOnShutdown(fastify: Api): void {
  let timer: NodeJS.Timeout | undefined;
  fastify.addHook('preClose', async () => {
    timer = setInterval(() => fastify.server.closeIdleConnections(), 100).unref();
  });
  fastify.addHook('onClose', async () => clearInterval(timer));
}
