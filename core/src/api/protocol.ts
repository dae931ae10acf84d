import type { Changes } from '../records/changes';
import type { Profile } from '../records/profile';

export const API_PREFIX = '/api/v1';

/** The error codes that the app acts on, beyond showing their message. */
export const ERROR_CODES = {
  wrongLogin: 'wrong_login',
  wrongPassword: 'wrong_password',
  reauthRequired: 'reauth_required',
  resetLinkInvalid: 'reset_link_invalid',
  cursorExpired: 'cursor_expired',
} as const;

export interface Session {
  token: string;
  profile: Profile;
}

export interface ChangesPage extends Changes {
  /** The cursor for the next call. */
  next: string;
  /** Whether that call is known to bring more. */
  more: boolean;
  /** How far `next` is through the account's history, from 0 to 1. */
  progress: number;
}
