import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { MINUTE } from '../../src/time';
import { Client } from '../../testing/client';
import { readOutbox, resetTokenIn } from '../../testing/outbox';
import {
  afterTest,
  freshDatabase,
  logIn,
  processFor,
  serverFor,
  signUp,
  statusesOf,
  times,
  until,
} from '../fixtures';

const NEW_PASSWORD = 'nickel wafer 77';

async function askForLink(server, email, headers = {}) {
  const answer = await server.visitor.post('/auth/forgot-password', { email }, headers);
  await server.background.settled();
  return { status: answer.status, text: answer.text };
}

async function withLink() {
  const server = await serverFor();
  const user = await signUp(server);
  await askForLink(server, user.email);
  const token = resetTokenIn(readOutbox(server.dataDir)[0]);
  return {
    server,
    user,
    reset: (password = NEW_PASSWORD) => server.visitor.post('/auth/reset-password', { token, password }),
  };
}

/** The settings that send mail to a real SMTP server on loopback. */
async function smtpSettings(handlers) {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  await new Promise((listening) => smtp.listen(0, '127.0.0.1', listening));
  afterTest(() => new Promise((closed) => smtp.close(closed)));
  return { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`, MAIL_FROM: 'Pay <pay@example.com>' };
}

test('a link works once and ends every sign-in', async () => {
  const { server, user, reset } = await withLink();
  expect((await reset('password')).body.fields).toHaveProperty('password');
  expect(await statusesOf(times(3, () => reset()))).toEqual([200, 400, 400]);
  expect((await reset()).body.code).toBe('reset_link_invalid');
  expect((await user.get('/profile')).status).toBe(401);
  expect((await logIn(server, user.email)).status).toBe(401);
  expect((await logIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
});

test.each([
  [29, 200],
  [30, 400],
])('after %i minutes a link answers %i', async (minutes, status) => {
  const { server, reset } = await withLink();
  server.pass(minutes * MINUTE);
  expect((await reset()).status).toBe(status);
});

test('mail goes by SMTP with links from PUBLIC_URL, and the reply waits for none of it', async () => {
  const mails = [];
  let accept;
  const accepted = new Promise((resolve) => (accept = resolve));
  const onData = async (stream, { envelope }, done) => {
    mails.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
    await accepted.then(() => done());
  };
  const server = await serverFor({
    ...(await smtpSettings({ onData })),
    PUBLIC_URL: 'https://pay.example.com/',
    TRUST_PROXY: 'on',
  });
  const { email } = await signUp(server);
  const known = await server.visitor.post(
    '/auth/forgot-password',
    { email },
    { 'x-forwarded-host': 'other.example.com' },
  );
  accept();
  expect(await askForLink(server, 'nobody@example.com')).toEqual({ status: 200, text: known.text });

  expect(mails.map(({ to }) => to)).toEqual([[email]]);
  const token = resetTokenIn(mails[0].raw);
  expect(mails[0].raw).toContain(`\r\nhttps://pay.example.com/reset-password?token=${token}\r\n`);
  expect(mails[0].raw).toContain(`\r\ncommissiontracker://reset-password?token=${token}\r\n`);
  expect(readOutbox(server.dataDir)).toEqual([]);
});

test('a refused mail is logged without its address', async () => {
  const server = await serverFor(
    await smtpSettings({ onRcptTo: ({ address }, _session, done) => done(new Error(`No ${address} here`)) }),
  );
  const { email } = await signUp(server);
  expect((await askForLink(server, email)).status).toBe(200);
  expect(server.log).toEqual([expect.stringContaining('Could not send a reset mail')]);
  expect(server.log[0]).not.toContain(email);
});

/** A mail server that is down until the test says otherwise. */
async function flakySmtp() {
  const smtp = { isDown: true, mails: [] };
  const settings = await smtpSettings({
    onConnect: (_session, done) =>
      done(smtp.isDown && Object.assign(new Error('Later'), { responseCode: 421 })),
    onData: async (stream, _session, done) => done(void smtp.mails.push(await text(stream))),
  });
  return { smtp, env: { ...(await freshDatabase()), ...settings, RATE_LIMITS: 'on' } };
}

test("mail that failed doesn't use up the limit", async () => {
  const { smtp, env } = await flakySmtp();
  const server = await serverFor(env);
  const { email } = await signUp(server);
  for (let request = 0; request < 3; request++) await askForLink(server, email);
  smtp.isDown = false;
  for (let request = 0; request < 5; request++) await askForLink(server, email);
  expect(smtp.mails).toHaveLength(3);
});

test('mail that failed is retried while its link lives, after a restart too', async () => {
  const { smtp, env } = await flakySmtp();
  const first = await serverFor(env);
  const [late, user] = [await signUp(first), await signUp(first)];
  await askForLink(first, late.email);
  first.pass(10 * MINUTE);
  await askForLink(first, user.email);
  await first.close();
  smtp.isDown = false;

  const second = await serverFor(env, { clock: () => new Date('2026-03-10T12:35:00Z') });
  await second.background.settled();
  expect(smtp.mails).toEqual([expect.stringContaining(user.email)]);
  expect(smtp.mails[0]).toContain('for 5 minutes');
  const reset = { token: resetTokenIn(smtp.mails[0]), password: NEW_PASSWORD };
  expect((await second.visitor.post('/auth/reset-password', reset)).status).toBe(200);
});

test("a mail server that hangs doesn't spoil a shutdown, and the mail goes after the next start", async () => {
  const mails = [];
  const onData = async (stream, _session, done) => mails.push(await text(stream)) > 1 && done();
  const env = { ...(await freshDatabase()), ...(await smtpSettings({ onData, closeTimeout: 100 })) };
  const server = await processFor(env);
  await new Client(server.url).post('/auth/forgot-password', { email: (await signUp(server)).email });
  await until(() => mails.length === 1);
  expect((await server.stop('SIGTERM')).code).toBe(0);
  await (await serverFor(env, { clock: () => new Date() })).background.settled();
  expect(mails).toHaveLength(2);
});

test('beyond loopback, nothing goes to a mail server without STARTTLS', async () => {
  const heard = jest.fn((_what, _session, done) => done(null, { user: 'sam' }));
  const { SMTP_URL, MAIL_FROM } = await smtpSettings({
    allowInsecureAuth: true,
    onAuth: heard,
    onMailFrom: heard,
  });
  // The same server, by an address that isn't loopback's.
  const server = await serverFor({
    SMTP_URL: SMTP_URL.replace('127.0.0.1', 'sam:secret@0.0.0.0'),
    MAIL_FROM,
  });
  await askForLink(server, (await signUp(server)).email);
  expect(heard).not.toHaveBeenCalled();
  expect(server.log[0]).toContain('ETLS');
});
