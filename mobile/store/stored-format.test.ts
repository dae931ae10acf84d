import { recordsOf } from '@tracker/core/testing/ledgers';

import { memorySessionStore } from '../testing/memory-session-store';
import { StandIn } from '../testing/stand-in';
// What phones in the field hold. Never regenerate it: a release that changes a format adds a file beside it.
import stored from '../testing/stored-format-1.json';
import { TestPhone } from '../testing/test-phone';

async function phoneFromFormat1(api) {
  const phone = new TestPhone({ api, sessionStore: memorySessionStore(stored.session) });
  for (const [key, value] of Object.entries(stored.values)) await phone.storage.write(key, value);
  await phone.restart();
  return phone;
}

test('a cache, queue and draft in format 1 open offline', async () => {
  const { state, device } = await phoneFromFormat1(new StandIn());
  expect(state).toMatchObject({ phase: 'signedIn', isFirstLoad: false, unreadable: 0 });
  expect(recordsOf(state.ledger)).toMatchObject({
    jobTypes: [{ name: 'Rekey' }],
    jobs: [
      { client: 'Peña', commissionAmount: 5_000, payoutStatus: 'paid', notes: 'Side door' },
      { client: 'Waiting', commissionAmount: 1_200, payoutStatus: 'pending' },
    ],
    entries: [{ amount: 5_000 }, { amount: 1_200 }, { category: 'Fuel', amount: 4_000 }],
    payouts: [{ amount: 5_000, paidDate: '2026-03-10' }],
  });
  expect(state.refused).toMatchObject([{ refusal: { code: 'job_paid' }, record: { total: 70_000 } }]);
  expect(device.account.drafts.get('job').values).toEqual({ client: 'Half typ' });
});

test('its waiting writes go out in order, with their own keys and times, and the feed is read again', async () => {
  const api = { send: jest.fn(async () => undefined), changes: jest.fn(() => Promise.reject(new Error())) };
  await (await phoneFromFormat1(api)).device.sync();
  const sent = api.send.mock.calls.map(([, { key, actedAt, command }]) => [
    key.slice(-3),
    actedAt,
    command.type,
  ]);
  expect(sent).toEqual([
    ['109', '2026-03-10T09:00:00-07:00', 'job.create'],
    ['110', '2026-03-10T09:00:00-07:00', 'job.update'],
  ]);
  expect(api.changes).toHaveBeenCalledWith(stored.session.token, null);
});
