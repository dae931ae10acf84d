import { addJob } from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';

import { IS_ANDROID } from '@/testing/phone/handset';
import { launchSignedIn, sendElsewhere } from '@/testing/phone/steps';

const mockClipboard = jest.fn();
jest.mock('expo-clipboard', () => ({ getStringAsync: mockClipboard }));

const DISPATCH = 'PDL: AB12C\nPh: 1-773-555-0142 (Job Ext: 311)\nAddr: 18 Peña Ave #2';
const JOB = { ticket: 'AB12C', phone: '1-773-555-0142 ext. 311', address: '18 Peña Ave #2' };
const jobsOf = (user) => recordsOf(user.account.ledger).jobs;

test('a copied dispatch is saved offline, and its closing reaches the share sheet', async () => {
  const { app, user, handset } = await launchSignedIn();
  mockClipboard.mockResolvedValue(DISPATCH);
  await app.setOnline(false);
  await app.tap('Add job', 'Paste a message', 'Fill in', 'Save', 'Jobs', /^Actions for/, 'Mark completed');
  await app.fill({ 'Job total': '260' });
  await app.tap('Cash');
  await app.doubleTap('Complete and send closing');
  expect(handset.sharedTexts).toEqual(['Job #AB12C\nAddress: 18 Peña Ave #2\nClosed\nTotal: $260.00 cash']);
  await app.setOnline(true);
  expect(jobsOf(user)).toMatchObject([{ ...JOB, client: JOB.address, total: 26_000, status: 'completed' }]);
});

test('when the clipboard is denied or fails, the message can be pasted by hand', async () => {
  const { app, user } = await launchSignedIn();
  // iOS answers a denial with an empty text.
  mockClipboard.mockResolvedValueOnce('').mockRejectedValueOnce(new Error('No clipboard'));
  await app.tap('Add job', 'Paste a message');
  expect(app.control('Message').props.value).toBe('');
  await app.tap('Close', 'Paste a message');
  expect([app.control('Message').props.value, app.shows('No clipboard')]).toEqual(['', false]);
  await app.fill({ Message: DISPATCH });
  await app.tap('Fill in', 'Save');
  expect(jobsOf(user)).toMatchObject([JOB]);
});

test("a closing pasted into Client after midnight completes another device's job on the new day", async () => {
  const { app, user } = await launchSignedIn();
  await app.tap('Add job');
  sendElsewhere(user, addJob(1, JOB));
  jest.setSystemTime(new Date(2026, 9, 29, 0, 5));
  await app.comeToForeground();
  await app.fill({ Client: 'AB12C closed 260 cash' });
  await app.tap('Update that job', 'Save');
  expect(jobsOf(user)).toMatchObject([{ client: 'Client 1', total: 26_000, completedDate: '2026-10-29' }]);
});

test("Call, Text, Map and Send closing go to the phone's own apps, and a missing app is named", async () => {
  const { app, handset } = await launchSignedIn([addJob(1, { ...JOB, total: 9_000 })]);
  const openURL = jest.spyOn(jest.requireActual('react-native').Linking, 'openURL').mockResolvedValue(true);
  await app.tap(/^Client 1, /, 'Call', 'Text', 'Map', 'Mark completed');
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:17735550142,311',
    'sms:17735550142',
    `${IS_ANDROID ? 'geo:0,0' : 'maps://'}?q=18%20Pe%C3%B1a%20Ave%20%232`,
  ]);

  openURL.mockRejectedValue(new Error('Unable to open URL'));
  await app.tap('Call');
  expect(app.shows('This device has no app for that')).toBe(true);

  await app.tap('Send closing');
  expect(handset.sharedTexts).toEqual([expect.stringMatching(/Closed\nTotal: \$90\.00$/)]);
});
