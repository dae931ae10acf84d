import { Random } from '../../testing/random';
import { sumOf } from '../values/lists';
import { possibleCauses } from './pay-check';

const jobsOf = (amounts, prefix = 's') =>
  amounts.map((dueAmount, index) => ({ id: prefix + index, dueAmount }));
const named = (causes) =>
  causes.map((cause) => cause.map(({ jobs, count }) => `${count} of ${jobs.map((job) => job.id)}`));

test('short pay names the jobs that may be left out, extra pay those that may be added', () => {
  const causes = (difference) =>
    named(possibleCauses(jobsOf([4_013, 1_251, 977, -2_222]), jobsOf([3_333, 70], 'o'), difference));
  expect([-2_228, 3_333, 2_222, 0, -1].map(causes)).toEqual([
    [['1 of s2', '1 of s1']],
    [['1 of o0']],
    [['1 of s3']],
    [],
    [],
  ]);
});

test('equal jobs are one choice, and leaving out every job is none', () => {
  const five = jobsOf(Array(5).fill(4_217));
  expect(named(possibleCauses(five, [], -8_434))).toEqual([['2 of s0,s1,s2,s3,s4']]);
  expect(possibleCauses(five.slice(3), [], -8_434)).toEqual([]);
});

const PAYS = {
  'any cents': (random) => random.between(2_000, 30_000),
  '35% of round totals': (random) => random.between(15, 150) * 175,
  'round amounts': (random) => random.between(4, 40) * 500,
};
const DEDUCTIONS = [
  (random) => random.between(500, 30_000),
  (random) => random.between(5, 300) * 100,
  (random) => random.between(1, 40) * 500,
  (random) => random.pick([2_500, 5_000, 10_000, 20_000]),
  (_random, sum) => Math.round(sum * 0.0765),
];

describe.each(Object.entries(PAYS))('with jobs that pay %s', (_name, payOfJob) => {
  test.each([3, 10, 29, 60, 200])(
    'an unrelated deduction is put down to some of %i jobs in under 2%% of trials',
    (size) => {
      const random = new Random(size);
      for (const deduction of DEDUCTIONS) {
        const trials = Array.from({ length: 600 }, () => {
          const jobs = jobsOf(Array.from({ length: size }, () => payOfJob(random)));
          return possibleCauses(
            jobs,
            [],
            -deduction(
              random,
              sumOf(jobs, (job) => job.dueAmount),
            ),
          );
        });
        expect(trials.filter((causes) => causes.length > 0).length / trials.length).toBeLessThan(0.02);
      }
    },
  );
});

test.each([
  [29, 1],
  [12, 2],
])('of %i jobs, %i that the office left out are nearly always found', (size, missing) => {
  const random = new Random(size);
  const found = Array.from({ length: 200 }, () => {
    const jobs = jobsOf(Array.from({ length: size }, () => PAYS['any cents'](random)));
    const causes = possibleCauses(jobs, [], -sumOf(jobs.slice(0, missing), (job) => job.dueAmount));
    return causes.flat().some((equal) => equal.jobs.includes(jobs[0]));
  });
  expect(found.filter(Boolean).length).toBeGreaterThan(180);
});
