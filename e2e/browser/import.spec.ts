import { addCompletedJob } from '@tracker/core/testing/commands';
import { csvOf, sampleRows, workbookOf } from '@tracker/core/testing/spreadsheets';

import { expect, test } from './fixtures';

async function chooseFile(app, name, content) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('Choose file')]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

async function paste(app, ...rows) {
  await app.fill({ 'Or paste rows': rows.join('\n') });
  await app.tap('Read rows');
}

test('a workbook is previewed, imported offline, not doubled, and undone after a restart', async ({
  app,
  start,
}) => {
  const account = await start();
  const workbook = workbookOf({
    Jobs: [
      ['My jobs'],
      ['Date', 'Customer', 'Total', 'Commission'],
      ['2026-01-05', 'Peña', 200, 25],
      ['2026-02-09', 'Chen', 'TBD'],
      ['2026-03-09', 'Novak', 300, 30],
      ['Total', '', 500, 55],
    ],
  });
  await app.tap('Import from a spreadsheet');
  await app.button('Choose file').waitFor();
  await app.goOffline();
  await chooseFile(app, 'history.xlsx', workbook);
  await app.expectText("Row 4 · Job total: “TBD” isn't an amount", 'Row 6 · A sum');
  await app.expectLabels('Commission: $55.00', 'Already paid: 1 job in 1 payout', 'Still owed: $30.00');
  await app.tap('Import 2 jobs');
  await app.expectText('2 jobs imported');
  await app.goOnline();
  await account.expectRecords('jobs', [
    { client: 'Peña', flatPay: 2_500, payoutStatus: 'paid' },
    { client: 'Novak', flatPay: null, payoutStatus: 'pending' },
  ]);
  await chooseFile(app, 'history.xlsx', workbook);
  await app.expectText('Nothing new to import.', 'Row 3 · Already in your jobs');

  await app.page.reload();
  await app.tap('Undo import of history.xlsx', 'Undo import');
  await account.expectRecords('jobs', []);
  await account.expectRecords('payouts', []);
});

test('a doubtful date is asked about, and the answer and chosen columns are remembered', async ({
  app,
  start,
}) => {
  const account = await start([], 'Settings');
  await app.tap(/^Import,/);
  await paste(app, 'When\tCategory\tAmount', '03/02/2026\tFuel\t40');
  await app.choose({ Date: 'When (03/02/2026)' });
  await app.pick('February 3, 2026');
  await app.expectText('Feb 3, 2026');
  await app.tap('Import 1 entry');
  await account.expectRecords('entries', [{ date: '2026-02-03', kind: 'expense', amount: 4_000 }]);
  await app.page.reload();
  await paste(app, 'When\tCategory\tAmount', '03/02/2026\tFuel\t40', '2026-03-05\tTools\t9');
  await app.expectText('Row 2 · Already in your log');
  await expect(app.button('Import 1 entry')).toBeEnabled();
});

test('an import that is cut short finishes by itself at the next start', async ({ app, start }) => {
  await start();
  await app.tap('Import from a spreadsheet');
  await chooseFile(app, 'jobs.csv', csvOf(sampleRows(1, 300, 90)));
  await app.page.evaluate(`{
    const { put } = IDBObjectStore.prototype;
    let queued = 0;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key.includes('/queue/') && ++queued > 200) throw new Error('Full');
      return put.call(this, value, key);
    };
  }; 0`);
  await app.tap('Import 300 jobs');
  await app.expectText('300 jobs · not finished');
  await app.page.goto('/dashboard');
  await app.expectLabels('Total jobs: 300');
});

test("the office's list is compared, put right and paid, with the difference carried", async ({
  app,
  start,
}) => {
  const clients = ['Harbor Deli', 'Pier Cafe', 'Ana Chen', 'Mill Motors'];
  const account = await start(
    clients.map((client, index) =>
      addCompletedJob(index, { client, total: 10_000 * (index + 1), completedDate: `2026-03-0${index + 2}` }),
    ),
    'Payouts',
  );
  await app.tap("Compare with the office's list");
  await paste(
    app,
    'Date,Customer,Total,Commission',
    '2026-03-03,PIER CAFFE,180,18',
    '2026-03-04,Walk-in,300,25',
    '2026-03-05,Mill Motors,400,40',
    '2026-03-06,Novak,70,7',
  );
  await app.expectText("The office's list is $10.00 short", 'Harbor Deli');
  await app.expectLabels("Job total. Mine: $200.00. Office's: $180.00");
  await expect(app.button('1 match to check first')).toBeDisabled();
  await app.tap('Same job: Ana Chen', 'Take their figures: Pier Cafe', 'Add job: Novak');
  await app.expectText("The office's list is $15.00 short");
  await app.tap('Mark 4 listed jobs paid');
  await app.expectFields({ 'Amount received': '90.00' });
  await app.tap(/^Mark paid/);
  await account.expectRecords('payouts', [{ expected: 9_500, received: 9_000 }]);
});

test("a chargeback on the office's list counts, and isn't offered as a job", async ({ app, start }) => {
  await start([addCompletedJob(1)], 'Payouts');
  await app.tap("Compare with the office's list");
  await paste(app, 'Date,Customer,Total,Commission', '2026-03-03,Refund,-70,-7');
  await app.expectText("The office's list is $7.00 short", /^The office takes money back/);
  await expect(app.button(/^Add job/)).toBeHidden();
});
