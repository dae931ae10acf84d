import { API_PREFIX, type BatchReply } from '@tracker/core/api/protocol';
import type { Ledger } from '@tracker/core/ledger/ledger';
import type { Changes } from '@tracker/core/records/changes';
import { recordKey } from '@tracker/core/records/history';
import type { Command } from '@tracker/core/rules/commands';
import { blankLedger } from '@tracker/core/testing/ledgers';

import { REFUSED } from '../../../server/src/ledger/receipts';
import type { TestServer } from '../../../server/testing/test-server';

export interface Request {
  url: string;
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  headers: Record<string, string>;
  body?: string;
}

export interface Reply {
  status: number;
  isFromApi: boolean;
  text: string;
}

/** What the database holds: how the account began, and the key of each write that changed it. */
export interface Past {
  start: Ledger;
  effects: string[];
}

type Batched = Command & { key: string };

export function batchIn({ url, body = '' }: Request): Batched[] {
  return url.endsWith('/batch') ? (JSON.parse(body) as { writes: Batched[] }).writes : [];
}

/** Passes requests to the real server, and sees from the database, not from replies, which had an effect. */
export class WatchedServer {
  past: Past = { start: blankLedger(), effects: [] };

  /** Deleted records that a link may have led to, and payouts and their own adjustments that went by a revert. */
  readonly removedByRules = new Set<string>();

  constructor(
    private readonly server: TestServer,
    readonly email: string,
  ) {}

  async handle(request: Request): Promise<Reply> {
    const writes = batchIn(request);
    if (writes.length === 0) return this.pass(request);
    const before = await this.applied();
    const reply = await this.pass(request);
    const effects = (await this.applied()).count - before.count;
    // Any effect beyond those of the new writes is a repeated one.
    const fresh = writes.filter(({ key }) => !before.keys.includes(key));
    this.past.effects.push(...[...fresh, ...writes].slice(0, effects).map(({ key }) => key));
    const { accepted = 0 } = JSON.parse(reply.text) as Partial<BatchReply>;
    for (const write of writes.slice(0, accepted)) await this.noteRemoved(write, request);
    return reply;
  }

  private async noteRemoved({ type, id, body }: Command, { headers }: Request): Promise<void> {
    if (['jobType.delete', 'company.delete', 'job.delete'].includes(type)) this.removedByRules.add(id);
    if (type === 'payout.delete') this.removedByRules.add(recordKey('adjustments', id));
    if (type !== 'job.revertPayout' || !body.payoutId) return;
    const { status } = await this.pass({
      method: 'GET',
      url: `${API_PREFIX}/payouts/${body.payoutId}`,
      headers,
    });
    if (status === 404) this.removedByRules.add(body.payoutId);
  }

  /** How many writes have changed the account, and the keys that the server remembers for them. */
  private async applied(): Promise<{ count: number; keys: string[] }> {
    const { db } = this.server;
    const id = db.selectFrom('accounts').select('id').where('email', '=', this.email);
    const stamps = await db
      .selectFrom('earlier_stamps')
      .select('stamp')
      .where('account_id', '=', id)
      .execute();
    const keys = await db
      .selectFrom('idempotency_keys')
      .select('key')
      .where('account_id', '=', id)
      .where('receipt', '!=', REFUSED)
      .execute();
    return { count: stamps.length, keys: keys.map(({ key }) => key) };
  }

  private async pass({ url, method, headers, body }: Request): Promise<Reply> {
    const key = headers['Idempotency-Key'];
    const before = key && (await this.changeCount());
    const reply = await this.server.fastify.inject({ url, method, headers, payload: body });
    if (reply.statusCode >= 500) throw new Error(`The server failed on ${method} ${url}`);
    if (key && before !== (await this.changeCount())) this.past.effects.push(key);
    if (key && reply.statusCode === 200) {
      const { jobTypes, companies, jobs, payouts, adjustments } = reply.json<{ changes: Changes }>().changes
        .deleted;
      const reverted = url.endsWith('/revert-payout')
        ? payouts
        : adjustments.filter((id) => payouts.includes(id)).map((id) => recordKey('adjustments', id));
      for (const id of [...jobTypes, ...companies, ...jobs, ...reverted]) this.removedByRules.add(id);
    }
    return {
      status: reply.statusCode,
      isFromApi: 'commission-tracker-api' in reply.headers,
      text: reply.body,
    };
  }

  private async changeCount(): Promise<number> {
    const account = this.server.db.selectFrom('accounts').select('sequence').where('email', '=', this.email);
    return (await account.executeTakeFirstOrThrow()).sequence;
  }
}
