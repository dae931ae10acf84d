import { randomBytes } from 'node:crypto';
import { runInNewContext } from 'node:vm';

import { buildSync } from 'esbuild';
import { zipSync } from 'fflate';

import { blankLedger, TEST_DAY } from '../../testing/ledgers';
import { csvOf, resultOf, sampleRows, sourceOf, workbookOf } from '../../testing/spreadsheets';
import { formatDay } from '../values/days';
import { readDay } from './dates';
import { suggestLayout } from './layout';
import { readHundredths } from './numbers';
import { planJobs } from './plan-jobs';
import { FILE_LIMITS, readFile, readText } from './sheets';
import { findTables, rowName, sheetsBeside } from './tables';

const HEADINGS = ['Date', 'Client', 'Total', 'Parts', '%'];
const ROWS = [
  ['2026-01-25', 'Peña, "Ace"', 1250.5, 40, 50],
  ['2026-02-03', 'Total Wine', 85, 0, 12.5],
  ['2026-03-04', 'Pier; Cafe', 2310, 18.25, 35],
];
const JOBS = [
  {
    completedDate: '2026-01-25',
    client: 'Peña, "Ace"',
    total: 125_050,
    materialCost: 4_000,
    commissionRate: 50,
  },
  { completedDate: '2026-02-03', client: 'Total Wine', total: 8_500, materialCost: 0, commissionRate: 12.5 },
  {
    completedDate: '2026-03-04',
    client: 'Pier; Cafe',
    total: 231_000,
    materialCost: 1_825,
    commissionRate: 35,
  },
];

const plan = (sheets, locale) =>
  resultOf(planJobs(sourceOf(sheets, 'jobs', locale), blankLedger(), { companyId: null, paidThrough: null }));
const causes = ({ leftOut }) => leftOut.map(({ row, cause }) => `${rowName(row)}: ${cause}`);
const respelled = (columns, spell) => [
  HEADINGS,
  ...ROWS.map((row) => row.map((cell, index) => (columns.includes(index) ? spell(cell) : cell))),
];
const inRegion = (locale, currency) =>
  respelled([2, 3], new Intl.NumberFormat(locale, { style: 'currency', currency }).format);
const DATE_PATTERNS = [
  'M/d/yyyy',
  'M/d/yy',
  'dd/MM/yyyy',
  'dd.MM.yy',
  'yyyy/M/d',
  'yyyyMMdd',
  'MMM dd, yyyy',
  'd-MMM-yy',
  'EEEE, MMMM do yyyy',
  'M/d/yyyy h:mm a',
  "yyyy-MM-dd'T23:30:00Z'",
  'M/d',
  'EEE d MMM',
];

const LAYOUTS = {
  clean: [HEADINGS, ...ROWS],
  ...Object.fromEntries(
    DATE_PATTERNS.map((pattern) => [pattern, respelled([0], (day) => formatDay(day, pattern))]),
  ),
  dollars: inRegion('en-US', 'USD'),
  German: inRegion('de-DE', 'EUR'),
  French: inRegion('fr-FR', 'EUR'),
  Swiss: inRegion('de-CH', 'EUR'),
  accounting: respelled([2, 3], (amount) => (amount ? ` $ ${amount.toFixed(2)} ` : ' $ -   ')),
  scientific: respelled([2, 3, 4], (figure) => figure.toExponential(5)),
  'percent signs': respelled([4], (rate) => `${rate}%`),
  fractions: respelled([4], (rate) => rate / 100),
  'fractions among percents': respelled([4], (rate) => (rate === 35 ? rate : rate / 100)),
  'fractions under Commission': respelled([4], (rate) => rate / 100).with(0, HEADINGS.with(4, 'Commission')),
  'percents under Commission': respelled([4], (rate) => `${rate}%`).with(0, HEADINGS.with(4, 'Commission')),
  'headings again, in capitals': [
    HEADINGS,
    ...ROWS.toSpliced(
      1,
      0,
      HEADINGS.map((text) => text.toUpperCase()),
    ),
  ],
  'other headings': [['JOB DATE', ' customer_name ', 'Total ($)', 'Materials:', 'Commission (%)'], ...ROWS],
  'other order': [HEADINGS, ...ROWS].map((row) => ['', ...row.toReversed()]),
  'titles, gaps and sums': [
    ['Jobs, week 9'],
    ['Name', 'Sam', 'Date', '3/9/2026'],
    [],
    HEADINGS,
    ROWS[0],
    [],
    HEADINGS,
    ROWS[1],
    ROWS[2],
    ['Total', '', 3645.5],
    ['', '', 3645.5],
    [],
  ],
};
const FORMATS = {
  commas: (rows) => Buffer.from(`\ufeff${csvOf(rows)}`),
  semicolons: (rows) => Buffer.from(`sep=;\n${csvOf(rows, ';')}`),
  tabs: (rows) => Buffer.from(csvOf(rows, '\t').replaceAll('\r\n', '\r')),
  workbook: (rows) => workbookOf({ About: [['Made by the office'], ['for Sam']], Jobs: rows }),
};

describe.each(Object.entries(FORMATS))('%s', (_format, write) => {
  test.each(Object.entries(LAYOUTS))('%s reads as the clean file does', async (_layout, rows) => {
    const { records, leftOut } = plan(await readFile(write(rows)));
    expect(records).toMatchObject(JOBS);
    expect(leftOut.filter(({ isFault }) => isFault)).toEqual([]);
  });
});

test('dates that read either way follow the region, and are marked as doubtful', () => {
  const sheets = readText('Date,Total\n03/02/2026,5');
  expect(plan(sheets, 'en-US').records[0].completedDate).toBe('2026-03-02');
  expect(plan(sheets, 'en-GB').records[0].completedDate).toBe('2026-02-03');
  expect(sourceOf(sheets).layout.doubts).toEqual({ date: '03/02/2026' });
  expect(sourceOf(readText('Date,Total\n03/02/2026,5\n25/02/2026,5')).layout).toMatchObject({
    dateOrder: 'dayFirst',
    doubts: { date: undefined },
  });
  expect(sourceOf(readText('Date;Total;Rate\nMar 5;1.250;1')).layout.doubts).toEqual({
    year: 'Mar 5',
    amount: '1.250',
    rate: '1',
  });
});

test.each([
  '2/30/2026',
  '13/13/2026',
  'March 2026',
  'Monday',
  '1/2/3/4',
  '3/4/202',
  '1899-12-30',
  12.5,
  'Week 3',
])('%s is no date', (cell) => {
  expect(readDay(cell, 'monthFirst', TEST_DAY)).toBeUndefined();
});

test.each(
  [
    ['($8.40)', -840],
    ['-$8.40', -840],
    ['8.40-', -840],
    ['48.625', 4_863],
    [1.005, 101],
    [0.1 + 0.2, 30],
    ['USD 1,250', 125_000],
    ['1e3'],
    ['12abc'],
    ['50¢'],
    ['1$5'],
    ['10-20'],
    ['1,2,3'],
    ['50%'],
  ].map(([cell, cents]) => [cell, cents]),
)('the amount %s is %s', (cell, cents) => {
  expect(readHundredths(cell, '.')).toBe(cents);
});

test('each row that is left out has its number and cause, and the others go on', () => {
  const result = plan(
    readText(
      'Week 9\nDate,Client,Total\n3/1/26,A,TBD\n\nDate,Client,Total\n,B,5\n3/1/26,C,-5\n3/1/26,D,1,250\n3/1/26,E,7\nTOTAL:,,12',
    ),
  );
  expect(result.records).toMatchObject([{ client: 'E' }]);
  expect(causes(result)).toEqual([
    "Row 3: Job total: “TBD” isn't an amount",
    'Row 4: Empty',
    'Row 5: The headings again',
    'Row 6: It has no date',
    "Row 7: Job total: Can't be negative",
    'Row 8: It has more cells than there are headings',
    'Row 10: A sum',
  ]);
});

test("a sheet a month is one table, and a failed formula isn't 0", async () => {
  const result = plan(
    await readFile(
      workbookOf({ Jan: [HEADINGS, ROWS[0]], Feb: [HEADINGS, ROWS[1], ['2026-02-04', 'B', '#REF!']] }),
    ),
  );
  expect(result.records).toMatchObject(JOBS.slice(0, 2));
  expect(causes(result)).toEqual(["Feb, row 3: Job total: “#REF!” isn't an amount"]);
});

test('a sheet with other headings is named as not read', () => {
  const sheet = (name, headings) => ({ name, rows: [headings, ROWS[0]] });
  const tables = findTables([
    sheet('Jan', HEADINGS.slice(0, 3)),
    sheet('Feb', HEADINGS),
    sheet('Mar', HEADINGS),
  ]);
  expect(sheetsBeside(tables[0], tables)).toEqual(['Jan']);
});

test.each(['Date,Client,Parts,Total', 'Date,Item,Cost', 'Date,Client,Tip,Total,Parts'])(
  "a second table, headed %s, isn't read by the first one's columns",
  (headings) => {
    const result = plan(
      readText(`Date,Client,Total,Parts\n3/1/26,A,200,20\n3/1/26,C,90,0\n${headings}\n3/2/26,B,10`),
    );
    expect(result.records).toMatchObject([{ total: 20_000 }, { total: 9_000 }]);
    expect(causes(result)[1]).toMatch('Row 5: The headings in row 4 differ');
  },
);

test.each([
  ['10.625', 'en-US', 1_063],
  ['10,625', 'de-DE', 1_063],
  ['1,625', 'en-US', 162_500],
  ['1.625', 'de-DE', 162_500],
  ['1.250', 'en-US', 125_000],
])('a lone %s in %s is %i cents, unless the user says otherwise', (cell, locale, cents) => {
  const sheets = readText(`Date;Total;Commission\n2026-03-01;85;${cell}`);
  expect(plan(sheets, locale).records).toMatchObject([{ commissionAmount: cents }]);
  expect(sourceOf(sheets, 'jobs', locale).layout.doubts).toEqual({ amount: cell });
});

test("an earlier answer settles a doubt, but doesn't overrule the cells", () => {
  const chosen = { dateOrder: 'dayFirst', decimalMark: ',' };
  const layoutOf = (row) =>
    suggestLayout(findTables(readText(`Date;Total\n${row}`))[0], { date: 0, total: 1 }, 'en-US', chosen);
  expect(layoutOf('3/2/26;1,250')).toMatchObject(chosen);
  expect(layoutOf('3/25/26;12.50')).toMatchObject({ dateOrder: 'monthFirst', decimalMark: '.' });
});

test('a date written once for several rows is asked about, and can carry down', () => {
  const source = sourceOf(readText('Date,Client,Total\n2/23/26,A,5\n,B,6\n,Total,11\n2/24/26,C,TBD\n,D,7'));
  expect(source.layout).toMatchObject({ datesCarryDown: false, doubts: { undated: 'B' } });
  const layout = suggestLayout(source.table, source.layout.columns, 'en-US', { datesCarryDown: true });
  expect(
    resultOf(planJobs({ ...source, layout }, blankLedger(), { companyId: null, paidThrough: null })).records,
  ).toMatchObject([
    { client: 'A' },
    { client: 'B', completedDate: '2026-02-23' },
    { client: 'D', completedDate: '2026-02-24' },
  ]);
});

test('a dated sum with no label is named, unless jobs without a name are usual', () => {
  const rows = '2/23/26,A,5\n2/24/26,B,6\n2/28/26,,11';
  expect(causes(plan(readText(`Date,Client,Total\n${rows}\n${rows}`)))).toEqual([
    expect.stringMatching('Row 4: It adds up'),
    expect.stringMatching('Row 7: It adds up'),
  ]);
  expect(plan(readText(`Date,Client,Total\n2/22/26,,9\n${rows}`)).records).toHaveLength(4);
});

test('a job number loses the format that a spreadsheet gave it', () => {
  const { records } = plan(readText('Date;Job #\n3/1/26;1,000\n3/1/26;1041.0\n3/1/26;007.1'));
  expect(records.map(({ ticket }) => ticket)).toEqual(['1000', '1041', '007.1']);
});

test('pasted rows need no headings, and keep their quotation marks', () => {
  expect(findTables(readText('3/1/26\t"Ace" Shop\t50\n3/2/26\tB\t60\n'))).toMatchObject([
    { headings: ['', '', ''], rows: [{ cells: ['3/1/26', '"Ace" Shop', '50'] }, { number: 2 }] },
  ]);
});

test.each([
  ['Windows-1252', Buffer.from('Date,Client\n3/1/26,Peña', 'latin1')],
  ['UTF-16', Buffer.from('Date,Client\n3/1/26,Chen', 'utf16le')],
  ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a torn workbook', workbookOf({ Jobs: ROWS }).slice(0, 300)],
  ['an open quotation', Buffer.from('Date,Client\n3/1/26,"Ace\n3/2/26,B')],
])('%s gets a message that says how to save the file', async (_name, bytes) => {
  await expect(readFile(bytes)).rejects.toThrow('CSV UTF-8');
});

test('what is too large is refused with its limit', async () => {
  await expect(readFile(new Uint8Array(FILE_LIMITS.bytes + 1))).rejects.toThrow('over 20 MB');
  const swollen = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(100_000) }));
  // The size that the archive's directory states.
  swollen.writeUInt32LE(FILE_LIMITS.unpackedBytes + 1, swollen.lastIndexOf('PK\x01\x02') + 24);
  await expect(readFile(swollen)).rejects.toThrow('over 80 MB when unpacked');
  const withRows = (count) => findTables(readText(`Date,Total\n${'3/1/26,5\n'.repeat(count)}`));
  expect(withRows(50_000)[0].rows).toHaveLength(50_000);
  expect(() => withRows(50_001)).toThrow('over 50,000 rows');
});

test('a workbook of 2,000 rows needs no Worker, and lets the screen have turns', async () => {
  const { outputFiles } = buildSync({
    entryPoints: [`${__dirname}/sheets.ts`],
    bundle: true,
    platform: 'browser',
    globalName: 'reader',
    write: false,
  });
  const engine = {
    TextDecoder,
    TextEncoder,
    Blob,
    setTimeout: jest.fn(setTimeout),
    file: [...workbookOf({ Jobs: sampleRows(1, 2_000, 300) })],
  };
  const [{ rows }] = await runInNewContext(
    `${outputFiles[0].text}; reader.readFile(Uint8Array.from(file))`,
    engine,
  );
  expect(rows).toHaveLength(2_001);
  expect(engine.setTimeout).toHaveBeenCalled();
}, 60_000);
