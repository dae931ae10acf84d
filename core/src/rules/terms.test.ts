import {
  addAdjustment,
  addCompany,
  addCompletedJob,
  addJob,
  addJobType,
  addPayout,
  editJob,
  editProfile,
  pay,
  remove,
  testId,
} from '../../testing/commands';
import { FORTNIGHT_JOBS, FORTNIGHT_TERMS } from '../../testing/fortnight';
import { ledgerWith, recordsOf, TEST_DAY } from '../../testing/ledgers';
import { overallFigures } from '../reports/job-figures';
import { searchJobs } from '../reports/job-search';
import { changedFields, fromKeys } from '../values/objects';
import { lockedFields } from './pay-lock';

const after = (...commands) => recordsOf(ledgerWith(...commands));
const acme = addCompany(9, { name: 'Acme', defaultRate: 40, keepsCash: true });
const forAcme = { companyId: testId(9) };

test("the fortnight's four jobs, and what they log", () => {
  const { jobs, entries } = after(FORTNIGHT_TERMS, ...FORTNIGHT_JOBS);
  expect(jobs.map((job) => [job.commissionAmount, job.dueAmount])).toEqual([
    [12_542, 12_542],
    [5_600, -12_050],
    [22_686, 27_686],
    [14_000, 14_000],
  ]);
  expect(
    entries
      .filter(({ category }) => category !== 'Commission')
      .map(({ kind, category, amount }) => [kind, category, amount]),
  ).toEqual([
    ['expense', 'Materials', 4_000],
    ['income', 'Reimbursement', 4_000],
    ['expense', 'Materials', 12_000],
    ['income', 'Tip', 3_000],
    ['income', 'Reimbursement', 12_000],
  ]);
});

test('neither new terms nor another company changes a saved job', () => {
  const [before] = after(FORTNIGHT_TERMS, FORTNIGHT_JOBS[0]).jobs;
  const [job] = after(
    FORTNIGHT_TERMS,
    FORTNIGHT_JOBS[0],
    editProfile({ taxRate: 0, feeRates: { card: 9 } }),
    acme,
    editJob(1, forAcme),
  ).jobs;
  expect(Object.keys(changedFields(before, job))).toEqual(['companyId', 'revision']);
});

test('fee rates can be given one at a time', () => {
  const { jobs } = after(
    editProfile({ feeRates: { card: 3 } }),
    editProfile({ feeRates: { check: 1 } }),
    addJob(1, { feeRates: { cash: 2 } }),
  );
  expect(jobs[0].feeRates).toEqual({ cash: 2, card: 3, check: 1, other: 0 });
});

test.each([
  [false, 40],
  [true, 25],
])("with usesTypeRates %p another company's job takes the rate %i", (usesTypeRates, commissionRate) => {
  const company = addCompany(9, { ...acme.body, usesTypeRates });
  const { jobs } = after(
    company,
    addJobType(8, { name: 'Rekey', commissionRate: 25 }),
    addJob(1, { ...forAcme, jobTypeId: testId(8) }),
  );
  expect(jobs).toMatchObject([{ commissionRate, keepsCash: true }]);
});

test.each([
  { tax: 101 },
  {
    otherPayments: [
      { method: 'cash', amount: 60 },
      { method: 'card', amount: 41 },
    ],
  },
])('%j is refused on a total of 100, and a total under it too', (body) => {
  const naming = expect.objectContaining({
    status: 400,
    fields: fromKeys(Object.keys(body), () => expect.any(String)),
  });
  expect(() => after(addJob(1, { total: 100, ...body }))).toThrow(naming);
  expect(() => after(addJob(1, { total: 101, ...body }), editJob(1, { total: 100 }))).toThrow(naming);
});

test('a company with records can be archived, but not deleted', () => {
  for (const record of [
    addJob(1, forAcme),
    addAdjustment(1, { kind: 'advance', amount: 1, ...forAcme }),
    addPayout(1, { received: 1, ...forAcme }),
  ]) {
    expect(() => after(acme, record, remove('company', 9))).toThrow('archived but not deleted');
  }
  expect(after(acme, remove('company', 9)).companies).toEqual([]);
  const many = Array.from({ length: 21 }, (_, number) => addCompany(number, { name: `Firm ${number}` }));
  expect(() => after(...many)).toThrow('at most 20 companies');
});

describe('a paid job', () => {
  const paid = [acme, addCompletedJob(1, { paymentMethod: 'card' }), pay(2, [1])];

  test.each([{ tip: 1 }, { materialsReimbursed: true, materialCost: 1 }, { flatPay: 1 }, forAcme])(
    'refuses %j',
    (edit) => {
      expect(() => after(...paid, editJob(1, edit))).toThrow('Revert payout first');
    },
  );

  test('locks only the fields that bear on its pay', () => {
    const locked = lockedFields(after(...paid, editJob(1, { materialCost: 900, ticket: '7' })).jobs[0]);
    expect(locked).toEqual(
      expect.arrayContaining(['total', 'commissionRate', 'tip', 'materialsReimbursed', 'companyId']),
    );
    expect(
      locked.filter((name) => ['materialCost', 'otherCost', 'paymentMethod', 'keepsCash'].includes(name)),
    ).toEqual([]);
  });
});

test('revenue is less tax, cost has the fee and company parts, and a cancelled job is in no total', () => {
  const ledger = ledgerWith(
    FORTNIGHT_TERMS,
    FORTNIGHT_JOBS[0],
    addJob(2, { total: 99_900, status: 'cancelled' }),
  );
  expect(overallFigures(ledger)).toMatchObject({
    jobs: 2,
    total: 54_125,
    commission: 12_542,
    revenue: 50_000,
    cost: 14_165,
  });
  expect(searchJobs(ledger, '', { payoutStatus: 'none' }, TEST_DAY).figures).toMatchObject({
    jobs: 1,
    total: 0,
    commission: 0,
  });
});
