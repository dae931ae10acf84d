import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { findChanged } from '@tracker/core/records/changes';
import type { Collection, RecordOf } from '@tracker/core/records/collections';
import type { Profile } from '@tracker/core/records/profile';
import {
  recordTypeOf,
  type Command,
  type CommandExtras,
  type CommandType,
} from '@tracker/core/rules/commands';
import type { Moment } from '@tracker/core/values/days';
import { keyReused, Refusal, refusedEarlier } from '@tracker/core/values/refusal';

import { profileOf, readAccount, withAccountLocked } from '../accounts/accounts';
import type { AccountRow, Db } from '../database/tables';
import { digestOf } from '../digest';
import type { Services } from '../services';
import { applyCommand, finishCommand, type Applied } from './apply-command';
import { latestCursor, sequenceAt } from './cursors';
import { longReply } from './long-reply';
import { findKey, putKey, receiptOf, REFUSED, type Receipt } from './receipts';
import { findRecords } from './records';
import type { CountWork } from './work-limit';

export interface WriteRequest extends CommandExtras {
  type: CommandType;
  /** Absent where the server chooses it. */
  id?: string;
  /** Already validated. */
  body: object;
  idempotencyKey?: string;
  actedAt?: Moment;
  /** A cursor that the database must still know. */
  lastSeen?: string;
}

export interface WriteReply extends Applied {
  /** Null if the record no longer exists. */
  item: RecordOf[Collection] | Profile | null;
}

interface Written extends Applied {
  receipt: Receipt;
  isRepeat: boolean;
}

/** Runs one command, at most once for its idempotency key. A reply with many jobs is a stream of its JSON. */
export async function write(
  services: Services,
  accountId: string,
  request: WriteRequest,
): Promise<WriteReply | Readable> {
  const { db, workLimit } = services;
  const countWork = await workLimit.admit(accountId);
  const { receipt, isRepeat, changes, cursor } = await runToEnd(services, accountId, request, countWork);
  const item = findChanged(changes, recordTypeOf(request.type), receipt.id) ?? null;
  const { jobsSince } = receipt;
  if (jobsSince === undefined) return { item, changes, cursor };

  const { jobs: _jobs, ...others } = await findRecords(db, accountId, receipt);
  // The first time, its jobs were counted as the rules read them.
  const pieces = longReply(db, accountId, { item, others, jobsSince }, isRepeat ? countWork : undefined);
  return Readable.from(pieces, { objectMode: false });
}

/** Like `write`, for a caller that reads the records from the feed. */
export async function writeForCursor(
  services: Services,
  accountId: string,
  request: WriteRequest,
): Promise<string> {
  const countWork = await services.workLimit.admit(accountId);
  const { receipt, cursor } = await runToEnd(services, accountId, request, countWork);
  return receipt.jobsSince === undefined ? cursor : latestCursor(await readAccount(services.db, accountId));
}

async function runToEnd(
  { db, clock }: Services,
  accountId: string,
  request: WriteRequest,
  countWork: CountWork,
): Promise<Written> {
  const outcome = await whenFinished(db, accountId, (transaction, account) =>
    writeOnce(transaction, account, request, clock(), countWork),
  );
  if (outcome instanceof Refusal) throw outcome;
  if (outcome.receipt.jobsSince !== undefined) await finishCommand(db, accountId, countWork);
  return outcome;
}

/** Runs `work` under the account's lock, once no earlier command is unfinished. */
async function whenFinished<T extends object>(
  db: Db,
  accountId: string,
  work: (transaction: Db, account: AccountRow) => Promise<T>,
): Promise<T> {
  for (;;) {
    const result = await withAccountLocked(db, accountId, async (transaction, account) =>
      account.unfinished ? undefined : work(transaction, account),
    );
    if (result) return result;
    await finishCommand(db, accountId);
  }
}

async function writeOnce(
  transaction: Db,
  account: AccountRow,
  request: WriteRequest,
  now: Date,
  countWork: CountWork,
): Promise<Written | Refusal> {
  const { type, body, seen, restores, lastSeen, idempotencyKey: key, actedAt = now.toISOString() } = request;
  const fingerprint = fingerprintOf(request);
  if (lastSeen) await sequenceAt(transaction, account, lastSeen);
  const earlier = key ? await findKey(transaction, account.id, key) : undefined;
  const isRepeat = earlier?.fingerprint === fingerprint;
  if (earlier && earlier.receipt !== REFUSED) {
    if (!isRepeat) throw keyReused();
    const receipt = JSON.parse(earlier.receipt) as Receipt;
    countWork(receipt.jobs?.length ?? 0);
    return { receipt, isRepeat, ...(await currentState(transaction, account, type, receipt)) };
  }

  const id = request.id ?? randomUUID();
  const command = { type, id, body, seen, restores } as Command;
  // The rules refuse before anything is written, so the transaction can go on to record that.
  const result = await applyCommand(transaction, account, command, actedAt, countWork).then(
    (applied) => ({ ...applied, isRepeat, receipt: receiptOf(id, applied.changes, account.sequence) }),
    keepRefusal,
  );
  // Throwing undoes it. Applied late, it would stand beside whatever the user did in its place.
  if (isRepeat) throw result instanceof Refusal ? result : refusedEarlier();
  if (key) {
    const receipt = result instanceof Refusal ? REFUSED : JSON.stringify(result.receipt);
    await putKey(transaction, {
      account_id: account.id,
      key,
      fingerprint,
      receipt,
      created_at: now.getTime(),
    });
  }
  return result;
}

/**
 * A retry must match what an earlier release stored. It does because a parsed body holds only the keys that
 * were sent, in the order of the record's fields: schemas add no defaults, and released fields keep their order.
 */
function fingerprintOf({ type, id, body, seen, restores }: WriteRequest): string {
  return digestOf(JSON.stringify([type, id, { ...body, seen, restores }]));
}

function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/** A repeat gets the records as they are now: the first answer could undo later changes on the device. */
async function currentState(
  db: Db,
  account: AccountRow,
  type: CommandType,
  receipt: Receipt,
): Promise<Applied> {
  const changes = await findRecords(db, account.id, receipt);
  if (recordTypeOf(type) === 'profile') changes.profile = profileOf(account);
  return { changes, cursor: latestCursor(account) };
}
