/// <reference types="node" />
import { runInThisContext } from 'node:vm';

/** From UTC−11 to UTC+14, with clock changes at midnight, of half an hour, and in either hemisphere. */
export const TIME_ZONES = [
  'Pacific/Pago_Pago',
  'America/Los_Angeles',
  'America/Chicago',
  'America/New_York',
  'America/Havana',
  'America/Santiago',
  'UTC',
  'Europe/Berlin',
  'Asia/Beirut',
  'Asia/Tehran',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
];

/** Runs `check` with the whole process in that zone. */
export function inTimeZone<T>(zone: string, check: () => T): T {
  // Jest hands tests a copy of `process`; only the real one tells Date about a new TZ.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const original = env.TZ;
  env.TZ = zone;
  try {
    const actual = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (actual !== zone) throw new Error(`Asked for the zone ${zone}, but the process is in ${actual}`);
    return check();
  } finally {
    if (original === undefined) delete env.TZ;
    else env.TZ = original;
  }
}
