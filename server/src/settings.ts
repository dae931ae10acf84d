import { isIP } from 'node:net';
import { resolve } from 'node:path';

import { AUTH_SCHEMAS } from '@tracker/core/api/auth-schemas';
import { z } from 'zod';

import { HostError } from './faults';
import { isLoopback } from './loopback';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  backupDir: string;
  webDir: string;
  databaseUrl?: string;
  /** Without a closing slash. */
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  /** The proxies' addresses, a test for them, or false. */
  trustProxy: false | string[] | typeof isLocalProxy;
  /** Otherwise, the only emails that may register. */
  registration: 'open' | string[];
  rateLimits: boolean;
}

const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const PORT_RULE = 'must be a number from 0 to 65535';
const addressRange = z.union([z.cidrv4(), z.cidrv6()]);

function address(protocol: RegExp, example: string): z.ZodOptional<z.ZodString> {
  const fits = (text: string): boolean => URL.canParse(text) && protocol.test(text);
  return z
    .string()
    .refine(fits, { error: `must look like ${example}`, abort: true })
    .optional();
}

function proxiesOf(setting: string): false | string[] {
  if (['off', 'false'].includes(setting)) return false;
  // Never "every hop": a client could then name its own address and escape the limits.
  if (['on', 'true'].includes(setting)) return NAMED_RANGES;
  return setting.split(',').map((proxy) => proxy.trim());
}

function isProxy(proxy: string): boolean {
  return NAMED_RANGES.includes(proxy) || isIP(proxy) !== 0 || addressRange.safeParse(proxy).success;
}

/** Only the last hop: what comes before it in the header is the client's own word. */
function isLocalProxy(peer: string | undefined, hop: number): boolean {
  return hop === 0 && isLoopback(peer ?? '');
}

const emailList = z
  .string()
  .transform((setting) => (setting === 'closed' ? [] : setting.split(',')))
  .pipe(z.array(AUTH_SCHEMAS.register.shape.email));

const variables = z.object({
  PORT: z.coerce.number(PORT_RULE).int(PORT_RULE).min(0, PORT_RULE).max(65_535, PORT_RULE).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string(),
  BACKUP_DIR: z.string().optional(),
  WEB_DIR: z.string(),
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  PUBLIC_URL: address(/^https?:\/\/[^/?#@]+\/?$/, 'https://pay.example.com, with no path'),
  SMTP_URL: address(/^smtps?:\/\/./, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', 'must be a mail address').optional(),
  TRUST_PROXY: z
    .string()
    .transform(proxiesOf)
    .refine((proxies) => !proxies || proxies.every(isProxy), "must be on, off or the proxies' addresses")
    .optional(),
  REGISTRATION: z
    .string()
    .default('open')
    .refine(
      (setting) => setting === 'open' || emailList.safeParse(setting).success,
      'must be open, closed or emails with commas between them',
    ),
  RATE_LIMITS: z.enum(['on', 'off'], 'must be on or off').default('on'),
});

/** An empty variable counts as unset. */
export function readSettings(
  env: NodeJS.ProcessEnv,
  defaults: { DATA_DIR: string; WEB_DIR: string },
): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value?.trim()));
  const { data, error } = variables.safeParse({ ...defaults, ...given });
  if (error)
    throw new HostError(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '));
  if (data.SMTP_URL && !data.MAIL_FROM) throw new HostError('MAIL_FROM must be set along with SMTP_URL');
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    backupDir: data.BACKUP_DIR ? resolve(data.BACKUP_DIR) : resolve(data.DATA_DIR, 'backups'),
    webDir: resolve(data.WEB_DIR),
    databaseUrl: data.DATABASE_URL,
    publicUrl: data.PUBLIC_URL && new URL(data.PUBLIC_URL).origin,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? 'Commission Tracker <no-reply@localhost>',
    trustProxy: data.TRUST_PROXY ?? (isLoopback(data.HOST) && isLocalProxy),
    registration: data.REGISTRATION === 'open' ? 'open' : emailList.parse(data.REGISTRATION),
    rateLimits: data.RATE_LIMITS === 'on',
  };
}
