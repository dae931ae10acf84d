import Papa from 'papaparse';

import { profitOf } from './commission';
import { jobTypeName } from './figures';
import { toDecimal } from './money';
import type { JobType, RecordOf } from './records';

export const CSV_TABLES = ['jobs', 'entries', 'payouts'] as const;
export type CsvTable = (typeof CSV_TABLES)[number];

type JobTypes = ReadonlyMap<string, JobType>;
type Columns<T> = Record<string, (record: T, jobTypes: JobTypes) => string | number | null>;

// Without it Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** A leading apostrophe stops a spreadsheet from running the user's words as a formula. */
function asText(words: string): string {
  return /^[=+\-@\t\r]/.test(words) ? `'${words}` : words;
}

const COLUMNS: { [T in CsvTable]: Columns<RecordOf[T]> } = {
  jobs: {
    Client: (job) => asText(job.client),
    Address: (job) => asText(job.address),
    'Job type': (job, jobTypes) => asText(jobTypeName(jobTypes, job.jobTypeId)),
    Status: (job) => job.status,
    'Scheduled date': (job) => job.scheduledDate,
    'Completed date': (job) => job.completedDate,
    Total: (job) => toDecimal(job.total),
    'Material cost': (job) => toDecimal(job.materialCost),
    'Other cost': (job) => toDecimal(job.otherCost),
    Profit: (job) => toDecimal(profitOf(job)),
    'Commission basis': (job) => job.commissionBasis,
    'Commission rate': (job) => job.commissionRate,
    Commission: (job) => toDecimal(job.commissionAmount),
    'Payout status': (job) => job.payoutStatus,
    Notes: (job) => asText(job.notes),
    'Job ID': (job) => job.id,
    'Payout ID': (job) => job.payoutId,
  },
  entries: {
    Date: (entry) => entry.date,
    Kind: (entry) => entry.kind,
    Category: (entry) => asText(entry.category),
    Amount: (entry) => toDecimal(entry.amount),
    Note: (entry) => asText(entry.note),
    Source: (entry) => entry.source,
    'Job ID': (entry) => entry.jobId,
  },
  payouts: {
    'Paid date': (payout) => payout.paidDate,
    Amount: (payout) => toDecimal(payout.amount),
    Jobs: (payout) => payout.jobIds.length,
    Note: (payout) => asText(payout.note),
    'Payout ID': (payout) => payout.id,
  },
};

/** The start of a file. A file is this, then `csvRows` for each batch of records, by date and then id. */
export function csvHeader(table: CsvTable): string {
  return BYTE_ORDER_MARK + Papa.unparse([Object.keys(COLUMNS[table])]) + LINE_END;
}

export function csvRows<T extends CsvTable>(
  table: T,
  records: readonly RecordOf[T][],
  jobTypes: JobTypes,
): string {
  if (records.length === 0) return '';
  const cells = Object.values<Columns<RecordOf[T]>[string]>(COLUMNS[table]);
  const rows = records.map((record) => cells.map((cell) => cell(record, jobTypes)));
  // Quoted where a spreadsheet set to semicolons or tabs would split the cell and expose a formula.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return Papa.unparse(rows, { newline: LINE_END, quotes }) + LINE_END;
}
