/** Turns a file, or pasted text, into rows of cells. Every error's message is fit to show. */
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import Papa from 'papaparse';
import readXlsxFile from 'read-excel-file/universal';

import { formatCount } from '../values/text';
import { countHeadings, ROWS_ABOVE_HEADER } from './headings';

/** A workbook's numbers stay numbers, so that no region's marks apply to them. */
export type Cell = string | number;

export interface Sheet {
  name: string;
  rows: Cell[][];
}

const MB = 2 ** 20;
export const FILE_LIMITS = { bytes: 20 * MB, unpackedBytes: 80 * MB, rows: 50_000, columns: 300 };

const SAVE_AS = 'In your spreadsheet, choose Save As and then “Excel Workbook (.xlsx)” or “CSV UTF-8”.';
const SPLIT = 'Split it into smaller files.';
const SEPARATORS = ['\t', ';', ',', '|'];
// The reader would fill every row and column up to such a cell.
const FAR_CELL = /<(?:\w+:)?c [^>]*?r="(?:[A-Z]{3}\d+|[A-Z]+\d{6,})"[^>/]*>/;

class TooLarge extends Error {}

export function requireFileSize(bytes: number): void {
  if (bytes > FILE_LIMITS.bytes)
    throw new TooLarge(`This file is over ${FILE_LIMITS.bytes / MB} MB. ${SPLIT}`);
}

export function requireRowCount(rows: number): void {
  if (rows > FILE_LIMITS.rows)
    throw new TooLarge(`This file has over ${formatCount(FILE_LIMITS.rows)} rows. ${SPLIT}`);
}

/** Drops the apostrophe or ="…" with which exports keep a spreadsheet from reinterpreting text. */
function plainText(text: string): string {
  return text
    .trim()
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/^'(?=[=+\-@\t\r])|^="(.*)"$/, '$1');
}

/** Papa's own guess is misled by a title above the table, and by decimal commas. */
function separatorOf(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, 50_000), { delimiter, preview: ROWS_ABOVE_HEADER });
    const split = data.filter((row) => row.length > 1);
    return Math.max(0, ...split.map(countHeadings)) * ROWS_ABOVE_HEADER + split.length;
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))] as string;
}

export function readText(typed: string): Sheet[] {
  requireFileSize(typed.length);
  const text = typed.replace(/\r+\n|\r/g, '\n');
  const delimiter = separatorOf(text);
  const config = { delimiter, newline: '\n' } as const;
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) +"(?!")`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(spaceBeforeQuote, '$1"').trimEnd(), config);
  const [error] = errors;
  if (error && delimiter !== '\t')
    throw new Error(`Row ${(error.row ?? 0) + 1} has a quotation mark that isn't closed. ${SAVE_AS}`);
  // A spreadsheet copies a cell such as `"Ace" Hardware` as it is.
  const rows = error ? Papa.parse<string[]>(text, { ...config, fastMode: true }).data : data;
  return [{ name: '', rows: rows.map((row) => row.map(plainText)) }];
}

function unpack(bytes: Uint8Array): Unzipped {
  let size = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false;
      size += originalSize;
      if (size <= FILE_LIMITS.unpackedBytes) return true;
      throw new TooLarge(
        `This workbook is over ${FILE_LIMITS.unpackedBytes / MB} MB when unpacked. ${SPLIT}`,
      );
    },
  });
  for (const [name, part] of Object.entries(parts)) {
    if (!name.includes('worksheets/')) continue;
    const xml = strFromU8(part);
    requireRowCount((xml.match(/<\/c><\/row>/g)?.length ?? 0) - ROWS_ABOVE_HEADER);
    if (FAR_CELL.test(xml))
      throw new TooLarge('This workbook has cells far from its table. Copy the table to a new one.');
    // The reader takes a failed formula for an empty cell, which would count as 0.
    if (xml.includes(' t="e"')) parts[name] = strToU8(xml.replaceAll(' t="e"', ' t="str"'));
  }
  return parts;
}

function cellOf(value: unknown): Cell {
  // A workbook's dates have no zone; the reader gives them as UTC, at times a hair short.
  if (value instanceof Date)
    return new Date(value.getTime() + 500).toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
  return typeof value === 'number' ? value : plainText(String(value ?? ''));
}

export async function readFile(bytes: Uint8Array): Promise<Sheet[]> {
  requireFileSize(bytes.length);
  let text;
  try {
    if (String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04') {
      // The reader would inflate a large part in a Worker, which Hermes lacks.
      const sheets = await readXlsxFile(zipSync(unpack(bytes), { level: 0 }));
      return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellOf)) }));
    }
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    if (error instanceof TooLarge) throw error;
  }
  if (text === undefined || text.includes('\0'))
    throw new Error(`This file can't be read as it is saved. ${SAVE_AS}`);
  return readText(text);
}
