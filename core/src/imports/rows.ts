/** Reads a table's rows into values, and says why any row can't be. */
import type { Day } from '../values/days';
import { keysOf, type Values } from '../values/objects';
import { Refusal } from '../values/refusal';
import { readDay } from './dates';
import { ALL_COLUMNS, headingKey, startsTable, type ColumnName } from './headings';
import type { Layout } from './layout';
import { readHundredths, readRate } from './numbers';
import type { Cell } from './sheets';
import { isEmpty, type Row, type Table } from './tables';
import { isSumLabel, readWord } from './words';

export interface Source {
  table: Table;
  layout: Layout;
  today: Day;
  /** The account's currency, as a code and as a sign. */
  units: readonly string[];
}

/** An empty cell is absent. Amounts are cents, and can be negative. */
export type RowValues = {
  [N in ColumnName]?: (typeof ALL_COLUMNS)[N]['holds'] extends 'text' | 'day' ? string : number;
};

export interface LeftOut {
  row: Row;
  cause: string;
  /** It holds something that the user may want to put right. */
  isFault: boolean;
}

export const NOTHING = /^(\W?\s*[-–—]+|n\/a|null)$/i;
// A spreadsheet may write job number 1041 as 1,041 or 1041.0.
const FORMATTED_NUMBER = /^(\d+|\d{1,3}(?:,\d{3})+)(?:[.,]00?)?$/;
const NOUNS = { day: 'a date', amount: 'an amount', rate: 'a rate up to 100%', text: 'text' };

export function unreadable(message: string): Refusal {
  return new Refusal(400, { code: 'unreadable_row', message });
}

function quoted(name: ColumnName, cell: Cell): string {
  return `${ALL_COLUMNS[name].label}: “${String(cell).slice(0, 40)}”`;
}

export function wordIn<T extends string>(
  values: RowValues,
  name: ColumnName,
  words: Record<T, RegExp>,
): T | undefined {
  const cell = values[name];
  if (cell === undefined) return undefined;
  const word = readWord(cell, words);
  if (!word)
    throw unreadable(`${quoted(name, cell)} isn't one of ${keysOf(words).join(', ').replace('_', ' ')}`);
  return word;
}

function cellReader(name: ColumnName, { layout, today, units }: Source): (cell: Cell) => Cell | undefined {
  const { holds } = ALL_COLUMNS[name];
  if (name === 'ticket')
    return (cell) =>
      String(cell).replace(FORMATTED_NUMBER, (_all, whole: string) => whole.replace(/\D/g, ''));
  if (holds === 'text') return String;
  const read = {
    day: (cell: Cell) => readDay(cell, layout.dateOrder, today, layout.yearsBack),
    amount: (cell: Cell) => readHundredths(cell, layout.decimalMark, units),
    rate: (cell: Cell) => readRate(cell, layout.ratesAreFractions),
  }[holds];
  // Most dates, prices and rates come many times.
  const known = new Map<Cell, Cell | undefined>();
  return (cell) => (known.has(cell) ? known : known.set(cell, read(cell))).get(cell);
}

/** Why the row is no record at all, if it isn't. */
function fillerOf({ cells }: Row, { table, layout: { columns } }: Source): string | undefined {
  if (isEmpty(cells)) return 'Empty';
  const filled = cells.filter((cell) => cell !== '');
  if (filled.length > 1 && filled.every((cell) => table.headings.includes(cell as string)))
    return 'The headings again';
  if (startsTable(cells)) return 'Headings';
  const naming = [
    columns.date,
    columns.scheduledDate,
    columns.client,
    columns.address,
    columns.ticket,
    columns.category,
  ].flatMap((index) => (index === undefined ? [] : [cells[index] ?? '']));
  if ([filled[0] ?? '', ...naming].some(isSumLabel)) return 'A sum';
  return naming.length > 1 && isEmpty(naming) ? 'A sum or a note' : undefined;
}

/** A week's sum may carry a date and no label. Where every job so far has a name, that gives it away. */
function sumGuard(): (values: RowValues) => RowValues {
  const totals: number[] = [];
  let areAllNamed = true;
  return (values) => {
    const { client, address, ticket, total = 0 } = values;
    if (client ?? address ?? ticket) totals.push(total);
    else if (areAllNamed) {
      let [sum, count] = [0, 0];
      while (sum < total && count < totals.length) {
        count += 1;
        sum += totals.at(-count) ?? 0;
      }
      if (sum === total && count > 1)
        throw unreadable('It adds up the rows above. If it is a job, give it a client');
      areAllNamed = false;
    }
    return values;
  };
}

/** A step a row. `take` can throw a Refusal for a faulty row, or give the cause for leaving out a sound one. */
export function* readRows(
  source: Source,
  leftOut: LeftOut[],
  take: (values: RowValues, row: Row) => string | void,
): Generator<void> {
  const { table, layout } = source;
  const readers = keysOf(layout.columns).map((name) => ({ name, read: cellReader(name, source) }));
  const movesColumns = ({ cells }: Row): boolean =>
    Object.values(layout.columns).some(
      (at) => headingKey(cells[at] ?? '') !== headingKey(table.headings[at] ?? ''),
    );
  let otherHeader: Row | undefined;
  const unlessSum = sumGuard();
  let lastDate: Cell = '';
  function valuesOf({ cells, sheet }: Row): RowValues {
    if (otherHeader && otherHeader.sheet === sheet)
      throw unreadable(`The headings in row ${otherHeader.number} differ. Give that table its own sheet`);
    if (!isEmpty(cells.slice(table.headings.length)))
      throw unreadable('It has more cells than there are headings');
    const values: Values = {};
    for (const { name, read } of readers) {
      const cell =
        name === 'date' && layout.datesCarryDown ? lastDate : (cells[layout.columns[name] ?? -1] ?? '');
      if (cell === '' || NOTHING.test(String(cell))) continue;
      values[name] = read(cell);
      if (values[name] === undefined)
        throw unreadable(`${quoted(name, cell)} isn't ${NOUNS[ALL_COLUMNS[name].holds]}`);
    }
    return values;
  }
  for (const row of table.rows) {
    if (startsTable(row.cells)) otherHeader = movesColumns(row) ? row : undefined;
    lastDate = row.cells[layout.columns.date ?? -1] || lastDate;
    try {
      const cause = fillerOf(row, source) ?? take(unlessSum(valuesOf(row)), row);
      if (cause) leftOut.push({ row, cause, isFault: false });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      leftOut.push({ row, cause: error.message, isFault: true });
    }
    yield;
  }
}
