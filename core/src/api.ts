import type { Changes } from './changes';
import type { CommandType } from './commands';
import type { Collection, Profile } from './records';

export const API_PREFIX = '/api/v1';

export const COLLECTION_PATHS: Record<Collection, string> = {
  jobTypes: '/job-types',
  jobs: '/jobs',
  entries: '/entries',
  payouts: '/payouts',
};

export interface CommandRoute {
  method: 'POST' | 'PATCH' | 'DELETE';
  /** A creation carries its id in the body instead. */
  path: string;
  /** Where the reply's `item` comes from. */
  subject: Collection | 'profile';
}

export const COMMAND_ROUTES: Record<CommandType, CommandRoute> = {
  'profile.update': { method: 'PATCH', path: '/profile', subject: 'profile' },
  'jobType.create': { method: 'POST', path: '/job-types', subject: 'jobTypes' },
  'jobType.update': { method: 'PATCH', path: '/job-types/:id', subject: 'jobTypes' },
  'jobType.delete': { method: 'DELETE', path: '/job-types/:id', subject: 'jobTypes' },
  'job.create': { method: 'POST', path: '/jobs', subject: 'jobs' },
  'job.update': { method: 'PATCH', path: '/jobs/:id', subject: 'jobs' },
  'job.delete': { method: 'DELETE', path: '/jobs/:id', subject: 'jobs' },
  'job.revertPayout': { method: 'POST', path: '/jobs/:id/revert-payout', subject: 'jobs' },
  'entry.create': { method: 'POST', path: '/entries', subject: 'entries' },
  'entry.update': { method: 'PATCH', path: '/entries/:id', subject: 'entries' },
  'entry.delete': { method: 'DELETE', path: '/entries/:id', subject: 'entries' },
  'payout.create': { method: 'POST', path: '/payouts', subject: 'payouts' },
  'payout.update': { method: 'PATCH', path: '/payouts/:id', subject: 'payouts' },
  'payout.delete': { method: 'DELETE', path: '/payouts/:id', subject: 'payouts' },
};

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
