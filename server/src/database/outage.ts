import { codeOf, reasonOf } from '../faults';

const SQLITE_CODES = /^SQLITE_(FULL|IOERR|BUSY|CANTOPEN|READONLY|NOMEM)/;
// Lost connection, transaction conflict, no room, shutting down, I/O failure, and a standby that can't write.
const POSTGRES_CODES = /^((08|40|53|57|58)\w{3}|25006)$/;
const NETWORK_CODES = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ENOENT)$/;
// The pg driver gives these no code.
const DRIVER_MESSAGES = /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the database is unreachable or out of room, so that the same request can succeed later. */
export function isOutage(error: unknown): boolean {
  const code = codeOf(error);
  const codes = [SQLITE_CODES, POSTGRES_CODES, NETWORK_CODES];
  return codes.some((pattern) => pattern.test(code)) || DRIVER_MESSAGES.test(reasonOf(error));
}
