/** How a table is to be read: suggested from its headings and cells, and the user's to change. */
import type { Ledger } from '../ledger/ledger';
import { companyName, type CompanyId } from '../records/company';
import { findNamesake } from '../rules/context';
import { LIMITS } from '../values/limits';
import { nameKey } from '../values/text';
import { findOrder, lacksYear, regionOrder, type DateOrder } from './dates';
import {
  ALL_COLUMNS,
  COLUMNS,
  columnsHolding,
  headingKey,
  type ColumnName,
  type Columns,
  type ImportKind,
} from './headings';
import { findDecimalMark, readRate, type DecimalMark } from './numbers';
import { isOwnExport } from './own-export';
import type { Cell } from './sheets';
import { cellsIn, type Table } from './tables';
import { KIND_WORDS, PAID_WORDS, readWord } from './words';

export interface Layout {
  columns: Columns;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  ratesAreFractions: boolean;
  /** The total and the commission both count the tip in. */
  includesTip: boolean;
}

/** A cell of each kind that could be meant in two ways. */
export type Doubts = Partial<Record<'date' | 'year' | 'amount' | 'rate', Cell>>;

// A column with more different texts than this describes jobs, and doesn't sort them.
const MOST_TYPES = 40;

export function companyNamed(ledger: Ledger, name: string): CompanyId | undefined {
  const isMain = [companyName(ledger, null), 'Main company'].map(nameKey).includes(nameKey(name));
  return findNamesake(ledger.companies, name)?.id ?? (isMain ? null : undefined);
}

export function suggestKind({ headings }: Table): ImportKind {
  const keys = headings.map(headingKey);
  const has = (...names: ColumnName[]): boolean =>
    names.some((name) => ALL_COLUMNS[name].keys.some((key) => keys.includes(key)));
  const isLog = keys.includes('category') && (keys.includes('kind') || !has('client'));
  const isStatement = has('expense') && !has('client');
  return (isLog || isStatement) && !has('address', 'commission', 'rate', 'materialCost') ? 'entries' : 'jobs';
}

/** Some headings mean several things, and only the cells tell which. */
function suits(name: ColumnName, table: Table, index: number, ledger: Ledger): boolean {
  const texts = (): string[] => [...new Set(cellsIn(table, [index]))].map(String);
  const key = headingKey(table.headings[index] ?? '');
  switch (name) {
    case 'jobType':
      return (
        key.includes('type') ||
        (texts().length <= MOST_TYPES &&
          texts().every((text) => text.length <= LIMITS.jobTypeName && /\D\D/.test(text)))
      );
    case 'ticket':
      return key !== 'jobid' || !isOwnExport(table);
    case 'fee':
      return !isOwnExport(table);
    case 'date':
      return !['day', 'completed', 'closed'].includes(key) || texts().some((text) => /\d/.test(text));
    case 'paid':
      return texts().some((text) => /\D/.test(text) && readWord(text, PAID_WORDS));
    case 'category':
      return key !== 'type' || !suits('kind', table, index, ledger);
    case 'kind':
      return texts().some((text) => readWord(text, KIND_WORDS));
    case 'company':
      return isOwnExport(table) || texts().some((text) => companyNamed(ledger, text) !== undefined);
    default:
      return true;
  }
}

export function suggestColumns(table: Table, kind: ImportKind, ledger: Ledger): Columns {
  const free = table.headings.map(headingKey);
  const columns: Columns = {};
  for (const [name, { keys }] of Object.entries(COLUMNS[kind]) as [ColumnName, { keys: string[] }][]) {
    const index = keys
      .map((key) => free.indexOf(key))
      .find((at) => at >= 0 && suits(name, table, at, ledger));
    if (index === undefined) continue;
    columns[name] = index;
    free[index] = '';
  }
  return columns;
}

export function suggestLayout(table: Table, columns: Columns, locale: string): Layout & { doubts: Doubts } {
  const dates = [...new Set(cellsIn(table, columnsHolding('day', columns)))];
  const { order, doubtful: date } = findOrder(dates);
  const { mark, doubtful: amount } = findDecimalMark(cellsIn(table, columnsHolding('amount', columns)));
  const rates = [...new Set(cellsIn(table, columnsHolding('rate', columns)))].filter(
    (cell) => !String(cell).includes('%') && readRate(cell, false),
  );
  const fractions = rates.filter((cell) => readRate(cell, true));
  const ratesAreFractions =
    !isOwnExport(table) && fractions.length > 0 && fractions.length >= rates.length / 2;
  const keys = table.headings.map(headingKey);
  return {
    columns,
    // Nobody writes the month first with points.
    dateOrder: order ?? (/^\d+\./.test(String(date)) ? 'dayFirst' : regionOrder(locale)),
    decimalMark: mark,
    ratesAreFractions,
    // As in Square's and Workiz's reports.
    includesTip:
      keys[columns.total ?? -1] === 'totalcollected' ||
      (keys.includes('tipamount') && keys.includes('techprofit')),
    doubts: { date, amount, year: dates.find(lacksYear), rate: ratesAreFractions ? fractions[0] : undefined },
  };
}
