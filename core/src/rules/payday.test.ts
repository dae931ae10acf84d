import {
  addAdjustment,
  addCompany,
  addCompletedJob,
  addJob,
  addPayout,
  pay,
  remove,
  revert,
  testId,
} from '../../testing/commands';
import { FORTNIGHT } from '../../testing/fortnight';
import { earnedFrom } from '../../testing/invariants';
import { ledgerAfter, ledgerWith, recordsOf, TEST_DAY, TEST_MOMENT } from '../../testing/ledgers';
import { forAllLedgers } from '../../testing/properties';
import { balancesIn, pendingOf } from '../reports/balances';
import { logTotalsIn } from '../reports/daily-log';
import { payPeriodOf } from '../reports/pay-periods';
import { moneyReceived, payoutFigures } from '../reports/payout-figures';
import { monthRange, shiftDay } from '../values/days';
import { paydayBody } from './payday';

const then = (ledger, ...commands) =>
  ledgerAfter(
    commands.map((command) => ({ command, actedAt: TEST_MOMENT })),
    ledger,
  );
const main = (ledger) => balancesIn(ledger)[0];

function payEverything(ledger, number, received, acceptAs) {
  const payday = {
    companyId: null,
    items: pendingOf(ledger, null),
    carried: main(ledger).carried,
    received,
    acceptAs,
  };
  return then(ledger, addPayout(number, paydayBody(payday)));
}

const fortnight = ledgerWith(...FORTNIGHT);
const short = payEverything(fortnight, 20, 5_141);

test('the fortnight: a short deposit is carried, and the next payday settles it', () => {
  expect(main(fortnight)).toMatchObject({ pendingCommission: 54_828, balance: 11_278 });
  expect(logTotalsIn(fortnight, monthRange('2026-03'))).toEqual({
    income: 81_328,
    expense: 24_400,
    net: 56_928,
  });
  expect(main(short)).toEqual({
    companyId: null,
    pendingCommission: 0,
    pendingDue: 0,
    carried: 6_137,
    balance: 6_137,
  });
  expect(short.payouts.values()).toMatchObject([{ amount: 54_828, expected: 11_278, received: 5_141 }]);
  const next = then(short, addCompletedJob(5, { flatPay: 7_000 }));
  expect(main(next).balance).toBe(13_137);
  expect(main(payEverything(next, 21, 13_137))).toMatchObject({ carried: 0, balance: 0 });
});

test('an accepted difference is an adjustment made with its payout, and undone with it', () => {
  const accepted = payEverything(fortnight, 20, 5_141, 'Tax withheld');
  expect([main(accepted).balance, accepted.payouts.values()[0].received]).toEqual([0, 5_141]);
  expect(accepted.adjustments.get(testId(20))).toMatchObject({
    kind: 'deduction',
    amount: 6_137,
    label: 'Tax withheld',
    payoutId: testId(20),
  });
  expect(recordsOf(then(accepted, remove('payout', 20)))).toEqual(recordsOf(fortnight));
});

test('what is carried can be made up with no jobs, corrected, or written off', () => {
  const corrected = then(short, { type: 'payout.update', id: testId(20), body: { received: null } });
  for (const ledger of [payEverything(short, 21, 6_137), corrected, payEverything(short, 21, 0, '')])
    expect(main(ledger).balance).toBe(0);
  expect(() => then(short, addPayout(21, {}))).toThrow('Select at least one job');
});

test('a job raised after the user marked it paid leaves the rest owing', () => {
  const ledger = ledgerWith(
    addCompletedJob(1, { total: 90_000 }),
    addPayout(2, { jobIds: [testId(1)], shownAmount: 5_000 }),
  );
  expect([ledger.payouts.values()[0].received, main(ledger).balance]).toEqual([5_000, 4_000]);
});

test('an amount received outlives the revert of its last job', () => {
  const ledger = ledgerWith(
    addCompletedJob(1),
    addPayout(2, { jobIds: [testId(1)], received: 3_000 }),
    revert(1),
  );
  expect([ledger.payouts.values(), main(ledger).balance]).toMatchObject([
    [{ jobIds: [], amount: 0, expected: 0, received: 3_000 }],
    2_000,
  ]);
});

test("a payout is one company's", () => {
  const two = [
    addCompany(9, { name: 'Acme' }),
    addCompletedJob(1),
    addCompletedJob(2, { companyId: testId(9) }),
  ];
  expect(() => ledgerWith(...two, pay(3, [1, 2]))).toThrow(expect.objectContaining({ status: 409 }));
  expect(ledgerWith(...two, pay(3, [2])).payouts.values()).toMatchObject([{ companyId: testId(9) }]);
});

test('an adjustment locks once paid, and outlives its job', () => {
  const edit = (body) => ({ type: 'adjustment.update', id: testId(11), body });
  for (const command of [edit({ amount: 1 }), edit({ kind: 'handover' }), remove('adjustment', 11)]) {
    expect(() => then(short, command)).toThrow('Revert payout first');
  }
  expect(then(short, edit({ note: 'No show' })).adjustments.get(testId(11)).note).toBe('No show');
  const unlinked = ledgerWith(
    addJob(1),
    addAdjustment(2, { kind: 'extra', amount: 1, jobId: testId(1) }),
    remove('job', 1),
  );
  expect(unlinked.adjustments.values()).toMatchObject([{ jobId: null }]);
});

test('for each company, money received plus the balance is all that was earned', () => {
  let uneven = 0;
  forAllLedgers((ledger) => {
    for (const { companyId, balance, carried } of balancesIn(ledger)) {
      expect(moneyReceived(ledger, companyId) + balance).toBe(earnedFrom(recordsOf(ledger), companyId));
      uneven += Number(carried !== 0 && companyId !== null);
    }
  });
  expect(uneven).toBeGreaterThan(0);
});

test.each([
  ['two_weeks', '2026-12-03', '2026-12-16', '2026-12-03', '2026-12-16'],
  ['two_weeks', '2026-12-03', '2026-12-17', '2026-12-17', '2026-12-30'],
  ['two_weeks', '2026-12-03', '2026-12-02', '2026-11-19', '2026-12-02'],
  ['week', '2026-12-05', '2026-03-08', '2026-03-07', '2026-03-13'],
  ['half_month', '2026-01-01', '2026-02-15', '2026-02-01', '2026-02-15'],
  ['half_month', '2026-01-01', '2026-02-16', '2026-02-16', '2026-02-28'],
  ['month', '2026-01-01', '2026-12-31', '2026-12-01', '2026-12-31'],
  ['month', '2026-01-31', '2026-03-01', '2026-02-28', '2026-03-30'],
])('paid every %s from %s, %s is in %s to %s', (every, startDate, date, from, to) => {
  expect(payPeriodOf({ every, startDate, daysUntilPaid: 5 }, date)).toEqual({
    from,
    to,
    payday: shiftDay(to, 5),
  });
});

test('a job paid before it was completed is left out of the average wait', () => {
  const ledger = ledgerWith(
    addCompletedJob(1, { completedDate: '2026-02-01' }),
    addCompletedJob(2),
    pay(3, [1, 2], '2026-02-08'),
  );
  expect(payoutFigures(ledger, null, TEST_DAY).averageDaysToPay).toBe(7);
});
