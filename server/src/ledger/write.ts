import { randomUUID } from 'node:crypto';

import { COMMAND_ROUTES } from '@tracker/core/api';
import { changesOf, type Changes } from '@tracker/core/changes';
import type { Command, CommandType } from '@tracker/core/commands';
import type { Moment } from '@tracker/core/days';
import { COLLECTIONS, type Collection, type Profile, type RecordOf } from '@tracker/core/records';
import { Refusal } from '@tracker/core/refusal';

import { profileOf, withAccountLocked } from '../accounts/accounts';
import { prepared } from '../database/prepared';
import type { AccountRow, Db, IdempotencyKeyRow } from '../database/tables';
import { digestOf } from '../digest';
import type { Services } from '../services';
import { applyCommand } from './apply-command';
import { findRecords } from './records';

export interface WriteRequest {
  type: CommandType;
  /** Absent where the server chooses it. */
  id?: string;
  /** Already validated. */
  body: object;
  idempotencyKey?: string;
  actedAt?: Moment;
}

export interface WriteReply {
  /** Null if the record no longer exists. */
  item: RecordOf[Collection] | Profile | null;
  changes: Changes;
}

/** Which records a command touched. It holds none of their content, so deleting a record leaves no copy. */
type Receipt = { id: string } & { [C in Collection]?: string[] };

const findKey = prepared((db, { accountId, key }: { accountId: string; key: string }) =>
  db
    .selectFrom('idempotency_keys')
    .select(['fingerprint', 'receipt'])
    .where('account_id', '=', accountId)
    .where('key', '=', key),
);

const insertKey = prepared((db, { account_id, key, fingerprint, receipt, created_at }: IdempotencyKeyRow) =>
  db.insertInto('idempotency_keys').values({ account_id, key, fingerprint, receipt, created_at }),
);

/** Runs one command in one transaction, at most once for its idempotency key. */
export function write(
  { transact, clock }: Services,
  accountId: string,
  request: WriteRequest,
): Promise<WriteReply> {
  const now = clock();
  const { type, body, idempotencyKey: key } = request;
  const fingerprint = digestOf(JSON.stringify([type, request.id, body]));
  return withAccountLocked(transact, accountId, async (transaction, account) => {
    const earlier = key && (await findReceipt(transaction, accountId, key, fingerprint));
    if (earlier) return replyOf(type, earlier.id, await currentState(transaction, account, type, earlier));

    const id = request.id ?? randomUUID();
    const command = { type, id, body } as Command;
    const changes = await applyCommand(transaction, account, command, request.actedAt ?? now.toISOString());
    if (key) {
      const receipt = JSON.stringify(receiptOf(id, changes));
      await insertKey(transaction, {
        account_id: accountId,
        key,
        fingerprint,
        receipt,
        created_at: now.getTime(),
      });
    }
    return replyOf(type, id, changes);
  });
}

function replyOf(type: CommandType, id: string, changes: Changes): WriteReply {
  const { subject } = COMMAND_ROUTES[type];
  const item = subject === 'profile' ? changes.profile : changes[subject].find((record) => record.id === id);
  return { item: item ?? null, changes };
}

function receiptOf(id: string, changes: Changes): Receipt {
  const receipt: Receipt = { id };
  for (const collection of COLLECTIONS) {
    const ids = [...changes[collection].map((record) => record.id), ...changes.deleted[collection]];
    if (ids.length > 0) receipt[collection] = ids;
  }
  return receipt;
}

async function findReceipt(
  db: Db,
  accountId: string,
  key: string,
  fingerprint: string,
): Promise<Receipt | undefined> {
  const [found] = await findKey(db, { accountId, key });
  if (!found) return undefined;
  if (found.fingerprint === fingerprint) return JSON.parse(found.receipt) as Receipt;
  const message = 'That Idempotency-Key was already used for a different request';
  throw new Refusal(422, { code: 'idempotency_key_reused', message });
}

/** A repeat gets the records as they are now: the first answer could undo later changes on the device. */
async function currentState(
  db: Db,
  account: AccountRow,
  type: CommandType,
  receipt: Receipt,
): Promise<Changes> {
  const changes = changesOf(
    COMMAND_ROUTES[type].subject === 'profile' ? { profile: profileOf(account) } : {},
  );
  for (const collection of COLLECTIONS) {
    const ids = receipt[collection] ?? [];
    const records = await findRecords(db, account.id, collection, ids);
    const liveIds = new Set(records.map((record) => record.id));
    Object.assign(changes, { [collection]: records });
    changes.deleted[collection] = ids.filter((id) => !liveIds.has(id));
  }
  return changes;
}
