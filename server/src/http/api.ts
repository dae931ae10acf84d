import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { CURSOR } from '../ledger/cursors';

/** A Fastify instance whose handlers take their types from their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** On every reply, so that the app can tell the API from a Wi-Fi login page or a proxy's error page. */
export const API_HEADERS = { 'commission-tracker-api': '1', 'cache-control': 'no-store' };

/** Wider than a UUID, since the id of a job's entry has a suffix. */
export const recordId = z
  .string()
  .toLowerCase()
  .regex(/^[\w-]{1,60}$/, 'Must be the id of a record');

export const idParams = z.object({ id: recordId });

export const cursorSchema = z.string().regex(CURSOR, 'Must be the "next" of an earlier reply');

export const lastSeenHeader = z.object({
  'last-seen': cursorSchema
    .describe('A cursor. If the database no longer knows it, the answer is 410')
    .optional(),
});
