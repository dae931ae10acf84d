import { planJobs } from '@tracker/core/imports/plan-jobs';
import { recordsOf, TEST_DAY, TEST_MOMENT } from '@tracker/core/testing/ledgers';
import { resultOf, sampleRows, sourceOf } from '@tracker/core/testing/spreadsheets';

import { signedIn } from '../testing/signed-in';
import { TestPhone } from '../testing/test-phone';
import { Imports } from './imports';

const ABOUT = { id: 'first', name: 'jobs.csv', kind: 'jobs', count: 250, madeAt: TEST_MOMENT };
const importsOn = (phone) => new Imports(phone.device.account);

function startOn(phone, count = ABOUT.count, onProgress?) {
  const source = sourceOf([{ name: '', rows: sampleRows(1, count, 60) }]);
  const { commands } = resultOf(
    planJobs(source, phone.state.ledger, { companyId: null, paidThrough: TEST_DAY }),
  );
  return importsOn(phone).start(ABOUT, commands, onProgress);
}

async function expectAllPaid(phone, { account }, count = ABOUT.count) {
  await phone.device.sync();
  expect(phone.state).toMatchObject({ waiting: [], refused: [] });
  expect(account.ledger.jobs.values().map((job) => job.payoutStatus)).toEqual(Array(count).fill('paid'));
}

test.each([5, 120, 259, 262])(
  'an import that is killed after %i writes is finished, and then undone whole',
  async (writes) => {
    const { phone, user } = await signedIn();
    phone.life.killAfterWrites(writes);
    await phone.life.outlast(startOn(phone));
    await phone.restart();
    expect(await importsOn(phone).list()).toEqual([{ ...ABOUT, isFinished: false }]);
    await importsOn(phone).finish(ABOUT);
    await expectAllPaid(phone, user);

    expect(await importsOn(phone).undo(ABOUT, phone.state.ledger)).toBe(0);
    await expectAllPaid(phone, user, 0);
    expect(Object.values(recordsOf(user.account.ledger)).flat()).toEqual([]);
    expect([...phone.storage.values.keys()].join()).not.toContain('/imports/');
  },
);

test('an import that fills the device says so, and can be finished once there is room', async () => {
  const { phone, user } = await signedIn();
  await expect(
    startOn(phone, ABOUT.count, () => (phone.storage.totalLimit = phone.storage.usedBytes + 5_000)),
  ).rejects.toThrow('storage is full');
  phone.storage.totalLimit = Infinity;
  await importsOn(phone).finish(ABOUT);
  await expectAllPaid(phone, user);
});

test('two devices that import the same file offline add it once', async () => {
  const { api, phone, user } = await signedIn();
  const other = await new TestPhone({ api }).signIn(user);
  await Promise.all([startOn(phone, 20), startOn(other, 20)]);
  await expectAllPaid(phone, user, 20);
  await expectAllPaid(other, user, 20);
});
