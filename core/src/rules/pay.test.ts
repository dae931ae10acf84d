import fc from 'fast-check';

import { exactPay } from '../../testing/exact-pay';
import { feesOf } from '../../testing/fortnight';
import { forAll } from '../../testing/properties';
import { explainPay } from '../documents/pay-text';
import { defaultsOf } from '../records/fields';
import { JOB_FIELDS } from '../records/job';
import { COMMISSION_BASES, PAYMENT_METHODS } from '../records/pay-terms';
import { LIMITS } from '../values/limits';
import { sumOf } from '../values/lists';
import { moneyFormat } from '../values/money';
import { fromKeys, pick } from '../values/objects';
import { payOf, profitOf } from './pay';

function jobWith(fields) {
  const job = { ...defaultsOf(JOB_FIELDS), ...fields };
  return { ...job, ...payOf(job) };
}

const commissionOf = (fields) => jobWith(fields).commissionAmount;

test.each([
  ['total', 200_000, 0, 0, 10, 20_000],
  ['profit', 200_000, 50_000, 30_000, 10, 12_000],
  ['profit', 100_000, 5_000, 0, 50, 47_500],
  ['total', 11_995, 0, 0, 10, 1_200],
  ['total', 10_500, 0, 0, 2.3, 242],
  ['profit', 8_000, 9_500, 0, 40, 0],
  ['total', 8_000, 9_500, 0, 40, 3_200],
  ['total', 1_000_000_000, 0, 0, 99.99, 999_900_000],
])(
  'on %s, %i cents less %i and %i at %f percent earns %i',
  (commissionBasis, total, materialCost, otherCost, commissionRate, commission) => {
    expect(commissionOf({ commissionBasis, total, materialCost, otherCost, commissionRate })).toBe(
      commission,
    );
  },
);

test('a loss stays a loss in the profit', () => {
  expect(profitOf(jobWith({ total: 8_000, materialCost: 9_500 }))).toBe(-1_500);
});

test('the commission is never more than half a cent from the exact product, and a half goes up', () => {
  forAll(
    fc.tuple(fc.nat(LIMITS.amount), fc.nat(10_000)),
    ([total, basisPoints]) => {
      const job = { total, materialCost: 0, otherCost: 0, commissionBasis: 'total' };
      const commission = commissionOf({ ...job, commissionRate: basisPoints / 100 });
      const excess = BigInt(commission) * 10_000n - BigInt(total) * BigInt(basisPoints);
      expect(excess > -5_000n && excess <= 5_000n).toBe(true);
    },
    2_000,
  );
});

const FIRM = { commissionBasis: 'profit', materialsReimbursed: true, keepsCash: true, commissionRate: 50 };
const also = (method, amount) => ({ method, amount });

test.each([
  [
    {
      total: 19_717,
      paymentMethod: 'card',
      feeRates: feesOf({ card: 2.91 }),
      tax: 1_143,
      materialCost: 8_274,
    },
    { commissionAmount: 4_863, dueAmount: 13_137 },
  ],
  [
    {
      total: 40_000,
      paymentMethod: 'cash',
      otherPayments: [also('card', 20_000), also('check', 10_000)],
      feeRates: feesOf({ cash: 2, card: 5, check: 1 }),
    },
    { commissionAmount: 19_350 },
  ],
  [
    { total: 100_000, paymentMethod: 'cash', materialCost: 5_000 },
    { commissionAmount: 47_500, dueAmount: -47_500 },
  ],
  [
    { total: 100_000, paymentMethod: 'card', materialCost: 5_000 },
    { commissionAmount: 47_500, dueAmount: 52_500 },
  ],
  [
    {
      total: 80_000,
      paymentMethod: 'card',
      otherPayments: [also('cash', 30_000)],
      feeRates: feesOf({ card: 3 }),
      materialCost: 10_000,
      companyParts: 5_000,
      commissionRate: 30,
    },
    { commissionAmount: 19_050, dueAmount: -950 },
  ],
  [
    { total: 166_177, paymentMethod: 'cash', flatPay: 30_000, taxRate: 13 },
    { taxAmount: 19_118, commissionAmount: 30_000, dueAmount: -136_177 },
  ],
])("a firm's own worked case: %j", (job, pay) => {
  expect(jobWith({ ...FIRM, ...job })).toMatchObject(pay);
});

const anyAmount = fc.oneof(fc.nat(100_000), fc.nat(LIMITS.amount), fc.constantFrom(0, LIMITS.amount));
const anyPercent = (steps = 100) =>
  fc.oneof(fc.constant(100 * steps), fc.nat(10 * steps), fc.nat(100 * steps)).map((count) => count / steps);
const anyMethod = fc.constantFrom(...PAYMENT_METHODS);
const anyJob = anyAmount.chain((total) =>
  fc.record({
    total: fc.constant(total),
    ...fromKeys(['materialCost', 'otherCost', 'companyParts'], () => fc.nat(Math.ceil(total / 6))),
    commissionBasis: fc.constantFrom(...COMMISSION_BASES),
    commissionRate: anyPercent(),
    share: anyPercent(),
    taxRate: anyPercent(1_000),
    tax: fc.option(fc.nat(total >> 2), { freq: 2 }),
    feeRates: fc.record(
      fromKeys(PAYMENT_METHODS, () => anyPercent().map((rate) => (rate === 100 ? 0 : rate))),
    ),
    keepsCash: fc.boolean(),
    materialsReimbursed: fc.boolean(),
    tip: fc.nat(total),
    tipMethod: fc.option(anyMethod),
    paymentMethod: fc.option(anyMethod),
    otherPayments: fc.array(fc.record({ method: anyMethod, amount: fc.nat(Math.floor(total / 3)) }), {
      maxLength: 3,
    }),
    flatPay: fc.constantFrom(null, null, null, 0, 30_000),
  }),
);

test('pay agrees to the cent with exact fractions, up to the largest amounts', () => {
  let earning = 0;
  forAll(
    anyJob,
    (job) => {
      expect(payOf(job)).toEqual(exactPay(job));
      earning += Number(job.flatPay === null && payOf(job).commissionAmount > 0);
    },
    5_000,
  );
  expect(earning).toBeGreaterThan(1_000);
});

test('the lines that are shown add up, and say so where the rounded fee would give another cent', () => {
  const money = moneyFormat('en-US', 'USD');
  forAll(
    anyJob,
    (input) => {
      const job = jobWith({ ...input, flatPay: null });
      const lines = explainPay(job, money);
      const at = lines.findIndex(({ name }) => name === 'commission');
      const sum = (some) => sumOf(some, ({ name, amount }) => (name === 'base' ? 0 : amount));
      expect(sum(lines.slice(at, -1))).toBe(lines.at(-1).amount);
      const byHand = exactPay(
        jobWith({ total: Math.max(sum(lines.slice(0, at)), 0), ...pick(job, ['commissionRate', 'share']) }),
      );
      expect(lines[at].label.includes('unrounded')).toBe(byHand.commissionAmount !== job.commissionAmount);
    },
    1_000,
  );
});
