import Papa from 'papaparse';

import { definitionOf, type RecordOf } from '../records/collections';
import { editableNames, type Field } from '../records/fields';
import { jobTypeName, type JobType } from '../records/job-type';
import { profitOf } from '../rules/commission';
import type { Lookup } from '../rules/context';
import { toDecimal } from '../values/money';

export const CSV_TABLES = ['jobs', 'entries', 'payouts'] as const;
export type CsvTable = (typeof CSV_TABLES)[number];

type JobTypes = Pick<Lookup<JobType>, 'get'>;
type Cell = string | number | null;
type Column<T> = (record: T, jobTypes: JobTypes) => Cell;

// Without it Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** A leading apostrophe stops a spreadsheet from running the user's words as a formula. */
function asText(words: string): string {
  return /^[=+\-@\t\r]/.test(words) ? `'${words}` : words;
}

/** Each heading with its field, or with how it is worked out. Spreadsheets rely on these names and places. */
const FIRST_COLUMNS: { [T in CsvTable]: Record<string, keyof RecordOf[T] | Column<RecordOf[T]>> } = {
  jobs: {
    Client: 'client',
    Address: 'address',
    'Job type': 'jobTypeId',
    Status: 'status',
    'Scheduled date': 'scheduledDate',
    'Completed date': 'completedDate',
    Total: 'total',
    'Material cost': 'materialCost',
    'Other cost': 'otherCost',
    Profit: (job) => toDecimal(profitOf(job)),
    'Commission basis': 'commissionBasis',
    'Commission rate': 'commissionRate',
    Commission: 'commissionAmount',
    'Payout status': 'payoutStatus',
    Notes: 'notes',
    'Job ID': 'id',
    'Payout ID': 'payoutId',
  },
  entries: {
    Date: 'date',
    Kind: 'kind',
    Category: 'category',
    Amount: 'amount',
    Note: 'note',
    Source: 'source',
    'Job ID': 'jobId',
  },
  payouts: {
    'Paid date': 'paidDate',
    Amount: 'amount',
    Jobs: (payout) => payout.jobIds.length,
    Note: 'note',
    'Payout ID': 'id',
  },
};

function cellOf(field: Field, value: unknown, jobTypes: JobTypes): Cell {
  if (field.kind === 'id' && field.to === 'jobTypes')
    return asText(jobTypeName(jobTypes, value as string | null));
  if (value === null) return null;
  return field.kind === 'cents' ? toDecimal(Number(value)) : asText(String(value));
}

/** After the first columns comes every other field that a user can edit, under its label. */
function columnsOf<T extends CsvTable>(table: T): [heading: string, column: Column<RecordOf[T]>][] {
  const { fields } = definitionOf(table);
  const first = Object.entries(FIRST_COLUMNS[table]);
  const others = editableNames(fields).filter((name) => !first.some(([, source]) => source === name));
  const fieldColumn =
    (name: string): Column<Record<string, unknown>> =>
    (record, jobTypes) =>
      cellOf(fields[name] as Field, record[name], jobTypes);
  return [...first, ...others.map((name) => [fields[name]?.label ?? name, name] as const)].map(
    ([heading, source]) => [heading, typeof source === 'function' ? source : fieldColumn(String(source))],
  );
}

/** The start of a file. A file is this, then `csvRows` for each batch of records, by date and then id. */
export function csvHeader(table: CsvTable): string {
  return BYTE_ORDER_MARK + Papa.unparse([columnsOf(table).map(([heading]) => heading)]) + LINE_END;
}

export function csvRows<T extends CsvTable>(
  table: T,
  records: readonly RecordOf[T][],
  jobTypes: JobTypes,
): string {
  if (records.length === 0) return '';
  const columns = columnsOf(table);
  const rows = records.map((record) => columns.map(([, column]) => column(record, jobTypes)));
  // Quoted where a spreadsheet set to semicolons or tabs would split the cell and expose a formula.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return Papa.unparse(rows, { newline: LINE_END, quotes }) + LINE_END;
}
