import rateLimit from '@fastify/rate-limit';
import { API_PREFIX } from '@tracker/core/api/protocol';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { Throttled } from '../accounts/throttle';
import { finishCommand } from '../ledger/apply-command';
import type { Services } from '../services';
import { API_HEADERS, type Api } from './api';
import { addAccountRoutes, addVisitorRoutes } from './auth-routes';
import { accountIdOf, requireSignIn } from './authentication';
import { addBatchRoute } from './batch-route';
import { addCommandRoutes } from './command-routes';
import { readInput } from './input';
import { addOpenApi } from './openapi';
import { addReadRoutes } from './read-routes';

export async function addApiRoutes(api: Api, services: Services): Promise<void> {
  readInput(api);
  api.setSerializerCompiler(serializerCompiler);
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  if (services.settings.rateLimits) {
    await api.register(rateLimit, {
      global: false,
      errorResponseBuilder: (_request, { ttl }) => new Throttled(ttl),
    });
  }

  const checkHealth = async (): Promise<{ status: 'ok' }> => {
    await services.health.check();
    return { status: 'ok' };
  };
  api.get('/health', checkHealth);

  await api.register(
    async (open: Api) => {
      await addOpenApi(open);
      open.get(
        '/health',
        { schema: { response: { 200: z.strictObject({ status: z.literal('ok') }) } } },
        checkHealth,
      );
      addVisitorRoutes(open, services);
      await open.register(async (signedIn: Api) => {
        requireSignIn(signedIn, services);
        finishCommandsBeforeReads(signedIn, services);
        addAccountRoutes(signedIn, services);
        addCommandRoutes(signedIn, services);
        addBatchRoute(signedIn, services);
        addReadRoutes(signedIn, services);
      });
    },
    { prefix: API_PREFIX },
  );
}

/** So that no read shows half of a command. A write sees to this itself, under the account's lock. */
function finishCommandsBeforeReads(api: Api, { db }: Services): void {
  api.addHook('preHandler', async (request) => {
    if (request.method === 'GET') await finishCommand(db, accountIdOf(request));
  });
}
