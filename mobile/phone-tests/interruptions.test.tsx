import { addCompletedJob, addEntry, addJob, editProfile, pay } from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';
import { enterTimeZone } from '@tracker/core/testing/time-zone';

import { Handset } from '@/testing/phone/handset';
import { launch, setClock } from '@/testing/phone/launch';
import { launchSignedIn } from '@/testing/phone/steps';

const entriesOf = (user) => recordsOf(user.account.ledger).entries;

test('after a night in the background, the Tracker and a new entry are on the new day', async () => {
  const { app, user } = await launchSignedIn([addEntry(1, { date: '2026-10-28', category: 'Tolls' })]);
  await app.tap('Tracker', 'Day');
  expect(app.shows(/^Tolls, /)).toBe(true);

  jest.setSystemTime(new Date(2026, 9, 29, 0, 5));
  await app.comeToForeground();
  expect(app.shows(/^Tolls, /)).toBe(false);
  await app.tap('Add entry');
  await app.fill({ Amount: '40', Category: 'Fuel' });
  await app.tap('Save');
  expect(entriesOf(user)).toContainEqual(expect.objectContaining({ category: 'Fuel', date: '2026-10-29' }));
  expect(app.handset.requests).toEqual([]);
});

test("in another time zone the app starts afresh, with its typing, on that zone's day and hours", async () => {
  setClock(Date.parse('2026-10-28T20:00-04:00'));
  const handset = new Handset();
  handset.notifications.permission = 'granted';
  const { app, user } = await launchSignedIn([editProfile({ notifyDailyLog: true })], handset);
  await app.tap('Tracker', 'Add entry');
  await app.fill({ Amount: '40', Category: 'Fuel' });

  const flyHome = enterTimeZone('Europe/Berlin');
  try {
    handset.timeZone = 'Europe/Berlin';
    await app.comeToForeground();
    expect(handset.requests).toEqual(['reload']);

    const restarted = await launch(handset);
    await restarted.comeToForeground();
    expect(handset.requests).toEqual(['reload']);
    await restarted.tap('Tracker', 'Add entry', 'Save');
    // A draft keeps the date that it showed.
    expect(entriesOf(user)).toMatchObject([{ amount: 4_000, date: '2026-10-28' }]);
    await restarted.tap('Add entry');
    await restarted.fill({ Amount: '3', Category: 'Tolls' });
    await restarted.tap('Save');
    expect(entriesOf(user)).toContainEqual(expect.objectContaining({ amount: 300, date: '2026-10-29' }));
    expect(handset.notifications.timesOf('daily-log')[0]).toBe('10-30 18:00');
  } finally {
    flyHome();
  }
});

test('a write that is on its way when the app is killed arrives once', async () => {
  const { app, user, handset } = await launchSignedIn();
  await app.tap('Tracker', 'Add entry');
  await app.fill({ Amount: '40', Category: 'Fuel' });
  const send = handset.api.send.bind(handset.api);
  handset.api.send = (...call) => send(...call).then(() => new Promise(() => undefined));
  await app.tap('Save');
  expect(entriesOf(user)).toHaveLength(1);

  handset.api.send = jest.fn(send);
  const restarted = await launch(handset);
  expect(handset.api.send).toHaveBeenCalledTimes(1);
  expect(entriesOf(user)).toHaveLength(1);
  await restarted.tap('Tracker');
  expect(restarted.count(/^Fuel, expense/)).toBe(1);
  await restarted.tap('Add entry');
  expect(restarted.control('Amount').props.value).toBe('');
});

test('a wavering signal brings on no more retries than the back-off allows', async () => {
  const { app, handset } = await launchSignedIn();
  handset.api.failure = 'network';
  handset.api.calls.length = 0;
  const weakSignal = () => ({ type: 'CELLULAR', isConnected: true, isInternetReachable: false });
  for (let second = 0; second < 20; second++)
    await app.after(() => handset.events.emit('network', weakSignal()), 1_000);
  // After 0, 2, 6 and 14 seconds.
  expect(handset.api.calls).toHaveLength(4);

  await app.setOnline(true);
  expect(app.shows('Offline — changes will sync')).toBe(false);
});

test('a double tap opens one editor and saves one record', async () => {
  const { app, user } = await launchSignedIn();
  await app.tap('Tracker');
  await app.doubleTap('Add entry');
  await app.fill({ Amount: '40', Category: 'Fuel' });
  await app.doubleTap('Save');
  expect(entriesOf(user)).toHaveLength(1);
  expect([app.shows('New entry'), app.count(/^Fuel, expense/)]).toEqual([false, 1]);
});

test('a double tap between a job and its payout opens one screen', async () => {
  const { app } = await launchSignedIn([addCompletedJob(1), pay(2, [1], '2026-10-28')]);
  await app.tap(/^Client 1, /);
  await app.doubleTap('View payout');
  await app.doubleTap(/^Client 1, /);
  await app.goBack();
  expect(app.shows('Edit job')).toBe(false);
  await app.goBack();
  expect(app.shows('Edit job')).toBe(true);
});

test('a double tap opens one share sheet', async () => {
  const { app, handset } = await launchSignedIn([addJob(1)]);
  await app.tap('Settings');
  await app.doubleTap('Export jobs');
  expect(handset.shared).toHaveLength(1);
});
