import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';

import { fileTime, makePrivateFolder, outboxIn, PRIVATE_FILE } from './data-folder';
import { isLoopback } from './loopback';
import type { Settings } from './settings';
import { DAY, SECOND } from './time';

export interface Mail {
  to: string;
  subject: string;
  /** ASCII only. */
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const SMTP_TIMEOUTS = { connectionTimeout: 15 * SECOND, socketTimeout: 30 * SECOND };
const SHUTDOWN_GRACE = 3 * SECOND;
const OUTBOX_NAME = /Z-[\da-f-]{36}\.(eml|part)$/;

export function createMailer({ smtpUrl, mailFrom, dataDir }: Settings, stopping: AbortSignal): SendMail {
  if (!smtpUrl) return (mail) => writeToOutbox(outboxIn(dataDir), compose(mailFrom, mail).raw);
  const requireTLS = !isLoopback(new URL(smtpUrl).hostname);
  const transport = createTransport({ url: smtpUrl, requireTLS, ...SMTP_TIMEOUTS });
  return (mail) => giveUpAtShutdown(transport.sendMail(compose(mailFrom, mail)), stopping);
}

/** Nodemailer can't cancel a mail, and a server that hangs must not hold up the shutdown. */
async function giveUpAtShutdown(sending: Promise<unknown>, stopping: AbortSignal): Promise<void> {
  const ended = new AbortController();
  const giveUp = async ({ signal }: AbortController): Promise<never> => {
    if (!stopping.aborted) await once(stopping, 'abort', { signal });
    await pause(SHUTDOWN_GRACE, undefined, { signal });
    throw new Error('The mail server had not answered by shutdown');
  };
  await Promise.race([sending, giveUp(ended)]).finally(() => ended.abort());
}

/** The body is left unencoded: quoted-printable would break a link for whoever copies it from the outbox. */
function compose(
  from: string,
  { to, subject, text }: Mail,
): { envelope: ReturnType<MimeNode['getEnvelope']>; raw: string } {
  const head = new MimeNode('text/plain; charset=us-ascii').setHeader({ from, to, subject });
  return {
    envelope: head.getEnvelope(),
    raw: `${head.buildHeaders()}\r\n\r\n${text.replaceAll('\n', '\r\n')}\r\n`,
  };
}

async function writeToOutbox(outbox: string, raw: string): Promise<void> {
  makePrivateFolder(outbox);
  const file = join(outbox, `${fileTime(new Date())}-${randomUUID()}`);
  await writeFile(`${file}.part`, raw, { mode: PRIVATE_FILE });
  await rename(`${file}.part`, `${file}.eml`);
}

/** A day-old mail's link is long dead, and its address may be that of a deleted account. */
export async function pruneOutbox(dataDir: string, now: number): Promise<void> {
  const outbox = outboxIn(dataDir);
  for (const name of existsSync(outbox) ? await readdir(outbox) : []) {
    const file = join(outbox, name);
    if (OUTBOX_NAME.test(name) && (await stat(file)).mtimeMs <= now - DAY) await rm(file, { force: true });
  }
}
