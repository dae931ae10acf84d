import { addJob, editJob } from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';

import { clientsIn, untilIdle, signedIn } from '../testing/signed-in';

async function twoTabs() {
  const { phone: first, ...rest } = await signedIn();
  return { ...rest, first, second: await first.openTab(), browser: first.parts.tabs };
}

test("a tab shows the other's write at once, offline too, and sends it if that tab is closed", async () => {
  const { user, first, second } = await twoTabs();
  await first.save(addJob(1));
  await untilIdle();
  first.life.kill();
  await second.save(editJob(1, { client: 'Ana' }));
  await second.device.sync();
  expect([clientsIn(user.account), second.state.refused]).toEqual([['Ana'], []]);
});

test.each([
  [true, true],
  [true, false],
  [false, true],
  [false, false],
])('tabs that save and sync together lose nothing (locks: %p, messages: %p)', async (hasLocks, isHeard) => {
  const { user, first, second, browser } = await twoTabs();
  Object.assign(browser, { hasLocks, isHeard });
  const work = async (tab, start) => {
    for (let number = start; number < 40; number += 2) {
      await tab.save(addJob(number, { scheduledDate: `2026-0${1 + (number % 5)}-01` }));
      if (number % 3 === 0) await tab.device.sync();
      else void tab.device.sync();
    }
  };
  await Promise.all([work(first, 0), work(second, 1)]);
  await untilIdle();
  for (const tab of [first, second]) await tab.device.sync();
  await untilIdle();

  expect(clientsIn(user.account)).toHaveLength(40);
  for (const tab of [first, second, await first.openTab()]) {
    expect(tab.state).toMatchObject({
      ledger: user.account.ledger,
      waiting: [],
      refused: [],
      syncError: null,
    });
  }
});

test('the later of two edits wins, even if its tab had missed the earlier', async () => {
  const { user, first, second, browser } = await twoTabs();
  await first.save(addJob(1));
  await untilIdle();
  browser.isHeard = false;
  for (const total of [1, 2, 3]) await first.save(editJob(1, { total }));
  await second.save(editJob(1, { total: 4 }));
  await second.device.sync();
  expect(recordsOf(user.account.ledger).jobs).toMatchObject([{ total: 4 }]);
});

test('signing out or in on one tab takes the other along', async () => {
  const { api, first, second } = await twoTabs();
  await first.save(addJob(1));
  await first.auth.signOut();
  await untilIdle();
  expect([second.state.phase, clientsIn(second.state), first.storage.usedBytes]).toEqual([
    'signedOut',
    [],
    0,
  ]);

  await second.signIn(api.seed({ email: 'kim@example.com' }));
  await untilIdle();
  expect(first.state).toMatchObject({ phase: 'signedIn', ledger: { profile: { email: 'kim@example.com' } } });
});

test("a tab whose token has expired takes up the other's newer sign-in, and leaves its cache alone", async () => {
  const { api, user, first, second, browser } = await twoTabs();
  await first.save(addJob(1));
  browser.isHeard = false;
  api.endSignIns();
  await first.signIn(user);
  await second.device.sync();
  expect([second.state.phase, clientsIn(second.state)]).toEqual(['signedIn', ['Client 1']]);
});
