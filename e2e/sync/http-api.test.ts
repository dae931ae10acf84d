import { once } from 'node:events';
import { createServer } from 'node:http';

import { addJob } from '@tracker/core/testing/commands';

import { httpApi } from '../../mobile/services/api';
import { signedIn } from '../../mobile/testing/signed-in';
import { TestPhone } from '../../mobile/testing/test-phone';
import { API_HEADERS } from '../../server/src/http/api';

let server, api;

beforeEach(async () => {
  server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  api = httpApi(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test.each([
  ['no reply', () => undefined],
  ['a reply that stalls halfway', (response) => response.writeHead(200, API_HEADERS).write('{"jobs":[')],
])('%s times out at 15 seconds and not before', async (_what, answer) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const failed = jest.fn();
  const call = api.changes('token', null).catch(failed);
  answer((await once(server, 'request'))[1]);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await call;
  expect(failed.mock.lastCall[0].timedOut).toBe(true);
});

test("a body that an abort doesn't end, as with Expo's fetch on Android, still times out", async () => {
  jest.useFakeTimers();
  const reply = { status: 200, headers: new Headers(API_HEADERS), json: () => new Promise(() => undefined) };
  const failed = jest.fn();
  void httpApi('', async () => reply)
    .changes('token', null)
    .catch(failed);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(failed.mock.lastCall[0].timedOut).toBe(true);
});

test.each([
  ['a Wi-Fi login page', (response) => response.writeHead(200).end('<h1>Accept the terms</h1>')],
  ["a portal's JSON", (response) => response.writeHead(200).end('{}')],
  ["a portal's 401", (response) => response.writeHead(401).end('{"message":"Log in to the Wi-Fi"}')],
  ["a proxy's 404", (response) => response.writeHead(404).end('Not found')],
  ['a reply cut short', (response) => response.writeHead(201, API_HEADERS).end('{"item":')],
  ['a dropped connection', (response) => response.destroy()],
])('%s counts as offline: the write stays queued and the user signed in', async (_what, answer) => {
  server.on('request', (_request, response) => answer(response));
  const { user, phone: earlier } = await signedIn();
  const phone = new TestPhone({ ...earlier.parts, api });
  await phone.restart();
  await phone.save(addJob(1));
  await phone.device.sync();
  expect(phone.state).toMatchObject({ phase: 'signedIn', syncError: 'offline', waiting: [{}], refused: [] });
  await expect(phone.signIn(user)).rejects.toThrow('No connection');
});
