import { addCompletedJob, addJob, pay, remove, revert, testId } from '../../testing/commands';
import { ledgerWith, recordsOf } from '../../testing/ledgers';

const work = [addCompletedJob(1), addCompletedJob(2, { total: 12_345 }), addJob(3)];
const after = (...commands) => recordsOf(ledgerWith(...work, ...commands));
const payStates = ({ jobs }) => jobs.map((job) => job.payoutStatus);
const correct = (body) => ({ type: 'payout.update', id: testId(7), body });

test('paying two jobs makes one payout of their sum', () => {
  const records = after(pay(7, [1, 2]));
  expect(records.payouts).toMatchObject([{ amount: 6_235, jobIds: [testId(1), testId(2)] }]);
  expect(payStates(records)).toEqual(['paid', 'paid', 'none']);
});

test.each([
  ['an open job', [pay(7, [1, 3])], 'The job for Client 3 (Mar 10, 2026) is not completed'],
  ['a paid job', [pay(7, [2]), pay(8, [1, 2])], 'The job for Client 2 (Mar 10, 2026) is already paid'],
  ['a deleted job', [pay(7, [1, 4])], 'That job no longer exists'],
  ['no job', [pay(7, [])], 'Select at least one job'],
  ['one job twice', [pay(7, [1, 1])], 'Lists a job twice'],
  ['a future date', [pay(7, [1], '2026-03-11')], "paidDate: Can't be in the future"],
  ['a date corrected into the future', [pay(7, [1]), correct({ paidDate: '2026-03-11' })], 'future'],
])('a payout with %s is refused whole', (_what, commands, message) => {
  expect(() => after(...commands)).toThrow(message);
});

test('reverting a job recalculates its payout, and reverting the last one deletes it', () => {
  const records = after(pay(7, [1, 2]), revert(1, 7));
  expect(records.payouts).toMatchObject([{ amount: 1_235, jobIds: [testId(2)] }]);
  expect(payStates(records)).toEqual(['pending', 'paid', 'none']);
  expect(after(pay(7, [1, 2]), revert(1), revert(2)).payouts).toEqual([]);
});

test('a revert is refused if the job is not paid, or is by now in another payout', () => {
  expect(() => after(revert(1))).toThrow('is not paid');
  expect(() => after(pay(8, [1]), revert(1, 7))).toThrow('is now in another payout');
});

test('deleting a payout makes all its jobs pending', () => {
  const records = after(pay(7, [1, 2]), remove('payout', 7));
  expect([records.payouts, payStates(records)]).toEqual([[], ['pending', 'pending', 'none']]);
});

test('a date and note can be corrected, also into another month', () => {
  expect(after(pay(7, [1]), correct({ paidDate: '2026-02-27', note: 'Check 12' })).payouts).toMatchObject([
    { paidDate: '2026-02-27', note: 'Check 12', amount: 5_000 },
  ]);
});
