import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { MINUTE } from '../../src/time';
import { readOutbox, resetTokenIn } from '../../testing/outbox';
import { afterTest, logIn, serverFor, signUp, statusesOf, times } from '../fixtures';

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
