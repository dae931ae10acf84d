import { addJob, addJobType, testId } from '@tracker/core/testing/commands';
import { feesOf, FORTNIGHT_TERMS } from '@tracker/core/testing/fortnight';

import { expect, test } from './fixtures';
import { ABOVE_KEYBOARD } from './steps';

const REKEY = addJobType(9, { name: 'Rekey', commissionRate: 30 });
const ANA = addJob(1, { client: 'Ana Chen', address: '1 Oak Ave', jobTypeId: testId(9) });

test('a finished card job for a past client takes at most 5 taps', async ({ app, start }) => {
  const account = await start([FORTNIGHT_TERMS, REKEY, ANA]);
  await app.tap('Add job');
  await app.type('Client', 'an');
  await app.tap(/^Ana Chen, 1 job/);
  await app.type('Job total', '541.25');
  await app.pick('Card');
  await app.tap('Mark completed', 'Save');
  expect(app.taps).toBeLessThanOrEqual(5);
  await account.expectRecords('jobs', [{}, { feeAmount: 2_165, commissionAmount: 14_351 }]);
});

test('on a plain percentage the other fields wait behind one tap, and there is no company', async ({
  app,
  start,
}) => {
  await start([], 'Jobs');
  await app.tap('Add job');
  await expect(app.front.locator(':is(input, textarea, select):visible')).toHaveCount(11);
  await app.fill({ 'Material cost': '41.25' });
  await app.tap('Plus');
  await app.type('Material cost', '21.65');
  await app.expectText('= $62.90');
  await app.tap('More fields');
  await app.pick('Cash');
  await expect(app.find('switch', 'I kept the cash')).not.toBeChecked();
  await expect(app.field('Company')).toBeHidden();
});

test("the Dashboard's question stays dismissed", async ({ app, page, start }) => {
  await start();
  await app.tap('No thanks');
  await app.waitUntilStored('termsOfferedTo\\":[\\"');
  await page.reload();
  await app.expectText('No jobs yet');
  await expect(app.button('Set it up')).toBeHidden();
});

test("a second company's terms fill a new job, and are only offered to a saved one", async ({
  app,
  start,
}) => {
  const account = await start([REKEY, ANA], 'Settings');
  await app.tap('Add another company');
  await app.fill({ 'Company name': 'Acme', 'Default rate': '45', 'Card fee': '3' });
  await app.tap('Save');
  await app.tab('Jobs');
  await app.tap('Add job');
  await app.fill({ Client: 'Ben' });
  await app.choose({ Company: 'Acme', 'Job type': 'Rekey' });
  await app.expectText('Rate from Acme', 'Card');
  await app.tap('Save', /^Ana Chen,/);
  await app.choose({ Company: 'Acme' });
  await app.expectFields({ 'Commission rate': '30' });
  await app.tap('Use 45%', 'Save');
  const terms = { commissionRate: 45, feeRates: feesOf({ card: 3 }) };
  await account.expectRecords('jobs', [
    { client: 'Ben', ...terms },
    { client: 'Ana Chen', ...terms },
  ]);
});

test('on a saved job a suggestion changes only the name', async ({ app, start }) => {
  const account = await start([REKEY, ANA, addJob(2, { client: 'Ana C', total: 50_000 })], 'Jobs');
  await app.tap(/^Ana C,/);
  await app.fill({ Client: 'Ana Ch' });
  await app.tap(/^Ana Chen, 1 job/, 'Save');
  await account.expectRecords('jobs', [
    {},
    { client: 'Ana Chen', address: '', jobTypeId: null, commissionAmount: 5_000 },
  ]);
});

test('a second suggestion replaces all that the first filled, and Client stays in view', async ({
  app,
  page,
  start,
}) => {
  await start([REKEY, ANA, addJob(2, { client: 'Ana Diaz', address: '2 Mill Ln' })]);
  await app.tap('Add job');
  await page.setViewportSize(ABOVE_KEYBOARD);
  for (const client of [/^Ana Chen, 1 job/, /^Ana Diaz, 1 job/]) {
    await app.fill({ Client: 'ana' });
    await app.tap(client);
    await app.type('Job total', '1');
    await expect(app.field('Client')).toBeInViewport({ ratio: 1 });
  }
  await app.expectFields({ Address: '2 Mill Ln', 'Job type': '', 'Commission rate': '10' });
});

test('a typed rate stays typed in a draft, even the usual one, until Start over', async ({
  app,
  page,
  start,
}) => {
  await start([REKEY], 'Jobs');
  await app.tap('Add job');
  await app.fill({ 'Commission rate': '1' });
  await app.fill({ 'Commission rate': '10', Client: 'Half typed' });
  await app.waitUntilStored('Half typed');
  await page.reload();
  await app.choose({ 'Job type': 'Rekey' });
  await app.expectFields({ 'Commission rate': '10' });
  await app.tap('Start over', 'Keep it', 'Start over', 'Discard');
  await app.choose({ 'Job type': 'Rekey' });
  await app.expectFields({ Client: '', 'Commission rate': '30' });
});

test('an interrupted copy is listed in Jobs', async ({ app, page, start }) => {
  await start([REKEY, ANA], 'Jobs');
  await app.tap(/^Ana Chen,/, 'Copy to new job');
  await app.expectScreen('New job');
  await app.fill({ Notes: 'Half typed' });
  await app.waitUntilStored('Half typed');
  await page.goto('/jobs');
  await app.tap('Continue the draft for Ana Chen');
  await app.expectFields({ Notes: 'Half typed' });
  await app.tap('Save');
  await expect(app.jobRows).toHaveCount(2);
  await expect(app.button(/^Continue/)).toBeHidden();
});

test.describe('late on December 31', () => {
  test.use({ now: '2026-12-31T23:50:00Z' });

  for (const restarts of [false, true]) {
    const passMidnight = async (app) => {
      await app.waitUntilStored('Late');
      await app.page.clock.fastForward('20:00');
      if (restarts) await app.page.reload();
      await app.tap('Save');
    };
    test(`a form keeps its date past midnight${restarts ? ' and a restart' : ''}`, async ({
      app,
      page,
      start,
    }) => {
      const account = await start([addJob(1)], 'Jobs');
      await app.tap(/^Client 1,/, 'Mark completed');
      await app.fill({ Notes: 'Late' });
      await passMidnight(app);
      await account.expectRecords('jobs', [{ completedDate: '2026-12-31' }]);
      await page.clock.setSystemTime('2026-12-31T23:50:00Z');
      await app.tab('Tracker');
      await app.tap('Add entry');
      await app.fill({ Amount: '5', Category: 'Late fuel' });
      await app.waitUntilStored('Late fuel');
      await passMidnight(app);
      await account.expectRecords('entries', [{}, { category: 'Late fuel', date: '2026-12-31' }]);
    });
  }
});

test('a cancelled job is struck through, and in no total', async ({ app, start }) => {
  await start([addJob(1, { total: 10_000 }), addJob(2, { total: 70_000, status: 'cancelled' })], 'Jobs');
  await app.expectLabels('Total: $100.00', 'Commission: $10.00');
  await expect(app.text('$70.00')).toHaveCSS('text-decoration-line', 'line-through');
});
