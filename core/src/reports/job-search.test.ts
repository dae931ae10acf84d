import { addCompletedJob, addJob, addJobType, pay, testId } from '../../testing/commands';
import { ledgerWith, recordsOf, TEST_DAY } from '../../testing/ledgers';
import { forAllLedgers } from '../../testing/properties';
import { jobDate } from '../records/job';
import { figuresOf } from './job-figures';
import { searchJobs } from './job-search';
import { suggestClients } from './past-clients';

const ledger = ledgerWith(
  addJobType(9, { name: 'Rekey' }),
  addCompletedJob(1, { client: 'François', address: '12 Main St', completedDate: '2026-02-28' }),
  addCompletedJob(2, { client: 'Søren O’Brien', address: '4 Große Straße', completedDate: '2026-03-08' }),
  addJob(3, { client: 'Κωστας', address: '7 Oak Ave.', jobTypeId: testId(9), scheduledDate: '2026-03-09' }),
  pay(8, [1]),
);
const found = (query, filter = {}) =>
  searchJobs(ledger, query, filter, TEST_DAY)
    .newest(10)
    .map((job) => Number(job.id.slice(-2)));

test.each([
  ['francois', [1]],
  ['FRANC\u0327OIS', [1]],
  ['main 12', [1]],
  ['12 Main St., François', [1]],
  ["soren o'brien", [2]],
  ['obrien', [2]],
  ['strasse', [2]],
  ['ΚΩΣ', [3]],
  ['ave.', [3]],
  ['main oak', []],
  ['.*', []],
  [' ', [3, 2, 1]],
])('searching %j finds jobs %j', (query, jobs) => {
  expect(found(query)).toEqual(jobs);
});

test.each([
  [{ status: 'completed' }, [2, 1]],
  [{ jobTypeId: testId(9) }, [3]],
  [{ jobTypeId: null }, [2, 1]],
  [{ payoutStatus: 'pending' }, [2]],
  [{ dates: 'thisWeek' }, [3]],
  [{ dates: 'lastWeek' }, [2]],
  [{ dates: 'thisMonth', status: 'completed' }, [2]],
  [{ dates: 'lastMonth' }, [1]],
  [{ dates: { from: '2026-02-28', to: '2026-03-08' } }, [2, 1]],
])('the filter %j leaves jobs %j', (filter, jobs) => {
  expect(found('', filter)).toEqual(jobs);
});

test('the strip sums exactly the jobs listed, which come newest first', () => {
  forAllLedgers((any) => {
    for (const query of ['', 'pena']) {
      const matches = searchJobs(any, query, {}, TEST_DAY);
      const listed = matches.newest(Infinity);
      const expected = recordsOf(any).jobs.filter((job) => !query || job.client.startsWith('Peña'));
      expect(listed.map(jobDate)).toEqual(expected.map(jobDate).sort().reverse());
      expect(matches.figures).toEqual(figuresOf(expected));
      expect(matches.newest(3)).toEqual(listed.slice(0, 3));
    }
  });
});

test('past clients come by start of name, then use, with spellings joined and the latest job at hand', () => {
  const clients = ledgerWith(
    addJob(1, { client: 'Ana Peña', address: 'New', scheduledDate: '2026-03-01' }),
    addJob(2, { client: 'ana  pena', address: 'Old', scheduledDate: '2026-01-01' }),
    addJob(3, { client: 'Penn Dental' }),
    addJob(4, { client: 'Open Bakery' }),
  );
  const suggested = (typed, count) =>
    suggestClients(clients, typed, count).map(({ latest, uses }) => [latest.client, uses]);
  expect(suggested('pen', 5)).toEqual([
    ['Penn Dental', 1],
    ['Ana Peña', 2],
    ['Open Bakery', 1],
  ]);
  expect([suggested('pen', 1).length, suggested('pen', 0), suggested(' ', 5)]).toEqual([1, [], []]);
});

test.each(['#ab12c', '4705550177', '+1 470.555.0177', 'shop 555 0177', 'side gate', '"Ace"', '3-5'])(
  '%s finds its job',
  (query) => {
    const wanted = {
      client: 'Shop “Ace”',
      address: '3–5 Mill Rd',
      ticket: 'AB12C',
      phone: '(470) 555-0177',
      notes: 'Side gate',
    };
    const found = searchJobs(
      ledgerWith(addJob(1, wanted), addJob(2, { phone: '235-1000' })),
      query,
      {},
      TEST_DAY,
    );
    expect(found.newest(9)).toMatchObject([wanted]);
  },
);
