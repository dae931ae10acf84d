/** The columns that can be read, each with the headings that suggest it, best first. */
import { keysOf } from '../values/objects';
import { fold } from '../values/text';
import type { Cell } from './sheets';

export const ROWS_ABOVE_HEADER = 30;

/** "Job #", "JOB NO." and "job_number" are one heading, and so are "Total ($)" and "Total". */
export function headingKey(heading: Cell): string {
  return fold(String(heading).slice(0, 100))
    .replace(/%|\bpct\b|percentage/g, ' percent ')
    .replace(/\((?! percent).*?\)|\[.*?\]|\b(usd|cad|aud|eur|gbp)\b/g, '')
    .replace(/#|\b(no|nr|num)\b/g, 'number')
    .replace(/[^a-z\d]/g, '');
}

type Holds = 'text' | 'day' | 'amount' | 'rate';

function column<H extends Holds>(
  label: string,
  holds: H,
  headings: string,
): { label: string; holds: H; keys: string[] } {
  return { label, holds, keys: headings.split(',').map(headingKey) };
}

export const JOB_COLUMNS = {
  date: column(
    'Date',
    'day',
    'completed date, date completed, completed on, completion date, closed date, date closed, closed, date, job date, service date, date of service, work date, invoice date, date time, completed, day',
  ),
  client: column('Client', 'text', 'client, client name, customer, customer name, name, account'),
  address: column(
    'Address',
    'text',
    'service street, service address, job address, address, addr, street address, street, location, site',
  ),
  ticket: column(
    'Job number',
    'text',
    'job #, job id, ticket, ticket #, work order, work order #, wo #, wo, invoice #, invoice, order #, ref, reference, pdl',
  ),
  total: column(
    'Job total',
    'amount',
    'job total, total, total collected, job amount, total amount, invoice total, amount, price, job revenue, revenue, sale, sales, charged, gross sales, gross, subtotal',
  ),
  materialCost: column(
    'Material cost',
    'amount',
    'material cost, materials cost, materials, material, parts, parts cost, tech parts, my parts',
  ),
  rate: column(
    'Commission rate',
    'rate',
    'commission rate, commission rate %, commission %, comm %, tech %, %, rate %, rate, commission, comm, my cut',
  ),
  commission: column(
    'Commission',
    'amount',
    'commission, commission amount, tech profit, tech pay, my pay, my cut, comm, pay, earned, earnings',
  ),
  jobType: column(
    'Job type',
    'text',
    'job type, service type, type, service, work, title, job description, description, job',
  ),
  status: column('Status', 'text', 'job status, status'),
  scheduledDate: column(
    'Scheduled date',
    'day',
    'scheduled date, scheduled start date, job scheduled start date, scheduled, start date',
  ),
  phone: column('Phone', 'text', 'phone, client phone, customer phone, phone #, mobile, tel'),
  otherCost: column('Other cost', 'amount', 'other cost, other costs, total costs, costs, cost, expenses'),
  companyParts: column('Company parts', 'amount', 'company parts, co parts, shop parts'),
  tax: column('Tax', 'amount', 'tax charged, tax, sales tax, tax amount, vat, gst, hst'),
  tip: column('Tip', 'amount', 'tip, tips, tip amount, gratuity'),
  fee: column('Payment fee', 'amount', 'payment fee, fee, fees, card fee, cc fee'),
  cash: column('Paid in cash', 'amount', 'cash'),
  card: column('Paid by card', 'amount', 'card, cc, credit, credit card'),
  check: column('Paid by check', 'amount', 'check, cheque'),
  method: column('Paid by', 'text', 'paid by, payment method, payment type, method'),
  basis: column('Commission basis', 'text', 'commission basis, basis'),
  paid: column('Payout status', 'text', 'payout status, commission paid, paid out, paid, status'),
  paidDate: column('Payout date', 'day', 'payout date, paid date, date paid, paid on, pay date'),
  company: column('Company', 'text', 'company, employer'),
  notes: column('Notes', 'text', 'notes, note, comments, comment, memo, job description, description, title'),
};

export const ENTRY_COLUMNS = {
  date: column('Date', 'day', 'date, transaction date, posted date, day'),
  amount: column('Amount', 'amount', 'amount, total, cost, price'),
  category: column('Category', 'text', 'category, expense type, type, item'),
  kind: column('Income or expense', 'text', 'kind, income/expense, type'),
  note: column('Note', 'text', 'note, notes, memo, description, details, vendor, merchant, payee'),
  income: column('Money in', 'amount', 'income, money in, in, credit, deposit'),
  expense: column('Money out', 'amount', 'expense, expenses, money out, out, debit, spent'),
};

export const COLUMNS = { jobs: JOB_COLUMNS, entries: ENTRY_COLUMNS };
export const ALL_COLUMNS = { ...ENTRY_COLUMNS, ...JOB_COLUMNS };

export type ImportKind = keyof typeof COLUMNS;
export type ColumnName = keyof typeof ALL_COLUMNS;
/** Where each is in the table. */
export type Columns = Partial<Record<ColumnName, number>>;

const KNOWN = new Set(
  [JOB_COLUMNS, ENTRY_COLUMNS].flatMap((all) => Object.values(all).flatMap(({ keys }) => keys)),
);

export function countHeadings(row: readonly Cell[]): number {
  return new Set(row.map(headingKey).filter((key) => KNOWN.has(key))).size;
}

const DATE_KEYS = [JOB_COLUMNS.date, JOB_COLUMNS.scheduledDate, ENTRY_COLUMNS.date].flatMap(
  ({ keys }) => keys,
);

/** Whether a row among the records starts another table. The labels over a few sums name no date. */
export function startsTable(row: readonly Cell[]): boolean {
  return (
    !/\d/.test(row.join()) &&
    countHeadings(row) > 1 &&
    row.some((cell) => DATE_KEYS.includes(headingKey(cell)))
  );
}

export function columnsHolding(holds: Holds, columns: Columns): number[] {
  return keysOf(columns).flatMap((name) => (ALL_COLUMNS[name].holds === holds ? (columns[name] ?? []) : []));
}
