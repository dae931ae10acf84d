import type { AddressInfo } from 'node:net';

import compress from '@fastify/compress';
import { LIMITS } from '@tracker/core/values/limits';
import Fastify, { type FastifyServerOptions } from 'fastify';

import { HASH_COST, type HashCost } from './accounts/passwords';
import { Background } from './background';
import type { Db } from './database/tables';
import { Health } from './health';
import type { Api } from './http/api';
import { answerBrokenHttp, answerError } from './http/errors';
import { addApiRoutes } from './http/routes';
import { addSecurityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';
import { WORK_PER_MINUTE, WorkLimit } from './ledger/work-limit';
import { createMailer } from './mail';
import type { Services } from './services';
import type { Settings } from './settings';
import { MINUTE, SECOND, type Clock } from './time';
import { scheduleUpkeep } from './upkeep';

const STALL_TIME = 30 * SECOND;

export interface AppOptions {
  /** The app closes it when it closes. */
  db: Db;
  settings: Settings;
  logger: FastifyServerOptions['logger'];
  clock?: Clock;
  hashCost?: HashCost;
  workPerMinute?: number;
  stallTime?: number;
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
  workPerMinute = WORK_PER_MINUTE,
  stallTime = STALL_TIME,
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
  const health = new Health(db);
  const background = new Background(fastify.log, health);
  const services: Services = {
    db,
    settings,
    clock,
    hashCost,
    sendMail: createMailer(settings, background.stopping),
    publicUrl: () => settings.publicUrl ?? localUrl(fastify, settings),
    background,
    health,
    workLimit: new WorkLimit(settings.rateLimits ? workPerMinute : Number.MAX_SAFE_INTEGER),
  };

  fastify.setErrorHandler(answerError);
  fastify.addHook('onError', async (_request, _reply, error) => health.note(error));
  scheduleUpkeep(fastify, services);
  dropStalledReplies(fastify, stallTime);
  closeConnectionsOnShutdown(fastify);
  fastify.addHook('onClose', async () => {
    await background.stop();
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

/** A reply stays in memory until it is read. The time counts from its last progress, so a slow line is safe. */
function dropStalledReplies(fastify: Api, stallTime: number): void {
  fastify.addHook('onSend', (_request, { raw }, _payload, done) => {
    raw.setTimeout(stallTime, () => raw.destroy());
    done();
  });
}

/** Node closes only the connections that are idle at that moment, and would wait out the others' keep-alive. */
function closeConnectionsOnShutdown(fastify: Api): void {
  let timer: NodeJS.Timeout | undefined;
  fastify.addHook('preClose', async () => {
    timer = setInterval(() => fastify.server.closeIdleConnections(), 100).unref();
  });
  fastify.addHook('onClose', async () => clearInterval(timer));
}
