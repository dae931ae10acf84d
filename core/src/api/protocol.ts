import type { Changes } from '../records/changes';
import type { Profile } from '../records/profile';
import { LIMITS } from '../values/limits';
import { Refusal } from '../values/refusal';

export const API_PREFIX = '/api/v1';

/** The error codes that the app acts on, beyond showing their message. */
export const ERROR_CODES = {
  wrongLogin: 'wrong_login',
  wrongPassword: 'wrong_password',
  reauthRequired: 'reauth_required',
  resetLinkInvalid: 'reset_link_invalid',
  cursorExpired: 'cursor_expired',
} as const;

/** The same for any email, and whether or not the limit is reached. */
export const RESET_MAIL_NOTICE = `If that email has an account, a link is on its way. It works once, for 30 minutes. At most ${LIMITS.resetMails} are sent in ${LIMITS.attemptMinutes} minutes.`;

export function cursorExpired(): Refusal {
  const message = "The server's data was restored from a backup. Load it again from the start";
  return new Refusal(410, { code: ERROR_CODES.cursorExpired, message });
}

export interface Session {
  token: string;
  profile: Profile;
}

export interface BatchReply {
  /** How many of the writes went through, counting from the first. */
  accepted: number;
  cursor: string;
}

export interface ChangesPage extends Changes {
  /** The cursor for the next call. */
  next: string;
  /** Whether that call is known to bring more. */
  more: boolean;
  /** How far `next` is through the account's history, from 0 to 1. */
  progress: number;
}
