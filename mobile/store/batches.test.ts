import { addJob, testId } from '@tracker/core/testing/commands';
import { Refusal } from '@tracker/core/values/refusal';

import { Unreachable } from '../services/api';
import { signedIn } from '../testing/signed-in';

async function withQueue(count) {
  const { api, user, phone } = await signedIn();
  await phone.device.account.replica.submitAll(Array.from({ length: count }, (_, index) => addJob(index)));
  return { api, phone, account: user.account };
}

test('a long queue goes in batches, and a lone write by its own route', async () => {
  const { api, phone, account } = await withQueue(301);
  const [batch, lone] = [jest.spyOn(api, 'sendBatch'), jest.spyOn(api, 'send')];
  await phone.device.sync();
  expect([batch.mock.calls.length, lone.mock.calls.length, account.ledger.jobs.size]).toEqual([3, 1, 301]);
});

test('a link too slow for a whole batch still empties the queue', async () => {
  const { api, phone, account } = await withQueue(100);
  const sendBatch = api.sendBatch.bind(api);
  api.sendBatch = async (token, writes, lastSeen) => {
    phone.clock = new Date(Date.parse(phone.clock) + writes.length * 2_000).toISOString();
    if (writes.length > 7) throw new Unreachable(true);
    return sendBatch(token, writes, lastSeen);
  };
  for (let tries = 0; tries < 3; tries++) await phone.device.sync();
  expect([phone.state.waiting.length, account.ledger.jobs.size]).toEqual([0, 100]);
});

test('a 500 in the middle of a batch is put down to that write alone', async () => {
  const { phone, account } = await withQueue(100);
  const receive = account.receive.bind(account);
  account.receive = (write) => {
    if (write.command.id === testId(60)) throw new Refusal(500, { code: 'server_error', message: '' });
    return receive(write);
  };
  for (let tries = 0; tries < 3; tries++) await phone.device.sync();
  expect([phone.state.stuck.title, phone.state.waiting.length]).toEqual(['Client 60', 40]);
});
