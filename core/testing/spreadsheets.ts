import escapeHtml from 'escape-html';
import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

import type { ImportKind } from '../src/imports/headings';
import { suggestColumns, suggestLayout } from '../src/imports/layout';
import type { Source } from '../src/imports/rows';
import type { Cell, Sheet } from '../src/imports/sheets';
import { findTables, type Table } from '../src/imports/tables';
import { dayNumber, shiftDay, type Day } from '../src/values/days';
import { blankLedger, TEST_DAY } from './ledgers';
import { Random } from './random';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const NAMES = ['Peña', 'Chen', 'Okafor', 'Novak', 'Haddad', 'Larsen', 'Moreau', 'Tanaka'];
const STREETS = ['Quay Rd', 'Mill Street', 'Orchard Ave', 'Harbor Blvd', 'Juniper Ln'];

export function csvOf(rows: Cell[][], delimiter: string = ','): string {
  return Papa.unparse(rows, { delimiter });
}

function cellXml(cell: Cell, place: string): string {
  if (typeof cell === 'number') return `<c r="${place}"><v>${cell}</v></c>`;
  if (/^\d{4}-\d\d-\d\d$/.test(cell)) return `<c r="${place}" s="1"><v>${dayNumber(cell) + 25_569}</v></c>`;
  if (/^#.*!$/.test(cell)) return `<c r="${place}" t="e"><v>${cell}</v></c>`;
  return cell && `<c r="${place}" t="inlineStr"><is><t>${escapeHtml(cell)}</t></is></c>`;
}

/** An XLSX file. `YYYY-MM-DD` becomes a date cell, and `#REF!` a failed formula. */
export function workbookOf(sheets: Record<string, Cell[][]>): Uint8Array {
  const names = Object.keys(sheets);
  const main = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
  const rowXml = (row: Cell[], index: number): string =>
    `<row r="${index + 1}">${row.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;
  const parts = {
    'xl/workbook.xml': `<workbook ${main} xmlns:r="${RELATIONS}"><sheets>${names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_, index) => `<Relationship Id="s${index}" Type="${RELATIONS}/worksheet" Target="worksheets/sheet${index}.xml"/>`).join('')}<Relationship Id="styles" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet ${main}><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index}.xml`,
        `<worksheet ${main}><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])));
}

/** Headings, then that many jobs from the `days` before `today`, at 40% of the total. */
export function sampleRows(seed: number, count: number, days: number, today: Day = TEST_DAY): Cell[][] {
  const random = new Random(seed);
  const rows = Array.from({ length: count }, (_, index) => {
    const total = random.between(20, 300) * 5;
    return [
      `J${10_000 + index}`,
      shiftDay(today, -random.between(1, days)),
      `${random.pick(NAMES)} ${random.pick(['Deli', 'Dental', 'Motors', 'Rentals'])}`,
      `${index + 1} ${random.pick(STREETS)}`,
      random.pick(['Lockout', 'Rekey', 'Safe']),
      total,
      random.between(0, 60),
      40,
      (total * 2) / 5,
    ];
  });
  return [['Job #', 'Date', 'Customer', 'Address', 'Job type', 'Total', 'Parts', '%', 'Commission'], ...rows];
}

/** The likeliest table, read as suggested. */
export function sourceOf(sheets: Sheet[], kind: ImportKind = 'jobs', locale: string = 'en-US'): Source {
  const table = findTables(sheets)[0] as Table;
  return {
    table,
    layout: suggestLayout(table, suggestColumns(table, kind, blankLedger()), locale),
    today: TEST_DAY,
    units: ['USD', '$'],
  };
}

export function resultOf<T>(steps: Generator<void, T>): T {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
