import { partOf } from '@tracker/core/ledger/table';
import { addJob } from '@tracker/core/testing/commands';
import { TEST_DAY, TEST_MOMENT } from '@tracker/core/testing/ledgers';
import { sampleWork } from '@tracker/core/testing/sample-work';
import { monthRange } from '@tracker/core/values/days';

import { signedIn } from '../testing/signed-in';

const accountOf = (jobs) => signedIn({ history: sampleWork({ seed: 3, jobs, months: 36, today: TEST_DAY }) });
let small;
let large;

beforeAll(async () => {
  [small, large] = await Promise.all([200, 20_000].map(accountOf));
}, 120_000);

async function workOf({ api, phone }, task) {
  phone.storage.takeWork();
  api.calls.length = 0;
  await task(phone);
  return { ...phone.storage.takeWork(), requests: [...api.calls] };
}

test("20,000 jobs fit Android's limits and open from the cache", async () => {
  const { phone, user } = large;
  await phone.restart();
  expect(phone.state.ledger.jobs.size).toBe(20_000);
  const june = ({ ledger }) => partOf(ledger.jobs.values(monthRange('2025-06')));
  expect(june(phone.state)).toEqual(june(user.account));
});

test('a month too large for one row, in letters of three bytes, still reads back', async () => {
  const notes = '鍵'.repeat(2_000);
  const history = Array.from({ length: 500 }, (_, number) => ({
    command: addJob(number, { notes }),
    actedAt: TEST_MOMENT,
  }));
  const { phone, user } = await signedIn({ history });
  await phone.restart();
  expect(phone.state.ledger).toEqual(user.account.ledger);
});

test('a sync with nothing new does the same work at 200 and 20,000 jobs', async () => {
  const emptySync = (phone) => phone.device.sync();
  const [few, many] = [await workOf(small, emptySync), await workOf(large, emptySync)];
  expect(many).toMatchObject({ calls: few.calls, bytesWritten: 0, requests: ['changes'] });
  expect(many.bytesRead).toBeLessThan(few.bytesRead * 1.2);
});

test('a sync with nothing new wakes no screen', async () => {
  const before = small.phone.state;
  await small.phone.device.sync();
  expect(Object.keys(before).filter((field) => small.phone.state[field] !== before[field])).toEqual([]);
});

test('a save writes one small value, and its sync only the month that changed', async () => {
  const { storage } = large.phone;
  const before = new Set(storage.values.keys());
  const save = await workOf(large, (phone) => phone.save(addJob(1)));
  expect(save.bytesWritten).toBeLessThan(1_000);

  const sync = await workOf(large, (phone) => phone.device.sync());
  expect([...storage.values.keys()].filter((key) => !before.has(key))).toHaveLength(1);
  expect([storage.values.size, sync.bytesWritten < storage.usedBytes / 36]).toEqual([before.size, true]);
});
