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
import { isSumLabel, KIND_WORDS, PAID_WORDS, readWord } from './words';

export interface Layout {
  columns: Columns;
  dateOrder: DateOrder;
  /** For dates with no year. */
  yearsBack: number;
  decimalMark: DecimalMark;
  ratesAreFractions: boolean;
  /** The total and the commission both count the tip in. */
  includesTip: boolean;
  /** A date is written once for several rows, as a merged cell is. */
  datesCarryDown: boolean;
}

/** A cell of each kind that could be meant in two ways. */
export type Doubts = Partial<Record<'date' | 'year' | 'amount' | 'rate' | 'undated', Cell>>;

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
    case 'rate': {
      const figures = texts().filter((text) => /[1-9]/.test(text));
      const rates = figures.filter((text) => /%$|^0?[.,]\d+$/.test(text));
      return !ALL_COLUMNS.commission.keys.includes(key) || rates.length > figures.length / 2;
    }
    case 'status':
      return key !== 'status' || !suits('paid', table, index, ledger);
    case 'paid': {
      const words = texts()
        .filter((text) => /\D/.test(text) && headingKey(text) !== key)
        .map((text) => readWord(text, PAID_WORDS));
      // Beside "Paid" and nothing else, "Pending" is done work that waits for its pay.
      return key === 'status' ? words.includes('yes') && words.every(Boolean) : words.some(Boolean);
    }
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

/** The name on a row that lacks a date, where the table has only one to give. */
function findUndated({ rows }: Table, columns: Columns): Cell | undefined {
  if (columns.scheduledDate !== undefined) return undefined;
  return rows
    .filter(({ cells }) => cells[columns.date ?? -1] === '')
    .map(({ cells }) => cells[columns.client ?? columns.address ?? columns.ticket ?? columns.category ?? -1])
    .find((name) => name && !isSumLabel(name));
}

/** What the user chose, now or for an earlier file like this one, settles only what the cells leave in doubt. */
export function suggestLayout(
  table: Table,
  columns: Columns,
  locale: string,
  chosen: Partial<Layout> = {},
): Layout & { doubts: Doubts } {
  const dates = [...new Set(cellsIn(table, columnsHolding('day', columns)))];
  const { order, doubtful: date } = findOrder(dates);
  const { mark, doubtful: amount } = findDecimalMark(
    cellsIn(table, columnsHolding('amount', columns)),
    locale,
  );
  const rates = [...new Set(cellsIn(table, columnsHolding('rate', columns)))].filter(
    (cell) => !String(cell).includes('%') && readRate(cell, false),
  );
  const fractions = rates.filter((cell) => readRate(cell, true) !== readRate(cell, false));
  const ratesAreFractions =
    !isOwnExport(table) && fractions.length > 0 && fractions.length >= rates.length / 2;
  const keys = table.headings.map(headingKey);
  const undated = findUndated(table, columns);
  return {
    columns,
    // Nobody writes the month first with points.
    dateOrder:
      (date ? chosen.dateOrder : undefined) ??
      order ??
      (/^\d+\./.test(String(date)) ? 'dayFirst' : regionOrder(locale)),
    yearsBack: chosen.yearsBack ?? 0,
    decimalMark: (amount ? chosen.decimalMark : undefined) ?? mark,
    ratesAreFractions: ratesAreFractions && (chosen.ratesAreFractions ?? true),
    // As in Square's and Workiz's reports.
    includesTip:
      chosen.includesTip ??
      (keys[columns.total ?? -1] === 'totalcollected' ||
        (keys.includes('tipamount') && keys.includes('techprofit'))),
    datesCarryDown: undated !== undefined && (chosen.datesCarryDown ?? false),
    doubts: {
      date,
      amount,
      undated,
      year: dates.find(lacksYear),
      rate: ratesAreFractions ? fractions[0] : undefined,
    },
  };
}
