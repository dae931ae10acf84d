import { addJob, testId } from '@tracker/core/testing/commands';

import { Handset } from '@/testing/phone/handset';
import { launch } from '@/testing/phone/launch';
import { DEV_SERVER } from '@/testing/phone/native-modules';
import { PASSWORD, sendElsewhere, signIn } from '@/testing/phone/steps';

const NEW_PASSWORD = 'seven pin cylinder';

async function mailedLink(handset, email, prefix = 'commissiontracker://') {
  await handset.api.account('forgot-password', { email });
  return `${prefix}reset-password?token=${handset.api.outbox[0].token}`;
}

test.each([
  ['cold', 'out'],
  ['cold', 'in'],
  ['warm', 'out'],
  ['warm', 'in'],
])('a reset link works on a %s start, signed %s', async (start, signed) => {
  const handset = new Handset();
  const { email } = signed === 'in' ? handset.signIn() : handset.api.seed();
  const link = await mailedLink(handset, email);
  if (start === 'cold') handset.launchLink = link;
  const app = await launch(handset);
  if (start === 'warm') await app.openLink(link);

  await app.fill({ 'New password': NEW_PASSWORD, 'Confirm password': NEW_PASSWORD });
  await app.tap('Save password');
  // Slow enough for the loading screen to replace the navigator, which then starts again.
  handset.api.delayMs = 1_000;
  await signIn(app, email, NEW_PASSWORD);
  await app.wait();
  expect(app.shows('Loading your records')).toBe(true);
  await app.wait(2_000);
  expect(app.shows('No jobs yet')).toBe(true);
});

test('Expo Go passes a link on under its own address', async () => {
  const handset = Object.assign(new Handset(), { isExpoGo: true });
  handset.launchLink = await mailedLink(handset, handset.api.seed().email, `exp://${DEV_SERVER}/--/`);
  const app = await launch(handset);
  expect(app.shows('Reset password')).toBe(true);
  expect(handset.apiAddress).toBe('http://192.168.1.20:3000');
  await app.goBack();
  expect(app.shows('Forgot password?')).toBe(true);
});

describe('a link that cannot be opened yet', () => {
  const JOB_LINK = `commissiontracker://jobs/${testId(1)}`;

  async function signInWith({ atLaunch = null, signedOut = null, loading = null }) {
    const handset = Object.assign(new Handset(), { launchLink: atLaunch });
    const user = handset.api.seed({ password: PASSWORD });
    sendElsewhere(user, addJob(1));
    const app = await launch(handset);
    if (signedOut) await app.openLink(signedOut);
    handset.api.delayMs = 1_000;
    await signIn(app, user.email, PASSWORD);
    await app.wait();
    expect(app.shows('Loading your records')).toBe(true);
    if (loading) await app.openLink(loading);
    await app.wait(2_000);
    handset.api.delayMs = 0;
    return { app, user };
  }

  test.each([
    ['that starts the app, signed out', { atLaunch: JOB_LINK }],
    ['that arrives while signed out', { signedOut: JOB_LINK }],
    ['that arrives during the first load', { loading: JOB_LINK }],
    ['that follows another', { signedOut: 'commissiontracker://analytics', loading: JOB_LINK }],
  ])('one %s opens afterwards, and only once', async (_, links) => {
    const { app, user } = await signInWith(links);
    expect(app.shows('Edit job')).toBe(true);
    await app.goBack();
    await app.tap(/^Settings/, 'Sign out');
    await app.wait(2_000);
    await signIn(app, user.email, PASSWORD);
    await app.wait(2_000);
    expect([app.shows('Recent jobs'), app.shows('Edit job')]).toEqual([true, false]);
  });
});
