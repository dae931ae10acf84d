import { randomUUID } from 'node:crypto';

import { findChanged, type Changes } from '@tracker/core/records/changes';
import { COLLECTIONS, type Collection, type RecordOf } from '@tracker/core/records/collections';
import type { Profile } from '@tracker/core/records/profile';
import {
  recordTypeOf,
  type Command,
  type CommandExtras,
  type CommandType,
} from '@tracker/core/rules/commands';
import type { Moment } from '@tracker/core/values/days';
import { keyReused, Refusal, refusedEarlier } from '@tracker/core/values/refusal';

import { profileOf, withAccountLocked } from '../accounts/accounts';
import type { AccountRow, Db, IdempotencyKeyRow } from '../database/tables';
import { digestOf } from '../digest';
import type { Services } from '../services';
import { applyCommand, type Applied } from './apply-command';
import { latestCursor, sequenceAt } from './cursors';
import { findRecords } from './records';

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

/** Which records a command touched. It holds none of their content, so deleting a record leaves no copy. */
type Receipt = { id: string } & { [C in Collection]?: string[] };

/** The receipt of a request that the rules refused. A corrected request may take over its key. */
const REFUSED = 'refused';

/** Runs one command in one transaction, at most once for its idempotency key. */
export async function write(
  { db, clock }: Services,
  accountId: string,
  request: WriteRequest,
): Promise<WriteReply> {
  const now = clock();
  const { type, body, seen, restores, lastSeen, idempotencyKey: key } = request;
  const fingerprint = fingerprintOf(request);
  const outcome = await withAccountLocked(db, accountId, async (transaction, account) => {
    if (lastSeen) await sequenceAt(transaction, account, lastSeen);
    const earlier = key ? await findKey(transaction, accountId, key) : undefined;
    const isRepeat = earlier?.fingerprint === fingerprint;
    if (earlier && earlier.receipt !== REFUSED) {
      if (!isRepeat) throw keyReused();
      const receipt = JSON.parse(earlier.receipt) as Receipt;
      return replyOf(type, receipt.id, await currentState(transaction, account, type, receipt));
    }

    const id = request.id ?? randomUUID();
    const command = { type, id, body, seen, restores } as Command;
    // The rules refuse before anything is written, so the transaction can go on to record that.
    const result = await applyCommand(
      transaction,
      account,
      command,
      request.actedAt ?? now.toISOString(),
    ).catch(keepRefusal);
    // Throwing undoes it. Applied late, it would stand beside whatever the user did in its place.
    if (isRepeat) throw result instanceof Refusal ? result : refusedEarlier();
    if (key) {
      const receipt = result instanceof Refusal ? REFUSED : JSON.stringify(receiptOf(id, result.changes));
      await putKey(transaction, {
        account_id: accountId,
        key,
        fingerprint,
        receipt,
        created_at: now.getTime(),
      });
    }
    return result instanceof Refusal ? result : replyOf(type, id, result);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

/**
 * A retry must match what an earlier release stored. It does because a parsed body holds only the keys that
 * were sent, in the order of the record's fields: schemas add no defaults, and released fields keep their order.
 */
function fingerprintOf({ type, id, body, seen, restores }: WriteRequest): string {
  return digestOf(JSON.stringify([type, id, { ...body, seen, restores }]));
}

function findKey(db: Db, accountId: string, key: string): Promise<IdempotencyKeyRow | undefined> {
  return db
    .selectFrom('idempotency_keys')
    .selectAll()
    .where('account_id', '=', accountId)
    .where('key', '=', key)
    .executeTakeFirst();
}

async function putKey(db: Db, row: IdempotencyKeyRow): Promise<void> {
  const { fingerprint, receipt, created_at } = row;
  await db
    .insertInto('idempotency_keys')
    .values(row)
    .onConflict((clash) =>
      clash.columns(['account_id', 'key']).doUpdateSet({ fingerprint, receipt, created_at }),
    )
    .execute();
}

function keepRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

function replyOf(type: CommandType, id: string, applied: Applied): WriteReply {
  return { item: findChanged(applied.changes, recordTypeOf(type), id) ?? null, ...applied };
}

function receiptOf(id: string, changes: Changes): Receipt {
  const receipt: Receipt = { id };
  for (const collection of COLLECTIONS) {
    const ids = [...changes[collection].map((record) => record.id), ...changes.deleted[collection]];
    if (ids.length > 0) receipt[collection] = ids;
  }
  return receipt;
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
