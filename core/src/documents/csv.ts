import Papa from 'papaparse';

import { dueOfAdjustment } from '../records/adjustment';
import { definitionOf, type RecordOf } from '../records/collections';
import { companyName, type Companies, type CompanyId } from '../records/company';
import { editableNames, type Field } from '../records/fields';
import type { Job } from '../records/job';
import { jobTypeName, type JobType } from '../records/job-type';
import { receivedOf, shortfallOf } from '../records/payout';
import type { Lookup } from '../rules/context';
import { profitOf } from '../rules/pay';
import { PAY_LINE_LABELS, payLines, type PayLineName } from '../rules/pay-lines';
import { toDecimal } from '../values/money';
import type { Values } from '../values/objects';

export const CSV_TABLES = ['jobs', 'entries', 'payouts', 'adjustments'] as const;
export type CsvTable = (typeof CSV_TABLES)[number];

/** The records that others are named by. */
export type Names = Companies & { jobTypes: Pick<Lookup<JobType>, 'get'>; jobs: Pick<Lookup<Job>, 'get'> };
type Cell = string | number | null;
type Column<T> = (record: T, names: Names) => Cell;

// Without it Excel reads the file in the system's old code page.
export const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

/** A leading apostrophe stops a spreadsheet from running the user's words as a formula. */
export function asText(words: string): string {
  return /^[=+\-@\t\r]/.test(words) ? `'${words}` : words;
}

/** As amounts, like the cost columns; only what is due has a sign. */
function payColumns(lines: readonly PayLineName[]): Record<string, Column<Job>> {
  const column = (line: PayLineName) => (job: Job) =>
    toDecimal(line === 'due' ? payLines(job).due : Math.abs(payLines(job)[line]));
  return Object.fromEntries(lines.map((line) => [PAY_LINE_LABELS[line], column(line)]));
}

function clientOf({ jobId }: { jobId: string | null }, { jobs }: Names): Cell {
  return jobId && asText(jobs.get(jobId)?.client ?? '');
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
    ...payColumns(['tax', 'fee', 'reimbursement', 'cashKept', 'due']),
  },
  entries: {
    Date: 'date',
    Kind: 'kind',
    Category: 'category',
    Amount: 'amount',
    Note: 'note',
    Source: 'source',
    'Job ID': 'jobId',
    Client: clientOf,
    'Distance (m)': 'distance',
  },
  payouts: {
    'Paid date': 'paidDate',
    Amount: 'amount',
    Jobs: (payout) => payout.jobIds.length,
    Note: 'note',
    'Payout ID': 'id',
    Company: 'companyId',
    Expected: 'expected',
    'Amount received': (payout) => toDecimal(receivedOf(payout)),
    Shortfall: (payout) => toDecimal(shortfallOf(payout)),
  },
  adjustments: {
    Date: 'date',
    Kind: 'kind',
    Label: 'label',
    Amount: 'amount',
    Due: (adjustment) => toDecimal(dueOfAdjustment(adjustment)),
    Company: 'companyId',
    Note: 'note',
    'Job ID': 'jobId',
    Client: clientOf,
    'Payout ID': 'payoutId',
  },
};

function cellOf(field: Field, value: unknown, names: Names): Cell {
  if (field.kind === 'id' && field.to === 'jobTypes')
    return asText(jobTypeName(names.jobTypes, value as string | null));
  if (field.kind === 'id' && field.to === 'companies') return asText(companyName(names, value as CompanyId));
  if (value === null) return null;
  if (field.kind === 'list')
    return (value as unknown[]).map((item) => cellOf(field.item, item, names)).join(' + ');
  if (field.kind !== 'group')
    return field.kind === 'cents' ? toDecimal(Number(value)) : asText(String(value));
  // "cash 100.00" for a payment, "card 3 check 1" for rates.
  const parts = Object.entries(field.fields).filter(
    ([name, part]) => part.access === 'required' || (value as Values)[name],
  );
  return parts
    .map(
      ([name, part]) =>
        `${part.access === 'required' ? '' : `${name} `}${cellOf(part, (value as Values)[name], names)}`,
    )
    .join(' ');
}

/** After the first columns comes every other field that a user can edit, under its label. */
function columnsOf<T extends CsvTable>(table: T): [heading: string, column: Column<RecordOf[T]>][] {
  const { fields } = definitionOf(table);
  const first = Object.entries(FIRST_COLUMNS[table]);
  const others = editableNames(fields).filter(
    (name) => !first.some(([heading, source]) => source === name || heading === fields[name]?.label),
  );
  const fieldColumn =
    (name: string): Column<Record<string, unknown>> =>
    (record, names) =>
      cellOf(fields[name] as Field, record[name], names);
  return [...first, ...others.map((name) => [fields[name]?.label ?? name, name] as const)].map(
    ([heading, source]) => [heading, typeof source === 'function' ? source : fieldColumn(String(source))],
  );
}

/** The start of a file. A file is this, then `csvRows` for each batch of records, by date and then id. */
export function csvHeader(table: CsvTable): string {
  return BYTE_ORDER_MARK + csvLines([columnsOf(table).map(([heading]) => heading)]);
}

export function csvRows<T extends CsvTable>(table: T, records: readonly RecordOf[T][], names: Names): string {
  if (records.length === 0) return '';
  const columns = columnsOf(table);
  return csvLines(records.map((record) => columns.map(([, column]) => column(record, names))));
}

export function csvLines(rows: Cell[][]): string {
  // Quoted where a spreadsheet set to semicolons or tabs would split the cell and expose a formula.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return Papa.unparse(rows, { newline: LINE_END, quotes }) + LINE_END;
}
