import { addCompletedJob, addJob, editJob, remove } from '@tracker/core/testing/commands';
import { TEST_DAY, TEST_MOMENT } from '@tracker/core/testing/ledgers';
import { sampleWork } from '@tracker/core/testing/sample-work';

import { clientsIn, signedIn } from '../testing/signed-in';

const history = sampleWork({ seed: 2, jobs: 60, months: 4, today: TEST_DAY });
const keysIn = (phone, area) => [...phone.storage.values.keys()].filter((key) => key.includes(`/${area}/`));
const isManifest = (key) => key.endsWith('/manifest');

describe('an unreadable cache is reloaded and never costs the queue', () => {
  test.each([
    ['a torn manifest', (text, key) => (isManifest(key) ? text.slice(0, 40) : text)],
    ['a newer format', (text) => text.replace(/"format":\d+/, '"format":99')],
    ['torn chunks', (text, key) => (isManifest(key) ? text : text.slice(0, -9))],
    ['missing chunks', (text, key) => (isManifest(key) ? text : '')],
    ['rows too large to read', (text) => text.padEnd(3_000_000)],
  ])('%s', async (_what, damage) => {
    const { user, phone } = await signedIn({ history });
    const chunks = keysIn(phone, 'cache').length;
    await phone.save(addJob(1));
    for (const key of keysIn(phone, 'cache'))
      await phone.storage.write(key, damage(phone.storage.values.get(key), key));
    await phone.restart();
    expect([phone.state.isFirstLoad, clientsIn(phone.state)]).toEqual([true, ['Client 1']]);

    await phone.device.sync();
    await phone.restart();
    expect(phone.state.ledger).toEqual(user.account.ledger);
    expect([clientsIn(phone.state).length, keysIn(phone, 'cache').length]).toEqual([61, chunks]);
  });
});

test.each([
  ['torn', (text) => text.slice(0, 30)],
  ['of a newer format', (text) => text.replace(/"format":\d+/, '"format":99')],
  ["a newer release's command", (text) => text.replace('job.create', 'job.archive')],
  [
    'against the rules of its fields',
    (text) => text.replace('"body":{', '"body":{"status":"completed","completedDate":"soon",'),
  ],
  ['without a body', (text) => text.replace('"body":', '"gone":')],
  ['at no real time', (text) => text.replace('"actedAt":"', '"actedAt":"x')],
  ['empty', () => '{"format":1}'],
])('a stored write that is %s is counted and kept, and the others sync', async (_what, damage) => {
  const { user, phone } = await signedIn();
  for (const number of [1, 2]) await phone.save(addJob(number));
  const [key] = keysIn(phone, 'queue');
  await phone.storage.write(key, damage(phone.storage.values.get(key)));
  await phone.restart();
  await phone.device.sync();
  expect([phone.state.unreadable, keysIn(phone, 'queue'), clientsIn(user.account)]).toEqual([
    1,
    [key],
    ['Client 2'],
  ]);
});

describe('on a full device', () => {
  test('Save says so and shows nothing as saved', async () => {
    const { phone } = await signedIn();
    phone.storage.isFull = true;
    await expect(phone.save(addJob(1))).rejects.toThrow(/^Not saved: this device's storage is full/);
    expect([phone.state.waiting, clientsIn(phone.state)]).toEqual([[], []]);
  });

  test('the queue still drains, and the cache catches up once there is room', async () => {
    const { user, phone } = await signedIn({ history });
    await phone.save(addJob(1));
    phone.storage.isFull = true;
    for (let attempt = 0; attempt < 2; attempt++) {
      await phone.device.sync();
      expect(phone.state).toMatchObject({ syncError: 'storage', waiting: [], ledger: user.account.ledger });
    }
    phone.storage.isFull = false;
    await phone.device.sync();
    expect(phone.state.syncError).toBeNull();
    await phone.restart();
    expect(clientsIn(phone.state)).toContain('Client 1');
  });

  test('a refusal that has no room gets it from the writes delivered before it', async () => {
    const { user, phone } = await signedIn({ history: [{ command: addJob(1), actedAt: TEST_MOMENT }] });
    for (const command of [addJob(2), addJob(3), editJob(1, { total: 1 }), addJob(4)])
      await phone.save(command);
    user.account.apply({ command: remove('job', 1), actedAt: TEST_MOMENT });
    phone.storage.totalLimit = phone.storage.usedBytes;
    await phone.device.sync();
    await phone.device.sync();
    expect(phone.state).toMatchObject({ waiting: [], refused: [{ command: { type: 'job.update' } }] });
    expect(clientsIn(user.account)).toEqual(['Client 2', 'Client 3', 'Client 4']);
  });

  test('half a snapshot is not left behind', async () => {
    const { user, phone } = await signedIn();
    history.forEach((step) => user.account.apply(step));
    const { usedBytes } = phone.storage;
    phone.storage.totalLimit = usedBytes + 9_000;
    await phone.device.sync();
    expect([phone.state.syncError, phone.storage.usedBytes]).toEqual(['storage', usedBytes]);
    expect(clientsIn(phone.state)).toHaveLength(60);
  });
});

test('killed between any two writes of a sync, the app restarts with every saved job and sends each once', async () => {
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills++) {
    const { user, phone } = await signedIn({ history: [{ command: addJob(9), actedAt: TEST_MOMENT }] });
    const lastMonth = addCompletedJob(2, { completedDate: '2026-02-02' });
    for (const command of [addJob(1), editJob(9, { total: 1 }), lastMonth, editJob(1, { client: 'Ana' })]) {
      await phone.save(command);
    }
    user.account.apply({ command: remove('job', 9), actedAt: TEST_MOMENT });
    phone.life.killAfterWrites(kills);
    await phone.life.outlast(phone.device.sync());
    wasKilled = phone.life.isOver;

    await phone.restart();
    expect(clientsIn(phone.state)).toEqual(expect.arrayContaining(['Ana', 'Client 2']));
    await phone.device.sync();
    expect(phone.state).toMatchObject({ ledger: user.account.ledger, waiting: [], refused: [{}] });
    expect(clientsIn(user.account)).toEqual(['Ana', 'Client 2']);
  }
  expect(kills).toBeGreaterThan(8);
});
