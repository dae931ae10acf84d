import { Readable } from 'node:stream';
import { setImmediate as otherRequestsTurn } from 'node:timers/promises';

import { CSV_TABLES } from '@tracker/core/documents/csv';
import { COLLECTIONS, definitionOf } from '@tracker/core/records/collections';
import { LIMITS } from '@tracker/core/values/limits';
import { notFound } from '@tracker/core/values/refusal';
import { formatCount } from '@tracker/core/values/text';
import AsyncLock from 'async-lock';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { profileOf, readAccount } from '../accounts/accounts';
import { readBalances } from '../ledger/balances';
import { exportCsv } from '../ledger/export';
import { readChanges } from '../ledger/feed';
import { findRecords, listRecords } from '../ledger/records';
import type { Services } from '../services';
import { cursorSchema, idParams, lastSeenHeader, recordId, type Api } from './api';
import { accountIdOf } from './authentication';
import { balancesSchema, changesPageSchema, RECORD_SCHEMAS } from './reply-schemas';

const LIMIT_RULE = `Must be a whole number from 1 to ${formatCount(LIMITS.pageSize)}`;
const limit = z.coerce.number(LIMIT_RULE).int(LIMIT_RULE).min(1, LIMIT_RULE).max(LIMITS.pageSize, LIMIT_RULE);
const listQuery = z.object({ limit: limit.default(500), after: recordId.optional() });
const feedQuery = z.object({
  since: cursorSchema.optional(),
  limit: limit.default(2_000),
  entries: z.enum(['all', 'manual']).default('all'),
});

const pageTurns = new AsyncLock();

/** An account gets one page at a time, so that however many it asks for, others wait for one. */
function inTurn<T>(request: FastifyRequest, readPage: (accountId: string) => Promise<T>): Promise<T> {
  const accountId = accountIdOf(request);
  return pageTurns.acquire(accountId, () => otherRequestsTurn().then(() => readPage(accountId)));
}

export function addReadRoutes(api: Api, { db }: Services): void {
  api.get('/profile', {
    schema: { tags: ['profile'], response: { 200: z.strictObject({ item: RECORD_SCHEMAS.profile }) } },
    handler: async (request) => ({ item: profileOf(await readAccount(db, accountIdOf(request))) }),
  });

  for (const collection of COLLECTIONS) {
    const { path, noun } = definitionOf(collection);
    const record = RECORD_SCHEMAS[collection];
    const page = z.strictObject({ items: z.array(record), next: z.string().nullable() });
    api.get(path, {
      schema: {
        summary: 'List in the order of their ids',
        tags: [collection],
        querystring: listQuery,
        response: { 200: page },
      },
      handler: (request) =>
        inTurn(request, (accountId) => listRecords(db, accountId, collection, request.query)),
    });
    api.get(`${path}/:id`, {
      schema: { tags: [collection], params: idParams, response: { 200: z.strictObject({ item: record }) } },
      handler: async (request) => {
        const found = await findRecords(db, accountIdOf(request), { [collection]: [request.params.id] });
        const [item] = found[collection];
        if (!item) throw notFound(noun);
        return { item };
      },
    });
  }

  api.get('/changes', {
    schema: {
      summary: 'What changed after a cursor',
      tags: ['sync'],
      querystring: feedQuery,
      headers: lastSeenHeader,
      response: { 200: changesPageSchema },
    },
    handler: (request) =>
      inTurn(request, (accountId) =>
        readChanges(db, accountId, { ...request.query, lastSeen: request.headers['last-seen'] }),
      ),
  });

  api.get('/balances', {
    schema: { summary: 'What each company owes', tags: ['payouts'], response: { 200: balancesSchema } },
    handler: async (request) => ({ items: await readBalances(db, accountIdOf(request)) }),
  });

  const csv = { description: 'UTF-8, with a header row', content: { 'text/csv': { schema: z.string() } } };
  for (const table of CSV_TABLES) {
    api.get(`/export/${table}.csv`, {
      schema: { tags: ['export'], response: { 200: csv as object } },
      handler: (request, reply) =>
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${table}.csv"`)
          .send(Readable.from(exportCsv(db, accountIdOf(request), table), { objectMode: false })),
    });
  }
}
