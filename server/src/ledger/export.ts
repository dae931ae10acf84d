import { setImmediate as otherRequestsTurn } from 'node:timers/promises';

import { csvHeader, csvRows, type CsvTable } from '@tracker/core/documents/csv';
import { sql } from 'kysely';

import { profileOf, readAccount } from '../accounts/accounts';
import type { Db } from '../database/tables';
import { allById, findRecords, liveRowsOf, recordsIn } from './records';

const BATCH = 250;

/** The file in pieces. No transaction stays open between them, so a slow download holds nobody up. */
export async function* exportCsv(db: Db, accountId: string, table: CsvTable): AsyncGenerator<string> {
  const account = await readAccount(db, accountId);
  const names = {
    profile: profileOf(account),
    jobTypes: await allById(db, accountId, 'jobTypes'),
    companies: await allById(db, accountId, 'companies'),
  };
  // A record whose date is edited meanwhile moves in the order. It must still appear, and only once.
  const written = new Set<string>();
  const linesFor = async (rows: { id: string; body: string }[]): Promise<string> => {
    const fresh = rows.filter(({ id }) => !written.has(id));
    for (const { id } of fresh) written.add(id);
    const records = recordsIn(table, fresh);
    const jobIds = records.flatMap((record) => ('jobId' in record && record.jobId) || []);
    const { jobs } = await findRecords(db, accountId, { jobs: jobIds });
    return csvRows(table, records, { ...names, jobs: new Map(jobs.map((job) => [job.id, job])) });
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
    yield await linesFor(rows);
    last = rows[BATCH - 1];
    await otherRequestsTurn();
  }
  const edited = liveRowsOf(db, accountId, table).select(['id', 'sequence']).orderBy('sequence').limit(BATCH);
  for (let after: number | undefined = account.sequence; after !== undefined;) {
    const rows: { id: string; body: string; sequence: number }[] = await edited
      .where('sequence', '>', after)
      .execute();
    yield await linesFor(rows);
    after = rows[BATCH - 1]?.sequence;
  }
}
