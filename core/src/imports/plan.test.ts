import { addCompletedJob, addEntry, addJob, addPayout, editProfile } from '../../testing/commands';
import {
  blankLedger,
  ledgerAfter,
  ledgerWith,
  recordsOf,
  TEST_DAY,
  TEST_MOMENT,
} from '../../testing/ledgers';
import { withPayTerms } from '../../testing/sample-terms';
import { sampleWork } from '../../testing/sample-work';
import { resultOf, sourceOf } from '../../testing/spreadsheets';
import { ledgerCsv } from '../documents/ledger-csv';
import { companyName } from '../records/company';
import { jobTypeName } from '../records/job-type';
import { balancesIn } from '../reports/balances';
import { omit } from '../values/objects';
import { suggestKind } from './layout';
import { planEntries, suggestPlainKind } from './plan-entries';
import { planJobs } from './plan-jobs';
import { readText } from './sheets';
import { undoCommands } from './undo';

const after = (commands, ledger) =>
  ledgerAfter(
    commands.map((command) => ({ command, actedAt: TEST_MOMENT })),
    ledger,
  );

function imported(text, before = blankLedger(), paidThrough = null) {
  const plan = resultOf(planJobs(sourceOf(readText(text)), before, { companyId: null, paidThrough }));
  return { ...plan, ledger: after(plan.commands, before) };
}

function importedEntries(text, before = blankLedger()) {
  const source = sourceOf(readText(text), 'entries');
  expect(suggestKind(source.table)).toBe('entries');
  return resultOf(planEntries(source, before, suggestPlainKind(source))).records;
}

test.each([
  [
    'Jobber',
    'Job #,Client name,Client phone,Billing street,Service street,Title,Scheduled start date,Closed date,Total costs ($),Subtotal ($),Tax ($),Job revenue ($),Total ($)\n41,Pier Cafe,-,PO Box 9,5 Quay Rd,Rekey,"Mar 04, 2026","Mar 05, 2026",30.00,200.00,16.50,200.00,216.50',
    {
      ticket: '41',
      phone: '',
      address: '5 Quay Rd',
      scheduledDate: '2026-03-04',
      total: 21_650,
      taxAmount: 1_650,
      otherCost: 3_000,
      commissionAmount: 2_000,
    },
  ],
  [
    'Square',
    'Date,Gross Sales,Net Sales,Tax,Tip,Total Collected,Card,Cash,Fees,Net Total,Customer Name\n2026-03-05,"$2,200.00 ","$2,200.00 ",$100.00 ,$10.00 ,"$2,310.00 ","$2,310.00 ",$0.00 ,($8.40),"$2,301.60 ",',
    {
      client: 'Unnamed',
      total: 230_000,
      tip: 1_000,
      taxAmount: 10_000,
      paymentMethod: 'card',
      otherCost: 840,
    },
  ],
  [
    'Workiz',
    'Job Id,Tech,Closed,Job Type,Address,Total,Cash,Credit,Check,Tip Amount,Parts,Company Parts,Tech Profit,Balance Tech,Tax\nTotals:1,,,,,320,100,220,0,20,40,10,145,85,0\nAB12C,Sam,03/05/2026 4:10 PM,Lockout,5 Quay Rd,320,100,220,0,20,40,10,145,85,0',
    {
      client: '5 Quay Rd',
      ticket: 'AB12C',
      total: 30_000,
      tip: 2_000,
      materialCost: 4_000,
      companyParts: 1_000,
      flatPay: 12_500,
      paymentMethod: 'card',
      otherPayments: [{ method: 'cash', amount: 10_000 }],
    },
  ],
  [
    'Housecall Pro',
    'Job #,Customer name,Job description,Job status,Address,Job scheduled start date,Job amount\n"=""1042""",Ana Chen,Rekey,Complete unrated,5 Quay Rd,2026-03-05 14:00,$180.00',
    { ticket: '1042', client: 'Ana Chen', total: 18_000 },
  ],
  [
    'a weekly sheet',
    'Sam week 10\nDate,Address,%,Total,Parts,Cash,CC,Check,FEE,Tech Profit,Balance\n3/5/2026,5 Quay Rd,0.5,1000,50,1000,,,,475,475\n,,,1000,50,1000,,,,475,475',
    { client: '5 Quay Rd', commissionRate: 50, commissionAmount: 47_500, paymentMethod: 'cash' },
  ],
])('the export of %s needs no change', (_name, text, job) => {
  const { records, leftOut } = imported(text);
  expect(records).toMatchObject([{ status: 'completed', completedDate: '2026-03-05', ...job }]);
  expect(leftOut.filter(({ isFault }) => isFault)).toEqual([]);
});

const HEADER = 'Date,Client,Type,Total,Tip,Commission\n';
const HISTORY = `${HEADER}2026-01-05,A,Rekey,100,5,\n2026-01-05,A,rekey,100,5,\n2026-02-09,B,Safe,200,,20\n2026-02-20,C,,300,,31`;

test('old work is paid month by month, on no terms that the file lacks', () => {
  const terms = ledgerWith(editProfile({ taxRate: 8.25, keepsCash: true, feeRates: { cash: 2, other: 3 } }));
  const { ledger, records } = imported(HISTORY, terms, '2026-02-15');
  expect(ledger.payouts.values()).toMatchObject([
    { paidDate: '2026-01-31', amount: 2_000, expected: 3_000 },
    { paidDate: '2026-02-15', amount: 2_000 },
  ]);
  const plain = { taxAmount: 0, feeAmount: 0, cashKept: 0, flatPay: null };
  expect(records).toMatchObject([plain, plain, plain, { taxRate: 8.25, flatPay: 3_100 }]);
  expect(balancesIn(ledger)).toMatchObject([{ balance: 3_100 }]);
  expect(ledger.jobTypes.values().map(({ name }) => name)).toEqual(['Rekey', 'Safe']);
});

test('a file that says what was paid is believed', () => {
  const { ledger } = imported(
    'Date,Total,Paid on\n2026-01-05,100,2026-01-16\n2026-01-06,200,',
    undefined,
    TEST_DAY,
  );
  expect(ledger.payouts.values()).toMatchObject([{ paidDate: '2026-01-16', amount: 1_000 }]);
});

test.each([
  ['Paid on', ['', '-'], ['paid', 'paid']],
  ['Status', ['Paid', 'Pending', 'Unpaid'], ['paid', 'pending', 'pending']],
  ['Status', ['Done', 'Unpaid', 'Not paid', 'Pending'], ['paid', 'pending', 'pending', 'none']],
])('old work with %s of %j comes in as %j', (heading, cells, statuses) => {
  const rows = cells.map((cell) => `2026-01-05,100,${cell}`);
  const { ledger, records } = imported([`Date,Total,${heading}`, ...rows].join('\n'), undefined, TEST_DAY);
  expect(records.map(({ id }) => ledger.jobs.get(id).payoutStatus)).toEqual(statuses);
});

test('nothing comes in twice: after an edit, from an overlapping file, or if it was logged by hand', () => {
  const { ledger, records } = imported(HISTORY);
  const edited = after(
    [{ type: 'job.update', id: records[2].id, body: { client: 'Renamed', total: 1 } }],
    ledger,
  );
  expect(imported(HISTORY, edited, TEST_DAY).commands).toEqual([]);
  expect(
    imported('Customer;Amount;Day\nc;300,00;20.02.2026\nc;300,00;20.02.2026\nD;5;21.02.2026', ledger).records,
  ).toMatchObject([{ client: 'c' }, { client: 'D' }]);
  const logged = ledgerWith(addCompletedJob(1, { ticket: '#77', completedDate: '2026-03-02' }));
  expect(
    imported('Job #,Date,Client,Total\n77,2026-03-03,Client 1,480\n77,2026-02-03,Client 1,500', logged)
      .records,
  ).toMatchObject([{ completedDate: '2026-02-03' }]);
});

test("one client's job at another address is no repeat", () => {
  const logged = ledgerWith(addCompletedJob(1, { address: '5 Quay Rd' }));
  const file = `Date,Client,Address,Total\n${TEST_DAY},Client 1,9 Mill St,500\n${TEST_DAY},,5 Quay Road,500`;
  expect(imported(file, logged).records).toMatchObject([{ address: '9 Mill St' }]);
});

test('undoing takes away all that it made, except what later work rests on', () => {
  const before = ledgerWith(addCompletedJob(1));
  const { ledger, commands, records } = imported(HISTORY, before, '2026-02-15');
  expect(recordsOf(after(undoCommands(commands, ledger), ledger))).toEqual(recordsOf(before));

  const later = after(
    [addJob(2, { jobTypeId: records[0].jobTypeId }), addPayout(3, { jobIds: [records[3].id] })],
    ledger,
  );
  const left = recordsOf(after(undoCommands(commands, later), later));
  expect(left.jobs.map(({ client }) => client).sort()).toEqual(['C', 'Client 1', 'Client 2']);
  expect(left).toMatchObject({ jobTypes: [{ name: 'Rekey' }], payouts: [{ amount: 3_100 }] });
});

describe('our own exports', () => {
  const history = withPayTerms(sampleWork({ seed: 4, jobs: 200, months: 6, today: TEST_DAY }), 4);
  const odd = {
    client: '=x',
    notes: 'rekey, 2 "locks"\nback door',
    phone: '+1 555 0100',
    scheduledTime: '09:30',
    share: 50,
  };
  const original = after([addCompletedJob(1, odd), addEntry(2, { note: '-5 off' })], ledgerAfter(history));
  const SET_ANEW = [
    'id',
    'payoutId',
    'jobTypeId',
    'companyId',
    'createdAt',
    'updatedAt',
    'completedAt',
    'revision',
    'history',
  ];
  const texts = (records) => records.map((record) => JSON.stringify(omit(record, SET_ANEW))).sort();

  test('bring back every field of each job, and whether it was paid', () => {
    const named = (ledger) =>
      texts(
        ledger.jobs.values().map((job) => ({
          ...job,
          type: jobTypeName(ledger.jobTypes, job.jobTypeId),
          company: companyName(ledger, job.companyId),
        })),
      );
    expect(named(imported(ledgerCsv(original, 'jobs')).ledger)).toEqual(named(original));
    expect(imported(ledgerCsv(original, 'jobs'), original).commands).toEqual([]);
  });

  test('bring back refunds and distances', () => {
    const ledger = ledgerWith(
      addCompletedJob(1),
      addEntry(2, { kind: 'income', isRefund: true, category: 'Materials' }),
      addEntry(3, { distance: 20_117 }),
      addEntry(4, { amount: 0, category: 'Driving', distance: 1_250 }),
      addEntry(5, { amount: 0, category: 'Driving', distance: 160_934 }),
    );
    const csv = ledgerCsv(ledger, 'entries');
    expect(suggestKind(sourceOf(readText(csv)).table)).toBe('entries');
    expect(texts(importedEntries(csv))).toEqual(texts(ledger.entries.values()));
    expect(importedEntries(csv, ledger)).toEqual([]);

    const withOneTrip = ledgerWith(addEntry(6, { amount: 0, category: 'Driving', distance: 160_934 }));
    const trips = importedEntries(csv, withOneTrip).filter(({ amount }) => amount === 0);
    expect(trips).toMatchObject([{ distance: 1_250 }]);
  });

  test('bring back the manual entries only', () => {
    expect(texts(importedEntries(ledgerCsv(original, 'entries')))).toEqual(texts(original.entries.values()));
    expect(importedEntries(ledgerCsv(original, 'entries'), original)).toEqual([]);
  });
});

test.each([
  'Date,Type,Category,Amount\n3/1/26,Expense,Fuel,40\n3/2/26,INCOME,Bonus,25',
  'Date,Kind,Category,Amount,Client\n3/1/26,expense,Fuel,40,\n3/2/26,income,Bonus,25,Chen',
  'Date,Category,Amount\n3/1/26,Fuel,-40.00\n3/2/26,Bonus,25',
  'Date,Type,Debit,Credit\n3/1/26,Fuel,40,\n3/2/26,Bonus,,25',
])('entries tell income from expense in %j', (text) => {
  expect(importedEntries(text)).toMatchObject([
    { kind: 'expense', category: 'Fuel', amount: 4_000 },
    { kind: 'income', category: 'Bonus', amount: 2_500 },
  ]);
});

test('dates with no year can be put in an earlier one, and a mistyped year is named', () => {
  const source = sourceOf(readText('Date,Client,Total\nMar 5,Ana,100\n3/25/2062,Ben,200'));
  const earlier = { ...source, layout: { ...source.layout, yearsBack: 1 } };
  const plan = resultOf(planJobs(earlier, blankLedger(), { companyId: null, paidThrough: null }));
  expect(plan.records).toMatchObject([{ completedDate: '2025-03-05' }]);
  expect(JSON.stringify(plan.leftOut)).toContain('Mar 25, 2062 is years ahead');
});
