import { addCompletedJob, editProfile, pay, testId } from '../../testing/commands';
import { ledgerWith, recordsOf, TEST_DAY } from '../../testing/ledgers';
import { moneyFormat } from '../values/money';
import { statementHtml } from './statement';

function statementAfter(...commands) {
  const ledger = ledgerWith(...commands);
  const { jobs, payouts } = recordsOf(ledger);
  const statement = { profile: ledger.profile, jobs, payout: payouts[0], today: TEST_DAY };
  return statementHtml(statement, moneyFormat('en-US', 'USD'));
}

test("a row has the job's date, client, total, costs, basis, rate and commission", () => {
  const terms = { materialCost: 9_000, otherCost: 1_000, commissionBasis: 'profit', commissionRate: 12.5 };
  const html = statementAfter(addCompletedJob(1, { ...terms, completedDate: '2026-03-02' }));
  const cells = ['Mar 2, 2026', 'Client 1', '$500.00', '$100.00', 'Profit', '12.5%', '$50.00'];
  expect(html).toContain(cells.join('</td><td>'));
  expect(html).toContain('<title>Commission owed 2026-03-10</title>');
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
