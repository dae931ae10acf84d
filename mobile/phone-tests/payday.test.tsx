import { recordsOf } from '@tracker/core/testing/ledgers';

import { launch } from '@/testing/phone/launch';
import { launchSignedIn } from '@/testing/phone/steps';

test('pay terms, a cash job and a short payday leave the right amount owing, offline and after a restart', async () => {
  const { app, user, handset } = await launchSignedIn();
  await app.setOnline(false);
  await app.tap('Set it up');
  await app.choose('Default basis', 'Profit');
  await app.fill({ 'Default rate': '35', 'Sales tax rate': '8.25' });
  await app.toggle("I keep customers' cash until payday");
  await app.toggle('The company pays back parts that I buy');
  await app.tap('Save', 'Jobs', 'Add job');

  // 35% of $200 before tax less $40 of parts, plus those parts, less the cash in hand.
  await app.fill({ Client: 'Ben', 'Job total': '216.50', 'Material cost': '40' });
  await app.tap('Cash');
  expect([app.shows('Commission: $56.00'), app.shows('You owe: $120.50')]).toEqual([true, true]);
  await app.tap('Mark completed', 'Save', 'Add job');
  await app.fill({ Client: 'Dev', 'Job total': '1,082.50' });
  await app.tap('Check', 'Mark completed', 'Save', 'Payouts');
  expect(app.shows('Owed to you: $229.50')).toBe(true);

  await app.tap('Select all', 'Mark paid');
  expect(app.control('Amount received').props.value).toBe('229.50');
  await app.fill({ 'Amount received': '200' });
  await app.tap('Mark paid, with $29.50 still owed');

  const restarted = await launch(handset);
  await restarted.tap('Payouts');
  expect([restarted.shows('Owed to you: $29.50'), restarted.shows('Pending: $0.00')]).toEqual([true, true]);
  await restarted.setOnline(true);
  expect(recordsOf(user.account.ledger).payouts).toMatchObject([
    { amount: 40_600, expected: 22_950, received: 20_000 },
  ]);
});
