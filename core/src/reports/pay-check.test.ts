import fc from 'fast-check';

import { forAll } from '../../testing/properties';
import { commissionSum } from '../rules/payouts';
import { checkPay } from './pay-check';

const jobsOf = (amounts, prefix) =>
  amounts.map((commissionAmount, index) => ({ id: prefix + index, commissionAmount }));
const nameOf = (jobs) => String(jobs.map((job) => job.id).sort());
const subsets = (jobs) => jobs.reduce((sets, job) => sets.flatMap((set) => [set, [...set, job]]), [[]]);

test('short pay names the jobs left out, extra pay the jobs to add, and exact pay nothing', () => {
  const check = (received) => checkPay(jobsOf([4_000, 1_250, 900], 's'), jobsOf([333, 70], 'o'), received);
  expect(check(4_000)).toMatchObject({ difference: -2_150, explanations: [[{ id: 's2' }, { id: 's1' }]] });
  expect(check(6_483)).toMatchObject({ difference: 333, explanations: [[{ id: 'o0' }]] });
  expect(check(6_150)).toEqual({ difference: 0, explanations: [], hasMore: false });
  expect(check(6_149)).toEqual({ difference: -1, explanations: [], hasMore: false });
});

test('it finds what trying every set finds, smallest sets first', () => {
  const amounts = fc.array(fc.nat(9), { minLength: 1, maxLength: 8 });
  forAll(
    fc.tuple(amounts, amounts, fc.integer({ min: -15, max: 15 })),
    ([selectedAmounts, otherAmounts, difference]) => {
      const [selected, others] = [jobsOf(selectedAmounts, 's'), jobsOf(otherAmounts, 'o')];
      const fitting = subsets((difference < 0 ? selected : others).filter((job) => job.commissionAmount > 0))
        .filter((set) => set.length >= 1 && set.length <= 3 && commissionSum(set) === Math.abs(difference))
        .filter((set) => difference > 0 || set.length < selected.length)
        .sort((a, b) => a.length - b.length);

      const { explanations, hasMore } = checkPay(selected, others, commissionSum(selected) + difference);
      expect(explanations.map((set) => set.length)).toEqual(fitting.slice(0, 5).map((set) => set.length));
      expect(fitting.map(nameOf)).toEqual(expect.arrayContaining(explanations.map(nameOf)));
      expect(new Set(explanations.map(nameOf)).size).toBe(explanations.length);
      expect(hasMore).toBe(fitting.length > 5);
    },
    1_500,
  );
});
