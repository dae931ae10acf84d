import accounts from '../../../fixtures/format-1/accounts.json';
import replies from '../../../fixtures/format-1/replies.json';
import { definitionOf } from './collections';
import { upgradeChanges, upgradeRecord } from './upgrade';

const { profile } = accounts.sqlite.sam;
const { lists } = replies.sam;
const [job] = lists.jobs;

test.each(Object.entries({ profile: [profile], ...lists }))(
  "%s from 1.0.0: every value is kept, and every one of today's fields is there",
  (type, records) => {
    for (const stored of records) {
      const upgraded = upgradeRecord(type, stored);
      expect(upgraded).toMatchObject(stored);
      expect(Object.keys(definitionOf(type).fields).filter((name) => upgraded[name] === undefined)).toEqual(
        [],
      );
    }
  },
);

test('a missing field gets its default, and the stored record is left alone', () => {
  const { notes, otherCost, jobTypeId, ...older } = job;
  expect(upgradeRecord('jobs', older)).toMatchObject({ ...older, notes: '', otherCost: 0, jobTypeId: null });
  expect(older).not.toHaveProperty('notes');
});

test('a stored zero is no missing field', () => {
  const { currency, ...older } = { ...profile, defaultRate: 0 };
  expect(upgradeRecord('profile', older)).toMatchObject({ currency: 'USD', defaultRate: 0 });
});

test("a newer release's field is kept", () => {
  const { notes, ...newer } = { ...job, fromNewerRelease: 7 };
  expect(upgradeRecord('jobs', newer)).toMatchObject({ fromNewerRelease: 7, notes: '' });
});

test("an older server's changes get the collections and fields that it lacks", () => {
  const { notes, ...olderJob } = job;
  const { defaultRate, ...olderProfile } = profile;
  expect(
    upgradeChanges({ profile: olderProfile, jobs: [olderJob], deleted: { jobs: ['gone'] } }),
  ).toMatchObject({
    profile: { defaultRate: 10 },
    jobs: [{ ...olderJob, notes: '' }],
    payouts: [],
    deleted: { jobs: ['gone'], payouts: [] },
  });
});
