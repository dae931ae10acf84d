import type { Ledger } from '@tracker/core/ledger/ledger';
import type { Changes } from '@tracker/core/records/changes';
import { recordKey } from '@tracker/core/records/history';
import { blankLedger } from '@tracker/core/testing/ledgers';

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

/** Passes requests to the real server, and sees from the database, not from replies, which had an effect. */
export class WatchedServer {
  past: Past = { start: blankLedger(), effects: [] };

  /** Deleted records that a link may have led to, and payouts and their own adjustments that went by a revert. */
  readonly removedByRules = new Set<string>();

  constructor(
    private readonly server: TestServer,
    readonly email: string,
  ) {}

  async handle({ url, method, headers, body }: Request): Promise<Reply> {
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
