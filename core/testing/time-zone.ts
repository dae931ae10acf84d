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

/** Moves the whole process to that zone. Gives the function that moves it back. */
export function enterTimeZone(zone: string): () => void {
  // Jest hands tests a copy of `process`; only the real one tells Date about a new TZ.
  const { env } = runInThisContext('process') as NodeJS.Process;
  const original = env.TZ;
  const leave = (): void => {
    if (original === undefined) delete env.TZ;
    else env.TZ = original;
  };
  env.TZ = zone;
  const actual = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  if (actual === zone) return leave;
  leave();
  throw new Error(`Asked for the zone ${zone}, but the process is in ${actual}`);
}

/** Runs `check` with the whole process in that zone. */
export function inTimeZone<T>(zone: string, check: () => T): T {
  const leave = enterTimeZone(zone);
  try {
    return check();
  } finally {
    leave();
  }
}
