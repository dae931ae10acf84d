import { setImmediate as otherRequestsTurn } from 'node:timers/promises';

import { csvHeader, csvRows, type CsvTable } from '@tracker/core/documents/csv';
import { sql } from 'kysely';

import { readAccount } from '../accounts/accounts';
import type { Db } from '../database/tables';
import { allJobTypes, liveRowsOf, recordsIn, rowsOf } from './records';

const BATCH = 250;

/** The file in pieces. No transaction stays open between them, so a slow download holds nobody up. */
export async function* exportCsv(db: Db, accountId: string, table: CsvTable): AsyncGenerator<string> {
  const { sequence: start } = await readAccount(db, accountId);
  const jobTypes = new Map((await allJobTypes(db, accountId)).map((jobType) => [jobType.id, jobType]));
  // A record whose date is edited meanwhile moves in the order. It must still appear, and only once.
  const written = new Set<string>();
  const linesFor = (rows: { id: string; body: string }[]): string => {
    const fresh = rows.filter(({ id }) => !written.has(id));
    for (const { id } of fresh) written.add(id);
    return csvRows(table, recordsIn(table, fresh), jobTypes);
  };

  yield csvHeader(table);
  for (let last: { day: string | null; id: string } | undefined = { day: '', id: '' }; last;) {
    const rows: { day: string | null; id: string; body: string }[] = await liveRowsOf(db, accountId, table)
      .select(['day', 'id'])
      .where(sql<boolean>`(day, id) > (${last.day}, ${last.id})`)
      .orderBy('day')
      .orderBy('id')
      .limit(BATCH)
      .execute();
    yield linesFor(rows);
    last = rows[BATCH - 1];
    await otherRequestsTurn();
  }
  const edited = await rowsOf(db, accountId)
    .select(['collection', 'id', 'body'])
    .where('sequence', '>', start)
    .execute();
  yield linesFor(
    edited.flatMap(({ collection, id, body }) => (collection === table && body ? { id, body } : [])),
  );
}
