import { randomUUID } from 'node:crypto';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTransport } from 'nodemailer';
import MimeNode from 'nodemailer/lib/mime-node';

import { makePrivateFolder, outboxIn, PRIVATE_FILE } from './data-folder';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  /** ASCII only. */
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

export function createMailer({ smtpUrl, mailFrom, dataDir }: Settings): SendMail {
  if (!smtpUrl) return (mail) => writeToOutbox(outboxIn(dataDir), compose(mailFrom, mail).raw);
  const transport = createTransport(smtpUrl);
  return async (mail) => void (await transport.sendMail(compose(mailFrom, mail)));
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
  const file = join(outbox, `${new Date().toISOString().replaceAll(':', '-')}-${randomUUID()}`);
  await writeFile(`${file}.part`, raw, { mode: PRIVATE_FILE });
  await rename(`${file}.part`, `${file}.eml`);
}
