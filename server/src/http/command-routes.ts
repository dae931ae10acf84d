import { routeOf } from '@tracker/core/api/routes';
import { idSchema, momentSchema } from '@tracker/core/records/schemas';
import { COMMAND_TYPES, recordTypeOf, verbOf, type CommandExtras } from '@tracker/core/rules/commands';
import { BODY_SCHEMAS, EXTRAS_SCHEMAS } from '@tracker/core/rules/validation';
import { fromKeys } from '@tracker/core/values/objects';
import { z } from 'zod';

import { write, type WriteReply } from '../ledger/write';
import type { Services } from '../services';
import { idParams, lastSeenHeader, type Api } from './api';
import { accountIdOf } from './authentication';
import { changesSchema, RECORD_SCHEMAS } from './reply-schemas';

export const keySchema = z
  .string()
  .regex(/^[ -~]{1,200}$/, 'Use 1 to 200 ASCII characters')
  .describe('A repeat with the same key has no second effect');

export const REQUEST_SCHEMAS = fromKeys(COMMAND_TYPES, (type): z.ZodObject => {
  const fields = BODY_SCHEMAS[type].extend(EXTRAS_SCHEMAS[recordTypeOf(type)].shape);
  return verbOf(type) === 'create' ? fields.extend({ id: idSchema.optional() }) : fields;
});

const writeHeaders = lastSeenHeader.extend({
  'idempotency-key': keySchema.optional(),
  'acted-at': momentSchema.describe("When the user acted, with the device's offset").optional(),
});

export function addCommandRoutes(api: Api, services: Services): void {
  for (const type of COMMAND_TYPES) {
    const { method, path } = routeOf(type);
    const recordType = recordTypeOf(type);
    const isCreation = verbOf(type) === 'create';
    const status = isCreation ? 201 : 200;
    api.route({
      method,
      url: path,
      schema: {
        operationId: type,
        tags: [recordType],
        headers: writeHeaders,
        ...(path.includes(':id') && { params: idParams }),
        body: REQUEST_SCHEMAS[type],
        response: {
          [status]: z.strictObject({
            item: RECORD_SCHEMAS[recordType].nullable(),
            changes: changesSchema,
            cursor: z.string(),
          }),
        },
      },
      handler: async (request, reply) => {
        const { id, seen, restores, ...body } = {
          ...(request.body as CommandExtras),
          ...(request.params as { id?: string }),
        };
        const {
          'idempotency-key': idempotencyKey,
          'acted-at': actedAt,
          'last-seen': lastSeen,
        } = request.headers;
        const written = await write(services, accountIdOf(request), {
          type,
          id,
          body,
          idempotencyKey,
          actedAt,
          seen,
          restores,
          lastSeen,
        });
        // Fastify sends a stream as it is, though its types know only the schema.
        return reply
          .code(status)
          .type('application/json; charset=utf-8')
          .send(written as WriteReply);
      },
    });
  }
}
