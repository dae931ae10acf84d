import fc from 'fast-check';

import { addCompany, addJob, addJobType, testId } from '../../../testing/commands';
import { ledgerWith } from '../../../testing/ledgers';
import { forAll } from '../../../testing/properties';
import { PAYMENT_METHODS } from '../../records/pay-terms';
import { newJob } from '../../rules/jobs';
import { paidBy } from '../../rules/pay';
import { LIMITS } from '../../values/limits';
import { sumOf } from '../../values/lists';
import { moneyFormat } from '../../values/money';
import { closingText } from './closing-text';
import { readMessage } from './read-message';
import { AMOUNT_WORDS, LABELS, METHOD_WORDS } from './words';

const ledger = ledgerWith(
  addJobType(1, { name: 'House Lockout' }),
  addJobType(2, { name: 'Rekey' }),
  addCompany(3, { name: 'Sample Lock' }),
  addJob(4, { ticket: 'AB12C' }),
);
const context = { ledger, money: moneyFormat('en-US', 'USD'), today: '2026-12-30', isDayFirst: false };
const read = (message, others = {}) =>
  readMessage(message.replaceAll(' / ', '\n'), { ...context, ...others }).value;
const paid = (total, paymentMethod, otherPayments = []) => ({
  status: 'completed',
  total,
  paymentMethod,
  otherPayments,
});
const amountsIn = (values) => Object.keys(AMOUNT_WORDS).filter((name) => name in values);

const DISPATCH =
  'Co: Sample Lock / PDL: AB12C / Ph: 1-773-555-0142 (Job Ext: 311) / Addr: 18 Sample Ave , Exampleton, IL, 60000 / Desc: House Lockout / Notes:';
const dispatched = {
  companyId: testId(3),
  ticket: 'AB12C',
  phone: '1-773-555-0142 ext. 311',
  address: '18 Sample Ave, Exampleton, IL, 60000',
  jobTypeId: testId(1),
};

describe.each([
  [DISPATCH, dispatched],
  [
    `${DISPATCH} / Closed / 260 cash / Parts 18`,
    { ...dispatched, ...paid(26_000, 'cash'), materialCost: 1_800 },
  ],
  [`${DISPATCH} / Close`, dispatched],
  [
    'New job #Q7X2LM /  / Harbor Deli /  / (470) 555-0177 /  / 40 Sample St Apt 2, Exampleton, GA 30000 /  / Rekey /  / Notes: two doors',
    {
      ticket: 'Q7X2LM',
      client: 'Harbor Deli',
      phone: '(470) 555-0177',
      address: '40 Sample St Apt 2, Exampleton, GA 30000',
      jobTypeId: testId(2),
      notes: 'two doors',
    },
  ],
  [
    'Job # 48213 / Customer: Pier Cafe / Address: 5 Quay Rd / Service: Rekey / Scheduled: 1/8 2-4pm',
    {
      ticket: '48213',
      client: 'Pier Cafe',
      address: '5 Quay Rd',
      jobTypeId: testId(2),
      scheduledDate: '2027-01-08',
      scheduledTime: '14:00',
      notes: 'Scheduled: 1/8 2-4pm',
    },
  ],
  [
    'Addr: 7 Sample Rd / Total cash:480$ / Parts 35 / Tech 140',
    { address: '7 Sample Rd', ...paid(48_000, 'cash'), materialCost: 3_500, flatPay: 14_000 },
  ],
  [
    '9 Sample Ln, Exampleton, NY 10000 / 180 cash / 120 credit card / 40 check / Company parts 22',
    {
      address: '9 Sample Ln, Exampleton, NY 10000',
      ...paid(34_000, 'cash', [
        { method: 'card', amount: 12_000 },
        { method: 'check', amount: 4_000 },
      ]),
      companyParts: 2_200,
    },
  ],
  ['Paid 90$', { status: 'completed', total: 9_000 }],
  ['Paid:$450.00 cash', paid(45_000, 'cash')],
  ['Close 175 cash', paid(17_500, 'cash')],
  ['2300$cc', paid(230_000, 'card')],
  ['$310 parts $12', { total: 31_000, materialCost: 1_200 }],
  ['Total 280 Zelle', paid(28_000, 'other')],
  ['running late, call me', { notes: 'running late, call me' }],
  [
    'ab12c closed 1,260.50 by card, 20 cash tip',
    { ticket: 'ab12c', ...paid(126_050, 'card'), tip: 2_000, tipMethod: 'cash' },
  ],
  ['Total $340 / cash $180 / card $160', paid(34_000, 'cash', [{ method: 'card', amount: 16_000 }])],
  ['260 cash / 41.25+21.65 parts', { ...paid(26_000, 'cash'), materialCost: 6_290 }],
  [
    '*Name:* Ana Chen / *Tel:* +44 20 7946 0958 / *When:* tomorrow 2:30',
    { client: 'Ana Chen', phone: '+44 20 7946 0958', scheduledDate: '2026-12-31', scheduledTime: '14:30' },
  ],
  [
    'Ticket 7741 / Ben Ito / 12 Route 9 / 555-0142',
    { ticket: '7741', client: 'Ben Ito', address: '12 Route 9', phone: '555-0142' },
  ],
])('%s', (message, values) => {
  const inAnyCase = (some) => JSON.parse(JSON.stringify(some).toLowerCase());

  test('as it is, on one line, after a chat prefix and in capitals', () => {
    expect(read(message)).toEqual(values);
    expect(read(message.replaceAll(' / ', ' '))).toEqual(values);
    expect(read(`[1/6/27, 9:41\u202fAM] Office: ${message}`)).toEqual(values);
    expect(inAnyCase(read(message.toUpperCase()))).toEqual(inAnyCase(values));
  });
});

test("a type and a company that the user doesn't have stay in the notes", () => {
  expect(read(DISPATCH, { ledger: ledgerWith() }).notes).toBe('Co: Sample Lock\nDesc: House Lockout');
});

test("a date follows the region's order, and an address can take two lines", () => {
  expect(read('Date: 8/1 / 40 Sample St / Exampleton, GA 30000', { isDayFirst: true })).toEqual({
    scheduledDate: '2027-01-08',
    address: '40 Sample St, Exampleton, GA 30000',
  });
});

test.each([
  'quoted 150 cash',
  'Notes: Paid 50 last time / Rekey',
  'Total 200 / Total 250',
  'Total 300 / 180 cash / 160 card',
  'Closed 48213',
  'Tech 140',
  'Price: 150-200',
  'Total -50',
  'Paid 1.2345',
  'Closed 1/6',
  'check #1042',
  'Closed / Paid by check 1042',
  'Closed 4412',
  'Closed 0930',
  '350 cc / visa 4242',
  'Total: 2000 / Check: 1042',
  'Total 250 / Tech 1042',
  'Done 2',
  'Done in 20',
  'Check on 12',
  'Estimated total 250',
  'Sub Total 200',
  'NOT PAID 200',
  'Deposit Paid 100 cash',
  'Service call: / $29',
  '260 cash / 260 cash',
  '100 cash / 150 cc auth 88123',
  '100 cash / 150 zele',
  'Deposit 100 / 250 card',
])('no amount is guessed from “%s”, and its numbers stay in the notes', (message) => {
  const values = read(message);
  expect([amountsIn(values), values.notes.match(/\d+/g)]).toEqual([[], message.match(/\d+/g)]);
});

test.each([
  ['1200 check', paid(120_000, 'check')],
  ['Total 1500 / card 1200 / cash 300', paid(150_000, 'card', [{ method: 'cash', amount: 30_000 }])],
  ['Status: Closed / Cash: $0 / Credit: $325', paid(32_500, 'card')],
  ['Total: / $250 / Payment method: cash', { total: 25_000, paymentMethod: 'cash', otherPayments: [] }],
  ['Close #AB12C 200 cash! 👍', { ticket: 'AB12C', ...paid(20_000, 'cash') }],
  [
    '👤 Ana Peña / 📞 555-0142 / 🔧 Rekey / 🐕 in the yard / 🙏',
    { client: 'Ana Peña', phone: '555-0142', jobTypeId: testId(2), notes: '🐕 in the yard\n🙏' },
  ],
  [
    'Name - Sue Park / Phone - 555-0142 / Alt phone: 555-0199',
    { client: 'Sue Park', phone: '555-0142', notes: 'Alt phone: 555-0199' },
  ],
  [
    'New job: 5 Quay Rd / Apt 4B / Exampleton, IL 60000',
    { address: '5 Quay Rd, Apt 4B, Exampleton, IL 60000' },
  ],
  ['Lead: Ana Chen', { notes: 'Lead: Ana Chen' }],
  ['Notes: gate id: 44, ask for name: Bob', { notes: 'gate id: 44, ask for name: Bob' }],
  [
    'Appt: Jan 9th 11-1pm',
    { scheduledDate: '2027-01-09', scheduledTime: '11:00', notes: 'Appt: Jan 9th 11-1pm' },
  ],
  ['Date: 12/1/1899', { notes: 'Date: 12/1/1899' }],
  ['Job #100 / Invoice #7', { ticket: '100', notes: 'Invoice #7' }],
])('%s', (message, values) => expect(read(message)).toEqual(values));

test('two jobs are never added up, nor is a price in the notes taken', () => {
  expect(readMessage('Job 100 closed 200 cash\nJob 101 closed 150 cc', context).message).toMatch(
    /one job at a time/,
  );
  expect(amountsIn(read('5 Quay Rd / 200 cash / 7 Sample Rd / 150 cc'))).toEqual([]);
  expect(readMessage('Notes: quoted 120 / 150 cash', context).value).toEqual({
    notes: 'quoted 120 / 150 cash',
  });
});

test('no phone, ZIP, house or job number becomes an amount', () => {
  const digits = (least, most = least) =>
    fc.stringMatching(new RegExp(`^[1-9][0-9]{${least - 1},${most - 1}}$`));
  const line = (labels, values) =>
    fc.tuple(fc.constantFrom(...labels), values).map((parts) => parts.join(''));
  const phones = fc
    .tuple(digits(3), digits(3), digits(4), fc.constantFrom('', '-', ' ', '.'))
    .map(([a, b, c, mark]) => [a, b, c].join(mark));
  const streets = fc.constantFrom(
    'Sample Ave',
    'N 5th St Apt 12',
    'Route 9',
    'Broadway',
    'Camino Real',
    'Mill Close',
  );
  const addresses = fc
    .tuple(digits(1, 5), streets, fc.option(digits(5)))
    .map(([house, street, zip]) => `${house} ${street}${zip ? `, Exampleton, IL ${zip}` : ''}`);
  const messages = fc
    .tuple(
      line(['Job #', 'PDL: ', '#', 'Job '], digits(2, 10)),
      line(['', 'Ph: '], phones),
      line(['', 'Addr: '], addresses),
      fc.constantFrom('Close', 'Closed', 'Paid', 'Total', 'cash', 'Parts', 'Paid cash'),
    )
    .chain((lines) =>
      fc.tuple(fc.shuffledSubarray(lines, { minLength: 2 }), fc.constantFrom('\n', ' ', ', ')),
    );
  forAll(messages, ([lines, between]) => expect(amountsIn(read(lines.join(between)))).toEqual([]), 1_500);
});

test('a closing text reads back to the cent, in any region', () => {
  const amount = fc.oneof(fc.constant(0), fc.nat(99_999), fc.nat(LIMITS.amount / 4));
  const method = fc.constantFrom(...PAYMENT_METHODS);
  const regions = [
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-CA', 'CAD'],
    ['de-CH', 'CHF'],
    ['sv-SE', 'SEK'],
    ['en-IN', 'INR'],
    ['en-ZA', 'ZAR'],
    ['en-US', 'CAD'],
  ];
  const jobs = fc.record({
    ticket: fc.constantFrom('', '48213', 'AB12C', '260'),
    address: fc.constantFrom('18 Sample Ave, Exampleton, IL 60000', 'Hauptstraße 5', '12 Mill Close'),
    total: amount,
    materialCost: amount,
    companyParts: amount,
    tip: amount,
    tipMethod: fc.option(method),
    paymentMethod: fc.option(method),
    otherPayments: fc.array(fc.record({ method, amount }), { maxLength: 3 }),
  });
  const summary = (job) => [
    job.ticket,
    job.address,
    job.status,
    job.total,
    job.materialCost,
    job.companyParts,
    job.tip,
    ...PAYMENT_METHODS.map((one) => paidBy(job, one)),
  ];
  const blank = newJob(ledger, context.today);
  forAll(
    fc.tuple(jobs, fc.constantFrom(...regions.map((region) => moneyFormat(...region)))),
    ([values, money]) => {
      const total = values.total + sumOf(values.otherPayments, (payment) => payment.amount);
      const job = { ...blank, ...values, total, status: 'completed' };
      const readBack = { ...blank, ...read(closingText(job, money), { money }) };
      expect([...summary(readBack), readBack.notes]).toEqual([...summary(job), '']);
    },
    500,
  );
});

test('no text makes it throw, and a longer one than the limit is refused', () => {
  const words = Object.values({ ...LABELS, ...METHOD_WORDS, ...AMOUNT_WORDS }).flat();
  const bits = fc.oneof(
    fc.constantFrom(...words),
    fc.constantFrom(...':#$ \n,./-(', ' St ', 'pm'),
    fc.nat(99_999).map(String),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  forAll(
    fc.array(bits, { maxLength: 150, size: 'max' }),
    (parts) => expect(readMessage(parts.join(''), context).ok).toBe(true),
    500,
  );
  expect(readMessage('x'.repeat(LIMITS.message + 1), context).message).toMatch(/at most 4,000 characters/);
});
