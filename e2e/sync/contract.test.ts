import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { applyChanges, emptyLedger } from '@tracker/core/ledger/ledger';
import {
  addCompletedJob,
  addJob,
  editJob,
  editProfile,
  pay,
  remove,
  testId,
} from '@tracker/core/testing/commands';
import { recordsOf, run, TEST_DAY, TEST_MOMENT } from '@tracker/core/testing/ledgers';
import { Random } from '@tracker/core/testing/random';
import { randomCommand } from '@tracker/core/testing/random-command';

import { httpApi } from '../../mobile/services/api';
import { StandIn } from '../../mobile/testing/stand-in';
import { readOutbox, resetTokenIn } from '../../server/testing/outbox';
import { rememberRows } from '../../server/testing/roll-back';
import { startTestServer } from '../../server/testing/test-server';
import { comparable, SET_BY_SERVER } from './comparable';

const MINUTE = 60_000;
const password = 'brass tumbler 42';
const newPassword = 'steel pins 77';

async function startStandIn() {
  const api = new StandIn();
  return {
    api,
    passTime: (ms) => (api.clockAheadMs += ms),
    lastResetToken: async () => api.outbox.at(-1).token,
    backUp: async ({ email }) => api.accounts.get(email).backUp(),
    close: async () => undefined,
  };
}

async function startServer() {
  let ahead = 0;
  const server = await startTestServer({ clock: () => new Date(Date.now() + ahead) });
  const seenMails = new Set();
  return {
    api: httpApi(await server.listen()),
    passTime: (ms) => (ahead += ms),
    async lastResetToken() {
      const unseen = () => readOutbox(server.dataDir).find((mail) => !seenMails.has(mail));
      while (!unseen()) await sleep(10);
      const mail = unseen();
      seenMails.add(mail);
      return resetTokenIn(mail);
    },
    backUp: ({ uid }) => rememberRows(server.db, uid),
    close: server.close,
  };
}

describe.each([
  ['the stand-in', startStandIn],
  ['the server', startServer],
])('%s', (_name, start) => {
  let backend, api, email, token, profile;
  const register = (address) => api.signIn('register', { name: 'Sam', email: address, password });
  const logIn = (typed) => api.signIn('login', { email, password: typed });
  const send = (command, key = randomUUID(), as = token) =>
    api.send(as, { key, actedAt: TEST_MOMENT, command });
  const refused = (call, status, code, rest) => expect(call).rejects.toMatchObject({ status, code, ...rest });

  beforeAll(async () => {
    backend = await start();
    api = backend.api;
  }, 60_000);
  afterAll(() => backend.close());
  beforeEach(async () => {
    email = `${randomUUID()}@example.com`;
    ({ token, profile } = await register(` ${email.toUpperCase()} `));
  });

  test('registering gives an empty account at 10%, once for an email', async () => {
    expect(profile).toMatchObject({ name: 'Sam', email, defaultRate: 10, currency: 'USD' });
    expect(await api.changes(token, null)).toMatchObject({ profile, jobs: [], more: false, progress: 1 });
    await refused(register(email), 409, 'email_taken', { fields: { email: expect.any(String) } });
    await refused(register('sam'), 400, 'invalid', { fields: { email: expect.any(String) } });
  });

  test('a batch stops at a refusal, and shares its keys with writes that are sent alone', async () => {
    const commands = [
      addJob(1),
      editJob(1, { notes: ' Gate ', client: 'Ana' }),
      editProfile({ name: 'Sal' }),
      editJob(9, {}),
      addJob(2),
    ];
    const writes = commands.map((command, index) => ({ key: `${index}`, actedAt: TEST_MOMENT, command }));
    await api.send(token, writes[0]);
    const { accepted, cursor } = await api.sendBatch(token, writes);
    expect(accepted).toBe(3);
    for (const write of writes.slice(0, 3)) expect(await api.send(token, write)).toBe(cursor);
    await refused(api.sendBatch(token, writes.slice(3)), 404, 'not_found');
    await refused(api.sendBatch(token, writes.slice(4), 'unknown.1'), 410, 'cursor_expired');
    const malformed = { ...writes[4], command: addJob(2, { total: -1 }) };
    expect(await api.sendBatch(token, [writes[0], malformed])).toEqual({ accepted: 1, cursor });
    expect(await api.changes(token, null)).toMatchObject({
      jobs: [{ client: 'Ana', scheduledDate: TEST_MOMENT.slice(0, 10) }],
      next: cursor,
    });
  });

  test('signing in needs the password, and signing out ends only that sign-in', async () => {
    await refused(logIn('guess'), 401, 'wrong_login', { message: 'Wrong email or password' });
    const second = await logIn(password);
    await api.account('logout', {}, token);
    await refused(send(addJob(1)), 401, 'unauthorized');
    expect((await api.changes(second.token, null)).profile).toEqual(profile);
  });

  test('a reset link works once, for 30 minutes, and ends every sign-in', async () => {
    const link = async () => api.account('forgot-password', { email }).then(backend.lastResetToken);
    const reset = (linkToken) => api.account('reset-password', { token: linkToken, password: newPassword });
    await api.account('forgot-password', { email: 'nobody@example.com' });
    const stale = await link();
    backend.passTime(31 * MINUTE);
    await refused(reset(stale), 400, 'reset_link_invalid');

    const fresh = await link();
    await reset(fresh);
    await refused(reset(fresh), 400, 'reset_link_invalid');
    await refused(api.changes(token, null), 401, 'unauthorized');
    expect((await logIn(newPassword)).profile).toEqual(profile);
  });

  test('after five minutes a password change needs the current one, and it ends the other sign-ins', async () => {
    const change = (currentPassword) =>
      api.account('change-password', { newPassword, currentPassword }, token);
    const other = await logIn(password);
    await change();
    await refused(api.changes(other.token, null), 401, 'unauthorized');
    backend.passTime(6 * MINUTE);
    await refused(change(), 403, 'reauth_required');
    await refused(change(password), 403, 'wrong_password', { fields: { currentPassword: 'Wrong password' } });
    await change(newPassword);
  });

  test('deleting the account needs its password, and frees its email', async () => {
    await send(addJob(1));
    await refused(api.account('delete-account', { password: 'guess' }, token), 403, 'wrong_password');
    await api.account('delete-account', { password }, token);
    await refused(logIn(password), 401, 'wrong_login');
    expect((await api.changes((await register(email)).token, null)).jobs).toEqual([]);
  });

  test("another account neither sees nor reaches this one's records, and has its own ids and keys", async () => {
    const other = await register(`other-${email}`);
    await send(addJob(1), 'shared');
    await refused(send(editJob(1, { total: 1 }), undefined, other.token), 404, 'not_found');
    await send(addJob(1, { client: 'Theirs' }), 'shared', other.token);
    expect((await api.changes(other.token, null)).jobs).toMatchObject([{ client: 'Theirs' }]);
    expect((await api.changes(token, null)).jobs).toMatchObject([{ client: 'Client 1' }]);
  });

  test('a repeated key has no second effect, and with another body is refused', async () => {
    await send(addJob(1), 'first');
    await send(remove('job', 1), 'second');
    await send(addJob(1), 'first');
    await send(remove('job', 1), 'second');
    expect((await api.changes(token, null)).jobs).toEqual([]);
    await refused(send(addJob(2), 'first'), 422, 'idempotency_key_reused');
  });

  test('a refused request stays refused when a late copy arrives, but its key can be corrected', async () => {
    await refused(send(editJob(1, { total: 7 }), 'early'), 404, 'not_found');
    await refused(send(editJob(1, { total: 7 }), 'early'), 404, 'not_found');
    await send(addJob(1, { total: 1 }));
    await refused(send(editJob(1, { total: 7 }), 'early'), 409, 'refused_earlier');
    expect((await api.changes(token, null)).jobs).toMatchObject([{ total: 1 }]);
    await send(editJob(1, { total: 8 }), 'early');
    expect((await api.changes(token, null)).jobs).toMatchObject([{ total: 8 }]);
  });

  test('refusals carry a message, and a field where there is one', async () => {
    await send(addCompletedJob(1));
    await send(pay(2, [1]));
    await refused(send(editJob(1, { status: 'in_progress' })), 409, 'job_paid', {
      message: 'Revert payout first',
    });
    await refused(send(addJob(3, { total: -1 })), 400, 'invalid', { fields: { total: "Can't be negative" } });
    await refused(send(addJob(3, { payoutStatus: 'paid' })), 400, 'invalid', {
      fields: { payoutStatus: "Can't be set" },
    });
  });

  test("the feed brings only what changed, without the jobs' own entries", async () => {
    await send(addJob(1));
    await send(addJob(2));
    const { next } = await api.changes(token, null);
    for (const command of [remove('job', 1), addCompletedJob(3), editProfile({ name: 'Kim' })])
      await send(command);
    const page = await api.changes(token, next);
    expect(page).toMatchObject({ jobs: [{ client: 'Client 3' }], entries: [], profile: { name: 'Kim' } });
    expect(page.deleted.jobs).toEqual([remove('job', 1).id]);
    const quiet = await api.changes(token, page.next);
    expect([quiet.jobs, quiet.profile, quiet.next]).toEqual([[], undefined, page.next]);
  });

  test('a cursor that a restore took back gets 410, however far the counter has got since', async () => {
    const kept = await send(addJob(1));
    const restore = await backend.backUp(profile);
    const lost = await send(addJob(2));
    expect((await api.changes(token, null)).next).toBe(lost);
    await restore();
    for (const number of [3, 4, 5]) {
      await refused(api.changes(token, lost), 410, 'cursor_expired');
      await refused(api.changes(token, kept, { lastSeen: lost }), 410, 'cursor_expired');
      await refused(
        api.send(token, { key: 'k', actedAt: TEST_MOMENT, command: addJob(9) }, lost),
        410,
        'cursor_expired',
      );
      await send(addJob(number));
    }
    expect((await api.changes(token, kept)).jobs.map((job) => job.id)).toEqual([3, 4, 5].map(testId));
  });

  test('an edit or deletion that says what it saw replaces nothing else; one that says nothing wins', async () => {
    await send(addJob(1, { total: 2 }));
    const clash = { fields: { total: 'Changed on another device' } };
    await refused(send({ ...editJob(1, { total: 3 }), seen: { total: 1 } }), 409, 'changed_elsewhere', clash);
    await refused(send({ ...remove('job', 1), seen: { total: 1 } }), 409, 'changed_elsewhere', clash);
    await refused(send({ ...editJob(1, { total: 2 }), seen: { total: 1 } }), 409, 'changed_elsewhere', clash);
    await send({ ...editJob(1, { notes: 'Agreed' }), seen: { total: 1, notes: '' } });
    await send(editJob(1, { total: 4 }));
    expect((await api.changes(token, null)).jobs).toMatchObject([{ total: 4, notes: 'Agreed' }]);
  });

  test('a 401 says whether the owner ended the sign-in or deleted the account', async () => {
    const [second, third] = [await logIn(password), await logIn(password)];
    await api.account('logout', {}, second.token);
    await api.account('delete-account', { password }, token);
    await refused(api.changes(second.token, null), 401, 'unauthorized', { reason: 'ended' });
    await refused(api.changes(third.token, null), 401, 'unauthorized', { reason: 'account_deleted' });
    await refused(api.changes('unknown', null), 401, 'unauthorized', { reason: undefined });
  });

  test('random commands are accepted and refused as core says, and the feed gives the same records', async () => {
    const random = new Random(7);
    let [expected, followed, cursor] = [emptyLedger(profile), emptyLedger(profile), null];
    for (let step = 0; step < 250; step++) {
      const command = randomCommand(random, expected, TEST_DAY);
      const outcomeOf = (attempt) =>
        attempt().then(
          () => 'accepted',
          ({ status, code }) => `${status} ${code}`,
        );
      const byCore = await outcomeOf(
        async () => (expected = run(expected, { command, actedAt: TEST_MOMENT })),
      );
      expect([command, await outcomeOf(() => send(command))]).toEqual([command, byCore]);
      if (step % 10 !== 9) continue;
      const page = await api.changes(token, cursor);
      [followed, cursor] = [applyChanges(followed, page), page.next];
      expect(comparable(recordsOf(followed), SET_BY_SERVER)).toBe(
        comparable(recordsOf(expected), SET_BY_SERVER),
      );
    }
  }, 60_000);
});
