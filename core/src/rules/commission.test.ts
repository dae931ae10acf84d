import fc from 'fast-check';

import { forAll } from '../../testing/properties';
import { LIMITS } from '../values/limits';
import { commissionOf, profitOf } from './commission';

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
  expect(profitOf({ total: 8_000, materialCost: 9_500, otherCost: 0 })).toBe(-1_500);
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
