import { csvOf, sampleRows, workbookOf } from '@tracker/core/testing/spreadsheets';

import { launchSignedIn } from '@/testing/phone/steps';

test('a workbook from the picker is imported offline, and its copy is removed', async () => {
  const { app, handset } = await launchSignedIn();
  const rows = sampleRows(1, 30, 60, '2026-10-28');
  await app.setOnline(false);
  await app.tap('Import from a spreadsheet', 'Choose file');
  handset.pickedFile = { name: 'old.csv', content: Buffer.from('Date,Client\n3/1/26,Peña', 'latin1') };
  await app.tap('Choose file');
  expect(app.shows(/CSV UTF-8/)).toBe(true);

  handset.pickedFile = { name: 'history.xlsx', content: workbookOf({ Jobs: rows }) };
  await app.tap('Choose file', 'Import 30 jobs');
  expect(app.shows('30 jobs imported')).toBe(true);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- each launch has modules of its own
  const { File, Paths } = require('expo-file-system');
  expect(new File(Paths.cache, 'history.xlsx').exists).toBe(false);
  await app.setOnline(true);
  expect(handset.api.accounts.get('sam@example.com').ledger.jobs.size).toBe(30);

  handset.pickedFile = { name: 'office.csv', content: Buffer.from(csvOf(rows)) };
  await app.tap('Back', 'Payouts', "Compare with the office's list", 'Choose file');
  expect(app.shows('The sums agree')).toBe(true);
});
