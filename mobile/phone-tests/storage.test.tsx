import { addJob } from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';

import { Handset } from '@/testing/phone/handset';
import { launch } from '@/testing/phone/launch';
import { launchSignedIn, sendElsewhere, signIn } from '@/testing/phone/steps';

test('a development build looks for its server beside the one that sent its script', async () => {
  const { handset } = await launch();
  expect(handset.apiAddress).toBe('http://192.168.1.20:3000');
});

test('a token that outlived an uninstall signs nobody in', async () => {
  const { user, handset } = await launchSignedIn([addJob(1)]);
  handset.storage.clear();
  const reinstalled = await launch(handset);
  expect(handset.keychain.size).toBe(0);
  await signIn(reinstalled, user.email);
  expect((await launch(handset)).shows('Total jobs: 1')).toBe(true);
});

test('a save that a full phone refuses is never sent, and takes no earlier work with it', async () => {
  const { app, user, handset } = await launchSignedIn();
  await app.tap('Tracker', 'Add entry');
  await app.fill({ Amount: '40', Category: 'Fuel' });
  handset.isFull = true;
  await app.fill({ Amount: '45' });
  await app.tap('Save');
  expect(app.shows(/^Not saved: this device's storage/)).toBe(true);

  handset.isFull = false;
  sendElsewhere(user, addJob(1));
  await app.comeToForeground();
  const restarted = await launch(handset);
  expect(recordsOf(user.account.ledger).entries).toEqual([]);
  await restarted.tap('Tracker', 'Add entry');
  expect(restarted.control('Amount').props.value).toBe('40');
});

test('a start with no cache waits for the records, and shows no false zeros', async () => {
  const handset = new Handset();
  handset.api.failure = 'network';
  const { app } = await launchSignedIn([addJob(1)], handset);
  expect(app.shows("The server can't be reached.")).toBe(true);
  expect(app.shows(/^Total jobs/)).toBe(false);
  await app.setOnline(true);
  expect(app.shows('Total jobs: 1')).toBe(true);
});

test('a half-typed job survives the app being killed, and a failed save keeps the form', async () => {
  const { app, handset } = await launchSignedIn();
  await app.tap('Add job');
  await app.fill({ Client: 'Harbor Cafe', 'Job total': '85' });

  const restarted = await launch(handset);
  await restarted.tap('Add job');
  expect(restarted.control('Job total').props.value).toBe('85');
  handset.broken.add('multiSet').add('notificationAsync');
  await restarted.tap('Save');
  expect(restarted.shows(/^Not saved: this device's storage/)).toBe(true);
  handset.broken.delete('multiSet');
  await restarted.tap('Save');
  expect(restarted.shows(/^Harbor Cafe, .*commission \$8\.50/)).toBe(true);
});

test('a keychain that cannot be read leads to Sign In', async () => {
  const handset = new Handset();
  handset.broken.add('getItemAsync');
  const { app, user } = await launchSignedIn([addJob(1)], handset);
  await signIn(app, user.email);
  expect(app.shows('Total jobs: 1')).toBe(true);
});

test('storage that cannot be read shows the error screen, and its restart loses nothing', async () => {
  const { handset } = await launchSignedIn([addJob(1)]);
  handset.api.failure = 'network';
  handset.broken.add('multiGet');
  const failed = await launch(handset);
  expect(failed.shows('Something went wrong')).toBe(true);
  await failed.tap('Restart');
  expect(handset.requests).toEqual(['reload']);

  handset.broken.clear();
  expect((await launch(handset)).shows('Total jobs: 1')).toBe(true);
});
