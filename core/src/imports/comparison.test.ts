import { addCompany, addCompletedJob, addJob, pay, testId } from '../../testing/commands';
import { ledgerWith, TEST_DAY } from '../../testing/ledgers';
import { Random } from '../../testing/random';
import { resultOf, sampleRows, sourceOf } from '../../testing/spreadsheets';
import { differencesPage, differencesText } from '../documents/differences';
import { shiftDay } from '../values/days';
import { sumOf } from '../values/lists';
import { moneyFormat } from '../values/money';
import { compare, jobOf, listedPayday, readOfficeList } from './comparison';
import { pairKey } from './matching';
import { readText } from './sheets';

const SCOPE = { companyId: null, period: { from: '2026-02-01', to: TEST_DAY }, today: TEST_DAY };
const compared = (sheets, ledger, answers) =>
  compare(resultOf(readOfficeList(sourceOf(sheets))), ledger, SCOPE, answers);
const kinds = ({ findings }) => findings.map(({ kind }) => kind).sort();

describe.each([true, false])('with job numbers: %s', (hasNumbers) => {
  test.each([1, 2, 3, 4, 5])('exactly the planted differences are found (seed %i)', (seed) => {
    const random = new Random(seed);
    const [headings, ...rows] = sampleRows(seed, 300, 28);
    const [logged, listed, planted] = [[], [], []];
    for (const [index, row] of rows.entries()) {
      const [ticket, completedDate, client, address, , total, parts, commissionRate] = row;
      const fate = random.chance(0.15) ? random.pick(['missing', 'unlogged', 'differs']) : 'agrees';
      if (fate !== 'unlogged')
        logged.push(
          addCompletedJob(index, {
            ticket,
            completedDate,
            client,
            address,
            total: total * 100,
            materialCost: parts * 100,
            commissionRate,
          }),
        );
      const theirs = [
        hasNumbers ? `#${ticket.toLowerCase()}` : '',
        shiftDay(completedDate, random.between(-1, 1)),
        client.toUpperCase(),
        `${address.replace('Street', 'St.').replace('Orchard', 'Orchrad').replace('Harbor', 'Harbour')}, Exampleton`,
        ...row.slice(4),
      ];
      const [column, field] = random.pick([
        [5, 'total'],
        [6, 'materialCost'],
        [7, 'commissionRate'],
        [8, 'commissionAmount'],
      ]);
      if (fate === 'differs') theirs[column] += 1.25;
      if (fate !== 'missing') listed.push(theirs);
      if (fate !== 'agrees') planted.push(`${index + 1} ${fate} ${fate === 'differs' ? field : ''}`);
    }
    const ledger = ledgerWith(...logged);
    const { findings, mine, theirs } = compared(
      [{ name: '', rows: [headings, ...listed.reverse()] }],
      ledger,
    );
    const found = findings.filter(({ kind }) => kind !== 'agrees');
    expect(found.map((one) => `${parseInt(jobOf(one).address)} ${one.kind} ${one.differing}`).sort()).toEqual(
      planted.sort(),
    );
    expect(mine).toBe(sumOf(ledger.jobs.values(), (job) => job.commissionAmount));
    expect(theirs).toBe(sumOf(listed, (row) => row[8] * 100));
    expect(sumOf(found, ({ amount }) => amount)).toBe(theirs - mine);
  });
});

const DELI = { client: 'Harbor Deli', address: '40 Quay Rd', completedDate: '2026-03-03' };
const list = (...rows) => readText(['Date,Client,Address,Total', ...rows].join('\n'));

test.each([
  ['2026-03-04,Harbour Deli LLC,,500', ['agrees']],
  ['2026-03-03,,40 Quay Road,450', ['differs']],
  ['2026-03-03,,,500', ['agrees']],
  ['2026-03-03,J. Okafor,,500', ['doubtful']],
  ['2026-03-07,Harbor Deli,,500', ['doubtful']],
  ['2026-03-04,Harbor Deli,,90', ['doubtful']],
  ['2026-03-03,Harbor Deli,41 Quay Rd,500', ['doubtful']],
  ['2026-03-03,Pier Cafe,9 Mill St,500', ['missing', 'unlogged']],
])('%s: %s', (row, expected) => {
  expect(kinds(compared(list(row), ledgerWith(addCompletedJob(1, DELI))))).toEqual(expected);
});

test('a row that fits two jobs equally is asked about, and the answer stands', () => {
  const ledger = ledgerWith(addCompletedJob(1, DELI), addCompletedJob(2, { ...DELI, total: 30_000 }));
  const sheets = list('2026-03-03,Harbor Deli,,400');
  const question = compared(sheets, ledger).findings.find(({ kind }) => kind === 'doubtful');
  const matched = (answer) =>
    compared(sheets, ledger, new Map([[pairKey(question.line, question.mine.id), answer]])).findings.find(
      ({ kind }) => kind === 'differs',
    ).mine;
  expect(matched(true)).toBe(question.mine);
  expect(matched(false)).not.toBe(question.mine);
});

test.each(['Total commission', 'Week 9 total', 'March totals:', 'Balance due', 'NET PAY', 'Weekly sum'])(
  "a row labelled %s isn't one of the office's jobs",
  (label) => {
    const sheets = list('2026-03-03,Harbor Deli,,500', '2026-03-04,New Balance,,100', `,${label},,600`);
    expect(compared(sheets, ledgerWith(addCompletedJob(1, DELI))).theirs).toBe(6_000);
  },
);

test('parts that the office left empty differ from mine', () => {
  const sheets = readText('Date,Client,Total,Parts\n2026-03-03,Harbor Deli,500,');
  expect(
    compared(sheets, ledgerWith(addCompletedJob(1, { ...DELI, materialCost: 4_000 }))).findings,
  ).toMatchObject([{ differing: ['materialCost'] }]);
});

test('only that company and period count, and a job that was never closed earns nothing', () => {
  const ledger = ledgerWith(
    addCompany(9, { name: 'Other' }),
    addCompletedJob(1, { companyId: testId(9) }),
    addCompletedJob(2, { completedDate: '2026-01-10' }),
    addJob(3, { total: 50_000 }),
  );
  expect(compared(list('2026-03-10,Client 3,,500', '2026-01-20,Old,,70'), ledger)).toMatchObject({
    findings: [{ differing: ['status'], amount: 5_000 }],
    mine: 0,
    outside: 1,
  });
});

test("payday takes the listed jobs at the office's figures, and the differences can be sent", () => {
  const ledger = ledgerWith(
    addCompletedJob(1, DELI),
    addCompletedJob(2, { client: '<b>Pier</b>', total: 9_000 }),
    addCompletedJob(3),
    pay(4, [3]),
  );
  const comparison = compared(list('2026-03-03,Harbor Deli,,450', '2026-03-10,Client 3,,500'), ledger);
  expect(listedPayday(comparison)).toMatchObject({ items: [{ id: testId(1) }], received: 4_500 });
  const parts = [comparison, ledger, SCOPE, moneyFormat('en-US', 'USD')];
  expect(differencesText(...parts)).toContain(
    'Mar 3 · Harbor Deli · 40 Quay Rd: −$5.00\n  Job total: mine $500.00, office $450.00',
  );
  expect(differencesText(...parts)).toContain('Difference: −$14.00');
  expect(differencesPage(...parts).html).toContain('&lt;b&gt;Pier');
});
