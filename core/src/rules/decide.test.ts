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
import { Random } from '../../testing/random';
import { randomCommand } from '../../testing/random-command';
import { randomLedgers } from '../../testing/random-ledger';
import { sampleWork } from '../../testing/sample-work';
import { COMMAND_TYPES } from './commands';
import { findAll } from './context';
import { decide } from './decide';
import { loadRecords } from './queries';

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
  const records = (room) => {
    const holding = (most) => ({ get: () => undefined, values: () => [], size: most - room });
    return { ...blankLedger(), jobs: holding(200_000), entries: holding(200_000), jobTypes: holding(500) };
  };
  const action = { actedAt: TEST_MOMENT, revision: 1 };
  expect(() => decide(command, records(1), action)).not.toThrow();
  expect(() => decide(command, records(0), action)).toThrow(`An account holds at most ${limit}`);
});

test('the few records that the server loads for a command decide it as the whole ledger does', async () => {
  const outcome = (command, records) => {
    try {
      return decide(command, records, { actedAt: TEST_MOMENT, revision: 1 });
    } catch (refusal) {
      return refusal.code;
    }
  };
  const types = new Set();
  for (let seed = 1; seed <= 20; seed++) {
    const random = new Random(seed);
    for (const ledger of randomLedgers(seed + 100, 100)) {
      const command = randomCommand(random, ledger, TEST_DAY);
      const find = async ({ collection, ids, jobTypeId, referringTo }) =>
        ids
          ? findAll(ledger[collection], ids)
          : ledger[collection]
              .values()
              .filter((record) =>
                referringTo
                  ? record[referringTo.field] === referringTo.id
                  : !jobTypeId || record.jobTypeId === jobTypeId,
              );
      const loaded = await loadRecords(command, {
        profile: ledger.profile,
        counts: {},
        find: async (query) => ({ records: await find(query), tombstones: [] }),
      });
      expect(outcome(command, loaded)).toEqual(outcome(command, ledger));
      types.add(command.type);
    }
  }
  expect(types).toEqual(new Set(COMMAND_TYPES));
});
