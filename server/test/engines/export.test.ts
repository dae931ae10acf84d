import { csvHeader, csvRows } from '@tracker/core/documents/csv';
import { jobDate } from '@tracker/core/records/job';
import { withPayTerms } from '@tracker/core/testing/sample-terms';
import { sampleWork } from '@tracker/core/testing/sample-work';
import { compareText } from '@tracker/core/values/text';

import { exportCsv } from '../../src/ledger/export';
import { Client } from '../../testing/client';
import { seedAccount } from '../../testing/seed';
import { serverFor, signUp } from '../fixtures';

async function busyAccount() {
  const { db, url } = await serverFor();
  const history = withPayTerms(sampleWork({ seed: 4, jobs: 600, months: 3, today: '2026-03-10' }), 4);
  const { token, profile } = await seedAccount(db, { history });
  const user = new Client(url, token);
  return { db, user, profile, uid: profile.uid, records: await user.records() };
}

test('each file holds every record, by date and then id', async () => {
  const { user, profile, records } = await busyAccount();
  const byId = (list) => new Map(list.map((record) => [record.id, record]));
  const names = {
    profile,
    jobs: byId(records.jobs),
    jobTypes: byId(records.jobTypes),
    companies: byId(records.companies),
  };
  const dates = {
    jobs: jobDate,
    entries: (entry) => entry.date,
    payouts: (payout) => payout.paidDate,
    adjustments: (adjustment) => adjustment.date,
  };
  for (const [table, dateOf] of Object.entries(dates)) {
    const sorted = records[table].sort((a, b) => compareText(dateOf(a) + a.id, dateOf(b) + b.id));
    const { text, headers } = await user.get(`/export/${table}.csv`);
    expect(text).toBe(csvHeader(table) + csvRows(table, sorted, names));
    expect(sorted).not.toEqual([]);
    expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  }
});

test('an empty table gives the header only', async () => {
  const user = await signUp(await serverFor());
  expect((await user.get('/export/payouts.csv')).text).toBe(csvHeader('payouts'));
});

test('a job whose date moves during the export appears once', async () => {
  const { db, user, uid, records } = await busyAccount();
  const jobs = records.jobs
    .filter((job) => job.completedDate)
    .sort((a, b) => compareText(jobDate(a), jobDate(b)));
  const pieces = [];
  for await (const piece of exportCsv(db, uid, 'jobs')) {
    if (pieces.push(piece) !== 2) continue;
    const move = (job, completedDate) => user.call('PATCH', `/jobs/${job.id}`, { completedDate });
    expect([
      (await move(jobs[0], '2026-03-10')).status,
      (await move(jobs.at(-1), '2020-01-01')).status,
    ]).toEqual([200, 200]);
  }
  const ids = pieces
    .join('')
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => line.match(/[\da-f-]{36}/)[0]);
  expect(ids.sort()).toEqual(records.jobs.map(({ id }) => id));
});
