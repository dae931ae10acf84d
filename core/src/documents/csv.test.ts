import Papa from 'papaparse';

import { addCompletedJob, addEntry, addJob, addJobType, pay, testId } from '../../testing/commands';
import { blankLedger, ledgerWith } from '../../testing/ledgers';
import { CSV_TABLES } from './csv';
import { ledgerCsv } from './ledger-csv';

const rowsOf = (ledger, table) =>
  Papa.parse(ledgerCsv(ledger, table), { header: true, skipEmptyLines: true }).data;

test.each(CSV_TABLES)('an empty table of %s is the header alone', (table) => {
  expect(ledgerCsv(blankLedger(), table)).toMatch(/^\ufeff[A-Z][\w ,()]+\r\n$/);
});

test('rows come by date, with decimal amounts and the type by name', () => {
  const ledger = ledgerWith(
    addJobType(9, { name: 'Rekey' }),
    addCompletedJob(1, { total: 123_456, jobTypeId: testId(9) }),
    addJob(2, { total: 8_000, materialCost: 9_500, commissionRate: 2.3, scheduledDate: '2026-01-05' }),
    addEntry(3, { amount: 5, date: '2026-02-01' }),
    pay(4, [1]),
  );
  expect(rowsOf(ledger, 'jobs')).toMatchObject([
    { 'Job type': 'Untyped', Profit: '-15.00', 'Commission rate': '2.3', 'Completed date': '' },
    { 'Job type': 'Rekey', Total: '1234.56', Commission: '123.46', 'Completed date': '2026-03-10' },
  ]);
  expect(rowsOf(ledger, 'entries')).toMatchObject([
    { Date: '2026-02-01', Amount: '0.05', Source: 'manual' },
    { Category: 'Commission', Amount: '123.46', Source: 'job' },
  ]);
  expect(rowsOf(ledger, 'payouts')).toMatchObject([
    { 'Paid date': '2026-03-10', Amount: '123.46', Jobs: '1' },
  ]);
});

test('the file starts with a UTF-8 byte-order mark, and a note with commas, quotes and lines is one cell', () => {
  const notes = 'rekey, 2 "locks"\nback door';
  const ledger = ledgerWith(addJob(1, { client: 'Peña', notes }));
  expect([...Buffer.from(ledgerCsv(ledger, 'jobs')).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(ledger, 'jobs')).toMatchObject([{ Client: 'Peña', Notes: notes }]);
});

test.each(['=SUM(A1:A9)', '+1 555 0100', '-2+3', '@home'])(
  '%j stays text in every column of words',
  (words) => {
    const ledger = ledgerWith(
      addJobType(9, { name: words }),
      addCompletedJob(1, { client: words, address: words, notes: words, jobTypeId: testId(9) }),
      addEntry(2, { category: words, note: words }),
      pay(3, [1]),
      { type: 'payout.update', id: testId(3), body: { note: words } },
    );
    const cells = CSV_TABLES.flatMap((table) => rowsOf(ledger, table)).flatMap(Object.values);
    expect(cells.filter((cell) => cell.includes(words))).toEqual(Array(8).fill(`'${words}`));
  },
);
