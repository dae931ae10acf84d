import { addCompletedJob, addJob, addJobType, testId } from '@tracker/core/testing/commands';
import { recordsOf } from '@tracker/core/testing/ledgers';
import { dayOf, timeOf, toLocalTime } from '@tracker/core/values/days';

import { SIZE } from '@/styles/tokens';
import { GERMANY, Handset, IS_ANDROID } from '@/testing/phone/handset';
import { launchSignedIn, sendElsewhere } from '@/testing/phone/steps';

const jobsOf = (user) => recordsOf(user.account.ledger).jobs;

test("the pickers and a comma keypad fill a job, on the phone's own calendar day", async () => {
  const { app, user } = await launchSignedIn(
    [addJobType(1, { name: 'Rekey', commissionRate: 25 })],
    Object.assign(new Handset(), { locale: { languageTag: 'de-DE', ...GERMANY } }),
  );
  await app.tap('Add job');
  await app.fill({ Client: 'Harbor Cafe', 'Job total': '1.200,40' });
  await app.choose('Job type', 'Rekey');
  await app.choose('Status', 'Completed');

  const completion = await app.pickDate('Completed on', new Date(2026, 9, 27, 23, 30));
  expect([completion.first, completion.latest].map(dayOf)).toEqual(['2026-10-28', '2026-10-28']);
  expect((await app.pickDate('Scheduled date', new Date(2026, 10, 1, 0, 5))).latest).toBeUndefined();
  expect(dayOf((await app.pickDate('Scheduled date', null)).first)).toBe('2026-11-01');

  await app.tap('Save');
  expect(jobsOf(user)).toMatchObject([
    {
      jobTypeId: testId(1),
      commissionAmount: 30_010,
      completedDate: '2026-10-27',
      scheduledDate: '2026-11-01',
    },
  ]);
});

test("amounts follow the phone's number format, whatever its language", async () => {
  const handset = Object.assign(new Handset(), { locale: { languageTag: 'en-US', ...GERMANY } });
  const { app, user } = await launchSignedIn([], handset);
  await app.tap('Tracker', 'Add entry');
  await app.fill({ Amount: '1,250', Category: 'Tools' });
  await app.tap('Save');
  expect(app.shows('Use at most two decimals')).toBe(true);
  await app.fill({ Amount: '1.250' });
  await app.tap('Save');
  expect(recordsOf(user.account.ledger).entries).toMatchObject([{ amount: 125_000 }]);
  expect(app.shows(/^Tools, expense \$1\.250,00/)).toBe(true);
});

test('pickers open from inside a sheet and return to it', async () => {
  const { app } = await launchSignedIn([
    addCompletedJob(1, { completedDate: '2026-10-02' }),
    addCompletedJob(2),
    addJob(3),
  ]);
  await app.tap('Jobs', 'Filters');
  await app.choose('Status', 'Completed');
  await app.choose('Dates', 'Custom');
  await app.pickDate('From', new Date(2026, 9, 20));
  await app.tap('Show jobs');
  expect([1, 2, 3].map((job) => app.shows(`Client ${job}`))).toEqual([false, true, false]);
});

test('going back with unsaved changes asks first', async () => {
  const { app, user, handset } = await launchSignedIn();
  await app.tap('Add job');
  await app.goBack();
  expect(app.shows('New job')).toBe(false);

  await app.tap('Add job');
  await app.fill({ Client: 'Harbor Cafe' });
  await app.goBack();
  expect(app.shows('Discard changes?')).toBe(true);
  await (IS_ANDROID ? app.goBack() : app.tap('Keep editing'));
  expect(app.shows('Discard changes?')).toBe(false);
  expect(app.control('Client').props.value).toBe('Harbor Cafe');

  await app.goBack();
  await app.tap('Discard');
  expect(app.shows('No jobs yet')).toBe(true);
  expect(jobsOf(user)).toEqual([]);
  expect(handset.requests).toEqual([]);
});

test('a pull brings in a new job, and swipes complete and delete it', async () => {
  const { app, user } = await launchSignedIn();
  sendElsewhere(user, addJob(1, { total: 50_000 }));
  await app.wait();
  expect(app.shows('Total jobs: 0')).toBe(true);
  await app.pullToRefresh();
  expect(app.shows('Total jobs: 1')).toBe(true);

  await app.tap('Jobs');
  await app.swipe(-40);
  expect(app.shows('Delete this job?')).toBe(false);
  await app.swipe(100);
  expect(jobsOf(user)).toMatchObject([{ status: 'completed' }]);
  await app.swipe(-100);
  await app.tap('Cancel');
  expect(jobsOf(user)).toHaveLength(1);
  await app.swipe(-100);
  await app.tap('Delete');
  expect(jobsOf(user)).toEqual([]);
});

test('a screen reader is told what the tabs are, and why a form was refused', async () => {
  const { app, handset } = await launchSignedIn();
  expect(app.control('Jobs').props.role).toBe(IS_ANDROID ? 'tab' : 'button');
  await app.tap('Add job', 'Save');
  expect(handset.announcements).toEqual(['Required']);
});

test('the keyboard lifts the editor, and the notes scroll into view', async () => {
  const { app } = await launchSignedIn();
  await app.tap('Add job');
  const { DeviceEventEmitter, KeyboardAvoidingView, ScrollView, StyleSheet, TextInput } =
    jest.requireActual('react-native');
  const editor = app.screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  const frame = editor.find((view) => view.type === 'View');
  await app.send(frame, 'layout', { persist() {}, nativeEvent: { layout: { y: 47, height: 763 } } });
  const notes = editor.findAllByType(TextInput).at(-1).instance;
  notes.isFocused = () => true;
  notes.measureLayout = (_content, answer) => answer(0, 900);

  await app.after(() => {
    for (const event of IS_ANDROID ? ['keyboardDidShow'] : ['keyboardWillShow', 'keyboardDidShow'])
      DeviceEventEmitter.emit(event, { endCoordinates: { screenY: 500, height: 344 } });
  });
  expect(StyleSheet.flatten(frame.props.style).paddingBottom).toBe(310);
  expect(editor.findByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith({ y: 900 - SIZE.gutter });
});

test("a job's time is picked, kept when the picker is left, and taken off", async () => {
  const { app, user, handset } = await launchSignedIn([addJob(1)]);
  await app.tap(/^Client 1, /, 'More fields');
  await app.pickDate('Time', toLocalTime('00:05'));
  expect(app.shows('12:05 AM')).toBe(true);
  expect(timeOf((await app.pickDate('Time', null)).first)).toBe('00:05');
  await app.tap('Save');
  expect(jobsOf(user)).toMatchObject([{ scheduledTime: '00:05' }]);

  await app.tap(/^Client 1, /, 'Time');
  await (IS_ANDROID ? app.after(() => handset.dateDialog.pressThirdButton('No time')) : app.tap('No time'));
  await app.tap('Save');
  expect(jobsOf(user)).toMatchObject([{ scheduledTime: null }]);
});
