import { COMMAND_ROUTES } from '@tracker/core/api';
import { isCreation, type CommandType } from '@tracker/core/commands';
import { BODY_SCHEMAS, idSchema, momentSchema } from '@tracker/core/schemas';
import { z } from 'zod';

import { write } from '../ledger/write';
import type { Services } from '../services';
import { idParams, type Api } from './api';
import { accountIdOf } from './authentication';
import { changesSchema, RECORD_SCHEMAS } from './reply-schemas';

const writeHeaders = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,200}$/, 'Use 1 to 200 ASCII characters')
    .describe('A repeat with the same key has no second effect')
    .optional(),
  'acted-at': momentSchema.describe("When the user acted, with the device's offset").optional(),
});

export function addCommandRoutes(api: Api, services: Services): void {
  for (const type of Object.keys(COMMAND_ROUTES) as CommandType[]) {
    const { method, path, subject } = COMMAND_ROUTES[type];
    const fields: z.ZodObject = BODY_SCHEMAS[type];
    const status = isCreation(type) ? 201 : 200;
    api.route({
      method,
      url: path,
      schema: {
        operationId: type,
        tags: [subject],
        headers: writeHeaders,
        ...(path.includes(':id') && { params: idParams }),
        body: isCreation(type) ? fields.extend({ id: idSchema.optional() }) : fields,
        response: {
          [status]: z.strictObject({ item: RECORD_SCHEMAS[subject].nullable(), changes: changesSchema }),
        },
      },
      handler: async (request, reply) => {
        const { id, ...body } = { ...request.body, ...(request.params as { id?: string }) };
        const { 'idempotency-key': idempotencyKey, 'acted-at': actedAt } = request.headers;
        const written = await write(services, accountIdOf(request), {
          type,
          id,
          body,
          idempotencyKey,
          actedAt,
        });
        return reply.code(status).send(written);
      },
    });
  }
}
