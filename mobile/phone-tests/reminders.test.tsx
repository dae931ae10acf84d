import { addCompletedJob, editProfile, pay } from '@tracker/core/testing/commands';

import { Handset, IS_ANDROID } from '@/testing/phone/handset';
import { launch } from '@/testing/phone/launch';
import { launchSignedIn, sendElsewhere } from '@/testing/phone/steps';

const DAILY = 'Log the day, at 18:00';
const WEEKLY = 'Pending payouts, on Mondays';
const BOTH_ON = editProfile({ notifyDailyLog: true, notifyPendingPayouts: true });
const OWED = addCompletedJob(1, { completedDate: '2026-10-20' });

function permitted() {
  const handset = new Handset();
  handset.notifications.permission = 'granted';
  return handset;
}

test('the daily reminder stays at 18:00 when the clocks change, and skips a logged day', async () => {
  const { app, handset } = await launchSignedIn();
  const daily = () => handset.notifications.timesOf('daily-log');
  await app.tap('Settings');
  expect(handset.notifications.permission).toBe('notAsked');
  expect(app.shows('Enable notifications in system settings')).toBe(false);

  await app.toggle(DAILY);
  expect(app.isOn(DAILY)).toBe(true);
  expect(daily().slice(0, 6)).toEqual(
    ['10-28', '10-29', '10-30', '10-31', '11-01', '11-02'].map((day) => `${day} 18:00`),
  );
  expect(handset.notifications.triggers.get('daily-log-2026-10-28')?.notification).toMatchObject(
    IS_ANDROID ? { android: { smallIcon: 'ic_notification' } } : { ios: { sound: 'default' } },
  );

  await app.tap('Tracker', 'Add entry');
  await app.fill({ Amount: '40', Category: 'Fuel' });
  await app.tap('Save');
  expect(daily()[0]).toBe('10-29 18:00');

  await app.tap('Settings');
  await app.toggle(DAILY);
  expect(daily()).toEqual([]);
});

test('reminders follow the ledger and the calendar, and end at sign-out', async () => {
  const { app, user, handset } = await launchSignedIn([OWED, BOTH_ON], permitted());
  const { notifications } = handset;
  expect(notifications.timesOf('pending-payouts').slice(0, 2)).toEqual(['11-02 09:00', '11-09 09:00']);
  expect(notifications.timesOf('daily-log').at(-1)).toBe('12-08 18:00');

  jest.setSystemTime(new Date(2026, 10, 10, 19));
  await app.comeToForeground();
  expect(notifications.timesOf('daily-log')[0]).toBe('11-11 18:00');
  expect(notifications.timesOf('daily-log').at(-1)).toBe('12-21 18:00');

  sendElsewhere(user, pay(2, [1], '2026-11-10'));
  await app.comeToForeground();
  expect(notifications.timesOf('pending-payouts')).toEqual([]);

  await app.tap('Settings', 'Sign out');
  expect(notifications.triggers.size).toBe(0);
});

test.each([[35, 'even while idle'], ...(IS_ANDROID ? [[30, 'when awake']] : [])])(
  "with both on, Monday's doesn't wait behind six weeks of daily ones (API level %i)",
  async (level, delivery) => {
    const handset = permitted();
    handset.notifications.ANDROID_API_LEVEL = level;
    await launchSignedIn([OWED, BOTH_ON], handset);
    expect(handset.notifications.deliveryOf('pending-payouts-2026-11-02')).toBe(delivery);
  },
);

test('a refusal leaves the toggles off until the system settings allow them', async () => {
  const { app, user, handset } = await launchSignedIn([OWED]);
  handset.notifications.answer = 'denied';
  await app.tap('Settings');
  await app.toggle(WEEKLY);
  expect([app.isOn(DAILY), app.isOn(WEEKLY)]).toEqual([false, false]);
  expect(user.account.ledger.profile.notifyPendingPayouts).toBe(false);
  expect(app.shows('Enable notifications in system settings')).toBe(true);
  await app.tap('Open');
  expect(handset.requests).toEqual(['settings']);

  handset.notifications.permission = 'granted';
  await app.comeToForeground();
  expect(app.shows('Enable notifications in system settings')).toBe(false);
  await app.toggle(WEEKLY);
  expect(handset.notifications.timesOf('pending-payouts')).toHaveLength(6);

  handset.notifications.permission = 'denied';
  await app.comeToForeground();
  expect(app.isOn(WEEKLY)).toBe(false);
  expect(handset.notifications.triggers.size).toBe(0);
});

test('a start with nobody signed in cancels what was left scheduled', async () => {
  const { handset } = await launchSignedIn([BOTH_ON], permitted());
  expect(handset.notifications.triggers.size).toBe(42);
  handset.keychain.clear();
  await launch(handset);
  expect(handset.notifications.triggers.size).toBe(0);
});

test('Expo Go, which has no Notifee, runs the app and says what reminders need', async () => {
  const { app } = await launchSignedIn([BOTH_ON], Object.assign(new Handset(), { isExpoGo: true }));
  await app.tap('Settings');
  expect(app.shows('Reminders need the installed phone app.')).toBe(true);
  expect(app.isOn(DAILY)).toBe(false);
});
