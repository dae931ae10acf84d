import { codeOf, reasonOf } from '../faults';

const SQLITE_CODES = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;
// Lost connection, transaction conflict, no room, shutting down, I/O failure, a standby that can't write,
// a transaction left idle, and a lock held too long.
const POSTGRES_CODES = /^((08|40|53|57|58)\w{3}|25006|25P03|55P03)$/;
const NETWORK_CODES = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ENOENT)$/;
const DAMAGE_CODES = /^(SQLITE_(CORRUPT|NOTADB)|XX00[12]$)/;
// pg and async-lock give these no code.
const MESSAGES = [
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/,
  /^async-lock timed out|^Too many pending tasks/,
];

export function isDamage(error: unknown): boolean {
  return DAMAGE_CODES.test(codeOf(error));
}

/** Whether the database is unreachable, busy, damaged or out of room, so that the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  const codes = [SQLITE_CODES, POSTGRES_CODES, NETWORK_CODES, DAMAGE_CODES];
  return (
    codes.some((pattern) => pattern.test(codeOf(error))) ||
    MESSAGES.some((pattern) => pattern.test(reasonOf(error)))
  );
}

/** For a write that can wait, and must not stop reads on a full disk. */
export function ignoreOutage(error: unknown): void {
  if (!isOutage(error)) throw error;
}
