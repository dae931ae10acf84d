import { expect, test } from './fixtures';

test('a fortnight goes through the screens, offline, to the cent', async ({ app, start }) => {
  test.slow();
  const account = await start();
  await app.tap('Set it up');
  await app.expectScreen("How I'm paid");
  await app.goOffline();
  await app.choose({ 'Default basis': 'Profit' });
  await app.fill({ 'Default rate': '35', 'Sales tax rate': '8.25', 'Card fee': '4' });
  for (const name of [/^I keep/, /pays back/, /^I take parts/]) await app.find('switch', name).click();
  await app.expectLabels('Commission: $126.66', 'Owed to you: $166.66');
  await app.tap('Save');
  await app.tab('Jobs');

  const record = async (client, fields, method, figures, more = async () => undefined) => {
    await app.tap('Add job');
    await app.fill({ Client: client, ...fields });
    await app.pick(method);
    await more();
    await app.expectLabels(...figures);
    await app.tap('Mark completed', 'Save');
    await app.expectScreen('Jobs');
  };
  await record('Ana', { 'Job total': '541.25', 'Company parts': '120' }, 'Card', ['Commission: $125.42']);
  await record('Ben', { 'Job total': '216.50', 'Material cost': '18.35+21.65' }, 'Cash', [
    'Commission: $56.00',
    'You owe: $120.50',
  ]);
  await record(
    'Carla',
    { 'Job total': '866', 'Material cost': '120' },
    'Card',
    ['Commission: $226.86', 'Payment fee (4% of $796.00): −$31.84', 'Cash kept: −$100.00'],
    async () => {
      await app.tap('Split');
      await app.type('Cash part', '100');
      await app.tap('Add a tip');
      await app.type('Tip', '30');
      await app.expectLabels('Owed to you: $276.86');
      await app.tap('Show every line');
    },
  );
  await record(
    'Dev',
    { 'Job total': '1,299.00', 'Company parts': '400' },
    'Check',
    ['Commission: $140.00'],
    async () => {
      await app.tap('More fields');
      await app.fill({ 'My share': '50' });
    },
  );

  await app.tab('Payouts');
  for (const [kind, label, amount] of [
    ['Extra', 'Trip fee', '25'],
    ['Extra', 'Spiff', '50'],
    ['Deduction', 'Chargeback', '84'],
    ['Advance', '', '300'],
  ]) {
    await app.tap(/^Owed to you/, 'Add adjustment');
    await app.choose({ Kind: kind });
    await app.fill({ Amount: amount, Label: label });
    await app.tap('Save');
  }
  await app.expectLabels('Owed to you: $112.78', 'Pending: $548.28');
  await app.tab('Tracker');
  await app.expectLabels('Income: $813.28', 'Expense: $244.00', 'Net: $569.28');

  await app.tab('Payouts');
  await app.tap('Select all', 'Mark paid');
  await app.expectFields({ 'Amount received': '112.78' });
  await app.fill({ 'Amount received': '51.41' });
  await app.tap('Mark paid, with $61.37 still owed');
  await app.expectLabels('Owed to you: $61.37', 'Pending: $0.00');
  await app.tab('Jobs');
  await record('Eve', { 'Job total': '216.50' }, 'Check', ['Commission: $70.00']);
  await app.tab('Payouts');
  await app.tap('Select all', 'Mark paid');
  await app.expectFields({ 'Amount received': '131.37' });
  await app.tap('Mark paid');
  await app.expectLabels('Owed to you: $0.00');
  await app.pick(/^March 2026/);
  await app.expectLabels('Commission paid: $618.28', 'Money received: $799.28');

  await app.goOnline();
  await account.expectRecords('payouts', [
    { expected: 11_278, received: 5_141 },
    { expected: 7_000, received: 13_137 },
  ]);
  expect((await account.api.get('/balances')).body).toMatchObject({ items: [{ carried: 0, balance: 0 }] });
});
