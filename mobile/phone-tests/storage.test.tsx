import { addJob } from '@tracker/core/testing/commands';

import { Handset } from '@/testing/phone/handset';
import { launch } from '@/testing/phone/launch';
import { launchSignedIn, signIn } from '@/testing/phone/steps';

test('a development build looks for its server beside the one that sent its script', async () => {
  const { handset } = await launch();
  expect(handset.apiAddress).toBe('http://192.168.1.20:3000');
});

test('a token that outlived an uninstall waits for the records, and shows no false zeros', async () => {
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
  handset.broken.add('setItem').add('notificationAsync');
  await restarted.tap('Save');
  expect(restarted.shows(/^Not saved: this device's storage/)).toBe(true);
  handset.broken.delete('setItem');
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
