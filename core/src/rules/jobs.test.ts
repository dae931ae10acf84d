import {
  addCompletedJob,
  addJob,
  addJobType,
  editJob,
  editProfile,
  pay,
  remove,
  testId,
} from '../../testing/commands';
import { ledgerWith, recordsOf, run } from '../../testing/ledgers';

const after = (...commands) => recordsOf(ledgerWith(...commands));
const logOf = ({ entries }) => entries.map((entry) => `${entry.date} ${entry.category} ${entry.amount}`);
const refusal = (status, fields) => expect.objectContaining({ status, fields });

describe('a new job', () => {
  test('needs only a client, and starts scheduled for today at 10% of the total', () => {
    const { jobs, entries } = after(addJob(1, { total: 50_000 }));
    expect(jobs).toMatchObject([
      { status: 'scheduled', scheduledDate: '2026-03-10', commissionAmount: 5_000, payoutStatus: 'none' },
    ]);
    expect(entries).toEqual([]);
  });

  test("takes its own terms first, then its type's, then the profile's, and keeps them when those change", () => {
    const typed = { jobTypeId: testId(9) };
    const { jobs } = after(
      editProfile({ defaultRate: 30, defaultBasis: 'profit' }),
      addJobType(9, { name: 'Rekey', commissionRate: 0 }),
      addJob(1, { ...typed, commissionRate: 55, commissionBasis: 'total' }),
      addJob(2, typed),
      addJob(3),
      editProfile({ defaultRate: 1, defaultBasis: 'total' }),
      { type: 'jobType.update', id: testId(9), body: { commissionRate: 2 } },
      editJob(3, typed),
    );
    expect(jobs.map((job) => `${job.commissionRate} ${job.commissionBasis}`)).toEqual([
      '55 total',
      '0 profit',
      '30 profit',
    ]);
  });

  test('is refused if its id is taken or its type is gone', () => {
    expect(() => after(addJob(1), addJob(1))).toThrow(refusal(409, { id: expect.any(String) }));
    expect(() => after(addJob(1, { jobTypeId: testId(9) }))).toThrow('That job type no longer exists');
  });
});

describe('completing a job', () => {
  const scheduled = addJob(1, { total: 50_000, materialCost: 10_000, commissionBasis: 'profit' });
  const completed = [scheduled, editJob(1, { status: 'completed' })];

  test('makes it pending and logs its commission and materials today', () => {
    const records = after(...completed);
    expect(records.jobs).toMatchObject([
      { payoutStatus: 'pending', completedAt: '2026-03-10T16:00:00.000Z' },
    ]);
    expect(records.entries).toMatchObject([
      { kind: 'income', category: 'Commission', amount: 4_000, source: 'job', jobId: testId(1) },
      { kind: 'expense', category: 'Materials', amount: 10_000, source: 'job', date: '2026-03-10' },
    ]);
  });

  test.each([
    [{ total: 60_000 }, ['2026-03-10 Commission 5000', '2026-03-10 Materials 10000']],
    [{ materialCost: 0 }, ['2026-03-10 Commission 5000']],
    [{ commissionRate: 0 }, ['2026-03-10 Commission 0', '2026-03-10 Materials 10000']],
    [{ completedDate: '2026-02-27' }, ['2026-02-27 Commission 4000', '2026-02-27 Materials 10000']],
    [{ status: 'cancelled' }, []],
  ])('its entries follow the edit %j', (edit, log) => {
    expect(logOf(after(...completed, editJob(1, edit)))).toEqual(log);
  });

  test('a material cost added later gets its entry, and deleting the job removes both', () => {
    const edited = [addCompletedJob(1), editJob(1, { materialCost: 700 })];
    expect(logOf(after(...edited))).toContain('2026-03-10 Materials 700');
    expect(after(...edited, remove('job', 1))).toMatchObject({ jobs: [], entries: [] });
  });

  test('reopening it clears its completion', () => {
    expect(after(...completed, editJob(1, { status: 'in_progress' })).jobs).toMatchObject([
      { completedAt: null, completedDate: null, payoutStatus: 'none' },
    ]);
  });

  test('an earlier date moves completedAt with it; a future one, or one on an open job, is refused', () => {
    const [job] = after(addCompletedJob(1, { completedDate: '2026-03-09' })).jobs;
    expect(job.completedAt).toBe('2026-03-09T16:00:00.000Z');
    const badDate = refusal(400, { completedDate: expect.any(String) });
    expect(() => after(addCompletedJob(1, { completedDate: '2026-03-11' }))).toThrow(badDate);
    expect(() => after(addJob(1, { completedDate: '2026-03-09' }))).toThrow(badDate);
  });

  test.each(['2026-03-09T23:00:00-11:00', '2026-04-20T08:00:00Z'])(
    'an edit at %s keeps its day',
    (actedAt) => {
      const ledger = run(ledgerWith(...completed), { command: editJob(1, { status: 'completed' }), actedAt });
      expect(recordsOf(ledger).jobs).toMatchObject([
        { completedDate: '2026-03-10', completedAt: '2026-03-10T16:00:00.000Z' },
      ]);
    },
  );
});

describe('a paid job', () => {
  const paid = [addCompletedJob(1), pay(5, [1])];

  test.each([
    editJob(1, { status: 'in_progress' }),
    editJob(1, { total: 60_000 }),
    editJob(1, { commissionRate: 11 }),
    editJob(1, { commissionBasis: 'profit', otherCost: 100 }),
    remove('job', 1),
  ])('refuses $type $body', (command) => {
    expect(() => after(...paid, command)).toThrow(
      expect.objectContaining({ status: 409, message: 'Revert payout first' }),
    );
  });

  test('takes edits that leave its commission alone', () => {
    expect(after(...paid, editJob(1, { notes: 'Side door', materialCost: 900 })).jobs).toMatchObject([
      { notes: 'Side door', materialCost: 900, payoutStatus: 'paid', payoutId: testId(5) },
    ]);
  });
});

test('an edit never brings back a deleted job', () => {
  expect(() => after(addJob(1), remove('job', 1), editJob(1, { total: 1 }))).toThrow(refusal(404, undefined));
});

test('a field given as undefined is left alone', () => {
  expect(after(addJob(1, { total: 700 }), editJob(1, { total: undefined })).jobs[0].total).toBe(700);
});
