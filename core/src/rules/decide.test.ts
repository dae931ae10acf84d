import {
  addCompletedJob,
  addEntry,
  addJob,
  addJobType,
  editProfile,
  pay,
  remove,
  testId,
} from '../../testing/commands';
import { brokenInvariants } from '../../testing/invariants';
import {
  blankLedger,
  ledgerAfter,
  ledgerWith,
  recordsOf,
  TEST_DAY,
  TEST_MOMENT,
} from '../../testing/ledgers';
import { forAllLedgers } from '../../testing/properties';
import { sampleWork } from '../../testing/sample-work';
import { decide } from './decide';

const after = (...commands) => recordsOf(ledgerWith(...commands));

describe("the ledger's invariants", () => {
  test('hold after every command of a random sequence', () => {
    let paidLedgers = 0;
    forAllLedgers((ledger) => {
      expect(brokenInvariants(recordsOf(ledger))).toEqual([]);
      paidLedgers += Math.sign(ledger.payouts.size);
    }, 150);
    expect(paidLedgers).toBeGreaterThan(1_000);
  });

  test("hold for the sample of a locksmith's year", () => {
    const records = recordsOf(ledgerAfter(sampleWork({ seed: 1, jobs: 400, months: 12, today: TEST_DAY })));
    expect([records.jobs.length, brokenInvariants(records)]).toEqual([400, []]);
  });

  test.each([
    ['wrong entries', ({ entries }) => ({ entries: [...entries, ...entries] })],
    ['outlived', () => ({ jobs: [] })],
    ['not the sum', ({ payouts }) => ({ payouts: [{ ...payouts[0], amount: 1 }] })],
    ['is not pending', () => ({ payouts: [] })],
  ])('report records damaged so: %s', (complaint, damage) => {
    const records = after(addCompletedJob(1), pay(2, [1]));
    expect(brokenInvariants({ ...records, ...damage(records) }).join()).toContain(complaint);
  });
});

describe('entries', () => {
  test('a manual one is dated today, can move to another month, and can be deleted', () => {
    expect(after(addEntry(1)).entries).toMatchObject([{ date: TEST_DAY, source: 'manual', jobId: null }]);
    const move = { type: 'entry.update', id: testId(1), body: { date: '2026-01-05' } };
    expect(after(addEntry(1), move).entries).toMatchObject([{ date: '2026-01-05', amount: 4_000 }]);
    expect(after(addEntry(1), move, remove('entry', 1)).entries).toEqual([]);
  });

  test.each(['entry.update', 'entry.delete'])("a job's own refuses %s", (type) => {
    const command = { type, id: `${testId(1)}-commission`, body: {} };
    expect(() => after(addCompletedJob(1), command)).toThrow(expect.objectContaining({ status: 409 }));
  });
});

describe('job types', () => {
  const rekey = addJobType(8, { name: 'Rekey' });
  const rename = (number, name) => ({ type: 'jobType.update', id: testId(number), body: { name } });

  test('names are unique ignoring case and outer spaces, though a type may respell its own', () => {
    expect(() => after(rekey, addJobType(9, { name: ' rekey ' }))).toThrow(
      'already have a type named “Rekey”',
    );
    expect(() => after(rekey, addJobType(9, { name: 'Safe' }), rename(9, 'REKEY'))).toThrow('already have');
    expect(after(rekey, rename(8, 'REKEY')).jobTypes).toMatchObject([{ name: 'REKEY' }]);
  });

  test('deleting one leaves its jobs untyped, paid ones too', () => {
    const job = addCompletedJob(1, { jobTypeId: testId(8) });
    expect(after(rekey, job, pay(2, [1]), remove('jobType', 8))).toMatchObject({
      jobTypes: [],
      jobs: [{ jobTypeId: null, payoutStatus: 'paid' }],
    });
  });
});

test('a profile edit changes only its fields, and an empty business name is none', () => {
  const { profile } = ledgerWith(
    editProfile({ businessName: 'Keys' }),
    editProfile({ businessName: ' ', currency: 'eur' }),
  );
  expect(profile).toEqual({ ...blankLedger().profile, currency: 'EUR', businessName: null });
});

test.each([
  [addJob(1), '200,000 jobs'],
  [addEntry(1), '200,000 manual entries'],
  [addJobType(1, { name: 'One more' }), '500 job types'],
])('a full account refuses $type', (command, limit) => {
  const facts = (room) => ({
    profile: blankLedger().profile,
    counts: { jobs: 200_000 - room, manualEntries: 200_000 - room },
    jobs: [],
    jobTypes: Array.from({ length: 500 - room }, (_, index) => ({ id: `${index}`, name: `${index}` })),
  });
  const action = { actedAt: TEST_MOMENT, revision: 1 };
  expect(() => decide(command, facts(1), action)).not.toThrow();
  expect(() => decide(command, facts(0), action)).toThrow(`An account holds at most ${limit}`);
});
