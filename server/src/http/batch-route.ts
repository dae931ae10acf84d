import { momentSchema } from '@tracker/core/records/schemas';
import { COMMAND_TYPES, verbOf, type CommandExtras } from '@tracker/core/rules/commands';
import { validate } from '@tracker/core/rules/validation';
import { LIMITS } from '@tracker/core/values/limits';
import { Refusal } from '@tracker/core/values/refusal';
import { setImmediate as otherRequestsTurn } from 'node:timers/promises';
import { z } from 'zod';

import { writeForCursor, type WriteRequest } from '../ledger/write';
import type { Services } from '../services';
import { idParams, lastSeenHeader, type Api } from './api';
import { accountIdOf } from './authentication';
import { keySchema, REQUEST_SCHEMAS } from './command-routes';

// Each body is checked at its turn, so that a bad one holds up none before it.
const writeSchema = z.strictObject({
  type: z.enum(COMMAND_TYPES).describe("The operationId of the write's own route"),
  id: z.string().describe("The :id in that route's path").optional(),
  body: z.unknown().describe("That route's body"),
  key: keySchema,
  actedAt: momentSchema.optional(),
});

/** Reads it as its own route would, since a repeat may come by either. */
function requestOf({ type, key, actedAt, ...sent }: z.infer<typeof writeSchema>): WriteRequest {
  const hasIdInPath = verbOf(type) !== 'create' && type !== 'profile.update';
  const { id, seen, restores, ...body }: CommandExtras & { id?: string } = {
    ...validate(REQUEST_SCHEMAS[type], sent.body),
    ...(hasIdInPath && validate(idParams, sent)),
  };
  return { type, id, body, seen, restores, actedAt, idempotencyKey: key };
}

export function addBatchRoute(api: Api, services: Services): void {
  const schema = {
    operationId: 'batch',
    headers: lastSeenHeader,
    body: z.strictObject({
      // The length comes first, so that an overlong list is refused without reading its items.
      writes: z.preprocess(
        (writes) => (Array.isArray(writes) ? writes.slice(0, LIMITS.writesInBatch + 1) : writes),
        z.array(writeSchema).min(1).max(LIMITS.writesInBatch),
      ),
    }),
    response: { 200: z.strictObject({ accepted: z.int(), cursor: z.string() }) },
  };
  api.post('/batch', { schema }, async (request) => {
    let accepted = 0;
    let cursor = request.headers['last-seen'] ?? '';
    try {
      for (const sent of request.body.writes) {
        cursor = await writeForCursor(services, accountIdOf(request), {
          ...requestOf(sent),
          lastSeen: cursor,
        });
        accepted += 1;
        await otherRequestsTurn();
      }
    } catch (error) {
      if (accepted === 0 || !(error instanceof Refusal)) throw error;
    }
    return { accepted, cursor };
  });
}
