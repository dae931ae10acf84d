import { CSV_TABLES } from '@tracker/core/documents/csv';
import { ledgerCsv } from '@tracker/core/documents/ledger-csv';
import {
  addCompany,
  addCompletedJob,
  addJob,
  addPayout,
  editJob,
  remove,
  testId,
} from '@tracker/core/testing/commands';
import { FORTNIGHT } from '@tracker/core/testing/fortnight';
import { brokenInvariants } from '@tracker/core/testing/invariants';
import { ledgerWith, TEST_MOMENT } from '@tracker/core/testing/ledgers';

import { BATCH } from '../../src/ledger/records';
import { seedAccount } from '../../testing/seed';
import { Client, succeeded } from '../../testing/client';
import { serverFor, signUp, times } from '../fixtures';

async function accountWith(...commands) {
  const user = await signUp(await serverFor());
  for (const command of commands) succeeded(await user.send(command, { 'acted-at': TEST_MOMENT }));
  return user;
}

test("the fortnight's balance, entries and exports are the phone's", async () => {
  const deposit = addPayout(20, {
    jobIds: [1, 2, 3, 4].map(testId),
    adjustmentIds: [11, 12, 13, 14].map(testId),
    received: 5_141,
  });
  const lookalike = '"payoutStatus":"pending" "payoutId":null';
  const commands = [
    ...FORTNIGHT,
    deposit,
    addCompany(9, { name: 'Acme' }),
    addCompletedJob(5, { companyId: testId(9) }),
    addJob(6, { total: 900, notes: lookalike }),
  ];
  const user = await accountWith(...commands);
  expect((await user.get('/balances')).body.items).toEqual([
    { companyId: null, pendingCommission: 0, pendingDue: 0, carried: 6_137, balance: 6_137 },
    { companyId: testId(9), pendingCommission: 5_000, pendingDue: 5_000, carried: 0, balance: 5_000 },
  ]);
  expect(brokenInvariants(await user.records())).toEqual([]);
  for (const name of CSV_TABLES)
    expect((await user.get(`/export/${name}.csv`)).text).toBe(ledgerCsv(ledgerWith(...commands), name));
});

test('derived amounts are refused by name, and a company in use stays', async () => {
  const user = await accountWith(addCompany(9, { name: 'Acme' }), addJob(1, { companyId: testId(9) }));
  for (const name of ['taxAmount', 'feeAmount', 'cashKept', 'dueAmount']) {
    expect((await user.send(editJob(1, { [name]: 1 }))).body.fields).toEqual({ [name]: "Can't be set" });
  }
  expect((await user.send(remove('company', 9))).body.code).toBe('company_in_use');
  await user.send(remove('job', 1));
  expect((await user.send(remove('company', 9))).status).toBe(200);
});

test('joining two companies moves more jobs than fit in a batch', async () => {
  const { db, url } = await serverFor();
  const commands = [
    addCompany(1, { name: 'Metro' }),
    addCompany(2, { name: 'Metro Lock' }),
    ...times(BATCH + 1, (index) => addJob(10 + index, { companyId: testId(1) })),
  ];
  const history = commands.map((command) => ({ command, actedAt: TEST_MOMENT }));
  const user = new Client(url, (await seedAccount(db, { history })).token);
  succeeded(await user.send({ ...remove('company', 1), body: { replacementId: testId(2) } }));
  const { jobs, companies } = await user.records();
  expect([jobs.length, ...new Set(jobs.map((job) => job.companyId))]).toEqual([BATCH + 1, testId(2)]);
  expect(companies).toMatchObject([{ id: testId(2) }]);
});
