/** Finds the table in each sheet. */
import { groupBy, sumOf } from '../values/lists';
import { countHeadings, headingKey, ROWS_ABOVE_HEADER, startsTable } from './headings';
import { FILE_LIMITS, requireRowCount, type Cell, type Sheet } from './sheets';

export interface Row {
  /** As the spreadsheet numbers it. */
  number: number;
  /** Named where the table joins several. */
  sheet?: string;
  cells: readonly Cell[];
}

export interface Table {
  name: string;
  /** The names of those that it holds. */
  sheets: string[];
  /** Empty for a column that has none. */
  headings: string[];
  rows: Row[];
}

export const isEmpty = (cells: readonly Cell[]): boolean => cells.every((cell) => cell === '');

export function rowName({ number, sheet }: Row): string {
  return sheet ? `${sheet}, row ${number}` : `Row ${number}`;
}

export function cellsIn({ rows }: Table, columns: readonly number[]): Cell[] {
  return columns.flatMap((index) =>
    rows.map(({ cells }) => cells[index] ?? '').filter((cell) => cell !== ''),
  );
}

/** -1 if the rows start at once, as pasted ones may. */
function findHeader(rows: readonly Cell[][]): number {
  const top = rows.slice(0, ROWS_ABOVE_HEADER);
  const hasFigure = (row: Cell[] = []): boolean => row.some((cell) => /^\W*\d[\d\W]*$/.test(String(cell)));
  // Of two tables on a sheet the upper one counts, since what is above the header goes unread.
  const upper = top.findIndex(
    (row, at) =>
      startsTable(row) && countHeadings(row) > 2 && hasFigure(top[at + 1]) && hasFigure(top[at + 2]),
  );
  const known = top.map((row) => countHeadings(row) - Number(hasFigure(row)));
  if (Math.max(...known) >= 2)
    return known.findIndex((count, at) => at === upper || count === Math.max(...known));
  const widths = top.map((row) => row.filter((cell) => cell !== '').length);
  const widest = widths.indexOf(Math.max(...widths));
  return hasFigure(top[widest]) ? -1 : widest;
}

function tableOf({ name, rows }: Sheet): Table {
  const header = findHeader(rows);
  const body = rows.map((cells, index) => ({ number: index + 1, cells })).slice(header + 1);
  while (body.length > 0 && isEmpty(body.at(-1)?.cells ?? [])) body.pop();
  const width = rows[header]?.length ?? rows.reduce((most, row) => Math.max(most, row.length), 0);
  if (width > FILE_LIMITS.columns)
    throw new Error(`This file has over ${FILE_LIMITS.columns} columns. Delete those that you don't need.`);
  return {
    name,
    sheets: [name],
    rows: body,
    headings: Array.from({ length: width }, (_, index) => String(rows[header]?.[index] ?? '')),
  };
}

function joined(tables: Table[]): Table[] {
  const [first] = tables;
  if (!first || tables.length === 1) return tables;
  const rows = tables.flatMap((table) => table.rows.map((row) => ({ ...row, sheet: table.name })));
  return [
    {
      name: `${first.name} and ${tables.length - 1} more like it`,
      sheets: tables.map(({ name }) => name),
      headings: first.headings,
      rows,
    },
    ...tables,
  ];
}

/** The names of the sheets that have rows, but none in this table. */
export function sheetsBeside(table: Table, tables: readonly Table[]): string[] {
  return [...new Set(tables.flatMap(({ sheets }) => sheets))].filter((name) => !table.sheets.includes(name));
}

/** The likeliest first. Sheets with the same headings, such as one a month, are also offered as one table. */
export function findTables(sheets: readonly Sheet[]): Table[] {
  const tables = sheets.map(tableOf).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0)
    throw new Error('No rows were found. Use a table with one row for each job or entry.');
  requireRowCount(sumOf(tables, ({ rows }) => rows.length));
  return [...groupBy(tables, ({ headings }) => headings.map(headingKey).join().replace(/,+$/, '')).values()]
    .flatMap(joined)
    .sort((a, b) => countHeadings(b.headings) - countHeadings(a.headings) || b.rows.length - a.rows.length);
}
