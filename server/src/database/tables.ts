import type { Collection } from '@tracker/core/records/collections';
import type { SignOutReason } from '@tracker/core/values/refusal';
import type { Kysely } from 'kysely';

/** Times are milliseconds since 1970. */
export interface Tables {
  accounts: AccountRow;
  deleted_accounts: DeletedAccountRow;
  known_addresses: KnownAddressRow;
  earlier_stamps: EarlierStampRow;
  records: RecordRow;
  idempotency_keys: IdempotencyKeyRow;
  tokens: TokenRow;
  ended_tokens: EndedTokenRow;
  reset_links: ResetLinkRow;
  throttles: ThrottleRow;
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export interface AccountRow {
  id: string;
  email: string;
  password_hash: string;
  /** 0 until the first change. A restore keeps the later of two passwords. */
  password_changed_at: number;
  /** The Profile as JSON. */
  profile: string;
  /** The change counter's value at the last change of the profile. */
  profile_sequence: number;
  /** The change counter: one step for each record put or removed. */
  sequence: number;
  /** The random stamp of the last write. */
  stamp: string;
  /** JSON: how many records each collection holds, for the account's limits. */
  counts: string;
  /** JSON: a command too large for one transaction, which must end before the account does anything else. */
  unfinished: string | null;
  /** 1 from the moment of its deletion until all its rows are erased. */
  is_deleted: 0 | 1;
}

/** Keeps a restore from bringing the account back. */
export interface DeletedAccountRow {
  id_digest: string;
  /** 1 from when its rows are erased until SQLite's file is next rewritten. */
  has_traces: 0 | 1;
}

/** A network address that the owner has signed in from. */
export interface KnownAddressRow {
  /** Of the email and the address together. */
  digest: string;
  account_id: string;
  signed_in_at: number;
}

/** What `accounts` held before each write. */
export interface EarlierStampRow {
  account_id: string;
  sequence: number;
  stamp: string;
}

/** One record of any collection. The columns beside `body` exist only to find it. */
export interface RecordRow {
  account_id: string;
  collection: Collection;
  id: string;
  sequence: number;
  /** The record as JSON. Null once deleted: the row stays so that devices learn of it. */
  body: string | null;
  /** The history of a deleted record. */
  tombstone: string | null;
  day: string | null;
  job_type_id: string | null;
  /** 1 for an entry that comes from a job. */
  is_derived: 0 | 1;
}

export interface IdempotencyKeyRow {
  account_id: string;
  key: string;
  fingerprint: string;
  /** The Receipt as JSON. */
  receipt: string;
  created_at: number;
}

export interface TokenRow {
  digest: string;
  account_id: string;
  signed_in_at: number;
  expires_at: number;
}

/** It names no account, so it can outlive one. */
export interface EndedTokenRow {
  digest: string;
  reason: SignOutReason;
  expires_at: number;
}

export interface ResetLinkRow {
  digest: string;
  account_id: string;
  expires_at: number;
  /** When to mail it again. Null once the mail has gone. */
  retry_at: number | null;
  /** 1 between a failed attempt and the next. */
  has_failed: 0 | 1;
}

export interface ThrottleRow {
  /** The address need not have an account. */
  email_digest: string;
  scope: string;
  attempts: number;
  expires_at: number;
}
