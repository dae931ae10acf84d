import { addCompletedJob, addJob } from '@tracker/core/testing/commands';

import { GERMANY } from '@/testing/phone/handset';
import { launchSignedIn } from '@/testing/phone/steps';

test('a CSV reaches the share sheet offline, with a row for each job', async () => {
  const { app, handset } = await launchSignedIn([
    addJob(1, { client: 'Peña', total: 11_995 }),
    addJob(2, { total: 50_000 }),
    addCompletedJob(3, { total: 30_000 }),
  ]);
  await app.setOnline(false);
  await app.tap('Settings', 'Export jobs', 'Export jobs', 'Export payouts');

  const [, jobs, payouts] = handset.shared;
  const rowsOf = ({ content }) => content.toString().trim().split('\r\n');
  expect(jobs).toMatchObject({
    name: 'jobs-2026-10-28.csv',
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
  expect([...jobs.content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(rowsOf(jobs)).toHaveLength(4);
  expect(rowsOf(jobs)).toContainEqual(expect.stringMatching(/Peña,.*,119\.95,.*,12\.00,/));
  expect(rowsOf(payouts)).toHaveLength(1);
});

test('a statement is printed and shared under its title, and a failure is shown', async () => {
  const { app, handset } = await launchSignedIn([addCompletedJob(1)]);
  await app.tap('Payouts', 'Statement', 'Statement');
  const pdf = { name: 'Commission owed 2026-10-28.pdf', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
  expect(handset.shared).toMatchObject([pdf, pdf]);
  expect(handset.shared[1].content.toString()).toMatch(/Client 1.*\$50\.00/);

  handset.broken.add('printToFileAsync');
  await app.tap('Statement');
  expect(app.shows('printToFileAsync failed')).toBe(true);
  expect(handset.haptics).toEqual(['error']);
});

test("a statement's text is shared once for a double tap, and a failure is shown", async () => {
  const { app, handset } = await launchSignedIn([addCompletedJob(1)]);
  await app.tap('Payouts', 'Select all');
  await app.doubleTap('Share as text');
  expect(handset.sharedTexts).toEqual([expect.stringMatching(/Client 1.*\$50\.00/)]);
  expect(app.shows(/copied/)).toBe(false);

  handset.broken.add('share');
  await app.tap('Share as text');
  expect(app.shows('Failed to open share dialog')).toBe(true);
});

test('signing out removes the files that were shared', async () => {
  const { app } = await launchSignedIn([addCompletedJob(1)]);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- each launch has modules of its own
  const { Directory, Paths } = require('expo-file-system');
  const folder = new Directory(Paths.cache, 'shared');
  await app.tap('Payouts', 'Statement', 'Settings', 'Export jobs');
  expect(folder.list()).toHaveLength(2);
  await app.tap('Sign out');
  expect(folder.exists).toBe(false);
});

test("a PDF is on the region's paper, upright or on its side", async () => {
  const { app, handset } = await launchSignedIn();
  const { offerPdf } = jest.requireActual('@/services/documents');
  await app.after(() => offerPdf('Letter', ''));
  Object.assign(handset.locale, GERMANY);
  await app.after(() => offerPdf('A4', ''));
  await app.after(() => offerPdf('A4', '', { isLandscape: true }));
  expect(handset.paperSizes).toEqual(['612 × 792', '595 × 842', '842 × 595']);
});
