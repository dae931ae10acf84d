import { addCompany, addCompletedJob, addPayout, editProfile, pay, testId } from '../../testing/commands';
import { FORTNIGHT } from '../../testing/fortnight';
import { ledgerWith, TEST_DAY } from '../../testing/ledgers';
import { newestPayouts } from '../reports/payout-figures';
import { findAll } from '../rules/context';
import { moneyFormat } from '../values/money';
import { owedStatement, payoutStatement } from './statement';
import { statementPage } from './statement-page';
import { statementText } from './statement-text';

const money = moneyFormat('en-US', 'USD');
const rowsIn = (html) =>
  [...html.matchAll(/<tr.*?<\/tr>/gs)].map(([row]) =>
    [...row.matchAll(/<t[dh] .*?>(.*?)<\/t/gs)].map(([, cell]) => cell),
  );

function statementOf(...commands) {
  const ledger = ledgerWith(...commands);
  const [payout] = newestPayouts(ledger, null);
  return payout ? payoutStatement(ledger, payout, TEST_DAY) : owedStatement(ledger, null, TEST_DAY);
}

const statementAfter = (...commands) => statementPage(statementOf(...commands), money).html;

test("a row has the job's date, client, number, address and only the lines that apply", () => {
  const terms = { materialCost: 9_000, otherCost: 1_000, commissionBasis: 'profit', commissionRate: 12.5 };
  const html = statementAfter(
    addCompletedJob(1, { ...terms, completedDate: '2026-03-02', ticket: '77', address: '5 Quay Rd' }),
  );
  expect(rowsIn(html).slice(0, 2)).toEqual([
    ['Date', 'Job', 'Job total', 'Material cost', 'Other cost', 'Rate', 'Commission'],
    ['Mar 2, 2026', 'Client 1\n#77 · 5 Quay Rd', '$500.00', '−$90.00', '−$10.00', '12.5%', '$50.00'],
  ]);
  expect(html).toContain('<title>Commission owed 2026-03-10</title>');
});

test('it ends with what was carried, expected, received and is still owed', () => {
  const first = addPayout(20, { jobIds: [testId(1)], received: 10_000, paidDate: '2026-03-09' });
  const second = addPayout(21, {
    jobIds: [2, 3, 4].map(testId),
    adjustmentIds: [11, 12, 13, 14].map(testId),
    received: -1_000,
  });
  expect(
    statementText(statementOf(...FORTNIGHT, first, second), money)
      .split('\n\n')[2]
      .split('\n'),
  ).toEqual([
    'Commission: $422.86',
    'Tip: $30.00',
    'Parts paid back: $160.00',
    'Cash kept: −$316.50',
    'Extra: $75.00',
    'Deduction: −$84.00',
    'Advance: −$300.00',
    'Carried forward: $25.42',
    'Expected: $12.78',
    'Paid to the company: $10.00',
    'Still owed: $22.78',
  ]);
});

test("it has no other company's customers, and says when it is a selection", () => {
  const ledger = ledgerWith(
    addCompany(9, { name: 'Acme' }),
    addCompletedJob(1),
    addCompletedJob(2),
    addCompletedJob(3, { companyId: testId(9) }),
  );
  const whole = statementPage(owedStatement(ledger, null, TEST_DAY), money).html;
  expect(whole.match(/Client \d|selection/g)).toEqual(['Client 1', 'Client 2']);
  const part = statementPage(
    owedStatement(ledger, null, TEST_DAY, findAll(ledger.jobs, [1, 3].map(testId))),
    money,
  ).html;
  expect(part.match(/Client \d|A selection.*? due/g)).toEqual([
    'A selection. It leaves out 1 other pending item, with $50.00 due',
    'Client 1',
  ]);
});

test("users' words are printed as typed, wherever they appear", () => {
  const words = 'gap <3 mm & <b>loose</b>';
  const html = statementAfter(
    editProfile({ name: words, businessName: words }),
    addCompletedJob(1, { client: words }),
    pay(2, [1], '2026-03-06'),
    { type: 'payout.update', id: testId(2), body: { note: words } },
  );
  expect(html.match(/gap &lt;3 mm &amp; &lt;b&gt;loose&lt;\/b&gt;/g)).toHaveLength(4);
  expect(html).not.toContain('<b>loose');
  expect(html).toContain('Paid on Mar 6, 2026');
});
