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

/** One write that changed the account. */
export interface Effect {
  key: string;
}

/** Passes requests to the real server, and sees from the database, not from replies, which had an effect. */
export class WatchedServer {
  readonly effects: Effect[] = [];
  /** The error code last answered for each idempotency key. */
  readonly refusalCodes = new Map<string, string>();

  private readonly server: TestServer;
  private readonly accountId: string;

  constructor(server: TestServer, accountId: string) {
    this.server = server;
    this.accountId = accountId;
  }

  /** A straggler is a request that the network held back after its device had given up on it. */
  async handle({ url, method, headers, body }: Request, isStraggler: boolean = false): Promise<Reply> {
    const key = headers['Idempotency-Key'];
    const before = key && (await this.changeCount());
    const reply = await this.server.fastify.inject({ url, method, headers, payload: body });
    if (reply.statusCode >= 500) throw new Error(`The server failed on ${method} ${url}`);
    if (key && before !== (await this.changeCount())) this.effects.push({ key });
    if (key && reply.statusCode >= 400 && reply.statusCode !== 401 && !isStraggler) {
      this.refusalCodes.set(key, reply.json<{ code: string }>().code);
    }
    return {
      status: reply.statusCode,
      isFromApi: 'commission-tracker-api' in reply.headers,
      text: reply.body,
    };
  }

  private async changeCount(): Promise<number> {
    const account = this.server.db.selectFrom('accounts').select('sequence').where('id', '=', this.accountId);
    return (await account.executeTakeFirstOrThrow()).sequence;
  }
}
